import { degrees, PDFName, PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import {
  addLayers,
  addMappedFont,
  readTestPage,
  showLines,
  showText,
  type TestPage,
} from '../../../dev/testing/handwrittenPdf';
import { getBoxCenter } from '../../../src/domain/geometry';
import { formatMarkup } from '../../../src/domain/markup';

async function readTexts(page: TestPage): Promise<string[]> {
  return (await readTestPage(page)).blocks.map((block) => block.text);
}

function readMapped(content: string, mapping: Record<string, string>): Promise<string[]> {
  return readTexts({ content, customize: (page) => addMappedFont(page, mapping) });
}

const HEBREW = { A: 'ש', B: 'ל', C: 'ו', D: 'ם' };

describe('text', () => {
  it('orders words by position, not by the order in which they are drawn', async () => {
    const content = showText('world', 98, 600) + showText('Hello', 72, 600);
    expect(await readTexts({ content })).toEqual(['Hello world']);
  });

  it('does not take letter spacing for spaces', async () => {
    expect(await readTexts({ content: `2.5 Tc ${showText('ANNUAL REPORT', 72, 600)}` })).toEqual([
      'ANNUAL REPORT',
    ]);
  });

  it('reads text that is drawn twice for boldness once', async () => {
    const content = showText('Notice', 72, 600) + showText('Notice', 72.3, 600);
    expect(await readTexts({ content })).toEqual(['Notice']);
  });

  it.each([
    ['invisible text', `3 Tr ${showText('Hidden', 72, 500)}`],
    ['text outside the page', showText('Outside', 700, 600)],
    ['text under a black box', `${showText('the witness', 120, 600)}119 596 60 13 re f`],
    ['text that is clipped away', `q 0 0 600 100 re W n ${showText('Overflow', 72, 500)}Q`],
  ])('leaves out %s', async (_, hiddenContent) => {
    const content = showText('Signed by', 72, 600) + hiddenContent;
    expect(await readTexts({ content })).toEqual(['Signed by']);
  });

  it('leaves out the text of a hidden layer', async () => {
    const content = `/OC /Hidden BDC ${showText('Draft', 72, 700)} EMC /OC /Shown BDC ${showText('Final', 72, 600)} EMC`;
    expect(await readTexts({ content, customize: addLayers })).toEqual(['Final']);
  });

  it('keeps text under a translucent highlight', async () => {
    const texts = await readTexts({
      content: `${showText('Important', 72, 600)}/Highlight gs 1 1 0 rg 70 596 60 13 re f`,
      customize: ({ doc, node }) =>
        node.setExtGState(PDFName.of('Highlight'), doc.context.obj({ BM: 'Multiply' })),
    });
    expect(texts).toEqual(['Important']);
  });

  it('expands ligatures and keeps code points above U+FFFF', async () => {
    expect(await readMapped(showText('Xnal Y', 72, 600, 'Mapped'), { X: 'ﬁ', Y: '𠮷' })).toEqual([
      'final 𠮷',
    ]);
  });

  it('takes the text of a cluster from ActualText', async () => {
    const cluster = `/Span <</ActualText <FEFF0915093F>>> BDC ${showText('f', 72, 600)}${showText('k', 75, 600)}EMC `;
    const { blocks } = await readTestPage({ content: cluster });
    expect(blocks.map((block) => block.text)).toEqual(['कि']);
    expect(blocks[0].bbox?.[2]).toBeGreaterThan(79);
  });

  it('reads vertical Japanese from the right column to the left', async () => {
    const showColumn = (codes: string, x: number): string =>
      [...codes].map((code, index) => showText(code, x, 600 - 10 * index, 'Mapped')).join('');
    const mapping = { A: '賃', B: '料', C: 'を', D: '支', E: '払', F: 'う', G: 'こ', H: 'と' };
    const texts = await readMapped(showColumn('ABCD', 300) + showColumn('EFGH', 286), mapping);
    expect(texts.join('')).toBe('賃料を支払うこと');
  });
});

describe('right-to-left text', () => {
  it('keeps a code point above U+FFFF between its letters', async () => {
    const content = showText('DCBXDCBA', 400, 600, 'Mapped');
    expect(await readMapped(content, { ...HEBREW, X: '😀' })).toEqual(['שלום😀לום']);
  });

  it.each([
    ['a date', '12/03/2024 DCBA', 'שלום 12/03/2024'],
    ['a Latin name', 'DCBA acme ltd DCBA DCBA', 'שלום שלום acme ltd שלום'],
    ['a phone number', '+49 30 1234567 DCBA', 'שלום +49 30 1234567'],
    ['brackets', '.\\(DCBA\\) DCBA', 'שלום (שלום).'],
    ['brackets that the producer mirrored', '.\\)DCBA\\( DCBA', 'שלום (שלום).'],
  ])('is in logical order with %s', async (_, visual, expected) => {
    expect(await readMapped(showText(visual, 300, 600, 'Mapped'), HEBREW)).toEqual([expected]);
  });

  it.each([
    ['presentation forms', { A: '\ufeb3', B: '\ufefc', C: '\ufee1' }],
    ['a spelled-out ligature', { A: 'س', B: 'لا', C: 'م' }],
  ])('has plain letters for %s', async (_, mapping) => {
    expect(await readMapped(showText('CBA', 300, 600, 'Mapped'), mapping)).toEqual(['سلام']);
  });
});

describe('style', () => {
  it('gives the size, weight and color of a block', async () => {
    const content = `1 0 0 rg BT /Bold 1 Tf 18 0 0 18 72 600 Tm (Warning) Tj ET`;
    const { blocks } = await readTestPage({ content });
    expect(blocks[0].style).toMatchObject({ fontSize: 18, bold: true, color: '#ff0000' });
  });

  it('turns bold, italic and superscript spans into inline codes', async () => {
    const content =
      'BT /Regular 10 Tf 72 600 Td (Pay ) Tj /Bold 10 Tf (in full) Tj /Regular 10 Tf ( by ) Tj ' +
      '/Italic 10 Tf (Friday) Tj /Regular 7 Tf 4 Ts (2) Tj ET';
    const [block] = (await readTestPage({ content })).blocks;
    expect(formatMarkup(block)).toBe('Pay <g1>in full</g1> by <g2>Friday</g2><g3>2</g3>');
    expect(block.codes.map((code) => code.style)).toEqual([
      { bold: true },
      { italic: true },
      { superscript: true },
    ]);
  });

  it('turns a link into an inline code', async () => {
    const { blocks } = await readTestPage({
      content: showText('See the', 72, 600) + showText('terms', 110, 600),
      customize({ doc: { context }, node }) {
        const action = { S: 'URI', URI: PDFString.of('https://example.com/') };
        node.addAnnot(
          context.register(context.obj({ Subtype: 'Link', Rect: [109, 596, 137, 610], A: action })),
        );
      },
    });
    expect(formatMarkup(blocks[0])).toBe('See the <g1>terms</g1>');
    expect(blocks[0].codes[0].style).toEqual({ linkUrl: 'https://example.com/' });
  });

  it.each([
    ['code', 'total = add\\(1, 2\\);', false],
    ['prose', 'Thank you for your letter.', true],
  ])('decides whether %s in a monospace font is translatable', async (_, text, expected) => {
    const { blocks } = await readTestPage({ content: showText(text, 72, 600, 'Mono') });
    expect(blocks[0].isTranslatable).toBe(expected);
  });
});

describe('geometry', () => {
  it.each([
    [0, [83, 96.5]],
    [90, [503.5, 83]],
    [180, [317, 503.5]],
    [270, [96.5, 317]],
  ])('follows an offset crop box on a page rotated by %i degrees', async (rotation, expected) => {
    const { blocks } = await readTestPage({
      content: showText('Hello', 172, 600),
      customize(page) {
        page.setCropBox(100, 100, 400, 600);
        page.setRotation(degrees(rotation));
      },
    });
    const center = getBoxCenter(blocks[0].bbox ?? [0, 0, 0, 0]);
    expect(blocks[0]).toMatchObject({ text: 'Hello', geometry: { angle: rotation } });
    expect(Math.hypot(center[0] - expected[0], center[1] - expected[1])).toBeLessThan(1);
  });

  it('reads tilted text as a block of its own, with its angle', async () => {
    const stamp =
      'BT /Regular 10 Tf 0.966 0.259 -0.259 0.966 72 590 Tm [(Paid) -300 (in full)] TJ ET';
    const { blocks } = await readTestPage({
      content: showText('An invoice for three desks', 72, 600) + stamp,
    });
    expect(blocks.map((block) => [block.text, block.geometry?.angle])).toEqual([
      ['An invoice for three desks', 0],
      ['Paid in full', 345],
    ]);
  });

  it('finds a sideways table from stroked rectangles', async () => {
    const cells = ['Item', 'Price', 'Desk', '450'].map((text, index) => {
      const [x, y] = [100 + 100 * (index % 2), -200 - 20 * Math.floor(index / 2)];
      return `${x} ${y} 100 20 re S ${showText(text, x + 4, y + 6)}`;
    });
    const { blocks } = await readTestPage({ content: `0 1 -1 0 0 0 cm ${cells.join('')}` });
    expect(blocks.map(({ text, tableRef }) => [text, tableRef?.row, tableRef?.col])).toEqual([
      ['Item', 0, 0],
      ['Price', 0, 1],
      ['Desk', 1, 0],
      ['450', 1, 1],
    ]);
  });

  it('ends the container of a label at its form field', async () => {
    const { blocks } = await readTestPage({
      content: showLines(['Name'], 72, 600),
      customize: (page) =>
        page.doc
          .getForm()
          .createTextField('name')
          .addToPage(page, { x: 150, y: 595, width: 200, height: 16 }),
    });
    expect(blocks[0].geometry?.container[2]).toBeLessThan(150);
  });
});
