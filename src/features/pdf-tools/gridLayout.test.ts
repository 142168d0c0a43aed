import { describe, expect, it } from 'vitest';

import { createGridLayout, findCellIndex } from './gridLayout';

describe('grid layout', () => {
  it.each([
    [320, 3],
    [430, 3],
    [720, 5],
  ])('at width %i has %i columns', (width, columnCount) => {
    expect(createGridLayout(width, 'ltr').columnCount).toBe(columnCount);
  });

  it.each([
    ['ltr', 3],
    ['rtl', 5],
  ] as const)('in %s finds index %i at the left of the second row', (direction, index) => {
    const layout = createGridLayout(320, direction);

    expect(findCellIndex(layout, [0, layout.cellHeight + 1])).toBe(index);
  });
});
