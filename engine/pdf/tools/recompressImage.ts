import { concatTransformationMatrix, drawObject, PDFRawStream, type PDFRef } from 'pdf-lib';

import type { Size } from '../../../src/domain/geometry';
import type { RgbaImage } from '../../../src/domain/images';
import type { EngineRuntime } from '../../runtime';
import { deleteEntries, lookUp, lookUpNumber } from '../objects/dictionaries';
import { createPdf, savePdf } from '../objects/pdfFile';
import { withPdfiumDocument } from '../read/pdfiumDocument';
import { renderPage } from '../read/renderPage';
import { ObjectCopier } from './assemble/objectCopier';
import { addMissingEntries, pickEntries } from './pdfCollections';

export interface ImageSettings {
  dotsPerInch: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

const POINTS_PER_INCH = 72;
const MIN_IMAGE_BYTES = 20 * 1024;
/** A smaller saving is not worth the loss of quality. */
const MAX_SIZE_RATIO = 0.9;
/** Bounds the memory for one image. A4 at 200 dpi has 3.9 million pixels. */
const MAX_PIXEL_COUNT = 16_000_000;
/** Entries that do not describe the pixels, and so apply to the new image too. */
const RETAINED_KEYS = ['SMask', 'OC', 'StructParent', 'Intent', 'Interpolate'];

/** Black-and-white scans are smaller than any JPEG, and color keys and mattes need exact pixels. */
function canRecompress({ dict, contents }: PDFRawStream): boolean {
  const softMask = lookUp(dict, 'SMask');
  return (
    contents.length >= MIN_IMAGE_BYTES &&
    (lookUpNumber(dict, 'BitsPerComponent') ?? 8) >= 8 &&
    lookUp(dict, 'ImageMask')?.toString() !== 'true' &&
    !lookUp(dict, 'Mask') &&
    !lookUpNumber(dict, 'SMaskInData') &&
    !(softMask instanceof PDFRawStream && lookUp(softMask.dict, 'Matte'))
  );
}

function choosePixelSize({ dict }: PDFRawStream, drawnSize: Size, dotsPerInch: number): Size {
  const width = lookUpNumber(dict, 'Width') ?? 1;
  const height = lookUpNumber(dict, 'Height') ?? 1;
  const pointsPerPixel = Math.max(drawnSize.width / width, drawnSize.height / height);
  const scale = Math.min(
    1,
    (pointsPerPixel * dotsPerInch) / POINTS_PER_INCH,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
  );
  return { width: Math.ceil(width * scale) || 1, height: Math.ceil(height * scale) || 1 };
}

/** Renders the image alone on a page, so that PDFium handles every filter and color space. */
async function renderImage(
  runtime: EngineRuntime,
  image: PDFRawStream,
  size: Size,
): Promise<RgbaImage> {
  const document = await createPdf();
  const opaqueImage = PDFRawStream.of(image.dict.clone(), image.contents);
  deleteEntries(opaqueImage.dict, RETAINED_KEYS);
  const ref = new ObjectCopier(image.dict.context, document.context).copyObject(opaqueImage);
  const page = document.addPage([size.width, size.height]);
  page.pushOperators(
    concatTransformationMatrix(size.width, 0, 0, size.height, 0, 0),
    drawObject(page.node.newXObject('Image', ref as PDFRef)),
  );
  return withPdfiumDocument(runtime, await savePdf(document), (opened) =>
    renderPage(opened, 0, size.width),
  );
}

/** Returns `image` as a smaller JPEG, or null if it should stay as it is. */
export async function recompressImage(
  runtime: EngineRuntime,
  image: PDFRawStream,
  drawnSize: Size,
  { dotsPerInch, jpegQuality }: ImageSettings,
): Promise<PDFRawStream | null> {
  if (!canRecompress(image)) return null;
  const pixels = await renderImage(runtime, image, choosePixelSize(image, drawnSize, dotsPerInch));
  // PDFium leaves the page white when it cannot decode the image.
  if (pixels.data.every((value) => value === 255)) return null;
  const jpegBytes = await runtime.imageCodec.encodeImage(pixels, 'jpeg', jpegQuality);
  if (jpegBytes.length > MAX_SIZE_RATIO * image.contents.length) return null;
  const replacement = image.dict.context.stream(jpegBytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: pixels.width,
    Height: pixels.height,
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
  });
  addMissingEntries(replacement.dict, pickEntries(image.dict, RETAINED_KEYS));
  return replacement;
}
