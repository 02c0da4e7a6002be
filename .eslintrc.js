const BARREL_IMPORTS = ['lucide-react-native', 'lodash-es'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles every export of a barrel.',
}));

const NATIVE_ONLY_IMPORTS = [
  'react-native-device-info',
  'react-native-fast-image',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-vision-camera',
].map(name => ({ name, message: 'Use it in a native adapter under src/services.' }));

function restrictImports(paths) {
  const patterns = [{ group: ['**/dev/**'], message: 'The app must build without dev/.' }];
  return { '@typescript-eslint/no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'server', 'build', 'test-results', 'schema.d.ts'],
  overrides: [
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        ...restrictImports([...BARREL_IMPORTS, ...NATIVE_ONLY_IMPORTS]),
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['src/services/*/[nN]ative*'], rules: restrictImports(BARREL_IMPORTS) },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { sourceType: 'module', ecmaVersion: 'latest' },
    },
    { files: ['dev/preview/index.js', 'e2e/**'], env: { browser: true, node: true } },
    // Playwright's fixture signatures look like React hooks and empty patterns to these rules.
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  ],
};
