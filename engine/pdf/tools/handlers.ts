import type { PdfToolsApi } from '../../../src/domain/engine/pdfToolsApi';
import type { DocumentStore } from '../../document/documentStore';
import type { EngineRuntime, Handlers } from '../../runtime';

export function createPdfToolsHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<PdfToolsApi> {
  return {};
}
