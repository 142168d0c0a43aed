import type { PdfWriterApi } from '../../../src/domain/engine/pdfWriterApi';
import type { DocumentStore } from '../../document/documentStore';
import type { EngineRuntime, Handlers } from '../../runtime';
import { createPdfFromImages } from './imagePages';

export function createPdfWriterHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<PdfWriterApi> {
  return {
    'pdf.createFromImages': ({ pages }, context) => createPdfFromImages(runtime, pages, context),
  };
}
