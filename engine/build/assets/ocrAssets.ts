import { LANGUAGES, type Language } from '../../../src/domain/languages';
import { isPlatformScript } from '../../../src/domain/recognition';
import type { EngineAsset } from './engineAsset';

const CORE_ASSETS: EngineAsset[] = ['tesseract-core-simd-lstm', 'tesseract-core-lstm'].map(
  (core) => ({ name: `${core}.wasm`, sourcePath: `node_modules/tesseract.js-core/${core}.wasm` }),
);

function getModelAsset({ ocrModel, script }: Language): EngineAsset {
  const name = `${ocrModel}.traineddata.gz`;
  const directory =
    ocrModel === 'rus'
      ? 'assets/ocr'
      : `node_modules/@tesseract.js-data/${ocrModel}/4.0.0_best_int`;
  // The phone needs `eng` for numbers, and for Latin words inside other scripts.
  const isPreviewOnly = isPlatformScript(script) && ocrModel !== 'eng';
  return { name, sourcePath: `${directory}/${name}`, isPreviewOnly };
}

export const OCR_ASSETS: EngineAsset[] = [
  ...CORE_ASSETS,
  { name: 'numbers.model', sourcePath: 'assets/ocr/numbers.model' },
  ...Object.values(LANGUAGES).map(getModelAsset),
];
