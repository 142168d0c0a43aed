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
    .replace(/[^\S ]/g, ' ');
}

const normalizedLengths = new Map<string, number>();

function getNormalizedLength(character: string): number {
  let length = normalizedLengths.get(character);
  if (length === undefined) {
    length = normalizeForSearch(character).length;
    normalizedLengths.set(character, length);
  }
  return length;
}

/** Maps `ranges` of the normalized text to `text`. A range includes the ignored marks after it. */
function mapToOriginal(text: string, ranges: TextRange[]): TextRange[] {
  const keepsOffsets = [...new Set(text)].every(
    (character) => getNormalizedLength(character) === character.length,
  );
  if (keepsOffsets) return ranges;

  /** For each code unit of the normalized text, the offset of its character in `text`. */
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    for (let count = getNormalizedLength(character); count > 0; count--) offsets.push(offset);
    offset += character.length;
  }
  return ranges.map(({ start, end }) => {
    let nextIndex = end;
    while (offsets[nextIndex] === offsets[end - 1]) nextIndex++;
    return { start: offsets[start], end: offsets[nextIndex] ?? text.length };
  });
}

/** Returns the ranges of `text` that match `query`, without overlaps. */
export function findMatches(text: string, query: string): TextRange[] {
  const normalizedQuery = normalizeForSearch(query).trim();
  if (!normalizedQuery) return [];
  const normalizedText = normalizeForSearch(text);
  const ranges: TextRange[] = [];
  for (let start = normalizedText.indexOf(normalizedQuery); start >= 0;) {
    const end = start + normalizedQuery.length;
    ranges.push({ start, end });
    start = normalizedText.indexOf(normalizedQuery, end);
  }
  return ranges.length > 0 ? mapToOriginal(text, ranges) : [];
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

/** Gives `replacementText` the capitals that `matchedText` has and `query` lacks. */
export function adaptCase(replacementText: string, matchedText: string, query: string): string {
  if (matchedText === query) return replacementText;
  if (/\p{Lu}{2}/u.test(matchedText) && !/\p{Ll}/u.test(matchedText)) {
    return replacementText.toUpperCase();
  }
  const addsCapital = /^\p{Lu}/u.test(matchedText) && !/^\p{Lu}/u.test(query);
  return addsCapital
    ? replacementText.replace(/^./u, (letter) => letter.toUpperCase())
    : replacementText;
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
