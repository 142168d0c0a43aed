import type { ReadPage } from '../../../src/domain/engine/documentApi';
import type { Box } from '../../../src/domain/geometry';
import { analyzeLayout } from '../../layout/analyzeLayout';
import { applyActualText } from './actualText';
import { applyHighlights } from './highlights';
import { needsOcr } from './needsOcr';
import { withPage, type PdfiumDocument } from './pdfiumDocument';
import { readAnnotations } from './readAnnotations';
import { readCharacters } from './readCharacters';
import { clusterDrawings, readGraphics } from './readGraphics';
import { createTextLines } from './textLines';
import { filterVisible } from './visibility';

/** Reads the blocks of one page. A page that needs OCR has none. */
export function readPage(document: PdfiumDocument, pageIndex: number): ReadPage {
  return withPage(document, pageIndex, (page) => {
    const { pdfium, width, height } = page;
    const pageBox: Box = [0, 0, width, height];
    const graphics = readGraphics(page);
    const characters = applyActualText(pdfium, graphics.textObjects, readCharacters(page));
    const visible = filterVisible(characters, graphics, pageBox);
    if (needsOcr({ pageBox, visible, graphics, hiddenCount: characters.length - visible.length })) {
      return { pageIndex, needsOcr: true, blocks: [], layout: null, figures: [] };
    }
    const { links, formFields } = readAnnotations(page);
    const content = analyzeLayout({
      width,
      height,
      lines: applyHighlights(
        createTextLines(visible, links),
        graphics.coloredFills,
        graphics.rules,
      ),
      rules: graphics.rules,
      fills: graphics.fills,
      graphics: [...graphics.images, ...clusterDrawings(graphics.drawings), ...formFields],
      ocrSource: 'native',
    });
    return { ...content, pageIndex, needsOcr: false };
  });
}
