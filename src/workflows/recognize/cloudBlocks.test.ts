import { expect, it } from 'vitest';

import type { Block } from '../../domain/blocks';
import type { Box } from '../../domain/geometry';
import { convertCloudBlocks } from './cloudBlocks';

const PAGE_SIZE = { width: 400, height: 800 };
const LINE_BOX: Box = [0.5, 0.25, 1, 0.28125];

function convertText(text: string, box: Box = LINE_BOX): Block[] {
  return convertCloudBlocks([{ kind: 'paragraph', text, box, tableRef: null }], PAGE_SIZE);
}

it.each([
  ['left-to-right', 'Rent  paid', [200, 320]],
  ['right-to-left', 'שלום  עולם', [320, 200]],
])('spreads the words of a %s line over its box', (_, text, expectedLefts) => {
  const words = convertText(text)[0].geometry?.lines.flatMap((line) => line.words);
  expect(words?.map(({ bbox }) => bbox[0])).toEqual(expectedLefts);
});

it('divides text without spaces into lines', () => {
  const [block] = convertText('家'.repeat(240), [0, 0, 1, 0.1]);
  expect(block.geometry?.lines).toHaveLength(4);
});

it('omits a block without text', () => {
  expect(convertText(' ')).toEqual([]);
});
