import { expect, it } from 'vitest';

import { findNextWarning } from './warningNavigation';

const LOCATIONS = [
  { blockId: 'first', pageIndex: 0, blockIndex: 5, warningCount: 1 },
  { blockId: 'second', pageIndex: 2, blockIndex: 1, warningCount: 1 },
];

it.each([
  ['starts with the first warning', null, 'first'],
  ['continues after a warning that was resolved', { pageIndex: 1, blockIndex: 9 }, 'second'],
  ['wraps around after the last warning', LOCATIONS[1], 'first'],
])('%s', (_, position, expectedBlockId) => {
  expect(findNextWarning(LOCATIONS, position)?.blockId).toBe(expectedBlockId);
});
