import type { Box } from '../../../../src/domain/geometry';
import type { RgbaImage } from '../../../../src/domain/images';
import { toPixelBox } from './pixelRegion';

/** Reflects the pixels in `box` about its center. Pixels that `fixedMask` marks stay, as do their partners. */
export function flipPixels(
  image: RgbaImage,
  box: Box,
  axis: 'x' | 'y',
  fixedMask?: Uint8Array,
): void {
  const { data, width } = image;
  const pixels = new Uint32Array(data.buffer, data.byteOffset, data.length / 4);
  const [left, top, right, bottom] = toPixelBox(box, image);
  const endX = axis === 'x' ? (left + right) >> 1 : right;
  const endY = axis === 'y' ? (top + bottom) >> 1 : bottom;
  for (let y = top; y < endY; y++) {
    for (let x = left; x < endX; x++) {
      const index = y * width + x;
      const partner =
        axis === 'x' ? y * width + left + right - 1 - x : (top + bottom - 1 - y) * width + x;
      if (fixedMask && (fixedMask[index] || fixedMask[partner])) continue;
      const pixel = pixels[index];
      pixels[index] = pixels[partner];
      pixels[partner] = pixel;
    }
  }
}
