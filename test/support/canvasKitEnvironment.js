const { TestEnvironment } = require('jest-environment-node');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** Gives component tests a real Skia implementation. */
module.exports = class CanvasKitEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit({});
  }
};
