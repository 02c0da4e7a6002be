import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from './types';

const service = 'com.lotlane.app.session';

export const nativeTokenStorage: TokenStorage = {
  async load() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async save(value) {
    await Keychain.setGenericPassword('session', value, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
