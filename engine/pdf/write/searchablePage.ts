import type { PDFPage } from 'pdf-lib';

import type { TranslatedPage } from '../../../src/domain/blocks';
import { rewriteContent } from './content/rewriteContent';
import { drawInvisibleText } from './invisibleLayer';
import { findVisibleText, readPageSource } from './pageSource';
import { replaceContent } from './sourcePage';
import { IDENTITY } from './transforms';
import type { WriterSession } from './writerSession';

/** Gives a page that was read by OCR an invisible text layer, in place of any older one. */
export async function makeSearchable(
  session: WriterSession,
  pdfPage: PDFPage,
  translatedPage: TranslatedPage,
): Promise<void> {
  const recognizedBlocks = translatedPage.pairs
    .map((pair) => pair.source)
    .filter((block) => block.ocrSource !== 'native');
  if (recognizedBlocks.length === 0) return;
  const source = readPageSource(pdfPage, translatedPage, []);
  const visibleText = findVisibleText(source);
  const rewritten = rewriteContent(source.content, {
    pageTransform: IDENTITY,
    getGlyphTransform: (_, item) => (visibleText.has(item) ? IDENTITY : null),
    getPaintTransform: () => IDENTITY,
    getAreaTransform: () => IDENTITY,
  });
  replaceContent(pdfPage, rewritten);
  for (const block of recognizedBlocks) await drawInvisibleText(session, source, block, IDENTITY);
}
