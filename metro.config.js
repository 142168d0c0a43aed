const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The engine's WASM, fonts and OCR models.
config.resolver.assetExts.push('bin');
// Modules load on first use, so that launch does not wait for those of other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
