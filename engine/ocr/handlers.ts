import type { OcrApi } from '../../src/domain/engine/ocrApi';
import type { EngineRuntime, Handlers } from '../runtime';
import { analyzePlatformLines } from './analyzePlatformLines';
import { withPageSource } from './pageSource';
import { probePage } from './probing/probePage';
import { recognizePage } from './recognizePage';
import { loadLineReader } from './tesseract/tesseract';

export function createOcrHandlers(runtime: EngineRuntime): Handlers<OcrApi> {
  return {
    'ocr.recognizePage': (parameters, context) => recognizePage(runtime, parameters, context),
    'ocr.probePage': (parameters) =>
      withPageSource(runtime, parameters.imageBytes, async ({ segmenter }) => {
        const lineReader = await loadLineReader(runtime);
        return probePage({ segmenter, lineReader, usesPhoneModels: true }, parameters);
      }),
    'ocr.analyzePlatformLines': (parameters, context) =>
      withPageSource(runtime, parameters.imageBytes, (source) =>
        analyzePlatformLines(runtime, source, parameters, context),
      ),
  };
}
