const appConfig = require('../../../babel.config');

/**
 * Babel's configuration for node_modules. As with Metro's inline requires, a
 * module loads on first use, so most are neither transformed nor evaluated.
 */
module.exports = {
  ...appConfig,
  presets: [
    [
      'module:@react-native/babel-preset',
      { lazyImportExportTransform: () => true },
    ],
  ],
};
