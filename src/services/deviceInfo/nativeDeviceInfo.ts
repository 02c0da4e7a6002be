import { getVersion } from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from './types';

export function createNativeDeviceInfo(): DeviceInfo {
  return {
    getAppVersion: getVersion,
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  };
}
