import type { FrameAnalysis } from '../autoCapture';
import type { Quad } from '../geometry';
import type { RgbaImage } from '../images';

export interface EdgesApi {
  /**
   * Returns the corners of the page in the pixels of `image`, or null. A corner that is out of view
   * lies outside the image.
   */
  'edges.detect'(parameters: { image: RgbaImage }): { corners: Quad | null };
  /** Takes a JPEG, which crosses the bridge in a twentieth of the bytes of its pixels. */
  'edges.analyzeFrame'(parameters: { imageBytes: Uint8Array }): FrameAnalysis;
}
