/** Decides between up to three readings of a number. One that two of them share is certain. */
import { findBest } from '../segmentation/statistics';
import { findOverlappedWords, getMeanConfidence, hasDigits, type LineWord } from './lineWord';

const NUMBER_WORD_PATTERN = /^[^\p{L}\p{Nd}]*\d[^\p{L}٠-٩]*$/u;

/** A number with letters attached, such as Hebrew "ב-1933". A second reading would lose them. */
const PREFIXED_NUMBER_PATTERN = /^\p{L}{1,3}[-־ـ]?\d{2}/u;
const MIN_PREFIXED_CONFIDENCE = 50;

const MIN_CONFIDENCE_OVER_DIGITS = 50;
const MAX_LOSS_OVER_DIGITS = 10;
const MIN_CONFIDENCE_OVER_LETTERS = 85;
const MIN_GAIN_OVER_LETTERS = 20;
/** A number that no other reading shares is shown to the user below this confidence. */
const MIN_UNCONFIRMED_CONFIDENCE = 90;

/** One vote outweighs any difference in confidence. */
const VOTE_WEIGHT = 100;

/** The digits and what separates them, without the punctuation around them. */
function getNumberText(words: LineWord[]): string {
  return /\d(?:.*\d)?/.exec(words.map(({ text }) => text).join(''))?.[0] ?? '';
}

function replacesOriginals(number: LineWord, originals: LineWord[], isConfirmed: boolean): boolean {
  const originalText = originals.map(({ text }) => text).join('');
  const originalConfidence = getMeanConfidence(originals);
  if (PREFIXED_NUMBER_PATTERN.test(originalText) && originalConfidence >= MIN_PREFIXED_CONFIDENCE) {
    return false;
  }
  if (hasDigits(originalText)) {
    return (
      isConfirmed ||
      number.confidence >=
        Math.max(MIN_CONFIDENCE_OVER_DIGITS, originalConfidence - MAX_LOSS_OVER_DIGITS)
    );
  }
  const isClearlyBetter =
    number.confidence >= MIN_CONFIDENCE_OVER_LETTERS &&
    number.confidence - originalConfidence >= MIN_GAIN_OVER_LETTERS;
  // One digit that replaces a longer word is a misread letter.
  const digitCount = getNumberText([number]).length;
  return digitCount > 1
    ? isConfirmed || isClearlyBetter
    : isClearlyBetter && originalText.length <= 1;
}

/** Returns the numbers that replace words of the first reading, `words`. */
export function selectWesternNumbers(
  words: LineWord[],
  englishWords: LineWord[],
  networkWords: LineWord[],
): LineWord[] {
  const countVotes = (number: LineWord): number =>
    [words, englishWords, networkWords].filter(
      (reading) => getNumberText(findOverlappedWords(reading, number)) === getNumberText([number]),
    ).length;
  const isNumber = ({ text }: LineWord): boolean => NUMBER_WORD_PATTERN.test(text);
  // The network has one label for all letters, so a Latin word of the English model has priority.
  const isLatinWord = (word: LineWord): boolean =>
    findOverlappedWords(englishWords, word).some(
      (english) =>
        /[A-Za-z]/.test(english.text) && english.confidence >= MIN_CONFIDENCE_OVER_LETTERS,
    );

  const numbers: LineWord[] = [];
  let candidates = [...englishWords, ...networkWords.filter((word) => !isLatinWord(word))].filter(
    isNumber,
  );
  while (candidates.length > 0) {
    const best = findBest(
      candidates,
      (number) => VOTE_WEIGHT * countVotes(number) + number.confidence,
    );
    const alternatives = findOverlappedWords(candidates, best);
    candidates = candidates.filter((number) => number !== best && !alternatives.includes(number));
    const isConfirmed = countVotes(best) > 1;
    if (!replacesOriginals(best, findOverlappedWords(words, best), isConfirmed)) continue;
    // The English model reads more of the punctuation and symbols around a number.
    const number =
      alternatives.find((alternative) => getNumberText([alternative]) === getNumberText([best])) ??
      best;
    const isUncertain =
      !isConfirmed && (alternatives.length > 1 || best.confidence < MIN_UNCONFIRMED_CONFIDENCE);
    numbers.push({ ...number, confidence: best.confidence, isUncertain });
  }
  return numbers;
}
