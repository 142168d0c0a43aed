/** Writes small PDFs through the engine, and reads them back with Poppler and PDFium. */
import { execFileSync } from 'node:child_process';

import { PDFRawStream, PDFString, type PDFPage } from 'pdf-lib';

import { loadPdf } from '../../engine/pdf/objects/pdfFile';
import { decodeStream } from '../../engine/pdf/objects/streams';
import { withPage, withPdfiumDocument } from '../../engine/pdf/read/pdfiumDocument';
import { readCharacters, type PdfCharacter } from '../../engine/pdf/read/readCharacters';
import { writePdf } from '../../engine/pdf/write/writePdf';
import type { Block, PageContent, TranslatedPage } from '../../src/domain/blocks';
import { hasLetters } from '../../src/domain/direction';
import type { ExportContent, WrittenFile } from '../../src/domain/exports';
import { mergeBoxes, type Box } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import type { LanguageCode } from '../../src/domain/languages';
import { parseMarkup } from '../../src/domain/markup';
import { nodeRuntime, silentCallContext } from '../node/nodeRuntime';
import { readAllPages } from './handwrittenPdf';

/** Returns the markup of a block's translation, or null for none. */
type Translate = (text: string, block: Block) => string | null;

interface WriteOptions {
  language?: LanguageCode;
  content?: ExportContent;
  /** Stands in for what the reader finds, as OCR does for a scan. */
  pages?: PageContent[];
}

const MAX_OUTPUT_BYTES = 64_000_000;

export function createTranslatedPages(
  pages: PageContent[],
  translate: Translate,
): TranslatedPage[] {
  return pages.map(({ blocks, layout }, pageIndex) => ({
    pageIndex,
    width: 600,
    height: 800,
    label: null,
    layout,
    figures: [],
    pairs: blocks.map((source) => {
      const markup = hasLetters(source.text) ? translate(source.text, source) : null;
      return { source, translation: markup === null ? null : parseMarkup(markup, source.codes) };
    }),
  }));
}

export async function writeTestPdf(
  bytes: Uint8Array,
  translate: Translate,
  options: WriteOptions = {},
): Promise<WrittenFile> {
  const { language = 'de', content = 'translated' } = options;
  const pages = createTranslatedPages(options.pages ?? (await readAllPages(bytes)), translate);
  const pageCount = await withPdfiumDocument(nodeRuntime, bytes, (document) => document.pageCount);
  return writePdf(
    nodeRuntime,
    { bytes, pageCount },
    { pages, content, targetLanguage: language },
    silentCallContext,
  );
}

export function extractWithPoppler(bytes: Uint8Array): string {
  return execFileSync('pdftotext', ['-', '-'], { input: bytes, encoding: 'utf8' }).replace(
    /[\u202a-\u202e]/g,
    '',
  );
}

export function extractWithPdfium(bytes: Uint8Array, pageIndex = 0): Promise<string> {
  return readPageCharacters(bytes, pageIndex).then((characters) =>
    String.fromCodePoint(...characters.map(({ codePoint }) => codePoint)),
  );
}

export function readPageCharacters(bytes: Uint8Array, pageIndex = 0): Promise<PdfCharacter[]> {
  return withPdfiumDocument(nodeRuntime, bytes, (document) =>
    withPage(document, pageIndex, readCharacters),
  );
}

/** Returns the characters of the first occurrence of `text`, which has no spaces. */
export async function findCharacters(
  bytes: Uint8Array,
  text: string,
  pageIndex = 0,
): Promise<PdfCharacter[]> {
  const characters = await readPageCharacters(bytes, pageIndex);
  const start = String.fromCharCode(...characters.map(({ codePoint }) => codePoint)).indexOf(text);
  if (start < 0) throw new Error(`text=${text} is not on the page at pageIndex=${pageIndex}`);
  return characters.slice(start, start + text.length);
}

export async function findTextBox(bytes: Uint8Array, text: string, pageIndex = 0): Promise<Box> {
  return mergeBoxes((await findCharacters(bytes, text, pageIndex)).map(({ box }) => box));
}

/** Renders with Poppler, at one pixel for each point. */
export function renderWithPoppler(bytes: Uint8Array, pageIndex = 0): Promise<RgbaImage> {
  const pageNumber = String(pageIndex + 1);
  const options = ['-r', '72', '-cropbox', '-png', '-f', pageNumber, '-l', pageNumber, '-'];
  return nodeRuntime.imageCodec.decodeImage(
    execFileSync('pdftoppm', options, { input: bytes, maxBuffer: MAX_OUTPUT_BYTES }),
  );
}

export function getPixel({ data, width }: RgbaImage, x: number, y: number): number[] {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the lowest green value in `box`: near 255 for blank paper. */
export function getDarkestValue(image: RgbaImage, [left, top, right, bottom]: Box): number {
  let darkest = 255;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) darkest = Math.min(darkest, getPixel(image, x, y)[1]);
  }
  return darkest;
}

/** Returns every object of the file as text, with its streams decompressed. */
export async function dumpObjects(bytes: Uint8Array): Promise<string> {
  const { context } = await loadPdf(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream
        ? Buffer.from(decodeStream(object)).toString('latin1')
        : String(object),
    )
    .join('\n');
}

export function addLink(page: PDFPage, rectangle: number[]): void {
  const { context } = page.doc;
  const action = { S: 'URI', URI: PDFString.of('https://example.org/terms') };
  page.node.addAnnot(
    context.register(context.obj({ Subtype: 'Link', Rect: rectangle, A: action })),
  );
}
