import { sortBy } from '../../layout/collections';
import { getSum } from '../../layout/statistics';

/** Returns the value below which `fraction` of the total weight lies, or 0 without items. */
export function getWeightedQuantile<Item>(
  items: Item[],
  fraction: number,
  getValue: (item: Item) => number,
  getWeight: (item: Item) => number,
): number {
  const sorted = sortBy(items, getValue);
  let remainingWeight = getSum(items.map(getWeight)) * fraction;
  for (const item of sorted) {
    remainingWeight -= getWeight(item);
    if (remainingWeight <= 0) return getValue(item);
  }
  return 0;
}

/** Returns the first item with the highest score. `items` must not be empty. */
export function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item {
  const scores = items.map(getScore);
  return items[scores.indexOf(scores.reduce((best, score) => Math.max(best, score)))];
}

/** Returns the length that two intervals share; it is negative by the gap between them. */
export function getOverlap(
  start: number,
  end: number,
  otherStart: number,
  otherEnd: number,
): number {
  return Math.min(end, otherEnd) - Math.max(start, otherStart);
}
