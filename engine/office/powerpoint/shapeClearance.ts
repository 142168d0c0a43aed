/**
 * A text shape often runs under a logo or picture at the far end of its lines, where its text never
 * reached. Once the text starts at that end, a wider inset keeps it clear. No shape moves.
 */
import {
  getBoxHeight,
  getBoxWidth,
  intersectsBox,
  type Box,
  type Size,
} from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';

/** A shape that reaches further into the text is its background, not an obstacle. */
const MAX_CLEARANCE_FRACTION = 0.7;
/** Of the lower shape's height. Neighbors above and below often overlap a little. */
const MIN_OVERLAP_FRACTION = 0.5;
/** A picture that covers this fraction of its slide is decoration. */
const MIN_BACKGROUND_FRACTION = 0.95;

function isBeside(first: Box, second: Box): boolean {
  const overlap = Math.min(first[3], second[3]) - Math.max(first[1], second[1]);
  const height = Math.min(getBoxHeight(first), getBoxHeight(second));
  return height > 0 && intersectsBox(first, second) && overlap >= height * MIN_OVERLAP_FRACTION;
}

/** Returns the width in points that `obstacles` cover at the side of `box` where `direction` starts. */
export function getShapeClearance(box: Box, obstacles: Box[], direction: Direction): number {
  const clearances = obstacles
    .filter((obstacle) => isBeside(obstacle, box))
    .map((obstacle) => (direction === 'rtl' ? box[2] - obstacle[0] : obstacle[2] - box[0]))
    .filter((clearance) => clearance <= getBoxWidth(box) * MAX_CLEARANCE_FRACTION);
  return Math.max(0, ...clearances);
}

/** Returns true if a picture lies behind so much of `box` that no inset can clear it. */
export function isOverPicture(box: Box, pictures: Box[], slideSize: Size): boolean {
  const maxArea = slideSize.width * slideSize.height * MIN_BACKGROUND_FRACTION;
  return pictures.some((picture) => {
    const overlap = Math.min(box[2], picture[2]) - Math.max(box[0], picture[0]);
    return (
      isBeside(picture, box) &&
      overlap > getBoxWidth(box) * MAX_CLEARANCE_FRACTION &&
      getBoxWidth(picture) * getBoxHeight(picture) < maxArea
    );
  });
}
