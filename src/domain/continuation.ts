/** Decides whether a paragraph runs on across a column or page break. */
import type { Block } from './blocks';
import { hasLetters } from './direction';
import { getBoxWidth } from './geometry';

const SENTENCE_END_PATTERN = /[.!?:;…。！？：؟۔।][\s"'”’»)\]」』）]*$/u;
const MAX_FONT_SIZE_RATIO = 1.15;
/** A line that fills this much of its column was wrapped, not ended. */
const MIN_FULL_LINE_SHARE = 0.8;

type StyledBlock = Pick<Block, 'kind' | 'style'>;
type TextBlock = Pick<Block, 'kind' | 'text' | 'style' | 'geometry' | 'isTranslatable'>;

export function endsSentence(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text);
}

export function startsWithLowercase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

function isBodyBlock({ kind }: StyledBlock): boolean {
  return kind !== 'header' && kind !== 'footer';
}

function endsWithFullLine({ geometry }: TextBlock): boolean {
  const lastLine = geometry?.lines.at(-1);
  if (!geometry || !lastLine) return false;
  return getBoxWidth(lastLine.bbox) >= MIN_FULL_LINE_SHARE * getBoxWidth(geometry.container);
}

/** Footnotes and captions, which may stand between the parts of a paragraph, are set smaller. */
export function isSmallerText(block: StyledBlock, reference: StyledBlock): boolean {
  return MAX_FONT_SIZE_RATIO * (block.style.fontSize ?? 1) < (reference.style.fontSize ?? 1);
}

/** Returns the index of the block of `earlierBlocks` that `next` may continue, or -1. */
export function findPredecessorIndex(earlierBlocks: StyledBlock[], next: StyledBlock): number {
  let index = earlierBlocks.length - 1;
  while (
    index >= 0 &&
    (!isBodyBlock(earlierBlocks[index]) || isSmallerText(earlierBlocks[index], next))
  )
    index--;
  return index;
}

/** Returns true if `next`, at the top of a column, continues the last sentence of `earlierBlocks`. */
export function continuesBlocks(earlierBlocks: TextBlock[], next: TextBlock): boolean {
  const previous: TextBlock | undefined = earlierBlocks[findPredecessorIndex(earlierBlocks, next)];
  if (!previous) return false;
  const isRunningText =
    (previous.kind === 'paragraph' || previous.kind === 'list_item') &&
    next.kind === 'paragraph' &&
    [previous, next].every((block) => block.isTranslatable && hasLetters(block.text));
  if (!isRunningText || isSmallerText(next, previous) || endsSentence(previous.text)) {
    return false;
  }
  const isWrapped = (previous.geometry?.lines.length ?? 0) > 1;
  if (startsWithLowercase(next.text)) return isWrapped || endsWithFullLine(previous);
  return endsWithFullLine(previous) && (isWrapped || !/^\p{Lu}/u.test(next.text));
}

/** Returns `blocks` with `continuesPrevious` set if the page continues the page before it. */
export function markPageContinuation<PageBlock extends Block>(
  previousPageBlocks: TextBlock[],
  blocks: PageBlock[],
): PageBlock[] {
  const first = blocks.find(isBodyBlock);
  if (!first || !continuesBlocks(previousPageBlocks, first)) return blocks;
  return blocks.map((block) => (block === first ? { ...block, continuesPrevious: true } : block));
}
