const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// sql.js loads its WebAssembly module from a URL.
config.resolver.assetExts.push('wasm');

module.exports = config;
