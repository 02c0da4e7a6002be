import { createNativeDeviceInfo } from '../nativeDeviceInfo';

jest.mock('react-native-device-info', () => ({ getVersion: () => '1.2.0' }));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'nl', countryCode: 'BE', languageTag: 'nl-BE', isRTL: false },
    { languageCode: 'fr', countryCode: 'BE', languageTag: 'fr-BE', isRTL: false },
  ],
}));

test('returns the version of the installed app', () => {
  expect(createNativeDeviceInfo().getAppVersion()).toBe('1.2.0');
});

test("returns the phone's languages in order and without their regions", () => {
  expect(createNativeDeviceInfo().getLanguageCodes()).toEqual(['nl', 'fr']);
});
