import { PDFName, type PDFDocument, type PDFPage } from 'pdf-lib';

import type { TranslatedPage } from '../../../src/domain/blocks';
import type { TranslatedPageImage } from '../../../src/domain/engine/pdfWriterApi';
import type { LanguageCode } from '../../../src/domain/languages';
import type { EngineRuntime } from '../../runtime';
import { deleteEntries } from '../objects/dictionaries';
import { savePdf } from '../objects/pdfFile';
import { withPdfiumDocument } from '../read/pdfiumDocument';
import { renderPage } from '../read/renderPage';
import { copyInheritedEntries } from './sourcePage';
import { translatePage } from './translatePage';
import { getPdfPage } from './writePdf';
import { withWriterSession, type SourcePdf } from './writerSession';

const PREVIEW_JPEG_QUALITY = 0.92;

/** Cuts the other pages off, so that the cost of saving does not grow with the document. */
function isolatePage({ catalog, context }: PDFDocument, pdfPage: PDFPage): void {
  copyInheritedEntries(pdfPage.node);
  const pageTree = context.register(context.obj({ Type: 'Pages', Kids: [pdfPage.ref], Count: 1 }));
  pdfPage.node.setParent(pageTree);
  catalog.set(PDFName.of('Pages'), pageTree);
  deleteEntries(catalog, ['Outlines', 'StructTreeRoot', 'Names', 'Dests', 'OpenAction']);
}

export async function renderTranslatedPage(
  runtime: EngineRuntime,
  source: SourcePdf,
  {
    page,
    targetLanguage,
    pixelWidth,
  }: { page: TranslatedPage; targetLanguage: LanguageCode; pixelWidth: number },
): Promise<TranslatedPageImage> {
  return withWriterSession(runtime, source, async (session) => {
    const pdfPage = getPdfPage(session.document.getPages(), page.pageIndex);
    const { report, blockBoxes, drawnBlocks } = await translatePage(session, pdfPage, page, {
      language: targetLanguage,
      overflows: [],
    });
    session.painter.embedFonts();
    isolatePage(session.document, pdfPage);
    const pageBytes = await savePdf(session.document);
    const pixels = await withPdfiumDocument(runtime, pageBytes, (document) =>
      renderPage(document, 0, pixelWidth),
    );
    const jpegBytes = await runtime.imageCodec.encodeImage(pixels, 'jpeg', PREVIEW_JPEG_QUALITY);
    return {
      report,
      blockBoxes,
      drawnLines: Object.fromEntries(
        [...drawnBlocks].map(([{ anchor }, drawn]) => [anchor, drawn.getLines()]),
      ),
      image: { bytes: jpegBytes, format: 'jpeg', width: pixels.width, height: pixels.height },
    };
  });
}
