import fc from 'fast-check';
import { degrees, PDFName, PDFRawStream, PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { nodeRuntime, silentCallContext } from '../../../dev/node/nodeRuntime';
import {
  addMappedFont,
  createTestPdf,
  readAllPages,
  showText,
} from '../../../dev/testing/handwrittenPdf';
import { containsBox } from '../../layout/boxes';
import { padBox } from '../../../src/domain/geometry';
import { loadPdf } from '../objects/pdfFile';
import { withPdfiumDocument } from '../read/pdfiumDocument';
import { renderPage } from '../read/renderPage';
import { listAnnotations } from './annotations';
import { renderTranslatedPage } from './renderTranslatedPage';
import { describePage } from './sourcePage';
import {
  createTranslatedPages,
  dumpObjects,
  extractWithPoppler,
  findCharacters,
  findTextBox,
  writeTestPdf,
  addLink,
} from '../../../dev/testing/writtenPdf';
import { writePdf } from './writePdf';

const NOTICE = showText('Notice', 100, 600, 'Regular', 12);

function translateNotice(text: string): string | null {
  return text === 'Notice' ? 'Hinweis' : null;
}

describe('orientation', () => {
  it.each([90, 180, 270])(
    'follows a page rotated by %i degrees with an offset crop box',
    async (angle) => {
      const source = await createTestPdf({
        content: NOTICE,
        customize(page) {
          page.setRotation(degrees(angle));
          page.setCropBox(40, 70, 500, 650);
        },
      });
      const [expected] = await findCharacters(source, 'Notice');
      const [actual] = await findCharacters(
        (await writeTestPdf(source, translateNotice)).bytes,
        'Hinweis',
      );
      expect(actual.textObject.angle).toBe(angle);
      expect(actual.origin.map(Math.round)).toEqual(expected.origin.map(Math.round));
    },
  );

  it('removes vertical Chinese that is drawn glyph by glyph', async () => {
    const source = await createTestPdf({
      content: [...'abcde']
        .map((code, index) => showText(code, 300, 600 - 12 * index, 'Mapped', 12))
        .join(''),
      customize: (page) => addMappedFont(page, { a: '合', b: '同', c: '条', d: '款', e: '文' }),
    });
    expect(extractWithPoppler((await writeTestPdf(source, () => 'Vertrag')).bytes).trim()).toBe(
      'Vertrag',
    );
  });

  it('translates text tilted by 15 degrees at the same tilt', async () => {
    const source = await createTestPdf({
      content: 'BT /Regular 12 Tf .9659 .2588 -.2588 .9659 100 600 Tm (Notice) Tj ET',
    });
    const { bytes } = await writeTestPdf(source, () => 'Info');
    const [{ textObject, origin }] = await findCharacters(bytes, 'Info');
    expect(textObject.angle).toBe(345);
    expect(Math.hypot(origin[0] - 100, origin[1] - 200)).toBeLessThan(3);
    expect(await dumpObjects(bytes)).not.toContain('Notice');
  });
});

describe('a damaged file that viewers still open', () => {
  it('is written whatever operators follow its text', async () => {
    const operators =
      'q Q cm BT ET Tj TJ Tf Tm Td TD T* \' " Tz Tr m l c re W n f S Do gs sh scn BDC BMC EMC';
    const operands = [
      '0',
      '-7',
      '300',
      '1 0 0 0 0 0',
      '/Regular',
      '/OC',
      '(ab)',
      '[(a) 5]',
      '<</A 1>>',
    ];
    const pages = await readAllPages(await createTestPdf({ content: NOTICE }));
    const token = fc.constantFrom(...operators.split(' '), ...operands, ...operands);
    const property = fc.asyncProperty(
      fc.array(token, { minLength: 20, maxLength: 80 }),
      async (tokens) => {
        const source = await createTestPdf({ content: NOTICE + tokens.join(' ') });
        const { bytes } = await writeTestPdf(source, translateNotice, { pages, language: 'ar' });
        expect((await findTextBox(bytes, 'Hinweis'))[1]).toBeCloseTo(191.5, 0);
        expect(await dumpObjects(bytes)).not.toMatch(/NaN|Infinity|Notice/);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 100 });
  });

  it('is written despite a truncated content stream', async () => {
    const source = await createTestPdf({
      content: NOTICE,
      customize({ node }) {
        const { dict, contents } = node.context.flateStream(showText('42', 100, 200).repeat(50));
        node.addContentStream(node.context.register(PDFRawStream.of(dict, contents.slice(0, 12))));
      },
    });
    expect(extractWithPoppler((await writeTestPdf(source, translateNotice)).bytes)).toContain(
      'Hinweis',
    );
  });

  it('is written despite an unfinished object after its end', async () => {
    const source = Buffer.concat([
      await createTestPdf({ content: NOTICE }),
      Buffer.from('\n99 0 obj << /Length 5 >> stream\nab'),
    ]);
    expect(extractWithPoppler((await writeTestPdf(source, translateNotice)).bytes)).toContain(
      'Hinweis',
    );
  });
});

describe('the report', () => {
  it.each([null, '', ' \n', '\u00ad'])(
    'keeps and flags a block whose translation is %j',
    async (translation) => {
      const source = await createTestPdf({
        content: NOTICE + showText('Other', 100, 300) + showText('42', 100, 200),
      });
      const { bytes, report } = await writeTestPdf(source, (text) =>
        text === 'Notice' ? translation : 'Andere',
      );
      expect(report.map(({ outcome }) => outcome)).toEqual(['untranslated', 'fitted', 'kept']);
      expect(extractWithPoppler(bytes)).toContain('Notice');
    },
  );
});

describe('the catalog', () => {
  it.each([
    ['ar', 'R2L'],
    ['de', 'L2R'],
  ] as const)('states the language %s and the direction %s', async (language, direction) => {
    const { bytes } = await writeTestPdf(
      await createTestPdf({ content: NOTICE }),
      translateNotice,
      { language },
    );
    const { catalog } = await loadPdf(bytes);
    expect(catalog.lookup(PDFName.of('Lang'), PDFString).asString()).toBe(language);
    expect(catalog.getViewerPreferences()?.getReadingDirection()).toBe(direction);
  });

  it('drops tags that hold the source text', async () => {
    const source = await createTestPdf({
      content: NOTICE,
      customize({ doc }) {
        const tree = doc.context.obj({ K: [{ S: 'P', ActualText: PDFString.of('Notice') }] });
        doc.catalog.set(PDFName.of('StructTreeRoot'), doc.context.register(tree));
      },
    });
    expect(await dumpObjects((await writeTestPdf(source, translateNotice)).bytes)).not.toContain(
      'Notice',
    );
  });
});

describe('bilingual content', () => {
  it('puts each original page before its translation', async () => {
    const source = await createTestPdf(
      { content: NOTICE },
      { content: showText('Second', 100, 600) },
    );
    const { bytes } = await writeTestPdf(source, (text) => translateNotice(text) ?? 'Zweite', {
      content: 'interleaved',
    });
    expect(
      extractWithPoppler(bytes)
        .split('\f')
        .map((text) => text.trim()),
    ).toEqual(['Notice', 'Hinweis', 'Second', 'Zweite', '']);
  });

  it.each([0, 90, 180, 270])(
    'puts the original beside the translation at a rotation of %i',
    async (angle) => {
      const source = await createTestPdf({
        content: NOTICE,
        customize: (page) => page.setRotation(degrees(angle)),
      });
      const { bytes } = await writeTestPdf(source, translateNotice, { content: 'sideBySide' });
      const [x, y] = (await findCharacters(source, 'Notice'))[0].origin;
      const pageWidth = angle % 180 === 0 ? 600 : 800;
      expect((await findCharacters(bytes, 'Notice'))[0].origin.map(Math.round)).toEqual([x, y]);
      expect((await findCharacters(bytes, 'Hinweis'))[0].origin.map(Math.round)).toEqual([
        x + pageWidth,
        y,
      ]);
    },
  );

  it('keeps a link on both halves', async () => {
    const source = await createTestPdf({
      content: NOTICE,
      customize: (page) => addLink(page, [300, 100, 350, 120]),
    });
    const { bytes } = await writeTestPdf(source, translateNotice, { content: 'sideBySide' });
    const links = listAnnotations(describePage((await loadPdf(bytes)).getPage(0)));
    expect(links.map(({ box }) => box[0])).toEqual([900, 300]);
  });
});

describe('renderTranslatedPage', () => {
  it('locates the words of a list item whose text contains its marker', async () => {
    const items = [600, 586].map((y) => showText('1.', 100, y) + showText('Notice', 120, y));
    const bytes = await createTestPdf({ content: items.join('') });
    const [page] = createTranslatedPages(await readAllPages(bytes), () => 'Bis 1. Mai');
    const { drawnLines } = await renderTranslatedPage(
      nodeRuntime,
      { bytes, pageCount: 1 },
      { page, targetLanguage: 'de', pixelWidth: 60 },
    );
    expect(drawnLines.b0.flatMap(({ words }) => words.map(({ start }) => start))).toEqual([
      0, 4, 7,
    ]);
  });

  it('shows the page that is exported, with the position of each block', async () => {
    const source = await createTestPdf(
      { content: showText('First', 100, 600) },
      { content: NOTICE },
    );
    const pages = createTranslatedPages(await readAllPages(source), translateNotice);
    const options = { pages, content: 'translated', targetLanguage: 'ar' } as const;
    const { bytes } = await writePdf(
      nodeRuntime,
      { bytes: source, pageCount: 2 },
      options,
      silentCallContext,
    );
    const preview = await renderTranslatedPage(
      nodeRuntime,
      { bytes: source, pageCount: 2 },
      {
        page: pages[1],
        targetLanguage: 'ar',
        pixelWidth: 600,
      },
    );
    const exported = await withPdfiumDocument(nodeRuntime, bytes, (document) =>
      renderPage(document, 1, 600),
    );
    expect(preview.image.bytes).toEqual(
      await nodeRuntime.imageCodec.encodeImage(exported, 'jpeg', 0.92),
    );
    expect(
      containsBox(padBox(preview.blockBoxes.b0, 0.5), await findTextBox(bytes, 'Hinweis', 1)),
    ).toBe(true);
  });
});
