import { FONT_FILES, getFontAssetName, type FontFileName } from '../../typesetting/fontFiles';
import type { EngineAsset } from './engineAsset';

export const FONT_ASSETS: EngineAsset[] = [
  { name: 'harfbuzz.wasm', sourcePath: 'node_modules/harfbuzzjs/dist/harfbuzz.wasm' },
  ...Object.entries(FONT_FILES).map(([fileName, packagePath]) => ({
    name: getFontAssetName(fileName as FontFileName),
    sourcePath: `node_modules/@expo-google-fonts/${packagePath}/${fileName}.ttf`,
  })),
];
