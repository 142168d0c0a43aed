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
import { getNumberKey, type Value } from './value';

export interface LanguagePair {
  /** Null if it is unknown; the conventions of every language are then accepted. */
  sourceLanguage: LanguageCode | null;
  targetLanguage: LanguageCode;
}

/** How many of the next unmatched target values are compared with each source value. */
const PAIRING_WINDOW_SIZE = 8;

function createPools(sourceValues: Value[], targetValues: Value[]): [ValuePool, ValuePool] {
  const pools: [ValuePool, ValuePool] = [new ValuePool(sourceValues), new ValuePool(targetValues)];
  removeEqualValues(pools[0], pools[1]);
  return pools;
}

/**
 * In "thirty (30)", the word matches the other text's word, and cannot also match its digits. The
 * words for 1 stay, since they are also articles, which translations add and drop.
 */
function createWordPools(sourceWords: Value[], targetWords: Value[]): [ValuePool, ValuePool] {
  const pools: [ValuePool, ValuePool] = [new ValuePool(sourceWords), new ValuePool(targetWords)];
  removeEqualValues(pools[0], pools[1], (word) => word.keys[0] !== getNumberKey(1));
  return pools;
}

/** Removes the values of each text that the other text has in words. */
function removeSpelledValues(
  pools: [ValuePool, ValuePool],
  wordPools: [ValuePool, ValuePool],
): void {
  removeEqualValues(pools[0], wordPools[1]);
  removeEqualValues(pools[1], wordPools[0]);
}

/** Returns the values of each text that the other lacks. */
function findUnmatchedValues(source: ScannedText, target: ScannedText): [Value[], Value[]] {
  const pools = createPools(source.values, target.values);
  removeSplitValues(pools[0], pools[1]);
  removeSplitValues(pools[1], pools[0]);
  const monthPools = createPools(source.monthNames, target.monthNames);

  if (pools.some((pool) => pool.listValues().length > 0)) {
    const wordPools = createWordPools(source.findNumberWords(), target.findNumberWords());
    removeRegroupedDates(pools, [
      [...source.monthNames, ...wordPools[0].listValues()],
      [...target.monthNames, ...wordPools[1].listValues()],
    ]);
    removeSpelledValues(pools, wordPools);
    removeSpelledValues(pools, monthPools);
  }

  // A month name alone may be another word, so it is reported only when another replaces it.
  const monthCount = Math.min(...monthPools.map((pool) => pool.listValues().length));
  const [missingValues, addedValues] = pools.map((pool, side) => [
    ...pool.listValues().filter((value) => !value.isOptional),
    ...monthPools[side].listValues().slice(0, monthCount),
  ]);
  return [missingValues, addedValues];
}

/** Counts the characters that two keys share at their start and at their end. */
function measureSimilarity(first: string, second: string): number {
  const length = Math.min(first.length, second.length);
  const firstEnd = first.length - 1;
  const secondEnd = second.length - 1;
  let prefixLength = 0;
  let suffixLength = 0;
  while (prefixLength < length && first[prefixLength] === second[prefixLength]) prefixLength++;
  while (
    suffixLength < length &&
    first[firstEnd - suffixLength] === second[secondEnd - suffixLength]
  ) {
    suffixLength++;
  }
  return prefixLength + suffixLength;
}

/** Pairs each missing value with the added value that it most likely became. */
function pairValues(missingValues: Value[], addedValues: Value[]): [Value?, Value?][] {
  const candidates = addedValues.slice(0, PAIRING_WINDOW_SIZE);
  let nextIndex = candidates.length;
  const pairs = missingValues.map((missing): [Value, Value?] => {
    const similarities = candidates.map((added) =>
      measureSimilarity(missing.keys[0], added.keys[0]),
    );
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
