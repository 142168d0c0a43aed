import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createInput, createLine, createLines, createRows } from '../../dev/testing/layoutInputs';
import { getBoxCenter, mergeBoxes, type Box } from '../../src/domain/geometry';
import { analyzeLayout } from './analyzeLayout';
import { containsBox } from './boxes';
import type { InputLine, LayoutInput } from './layoutInput';

const FIRST_COLUMN = [
  'The council approved the new harbour',
  'bridge after a long debate about its',
  'cost, and the mayor promised that an',
  'independent review of the plans will',
];
const SECOND_COLUMN = [
  'be published before any contract for',
  'the work is signed, so that everyone',
  'can comment on it until the last day',
  'of October.',
];
const COLUMN_TEXTS = [FIRST_COLUMN.join(' '), SECOND_COLUMN.join(' ')];
const COLUMN_LINES = [
  ...createLines(FIRST_COLUMN, 120, 200),
  ...createLines(SECOND_COLUMN, 302, 200),
];

function getTexts(input: LayoutInput): string[] {
  return analyzeLayout(input).blocks.map((block) => block.text);
}

/** Like ML Kit's results: no styles or confidences, uneven boxes, a slope, and lines in pieces. */
function imitateOcr(lines: InputLine[], slope: number): LayoutInput {
  const offsets = fc.sample(fc.double({ min: -0.8, max: 0.8, noNaN: true }), {
    seed: 1,
    numRuns: 97,
  });
  let offsetIndex = 0;
  const distort = (value: number): number => value + offsets[offsetIndex++ % offsets.length];
  const fragments = lines.flatMap((line, index) => {
    const fontSize = distort(line.words[0].fontSize);
    const words = line.words.map((word) => {
      const [x, y] = getBoxCenter(word.bbox);
      const bbox = word.bbox.map((value, side) => distort(value + slope * (side % 2 ? x : -y)));
      return { ...word, fontSize, bbox: bbox as Box };
    });
    const pieces =
      index % 3 === 0 && words.length > 2 ? [words.slice(0, 2), words.slice(2)] : [words];
    return pieces.map((piece) => ({
      ...line,
      words: piece,
      bbox: mergeBoxes(piece.map((word) => word.bbox)),
    }));
  });
  return createInput(fragments.reverse(), { ocrSource: 'device' });
}

describe('columns', () => {
  it('reads one column after the other, and links the sentence that runs on', () => {
    const { blocks } = analyzeLayout(createInput(COLUMN_LINES));
    expect(blocks.map((block) => block.text)).toEqual(COLUMN_TEXTS);
    expect(blocks.map((block) => block.continuesPrevious)).toEqual([false, true]);
  });

  it('splits lines that cross the gutter', () => {
    const lines = FIRST_COLUMN.map((_, index) => {
      const [left, right] = [COLUMN_LINES[index], COLUMN_LINES[index + FIRST_COLUMN.length]];
      return { ...left, words: [...left.words, ...right.words] };
    });
    expect(getTexts(createInput(lines))).toEqual(COLUMN_TEXTS);
  });

  it('reads the right column first on a right-to-left page', () => {
    const [first, second] = ['ראשון', 'אחרון'].map((word) =>
      Array<string>(4).fill(`${word} `.repeat(6).trim()),
    );
    const input = createInput([...createLines(second, 290, 200), ...createLines(first, 480, 200)]);
    expect(getTexts(input)).toEqual([first.join(' '), second.join(' ')]);
  });

  it('gives each column a container, and a title above them one that spans both', () => {
    const title = createLine('A new bridge for the harbour', 190, 160, { fontSize: 16 });
    const { blocks, layout } = analyzeLayout(createInput([...COLUMN_LINES, title]));
    const [left, right] = layout?.columnGroups[0] ?? [];
    expect(blocks.slice(1).map((block) => block.geometry?.container[0])).toEqual([
      left[0],
      right[0],
    ]);
    expect(left[2]).toBeLessThan(right[0]);
    expect(blocks[0].geometry?.container[2]).toBeGreaterThan(getBoxCenter(right)[0]);
  });
});

describe('graphics', () => {
  it('ends a container at a picture beside the text', () => {
    const input = createInput(createLines(FIRST_COLUMN, 72, 200), {
      graphics: [[400, 190, 520, 260]],
    });
    expect(analyzeLayout(input).blocks[0].geometry?.container[2]).toBeLessThan(400);
  });

  it('does not list a background as a graphic to avoid', () => {
    const input = createInput(createLines(FIRST_COLUMN, 72, 200), { graphics: [[0, 0, 600, 800]] });
    expect(analyzeLayout(input).layout?.graphics).toEqual([]);
  });
});

describe('OCR results', () => {
  it.each([0, 0.02, -0.035])('finds columns at a slope of %f', (slope) => {
    expect(getTexts(imitateOcr(COLUMN_LINES, slope))).toEqual(COLUMN_TEXTS);
  });

  it('finds an unruled table on a crooked page', () => {
    const rows = [
      ['Desk', '2', '450.00'],
      ['Chair', '12', '85.50'],
      ['Lamp', '5', '19.00'],
    ];
    const lines = [
      ...createLines(FIRST_COLUMN, 100, 100),
      ...createRows(rows, [100, 300, 450], 200),
    ];
    const cells = analyzeLayout(imitateOcr(lines, 0.03)).blocks.slice(1);
    expect(cells.map(({ text, tableRef }) => [text, tableRef?.row, tableRef?.col])).toEqual(
      rows.flatMap((texts, row) => texts.map((text, col) => [text, row, col])),
    );
  });

  it('weights the confidence of a block by the length of its words', () => {
    const lines = [
      createLine('Received', 72, 200, { confidence: 90 }),
      createLine('it', 115, 200, { confidence: 40 }),
    ];
    expect(analyzeLayout(createInput(lines, { ocrSource: 'device' })).blocks[0]).toMatchObject({
      confidence: 80,
      ocrSource: 'device',
    });
  });
});

describe('any page', () => {
  const coordinate = fc.nat(30).map((step) => step * 13);
  const text = fc
    .array(
      fc.constantFrom(
        'rent',
        'Total',
        '12.50',
        '•',
        '1.',
        'שלום',
        'agree-',
        '....',
        '=',
        'T',
        '賃料',
      ),
      { minLength: 1, maxLength: 8 },
    )
    .map((words) => words.join(' '));
  const line = fc
    .tuple(
      text,
      coordinate,
      coordinate,
      fc.constantFrom(6, 10, 10, 30),
      fc.constantFrom(0, 0, 0, 0, 90, 345),
    )
    .map(([words, x, y, fontSize, angle]) => ({ ...createLine(words, x, y, { fontSize }), angle }));
  const rule = fc
    .tuple(coordinate, coordinate, fc.boolean())
    .map(([x, y, isVertical]): Box =>
      isVertical ? [x, y - 200, x + 1, y + 200] : [x - 200, y, x + 200, y + 1],
    );
  const area = fc.tuple(coordinate, coordinate).map(([x, y]): Box => [x, y, x + 90, y + 40]);
  const page = fc
    .record({
      lines: fc.array(line, { maxLength: 40, size: 'max' }),
      rules: fc.array(rule),
      fills: fc.array(area),
      graphics: fc.array(area),
      ocrSource: fc.constantFrom('native' as const, 'device' as const),
    })
    .map((parts) => createInput(parts.lines, parts));

  it('puts every word into exactly one block or marker', () => {
    const property = fc.property(page, (input) => {
      const boxes = analyzeLayout(input).blocks.flatMap(({ geometry }) => [
        ...(geometry?.lines.flatMap(({ words }) => words.map((word) => word.bbox)) ?? []),
        ...(geometry?.markerBox ? [geometry.markerBox] : []),
      ]);
      expect(boxes).toHaveLength(input.lines.flatMap(({ words }) => words).length);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('gives every block text, and a container that holds it', () => {
    const property = fc.property(page, (input) =>
      analyzeLayout(input).blocks.every(
        ({ text: blockText, bbox, geometry }) =>
          blockText !== '' && bbox && geometry && containsBox(geometry.container, bbox),
      ),
    );
    fc.assert(property, { seed: 2, numRuns: 300 });
  });
});
