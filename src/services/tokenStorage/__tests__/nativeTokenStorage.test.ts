import { setGenericPassword } from 'react-native-keychain';
import { nativeTokenStorage } from '../nativeTokenStorage';

const SESSION = '{"accessToken":"token"}';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
  };
});

test('loads the saved value', async () => {
  await nativeTokenStorage.save(SESSION);
  expect(await nativeTokenStorage.load()).toBe(SESSION);
});

test('loads null after clearing', async () => {
  await nativeTokenStorage.save(SESSION);
  await nativeTokenStorage.clear();
  expect(await nativeTokenStorage.load()).toBeNull();
});

test('keeps the value from moving to another phone in a backup', async () => {
  await nativeTokenStorage.save(SESSION);
  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});
