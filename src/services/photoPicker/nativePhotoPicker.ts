import type { PhotoPicker } from './types';

export function createNativePhotoPicker(): PhotoPicker {
  return {};
}
