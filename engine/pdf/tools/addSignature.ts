import { beginMarkedContent, drawObject, endMarkedContent } from 'pdf-lib';

import type { ImagePlacement } from '../../../src/domain/engine/pdfToolsApi';
import { loadPdf, savePdf } from '../objects/pdfFile';
import { SIGNATURE_TAG } from '../write/scan/signatures';
import { describePage } from '../write/sourcePage';
import { getPdfPage } from '../write/writePdf';
import { drawOverlay } from './pageOverlay';

export async function addSignature(
  bytes: Uint8Array,
  pngBytes: Uint8Array,
  { pageIndex, box: [left, top, right, bottom] }: ImagePlacement,
): Promise<Uint8Array> {
  const document = await loadPdf(bytes);
  // pdf-lib ignores the byte offset of a view.
  const image = await document.embedPng(new Uint8Array(pngBytes));
  const page = describePage(getPdfPage(document.getPages(), pageIndex));
  drawOverlay(page, [right - left, 0, 0, top - bottom, left, bottom], (pdfPage) => {
    const name = pdfPage.node.newXObject('Signature', image.ref);
    pdfPage.pushOperators(beginMarkedContent(SIGNATURE_TAG), drawObject(name), endMarkedContent());
  });
  return savePdf(document);
}
