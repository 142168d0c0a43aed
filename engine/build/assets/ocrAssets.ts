import type { EngineAsset } from './engineAsset';

export const OCR_ASSETS: EngineAsset[] = [];
