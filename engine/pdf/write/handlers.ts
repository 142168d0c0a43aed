import type { DocumentHandle } from '../../../src/domain/engine/documentApi';
import type { PdfWriterApi } from '../../../src/domain/engine/pdfWriterApi';
import type { DocumentStore } from '../../document/documentStore';
import type { EngineRuntime, Handlers } from '../../runtime';
import { createPdfFromImages } from './imagePages';
import { renderTranslatedPage } from './renderTranslatedPage';
import { writePdf } from './writePdf';
import type { SourcePdf } from './writerSession';

export function createPdfWriterHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<PdfWriterApi> {
  function getSource(handle: DocumentHandle): SourcePdf {
    const { bytes, info } = store.getDocument(handle);
    return { bytes, pageCount: info.pages.length };
  }

  return {
    'pdf.createFromImages': ({ pages }, context) => createPdfFromImages(runtime, pages, context),
    'pdf.write': async ({ handle, ...options }, context) =>
      writePdf(runtime, getSource(handle), options, context),
    'pdf.renderTranslatedPage': async ({ handle, ...options }) =>
      renderTranslatedPage(runtime, getSource(handle), options),
  };
}
