/** Recovers the logical order of a line from the positions of its glyphs. */
import createBidi from 'bidi-js';

import { hasRtlLetters } from '../../../src/domain/direction';
import type { Direction } from '../../../src/domain/languages';
import { getBaseDirection } from '../../layout/segment';
import type { Glyph } from './glyphs';

const bidi = createBidi();
/** Bidi reordering alone never shows these in this order, so they were written left to right. */
const ISOLATE_PATTERN = /\+\d[\d -]{5,}\d|(?<![\d.,])\d+ (?=[A-Za-z])/g;
const BRACKET_PAIRS = ['()', '[]', '{}', '«»'];

/** Null stands for a space. */
export type LineItem = Glyph | null;

function getLineDirection(glyphs: Glyph[], pageDirection: Direction): Direction {
  if (glyphs.some((glyph) => hasRtlLetters(glyph.text)))
    return getBaseDirection(glyphs, pageDirection);
  // The last line of a right-to-left paragraph may hold only a Latin word or a number.
  const hasTrailingMarkOnLeft =
    /^[.,:;!،؛؟)(]$/.test(glyphs[0].text) && !/[)(]/.test(glyphs[glyphs.length - 1].text);
  return pageDirection === 'rtl' && hasTrailingMarkOnLeft ? 'rtl' : 'ltr';
}

/** Producers and PDFium each may mirror brackets, so only their context tells which one opens. */
function orientBrackets(items: LineItem[]): LineItem[] {
  const openCounts = new Map<string, number>();
  return items.map((item, index) => {
    const pair = item && BRACKET_PAIRS.find((brackets) => brackets.includes(item.text));
    if (!item || !pair) return item;
    const followsText = Boolean(items[index - 1]);
    const precedesText = /[\p{L}\p{N}]/u.test(items[index + 1]?.text ?? '');
    const openCount = openCounts.get(pair) ?? 0;
    const opens = followsText === precedesText ? openCount === 0 : precedesText;
    openCounts.set(pair, Math.max(0, openCount + (opens ? 1 : -1)));
    return { ...item, text: pair[opens ? 0 : 1] };
  });
}

/** Word often draws the space after a Latin word on its other side, where it is lost. */
function separateScripts(item: LineItem, index: number, items: LineItem[]): LineItem[] {
  const followsLatin = /[A-Za-z]/.test(items[index - 1]?.text ?? '');
  return item && followsLatin && hasRtlLetters(item.text) ? [null, item] : [item];
}

/** `items` are in visual order, from left to right, and begin and end with a glyph. */
export function toLogicalOrder(items: LineItem[], pageDirection: Direction): LineItem[] {
  const glyphs = items.filter((item) => item !== null);
  const direction = getLineDirection(glyphs, pageDirection);
  if (direction === 'ltr' && !glyphs.some((glyph) => hasRtlLetters(glyph.text))) return items;
  // One code unit for each item. Brackets become plain neutrals, since they cannot be paired yet.
  const proxy = items
    .map((item) => item?.text[0].replace(/[()[\]{}]/, '!') ?? ' ')
    .join('')
    .replace(ISOLATE_PATTERN, (isolate) => 'a'.repeat(isolate.length));
  const embedding = bidi.getEmbeddingLevels(proxy, direction);
  const indexes = bidi.getReorderedIndices(proxy, embedding);
  return orientBrackets(indexes.map((index) => items[index])).flatMap(separateScripts);
}
