import { expect, it } from 'vitest';

import { mapInSlices } from './mapInSlices';

it('lets a timer run between slices, and keeps the order of the items', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true));

  const results = await mapInSlices(
    ['first', 'second', 'third'],
    { maxCharacterCount: 1500, countCharacters: () => 1000 },
    (item) => [item, hasTimerRun],
  );

  expect(results).toEqual([
    ['first', false],
    ['second', false],
    ['third', true],
  ]);
});
