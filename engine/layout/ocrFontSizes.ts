/** OCR estimates a font size from the height of a line's ink, which varies with its letters. */
import type { Block } from '../../src/domain/blocks';
import { groupBy } from './collections';
import { getMedian } from './statistics';

const MIN_PEER_COUNT = 3;
/** Body text within this ratio of the median size is taken to have that size. */
const MAX_BODY_SIZE_RATIO = 1.2;

function getPeerKey({ kind, tableRef, geometry }: Block): string {
  return [kind === 'list_item' ? 'paragraph' : kind, tableRef?.table, geometry?.angle].join();
}

/** Each line counts once, so that long paragraphs outweigh short labels. */
function getMedianSize(peers: Block[]): number {
  return getMedian(
    peers.flatMap(({ geometry, style }) => geometry?.lines.map(() => style.fontSize ?? 0) ?? []),
  );
}

/** Gives the cells of a table one size, and likewise body text that is nearly equal in size. */
export function unifyOcrFontSizes(blocks: Block[]): Block[] {
  const groups = [...groupBy(blocks, getPeerKey)].filter(
    ([, peers]) => peers.length >= MIN_PEER_COUNT,
  );
  const medianSizes = new Map(groups.map(([key, peers]) => [key, getMedianSize(peers)]));
  return blocks.map((block) => {
    const { fontSize = 0, bold } = block.style;
    const medianSize = medianSizes.get(getPeerKey(block));
    if (!medianSize) return block;
    const isNear = Math.max(fontSize / medianSize, medianSize / fontSize) <= MAX_BODY_SIZE_RATIO;
    const isCellTitle = bold && fontSize > medianSize;
    const isPlainCell =
      block.tableRef !== null && block.geometry?.lines.length === 1 && !isCellTitle;
    return isNear || isPlainCell
      ? { ...block, style: { ...block.style, fontSize: medianSize } }
      : block;
  });
}
