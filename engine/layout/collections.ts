export function getLast<Item>(items: Item[]): Item {
  return items[items.length - 1];
}

export function sortBy<Item>(items: Item[], getKey: (item: Item) => number): Item[] {
  return [...items].sort((first, second) => getKey(first) - getKey(second));
}

/** Groups keep the order of their first items. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits `items` into consecutive runs, before each item for which `startsRun` is true. */
export function splitBefore<Item>(
  items: Item[],
  startsRun: (item: Item, previous: Item, run: Item[]) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  for (const item of items) {
    const run = getLast(runs);
    if (run && !startsRun(item, getLast(run), run)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

/** Returns the items whose key is from `minimum` to `maximum`. `sorted` ascends by that key. */
export function sliceByRange<Item>(
  sorted: Item[],
  getKey: (item: Item) => number,
  [minimum, maximum]: [number, number],
): Item[] {
  let start = 0;
  let limit = sorted.length;
  while (start < limit) {
    const middle = (start + limit) >> 1;
    if (getKey(sorted[middle]) < minimum) start = middle + 1;
    else limit = middle;
  }
  let end = start;
  while (end < sorted.length && getKey(sorted[end]) <= maximum) end++;
  return sorted.slice(start, end);
}

/** Disjoint sets of the integers from 0 to `size - 1`. */
export class UnionFind {
  private readonly parents: number[];

  constructor(size: number) {
    this.parents = Array.from({ length: size }, (_, index) => index);
  }

  findRoot(index: number): number {
    let root = index;
    while (this.parents[root] !== root) {
      this.parents[root] = this.parents[this.parents[root]];
      root = this.parents[root];
    }
    return root;
  }

  mergeSets(first: number, second: number): void {
    this.parents[this.findRoot(second)] = this.findRoot(first);
  }

  /** Groups `items` by the set of their index. */
  groupItems<Item>(items: Item[]): Item[][] {
    const groups = groupBy([...items.keys()], (index) => this.findRoot(index));
    return [...groups.values()].map((indexes) => indexes.map((index) => items[index]));
  }
}
