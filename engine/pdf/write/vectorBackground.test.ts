import { PDFName, type PDFPage } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import {
  addLayers,
  createTestPdf,
  readAllPages,
  showText,
} from '../../../dev/testing/handwrittenPdf';
import { containsBox } from '../../layout/boxes';
import { padBox } from '../../../src/domain/geometry';
import { loadPdf } from '../objects/pdfFile';
import { listAnnotations } from './annotations';
import { describePage } from './sourcePage';
import { countChangedPixels } from '../../../dev/testing/changedPixels';
import {
  dumpObjects,
  extractWithPdfium,
  extractWithPoppler,
  findCharacters,
  findTextBox,
  getDarkestValue,
  getPixel,
  renderWithPoppler,
  writeTestPdf,
  addLink,
} from '../../../dev/testing/writtenPdf';

const NOTICE = showText('Notice', 100, 600, 'Regular', 12);
const DRAFT = showText('Draft', 100, 400);

function translateNotice(text: string): string | null {
  return text === 'Notice' ? 'Hinweis' : null;
}

function addForm(page: PDFPage, content: string): void {
  const { context } = page.doc;
  const Font = page.node.normalizedEntries().Font;
  const form = context.stream(content, {
    Subtype: 'Form',
    BBox: [0, 0, 600, 800],
    Resources: { Font },
  });
  page.node.setXObject(PDFName.of('Form'), context.register(form));
}

describe('source text', () => {
  it.each([
    ['a string', NOTICE],
    ['a kerned array', 'BT /Regular 12 Tf 100 600 Td [(No) 20 (ti) -15 (ce)] TJ ET'],
    ['the next-line operator', "BT /Regular 12 Tf 14 TL 100 614 Td (Notice) ' ET"],
    [
      'scaled and spaced text',
      'q 2 0 0 2 0 0 cm BT /Regular 6 Tf 150 Tz .3 Tc 50 300 Td (Notice) Tj ET Q',
    ],
    ['text with replacement text', `/Span <</ActualText (Notice)>> BDC ${NOTICE} EMC`],
    ['a stream with unbalanced states', `Q q q 1 0 0 1 5 5 cm ${NOTICE}`],
  ])('leaves the file when drawn as %s', async (_, content) => {
    const { bytes } = await writeTestPdf(await createTestPdf({ content }), translateNotice);
    expect(extractWithPoppler(bytes).trim()).toBe('Hinweis');
    expect(await dumpObjects(bytes)).not.toContain('Notice');
  });

  it('leaves the file when drawn in a form', async () => {
    const source = await createTestPdf({
      content: '/Form Do',
      customize: (page) => addForm(page, NOTICE),
    });
    const { bytes } = await writeTestPdf(source, translateNotice);
    expect(await dumpObjects(bytes)).not.toContain('Notice');
  });

  it('stays on an unselected page that shares the form', async () => {
    const document = await loadPdf(
      await createTestPdf({ content: '/Form Do', customize: (page) => addForm(page, NOTICE) }),
    );
    const sharedEntries = document.getPage(0).node.entries();
    const secondPage = document.addPage();
    for (const [key, value] of sharedEntries) secondPage.node.set(key, value);
    const source = await document.save();
    const pages = (await readAllPages(source)).slice(0, 1);
    const { bytes } = await writeTestPdf(source, translateNotice, { pages });
    expect(extractWithPoppler(bytes).split(/\s+/).filter(Boolean)).toEqual(['Hinweis', 'Notice']);
  });

  it('keeps an untranslated part of the same operator in position', async () => {
    const source = await createTestPdf({
      content: 'BT /Regular 12 Tf 100 600 Td [(Notice) -20000 (1,250)] TJ (.00) Tj ET',
    });
    const { bytes } = await writeTestPdf(source, translateNotice);
    const [before, after] = [
      await findTextBox(source, '1,250.00'),
      await findTextBox(bytes, '1,250.00'),
    ];
    after.forEach((edge, index) => expect(edge).toBeCloseTo(before[index], 2));
  });

  it('does not spread a fill that was clipped to its outlines', async () => {
    const content = 'q BT 7 Tr /Regular 12 Tf 100 600 Td (Notice) Tj ET 0 0 600 400 re f Q';
    const pages = await readAllPages(await createTestPdf({ content: NOTICE }));
    const { bytes } = await writeTestPdf(await createTestPdf({ content }), translateNotice, {
      pages,
    });
    expect(getDarkestValue(await renderWithPoppler(bytes), [0, 400, 600, 800])).toBe(255);
  });

  it('keeps a diagonal watermark that crosses it', async () => {
    const pages = await readAllPages(await createTestPdf({ content: NOTICE }));
    const watermark = 'BT /Bold 40 Tf .7 .7 -.7 .7 80 540 Tm (DRAFT) Tj ET';
    const { bytes } = await writeTestPdf(
      await createTestPdf({ content: NOTICE + watermark }),
      translateNotice,
      { pages },
    );
    expect(await findCharacters(bytes, 'DRAFT')).toHaveLength(5);
  });
});

describe('a page whose direction stays', () => {
  it('changes no pixel outside the text', async () => {
    const drawing =
      '0.2 0.4 0.9 rg 80 500 300 150 re f 1 0 0 RG 60 300 m 200 700 400 100 500 620 c S 0 g ';
    const source = await createTestPdf({ content: drawing + NOTICE + showText('42', 300, 200) });
    const { bytes } = await writeTestPdf(source, translateNotice);
    const textBoxes = [await findTextBox(source, 'Notice'), await findTextBox(bytes, 'Hinweis')];
    expect(
      countChangedPixels(
        await renderWithPoppler(source),
        await renderWithPoppler(bytes),
        textBoxes,
      ),
    ).toBe(0);
  });

  it('keeps the size, color and baseline of the text', async () => {
    const { bytes } = await writeTestPdf(
      await createTestPdf({ content: `1 0 0 rg ${NOTICE}` }),
      translateNotice,
    );
    const [{ textObject, origin }] = await findCharacters(bytes, 'Hinweis');
    expect(textObject).toMatchObject({ fontSize: 12, color: '#ff0000' });
    expect(origin.map(Math.round)).toEqual([100, 200]);
  });

  it('moves a link and its underline to the translated words', async () => {
    const content = `${showText('Read the terms', 100, 600)} 143 598 25.5 .5 re f`;
    const source = await createTestPdf({
      content,
      customize: (page) => addLink(page, [143, 597, 169, 609]),
    });
    const { bytes } = await writeTestPdf(source, () => '<g1>Regeln</g1> lesen');
    const [link] = listAnnotations(describePage((await loadPdf(bytes)).getPage(0)));
    expect(containsBox(padBox(link.box, 0.5), await findTextBox(bytes, 'Regeln'))).toBe(true);
    expect(link.box[2]).toBeLessThan(135);
    const image = await renderWithPoppler(bytes);
    expect(getDarkestValue(image, [102, 201, 110, 203])).toBeLessThan(200);
    expect(getDarkestValue(image, [145, 201, 168, 203])).toBe(255);
  });

  it('moves an unstyled internal link to the number that it covers', async () => {
    const source = await createTestPdf({
      content: showText('See [12] for 2 cases', 100, 600),
      customize({ node }) {
        const link = node.context.obj({
          Subtype: 'Link',
          Rect: [123, 597, 135, 609],
          Dest: 'cite',
        });
        node.addAnnot(node.context.register(link));
      },
    });
    const { bytes } = await writeTestPdf(source, () => 'Alle 120 Beispiele stehen in [12] unten');
    const [{ box }] = listAnnotations(describePage((await loadPdf(bytes)).getPage(0)));
    expect(containsBox(padBox(await findTextBox(bytes, '[12]'), 2), box)).toBe(true);
  });

  it('moves a highlight to the translated words', async () => {
    const source = await createTestPdf({
      content: `1 1 0 rg 143.5 597 25.5 12 re f 0 g ${showText('Read the terms', 100, 600)}`,
    });
    const image = await renderWithPoppler(
      (await writeTestPdf(source, () => '<g1>nur</g1> lesen')).bytes,
    );
    expect([getPixel(image, 105, 192), getPixel(image, 160, 192)]).toEqual([
      [255, 255, 0],
      [255, 255, 255],
    ]);
  });

  it('keeps the opacity of a watermark', async () => {
    const source = await createTestPdf({
      content: `/Faint gs ${NOTICE}`,
      customize: ({ node }) =>
        node.setExtGState(PDFName.of('Faint'), node.context.obj({ ca: 0.2 })),
    });
    const [{ textObject }] = await findCharacters(
      (await writeTestPdf(source, translateNotice)).bytes,
      'Hinweis',
    );
    expect(textObject.opacity).toBeCloseTo(0.2);
  });

  it('draws an opaque translation over text that a hidden layer overlaps', async () => {
    const source = await createTestPdf({
      content: `${NOTICE} /OC /Hidden BDC ${showText('Avis', 101, 600)} EMC`,
      customize: addLayers,
    });
    const { bytes } = await writeTestPdf(source, translateNotice);
    expect((await findCharacters(bytes, 'Hinweis'))[0].textObject.opacity).toBe(1);
  });

  it('keeps a translation clear of a shape in a spot color', async () => {
    const source = await createTestPdf({
      content: `${NOTICE} /Spot cs 1 scn 50 570 500 20 re f`,
      customize({ node }) {
        const tint = { FunctionType: 2, Domain: [0, 1], C0: [1], C1: [0], N: 1 };
        const spaces = node.context.obj({ Spot: ['Separation', 'Black', 'DeviceGray', tint] });
        node.normalizedEntries().Resources.set(PDFName.of('ColorSpace'), spaces);
      },
    });
    const { bytes } = await writeTestPdf(source, () => `${'Hinweis '.repeat(17)}Ende`);
    expect((await findTextBox(bytes, 'Ende'))[3]).toBeLessThan(210);
  });

  it.each([
    ['on a hidden layer', `/OC /Hidden BDC ${DRAFT} EMC`],
    ['under a black box', `${DRAFT} 90 390 100 30 re f`],
    ['that is clipped away', `q 0 0 10 10 re W n ${DRAFT} Q`],
    ['that is not painted', `q 3 Tr ${DRAFT} Q`],
  ])('loses source text %s', async (_, content) => {
    const source = await createTestPdf({ content: NOTICE + content, customize: addLayers });
    const { bytes } = await writeTestPdf(source, translateNotice);
    expect(await extractWithPdfium(bytes)).toBe('Hinweis');
  });

  it('keeps the color of a list marker', async () => {
    const items = [600, 586].map(
      (y) => `1 0 0 rg ${showText('\\225', 100, y)} 0 g ${showText('Notice', 112, y)}`,
    );
    const { bytes } = await writeTestPdf(
      await createTestPdf({ content: items.join('') }),
      translateNotice,
    );
    expect((await findCharacters(bytes, '•'))[0].textObject.color).toBe('#ff0000');
  });

  it('refills the dots that lead to a page number', async () => {
    const content = showText(`Notice ${'. '.repeat(50)}`, 100, 600) + showText('12', 412, 600);
    const { bytes } = await writeTestPdf(await createTestPdf({ content }), translateNotice);
    expect(extractWithPoppler(bytes).replace(/\s/g, '')).toMatch(/^Hinweis\.{40,}12$/);
  });
});
