import type { Block, BlockLine } from './blocks';
import { mergeBoxes, type Box } from './geometry';
import type { TextRange } from './search';

/** Returns one box for each of `lines` that `range` touches, or else `blockBox`. */
export function getLineRangeBoxes(
  lines: Pick<BlockLine, 'words'>[],
  blockBox: Box | null,
  range: TextRange,
): Box[] {
  const lineBoxes = lines.flatMap(({ words }) => {
    const boxes = words
      .filter(({ start, end }) => start < range.end && range.start < end)
      .map((word) => word.bbox);
    return boxes.length > 0 ? [mergeBoxes(boxes)] : [];
  });
  return lineBoxes.length === 0 && blockBox ? [blockBox] : lineBoxes;
}

export function getRangeBoxes({ geometry, bbox }: Block, range: TextRange): Box[] {
  return getLineRangeBoxes(geometry?.lines ?? [], bbox, range);
}
