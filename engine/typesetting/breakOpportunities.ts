import { LineBreaker } from 'linebreak';

const THAI_RUN_PATTERN = /[\u0e01-\u0e3a\u0e40-\u0e4e]{2,}/g;
const UNBREAKABLE_PAIR_PATTERN = /^(?:[\p{Script=Hangul}\d]\p{Script=Hangul}|\p{Nd}{2})$/u;

/** UAX #14 allows a break inside a Korean word, a full-width number and after a URL's scheme. */
function isInsideToken(text: string, offset: number): boolean {
  return (
    UNBREAKABLE_PAIR_PATTERN.test(text.slice(offset - 1, offset + 1)) ||
    (offset < text.length && text.endsWith('://', offset))
  );
}

/** Returns the offsets in `text` before which a line may break. */
export function findBreakOpportunities(text: string): Set<number> {
  const offsets = new Set<number>();
  const breaker = new LineBreaker(text);
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    if (!isInsideToken(text, next.position)) offsets.add(next.position);
  }
  for (const run of text.matchAll(THAI_RUN_PATTERN)) {
    // Thai has no spaces between words, and UAX #14 leaves them to a dictionary.
    for (const word of new Intl.Segmenter('th', { granularity: 'word' }).segment(run[0])) {
      if (word.index > 0) offsets.add(run.index + word.index);
    }
  }
  return offsets;
}
