const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['../src', '../node_modules'].map((directory) =>
  path.join(__dirname, directory),
);
// Serves sql.js's WebAssembly binary from node_modules.
config.resolver.assetExts.push('wasm');

module.exports = config;
