import { mergeBoxes, type Box, type Point, type Quad, type Size } from '../../domain/geometry';
import { isConvexQuad, mapQuad } from '../../domain/quads';

/** How close a corner may come to the diagonal between its neighbors, as a fraction of the photo. */
const MIN_DIAGONAL_DISTANCE_FRACTION = 0.03;

/** Returns the area that the editor shows: the photo, and any corner that lies outside it. */
export function getCropBounds({ width, height }: Size, quad: Quad): Box {
  return mergeBoxes([[0, 0, width, height], ...quad.map(([x, y]): Box => [x, y, x, y])]);
}

/** Moves a corner within `bounds`. Returns null if the outline would cross or collapse. */
export function moveCorner(
  quad: Quad,
  cornerIndex: number,
  [x, y]: Point,
  bounds: Box,
): Quad | null {
  const [left, top, right, bottom] = bounds;
  const target: Point = [Math.min(Math.max(x, left), right), Math.min(Math.max(y, top), bottom)];
  const moved = mapQuad(quad, (corner, index) => (index === cornerIndex ? target : corner));
  const minDistance = MIN_DIAGONAL_DISTANCE_FRACTION * Math.min(right - left, bottom - top);
  return isConvexQuad(moved, minDistance) ? moved : null;
}
