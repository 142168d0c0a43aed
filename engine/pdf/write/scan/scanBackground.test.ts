import { PDFName } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { nodeRuntime, silentCallContext } from '../../../../dev/node/nodeRuntime';
import {
  addMappedFont,
  createTestPdf,
  readAllPages,
  showText,
} from '../../../../dev/testing/handwrittenPdf';
import { createInput, createLine } from '../../../../dev/testing/layoutInputs';
import type { PageContent } from '../../../../src/domain/blocks';
import { analyzeLayout } from '../../../layout/analyzeLayout';
import { loadPdf } from '../../objects/pdfFile';
import { withPdfiumDocument } from '../../read/pdfiumDocument';
import { renderPage } from '../../read/renderPage';
import { createPdfFromImages } from '../imagePages';
import { countChangedPixels } from '../../../../dev/testing/changedPixels';
import {
  extractWithPdfium,
  extractWithPoppler,
  getDarkestValue,
  getPixel,
  renderWithPoppler,
  writeTestPdf,
} from '../../../../dev/testing/writtenPdf';

const PAPER = '.93 .9 .8 rg 0 0 600 800 re f 0 g ';
const PAPER_GREEN = 229;
const SENTENCE = showText('The tenant pays the rent', 100, 600, 'Regular', 14);

interface Scan {
  bytes: Uint8Array;
  pages: PageContent[];
}

/** Prints `content` and scans it. The blocks are those of the printed file, as OCR would find them. */
async function createScan(content: string): Promise<Scan> {
  const printed = await createTestPdf({ content: PAPER + content });
  const pixels = await withPdfiumDocument(nodeRuntime, printed, (document) =>
    renderPage(document, 0, 1200),
  );
  const imageBytes = await nodeRuntime.imageCodec.encodeImage(pixels, 'jpeg');
  const bytes = await createPdfFromImages(
    nodeRuntime,
    [{ imageBytes, width: 600, height: 800, margin: 0 }],
    silentCallContext,
  );
  const pages = (await readAllPages(printed)).map(({ blocks, layout }) => ({
    blocks: blocks.map((block) => ({ ...block, ocrSource: 'device' as const })),
    layout: layout && { ...layout, graphics: [] },
    figures: [],
  }));
  return { bytes, pages };
}

async function addOldTextLayer(bytes: Uint8Array): Promise<Uint8Array> {
  const document = await loadPdf(bytes);
  const { node } = document.getPage(0);
  addMappedFont(document.getPage(0), {});
  node.addContentStream(
    node.context.register(node.context.stream(`3 Tr ${showText('0ld layer', 100, 300, 'Mapped')}`)),
  );
  return document.save();
}

describe('a translated scan', () => {
  it('shows paper where the source text was', async () => {
    const { bytes, pages } = await createScan(SENTENCE);
    const image = await renderWithPoppler((await writeTestPdf(bytes, () => 'Ja', { pages })).bytes);
    expect(getDarkestValue(image, [120, 184, 270, 208])).toBeGreaterThan(PAPER_GREEN - 8);
    expect(getPixel(image, 200, 196)[1]).toBeLessThan(PAPER_GREEN + 8);
  });

  it('keeps the ink of a block that OCR could not read, and reports it', async () => {
    const { bytes, pages } = await createScan(SENTENCE + showText('Lease', 100, 700, 'Bold', 20));
    const [heading, sentence] = pages[0].blocks;
    heading.confidence = 95;
    sentence.confidence = 15;
    const written = await writeTestPdf(bytes, () => 'عقد', { pages, language: 'ar' });
    expect(written.report.map(({ outcome }) => outcome)).toEqual(['fitted', 'untranslated']);
    const images = [await renderWithPoppler(bytes), await renderWithPoppler(written.bytes)];
    for (const image of images)
      expect(getDarkestValue(image, [120, 184, 270, 208])).toBeLessThan(120);
  });

  it('erases light text into its dark band', async () => {
    const { bytes, pages } = await createScan(`0 0 .4 rg 90 595 300 18 re f 1 g ${SENTENCE}`);
    const image = await renderWithPoppler((await writeTestPdf(bytes, () => 'Ja', { pages })).bytes);
    const greens = Array.from(
      { length: 150 * 15 },
      (_, index) => getPixel(image, 120 + (index % 150), 189 + Math.floor(index / 150))[1],
    );
    expect(Math.max(...greens)).toBeLessThan(20);
    expect(getDarkestValue(image, [120, 207, 270, 210])).toBeGreaterThan(PAPER_GREEN - 16);
  });

  it('erases an underline with its text', async () => {
    const { bytes, pages } = await createScan(`${SENTENCE} 100 597.5 152.5 .8 re f`);
    const image = await renderWithPoppler((await writeTestPdf(bytes, () => 'Ja', { pages })).bytes);
    expect(getDarkestValue(image, [120, 198, 260, 206])).toBeGreaterThan(PAPER_GREEN - 8);
  });

  it('keeps a rule and a stamp that touch the text', async () => {
    const { bytes, pages } = await createScan(
      `${SENTENCE} 40 596 500 1 re f 1 0 0 RG 3 w 200 560 m 230 650 l S`,
    );
    const image = await renderWithPoppler((await writeTestPdf(bytes, () => 'Ja', { pages })).bytes);
    expect(getDarkestValue(image, [170, 202, 172, 206])).toBeLessThan(130);
    expect(getDarkestValue(image, [212, 195, 218, 196])).toBeLessThan(80);
  });

  it('loses its old OCR layer and its source image', async () => {
    const scan = await createScan(SENTENCE);
    const { bytes } = await writeTestPdf(
      await addOldTextLayer(scan.bytes),
      () => 'Der Mieter zahlt',
      { pages: scan.pages },
    );
    expect(extractWithPoppler(bytes).trim()).toBe('Der Mieter zahlt');
    const objects = (await loadPdf(bytes)).context.enumerateIndirectObjects();
    expect(
      objects.filter(([, object]) => String(object).includes(String(PDFName.of('DCTDecode')))),
    ).toHaveLength(1);
  });

  it('moves untranslated numbers and marks to the other side, unflipped and searchable', async () => {
    const flag =
      '1 0 0 rg 100 400 m 100 440 l 115 440 l f 0 0 1 rg 118 400 m 133 440 l 133 400 l f';
    const { bytes, pages } = await createScan(
      SENTENCE + showText('1,250.00', 100, 500, 'Regular', 14) + flag,
    );
    const written = await writeTestPdf(bytes, () => 'الإيجار', { pages, language: 'ar' });
    const [before, after] = [
      await renderWithPoppler(bytes),
      await renderWithPoppler(written.bytes),
    ];
    expect(getPixel(after, 470, 365)[0]).toBeGreaterThan(200);
    expect(getPixel(after, 497, 395)[0]).toBeLessThan(60);
    // The comma of "1,250.00" descends near the number's left end.
    expect(getDarkestValue(before, [107, 301, 112, 303])).toBeLessThan(190);
    expect(getDarkestValue(after, [452, 301, 458, 303])).toBeLessThan(190);
    expect(extractWithPoppler(written.bytes)).toContain('1,250.00');
  });

  it('has its glyphs removed if OCR read a visible text layer', async () => {
    const source = await createTestPdf({ content: SENTENCE });
    const { bytes } = await writeTestPdf(source, () => 'Ja', {
      pages: (await createScan(SENTENCE)).pages,
    });
    expect(extractWithPoppler(bytes).trim()).toBe('Ja');
    expect(Buffer.from(bytes).includes('DCTDecode')).toBe(false);
  });
});

describe('a searchable scan', () => {
  it('looks unchanged and has only the new text layer', async () => {
    const scan = await createScan(SENTENCE);
    const { bytes } = await writeTestPdf(await addOldTextLayer(scan.bytes), () => null, {
      pages: scan.pages,
      content: 'original',
    });
    expect(extractWithPoppler(bytes).trim()).toBe('The tenant pays the rent');
    expect(
      countChangedPixels(await renderWithPoppler(scan.bytes), await renderWithPoppler(bytes), []),
    ).toBe(0);
  });

  it('gives Arabic in logical order to two extractors', async () => {
    const text = 'يدفع المستأجر الإيجار كاملا';
    const pages = [
      analyzeLayout(createInput([createLine(text, 500, 200)], { ocrSource: 'device' })),
    ];
    const { bytes } = await writeTestPdf((await createScan('')).bytes, () => null, {
      pages,
      content: 'original',
    });
    expect(extractWithPoppler(bytes).trim()).toBe(text);
    expect(await extractWithPdfium(bytes)).toBe(text);
    expect((await loadPdf(bytes)).catalog.getViewerPreferences()?.getReadingDirection()).toBe(
      'R2L',
    );
  });

  it('holds the text of a block without word positions', async () => {
    const scan = await createScan(SENTENCE);
    for (const line of scan.pages[0].blocks[0].geometry!.lines) line.words = [];
    const { bytes } = await writeTestPdf(scan.bytes, () => null, {
      pages: scan.pages,
      content: 'original',
    });
    expect(extractWithPoppler(bytes).trim()).toBe('The tenant pays the rent');
  });
});
