import type { EngineAsset } from './engineAsset';

export const FONT_ASSETS: EngineAsset[] = [];
