/** Preserves corrections and translations when a page is read again. */
import type { Block } from '../../domain/blocks';
import { applyCorrection } from '../../domain/correction';
import { getBoxArea, intersectBoxes } from '../../domain/geometry';
import type { BlockRecord } from '../../storage/schema/documents';

/** `id` is that of the earlier block with the same text, whose translations remain valid. */
export type MergedBlock = Block & { id?: string; isCorrected?: boolean };

/** Two readings of one block share at least this much of their pairs of characters. */
const MIN_TEXT_SIMILARITY = 0.8;
const MIN_OVERLAP_SHARE = 0.5;

function getCharacterPairs(text: string): Set<string> {
  return new Set(
    Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2)),
  );
}

function getTextSimilarity(first: string, second: string): number {
  const [firstPairs, secondPairs] = [getCharacterPairs(first), getCharacterPairs(second)];
  const sharedCount = [...firstPairs].filter((pair) => secondPairs.has(pair)).length;
  return sharedCount / Math.max(1, firstPairs.size, secondPairs.size);
}

function coversSameArea({ bbox: first }: Block, { bbox: second }: Block): boolean {
  if (!first || !second) return false;
  const intersection = intersectBoxes(first, second);
  return (
    getBoxArea(intersection) > MIN_OVERLAP_SHARE * Math.min(getBoxArea(first), getBoxArea(second))
  );
}

function applyStoredCorrection(block: Block, { id, text, codes }: BlockRecord): MergedBlock {
  return { ...applyCorrection(block, text), id, codes, isCorrected: true };
}

/** Returns the new blocks that hold the text of `corrected`. */
function findMatchingBlocks(
  corrected: BlockRecord,
  blocks: MergedBlock[],
  oldBlocks: BlockRecord[],
): MergedBlock[] {
  const candidates = blocks.filter((block) => !block.id);
  const overlapping = candidates.filter((block) => coversSameArea(block, corrected));
  const isSimilar = ({ text }: Block): boolean =>
    getTextSimilarity(text, corrected.text) >= MIN_TEXT_SIMILARITY;
  const similar = candidates.filter(isSimilar);
  const hadDuplicate = oldBlocks.some((old) => old !== corrected && isSimilar(old));
  // After a new crop or rotation, only the text identifies the block.
  const hasMoved = !hadDuplicate && similar.length === 1 && !overlapping.includes(similar[0]);
  return hasMoved ? similar : overlapping;
}

function keepCorrection(
  blocks: MergedBlock[],
  corrected: BlockRecord,
  oldBlocks: BlockRecord[],
): MergedBlock[] {
  const isKept = (old: BlockRecord): boolean => blocks.some(({ id }) => id === old.id);
  if (isKept(corrected)) return blocks;
  const matches = findMatchingBlocks(corrected, blocks, oldBlocks);
  const replaced = oldBlocks.filter(
    (old) =>
      old === corrected || (!isKept(old) && matches.some((block) => coversSameArea(block, old))),
  );
  const [first] = matches;
  const isOneToOne =
    matches.length === 1 && (replaced.length === 1 || !coversSameArea(first, corrected));
  // Where the new reading divides the area differently, the old blocks of that area stay.
  const kept = isOneToOne ? [applyStoredCorrection(first, corrected)] : replaced;
  const index = first ? blocks.indexOf(first) : Math.min(corrected.index, blocks.length);
  const remaining = blocks.filter((block) => !matches.includes(block));
  return [...remaining.slice(0, index), ...kept, ...remaining.slice(index)];
}

/** Returns `newBlocks` with every correction of `oldBlocks`, and the ids of unchanged blocks. */
export function mergeBlocks(oldBlocks: BlockRecord[], newBlocks: Block[]): MergedBlock[] {
  const blocks = oldBlocks
    .filter((block) => block.isCorrected)
    .reduce<MergedBlock[]>((merged, block) => keepCorrection(merged, block, oldBlocks), newBlocks);
  const unusedBlocks = oldBlocks.filter((old) => !blocks.some(({ id }) => id === old.id));
  return blocks.map((block, index) => {
    const anchor = `b${index}`;
    const oldIndex = block.id ? -1 : unusedBlocks.findIndex(({ text }) => text === block.text);
    if (oldIndex < 0) return { ...block, anchor };
    // Translations refer to the ids of the old inline codes.
    const [{ id, codes }] = unusedBlocks.splice(oldIndex, 1);
    return { ...block, anchor, id, codes };
  });
}
