import { rotateSize, type Rotation, type Size } from '../../../src/domain/geometry';
import type { RgbaImage } from '../../../src/domain/images';

/** One byte a pixel, row by row. */
export interface GrayImage extends Size {
  data: Uint8Array;
}

export const WHITE = 255;

export function createGrayImage({ width, height }: Size, value = 0): GrayImage {
  return { data: new Uint8Array(width * height).fill(value), width, height };
}

/** Converts to luma, over a white background. */
export function convertToGray(image: RgbaImage): GrayImage {
  const gray = createGrayImage(image);
  const { data } = image;
  for (let index = 0, offset = 0; offset < data.length; index++, offset += 4) {
    const luma = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    const alpha = data[offset + 3];
    gray.data[index] = alpha === 255 ? luma : WHITE - ((WHITE - luma) * alpha) / 255;
  }
  return gray;
}

export function rotateGrayImage(image: GrayImage, rotation: Rotation): GrayImage {
  if (rotation === 0) return image;
  const { data, width, height } = image;
  if (rotation === 180) return { data: data.slice().reverse(), width, height };
  const rotated = createGrayImage(rotateSize(image, rotation));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) rotated.data[x * height + height - 1 - y] = data[y * width + x];
  }
  if (rotation === 270) rotated.data.reverse();
  return rotated;
}
