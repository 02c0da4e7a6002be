const INLINED_VARIABLES = ['LOTLANE_API_URL', 'LOTLANE_WEBSITE_URL'];

module.exports = api => {
  const missingVariables = INLINED_VARIABLES.filter(name => !process.env[name]?.startsWith('https://'));
  if (api.env('production') && missingVariables.length > 0) {
    throw new Error(`A release bundle needs an https:// address in ${missingVariables.join(' and ')}`);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: INLINED_VARIABLES }],
      'react-native-worklets/plugin',
    ],
  };
};
