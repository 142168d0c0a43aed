import { getLanguageDirection, type Direction, type LanguageCode } from './languages';

export type BlockDirection = Direction | 'mixed';

const LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}\u0640]/u;
const LTR_LETTER_PATTERN = /(?![\p{Script=Arabic}\p{Script=Hebrew}\u0640])\p{L}/u;

export function hasLetters(text: string): boolean {
  return LETTER_PATTERN.test(text);
}

export function hasRtlLetters(text: string): boolean {
  return RTL_LETTER_PATTERN.test(text);
}

/** Returns the direction of the first letter of `text`, or null if it has no letter. */
export function getFirstStrongDirection(text: string): Direction | null {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0];
  if (!firstLetter) return null;
  return hasRtlLetters(firstLetter) ? 'rtl' : 'ltr';
}

export function classifyDirection(text: string): BlockDirection {
  if (!hasRtlLetters(text)) return 'ltr';
  return LTR_LETTER_PATTERN.test(text) ? 'mixed' : 'rtl';
}

/** Returns the direction that all letters of `text` share, or null if they differ or it has none. */
export function getUniformDirection(text: string): Direction | null {
  return classifyDirection(text) === 'mixed' ? null : getFirstStrongDirection(text);
}

/** A translation takes its language's direction, unless all its letters run the other way. */
export function getTranslationDirection(text: string, targetLanguage: LanguageCode): Direction {
  return getUniformDirection(text) ?? getLanguageDirection(targetLanguage);
}

/** Returns the direction that most of the characters of `texts` start in, or null without letters. */
export function getDominantDirection(texts: string[]): Direction | null {
  const lengths = { ltr: 0, rtl: 0 };
  for (const text of texts) {
    const direction = getFirstStrongDirection(text);
    if (direction) lengths[direction] += text.length;
  }
  if (lengths.ltr + lengths.rtl === 0) return null;
  return lengths.rtl > lengths.ltr ? 'rtl' : 'ltr';
}
