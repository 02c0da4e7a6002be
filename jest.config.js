const ESM_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@likashefqet',
  'lucide-react-native',
  'lodash-es',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  // Metro also uses this source. In the compiled copy, the worklets plugin does not recognize the gestures.
  moduleNameMapper: {
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  fakeTimers: { enableGlobally: true },
  // A larger worker takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '400MB',
  // The first test of a run with an empty cache includes transforming React Native.
  testTimeout: 120_000,
};
