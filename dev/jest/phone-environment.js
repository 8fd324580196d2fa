const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

// Skia's own Jest set-up draws through a global CanvasKit.
module.exports = class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
