import { getBoxArea } from '../../../../src/domain/geometry';
import type { RgbaImage } from '../../../../src/domain/images';
import type { Pdfium, Pointer } from '../../read/pdfium';
import { FPDF_PAGEOBJ_FORM, FPDF_PAGEOBJ_IMAGE, FPDF_PAGEOBJ_TEXT } from '../../read/readGraphics';
import { drawPage } from '../../read/renderPage';
import { withPage, type PdfiumDocument } from '../../read/pdfiumDocument';
import type { PageSource } from '../pageSource';
import { isSignatureObject } from './signatures';

/** A smaller image does not set the resolution. */
const MIN_IMAGE_PAGE_SHARE = 0.25;
const MIN_PIXEL_COUNT = 1_500_000;
/** A4 at about 250 dpi. The text becomes vector, so only pictures and rules need the pixels. */
const MAX_PIXEL_COUNT = 6_000_000;

function hideObjects(pdfium: Pdfium, object: Pointer, isShown: (type: number) => boolean): void {
  const type = pdfium.FPDFPageObj_GetType(object);
  if (type !== FPDF_PAGEOBJ_FORM) {
    pdfium.FPDFPageObj_SetIsActive(object, isShown(type) && !isSignatureObject(pdfium, object));
    return;
  }
  for (let index = pdfium.FPDFFormObj_CountObjects(object) - 1; index >= 0; index--) {
    hideObjects(pdfium, pdfium.FPDFFormObj_GetObject(object, index), isShown);
  }
}

/** Follows the resolution of the largest image on the page. */
export function choosePixelWidth({ items, page }: PageSource): number {
  const pageArea = getBoxArea(page.box);
  let largestArea = MIN_IMAGE_PAGE_SHARE * pageArea;
  let pixelCount = MAX_PIXEL_COUNT;
  for (const item of items) {
    if (item.kind !== 'image' || getBoxArea(item.box) <= largestArea) continue;
    largestArea = getBoxArea(item.box);
    pixelCount = (item.pixelCount * pageArea) / largestArea;
  }
  const limitedCount = Math.min(MAX_PIXEL_COUNT, Math.max(MIN_PIXEL_COUNT, pixelCount));
  return Math.round(page.width * Math.sqrt(limitedCount / pageArea));
}

/** Renders a page without its text, annotations and signatures. */
export function renderWithoutText(
  document: PdfiumDocument,
  pageIndex: number,
  pixelWidth: number,
  shown: 'images' | 'graphics',
): RgbaImage {
  const isShown = (type: number): boolean =>
    shown === 'images' ? type === FPDF_PAGEOBJ_IMAGE : type !== FPDF_PAGEOBJ_TEXT;
  return withPage(document, pageIndex, (page) => {
    const { pdfium, pointer } = page;
    for (let index = pdfium.FPDFPage_CountObjects(pointer) - 1; index >= 0; index--) {
      hideObjects(pdfium, pdfium.FPDFPage_GetObject(pointer, index), isShown);
    }
    return drawPage(page, pixelWidth, { hasAnnotations: false });
  });
}
