const {
  default: createCacheKeyFunction,
} = require('@jest/create-cache-key-function');
const { transformSync, version } = require('esbuild');

/** Converts a package's plain ES modules to CommonJS, many times faster than Babel. */
module.exports = {
  getCacheKey: createCacheKeyFunction([__filename], [version]),
  process: (source, filePath) =>
    transformSync(source, {
      format: 'cjs',
      // In an `.mjs` file, esbuild would bind a default import to all of `module.exports`.
      sourcefile: filePath.replace(/\.mjs$/, '.js'),
      sourcemap: true,
    }),
};
