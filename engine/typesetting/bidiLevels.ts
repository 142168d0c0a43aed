import createBidi from 'bidi-js';

import { findIsolatedRanges, insertIsolates } from '../../src/domain/bidiIsolation';
import { hasRtlLetters } from '../../src/domain/direction';
import type { Direction } from '../../src/domain/languages';

const bidi = createBidi();

/**
 * Returns the UAX #9 level of each code unit, with values and foreign phrases isolated. The first
 * `prefixLength` code units, such as a footnote's number, join no isolate that follows them.
 */
export function getBidiLevels(
  text: string,
  direction: Direction,
  prefixLength: number,
): Uint8Array {
  const levels = new Uint8Array(text.length);
  if (direction === 'ltr' && !hasRtlLetters(text)) return levels;
  const ranges = findIsolatedRanges(text.slice(prefixLength).padStart(text.length), direction);
  const isolatedLevels = bidi.getEmbeddingLevels(insertIsolates(text, ranges), direction).levels;
  const boundaries = [0, ...ranges.flatMap(({ start, end }) => [start, end]), text.length];
  for (let isolateCount = 0; isolateCount < boundaries.length - 1; isolateCount++) {
    const start = boundaries[isolateCount];
    const end = boundaries[isolateCount + 1];
    levels.set(isolatedLevels.subarray(start + isolateCount, end + isolateCount), start);
  }
  return levels;
}

/** Returns `items` from left to right (UAX #9, rule L2). */
export function reorderByLevel<Item extends { level: number }>(items: Item[]): Item[] {
  const ordered = [...items];
  const highestLevel = items.reduce((highest, item) => Math.max(highest, item.level), 0);
  for (let level = highestLevel; level >= 1; level--) {
    for (let start = 0; start < ordered.length; start++) {
      let end = start;
      while (end < ordered.length && ordered[end].level >= level) end++;
      for (let left = start, right = end - 1; left < right; left++, right--) {
        [ordered[left], ordered[right]] = [ordered[right], ordered[left]];
      }
      start = end;
    }
  }
  return ordered;
}
