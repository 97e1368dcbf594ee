/* global print */
// The globals that React Native or a newer Hermes defines, and the command-line engine lacks.

globalThis.self = globalThis;

globalThis.performance = {now: Date.now};

globalThis.console = {log: print, info: print, warn: print, error: print};

// Joi reads `URL.prototype` when it loads.
globalThis.URL = function () {};

globalThis.TextEncoder = function () {};
globalThis.TextEncoder.prototype.encode = function (text) {
  var binaryText = unescape(encodeURIComponent(text));
  return new Uint8Array(binaryText.length).map(function (_, index) {
    return binaryText.charCodeAt(index);
  });
};
