/** What the number network adds to Tesseract's reading of Arabic, Persian and Urdu. */
import { hasRtlLetters } from '../../../src/domain/direction';
import type { LanguageCode } from '../../../src/domain/languages';
import { LETTERS_LABEL } from '../numbers/numberReader';
import { findOverlappedWords, getMeanConfidence, hasDigits, type LineWord } from './lineWord';

const ARABIC_INDIC_DIGIT_PATTERN = /[٠-٩]/g;
const PERSIAN_DIGIT_OFFSET = '۰'.charCodeAt(0) - '٠'.charCodeAt(0);

/** One or two digits can also be letters: ١ looks like alef, and ٥ like heh. */
const MIN_UNAMBIGUOUS_DIGIT_COUNT = 3;
const MIN_SHORT_NUMBER_CONFIDENCE = 80;
const MAX_REPLACED_LETTER_CONFIDENCE = 60;

/** No second model reads these digits, so anything below this is shown to the user. */
const MIN_CERTAIN_CONFIDENCE = 95;

const MIN_PUNCTUATION_CONFIDENCE = 80;

/** What Tesseract's models write for the punctuation that they lack. */
const MISREAD_PUNCTUATION_PATTERN = /[.,:;»؛؟،]+$/;

function isEasternNumber(word: LineWord, originals: LineWord[]): boolean {
  const digitCount = word.text.match(ARABIC_INDIC_DIGIT_PATTERN)?.length ?? 0;
  if (digitCount === 0 || word.text.includes(LETTERS_LABEL) || /\d/.test(word.text)) return false;
  if (digitCount >= MIN_UNAMBIGUOUS_DIGIT_COUNT) return true;
  const replacesLetters = !originals.some(({ text }) => hasDigits(text));
  return (
    word.confidence >= MIN_SHORT_NUMBER_CONFIDENCE &&
    (!replacesLetters || getMeanConfidence(originals) <= MAX_REPLACED_LETTER_CONFIDENCE)
  );
}

function toPersianDigits(text: string): string {
  return text.replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) =>
    String.fromCharCode(digit.charCodeAt(0) + PERSIAN_DIGIT_OFFSET),
  );
}

/** Returns the Arabic-Indic or Persian numbers among `networkWords`. */
export function selectEasternNumbers(
  words: LineWord[],
  networkWords: LineWord[],
  language: LanguageCode,
): LineWord[] {
  return networkWords
    .filter((word) => isEasternNumber(word, findOverlappedWords(words, word)))
    .map((word) => ({
      ...word,
      text: language === 'ar' ? word.text : toPersianDigits(word.text),
      isUncertain: word.confidence < MIN_CERTAIN_CONFIDENCE,
    }));
}

/** Ends each of `words` with the comma, semicolon or question mark that the network sees there. */
export function fixArabicPunctuation(words: LineWord[], networkWords: LineWord[]): LineWord[] {
  return words.map((word) => {
    const [leftmost] = findOverlappedWords(networkWords, word);
    const mark = /^[،؛؟](?=x)/.exec(leftmost?.text ?? '')?.[0];
    if (!mark || leftmost.confidence < MIN_PUNCTUATION_CONFIDENCE || !hasRtlLetters(word.text)) {
      return word;
    }
    // A hamza at the end of a word follows a long vowel; elsewhere it is the misread mark.
    const letters = word.text.replace(MISREAD_PUNCTUATION_PATTERN, '').replace(/([^اويی])ء$/, '$1');
    return { ...word, text: letters + mark };
  });
}
