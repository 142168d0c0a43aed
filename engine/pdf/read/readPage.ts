import type { ReadPage } from '../../../src/domain/engine/documentApi';
import { containsPoint, getBoxCenter, type Box } from '../../../src/domain/geometry';
import { analyzeLayout } from '../../layout/analyzeLayout';
import { applyActualText } from './actualText';
import { needsOcr } from './needsOcr';
import { withPage, type PdfiumDocument } from './pdfiumDocument';
import { readAnnotations } from './readAnnotations';
import { readCharacters, type TextObject } from './readCharacters';
import { clusterDrawings, readGraphics, type PageGraphics } from './readGraphics';
import { createTextLines } from './textLines';

const INVISIBLE_RENDER_MODE = 3;
const MIN_FONT_SIZE_POINTS = 1.5;

function isVisible(textObject: TextObject, { coveredText }: PageGraphics): boolean {
  return (
    textObject.renderMode !== INVISIBLE_RENDER_MODE &&
    textObject.opacity > 0 &&
    textObject.fontSize >= MIN_FONT_SIZE_POINTS &&
    !coveredText.has(textObject.pointer)
  );
}

/** Reads the blocks of one page. A page that needs OCR has none. */
export function readPage(document: PdfiumDocument, pageIndex: number): ReadPage {
  return withPage(document, pageIndex, (page) => {
    const { width, height } = page;
    const pageBox: Box = [0, 0, width, height];
    const graphics = readGraphics(page);
    const characters = applyActualText(
      page.pdfium,
      graphics.textObjects,
      readCharacters(page),
    ).filter(({ box }) => containsPoint(pageBox, getBoxCenter(box)));
    const visible = characters.filter(({ textObject }) => isVisible(textObject, graphics));
    if (needsOcr({ pageBox, visible, graphics, hiddenCount: characters.length - visible.length })) {
      return { pageIndex, needsOcr: true, blocks: [], layout: null, figures: [] };
    }
    const { links, formFields } = readAnnotations(page);
    const content = analyzeLayout({
      width,
      height,
      lines: createTextLines(visible, links),
      rules: graphics.rules,
      fills: graphics.fills,
      graphics: [...graphics.images, ...clusterDrawings(graphics.drawings), ...formFields],
      ocrSource: 'native',
    });
    return { ...content, pageIndex, needsOcr: false };
  });
}
