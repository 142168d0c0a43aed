import { expect, test } from 'vitest';

import { readTextBlocks, readTextMarkups, translateTextFile } from '../../../dev/testing/textFiles';

const WRAPPED_LINES = [
  'The tenant pays the rent on the first day of each month, by a transfer',
  'to the account that the landlord has named in writing before the start',
  'of the lease.',
];

test.each(['\n', '\r\n', '\r'])('joins lines that were wrapped with %j', async (newline) => {
  const text = [...WRAPPED_LINES, 'Signed in Leeds'].join(newline);
  expect(await readTextMarkups(text)).toEqual([WRAPPED_LINES.join(' '), 'Signed in Leeds']);
});

test('keeps the lines of an address apart', async () => {
  expect(await readTextMarkups('Ana Ruiz\n14 Harbour Road\nLeeds')).toHaveLength(3);
});

test('reads headings, list items and tab-separated rows', async () => {
  const blocks = await readTextBlocks(
    'Lease\n=====\n\n## Rent\n- Monthly\n2. Late fees\n\nItem\tCost\nRent\t900',
  );
  expect(blocks.map(({ kind, text }) => `${kind} ${text}`)).toEqual([
    'heading Lease',
    'heading Rent',
    'list_item Monthly',
    'list_item Late fees',
    'table_cell Item',
    'table_cell Cost',
    'table_cell Rent',
    'table_cell 900',
  ]);
  expect(blocks.at(-1)?.tableRef).toEqual({ table: 0, row: 1, col: 1 });
});

test('splits a line that is longer than a page at sentence ends', async () => {
  const texts = await readTextMarkups('This is one sentence of many. '.repeat(250));
  expect(texts).toHaveLength(3);
  expect(texts.every((text) => text.endsWith('many.'))).toBe(true);
});

test('keeps markers, indentation, tabs and line ends around a translation', async () => {
  const output = await translateTextFile('  - Rent\r\n\r\nItem\t900\r\nKept\r\n', {
    Rent: 'Alquiler',
    Item: 'Concepto',
  });
  expect(output).toBe('  - Alquiler\r\n\r\nConcepto\t900\r\nKept\r\n');
});

test.each([
  ['interleaved', '- Rent\n- Alquiler\n'],
  ['sideBySide', '- Rent\t- Alquiler\n'],
] as const)('writes %s content', async (content, expected) => {
  expect(await translateTextFile('- Rent\n', { Rent: 'Alquiler' }, { content })).toBe(expected);
});

test('marks an Arabic line that starts with a Latin word as right-to-left', async () => {
  const output = await translateTextFile(
    'PDF file',
    { 'PDF file': 'PDF ملف' },
    { targetLanguage: 'ar' },
  );
  expect(output).toBe('\u200fPDF ملف');
});
