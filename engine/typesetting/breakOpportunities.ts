import { LineBreaker } from 'linebreak';

const THAI_RUN_PATTERN = /[\u0e01-\u0e3a\u0e40-\u0e4e]{2,}/g;
const HANGUL_PAIR_PATTERN = /^[\p{Script=Hangul}\d]\p{Script=Hangul}$/u;

/** Returns the offsets in `text` before which a line may break. */
export function findBreakOpportunities(text: string): Set<number> {
  const offsets = new Set<number>();
  const breaker = new LineBreaker(text);
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    // UAX #14 allows a break between any two Korean syllables; readers expect whole words.
    const isInsideKoreanWord = HANGUL_PAIR_PATTERN.test(
      text.slice(next.position - 1, next.position + 1),
    );
    const followsUrlScheme = text.endsWith('://', next.position);
    if (!isInsideKoreanWord && !followsUrlScheme) offsets.add(next.position);
  }
  for (const run of text.matchAll(THAI_RUN_PATTERN)) {
    // Thai has no spaces between words, and UAX #14 leaves them to a dictionary.
    for (const word of new Intl.Segmenter('th', { granularity: 'word' }).segment(run[0])) {
      if (word.index > 0) offsets.add(run.index + word.index);
    }
  }
  return offsets;
}
