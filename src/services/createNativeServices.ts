import { NativeImage } from './image/NativeImage';
import { nativeTokenStorage } from './tokenStorage/nativeTokenStorage';
import type { Services } from './types';

export function createNativeServices(addresses: Pick<Services, 'apiUrl' | 'websiteUrl'>): Services {
  return {
    ...addresses,
    Image: NativeImage,
    tokenStorage: nativeTokenStorage,
  };
}
