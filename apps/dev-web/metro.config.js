const config = require('expo/metro-config').getDefaultConfig(__dirname);

// In a browser, SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
