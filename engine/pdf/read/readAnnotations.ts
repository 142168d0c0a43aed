import type { Box } from '../../../src/domain/geometry';
import { transformBox } from './matrix';
import { FS_RECTF_BYTES, readFloat, readString, withMemory, type Pointer } from './pdfium';
import type { PdfiumPage } from './pdfiumDocument';

const FPDF_ANNOT_LINK = 2;
const FPDF_ANNOT_WIDGET = 20;

export interface PdfLink {
  box: Box;
  url: string;
}

/** Boxes are in display space. */
interface PageAnnotations {
  links: PdfLink[];
  formFields: Box[];
}

function readAnnotationBox({ pdfium, userToDisplay }: PdfiumPage, annotation: Pointer): Box {
  return withMemory(pdfium, FS_RECTF_BYTES, (buffer) => {
    pdfium.FPDFAnnot_GetRect(annotation, buffer);
    const rectangle = [0, 1, 2, 3].map((index) => readFloat(pdfium, buffer, index));
    return transformBox(userToDisplay, rectangle as Box);
  });
}

function readUrl({ pdfium, document }: PdfiumPage, annotation: Pointer): string {
  const action = pdfium.FPDFLink_GetAction(pdfium.FPDFAnnot_GetLink(annotation));
  return readString(pdfium, (buffer, byteCount) =>
    pdfium.FPDFAction_GetURIPath(document.pointer, action, buffer, byteCount),
  );
}

export function readAnnotations(page: PdfiumPage): PageAnnotations {
  const { pdfium } = page;
  const annotations: PageAnnotations = { links: [], formFields: [] };
  const count = pdfium.FPDFPage_GetAnnotCount(page.pointer);
  for (let index = 0; index < count; index++) {
    const annotation = pdfium.FPDFPage_GetAnnot(page.pointer, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    const url = subtype === FPDF_ANNOT_LINK ? readUrl(page, annotation) : '';
    if (url) annotations.links.push({ url, box: readAnnotationBox(page, annotation) });
    if (subtype === FPDF_ANNOT_WIDGET)
      annotations.formFields.push(readAnnotationBox(page, annotation));
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
  return annotations;
}
