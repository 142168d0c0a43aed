import type { Block } from './blocks';
import { mergeBoxes, type Box } from './geometry';
import type { TextRange } from './search';

/** Returns one box for each line that `range` touches, or the block's box if it has no words. */
export function getRangeBoxes({ geometry, bbox }: Block, range: TextRange): Box[] {
  const lineBoxes = (geometry?.lines ?? []).flatMap(({ words }) => {
    const boxes = words
      .filter(({ start, end }) => start < range.end && range.start < end)
      .map((word) => word.bbox);
    return boxes.length > 0 ? [mergeBoxes(boxes)] : [];
  });
  return lineBoxes.length === 0 && bbox ? [bbox] : lineBoxes;
}
