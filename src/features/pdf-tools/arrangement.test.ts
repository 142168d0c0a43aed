import { describe, expect, it } from 'vitest';

import { canShiftItems, moveItem, shiftItems } from './arrangement';

const ITEMS = [...'abcde'].map((id) => ({ id }));

function joinIds(items: typeof ITEMS): string {
  return items.map(({ id }) => id).join('');
}

describe('moveItem', () => {
  it.each([
    [0, 3, 'bcdae'],
    [4, 1, 'aebcd'],
  ])('moves index %i to %i', (fromIndex, toIndex, expected) => {
    expect(joinIds(moveItem(ITEMS, fromIndex, toIndex))).toBe(expected);
  });
});

describe('shiftItems', () => {
  it('moves neighboring items as a group', () => {
    expect(joinIds(shiftItems(ITEMS, new Set('bc'), 1))).toBe('adbce');
  });

  it('keeps an item at the start there, and still moves the others', () => {
    expect(joinIds(shiftItems(ITEMS, new Set('ad'), -1))).toBe('abdce');
  });

  it('cannot move a selection past the end', () => {
    expect(canShiftItems(ITEMS, new Set('de'), 1)).toBe(false);
  });
});
