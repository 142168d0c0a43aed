const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

/** Each dev entry is a small Expo project that bundles the repository's source and samples. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  config.resolver.assetExts.push('bin', 'wasm', 'docx');
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  return config;
};
