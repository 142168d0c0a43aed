import * as UTIF from 'utif2';

import { AppError } from '../../src/domain/errors';
import type { Size } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import { MAX_IMAGE_MEGAPIXELS } from '../../src/domain/limits';
import type { OpenedDocument } from '../document/openedDocument';
import type { EngineRuntime } from '../runtime';
import { orientImage, swapsAxes } from './orientImage';
import { readPageDirectories, readTag, TIFF_TAGS } from './tiffDirectories';

/** None, three kinds of CCITT, LZW, two of JPEG, two of Deflate, and PackBits. */
const SUPPORTED_COMPRESSIONS = [1, 2, 3, 4, 5, 6, 7, 8, 32946, 32773];
/** Up to here: two kinds of gray, RGB, palette, mask, CMYK and YCbCr. */
const MAX_PHOTOMETRIC_INTERPRETATION = 6;
const SEPARATE_PLANES = 2;
/** A fax has pixels up to four times as high as wide. A higher ratio is a faulty tag. */
const MAX_PIXEL_ASPECT_RATIO = 4.5;
const WHITE = 255;
const OPAQUE = 255;

/** utif2 throws strings and numbers as well as errors. */
function runDecoder<Result>(runStep: () => Result): Result {
  try {
    return runStep();
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('damaged_file', `The TIFF file cannot be decoded: ${String(error)}`);
  }
}

function checkEncoding(directory: UTIF.IFD): void {
  const compression = readTag(directory, TIFF_TAGS.compression) ?? 1;
  const photometric = readTag(directory, TIFF_TAGS.photometricInterpretation) ?? 0;
  const hasSeparatePlanes =
    readTag(directory, TIFF_TAGS.planarConfiguration) === SEPARATE_PLANES &&
    (readTag(directory, TIFF_TAGS.samplesPerPixel) ?? 1) > 1;
  const isSupported =
    SUPPORTED_COMPRESSIONS.includes(compression) &&
    photometric <= MAX_PHOTOMETRIC_INTERPRETATION &&
    !hasSeparatePlanes;
  if (isSupported) return;
  throw new AppError(
    'unsupported_type',
    `Unsupported TIFF: compression=${compression}, photometric=${photometric}, hasSeparatePlanes=${hasSeparatePlanes}`,
  );
}

function getOrientation(directory: UTIF.IFD): number {
  return readTag(directory, TIFF_TAGS.orientation) ?? 1;
}

/** Returns the upright size in square pixels. */
function measurePage(directory: UTIF.IFD): Size {
  const pixelAspectRatio =
    (readTag(directory, TIFF_TAGS.xResolution) ?? NaN) /
    (readTag(directory, TIFF_TAGS.yResolution) ?? NaN);
  const isStretched = pixelAspectRatio > 1 && pixelAspectRatio < MAX_PIXEL_ASPECT_RATIO;
  const width = readTag(directory, TIFF_TAGS.width)!;
  const height = Math.round(
    readTag(directory, TIFF_TAGS.height)! * (isStretched ? pixelAspectRatio : 1),
  );
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new AppError('too_many_pixels', `${width}x${height} exceeds ${MAX_IMAGE_MEGAPIXELS} MP`, {
      limitMegapixels: MAX_IMAGE_MEGAPIXELS,
    });
  }
  return swapsAxes(getOrientation(directory))
    ? { width: height, height: width }
    : { width, height };
}

function flattenOntoWhite(data: Uint8Array): void {
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3];
    if (alpha === OPAQUE) continue;
    for (let channel = offset; channel < offset + 3; channel++) {
      data[channel] = WHITE - ((WHITE - data[channel]) * alpha) / OPAQUE;
    }
    data[offset + 3] = OPAQUE;
  }
}

function decodePage(buffer: ArrayBuffer, directory: UTIF.IFD): RgbaImage {
  // utif2 keeps the pixels on the directory, so a copy lets them be freed after each page.
  const decoded = { ...directory };
  UTIF.decodeImage(buffer, decoded);
  const data = UTIF.toRGBA8(decoded);
  flattenOntoWhite(data);
  return { data, width: decoded.width, height: decoded.height };
}

export async function openTiffDocument(
  { imageCodec }: EngineRuntime,
  bytes: Uint8Array,
): Promise<OpenedDocument> {
  const { buffer } = new Uint8Array(bytes);
  const directories = runDecoder(() => readPageDirectories(buffer));
  directories.forEach(checkEncoding);
  const pages = directories.map((directory) => ({ ...measurePage(directory), label: null }));

  return {
    bytes: new Uint8Array(buffer),
    info: { format: 'tiff', fileExtension: 'tiff', pages },
    async renderPage({ pageIndex, pixelWidth, format }) {
      const directory = directories[pageIndex];
      const stored = runDecoder(() => decodePage(buffer, directory));
      const upright = orientImage(stored, getOrientation(directory));
      const { width, height } = pages[pageIndex];
      const size = {
        width: pixelWidth,
        height: Math.max(1, Math.round((height * pixelWidth) / width)),
      };
      const hasSize = size.width === upright.width && size.height === upright.height;
      const image = hasSize ? upright : await imageCodec.resizeImage(upright, size);
      return { ...size, format, bytes: await imageCodec.encodeImage(image, format) };
    },
  };
}
