import type { EngineAsset } from './engineAsset';

export const PDFIUM_ASSETS: EngineAsset[] = [
  { name: 'pdfium.wasm', sourcePath: 'node_modules/@embedpdf/pdfium/dist/pdfium.wasm' },
];
