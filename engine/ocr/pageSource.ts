import type { Size } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import type { EngineRuntime } from '../runtime';
import { releaseBytes } from './releaseBytes';
import { convertToGray } from './segmentation/grayImage';
import { createPageSegmenter, type PageSegmenter } from './segmentation/pageSegmenter';
import { sampleColors } from './style/inkColor';

/** A4 at 300 dpi has 8.7 megapixels. More costs time and memory, and reads no better. */
const MAX_PIXEL_COUNT = 9_000_000;

export interface PageSource {
  /** The size after downscaling to `MAX_PIXEL_COUNT`. */
  size: Size;
  /** `size` over the size of the encoded image. */
  scale: number;
  colors: RgbaImage;
  segmenter: PageSegmenter;
}

async function loadPageSource(
  { imageCodec }: EngineRuntime,
  imageBytes: Uint8Array,
): Promise<PageSource> {
  const decoded = await imageCodec.decodeImage(imageBytes);
  const scale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (decoded.width * decoded.height)));
  const size = {
    width: Math.max(1, Math.round(decoded.width * scale)),
    height: Math.max(1, Math.round(decoded.height * scale)),
  };
  const pixels = scale < 1 ? await imageCodec.resizeImage(decoded, size) : decoded;
  const colors = sampleColors(pixels);
  const gray = convertToGray(pixels);
  releaseBytes(decoded.data, pixels.data);
  return { size, scale, colors, segmenter: createPageSegmenter(gray) };
}

/** Decodes `imageBytes` for `read`, and frees the pixels when `read` has settled. */
export async function withPageSource<Result>(
  runtime: EngineRuntime,
  imageBytes: Uint8Array,
  read: (source: PageSource) => Promise<Result>,
): Promise<Result> {
  const source = await loadPageSource(runtime, imageBytes);
  try {
    return await read(source);
  } finally {
    source.segmenter.release();
    releaseBytes(source.colors.data);
  }
}
