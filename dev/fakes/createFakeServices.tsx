import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Image, StyleSheet } from 'react-native';
import type { ImageProps } from '../../src/services/image/types';
import type { TokenStorage } from '../../src/services/tokenStorage/types';
import type { Services } from '../../src/services/types';
import { FakeCameraService } from './FakeCameraService';
import { FakeDeviceInfo } from './FakeDeviceInfo';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePushService } from './FakePushService';
import { FakeScreenReader } from './FakeScreenReader';
import { FakeSocketFactory } from './FakeSocketFactory';

function FakeImage({ uri, headers, resizeMode, onError }: ImageProps) {
  return (
    <Image
      source={{ uri, headers }}
      resizeMode={resizeMode}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function createFakeTokenStorage(): TokenStorage {
  const storage = createAsyncStorage('fake-keychain');
  return {
    load: () => storage.getItem('session'),
    save: value => storage.setItem('session', value),
    clear: () => storage.removeItem('session'),
  };
}

export function createFakeServices(connection: Pick<Services, 'apiUrl' | 'httpAdapter'>) {
  return {
    ...connection,
    websiteUrl: 'https://example.com',
    Image: FakeImage,
    camera: new FakeCameraService(),
    deviceInfo: new FakeDeviceInfo(),
    photoPicker: new FakePhotoPicker(),
    push: new FakePushService(),
    screenReader: new FakeScreenReader(),
    sockets: new FakeSocketFactory(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
