import type { Size } from './geometry';

/** iOS refuses a larger canvas, and the engine encodes images on one. */
const MAX_CANVAS_PIXEL_COUNT = 16_000_000;
const MAX_CANVAS_SIDE_PIXELS = 16_000;

export type ImageFormat = 'jpeg' | 'png';

/** Its size is in pixels. */
export interface EncodedImage extends Size {
  bytes: Uint8Array;
  format: ImageFormat;
}

/** Four bytes a pixel, row by row, with straight alpha. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** Returns `pixelWidth`, or less if a picture of the shape of `size` would not fit a canvas. */
export function limitPixelWidth({ width, height }: Size, pixelWidth: number): number {
  const aspectRatio = width / height;
  const maxPixelWidth = Math.min(
    Math.sqrt(MAX_CANVAS_PIXEL_COUNT * aspectRatio),
    MAX_CANVAS_SIDE_PIXELS * Math.min(1, aspectRatio),
  );
  return Math.max(1, Math.floor(Math.min(pixelWidth, maxPixelWidth)));
}
