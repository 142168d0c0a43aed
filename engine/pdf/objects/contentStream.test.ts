import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseContentStream } from './contentStream';

function parseText(text: string): [string, ...unknown[]][] {
  return parseContentStream(Buffer.from(text, 'latin1')).map(({ operator, operands }) => [
    operator,
    ...operands,
  ]);
}

function toBytes(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text, 'latin1'));
}

describe('parseContentStream', () => {
  it('reads numbers, names, arrays and dictionaries', () => {
    expect(parseText('-.5 +2. Td/A#42<</K[1 true]>>BDC % note\nET')).toEqual([
      ['Td', -0.5, 2],
      ['BDC', 'AB', new Map([['K', [1, true]]])],
      ['ET'],
    ]);
  });

  it('decodes escapes, nested parentheses and odd hexadecimal strings', () => {
    expect(parseText('[(a(b)\\)\\101\\n\\\r\nc)<4 1 6>]TJ')).toEqual([
      ['TJ', [toBytes('a(b))A\nc'), toBytes('A`')]],
    ]);
  });

  it('skips inline image data that contains its end keyword', () => {
    const operators = parseText('q BI /W 1 ID \x01( EI \x80\xff\x02 EI Q').map(
      ([operator]) => operator,
    );
    expect(operators).toEqual(['q', 'BI', 'Q']);
  });

  it('returns consecutive byte ranges for any input', () => {
    const fragment = fc.constantFrom(
      '(',
      ')',
      '[',
      ']',
      '<',
      '>',
      '<<',
      '>>',
      '\\',
      '/',
      '%',
      '\n',
      ' ',
      '1',
      'Tj',
      'BI',
      'ID',
      'EI',
      '\xff',
    );
    const property = fc.property(fc.array(fragment, { maxLength: 60 }), (fragments) => {
      const bytes = toBytes(fragments.join(''));
      let offset = 0;
      for (const { start, end } of parseContentStream(bytes)) {
        expect(start).toBe(offset);
        expect(end).toBeGreaterThan(start);
        offset = end;
      }
      expect(offset).toBeLessThanOrEqual(bytes.length);
    });
    fc.assert(property, { seed: 5, numRuns: 2000 });
  });
});
