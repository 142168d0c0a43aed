/**
 * The models of other scripts misread Latin words and many numbers. Numbers and low-confidence
 * words are read again with the English model, and in right-to-left text with the number network.
 */
import { getLanguageDirection, LANGUAGES } from '../../../src/domain/languages';
import { sortBy, splitBefore } from '../../layout/collections';
import { renderLine, sliceLine, type TextLine } from '../segmentation/textLine';
import { fixArabicPunctuation, selectEasternNumbers } from './arabicScript';
import { fitWordsToInk } from './fitWords';
import { selectLatinWords } from './latinWords';
import { findOverlappedWords, hasDigits, joinWords, type LineWord } from './lineWord';
import { moveClauseEnd, splitIntoBidiRuns } from './logicalOrder';
import { readWords, type ReadingContext } from './readWords';
import { selectWesternNumbers } from './westernNumbers';

const MIN_TRUSTED_CONFIDENCE = 75;

function needsSecondReading({ text, confidence }: LineWord): boolean {
  return hasDigits(text) || confidence < MIN_TRUSTED_CONFIDENCE;
}

/** Every list is ordered from left to right. */
function replaceWords(words: LineWord[], replacements: LineWord[]): LineWord[] {
  const replaced = new Set(replacements.flatMap((word) => findOverlappedWords(words, word)));
  const spacedReplacements = replacements.map((word, index) => {
    const lastOriginal = findOverlappedWords(words, word).at(-1);
    const nextLeft = replacements[index + 1]?.left ?? Infinity;
    const endsOriginal = lastOriginal !== undefined && nextLeft >= lastOriginal.right;
    return { ...word, hasSpaceAfter: endsOriginal ? lastOriginal.hasSpaceAfter : true };
  });
  return [...words.filter((word) => !replaced.has(word)), ...spacedReplacements].sort(
    (first, second) => first.left - second.left,
  );
}

function toLogicalRun(run: LineWord[]): LineWord[] {
  const texts = moveClauseEnd(joinWords(run)).split(' ');
  return run.map((word, index) => ({ ...word, text: texts[index] }));
}

async function repairGroup(
  context: ReadingContext,
  slice: TextLine,
  words: LineWord[],
): Promise<LineWord[]> {
  const { image, language, numberReader } = context;
  const isRightToLeft = getLanguageDirection(language) === 'rtl';
  const isArabicScript = LANGUAGES[language].script === 'arabic';
  const networkWords = isRightToLeft
    ? fitWordsToInk(slice, numberReader.readNumbers(renderLine(image, slice)))
    : [];
  const easternNumbers = isArabicScript ? selectEasternNumbers(words, networkWords, language) : [];
  const isOutsideEasternNumbers = (word: LineWord): boolean =>
    findOverlappedWords(easternNumbers, word).length === 0;
  const englishWords = words.some(isOutsideEasternNumbers)
    ? (await readWords(context, slice, 'en')).filter(isOutsideEasternNumbers)
    : [];

  const westernNumbers = selectWesternNumbers(
    words,
    englishWords,
    networkWords.filter(isOutsideEasternNumbers),
  );
  const latinWords = selectLatinWords(words, englishWords).filter(
    (word) => findOverlappedWords(westernNumbers, word).length === 0,
  );
  const visualWords = sortBy(
    [...easternNumbers, ...westernNumbers, ...latinWords],
    ({ left }) => left,
  );
  const replacements = isRightToLeft
    ? splitIntoBidiRuns(visualWords).flatMap(toLogicalRun)
    : visualWords;
  return replaceWords(
    isArabicScript ? fixArabicPunctuation(words, networkWords) : words,
    replacements,
  );
}

/** `words` and the result are ordered from left to right. */
export async function repairWords(
  context: ReadingContext,
  line: TextLine,
  words: LineWord[],
): Promise<LineWord[]> {
  if (LANGUAGES[context.language].script === 'latin') return words;
  const repaired: LineWord[] = [];
  const groups = splitBefore(
    words,
    (word, previous) => needsSecondReading(word) !== needsSecondReading(previous),
  );
  for (const group of groups) {
    const slice =
      needsSecondReading(group[0]) && sliceLine(line, group[0].left, group[group.length - 1].right);
    repaired.push(...(slice ? await repairGroup(context, slice, group) : group));
  }
  return repaired;
}
