import { isLowSurrogate } from '../characters';
import { LANGUAGES, type LanguageCode } from '../languages';
import type { SensitiveRange } from './sensitiveValues';

const UNSPACED_LETTER_PATTERN = /[\u0e00-\u0e7f\u3000-\u9fff\uff00-\uffef]/;
const SENTENCE_END_PATTERN = /(?:[.!?؟۔।;] |\n|[。！？])$/;
/** A cut before one of these would separate it from its base character or its word. */
const DEPENDENT_CHARACTER_PATTERN = /[\p{M}\p{Pe}\p{Po}]/u;

/** Returns what stands between two pieces of running text in `language`. */
export function getWordSeparator(language: LanguageCode): string {
  return ['han', 'japanese'].includes(LANGUAGES[language].script) ? '' : ' ';
}

export function isUnspacedCharacter(character: string): boolean {
  return UNSPACED_LETTER_PATTERN.test(character);
}

export function isSentenceBoundary(text: string, offset: number): boolean {
  return SENTENCE_END_PATTERN.test(text.slice(Math.max(0, offset - 2), offset));
}

export function isCharacterBoundary(text: string, offset: number): boolean {
  return !isLowSurrogate(text, offset) && !/\p{M}/u.test(text[offset]);
}

export function isWordBoundary(text: string, offset: number): boolean {
  if (/\s/.test(text[offset])) return false;
  if (/\s/.test(text[offset - 1])) return true;
  return isUnspacedCharacter(text[offset - 1]) && !DEPENDENT_CHARACTER_PATTERN.test(text[offset]);
}

export function isInsideRange(ranges: SensitiveRange[], offset: number): boolean {
  return ranges.some(([start, end]) => offset > start && offset < end);
}
