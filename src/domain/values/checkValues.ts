import type { LanguageCode } from '../languages';
import type { ValueWarning } from '../translations';
import { scanText, type ScannedText } from './findValues';
import { getLexicon } from './lexicon';
import {
  removeEqualValues,
  removeRegroupedDates,
  removeSplitValues,
  ValuePool,
} from './matchValues';
import type { Value } from './value';

export interface LanguagePair {
  /** Null if it is unknown; the conventions of every language are then accepted. */
  sourceLanguage: LanguageCode | null;
  targetLanguage: LanguageCode;
}

/** How many of the next unmatched target values are compared with each source value. */
const PAIRING_WINDOW_SIZE = 16;

const MAY_HOLD_VALUE_PATTERN = /\p{Nd}/u;

function isDate(value: Value): boolean {
  return value.type === 'date';
}

/** Returns the values of each text that the other lacks. */
function findUnmatchedValues(source: ScannedText, target: ScannedText): [Value[], Value[]] {
  const pools: [ValuePool, ValuePool] = [
    new ValuePool(source.values),
    new ValuePool(target.values),
  ];
  removeEqualValues(pools[0], pools[1]);
  removeSplitValues(pools[0], pools[1]);
  removeSplitValues(pools[1], pools[0]);
  if (pools.every((pool) => pool.listValues().length === 0)) return [[], []];

  const [sourceWords, targetWords] = [source.findSpelledValues(), target.findSpelledValues()];
  removeRegroupedDates(pools, [sourceWords.filter(isDate), targetWords.filter(isDate)]);
  const wordPools = [new ValuePool(sourceWords), new ValuePool(targetWords)];
  // In "thirty (30)", the word answers the other text's word, and cannot also answer its digits.
  removeEqualValues(wordPools[0], wordPools[1]);
  removeEqualValues(pools[0], wordPools[1]);
  removeEqualValues(pools[1], wordPools[0]);
  return [pools[0].listValues(), pools[1].listValues()];
}

/** Counts the characters that the most specific keys share at their start and at their end. */
function measureSimilarity({ keys: [first] }: Value, { keys: [second] }: Value): number {
  const length = Math.min(first.length, second.length);
  let prefixLength = 0;
  let suffixLength = 0;
  while (prefixLength < length && first[prefixLength] === second[prefixLength]) prefixLength++;
  while (suffixLength < length && first.at(-1 - suffixLength) === second.at(-1 - suffixLength)) {
    suffixLength++;
  }
  return prefixLength + suffixLength;
}

/** Pairs each missing value with the added value that it most likely became. */
function pairValues(missingValues: Value[], addedValues: Value[]): [Value?, Value?][] {
  const candidates = addedValues.slice(0, PAIRING_WINDOW_SIZE);
  let nextIndex = candidates.length;
  const pairs = missingValues.map((missing): [Value, Value?] => {
    const similarities = candidates.map((added) => measureSimilarity(missing, added));
    const [added] = candidates.splice(similarities.indexOf(Math.max(...similarities)), 1);
    if (nextIndex < addedValues.length) candidates.push(addedValues[nextIndex++]);
    return [missing, added];
  });
  const unpaired = [...candidates, ...addedValues.slice(nextIndex)];
  return [...pairs, ...unpaired.map((added): [undefined, Value] => [undefined, added])];
}

/** Returns a warning for each date, then each number, that is missing, changed or added. */
export function checkValues(
  sourceText: string,
  targetText: string,
  { sourceLanguage, targetLanguage }: LanguagePair,
): ValueWarning[] {
  if (!MAY_HOLD_VALUE_PATTERN.test(sourceText + targetText)) return [];
  const source = scanText(sourceText, getLexicon(sourceLanguage, targetLanguage));
  const target = scanText(targetText, getLexicon(targetLanguage, sourceLanguage));
  const [missingValues, addedValues] = findUnmatchedValues(source, target);

  return (['date', 'number'] as const).flatMap((type) => {
    const hasType = (value: Value): boolean => value.type === type;
    return pairValues(missingValues.filter(hasType), addedValues.filter(hasType)).map(
      ([missing, added]) => {
        const sourceExcerpt = missing && source.getExcerpt(missing);
        const targetExcerpt = added && target.getExcerpt(added);
        return {
          type,
          source: sourceExcerpt?.text ?? '',
          target: targetExcerpt?.text ?? '',
          sourceStart: sourceExcerpt?.start ?? null,
          targetStart: targetExcerpt?.start ?? null,
        };
      },
    );
  });
}
