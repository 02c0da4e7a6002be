import { version } from '../../package.json';
import type { DeviceInfo } from '../../src/services/deviceInfo/types';

export class FakeDeviceInfo implements DeviceInfo {
  languageCodes = [Intl.DateTimeFormat().resolvedOptions().locale.slice(0, 2)];

  getAppVersion(): string {
    return version;
  }

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }
}
