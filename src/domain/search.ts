/** Text matching that ignores case, accents, vowel marks, tatweel, letter variants and digit scripts. */

export interface TextRange {
  start: number;
  end: number;
}

/** Accents, Hebrew points, Arabic vowel marks, tatweel and invisible controls. */
const IGNORED_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0640\p{Cf}]/gu;

const LETTER_VARIANTS: Record<string, string> = {
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ے: 'ي',
  ک: 'ك',
  ة: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ς: 'σ',
  ı: 'i',
  ł: 'l',
  đ: 'd',
  ø: 'o',
  ß: 'ss',
  '’': "'",
};
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

/** Arabic-Indic, Persian, Devanagari and Thai digits. */
const DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u0e50-\u0e59]/g;
const DIGIT_ZEROS = [0x0e50, 0x0966, 0x06f0, 0x0660];

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - DIGIT_ZEROS.find((zero) => zero <= codePoint)!);
}

export function convertToWesternDigits(text: string): string {
  return text.replace(DIGIT_PATTERN, convertDigit);
}

export function normalizeForSearch(text: string): string {
  return convertToWesternDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter])
    .replace(/\s/g, ' ');
}

/** Returns the ranges of `text` that match `query`, without overlaps. */
export function findMatches(text: string, query: string): TextRange[] {
  const normalizedQuery = normalizeForSearch(query).trim();
  if (!normalizedQuery || !normalizeForSearch(text).includes(normalizedQuery)) return [];

  let normalizedText = '';
  /** For each code unit of `normalizedText`, the range of `text` that it came from. */
  const sourceRanges: TextRange[] = [];
  let offset = 0;
  for (const character of text) {
    const range = { start: offset, end: offset + character.length };
    const normalizedCharacter = normalizeForSearch(character);
    if (!normalizedCharacter && sourceRanges.length > 0)
      sourceRanges[sourceRanges.length - 1].end = range.end;
    normalizedText += normalizedCharacter;
    while (sourceRanges.length < normalizedText.length) sourceRanges.push(range);
    offset = range.end;
  }

  const matches: TextRange[] = [];
  let index = normalizedText.indexOf(normalizedQuery);
  while (index >= 0) {
    const endIndex = index + normalizedQuery.length;
    matches.push({ start: sourceRanges[index].start, end: sourceRanges[endIndex - 1].end });
    index = normalizedText.indexOf(normalizedQuery, endIndex);
  }
  return matches;
}

/** Ignores only case and the kind of space, since a replacement must not reach other words. */
export function findExactMatches(text: string, query: string): TextRange[] {
  if (!query.trim()) return [];
  const source = query
    .normalize('NFC')
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/\s/g, '\\s');
  return [...text.matchAll(new RegExp(`${source}(?!\\p{M})`, 'giu'))].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}

const SNIPPET_PREFIX_LENGTH = 18;
const SNIPPET_LENGTH = 140;

/** Returns one line of `text` that starts shortly before the first match of `query`. */
export function createSnippet(text: string, query: string): string {
  const matchStart = findMatches(text, query)[0]?.start ?? 0;
  const earliestStart = Math.max(0, matchStart - SNIPPET_PREFIX_LENGTH);
  const wordStart = text.indexOf(' ', earliestStart) + 1;
  const isAtWordStart = earliestStart > 0 && wordStart > 0 && wordStart <= matchStart;
  const start = isAtWordStart ? wordStart : earliestStart;
  return (start > 0 ? '…' : '') + text.slice(start, start + SNIPPET_LENGTH).replace(/\s+/g, ' ');
}
