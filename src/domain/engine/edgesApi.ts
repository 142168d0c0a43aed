import type { Quad } from '../geometry';
import type { RgbaImage } from '../images';

export interface EdgesApi {
  /** Returns the corners of the page in the pixels of `image`, or null. */
  'edges.detect'(parameters: { image: RgbaImage }): { corners: Quad | null };
}
