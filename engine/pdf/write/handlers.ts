import type { PdfWriterApi } from '../../../src/domain/engine/pdfWriterApi';
import type { DocumentStore } from '../../document/documentStore';
import type { EngineRuntime, Handlers } from '../../runtime';

export function createPdfWriterHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<PdfWriterApi> {
  return {};
}
