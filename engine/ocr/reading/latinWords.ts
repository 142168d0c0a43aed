import { findOverlappedWords, getMeanConfidence, hasDigits, type LineWord } from './lineWord';

const LATIN_WORD_PATTERN = /[A-Za-z].*[A-Za-z\d]|\d.*[A-Za-z]/;
const SINGLE_LETTER_PATTERN = /^\W*[A-Za-z]\W*$/;

/** Right-to-left models turn Latin letters into digits, so such a first reading counts for little. */
const MIN_CONFIDENCE_OVER_DIGITS = 75;

/** Some Hebrew, Greek and Cyrillic words look like Latin ones. */
const MIN_CONFIDENCE_OVER_LETTERS = 88;
const MIN_GAIN_OVER_LETTERS = 25;
const MIN_LENGTH_OVER_LETTERS = 3;

function isLatinWord(word: LineWord, originals: LineWord[]): boolean {
  if (!LATIN_WORD_PATTERN.test(word.text)) return false;
  if (originals.some(({ text }) => hasDigits(text))) {
    return word.confidence >= MIN_CONFIDENCE_OVER_DIGITS;
  }
  return (
    word.text.length >= MIN_LENGTH_OVER_LETTERS &&
    word.confidence >= MIN_CONFIDENCE_OVER_LETTERS &&
    word.confidence - getMeanConfidence(originals) >= MIN_GAIN_OVER_LETTERS
  );
}

/** Returns those of `englishWords` that are real Latin words, which `words` misread. */
export function selectLatinWords(words: LineWord[], englishWords: LineWord[]): LineWord[] {
  const areLatin = englishWords.map((word) => isLatinWord(word, findOverlappedWords(words, word)));
  return englishWords.filter((word, index) => {
    // Beside a Latin word less evidence is enough, as for the last word of "Annex B".
    const hasLatinNeighbor = areLatin[index - 1] || areLatin[index + 1];
    const isPlausible = SINGLE_LETTER_PATTERN.test(word.text) || LATIN_WORD_PATTERN.test(word.text);
    return (
      areLatin[index] ||
      (hasLatinNeighbor && isPlausible && word.confidence >= MIN_CONFIDENCE_OVER_DIGITS)
    );
  });
}
