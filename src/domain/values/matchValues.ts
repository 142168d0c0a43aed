import { getNumberKey, type DateFields, type Value } from './value';

/**
 * 12/03 and 03/12 can be the same day, but a reader cannot tell, so the swap is reported. Such a
 * date is indexed under its fields as written, and under `ANY_FIELDS` for unambiguous dates to find.
 */
const ANY_FIELDS = '*';
const UNAMBIGUOUS = '';

function listIndexNames({ ambiguousFields }: Value): string[] {
  return ambiguousFields ? [ambiguousFields, ANY_FIELDS] : [UNAMBIGUOUS];
}

/** The values of one text that have no counterpart yet, indexed by key. */
export class ValuePool {
  private readonly unmatchedValues: Set<Value>;
  private readonly indexesByName = new Map<string, Map<string, Set<Value>>>();

  constructor(values: Value[]) {
    this.unmatchedValues = new Set(values);
    for (const value of values) {
      for (const name of listIndexNames(value)) {
        const index = this.indexesByName.get(name) ?? new Map<string, Set<Value>>();
        for (const key of value.keys)
          index.set(key, (index.get(key) ?? new Set<Value>()).add(value));
        this.indexesByName.set(name, index);
      }
    }
  }

  listValues(): Value[] {
    return [...this.unmatchedValues];
  }

  /** Returns a value that has one of the first `keyCount` keys of `value`. */
  findEqual({ keys, ambiguousFields = ANY_FIELDS }: Value, keyCount: number): Value | undefined {
    const unambiguousIndex = this.indexesByName.get(UNAMBIGUOUS);
    const ambiguousIndex = this.indexesByName.get(ambiguousFields);
    for (const key of keys.slice(0, keyCount)) {
      const equalValue =
        unambiguousIndex?.get(key)?.values().next().value ??
        ambiguousIndex?.get(key)?.values().next().value;
      if (equalValue) return equalValue;
    }
    return undefined;
  }

  private findUnused(key: string, usedValues: Set<Value>): Value | undefined {
    for (const value of this.indexesByName.get(UNAMBIGUOUS)?.get(key) ?? []) {
      if (!usedValues.has(value)) return value;
    }
    return undefined;
  }

  /** Returns a different value for each of `keys`, or null if one is absent. */
  findEach(keys: string[]): Value[] | null {
    const values = new Set<Value>();
    for (const key of keys) {
      const value = this.findUnused(key, values);
      if (!value) return null;
      values.add(value);
    }
    return [...values];
  }

  remove(values: Value[]): void {
    for (const value of values) {
      this.unmatchedValues.delete(value);
      for (const name of listIndexNames(value)) {
        for (const key of value.keys) this.indexesByName.get(name)?.get(key)?.delete(value);
      }
    }
  }
}

/** Removes equal values from both pools. Matches by the most specific key are made first. */
export function removeEqualValues(
  pool: ValuePool,
  otherPool: ValuePool,
  isEligible: (value: Value) => boolean = () => true,
): void {
  for (const keyCount of [1, Infinity]) {
    for (const value of pool.listValues().filter(isEligible)) {
      const counterpart = otherPool.findEqual(value, keyCount);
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
    const fieldKeys = [...months, ...days, ...years].map(getNumberKey);
    if (fieldKeys.length === 0) return [];
    return new ValuePool([...pool.listValues(), ...spelledValues[side]]).findEach(fieldKeys);
  });
  const [sourceNumbers, targetNumbers] = numbers;
  if (!sourceNumbers || !targetNumbers) return;
  // Otherwise whole dates have exchanged fields, or one has been dropped or repeated.
  const hasPartialDate = dates
    .flat()
    .some(({ dates }) => dates?.[0] && !(dates[0].year && dates[0].day));
  const hasUnreadableDate = dates.flat().some(({ dates }) => !dates?.length);
  const hasStandaloneField = sourceNumbers.length + targetNumbers.length > 0;
  const dayLists = dates.map((sideDates) => listFields(sideDates, 'day').join());
  const isReordered = !hasStandaloneField && dayLists[0] !== dayLists[1];
  if (hasUnreadableDate || isReordered || !(hasPartialDate || hasStandaloneField)) return;
  pools[0].remove([...dates[0], ...sourceNumbers]);
  pools[1].remove([...dates[1], ...targetNumbers]);
}
