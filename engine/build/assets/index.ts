import type { EngineAsset } from './engineAsset';
import { FONT_ASSETS } from './fontAssets';
import { OCR_ASSETS } from './ocrAssets';
import { PDFIUM_ASSETS } from './pdfiumAssets';

export const ENGINE_ASSETS: EngineAsset[] = [...PDFIUM_ASSETS, ...FONT_ASSETS, ...OCR_ASSETS];
