import { expect, test } from 'vitest';

import { createSheetNames } from './sheetNames';

test('numbers repeated names, whatever their case', () => {
  expect(createSheetNames(['Costs', 'costs', 'Costs'])).toEqual(['Costs', 'costs 2', 'Costs 3']);
});

test('removes what Excel refuses', () => {
  const names = createSheetNames([
    "'Q1/Q2: [draft]'",
    '???',
    'History',
    'x'.repeat(40),
    'x'.repeat(41),
  ]);
  expect(names).toEqual(['Q1 Q2 draft', '2', 'History 2', 'x'.repeat(31), `${'x'.repeat(29)} 2`]);
});
