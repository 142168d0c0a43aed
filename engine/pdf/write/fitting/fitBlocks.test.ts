import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestPdf, showLines, showText } from '../../../../dev/testing/handwrittenPdf';
import { intersectsBox, mergeBoxes, padBox } from '../../../../src/domain/geometry';
import { containsBox } from '../../../layout/boxes';
import { loadPdf } from '../../objects/pdfFile';
import { listAnnotations } from '../annotations';
import { describePage } from '../sourcePage';
import {
  extractWithPoppler,
  findCharacters,
  findTextBox,
  readPageCharacters,
  writeTestPdf,
} from '../../../../dev/testing/writtenPdf';

const SENTENCE =
  'the tenant pays the rent on the first day of each month and keeps the flat in order';
const PARAGRAPH = [SENTENCE, SENTENCE, 'until the lease ends.'];

/** Two rows of two cells, each 100 by 16 points, from (100, 168) to (300, 200) on the display. */
function createTable(fontSize: number): string {
  const grid = '100 600 100 16 re 200 600 100 16 re 100 616 100 16 re 200 616 100 16 re S ';
  const cells: [string, number, number][] = [
    ['Item', 104, 620],
    ['Due', 204, 620],
    ['Rent', 104, 604],
    ['Monthly', 204, 604],
  ];
  return grid + cells.map(([text, x, y]) => showText(text, x, y, 'Regular', fontSize)).join('');
}

function createWords(count: number, word = 'Wort'): string {
  return Array.from({ length: count }, () => word).join(' ');
}

describe('fitting', () => {
  it('uses the free width before wrapping or scaling', async () => {
    const source = await createTestPdf({
      content: showText('Note', 100, 700) + showLines(PARAGRAPH, 100, 600),
    });
    const { bytes, report } = await writeTestPdf(source, (text) =>
      text === 'Note' ? `${createWords(8)} Ende` : null,
    );
    expect(report[0].outcome).toBe('fitted');
    expect((await findCharacters(bytes, 'Ende'))[0].origin[1]).toBeCloseTo(100);
  });

  it('shortens a blank to keep a longer label on its line', async () => {
    const blank = '_'.repeat(60);
    const source = await createTestPdf({ content: showText(`Name ${blank} Date`, 100, 700) });
    const { bytes, report } = await writeTestPdf(
      source,
      () => `Name des Antragstellers ${blank} Datum`,
    );
    expect(report[0].outcome).toBe('fitted');
    expect((await findCharacters(bytes, 'Datum'))[0].origin[1]).toBeCloseTo(100);
  });

  it('lengthens a blank to keep the text after a shorter label in position', async () => {
    const blank = '_'.repeat(70);
    const source = await createTestPdf({
      content: showText(`Name of applicant ${blank} Date`, 100, 700),
    });
    const { bytes } = await writeTestPdf(source, () => `Name ${blank} Date`);
    const [before, after] = [await findTextBox(source, 'Date'), await findTextBox(bytes, 'Date')];
    expect(Math.abs(after[2] - before[2])).toBeLessThan(6);
  });

  it('pushes the next paragraph down instead of scaling', async () => {
    const source = await createTestPdf({
      content: showLines(PARAGRAPH, 100, 700) + showLines(PARAGRAPH, 100, 650),
    });
    const { bytes, report } = await writeTestPdf(source, (_, { anchor }) =>
      anchor === 'b0' ? `${createWords(120)} Ende` : 'Zweiter',
    );
    expect(report.map(({ outcome }) => outcome)).toEqual(['fitted', 'fitted']);
    expect((await findTextBox(bytes, 'Zweiter'))[1]).toBeGreaterThan(
      (await findTextBox(bytes, 'Ende'))[3] + 8,
    );
  });

  it('keeps a label level with its value', async () => {
    const content =
      showLines(PARAGRAPH, 100, 700) + showText('Total', 100, 650) + showText('1,250.00', 400, 650);
    const { bytes } = await writeTestPdf(await createTestPdf({ content }), (text) =>
      text === 'Total' ? 'Summe' : createWords(70),
    );
    expect((await findCharacters(bytes, 'Summe'))[0].origin[1]).toBeCloseTo(150);
  });

  it('stays above the footer', async () => {
    const content =
      showLines(PARAGRAPH, 100, 700) + showLines(PARAGRAPH, 100, 130) + showText('7', 540, 70);
    const { bytes } = await writeTestPdf(await createTestPdf({ content }), (_, { anchor }) =>
      anchor === 'b1' ? `${createWords(120)} Ende` : null,
    );
    expect((await findTextBox(bytes, 'Ende'))[3]).toBeLessThan(724);
  });

  it('gives blocks of one style one scale', async () => {
    const { report } = await writeTestPdf(
      await createTestPdf({ content: createTable(10) }),
      (text) => (text === 'Rent' ? 'Monatliche Kaltmiete netto' : 'Kurz'),
    );
    expect(new Set(report.map(({ outcome, scale }) => `${outcome} ${scale}`)).size).toBe(1);
    expect(report[0].outcome).toBe('scaled');
  });

  it.each([
    [10, 7],
    [7, 6],
    [5, 5],
  ])('sets %i pt text no smaller than %i pt', async (sourceSize, expectedSize) => {
    const { bytes } = await writeTestPdf(
      await createTestPdf({ content: createTable(sourceSize) }),
      () => createWords(60),
    );
    expect((await findCharacters(bytes, 'Wort'))[0].textObject.fontSize).toBeCloseTo(expectedSize);
  });

  it('extends a label over an empty cell of its row', async () => {
    const content = [
      showText('Rent', 100, 700) + showText('Flat', 150, 700) + showText('450', 300, 700),
      showText('Fees', 100, 688) + showText('85', 300, 688),
      showText('Keys', 100, 676) + showText('Door', 150, 676) + showText('19', 300, 676),
    ].join('');
    const { report } = await writeTestPdf(await createTestPdf({ content }), (text) =>
      text === 'Fees' ? 'Gebühren und Nebenkosten' : 'Kurz',
    );
    expect(new Set(report.map(({ outcome }) => outcome))).toEqual(new Set(['fitted', 'kept']));
  });

  it('condenses small print that would otherwise break inside a number', async () => {
    const number = '1234567890'.repeat(3);
    const { bytes } = await writeTestPdf(
      await createTestPdf({ content: createTable(6) }),
      (text) => (text === 'Rent' ? number : null),
    );
    const baselines = (await findCharacters(bytes, number)).map(({ origin }) => origin[1]);
    expect(new Set(baselines).size).toBe(1);
  });

  it('reports condensed text as scaled', async () => {
    const { report } = await writeTestPdf(
      await createTestPdf({ content: createTable(6) }),
      (text) => (text === 'Rent' ? '1234567890'.repeat(3) : null),
    );
    expect(report[2]).toMatchObject({ outcome: 'scaled', scale: 0.9 });
  });

  it('does not condense text that is already scaled to 70%', async () => {
    const { report } = await writeTestPdf(
      await createTestPdf({ content: createTable(10) }),
      (text) => (text === 'Rent' ? '1234567890123'.repeat(2) : null),
    );
    expect(report[2].scale).toBe(0.7);
  });

  it('continues what does not fit on an appended page, behind a linked marker', async () => {
    const words = Array.from({ length: 30 }, (_, index) => `Wort${index}x`);
    const { bytes, report } = await writeTestPdf(
      await createTestPdf({ content: createTable(10) }),
      (text) => (text === 'Rent' ? words.join(' ') : null),
    );
    const [firstPage, appendedPage] = extractWithPoppler(bytes).split('\f');
    expect(report[2]).toMatchObject({ outcome: 'overflowed', scale: 0.7 });
    expect(firstPage).toContain('…[1]');
    expect(appendedPage).toMatch(/Fortsetzung von Seite 1\s+\[1\]/);
    expect((firstPage + appendedPage).match(/Wort\d+x/g)).toEqual(words);
    expect(listAnnotations(describePage((await loadPdf(bytes)).getPage(0)))).toHaveLength(1);
  });

  it('does not shrink other cells for one that overflows anyway', async () => {
    const { report } = await writeTestPdf(
      await createTestPdf({ content: createTable(10) }),
      (text) => (text === 'Rent' ? createWords(60) : 'Kurz'),
    );
    expect(report.map(({ outcome }) => outcome)).toEqual([
      'fitted',
      'fitted',
      'overflowed',
      'fitted',
    ]);
  });

  it('keeps translations of any length inside their cells', async () => {
    const source = await createTestPdf({ content: createTable(10) });
    const lengths = fc.array(fc.integer({ min: 1, max: 25 }), { minLength: 4, maxLength: 4 });
    const property = fc.asyncProperty(lengths, async (wordCounts) => {
      const words = ['aaaa', 'bbbbbb', 'cc', 'ddddddddd'];
      const { bytes } = await writeTestPdf(source, (_, { anchor }) =>
        createWords(wordCounts[Number(anchor[1])], words[Number(anchor[1])]),
      );
      const characters = await readPageCharacters(bytes);
      words.forEach((word, index) => {
        const [left, top] = [100 + 100 * (index % 2), 168 + 16 * (index >> 1)];
        const boxes = characters
          .filter(({ codePoint }) => codePoint === word.charCodeAt(0))
          .map(({ box }) => box);
        expect(containsBox([left, top, left + 100, top + 16], mergeBoxes(boxes))).toBe(true);
      });
    });
    await fc.assert(property, { seed: 5, numRuns: 25 });
  });

  it('never overlaps scattered blocks', async () => {
    const block = fc.record({
      offset: fc.integer({ min: 0, max: 60 }),
      wordCount: fc.integer({ min: 1, max: 30 }),
      isPresent: fc.boolean(),
    });
    const property = fc.asyncProperty(
      fc.array(block, { minLength: 12, maxLength: 12 }),
      async (blocks) => {
        const content = blocks.map(({ offset, isPresent }, index) =>
          isPresent
            ? showText(
                'Label text',
                60 + 170 * (index % 3) + offset,
                700 - 26 * Math.floor(index / 3) - offset / 8,
              )
            : '',
        );
        const letters = 'abcdefghijkl';
        const { bytes } = await writeTestPdf(
          await createTestPdf({ content: content.join('') }),
          (_, { anchor }) => {
            const index = Number(anchor.slice(1));
            return createWords(blocks[index].wordCount, letters[index].repeat(5));
          },
        );
        const characters = (await readPageCharacters(bytes)).filter(({ codePoint }) =>
          letters.includes(String.fromCharCode(codePoint)),
        );
        const hasOverlap = characters.some((first) =>
          characters.some(
            (second) =>
              first.codePoint < second.codePoint &&
              intersectsBox(padBox(first.box, 0.1), second.box),
          ),
        );
        expect(hasOverlap).toBe(false);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 40 });
  });
});
