const fs = require('node:fs');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const connect = require('connect');
const serveStatic = require('serve-static');
const phoneConfig = require('../../metro.config');

const fontDirectory = path.join(__dirname, '../../assets/fonts');

/** Names each font family after its file, as both phone platforms do. */
function serveFontFaces(request, response) {
  const rules = fs
    .readdirSync(fontDirectory)
    .filter(file => file.endsWith('.ttf'))
    .map(
      file =>
        `@font-face { font-family: "${path.parse(file).name}"; src: url(/fonts/${file}); }`,
    );
  response.setHeader('Content-Type', 'text/css');
  response.end(rules.join('\n'));
}

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolveRequest(context, moduleName, platform) {
      const browserContext = {
        ...context,
        preferNativePlatform: false,
        mainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
      };
      return context.resolveRequest(
        browserContext,
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      );
    },
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {
    enhanceMiddleware: metroMiddleware =>
      connect()
        .use(serveStatic(path.join(__dirname, 'public')))
        .use('/fontFaces.css', serveFontFaces)
        .use('/fonts', serveStatic(fontDirectory))
        .use('/receipts', serveStatic(path.join(__dirname, '../receipts')))
        .use(metroMiddleware),
  },
});
