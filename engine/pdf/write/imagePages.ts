import type { PDFDocument, PDFImage } from 'pdf-lib';

import type { ImagePage } from '../../../src/domain/engine/pdfWriterApi';
import { AppError } from '../../../src/domain/errors';
import { detectFileSignature } from '../../../src/domain/fileSignature';
import type { RgbaImage } from '../../../src/domain/images';
import type { CallContext, EngineRuntime } from '../../runtime';
import { createPdf, savePdf } from '../objects/pdfFile';

export const PAGE_JPEG_QUALITY = 0.85;

function flattenOnWhite({ data }: RgbaImage): void {
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3];
    if (alpha === 255) continue;
    for (let channel = offset; channel < offset + 3; channel++) {
      data[channel] = 255 - ((255 - data[channel]) * alpha) / 255;
    }
    data[offset + 3] = 255;
  }
}

export async function embedJpeg(document: PDFDocument, bytes: Uint8Array): Promise<PDFImage> {
  try {
    // pdf-lib ignores the byte offset of a view.
    return await document.embedJpg(bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes));
  } catch (error) {
    throw new AppError('damaged_file', `The JPEG header cannot be read: ${error}`);
  }
}

/** A PNG stays lossless where that is smaller, as for black-and-white scans and screenshots. */
async function embedImage(
  runtime: EngineRuntime,
  document: PDFDocument,
  bytes: Uint8Array,
): Promise<PDFImage> {
  const signature = detectFileSignature(bytes);
  if (signature === 'jpeg') return embedJpeg(document, bytes);
  const pixels = await runtime.imageCodec.decodeImage(bytes);
  flattenOnWhite(pixels);
  const jpegBytes = await runtime.imageCodec.encodeImage(pixels, 'jpeg', PAGE_JPEG_QUALITY);
  const isPngSmaller = signature === 'png' && bytes.length < jpegBytes.length;
  return isPngSmaller ? document.embedPng(new Uint8Array(bytes)) : embedJpeg(document, jpegBytes);
}

export async function createPdfFromImages(
  runtime: EngineRuntime,
  pages: ImagePage[],
  context: CallContext,
): Promise<Uint8Array> {
  const document = await createPdf();
  for (const [index, { width, height, margin, imageBytes }] of pages.entries()) {
    const image = await embedImage(runtime, document, imageBytes);
    const size = image.scaleToFit(width - 2 * margin, height - 2 * margin);
    const position = { x: (width - size.width) / 2, y: (height - size.height) / 2 };
    document.addPage([width, height]).drawImage(image, { ...position, ...size });
    // Embedding now releases the decoded pixels before the next page is read.
    await image.embed();
    await context.reportProgress((index + 1) / pages.length);
  }
  return savePdf(document);
}
