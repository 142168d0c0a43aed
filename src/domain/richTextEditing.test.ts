import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatMarkup, parseMarkup } from './markup';
import { splitIntoRuns, type InlineCode, type RichText } from './richText';
import { applyEdits, applyTextChange, removeEmptySpans } from './richTextEditing';

const CODES: InlineCode[] = [
  { id: 1, type: 'span', start: 0, end: 1 },
  { id: 2, type: 'span', start: 0, end: 1 },
  { id: 3, type: 'placeholder', start: 0, end: 0 },
];

function createRichText(markup: string): RichText {
  return parseMarkup(
    markup,
    CODES.filter(({ id }) => markup.includes(String(id))),
  );
}

function typeTexts(markup: string, ...texts: string[]): string {
  return formatMarkup(removeEmptySpans(texts.reduce(applyTextChange, createRichText(markup))));
}

describe('applyTextChange', () => {
  it.each([
    [
      'moves a span after an insertion',
      'a <g1>big</g1> flat',
      'one a big flat',
      'one a <g1>big</g1> flat',
    ],
    [
      'extends a span that is typed into',
      'a <g1>big</g1> flat',
      'a bright flat',
      'a <g1>bright</g1> flat',
    ],
    ['extends a span at its end', 'a <g1>big</g1> flat', 'a bigger flat', 'a <g1>bigger</g1> flat'],
    [
      'extends a span at the start of the text',
      '<g1>big</g1> flat',
      'a big flat',
      '<g1>a big</g1> flat',
    ],
    ['drops a deleted span', 'a <g1>big </g1>flat', 'a flat', 'a flat'],
    [
      'shortens both spans around a deletion',
      '<g1>abc</g1> <g2>def</g2>',
      'abef',
      '<g1>ab</g1><g2>ef</g2>',
    ],
    ['keeps a footnote reference after its word', 'rent<x3/> due', 'rental due', 'rental<x3/> due'],
    [
      'keeps a footnote reference whose words are deleted',
      'the rent<x3/> is due',
      'the due',
      'the <x3/>due',
    ],
    ['does not split a surrogate pair', '<g1>a</g1>😀', 'a😁', '<g1>a</g1>😁'],
  ])('%s', (_, markup, newText, expectedMarkup) => {
    expect(typeTexts(markup, newText)).toBe(expectedMarkup);
  });

  it('formats a word that is deleted and typed again', () => {
    expect(typeTexts('a <g1>big</g1> flat', 'a  flat', 'a s flat', 'a small flat')).toBe(
      'a <g1>small</g1> flat',
    );
  });

  it('does not format the text that is typed over a whole paragraph', () => {
    expect(typeTexts('a <g1>big</g1> flat', 'o', 'on', 'one')).toBe('one');
  });

  it('does not format text that is typed after deleting past the start of a span', () => {
    expect(typeTexts('the <g1>flat</g1>', 'the ', 'the', 'th', 'this')).toBe('this');
  });

  it('keeps the codes ordered, disjoint and inside the text through any edits', () => {
    const editArbitrary = fc.tuple(fc.nat(12), fc.nat(4), fc.stringMatching(/^[ab ]{0,3}$/));
    fc.assert(
      fc.property(fc.array(editArbitrary, { maxLength: 12 }), (edits) => {
        let richText = createRichText('a <g1>ab<x3/>b</g1><g2>ba</g2> b');
        for (const [start, length, insertedText] of edits) {
          const newText =
            richText.text.slice(0, start) + insertedText + richText.text.slice(start + length);
          richText = applyTextChange(richText, newText);
          expect(richText.text).toBe(newText);
        }
        const { text, codes } = removeEmptySpans(richText);
        const spans = codes.filter(({ type }) => type === 'span');
        expect(spans.every((span, index) => span.start >= (spans[index - 1]?.end ?? 0))).toBe(true);
        expect(
          codes.every(({ start, end }) => start >= 0 && start <= end && end <= text.length),
        ).toBe(true);
        expect(splitIntoRuns({ text, codes }).filter((run) => run.placeholder)).toHaveLength(1);
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

describe('applyEdits', () => {
  it('gives each replacement the format of the text that it replaces', () => {
    const edits = [
      { start: 0, end: 4, insertedText: 'apartment' },
      { start: 8, end: 12, insertedText: 'apartment' },
    ];

    const result = applyEdits(createRichText('flat or <g1>flat</g1>'), edits);

    expect(formatMarkup(result)).toBe('apartment or <g1>apartment</g1>');
  });
});
