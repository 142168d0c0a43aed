import type { PdfWriterApi } from '../../../src/domain/engine/pdfWriterApi';
import type { DocumentStore } from '../../document/documentStore';
import type { EngineRuntime, Handlers } from '../../runtime';
import { createPdfFromImages } from './imagePages';
import { renderTranslatedPage } from './renderTranslatedPage';
import { writePdf } from './writePdf';

export function createPdfWriterHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<PdfWriterApi> {
  return {
    'pdf.createFromImages': ({ pages }, context) => createPdfFromImages(runtime, pages, context),
    'pdf.write': async ({ handle, ...options }, context) =>
      writePdf(runtime, store.getDocument(handle).bytes, options, context),
    'pdf.renderTranslatedPage': async ({ handle, ...options }) =>
      renderTranslatedPage(runtime, store.getDocument(handle).bytes, options),
  };
}
