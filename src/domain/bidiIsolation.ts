/**
 * The Unicode bidi algorithm reorders "14 Harbour Road", "+49 30 1234567" or "-5%" inside Arabic
 * and Hebrew. Isolating such ranges keeps them as written. Isolates are for display, never stored.
 */
import { hasLetters } from './direction';
import type { Direction } from './languages';

interface IsolatedRange {
  start: number;
  end: number;
  direction: Direction;
}

type Range = [start: number, end: number];

const ISOLATE_INITIATORS = { ltr: '\u2066', rtl: '\u2067' };
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const RTL_CHARACTER = '[\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc]';
const RTL_LETTER = `(?=\\p{L})${RTL_CHARACTER}`;
const LTR_LETTER = `(?!${RTL_CHARACTER})\\p{L}`;
const LTR_EDGE = `(?:${LTR_LETTER}\\p{M}*|\\d)`;

/** From the first to the last letter or digit of a run without the paragraph's own script. */
const PHRASE_PATTERNS = {
  ltr: new RegExp(`${LTR_EDGE}(?:(?:(?!${RTL_CHARACTER})[^\\n\\t])*${LTR_EDGE})?`, 'gu'),
  rtl: new RegExp(`${RTL_LETTER}(?:(?:(?!${LTR_LETTER})[^\\n\\t])*${RTL_LETTER})?\\p{M}*`, 'gu'),
};

/** Digit groups joined as in an amount, date, time, fraction, range or phone number. */
const NUMBER_PATTERN = /\d+(?:(?:[.,:'’]|%? ?[-–−/+×*=] ?|[ \u00a0\u202f]\(?|\)[ -]?)\d+)*/g;
/** A number that ends a clause or numbers an item does not belong to the words after it. */
const DETACHED_NUMBER_PATTERN = /^[^\p{L}]*\d%?(?:[.,:;] | (?=\(\p{L}))/u;
const PREFIX_PATTERN = /(?:^|[\s([{:«"“])([-+−±~<>≤≥]?[$€£¥₪₹₽#@§]?)$/;
const SUFFIX_PATTERN = /^(?:[ \u00a0\u202f]?[%‰€$£¥₪₹₽]|[°®™+#²³]+)/;
const AFFIX_SEARCH_LENGTH = 4;
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

function findPatternRanges(text: string, [start, end]: Range, pattern: RegExp): Range[] {
  return Array.from(text.slice(start, end).matchAll(pattern), (match) => [
    start + match.index,
    start + match.index + match[0].length,
  ]);
}

/** Returns the offsets of the brackets in `range` whose partners lie outside it. */
function findUnpairedBrackets(
  text: string,
  [start, end]: Range,
): Record<'opening' | 'closing', number[]> {
  const opening: number[] = [];
  const closing: number[] = [];
  for (let offset = start; offset < end; offset++) {
    if (OPENING_BRACKETS.includes(text[offset])) opening.push(offset);
    else if (CLOSING_BRACKETS.includes(text[offset]) && opening.pop() === undefined)
      closing.push(offset);
  }
  return { opening, closing };
}

function isEnclosed(text: string, [start, end]: Range): boolean {
  const bracketIndex = start > 0 ? OPENING_BRACKETS.indexOf(text[start - 1]) : -1;
  return bracketIndex >= 0 && text[end] === CLOSING_BRACKETS[bracketIndex];
}

/** Extends `range` over the adjacent partners of unpaired brackets, and splits at brackets that have none. */
function balanceBrackets(text: string, range: Range, pattern: RegExp): Range[] {
  const { opening, closing } = findUnpairedBrackets(text, range);
  let [start, end] = range;
  while (closing.length > 0 && start > 0 && OPENING_BRACKETS.includes(text[start - 1])) {
    closing.shift();
    start--;
  }
  while (opening.length > 0 && end < text.length && CLOSING_BRACKETS.includes(text[end])) {
    opening.pop();
    end++;
  }
  const splitOffsets = [...closing, ...opening];
  if (splitOffsets.length === 0) return [[start, end]];
  const boundaries = [range[0] - 1, ...splitOffsets, range[1]];
  return boundaries
    .slice(1)
    .flatMap((boundary, index) =>
      findPatternRanges(text, [boundaries[index] + 1, boundary], pattern),
    );
}

function splitLtrPhrase(text: string, [start, end]: Range): Range[] {
  const phrase = text.slice(start, end);
  if (!hasLetters(phrase)) return findPatternRanges(text, [start, end], NUMBER_PATTERN);
  const wordsStart = start + (DETACHED_NUMBER_PATTERN.exec(phrase)?.[0].length ?? 0);
  return [
    ...findPatternRanges(text, [start, wordsStart], NUMBER_PATTERN),
    ...findPatternRanges(text, [wordsStart, end], PHRASE_PATTERNS.ltr),
  ];
}

/** Extends a range over signs, currency symbols and enclosing brackets. */
function addAffixes(text: string, [start, end]: Range): Range {
  const before = text.slice(Math.max(0, start - AFFIX_SEARCH_LENGTH), start);
  const prefix = PREFIX_PATTERN.exec(before)?.[1] ?? '';
  const suffix = SUFFIX_PATTERN.exec(text.slice(end, end + AFFIX_SEARCH_LENGTH))?.[0] ?? '';
  const range: Range = [start - prefix.length, end + suffix.length];
  return isEnclosed(text, range) ? [range[0] - 1, range[1] + 1] : range;
}

function findLtrRanges(text: string): Range[] {
  return findPatternRanges(text, [0, text.length], PHRASE_PATTERNS.ltr)
    .flatMap((range) => splitLtrPhrase(text, range))
    .flatMap((range) => balanceBrackets(text, range, PHRASE_PATTERNS.ltr))
    .map((range) => addAffixes(text, range))
    .filter(([start, end]) => /\D/.test(text.slice(start, end)));
}

function findRtlRanges(text: string): Range[] {
  return findPatternRanges(text, [0, text.length], PHRASE_PATTERNS.rtl).flatMap((range) =>
    balanceBrackets(text, range, PHRASE_PATTERNS.rtl),
  );
}

/** Returns, in order and without overlap, the ranges that run against `paragraphDirection`. */
export function findIsolatedRanges(text: string, paragraphDirection: Direction): IsolatedRange[] {
  const direction = paragraphDirection === 'rtl' ? 'ltr' : 'rtl';
  const ranges: IsolatedRange[] = [];
  for (const [start, end] of direction === 'ltr' ? findLtrRanges(text) : findRtlRanges(text)) {
    const previous = ranges[ranges.length - 1];
    if (previous && start < previous.end) previous.end = Math.max(previous.end, end);
    else ranges.push({ start, end, direction });
  }
  return ranges;
}

export function insertIsolates(text: string, ranges: IsolatedRange[]): string {
  let isolatedText = '';
  let offset = 0;
  for (const { start, end, direction } of ranges) {
    isolatedText += text.slice(offset, start) + ISOLATE_INITIATORS[direction];
    isolatedText += text.slice(start, end) + POP_DIRECTIONAL_ISOLATE;
    offset = end;
  }
  return isolatedText + text.slice(offset);
}

/** Returns `text` ready for display in a paragraph of `paragraphDirection`. */
export function addBidiIsolates(text: string, paragraphDirection: Direction): string {
  return insertIsolates(text, findIsolatedRanges(text, paragraphDirection));
}
