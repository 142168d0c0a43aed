import type { Size } from './geometry';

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
