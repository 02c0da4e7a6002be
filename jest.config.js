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

// `npm run test:app` limits the heap. Otherwise a worker collects no garbage below about 1.5 GB, and releasing
// that much takes longer than the 500 ms in which Jest expects a worker to exit.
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
  // The first test of a run with an empty cache includes transforming React Native.
  testTimeout: 120_000,
};
