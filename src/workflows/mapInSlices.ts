/** What an item costs apart from its text, so that many short cells also fill a slice. */
const ITEM_OVERHEAD_CHARACTER_COUNT = 50;

interface SliceOptions<Item> {
  maxCharacterCount: number;
  countCharacters(item: Item): number;
}

/** Maps `items`, and lets the UI thread run after each slice of `maxCharacterCount` characters. */
export async function mapInSlices<Item, Result>(
  items: Item[],
  { maxCharacterCount, countCharacters }: SliceOptions<Item>,
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let characterCount = 0;
  for (const item of items) {
    if (characterCount > maxCharacterCount) {
      await new Promise((resolve) => setTimeout(resolve));
      characterCount = 0;
    }
    results.push(transform(item));
    characterCount += countCharacters(item) + ITEM_OVERHEAD_CHARACTER_COUNT;
  }
  return results;
}
