import type { DocumentApi } from '../src/domain/engine/documentApi';
import type { PdfToolsApi } from '../src/domain/engine/pdfToolsApi';
import type { PdfWriterApi } from '../src/domain/engine/pdfWriterApi';
import type { RebuildApi } from '../src/domain/engine/rebuildApi';
import type { TextApi } from '../src/domain/engine/textApi';
import { DocumentStore } from './document/documentStore';
import { createDocumentHandlers } from './document/handlers';
import { createPdfToolsHandlers } from './pdf/tools/handlers';
import { createPdfWriterHandlers } from './pdf/write/handlers';
import { createRebuildHandlers } from './rebuild/handlers';
import type { EngineRuntime, Handlers } from './runtime';
import { textHandlers } from './text/handlers';

/** Creates every method that takes a document handle. They share one store, so one worker. */
export function createDocumentWorkerHandlers(
  runtime: EngineRuntime,
): Handlers<DocumentApi & PdfToolsApi & PdfWriterApi & RebuildApi & TextApi> {
  const store = new DocumentStore();
  return {
    ...createDocumentHandlers(runtime, store),
    ...createPdfWriterHandlers(runtime, store),
    ...createPdfToolsHandlers(runtime, store),
    ...createRebuildHandlers(runtime, store),
    ...textHandlers,
  };
}
