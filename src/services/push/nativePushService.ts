import type { PushService } from './types';

export function createNativePushService(): PushService {
  return {};
}
