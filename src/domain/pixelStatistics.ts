import type { RgbaImage } from './images';

/** Share of pixels with one exact color above which an image was not taken by a camera. */
const UNIFORM_BACKGROUND_SHARE = 0.5;
const SAMPLE_STRIDE_PIXELS = 7;

export function getLuminance(data: ArrayLike<number>, offset: number): number {
  return 0.299 * data[offset] + 0.587 * data[offset + 1] + 0.114 * data[offset + 2];
}

/**
 * Returns the color, as 0xRRGGBB, that covers most of a screenshot, a rendered page or a flatbed
 * scan. Returns null for a photo, in which noise and lighting spread the paper over many colors.
 */
export function findUniformBackground({ data }: RgbaImage): number | null {
  const counts = new Map<number, number>();
  const stride = 4 * SAMPLE_STRIDE_PIXELS;
  const requiredCount = (UNIFORM_BACKGROUND_SHARE * data.length) / stride;
  for (let offset = 0; offset < data.length; offset += stride) {
    const color = (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
    const count = (counts.get(color) ?? 0) + 1;
    if (count > requiredCount) return color;
    counts.set(color, count);
  }
  return null;
}
