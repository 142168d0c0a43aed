import type { ReadPage } from '../../../src/domain/engine/documentApi';
import type { Box } from '../../../src/domain/geometry';
import { analyzeLayout } from '../../layout/analyzeLayout';
import { containsBox } from '../../layout/boxes';
import { listHiddenLayerNames } from '../objects/optionalContent';
import { loadPdf } from '../objects/pdfFile';
import { applyActualText } from './actualText';
import { attachDrawnBullets } from './drawnBullets';
import { applyHighlights } from './highlights';
import { needsOcr } from './needsOcr';
import { withPage, type PdfiumDocument, type PdfiumPage } from './pdfiumDocument';
import { readAnnotations } from './readAnnotations';
import { readCharacters } from './readCharacters';
import { clusterDrawings, readGraphics, type PageGraphics } from './readGraphics';
import { createTextLines } from './textLines';
import { filterVisible } from './visibility';

type ReadContent = Omit<ReadPage, 'pageIndex'>;

function createPendingContent(): ReadContent {
  return { needsOcr: true, blocks: [], layout: null, figures: [] };
}

function readBlocks(
  page: PdfiumPage,
  graphics: PageGraphics,
  hiddenLayerNames: ReadonlySet<string>,
): ReadContent {
  const { pdfium, width, height } = page;
  const pageBox: Box = [0, 0, width, height];
  const characters = applyActualText(pdfium, graphics.textObjects, readCharacters(page));
  const visible = filterVisible(characters, graphics, pageBox, hiddenLayerNames);
  if (needsOcr({ pageBox, visible, graphics, hiddenCount: characters.length - visible.length })) {
    return createPendingContent();
  }
  const { links, formFields } = readAnnotations(page);
  const { lines, bulletBoxes } = attachDrawnBullets(
    applyHighlights(createTextLines(visible, links), graphics.coloredFills, graphics.rules),
    graphics.bulletShapes,
  );
  const drawings = graphics.drawings.filter(
    (drawing) => !bulletBoxes.some((bulletBox) => containsBox(bulletBox, drawing)),
  );
  const content = analyzeLayout({
    width,
    height,
    lines,
    rules: graphics.rules,
    fills: graphics.fills,
    graphics: [...graphics.images, ...clusterDrawings(drawings), ...formFields],
    ocrSource: 'native',
  });
  return { ...content, needsOcr: false };
}

/** PDFium does not report the state of layers. If pdf-lib cannot either, all count as visible. */
async function loadHiddenLayerNames(bytes: Uint8Array): Promise<Set<string>> {
  const document = await loadPdf(bytes).catch(() => null);
  return new Set(document ? listHiddenLayerNames(document.context) : []);
}

/**
 * Returns a function that reads the blocks of one page; a page that needs OCR has none. `bytes`
 * are the decrypted file, which is parsed only once a page has text on a layer.
 */
export function createPageReader(
  document: PdfiumDocument,
  bytes: Uint8Array,
): (pageIndex: number) => Promise<ReadPage> {
  let hiddenLayerNames: Set<string> | null = null;
  return async function readPage(pageIndex) {
    const content = withPage(document, pageIndex, (page) => {
      const graphics = readGraphics(page);
      const hasLayers = graphics.textObjects.some(({ layerNames }) => layerNames.length > 0);
      if (hasLayers && !hiddenLayerNames) return null;
      try {
        return readBlocks(page, graphics, hiddenLayerNames ?? new Set());
      } catch {
        // The page can still be rendered, so one failed analysis need not fail the document.
        return createPendingContent();
      }
    });
    if (content) return { ...content, pageIndex };
    hiddenLayerNames = await loadHiddenLayerNames(bytes);
    return readPage(pageIndex);
  };
}
