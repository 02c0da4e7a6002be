/* eslint-env jest */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// From react-native-modal.
const EXPECTED_WARNINGS = [/InteractionManager has been deprecated/];
let unexpectedMessages = [];

beforeEach(() => {
  require('@react-native-async-storage/async-storage/jest').clearAllMockStorages();
  require('./dev/testing/device').resetDevice();
  unexpectedMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...parts) => {
      const message = require('node:util').format(...parts);
      if (!EXPECTED_WARNINGS.some(pattern => pattern.test(message))) {
        unexpectedMessages.push(message);
      }
    });
  }
});

afterEach(() => {
  // A store's delayed work must not run during the next test.
  jest.clearAllTimers();
  expect(unexpectedMessages).toEqual([]);
});
