import { createBoxMask } from '../../engine/pdf/write/scan/pixelRegion';
import { padBox, type Box } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';

const MAX_CHANNEL_DIFFERENCE = 16;
const ANTIALIASING_PIXELS = 2;

/** Counts the pixels outside `ignoredBoxes` that differ visibly. Boxes are in pixels. */
export function countChangedPixels(
  before: RgbaImage,
  after: RgbaImage,
  ignoredBoxes: Box[],
): number {
  const mask = createBoxMask(
    ignoredBoxes.map((box) => padBox(box, ANTIALIASING_PIXELS)),
    before,
  );
  const isChannelChanged = (offset: number): boolean =>
    Math.abs(before.data[offset] - after.data[offset]) > MAX_CHANNEL_DIFFERENCE;
  let changedCount = 0;
  for (let index = 0; index < mask.length; index++) {
    if (
      !mask[index] &&
      (isChannelChanged(index * 4) ||
        isChannelChanged(index * 4 + 1) ||
        isChannelChanged(index * 4 + 2))
    )
      changedCount++;
  }
  return changedCount;
}
