/**
 * Models of other scripts misread Latin words and many numbers. Doubtful words are read again
 * with the English model, and in Arabic script also with the number network.
 */
import { hasLetters } from '../../../src/domain/direction';
import { getLanguageDirection, LANGUAGES } from '../../../src/domain/languages';
import { getOverlap } from '../segmentation/statistics';
import { sliceLine, type TextLine } from '../segmentation/textLine';
import { getMeanConfidence, hasDigits, type LineWord } from './lineWord';
import { moveClauseEnd } from './logicalOrder';
import { readWords, type ReadingContext } from './readWords';

const MIN_TRUSTED_CONFIDENCE = 75;
const MIN_NUMBER_CONFIDENCE = 60;
const MIN_LATIN_WORD_CONFIDENCE = 80;
const MIN_CONFIDENCE_GAIN = 10;

const WESTERN_NUMBER_PATTERN = /^[^\p{L}\d]*\d[^\p{L}]*$/u;
const LATIN_WORD_PATTERN = /[A-Za-z\d]{2}/;

function isDoubtful({ text, confidence }: LineWord): boolean {
  return hasDigits(text) || confidence < MIN_TRUSTED_CONFIDENCE;
}

/** Splits `words` into alternating groups of doubtful and trusted words. */
function groupByDoubt(words: LineWord[]): LineWord[][] {
  const groups: LineWord[][] = [];
  words.forEach((word, index) => {
    const continuesGroup = index > 0 && isDoubtful(word) === isDoubtful(words[index - 1]);
    if (continuesGroup) groups[groups.length - 1].push(word);
    else groups.push([word]);
  });
  return groups;
}

export function findOverlappedWords(words: LineWord[], { left, right }: LineWord): LineWord[] {
  return words.filter(
    (word) =>
      getOverlap(word.left, word.right, left, right) >
      Math.min(word.right - word.left, right - left) / 2,
  );
}

function isBetterReading(candidate: LineWord, originals: LineWord[]): boolean {
  const gain = candidate.confidence - getMeanConfidence(originals);
  const originalText = originals.map(({ text }) => text).join('');
  if (!WESTERN_NUMBER_PATTERN.test(candidate.text)) {
    return (
      LATIN_WORD_PATTERN.test(candidate.text) &&
      candidate.confidence >= MIN_LATIN_WORD_CONFIDENCE &&
      (gain >= MIN_CONFIDENCE_GAIN || !hasLetters(originalText))
    );
  }
  if (hasDigits(originalText)) return candidate.confidence >= MIN_NUMBER_CONFIDENCE || gain > 0;
  return candidate.confidence >= MIN_LATIN_WORD_CONFIDENCE && gain >= MIN_CONFIDENCE_GAIN;
}

function replaceWords(words: LineWord[], replacements: LineWord[]): LineWord[] {
  const replaced = new Set(replacements.flatMap((word) => findOverlappedWords(words, word)));
  const spacedReplacements = replacements.map((word) => {
    const last = findOverlappedWords(words, word).at(-1);
    const endsOriginal =
      last && !replacements.some((other) => other.left > word.left && other.left < last.right);
    return { ...word, hasSpaceAfter: endsOriginal ? last.hasSpaceAfter : true };
  });
  return [...words.filter((word) => !replaced.has(word)), ...spacedReplacements].sort(
    (first, second) => first.left - second.left,
  );
}

async function repairGroup(
  context: ReadingContext,
  line: TextLine,
  words: LineWord[],
): Promise<LineWord[]> {
  const slice = sliceLine(line, words[0].left, words[words.length - 1].right);
  if (!slice) return words;
  const englishWords = await readWords(context, slice, 'en');
  const isRightToLeft = getLanguageDirection(context.language) === 'rtl';
  const replacements = englishWords
    .filter((word) => isBetterReading(word, findOverlappedWords(words, word)))
    .map((word) => (isRightToLeft ? { ...word, text: moveClauseEnd(word.text) } : word));
  return replaceWords(words, replacements);
}

/** `words` and the result are ordered from left to right. */
export async function repairWords(
  context: ReadingContext,
  line: TextLine,
  words: LineWord[],
): Promise<LineWord[]> {
  if (LANGUAGES[context.language].script === 'latin') return words;
  const repaired: LineWord[] = [];
  for (const group of groupByDoubt(words)) {
    repaired.push(...(isDoubtful(group[0]) ? await repairGroup(context, line, group) : group));
  }
  return repaired;
}
