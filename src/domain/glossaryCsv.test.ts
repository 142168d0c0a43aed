import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { AppError } from './errors';
import { mergeEntries, normalizeTerm } from './glossary';
import { formatGlossaryCsv, parseGlossaryCsv } from './glossaryCsv';

const ENTRIES = [
  { source: 'tenant', target: 'inquilino' },
  { source: 'rent, net', target: 'renta, neta' },
];

function createRows(rowCount: number): string {
  return Array.from({ length: rowCount }, (_, index) => `term ${index},término ${index}`).join(
    '\n',
  );
}

describe('parseGlossaryCsv', () => {
  it.each([
    ['commas', 'tenant,inquilino\n"rent, net","renta, neta"'],
    ['semicolons', 'tenant;inquilino\r\nrent, net;renta, neta\r\n'],
    ['tabs and old Mac line ends', 'tenant\tinquilino\rrent, net\trenta, neta'],
    ['a separator line', 'sep=;\ntenant;inquilino\nrent, net;renta, neta'],
    ['a header', 'Source term;Target (Spanish)\ntenant;inquilino\nrent, net;renta, neta'],
    ['language names as header', 'English;Español\ntenant;inquilino\nrent, net;renta, neta'],
    ['language tags as header', 'id;en-US;es\n1;tenant;inquilino\n2;rent, net;renta, neta'],
    [
      'a title above the header',
      'Lease terms;2024\n;\nterm;translation\ntenant;inquilino\nrent, net;renta, neta',
    ],
    [
      'reordered and extra columns',
      'note;target;source\nx;inquilino;tenant\n;renta, neta;rent, net',
    ],
    [
      'empty rows, an empty column and padding',
      '\n;; \n; tenant ;inquilino\n\n;rent,\u00a0net;renta, neta;;',
    ],
    ['row numbers', '1;tenant;inquilino\n2;rent, net;renta, neta'],
  ])('reads a file with %s', (_, text) => {
    expect(parseGlossaryCsv(text)).toEqual({ entries: ENTRIES, rowCount: 2 });
  });

  it.each(['Spanish,Español', 'source,fuente', 'term,término'])(
    'keeps the first row %s as an entry',
    (row) => {
      expect(parseGlossaryCsv(row).entries).toHaveLength(1);
    },
  );

  it('keeps an entry of two language tags, and the entries above it', () => {
    expect(parseGlossaryCsv('tenant,inquilino\nUK,RU\nrent,renta').entries).toHaveLength(3);
  });

  it('finds a header of language names below a title of two cells', () => {
    expect(parseGlossaryCsv('My glossary,v2\nEnglish,Spanish\ncat,gato').entries).toEqual([
      { source: 'cat', target: 'gato' },
    ]);
  });

  it('counts an incomplete row, and leaves it out of the entries', () => {
    expect(parseGlossaryCsv('flat,piso\nlease,')).toEqual({
      entries: [{ source: 'flat', target: 'piso' }],
      rowCount: 2,
    });
  });

  it('keeps the rows of a repeated term, which differ once the columns are swapped', () => {
    expect(parseGlossaryCsv('piso,flat\npiso,apartment').entries).toHaveLength(2);
  });

  it('ignores any number of empty rows at the end', () => {
    expect(parseGlossaryCsv(`flat;piso${'\r\n;'.repeat(10_000)}`).rowCount).toBe(1);
  });

  it('accepts 500 entries', () => {
    expect(parseGlossaryCsv(createRows(500)).entries).toHaveLength(500);
  });

  it.each([
    ['glossary_too_large', createRows(501), { limit: 500 }],
    ['glossary_too_large', createRows(10_000), { limit: 500 }],
    ['glossary_term_too_long', `a,b\n\nc,${'d'.repeat(501)}`, { rowNumber: 3, limit: 500 }],
    ['invalid_csv', 'a,b\nc,"d\ne,f', { rowNumber: 2 }],
    ['no_glossary_terms', 'tenant\nlandlord', {}],
    ['no_glossary_terms', '', {}],
  ])('rejects with %s', (code, text, values) => {
    expect(() => parseGlossaryCsv(text)).toThrow(expect.objectContaining({ code, values }));
  });

  it('gives complete entries or an AppError for any text', () => {
    const pieces = fc.constantFrom(
      'a',
      'en',
      'source',
      'target',
      ',',
      ';',
      '\t',
      '"',
      "'",
      '=',
      '1',
      '\n',
      '\r',
      ' ',
    );
    fc.assert(
      fc.property(fc.string({ unit: pieces, maxLength: 30 }), (text) => {
        try {
          return parseGlossaryCsv(text).entries.every(({ source, target }) => source && target);
        } catch (error) {
          return error instanceof AppError;
        }
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

describe('formatGlossaryCsv', () => {
  it.each(['=1+1', '+34 600', '-ing', '@home', '007', '1/2', '1E5', 'TRUE'])(
    'keeps %s as text for a spreadsheet',
    (source) => {
      expect(formatGlossaryCsv([{ source, target: 'x' }])).toContain(`"'${source}","x"`);
    },
  );

  it('writes what the parser reads back unchanged', () => {
    const pieces = fc.constantFrom(
      'a',
      'ع',
      '語',
      'target',
      ',',
      ';',
      '|',
      '"',
      "'",
      '=',
      '-',
      '#',
      '1',
      ' ',
    );
    const term = fc.string({ unit: pieces, maxLength: 6 }).map(normalizeTerm).filter(Boolean);
    const rows = fc.array(fc.record({ source: term, target: term }), { minLength: 1 });
    fc.assert(
      fc.property(rows, (rowEntries) => {
        const entries = mergeEntries([], rowEntries);
        expect(parseGlossaryCsv(formatGlossaryCsv(entries)).entries).toEqual(entries);
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});
