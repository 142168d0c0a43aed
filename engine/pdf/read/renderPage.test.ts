import { degrees, PDFName, PDFString, type PDFPage } from 'pdf-lib';
import { describe, expect, it, vi } from 'vitest';

import { nodeRuntime } from '../../../dev/node/nodeRuntime';
import { createTestPdf, showText, type TestPage } from '../../../dev/testing/handwrittenPdf';
import type { RgbaImage } from '../../../src/domain/images';
import { withPdfiumDocument } from './pdfiumDocument';
import { renderPage } from './renderPage';

async function renderTestPage(page: TestPage, runtime = nodeRuntime): Promise<RgbaImage> {
  return withPdfiumDocument(runtime, await createTestPdf(page), (document) =>
    renderPage(document, 0, 300),
  );
}

function countDarkPixels({ data }: RgbaImage): number {
  return data.filter((value, index) => index % 4 === 0 && value < 128).length;
}

function addJapaneseFont({ doc: { context }, node }: PDFPage): void {
  const descendant = {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: 'MS-Mincho',
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Japan1'),
      Supplement: 2,
    },
    FontDescriptor: { Type: 'FontDescriptor', FontName: 'MS-Mincho', Flags: 6 },
  };
  const font = {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: 'MS-Mincho',
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts: [descendant],
  };
  node.setFontDictionary(PDFName.of('External'), context.register(context.obj(font)));
}

function addFontWithGlyph({ doc: { context }, node }: PDFPage, glyphName: string): void {
  const encoding = { BaseEncoding: 'WinAnsiEncoding', Differences: [65, glyphName] };
  const font = { Type: 'Font', Subtype: 'TrueType', BaseFont: 'Arial', Encoding: encoding };
  node.setFontDictionary(PDFName.of('External'), context.register(context.obj(font)));
}

describe('renderPage', () => {
  it('returns RGBA pixels of the rotated page, on white', async () => {
    const { width, height, data } = await renderTestPage({
      content: '1 0 0 rg 0 0 100 100 re f',
      customize: (page) => page.setRotation(degrees(90)),
    });
    expect([width, height]).toEqual([300, 225]);
    expect([...data.slice(0, 4), ...data.slice(-4)]).toEqual([255, 0, 0, 255, 255, 255, 255, 255]);
  });

  it('draws the value of a form field', async () => {
    const image = await renderTestPage({
      content: '',
      customize(page) {
        const field = page.doc.getForm().createTextField('name');
        field.setText('Filled in');
        field.addToPage(page, { x: 50, y: 500, width: 400, height: 80, borderWidth: 0 });
      },
    });
    expect(countDarkPixels(image)).toBeGreaterThan(200);
  });

  it('draws Japanese in a font that is not embedded', async () => {
    const content = 'BT /External 80 Tf 50 500 Td <8cc36599> Tj ET';
    expect(
      countDarkPixels(await renderTestPage({ content, customize: addJapaneseFont })),
    ).toBeGreaterThan(200);
  });

  it.each(['uni05E9', 'uni0633'])('draws %s in a font that is not embedded', async (glyphName) => {
    const image = await renderTestPage({
      content: showText('A', 50, 500, 'External', 120),
      customize: (page) => addFontWithGlyph(page, glyphName),
    });
    expect(countDarkPixels(image)).toBeGreaterThan(200);
  });

  it('loads no font for Latin text', async () => {
    const loadAsset = vi.fn(nodeRuntime.loadAsset);
    await renderTestPage({ content: showText('Hello', 50, 500) }, { ...nodeRuntime, loadAsset });
    expect(loadAsset.mock.calls).toEqual([['pdfium.wasm']]);
  });
});
