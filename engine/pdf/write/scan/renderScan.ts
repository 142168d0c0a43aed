import { getBoxArea } from '../../../layout/boxes';
import type { RgbaImage } from '../../../../src/domain/images';
import { readBytes, withMemory, type Pdfium, type Pointer } from '../../read/pdfium';
import { withPage, type PdfiumDocument } from '../../read/pdfiumDocument';
import type { PageSource } from '../pageBackground';

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_FORM = 5;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const MIN_PIXEL_COUNT = 1_500_000;
/** A4 at about 250 dpi. The text becomes vector, so only pictures and rules need the pixels. */
const MAX_PIXEL_COUNT = 6_000_000;

function hideText(pdfium: Pdfium, object: Pointer): void {
  const type = pdfium.FPDFPageObj_GetType(object);
  if (type === FPDF_PAGEOBJ_TEXT) pdfium.FPDFPageObj_SetIsActive(object, false);
  if (type !== FPDF_PAGEOBJ_FORM) return;
  for (let index = pdfium.FPDFFormObj_CountObjects(object) - 1; index >= 0; index--) {
    hideText(pdfium, pdfium.FPDFFormObj_GetObject(object, index));
  }
}

/** Follows the resolution of the largest image on the page. */
function choosePixelWidth({ items, page }: PageSource): number {
  const pageArea = getBoxArea(page.box);
  let largestArea = pageArea / 4;
  let pixelCount = MAX_PIXEL_COUNT;
  for (const item of items) {
    if (item.kind !== 'image' || getBoxArea(item.box) <= largestArea) continue;
    largestArea = getBoxArea(item.box);
    pixelCount = (item.pixelCount * pageArea) / largestArea;
  }
  const limitedCount = Math.min(MAX_PIXEL_COUNT, Math.max(MIN_PIXEL_COUNT, pixelCount));
  return Math.round(page.width * Math.sqrt(limitedCount / pageArea));
}

/** Renders the page's images and drawings, without its text and annotations. */
export function renderScan(document: PdfiumDocument, source: PageSource): RgbaImage {
  return withPage(document, source.pageIndex, (page) => {
    const { pdfium, pointer } = page;
    for (let index = pdfium.FPDFPage_CountObjects(pointer) - 1; index >= 0; index--) {
      hideText(pdfium, pdfium.FPDFPage_GetObject(pointer, index));
    }
    const width = choosePixelWidth(source);
    const height = Math.max(1, Math.round((width * page.height) / page.width));
    return withMemory(pdfium, width * height * 4, (pixels) => {
      const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, 4, pixels, width * 4);
      pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, 0xffffffff);
      pdfium.FPDF_RenderPageBitmap(
        bitmap,
        pointer,
        0,
        0,
        width,
        height,
        0,
        FPDF_REVERSE_BYTE_ORDER,
      );
      pdfium.FPDFBitmap_Destroy(bitmap);
      return { width, height, data: readBytes(pdfium, pixels, width * height * 4) };
    });
  });
}
