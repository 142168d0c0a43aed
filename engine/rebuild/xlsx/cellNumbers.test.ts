import { expect, test } from 'vitest';

import { findDecimalSeparator, isIdentifierColumn, parseCellNumber } from './cellNumbers';

test.each([
  ['42', 42, '0'],
  ['1,234.50', 1234.5, '#,##0.00'],
  ['1.234,50', 1234.5, '#,##0.00'],
  ['1\u202f234,5', 1234.5, '#,##0.0'],
  ['0,125', 0.125, '0.000'],
  ['−7', -7, '0'],
  ['(300)', -300, '0;(0)'],
  ['12.5%', 0.125, '0.0%'],
  ['283,82 €', 283.82, '0.00" €"'],
  ['$1,200,000', 1_200_000, '"$"#,##0'],
  ['١٢٣٫٥', 123.5, '0.0'],
])('reads %s as a number', (text, value, format) => {
  expect(parseCellNumber(text, null)).toEqual({ value, format });
});

test.each([
  '007',
  '4111111111111111',
  '5551234567',
  '+49 30 1234',
  '12/03/2024',
  '12.03.2024',
  '1.2.3',
  '=1+1',
  '(12',
  '12 34',
  '1.234',
  '',
])('keeps %j as text', (text) => expect(parseCellNumber(text, null)).toBeNull());

test.each([
  [['1.234', '9,50'], 'en', 1234],
  [['1.234', '9.50'], 'de', 1.234],
  [['1.234'], 'de', 1234],
  [['1.234'], 'en', 1.234],
  [['1.234'], 'es', undefined],
  [['1.234', '9,50', '9.50'], 'en', undefined],
] as const)('among %j in %s, 1.234 is %s', (texts, language, expected) => {
  expect(parseCellNumber('1.234', findDecimalSeparator([...texts], language))?.value).toBe(
    expected,
  );
});

test.each([
  [['Order no.', '1041'], true],
  [['Town', '02134', '10001'], true],
  [['Paid', '1041', '0'], false],
])('isIdentifierColumn(%j) is %s', (texts, expected) => {
  expect(isIdentifierColumn(texts)).toBe(expected);
});
