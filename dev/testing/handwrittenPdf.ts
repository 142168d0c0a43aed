/** Builds small PDFs for tests, from literal content streams. */
import { PDFDocument, PDFName, PDFString, StandardFonts, type PDFPage } from 'pdf-lib';

import { openPdfDocument } from '../../engine/pdf/read/openPdfDocument';
import type { ReadPage } from '../../src/domain/engine/documentApi';
import { nodeRuntime, silentCallContext } from '../node/nodeRuntime';

const PAGE_SIZE: [number, number] = [600, 800];
const FONTS = {
  Regular: StandardFonts.Helvetica,
  Bold: StandardFonts.HelveticaBold,
  Italic: StandardFonts.HelveticaOblique,
  Mono: StandardFonts.Courier,
};

export interface TestPage {
  content: string;
  customize?(page: PDFPage): void | Promise<void>;
}

/** `y` is in user space, from the bottom of the page. */
export function showText(text: string, x: number, y: number, font = 'Regular', size = 10): string {
  return `BT /${font} ${size} Tf ${x} ${y} Td (${text}) Tj ET\n`;
}

export function showLines(lines: string[], x: number, y: number): string {
  return lines.map((line, index) => showText(line, x, y - 12 * index)).join('');
}

/** Adds the font `Mapped`, in which the given character codes stand for the given text. */
export function addMappedFont(page: PDFPage, mapping: Record<string, string>): void {
  const { context } = page.doc;
  const toHex = (text: string, length: number): string =>
    text
      .split('')
      .map((unit) => unit.charCodeAt(0).toString(16).padStart(length, '0'))
      .join('');
  const entries = Object.entries(mapping).map(
    ([code, text]) => `<${toHex(code, 2)}> <${toHex(text, 4)}>`,
  );
  const cmap = `begincmap 1 begincodespacerange <00> <ff> endcodespacerange ${entries.length} beginbfchar ${entries.join(' ')} endbfchar endcmap`;
  const font = context.obj({
    Type: 'Font',
    Subtype: 'Type1',
    BaseFont: 'Helvetica',
    ToUnicode: context.register(context.stream(cmap)),
  });
  page.node.setFontDictionary(PDFName.of('Mapped'), context.register(font));
}

/** Adds the optional content groups `Shown` and `Hidden`. */
export function addLayers({ node, doc: { context, catalog } }: PDFPage): void {
  const [Shown, Hidden] = ['Shown', 'Hidden'].map((name) =>
    context.register(context.obj({ Type: 'OCG', Name: PDFString.of(name) })),
  );
  node.normalizedEntries().Resources.set(PDFName.of('Properties'), context.obj({ Shown, Hidden }));
  catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: [Shown, Hidden], D: { OFF: [Hidden] } }),
  );
}

export async function createTestPdf(...pages: TestPage[]): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (const { content, customize } of pages) {
    const page = document.addPage(PAGE_SIZE);
    for (const [key, font] of Object.entries(FONTS)) {
      page.node.setFontDictionary(PDFName.of(key), document.embedStandardFont(font).ref);
    }
    page.node.addContentStream(document.context.register(document.context.stream(content)));
    await customize?.(page);
  }
  return document.save();
}

export async function readAllPages(bytes: Uint8Array, password?: string): Promise<ReadPage[]> {
  const document = await openPdfDocument(nodeRuntime, bytes, password);
  try {
    const pageIndexes = document.info.pages.map((_, pageIndex) => pageIndex);
    return (await document.readPages?.(pageIndexes, silentCallContext)) ?? [];
  } finally {
    document.close?.();
  }
}

export async function readTestPage(page: TestPage): Promise<ReadPage> {
  const [readPage] = await readAllPages(await createTestPdf(page));
  return readPage;
}
