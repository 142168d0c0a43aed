/** The server applies the same rules; both test against one vector file. */
import { countMatches } from '../characters';
import { LANGUAGES, type LanguageCode } from '../languages';

const ALPHABETIC_UNIT_SIZE = 3000;
export const DENSE_UNIT_SIZE = 1500;
export const OCR_PAGES_PER_OPERATION = 5;
export const CONVERSION_OPERATION_COUNT = 1;

const DENSE_LETTER_PATTERN =
  /(?=\p{L})[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Devanagari}\p{Script=Thai}\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/gu;
const ALPHABETIC_LETTER_PATTERN =
  /(?=\p{L})[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}]/gu;
const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts NFC code points. */
export function countCharacters(plainText: string): number {
  const normalized = plainText.normalize('NFC');
  return normalized.length - countMatches(normalized, SURROGATE_PAIR_PATTERN);
}

function isDenseLanguage(language: LanguageCode): boolean {
  return !['latin', 'cyrillic', 'greek'].includes(LANGUAGES[language].script);
}

function isDenseText(plainText: string): boolean {
  const text = plainText.normalize('NFC');
  const denseCount = countMatches(text, DENSE_LETTER_PATTERN);
  return denseCount > 0 && denseCount > countMatches(text, ALPHABETIC_LETTER_PATTERN);
}

export interface Estimate {
  characterCount: number;
  /** The characters that one operation pays for. */
  unitSize: number;
  operationCount: number;
}

/** With an unknown source language, the dominant script of `texts` decides the unit size. */
export function estimateTranslation(
  texts: { plainText: string; characterCount: number }[],
  sourceLanguage: LanguageCode | null,
  targetLanguage: LanguageCode,
): Estimate {
  const isDense =
    isDenseLanguage(targetLanguage) ||
    (sourceLanguage
      ? isDenseLanguage(sourceLanguage)
      : isDenseText(texts.map((text) => text.plainText).join('')));
  const unitSize = isDense ? DENSE_UNIT_SIZE : ALPHABETIC_UNIT_SIZE;
  const characterCount = texts.reduce((sum, text) => sum + text.characterCount, 0);
  return { characterCount, unitSize, operationCount: Math.ceil(characterCount / unitSize) };
}

export function estimateOcrOperations(pageCount: number): number {
  return Math.ceil(pageCount / OCR_PAGES_PER_OPERATION);
}
