import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatMarkup, parseMarkup } from './markup';
import type { InlineCode } from './richText';

const BOLD: InlineCode = { id: 1, type: 'span', start: 3, end: 7, style: { bold: true } };
const FOOTNOTE: InlineCode = { id: 2, type: 'placeholder', start: 10, end: 10 };

describe('formatMarkup', () => {
  it('writes spans and placeholders as tags', () => {
    expect(formatMarkup({ text: 'My name is X', codes: [BOLD, FOOTNOTE] })).toBe(
      'My <g1>name</g1> is<x2/> X',
    );
  });

  it('escapes text that looks like a tag', () => {
    expect(formatMarkup({ text: '<g1> & <x2/>', codes: [] })).toBe('&lt;g1&gt; &amp; &lt;x2/&gt;');
  });
});

describe('parseMarkup', () => {
  it('moves a span to the translated words and keeps its style', () => {
    expect(parseMarkup('<g1>Nombre</g1> mío', [BOLD])).toEqual({
      text: 'Nombre mío',
      codes: [{ ...BOLD, start: 0, end: 6 }],
    });
  });

  it('appends a placeholder that the markup lacks', () => {
    expect(parseMarkup('Hola', [FOOTNOTE]).codes).toEqual([{ ...FOOTNOTE, start: 4, end: 4 }]);
  });

  it('restores any text that was formatted', () => {
    const text = fc
      .array(fc.constantFrom('a', '&', '&lt;', '<g1>', '</g1>', '<x2/>', 'ع', '😀'))
      .map((parts) => parts.join(''));

    fc.assert(
      fc.property(text, (value) => {
        expect(parseMarkup(formatMarkup({ text: value, codes: [] }), []).text).toBe(value);
      }),
      { seed: 1 },
    );
  });

  it('returns ordered codes inside the text, each placeholder once, for any sequence of tags', () => {
    const markup = fc
      .array(
        fc.constantFrom('ab', '<g1>', '</g1>', '<g9>', '</g2>', '<x1/>', '<x2/>', '<', '&amp;'),
      )
      .map((parts) => parts.join(''));

    fc.assert(
      fc.property(markup, (value) => {
        const { text, codes } = parseMarkup(value, [BOLD, FOOTNOTE]);

        expect(codes.filter(({ type }) => type === 'placeholder')).toHaveLength(1);
        expect(
          codes.every(
            ({ start, end }, index) =>
              (codes[index - 1]?.start ?? 0) <= start && start <= end && end <= text.length,
          ),
        ).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
