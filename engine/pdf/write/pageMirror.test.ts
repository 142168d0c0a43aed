import { PDFName, type PDFPage } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import {
  addMappedFont,
  createTestPdf,
  showLines,
  showText,
} from '../../../dev/testing/handwrittenPdf';
import { mergeBoxes, type Box } from '../../../src/domain/geometry';
import { loadPdf } from '../objects/pdfFile';
import {
  findTextBox,
  getDarkestValue,
  getPixel,
  readPageCharacters,
  renderWithPoppler,
  writeTestPdf,
} from '../../../dev/testing/writtenPdf';

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const HEADING = showText('Notice', 100, 700, 'Regular', 12);
/** Red on the left and blue on the right. */
const IMAGE = 'BI /W 2 /H 1 /BPC 8 /CS /RGB /F /AHx ID ff0000 0000ff > EI';

async function writeArabic(
  content: string,
  customize?: (page: PDFPage) => void,
): Promise<Uint8Array> {
  const { bytes } = await writeTestPdf(await createTestPdf({ content, customize }), () => 'إشعار', {
    language: 'ar',
  });
  return bytes;
}

async function findArabicBox(bytes: Uint8Array): Promise<Box> {
  const letters = (await readPageCharacters(bytes)).filter(
    ({ codePoint }) => codePoint >= 0x600 && codePoint <= 0x6ff,
  );
  return mergeBoxes(letters.map(({ box }) => box));
}

describe('a change to right-to-left', () => {
  it('aligns text to the opposite margin', async () => {
    expect((await findArabicBox(await writeArabic(HEADING)))[2]).toBeCloseTo(500, -0.5);
  });

  it('keeps the page numbers of a table of contents clear of their dots', async () => {
    const rows = [
      showText(`Scope ${'.'.repeat(100)}`, 100, 600) + showText('3', 411.1, 600),
      showText(`Terms ${'.'.repeat(96)}`, 100, 586) + showText('128', 400, 586),
    ];
    const bytes = await writeArabic(rows.join(''));
    const [, , numberRight] = await findTextBox(bytes, '3');
    expect(numberRight).toBeLessThan(600 - 411);
  });

  it('puts list markers to the right of their text', async () => {
    const items = ['1.', '2.'].map(
      (marker, index) =>
        showText(marker, 100, 700 - 14 * index) + showText('Pay the rent', 116, 700 - 14 * index),
    );
    const bytes = await writeArabic(items.join(''));
    expect((await findArabicBox(bytes))[2]).toBeCloseTo(484, -0.5);
    expect((await findTextBox(bytes, '1'))[0]).toBeGreaterThan(492);
  });

  it('mirrors table columns with their widths, fills and numbers', async () => {
    const grid =
      '1 0 0 rg 100 620 100 20 re f 0 g 100 600 100 20 re 200 600 300 20 re 100 620 100 20 re 200 620 300 20 re S ';
    const cells =
      showText('Item', 104, 626) +
      showText('Amount', 204, 626) +
      showText('Rent', 104, 606) +
      showText('1,250.00', 204, 606);
    const bytes = await writeArabic(grid + cells);
    const image = await renderWithPoppler(bytes);
    expect(getPixel(image, 410, 170)).toEqual(RED);
    expect(getDarkestValue(image, [399, 185, 402, 195])).toBeLessThan(140);
    expect(getDarkestValue(image, [198, 185, 202, 195])).toBe(255);
    expect((await findTextBox(bytes, '1,250.00'))[2]).toBeCloseTo(396, -0.5);
  });

  it('keeps the digits of a column of amounts in line', async () => {
    const grid = [0, 1, 2].map(
      (row) =>
        `100 ${600 + 20 * row} 100 20 re 200 ${600 + 20 * row} 100 20 re S ${showText('Rent', 104, 606 + 20 * row)}`,
    );
    const amounts =
      showText('1250', 273.76, 646) + showText('87', 284.88, 626) + showText('364', 279.32, 606);
    const bytes = await writeArabic(grid.join('') + amounts);
    const [wide, narrow] = [await findTextBox(bytes, '1250'), await findTextBox(bytes, '87')];
    expect(narrow[2]).toBeCloseTo(wide[2], 0);
    expect(wide[0]).toBeCloseTo(305, -0.5);
  });

  it('swaps text columns', async () => {
    const createColumn = (word: string, x: number): string =>
      showLines(
        Array.from({ length: 8 }, () => `${word} column text that runs on and on and`),
        x,
        700,
      );
    const source = await createTestPdf({
      content: createColumn('first', 100) + createColumn('other', 320),
    });
    const { bytes } = await writeTestPdf(
      source,
      (text) => (text.startsWith('first') ? 'عمود 11' : 'عمود 22'),
      { language: 'ar' },
    );
    expect((await findTextBox(bytes, '11'))[0]).toBeGreaterThan(400);
    expect((await findTextBox(bytes, '22'))[2]).toBeLessThan(280);
  });

  it('moves an image without flipping it', async () => {
    const image = await renderWithPoppler(
      await writeArabic(`${HEADING} q 100 0 0 50 400 690 cm ${IMAGE} Q`),
    );
    expect([getPixel(image, 110, 85), getPixel(image, 190, 85)]).toEqual([RED, BLUE]);
  });

  it('keeps the cropping of a moved image', async () => {
    const image = await renderWithPoppler(
      await writeArabic(`${HEADING} q 400 690 30 50 re W n 100 0 0 50 400 690 cm ${IMAGE} Q`),
    );
    expect([getPixel(image, 172, 85), getPixel(image, 198, 85), getPixel(image, 160, 85)]).toEqual([
      RED,
      RED,
      [255, 255, 255],
    ]);
  });

  it('moves a drawing without flipping it', async () => {
    const image = await renderWithPoppler(
      await writeArabic(
        `${HEADING} 1 0 0 rg 400 600 m 400 660 l 460 660 l 420 640 420 640 400 600 c f`,
      ),
    );
    expect([getPixel(image, 143, 190), getPixel(image, 197, 190)]).toEqual([RED, [255, 255, 255]]);
  });

  it('turns an arrow with the boxes that it connects', async () => {
    const image = await renderWithPoppler(
      await writeArabic(`${HEADING} 1 0 0 rg 400 600 m 420 610 l 400 620 l f`),
    );
    expect([getPixel(image, 198, 183), getPixel(image, 182, 183)]).toEqual([RED, [255, 255, 255]]);
  });

  it('keeps the axis labels of a plot in their order', async () => {
    const plot = '100 550 m 100 400 l 300 400 l S 110 410 m 170 450 l 230 440 l 290 540 l S ';
    const bytes = await writeArabic(
      HEADING + plot + showText('2021', 100, 388) + showText('2024', 280, 388),
    );
    expect(
      (await findTextBox(bytes, '2024'))[0] - (await findTextBox(bytes, '2021'))[0],
    ).toBeCloseTo(180, 0);
  });

  it('moves a code made of rectangles without flipping it', async () => {
    const tiles = Array.from(
      { length: 40 },
      (_, index) => `${400 + 4 * (index % 2) + (index === 0 ? 8 : 0)} ${600 + 2 * index} 4 4 re`,
    );
    const image = await renderWithPoppler(
      await writeArabic(`${HEADING} 1 0 0 rg ${tiles.join(' ')} f`),
    );
    expect([getPixel(image, 190, 150), getPixel(image, 198, 150)].map((pixel) => pixel[1])).toEqual(
      [0, 255],
    );
  });

  it('moves a gradient with the shape that it fills', async () => {
    const bytes = await writeArabic(
      `${HEADING} /Pattern cs /Fade scn 50 400 100 50 re f`,
      ({ node }) => {
        const shading = {
          ShadingType: 2,
          ColorSpace: 'DeviceRGB',
          Coords: [50, 0, 150, 0],
          Function: { FunctionType: 2, Domain: [0, 1], C0: [1, 0, 0], C1: [1, 0, 0], N: 1 },
        };
        node
          .normalizedEntries()
          .Resources.set(
            PDFName.of('Pattern'),
            node.context.obj({ Fade: { PatternType: 2, Shading: shading } }),
          );
      },
    );
    expect(getPixel(await renderWithPoppler(bytes), 500, 375)).toEqual(RED);
  });

  it('mirrors text over a plain full-page image', async () => {
    const backdrop = 'q 600 0 0 800 0 0 cm BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID f0 > EI Q ';
    const paragraph = showLines(
      Array.from({ length: 12 }, () => 'the tenant pays the rent on the first day of each'),
      100,
      700,
    );
    expect((await findArabicBox(await writeArabic(backdrop + paragraph)))[2]).toBeCloseTo(
      500,
      -0.5,
    );
  });

  it('keeps a label on its part of a picture', async () => {
    const bytes = await writeArabic(
      `${showText('12', 50, 100)} q 200 0 0 200 50 550 cm ${IMAGE} Q ${showText('Notice', 60, 700)}`,
    );
    expect((await findArabicBox(bytes))[2]).toBeLessThan(450);
  });

  it('moves a form field with its label', async () => {
    const bytes = await writeArabic(HEADING, (page) => {
      page.doc
        .getForm()
        .createTextField('name')
        .addToPage(page, { x: 150, y: 695, width: 200, height: 18, borderWidth: 0 });
    });
    const [widget] = (await loadPdf(bytes)).getForm().getTextField('name').acroField.getWidgets();
    expect(widget.getRectangle()).toMatchObject({ x: 250, y: 695, width: 200 });
  });
});

describe('a change to left-to-right', () => {
  it('aligns text to the left margin', async () => {
    const source = await createTestPdf({
      content: showText('dcba', 470, 700, 'Mapped', 12),
      customize: (page) => addMappedFont(page, { a: 'ש', b: 'ל', c: 'ו', d: 'ם' }),
    });
    const { bytes } = await writeTestPdf(source, () => 'Hello', { language: 'en' });
    expect((await findTextBox(bytes, 'Hello'))[0]).toBeCloseTo(105, -0.7);
  });
});
