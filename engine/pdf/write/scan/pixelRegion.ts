import { intersectBoxes, type Box, type Size } from '../../../../src/domain/geometry';

/** Rounds outward to whole pixels inside `size`. The right and bottom edges are exclusive. */
export function toPixelBox([left, top, right, bottom]: Box, size: Size): Box {
  const rounded: Box = [Math.floor(left), Math.floor(top), Math.ceil(right), Math.ceil(bottom)];
  return intersectBoxes(rounded, [0, 0, size.width, size.height]);
}

/** Returns one byte for each pixel of `size`: 1 inside any of `boxes`, otherwise 0. */
export function createBoxMask(boxes: Box[], size: Size): Uint8Array {
  const mask = new Uint8Array(size.width * size.height);
  for (const box of boxes) {
    const [left, top, right, bottom] = toPixelBox(box, size);
    if (right <= left) continue;
    for (let y = top; y < bottom; y++) mask.fill(1, y * size.width + left, y * size.width + right);
  }
  return mask;
}
