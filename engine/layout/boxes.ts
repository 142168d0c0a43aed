import { mergeBoxes, type Box } from '../../src/domain/geometry';

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    outer[0] <= inner[0] && outer[1] <= inner[1] && outer[2] >= inner[2] && outer[3] >= inner[3]
  );
}

/** Returns the length that the boxes share along x; negative for the distance between them. */
export function getOverlapX(first: Box, second: Box): number {
  return Math.min(first[2], second[2]) - Math.max(first[0], second[0]);
}

/** Returns the length that the boxes share along y; negative for the distance between them. */
export function getOverlapY(first: Box, second: Box): number {
  return Math.min(first[3], second[3]) - Math.max(first[1], second[1]);
}

/** Returns the bounds of `items`, which must not be empty. */
export function getBounds(items: { box: Box }[]): Box {
  return mergeBoxes(items.map((item) => item.box));
}

/** Rounds to hundredths of a point, which keeps stored blocks small. */
export function roundBox(box: Box): Box {
  return box.map((value) => Math.round(value * 100) / 100) as Box;
}
