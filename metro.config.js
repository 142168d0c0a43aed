const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The engine's WASM, fonts and OCR models.
config.resolver.assetExts.push('bin');

module.exports = config;
