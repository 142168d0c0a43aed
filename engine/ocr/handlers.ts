import type { OcrApi } from '../../src/domain/engine/ocrApi';
import type { EngineRuntime, Handlers } from '../runtime';
import { analyzePlatformLines } from './analyzePlatformLines';
import { loadPageSource } from './pageSource';
import { probePage } from './probing/probePage';
import { recognizePage } from './recognizePage';
import { loadLineReader } from './tesseract/tesseract';

export function createOcrHandlers(runtime: EngineRuntime): Handlers<OcrApi> {
  return {
    'ocr.recognizePage': (parameters, context) => recognizePage(runtime, parameters, context),
    async 'ocr.probePage'(parameters) {
      const { segmenter } = await loadPageSource(runtime, parameters.imageBytes);
      const lineReader = await loadLineReader(runtime);
      return probePage({ segmenter, lineReader, usesPhoneModels: true }, parameters);
    },
    'ocr.analyzePlatformLines': (parameters, context) =>
      analyzePlatformLines(runtime, parameters, context),
  };
}
