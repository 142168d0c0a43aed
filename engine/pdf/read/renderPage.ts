import { AppError } from '../../../src/domain/errors';
import type { Size } from '../../../src/domain/geometry';
import type { RgbaImage } from '../../../src/domain/images';
import { MAX_IMAGE_MEGAPIXELS } from '../../../src/domain/limits';
import { readBytes, withMemory, type Pointer } from './pdfium';
import type { PdfiumDocument, PdfiumPage } from './pdfiumDocument';
import { withDrawablePage } from './systemFonts';

const FPDF_BITMAP_BGRA = 4;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const RENDER_FLAGS = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
const FORMTYPE_NONE = 0;
const OPAQUE_WHITE = 0xffffffff;
const BYTES_PER_PIXEL = 4;

function drawFormFields(page: PdfiumPage, bitmap: Pointer, { width, height }: Size): void {
  const { pdfium, document } = page;
  if (pdfium.FPDF_GetFormType(document.pointer) === FORMTYPE_NONE) return;
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(document.pointer, formInfo);
  pdfium.FORM_OnAfterLoadPage(page.pointer, form);
  pdfium.FPDF_FFLDraw(form, bitmap, page.pointer, 0, 0, width, height, 0, RENDER_FLAGS);
  pdfium.FORM_OnBeforeClosePage(page.pointer, form);
  pdfium.PDFiumExt_ExitFormFillEnvironment(form);
  pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
}

export function drawPage(
  page: PdfiumPage,
  pixelWidth: number,
  { hasAnnotations } = { hasAnnotations: true },
): RgbaImage {
  const { pdfium } = page;
  const width = Math.max(1, Math.round(pixelWidth));
  const height = Math.max(1, Math.round((width * page.height) / page.width));
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new AppError('too_many_pixels', `width=${width} by height=${height} is too large`, {
      limitMegapixels: MAX_IMAGE_MEGAPIXELS,
    });
  }
  const stride = width * BYTES_PER_PIXEL;
  return withMemory(pdfium, stride * height, (pixels) => {
    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGRA, pixels, stride);
    pdfium.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    const flags = hasAnnotations ? RENDER_FLAGS : FPDF_REVERSE_BYTE_ORDER;
    pdfium.FPDF_RenderPageBitmap(bitmap, page.pointer, 0, 0, width, height, 0, flags);
    if (hasAnnotations) drawFormFields(page, bitmap, { width, height });
    pdfium.FPDFBitmap_Destroy(bitmap);
    return { width, height, data: readBytes(pdfium, pixels, stride * height) };
  });
}

/** Renders a page as displayed, on white, with its annotations and form fields. */
export async function renderPage(
  document: PdfiumDocument,
  pageIndex: number,
  pixelWidth: number,
): Promise<RgbaImage> {
  return withDrawablePage(document, pageIndex, (page) => drawPage(page, pixelWidth));
}
