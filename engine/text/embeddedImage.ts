import { imageMeta } from 'image-meta';

import { hasErrorCode } from '../../src/domain/errors';
import type { Size } from '../../src/domain/geometry';
import {
  limitPixelWidth,
  type EncodedImage,
  type ImageFormat,
  type RgbaImage,
} from '../../src/domain/images';
import { MAX_IMAGE_MEGAPIXELS } from '../../src/domain/limits';
import type { EngineRuntime, ImageCodec } from '../runtime';

interface ImageHeader extends Size {
  /** Undefined for a format that must be converted, such as GIF or WebP. */
  format: ImageFormat | undefined;
}

const MAX_PIXEL_COUNT = MAX_IMAGE_MEGAPIXELS * 1_000_000;
const FORMATS_BY_TYPE: Partial<Record<string, ImageFormat>> = { png: 'png', jpg: 'jpeg' };

/** Returns null if the header is unreadable or declares more than `MAX_PIXEL_COUNT` pixels. */
export function readImageHeader(bytes: Uint8Array): ImageHeader | null {
  try {
    const { type = '', width, height } = imageMeta(bytes);
    if (!width || !height || width * height > MAX_PIXEL_COUNT) return null;
    return { width, height, format: FORMATS_BY_TYPE[type] };
  } catch {
    return null;
  }
}

async function tryDecodeImage(codec: ImageCodec, bytes: Uint8Array): Promise<RgbaImage | null> {
  try {
    return await codec.decodeImage(bytes);
  } catch (error) {
    if (hasErrorCode(error, 'damaged_file')) return null;
    throw error;
  }
}

/** Encodes the image in `bytes` as a new PNG, or returns null if the codec cannot decode it. */
export async function convertToPng(
  { imageCodec }: EngineRuntime,
  bytes: Uint8Array,
): Promise<EncodedImage | null> {
  const pixels = await tryDecodeImage(imageCodec, bytes);
  if (!pixels) return null;
  const width = limitPixelWidth(pixels, pixels.width);
  const height = Math.max(1, Math.round((pixels.height * width) / pixels.width));
  const image =
    width < pixels.width ? await imageCodec.resizeImage(pixels, { width, height }) : pixels;
  return { width, height, bytes: await imageCodec.encodeImage(image, 'png'), format: 'png' };
}

/** Returns `bytes` as a JPEG or PNG image with its upright size; null if damaged or too large. */
export async function readEmbeddedImage(
  runtime: EngineRuntime,
  bytes: Uint8Array,
): Promise<EncodedImage | null> {
  const header = readImageHeader(bytes);
  if (!header) return null;
  if (!header.format) return convertToPng(runtime, bytes);
  const pixels = await tryDecodeImage(runtime.imageCodec, bytes);
  return pixels && { width: pixels.width, height: pixels.height, bytes, format: header.format };
}
