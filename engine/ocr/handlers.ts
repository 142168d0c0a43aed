import type { OcrApi } from '../../src/domain/engine/ocrApi';
import type { EngineRuntime, Handlers } from '../runtime';

export function createOcrHandlers(runtime: EngineRuntime): Handlers<OcrApi> {
  return {};
}
