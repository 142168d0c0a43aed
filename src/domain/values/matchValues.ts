import { getNumberKey, type DateFields, type Value } from './value';

/** The values of one text that have no counterpart yet, indexed by key. */
export class ValuePool {
  private readonly unmatchedValues: Set<Value>;
  private readonly valuesByKey = new Map<string, Set<Value>>();

  constructor(values: Value[]) {
    this.unmatchedValues = new Set(values);
    for (const value of values) {
      for (const key of value.keys) {
        this.valuesByKey.set(key, (this.valuesByKey.get(key) ?? new Set<Value>()).add(value));
      }
    }
  }

  listValues(): Value[] {
    return [...this.unmatchedValues];
  }

  find(keys: string[], isAccepted: (value: Value) => boolean = () => true): Value | undefined {
    for (const key of keys) {
      for (const value of this.valuesByKey.get(key) ?? []) if (isAccepted(value)) return value;
    }
    return undefined;
  }

  /** Returns a different value for each of `keys`, or null if one is absent. */
  findEach(keys: string[]): Value[] | null {
    const values = new Set<Value>();
    for (const key of keys) {
      const value = this.find([key], (candidate) => !values.has(candidate));
      if (!value) return null;
      values.add(value);
    }
    return [...values];
  }

  remove(values: Value[]): void {
    for (const value of values) {
      this.unmatchedValues.delete(value);
      for (const key of value.keys) this.valuesByKey.get(key)?.delete(value);
    }
  }
}

/** 12/03 and 03/12 can be the same day, but a reader cannot tell, so the swap is reported. */
function isUnswapped(first: Value, second: Value): boolean {
  if (!first.ambiguousFields || !second.ambiguousFields) return true;
  return first.ambiguousFields === second.ambiguousFields;
}

/** Removes equal values from both pools. Matches by the most specific key are made first. */
export function removeEqualValues(pool: ValuePool, otherPool: ValuePool): void {
  for (const keyCount of [1, Infinity]) {
    for (const value of pool.listValues()) {
      const keys = value.keys.slice(0, keyCount);
      const counterpart = otherPool.find(keys, (candidate) => isUnswapped(value, candidate));
      if (!counterpart) continue;
      pool.remove([value]);
      otherPool.remove([counterpart]);
    }
  }
}

/** Removes each value of `pool` whose parts are all separate numbers in `otherPool`. */
export function removeSplitValues(pool: ValuePool, otherPool: ValuePool): void {
  for (const value of pool.listValues()) {
    const parts = value.partKeys && otherPool.findEach(value.partKeys);
    if (!parts) continue;
    pool.remove([value]);
    otherPool.remove(parts);
  }
}

function listFields(dates: Value[], field: keyof DateFields): number[] {
  return dates.flatMap((date) => date.dates?.[0]?.[field] ?? []);
}

/** Returns the fields of `dates` that `otherDates` lack. A range names its month and year once. */
function listMissingFields(dates: Value[], otherDates: Value[], field: keyof DateFields): number[] {
  const otherFields = new Set(listFields(otherDates, field));
  return [...new Set(listFields(dates, field))].filter((value) => !otherFields.has(value));
}

/**
 * Removes dates whose fields the two texts group differently, as in "12 to 15 March 2024" and
 * "2024年3月12日至15日". It applies only if every remaining field has a counterpart.
 */
export function removeRegroupedDates(
  pools: [ValuePool, ValuePool],
  spelledValues: [Value[], Value[]],
): void {
  const dates = pools.map((pool) => pool.listValues().filter((value) => value.type === 'date'));
  const numbers = pools.map((pool, side) => {
    const otherDates = dates[1 - side];
    const ownDates = [...dates[side], ...spelledValues[side]];
    const months = listMissingFields(otherDates, ownDates, 'month');
    // A month is a plain number only in a text that has no date at all, as in 12/03.
    if (months.length > 0 && dates[side].length > 0) return null;
    const days = listMissingFields(otherDates, ownDates, 'day');
    const years = listMissingFields(otherDates, ownDates, 'year');
    const candidates = new ValuePool([...pool.listValues(), ...spelledValues[side]]);
    return candidates.findEach([...months, ...days, ...years].map(getNumberKey));
  });
  const [sourceNumbers, targetNumbers] = numbers;
  if (!sourceNumbers || !targetNumbers) return;
  // Otherwise whole dates have exchanged fields, or one has been dropped or repeated.
  const hasPartialDate = dates
    .flat()
    .some(({ dates }) => dates?.[0] && !(dates[0].year && dates[0].day));
  const hasUnreadableDate = dates.flat().some(({ dates }) => !dates?.length);
  const hasLooseField = sourceNumbers.length + targetNumbers.length > 0;
  const dayLists = dates.map((sideDates) => listFields(sideDates, 'day').join());
  const isReordered = !hasLooseField && dayLists[0] !== dayLists[1];
  if (hasUnreadableDate || isReordered || !(hasPartialDate || hasLooseField)) return;
  pools[0].remove([...dates[0], ...sourceNumbers]);
  pools[1].remove([...dates[1], ...targetNumbers]);
}
