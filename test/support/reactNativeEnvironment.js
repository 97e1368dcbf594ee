const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's Jest environment, with the CanvasKit global on which Skia's Jest setup runs. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
  }
};
