const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

function renderPage() {
  const fontFaces = fs
    .readdirSync(path.join(__dirname, '../../src/assets/fonts'))
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(
      fileName =>
        `@font-face { font-family: ${path.parse(fileName).name}; src: url(/assets/src/assets/fonts/${fileName}); }`,
    );
  return fs
    .readFileSync(path.join(__dirname, 'index.html'), 'utf8')
    .replace('/* font faces */', fontFaces.join('\n'))
    .replace('API_PORT', process.env.API_PORT);
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        WEB_MODULES[moduleName] ?? moduleName,
        platform,
      ),
  },
  server: {
    // Every page address gets the app, so that deep links such as /vehicles/<id> work.
    enhanceMiddleware: middleware => (request, response, next) => {
      if (!request.headers.accept?.includes('text/html')) {
        return middleware(request, response, next);
      }
      response.setHeader('Content-Type', 'text/html');
      response.end(renderPage());
    },
  },
});
