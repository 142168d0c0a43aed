/** Returns the lower median, or 0 if `values` is empty. */
export function getMedian(values: number[]): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[(sorted.length - 1) >> 1] ?? 0;
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the difference between the largest and the smallest of `values`; 0 if it is empty. */
export function getSpread(values: number[]): number {
  return values.length === 0 ? 0 : Math.max(...values) - Math.min(...values);
}

/** Returns the fraction of `items` that satisfy `predicate`; 0 if there are none. */
export function getShare<Item>(items: Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}

/** Returns the value with the highest total weight. `items` must not be empty. */
export function getWeightedMode<Item, Value>(
  items: Item[],
  getValue: (item: Item) => Value,
  getWeight: (item: Item) => number,
): Value {
  const weights = new Map<Value, number>();
  for (const item of items) {
    const value = getValue(item);
    weights.set(value, (weights.get(value) ?? 0) + getWeight(item));
  }
  return [...weights].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}
