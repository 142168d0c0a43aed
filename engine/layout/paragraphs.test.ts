import { describe, expect, it } from 'vitest';

import { createInput, createLine, createLines } from '../../dev/testing/layoutInputs';
import type { Block } from '../../src/domain/blocks';
import { analyzeLayout } from './analyzeLayout';
import type { InputLine } from './layoutInput';

const BODY = [
  'The tenant shall keep the premises in good repair and shall return them to',
  'Harbour Estates at the end of the term in the state in which they were let.',
];

function analyzeLines(...lines: (InputLine | InputLine[])[]): Block[] {
  return analyzeLayout(createInput(lines.flat())).blocks;
}

function getTexts(...lines: (InputLine | InputLine[])[]): string[] {
  return analyzeLines(...lines).map((block) => block.text);
}

describe('paragraphs', () => {
  it('joins wrapped lines', () => {
    expect(getTexts(createLines(BODY, 72, 200))).toEqual([BODY.join(' ')]);
  });

  it('does not take the aligned spaces of justified lines for columns', () => {
    const lines = Array<string>(4).fill('each   word   here   lies   well   away');
    expect(getTexts(createLines(lines, 72, 200))).toHaveLength(1);
  });

  it('keeps the lines of an address apart', () => {
    const address = ['Northwind Supplies Ltd', '14 Harbour Road', 'Bristol', 'www.example.com'];
    expect(getTexts(createLines(address, 72, 200))).toEqual(address);
  });

  it.each([
    ['that the page spells elsewhere', '보', '험금', '보험금'],
    ['before a particle', '단계', '에', '단계에'],
    ['but not two words', '돌입한', '와중', '돌입한 와중'],
  ])('joins a wrapped Korean word %s', (_, head, tail, expected) => {
    const filler = '국내 보험업계 '.repeat(8);
    const [text] = getTexts(createLines([filler + head, `${tail} ${filler}`], 72, 200));
    expect(text).toContain(` ${expected} `);
  });

  it('does not take an area code for a list marker', () => {
    const lines = ['(605) 555-0184 Phone', '(605) 555-0107 Fax'];
    expect(getTexts(createLines(lines, 72, 200))).toEqual(lines);
  });

  it('ends a block at a check box between two words', () => {
    const input = createInput([createLine('Yes     No', 100, 200)], {
      graphics: [[119, 201, 127, 209]],
    });
    expect(analyzeLayout(input).blocks.map(({ text }) => text)).toEqual(['Yes', 'No']);
  });

  it.each(['❖', '▷', '＊', '１．'])('takes %s for a list marker', (marker) => {
    const lines = createLines([`${marker} Fever`, `${marker} Cough`], 72, 200);
    expect(getTexts(lines)).toEqual(['Fever', 'Cough']);
  });

  it('starts a paragraph at an indent', () => {
    expect(
      getTexts(createLines(BODY, 72, 200), createLine('The rent is due monthly.', 87, 224)),
    ).toHaveLength(2);
  });

  it.each([
    [
      'removes a typographic hyphen',
      ['They signed the agree-', 'ment today'],
      'They signed the agreement today',
    ],
    ['keeps the hyphen of a compound', ['A state-of-the-', 'art desk'], 'A state-of-the-art desk'],
    [
      'keeps a hyphen that the page uses elsewhere',
      ['Send an e-mail or another e-', 'mail'],
      'Send an e-mail or another e-mail',
    ],
    [
      'keeps a suspended hyphen',
      ['Die Miete für Wohn-', 'und Lagerräume'],
      'Die Miete für Wohn- und Lagerräume',
    ],
  ])('%s', (_, lines, expected) => {
    expect(getTexts(createLines(lines, 72, 200))).toEqual([expected]);
  });

  it('joins Chinese lines without a space', () => {
    const lines = ['承租人应于每月第一天支付'.repeat(5), '租金。'];
    expect(getTexts(createLines(lines, 72, 200))).toEqual([lines.join('')]);
  });

  it('gives the offsets of each word in the text', () => {
    const [{ text, geometry }] = analyzeLines(
      createLines(['They signed the agree-', 'ment'], 72, 200),
    );
    const words = geometry?.lines.flatMap((line) => line.words);
    expect(words?.map(({ start, end }) => text.slice(start, end))).toEqual([
      'They',
      'signed',
      'the',
      'agree',
      'ment',
    ]);
  });

  it('makes a drop cap the first letter of its word', () => {
    const lines = createLines(['he council approved the', 'bridge on Tuesday.'], 88, 200);
    expect(getTexts(createLine('T', 72, 197, { fontSize: 28 }), lines)).toEqual([
      'The council approved the bridge on Tuesday.',
    ]);
  });

  it.each([
    ['an underline', 128, ['due today']],
    ['a border', 400, []],
  ])('identifies %s by its length', (_, right, expected) => {
    const input = createInput([createLine('Is due today again', 72, 200)], {
      rules: [[85, 209, right, 209.5]],
    });
    const [{ text, codes }] = analyzeLayout(input).blocks;
    expect(codes.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });

  it('keeps a displayed formula untranslated', () => {
    const blocks = analyzeLines(
      createLines(BODY, 72, 200),
      createLine('E = mc2', 280, 230, { fontClass: 'math' }),
    );
    expect(blocks.map((block) => block.isTranslatable)).toEqual([true, false]);
  });
});

describe('kinds', () => {
  it('ranks headings by size and weight', () => {
    const blocks = analyzeLines(
      createLine('Lease', 72, 120, { fontSize: 20 }),
      createLine('Duties', 72, 160, { fontSize: 14 }),
      createLine('Repairs', 72, 188, { style: { bold: true } }),
      createLines(BODY, 72, 200),
    );
    expect(blocks.map((block) => block.style.headingLevel)).toEqual([1, 2, 3, undefined]);
  });

  it('separates list markers from the text, and nests items by indent', () => {
    const blocks = analyzeLines(
      createLine('1.    Rent', 72, 200),
      createLine('•', 100, 212),
      createLine('Paid monthly', 118, 212),
      createLine('2.    Deposit', 72, 224),
    );
    expect(
      blocks.map(({ kind, text, style }) => [kind, text, style.listMarker, style.listLevel]),
    ).toEqual([
      ['list_item', 'Rent', '1.', 0],
      ['list_item', 'Paid monthly', '•', 1],
      ['list_item', 'Deposit', '2.', 0],
    ]);
    expect(blocks[1].geometry?.markerBox).toEqual([100, 212, 105, 222]);
  });

  it('begins a paragraph at a bullet that is drawn as a shape', () => {
    const lines = createLines(['one oak desk', 'two chairs'], 90, 200);
    const input = createInput(lines, {
      graphics: [
        [80, 203, 83, 206],
        [80, 215, 83, 218],
      ],
    });
    expect(analyzeLayout(input).blocks).toHaveLength(2);
  });

  it('does not take the day of a date for a list marker', () => {
    expect(getTexts(createLine('3. Oktober 2024', 72, 200))).toEqual(['3. Oktober 2024']);
  });

  it('finds the header and the footer', () => {
    const blocks = analyzeLines(
      createLine('Lease', 72, 30),
      createLines(BODY, 72, 200),
      createLine('7', 298, 700),
    );
    expect(blocks.map((block) => block.kind)).toEqual(['header', 'paragraph', 'footer']);
  });
});

describe('alignment', () => {
  it.each([
    ['start', createLine('Signed', 72, 300)],
    ['center', createLine('Signed', 285, 300)],
    ['end', createLine('Signed', 498, 300)],
    ['start', createLine('חתימה', 528, 300)],
  ])('is %s relative to the column and the direction', (expected, line) => {
    expect(analyzeLines(createLines(BODY, 72, 200), line)[1].style.alignment).toBe(expected);
  });

  it('is justified if all lines but the last are flush on both sides', () => {
    expect(
      analyzeLines(createLines([BODY[0], BODY[0], 'the end.'], 72, 200))[0].style.alignment,
    ).toBe('justify');
  });
});
