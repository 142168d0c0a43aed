/** A paragraph that a column or page break splits is translated whole, then split again. */
import { findPredecessorIndex } from '../continuation';
import type { LanguageCode } from '../languages';
import type { InlineCode, RichText } from '../richText';
import type { SourceBlock } from './segments';
import { findSensitiveRanges } from './sensitiveValues';
import {
  concatenateRichTexts,
  createPlainText,
  getMaxCodeId,
  sliceRichText,
} from './sliceRichText';
import {
  getWordSeparator,
  isInsideRange,
  isUnspacedCharacter,
  isWordBoundary,
} from './textBoundaries';

/** Groups each block with the blocks that continue it, past headers, footers and footnotes. */
export function groupContinuedBlocks<B extends SourceBlock>(blocks: B[]): B[][] {
  const groupsByBlock = new Map<B, B[]>();
  const earlierBlocks: B[] = [];
  for (const block of blocks) {
    const isContinuation = block.continuesPrevious && block.isTranslatable;
    const previous = isContinuation
      ? earlierBlocks[findPredecessorIndex(earlierBlocks, block)]
      : null;
    const group = previous?.isTranslatable ? groupsByBlock.get(previous)! : [];
    group.push(block);
    groupsByBlock.set(block, group);
    earlierBlocks.push(block);
  }
  return [...new Set(groupsByBlock.values())];
}

/** Each block's code ids are raised by its offset, to be unique in the joined text. */
function listIdOffsets(blocks: RichText[]): number[] {
  let offset = 0;
  return blocks.map((block) => {
    const blockOffset = offset;
    offset += getMaxCodeId(block.codes);
    return blockOffset;
  });
}

/** Returns true if the break between `text` and `nextText` falls inside an email address or a URL. */
function isAddressBreak(text: string, nextText: string): boolean {
  return /[-_@]$/.test(text) && isInsideRange(findSensitiveRanges(text + nextText), text.length);
}

export function joinBlocks(blocks: RichText[]): RichText {
  if (blocks.length === 1) return { text: blocks[0].text, codes: blocks[0].codes };
  const idOffsets = listIdOffsets(blocks);
  const parts = blocks.flatMap(({ text, codes }, index) => {
    const part = {
      text,
      codes: codes.map((code) => ({ ...code, id: code.id + idOffsets[index] })),
    };
    const nextText = blocks[index + 1]?.text;
    if (nextText === undefined || isUnspacedCharacter(text.slice(-1))) return [part];
    if (isAddressBreak(text, nextText)) return [part];
    const isHyphenated = /\p{Ll}[-\u00ad]$/u.test(text) && /^\p{Ll}/u.test(nextText);
    return isHyphenated ? [sliceRichText(part, 0, text.length - 1)] : [part, createPlainText(' ')];
  });
  return concatenateRichTexts(parts);
}

function findNearestBoundary(text: string, offset: number, minOffset: number): number {
  const sensitiveRanges = findSensitiveRanges(text);
  for (let distance = 0; distance < text.length; distance++) {
    const boundary = [offset + distance, offset - distance].find(
      (candidate) =>
        candidate > minOffset &&
        candidate < text.length &&
        isWordBoundary(text, candidate) &&
        !isInsideRange(sensitiveRanges, candidate),
    );
    if (boundary !== undefined) return boundary;
  }
  return text.length;
}

/**
 * Gives `part` the code ids of `block`. A span from another block gets a new id and keeps its
 * style. A placeholder returns to its own block, which alone can write its content.
 */
function restoreCodeIds(part: RichText, block: RichText, idOffset: number): RichText {
  const maxId = getMaxCodeId(block.codes);
  let nextId = maxId + 1;
  const codes = part.codes.flatMap((code): InlineCode[] => {
    const id = code.id - idOffset;
    if (id >= 1 && id <= maxId) return [{ ...code, id }];
    return code.type === 'span' ? [{ ...code, id: nextId++ }] : [];
  });
  const text = part.text.trimEnd();
  const absentPlaceholders = block.codes
    .filter(({ id, type }) => type === 'placeholder' && !codes.some((code) => code.id === id))
    .map((code) => ({ ...code, start: text.length, end: text.length }));
  const clampedCodes = codes.map((code) => ({
    ...code,
    start: Math.min(code.start, text.length),
    end: Math.min(code.end, text.length),
  }));
  return { text, codes: [...clampedCodes, ...absentPlaceholders] };
}

/** Splits the translation of `joinBlocks(blocks)` between words, in proportion to the blocks. */
export function splitTranslation(blocks: RichText[], translation: RichText): RichText[] {
  if (blocks.length === 1) return [translation];
  const { text } = translation;
  const idOffsets = listIdOffsets(blocks);
  const totalLength = blocks.reduce((sum, block) => sum + block.text.length, 0);
  let sourceEnd = 0;
  let end = 0;
  return blocks.map((block, index) => {
    const start = end;
    sourceEnd += block.text.length;
    const proportionalEnd = Math.round((sourceEnd / totalLength) * text.length);
    const isLast = index === blocks.length - 1;
    end = isLast ? text.length : findNearestBoundary(text, proportionalEnd, start);
    return restoreCodeIds(sliceRichText(translation, start, end), block, idOffsets[index]);
  });
}

/** The inverse of `splitTranslation`. A span that has no source in its block is dropped. */
export function joinTranslations(
  blocks: RichText[],
  translations: RichText[],
  targetLanguage: LanguageCode,
): RichText {
  const idOffsets = listIdOffsets(blocks);
  const parts = translations.flatMap(({ text, codes }, index) => {
    const maxId = getMaxCodeId(blocks[index].codes);
    const ownCodes = codes.filter((code) => code.id <= maxId);
    const part = {
      text,
      codes: ownCodes.map((code) => ({ ...code, id: code.id + idOffsets[index] })),
    };
    return index === 0 ? [part] : [createPlainText(getWordSeparator(targetLanguage)), part];
  });
  return concatenateRichTexts(parts);
}
