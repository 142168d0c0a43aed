import { expect, it } from 'vitest';

import { nodeRuntime } from '../../dev/node/nodeRuntime';
import { createScan } from '../../dev/testing/scannedPages';
import { withPageSource } from './pageSource';

it('frees the pixels of a page after a failed read', async () => {
  const arrays: Uint8Array[] = [];
  const reading = withPageSource(nodeRuntime, await createScan(['Rent']), async (source) => {
    arrays.push(source.colors.data, source.segmenter.segmentPage(0).image.data);
    throw new Error('Scripted failure');
  });
  await expect(reading).rejects.toThrow('Scripted failure');
  expect(arrays.map(({ length }) => length)).toEqual([0, 0]);
});
