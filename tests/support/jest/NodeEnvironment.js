const { TestEnvironment } = require('jest-environment-node');

/**
 * Shares the outer realm's typed arrays with the tests. onnxruntime-node and
 * sharp create their results there, and check their inputs with `instanceof`.
 */
module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, {
      ArrayBuffer,
      BigInt64Array,
      Float32Array,
      Int32Array,
      Uint8Array,
      Uint8ClampedArray,
    });
  }
};
