/** Recovers the logical order of a line from the positions of its glyphs. */
import createBidi from 'bidi-js';

import { hasRtlLetters } from '../../../src/domain/direction';
import type { Direction } from '../../../src/domain/languages';
import { getBaseDirection } from '../../layout/segment';
import type { Glyph } from './glyphs';

const bidi = createBidi();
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

/** `items` are in visual order, from left to right, and begin and end with a glyph. */
export function toLogicalOrder(items: LineItem[], pageDirection: Direction): LineItem[] {
  const glyphs = items.filter((item) => item !== null);
  const direction = getLineDirection(glyphs, pageDirection);
  if (direction === 'ltr' && !glyphs.some((glyph) => hasRtlLetters(glyph.text))) return items;
  // One code unit for each item. Brackets become plain neutrals, since they cannot be paired yet.
  const proxy = items.map((item) => item?.text[0].replace(/[()[\]{}]/, '!') ?? ' ').join('');
  const embedding = bidi.getEmbeddingLevels(proxy, direction);
  const indexes = bidi.getReorderedIndices(proxy, embedding);
  return orientBrackets(indexes.map((index) => items[index]));
}
