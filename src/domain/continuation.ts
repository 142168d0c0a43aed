/** Decides whether a paragraph runs on across a column or page break. */
import type { Block } from './blocks';
import { hasLetters } from './direction';
import { getBoxWidth } from './geometry';

const SENTENCE_END_PATTERN = /[.!?:;…。！？：؟۔।][\s"'”’»)\]」』）]*$/u;
const MAX_FONT_SIZE_RATIO = 1.15;
/** A line that fills this much of its column was wrapped, not ended. */
const MIN_FULL_LINE_SHARE = 0.8;

type TextBlock = Pick<Block, 'kind' | 'text' | 'style' | 'geometry' | 'isTranslatable'>;

export function endsSentence(text: string): boolean {
  return SENTENCE_END_PATTERN.test(text);
}

export function startsWithLowercase(text: string): boolean {
  return /^\p{Ll}/u.test(text);
}

function endsWithFullLine({ geometry }: TextBlock): boolean {
  const lastLine = geometry?.lines.at(-1);
  if (!geometry || !lastLine) return false;
  return getBoxWidth(lastLine.bbox) >= MIN_FULL_LINE_SHARE * getBoxWidth(geometry.container);
}

function hasSimilarFontSize(first: TextBlock, second: TextBlock): boolean {
  const sizes = [first.style.fontSize ?? 1, second.style.fontSize ?? 1];
  return Math.max(...sizes) <= MAX_FONT_SIZE_RATIO * Math.min(...sizes);
}

/** Returns true if `next`, at the top of a column, continues the sentence that ends `previous`. */
export function continuesBlock(previous: TextBlock, next: TextBlock): boolean {
  const isRunningText =
    (previous.kind === 'paragraph' || previous.kind === 'list_item') &&
    next.kind === 'paragraph' &&
    [previous, next].every((block) => block.isTranslatable && hasLetters(block.text));
  if (!isRunningText || !hasSimilarFontSize(previous, next) || endsSentence(previous.text)) {
    return false;
  }
  const isWrapped = (previous.geometry?.lines.length ?? 0) > 1;
  if (startsWithLowercase(next.text)) return isWrapped || endsWithFullLine(previous);
  return endsWithFullLine(previous) && (isWrapped || !/^\p{Lu}/u.test(next.text));
}

function isBodyBlock({ kind }: TextBlock): boolean {
  return kind !== 'header' && kind !== 'footer';
}

/** Returns `blocks` with `continuesPrevious` set if the page continues the page before it. */
export function markPageContinuation<PageBlock extends Block>(
  previousPageBlocks: TextBlock[],
  blocks: PageBlock[],
): PageBlock[] {
  const previous = previousPageBlocks.filter(isBodyBlock).at(-1);
  const first = blocks.find(isBodyBlock);
  if (!previous || !first || !continuesBlock(previous, first)) return blocks;
  return blocks.map((block) => (block === first ? { ...block, continuesPrevious: true } : block));
}
