import type { CameraService } from './types';

export function createNativeCameraService(): CameraService {
  return {};
}
