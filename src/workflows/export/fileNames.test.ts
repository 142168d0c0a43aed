import { expect, test } from 'vitest';

import { createBaseName, createPageFileName } from './fileNames';

test.each(['عقد إيجار', 'חוזה שכירות', '賃貸契約書', 'نامه\u200cها', 'Q1 report v2.1'])(
  'keeps the name %s',
  (name) => {
    expect(createBaseName(name, 'pdf')).toBe(name);
  },
);

test.each([
  ['../../etc/passwd', '_._.._etc_passwd'],
  ['..\\lease', '_._lease'],
  ['Due 12/03: "final"?', 'Due 12_03_ _final__'],
  ['invoice\u202efdp.exe', 'invoicefdp.exe'],
  ['two\nlines\0', 'two lines'],
  ['Lease.PDF', 'Lease'],
  ['nul', 'nul_'],
  ['  ', 'Twinleaf'],
])('turns %j into %j', (name, expected) => {
  expect(createBaseName(name, 'pdf')).toBe(expected);
});

test('shortens a long name between characters, to fit the file system', () => {
  expect(createBaseName('😀'.repeat(300), 'pdf')).toBe('😀'.repeat(50));
});

test('numbers pages so that they sort in order', () => {
  expect(createPageFileName('Lease', 'jpg', 1, 12)).toBe('Lease-02.jpg');
  expect(createPageFileName('Lease', 'jpg', 0, 1)).toBe('Lease.jpg');
});
