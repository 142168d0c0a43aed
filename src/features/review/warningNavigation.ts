import type { BlockPosition, WarningLocation } from '../../storage/reviewRepository';

function comparePositions(first: BlockPosition, second: BlockPosition): number {
  return first.pageIndex - second.pageIndex || first.blockIndex - second.blockIndex;
}

/** Returns the first warning after `position`, wrapping around at the document's end. */
export function findNextWarning(
  locations: WarningLocation[],
  position: BlockPosition | null,
): WarningLocation | undefined {
  const nextLocation = position && locations.find((other) => comparePositions(other, position) > 0);
  return nextLocation ?? locations.at(0);
}
