/** A block with low OCR confidence keeps its source ink, since its translation is unreliable. */
import type { Block } from '../../../../src/domain/blocks';
import { getSum } from '../../../layout/statistics';

/** Blurred print scores about 25; Nastaliq and handwriting about 55. */
const MIN_CONFIDENCE = 40;
/** On an illegible page, a few letters score above `MIN_CONFIDENCE` by chance. */
const MIN_CONFIDENCE_ON_ILLEGIBLE_PAGE = 80;
const FULL_CONFIDENCE = 100;

function getConfidence({ confidence }: Block): number {
  return confidence ?? FULL_CONFIDENCE;
}

export function isPageIllegible(blocks: Block[]): boolean {
  const characterCount = getSum(blocks.map(({ text }) => text.length));
  const total = getSum(blocks.map((block) => getConfidence(block) * block.text.length));
  return total < MIN_CONFIDENCE * characterCount;
}

/** Returns those blocks of a page that must keep their source ink. */
export function findIllegibleBlocks(blocks: Block[]): Set<Block> {
  const minConfidence = isPageIllegible(blocks) ? MIN_CONFIDENCE_ON_ILLEGIBLE_PAGE : MIN_CONFIDENCE;
  return new Set(blocks.filter((block) => getConfidence(block) < minConfidence));
}
