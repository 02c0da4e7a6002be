module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['LOTLANE_API_URL', 'LOTLANE_WEBSITE_URL'] }],
    'react-native-worklets/plugin',
  ],
};
