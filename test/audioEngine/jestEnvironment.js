const { TestEnvironment } = require('jest-environment-node');

/** The engine runs outside Jest's sandbox, and its `instanceof` checks need the same classes. */
module.exports = class AudioEngineEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, { ArrayBuffer, Float32Array });
  }
};
