import { describe, expect, it } from 'vitest';

import { createGlossaryCheck } from './glossaryCheck';

const checkGlossary = createGlossaryCheck([
  { source: 'rent', target: 'renta' },
  { source: 'rent book', target: 'libro de pagos' },
  { source: 'مستأجر', target: 'inquilino' },
  { source: '敷金', target: 'fianza' },
  { source: 'Company', target: 'Sociedad' },
  { source: 'company', target: 'empresa' },
  { source: 'US', target: 'EE. UU.' },
]);

describe('createGlossaryCheck', () => {
  it.each([
    ['reports a term with another translation', 'The rent is due.', 'Vence el alquiler.', ['rent']],
    ['accepts another case and an ending', 'RENT is due.', 'Rentas vencidas.', []],
    ['ignores a term inside a word', 'The current parent.', 'El padre actual.', []],
    ['lets the longer term decide', 'The rent book.', 'El libro de pagos.', []],
    [
      'checks the shorter term where it stands alone',
      'The rent book shows the rent.',
      'El libro de pagos.',
      ['rent'],
    ],
    ['finds an Arabic term after its article', 'يدفع المستأجر', 'El arrendatario paga', ['مستأجر']],
    ['accepts either of two terms that differ in case', 'Any company.', 'Toda empresa.', []],
    ['reports one of two terms that differ in case', 'The Company.', 'La firma.', ['Company']],
    ['does not take a word for an acronym', 'Call us.', 'Llámenos.', []],
    ['reports an acronym', 'In the US.', 'En América.', ['US']],
    ['finds a term in text without spaces', '敷金を支払う', 'Pagar el depósito', ['敷金']],
  ])('%s', (_, sourceText, translatedText, expectedTerms) => {
    expect(checkGlossary(sourceText, translatedText).map(({ source }) => source)).toEqual(
      expectedTerms,
    );
  });
});
