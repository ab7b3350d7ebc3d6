const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and Inter, in the web build.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
