import { NativeImage } from './image/NativeImage';
import { createNativeCameraService } from './camera/nativeCameraService';
import { createNativeDeviceInfo } from './deviceInfo/nativeDeviceInfo';
import { createNativePhotoPicker } from './photoPicker/nativePhotoPicker';
import { createNativePushService } from './push/nativePushService';
import { nativeScreenReader } from './screenReader/nativeScreenReader';
import { createNativeSocketFactory } from './sockets/nativeSocketFactory';
import { nativeTokenStorage } from './tokenStorage/nativeTokenStorage';
import type { Services } from './types';

export function createNativeServices(addresses: Pick<Services, 'apiUrl' | 'websiteUrl'>): Services {
  return {
    ...addresses,
    Image: NativeImage,
    camera: createNativeCameraService(),
    deviceInfo: createNativeDeviceInfo(),
    photoPicker: createNativePhotoPicker(),
    push: createNativePushService(),
    screenReader: nativeScreenReader,
    sockets: createNativeSocketFactory(),
    tokenStorage: nativeTokenStorage,
  };
}
