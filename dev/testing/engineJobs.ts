/** One job for each part of the engine that depends on the browser that runs it. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { FRAME_PIXEL_WIDTH } from '../../src/domain/autoCapture';
import type { EngineClient } from '../../src/domain/engine/engineApi';
import type { ExportFormat } from '../../src/domain/exports';
import type { LanguageCode } from '../../src/domain/languages';
import type { WorkflowContext } from '../../src/workflows/context';
import { exportDocument } from '../../src/workflows/export/exportDocument';
import { createExportRequest, importTranslatedFile } from './exportFixtures';
import { createPhoto, PAGE_CORNERS, toRgbaImage } from './pagePhotos';
import { createScan, SCAN_PAGE_SIZE } from './scannedPages';

type EngineJob = (context: WorkflowContext) => Promise<void>;

const MAX_CORNER_ERROR_PIXELS = 4;
const ENGLISH_LINES = ['The tenant pays the rent every month.', 'The deposit is due in March.'];
const ARABIC_LINES = ['يدفع المستأجر الإيجار في بداية كل شهر'];
const ARABIC_WORD_PATTERN = /\p{Script=Arabic}{3}/u;

async function readSample(name: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(path.join(__dirname, '../samples/files', name)));
}

async function readText(
  engine: EngineClient,
  bytes: Uint8Array,
  fileName: string,
): Promise<string> {
  const { handle, pages } = await engine.call('document.open', { bytes, fileName });
  const pageIndexes = [...pages.keys()];
  const readPages = await engine.call('document.readPages', { handle, pageIndexes });
  await engine.call('document.close', { handle });
  return readPages.flatMap(({ blocks }) => blocks.map(({ text }) => text)).join(' ');
}

/** Translates a file into Arabic, and checks that each export holds Arabic text. */
async function checkTranslation(
  context: WorkflowContext,
  [name, bytes]: [string, Uint8Array],
  formats: ExportFormat[],
): Promise<void> {
  const document = await importTranslatedFile(context, name, bytes, 'ar');
  for (const format of formats) {
    const { files } = await exportDocument(context, createExportRequest(document, format));
    const exportedBytes = await context.files.readFile(files[0].path);
    const text = await readText(context.engine, exportedBytes, files[0].name);
    assert.match(text, ARABIC_WORD_PATTERN, `The export with format=${format} has no Arabic text`);
  }
}

async function checkRecognition(
  engine: EngineClient,
  lines: string[],
  language: LanguageCode,
): Promise<void> {
  const imageBytes = await createScan(lines, { language });
  const { blocks } = await engine.call('ocr.recognizePage', {
    imageBytes,
    pageSize: SCAN_PAGE_SIZE,
    language,
  });
  assert.equal(blocks.map(({ text }) => text).join(' '), lines.join(' '));
}

async function createPhotoPdf(engine: EngineClient): Promise<Uint8Array> {
  const imageBytes = await readSample('lease-1.jpg');
  const pages = [{ imageBytes, width: 300, height: 400, margin: 0 }];
  return engine.call('pdf.createFromImages', { pages });
}

export const ENGINE_JOBS: Record<string, EngineJob> = {
  async 'finds the corners of a page in a photo'({ engine }) {
    const image = await toRgbaImage(sharp(await createPhoto()));
    const { corners } = await engine.call('edges.detect', { image });
    assert.ok(corners);
    for (const [index, [x, y]] of PAGE_CORNERS.entries())
      assert.ok(Math.hypot(corners[index][0] - x, corners[index][1] - y) < MAX_CORNER_ERROR_PIXELS);
  },

  async 'finds a page in a camera frame'({ engine }) {
    const frame = sharp(await createPhoto()).resize(FRAME_PIXEL_WIDTH);
    const imageBytes = new Uint8Array(await frame.jpeg().toBuffer());
    assert.ok((await engine.call('edges.analyzeFrame', { imageBytes })).page);
  },

  'recognizes English': ({ engine }) => checkRecognition(engine, ENGLISH_LINES, 'en'),

  'recognizes Arabic': ({ engine }) => checkRecognition(engine, ARABIC_LINES, 'ar'),

  async 'recognizes text at the bottom of an image that is larger than an iOS canvas'({ engine }) {
    const scan = sharp(await createScan(ENGLISH_LINES)).extend({ top: 1500, background: 'white' });
    const enlarged = sharp(await scan.toBuffer()).resize(4200);
    const { blocks } = await engine.call('ocr.recognizePage', {
      imageBytes: new Uint8Array(await enlarged.jpeg().toBuffer()),
      pageSize: { width: 467, height: 767 },
      language: 'en',
    });
    assert.equal(blocks.map(({ text }) => text).join(' '), ENGLISH_LINES.join(' '));
  },

  'translates a scan into a PDF': async (context) =>
    checkTranslation(context, ['scan.png', await createScan(ENGLISH_LINES)], ['pdf']),

  'translates a PDF into PDF and Word': async (context) =>
    checkTranslation(
      context,
      ['renewal.pdf', await readSample('insurance-renewal.pdf')],
      ['pdf', 'docx'],
    ),

  'translates a Word file into every text format': async (context) =>
    checkTranslation(
      context,
      ['quote.docx', await readSample('furniture-quote.docx')],
      ['docx', 'xlsx', 'pptx', 'pdf', 'rtf', 'html', 'txt'],
    ),

  async 'decodes a legacy text encoding'({ engine }) {
    const bytes = new TextEncoder().encode(String.raw`{\rtf1\ansi\ansicpg1251 \'c4\'ee\'ec\par}`);
    assert.equal(await readText(engine, bytes, 'house.rtf'), 'Дом');
  },

  async 'renders a TIFF page'({ engine }) {
    const tiff = sharp(await createScan(ENGLISH_LINES)).tiff({ compression: 'lzw' });
    const bytes = new Uint8Array(await tiff.toBuffer());
    const { handle } = await engine.call('document.open', { bytes, fileName: 'scan.tiff' });
    const options = { handle, pageIndex: 0, pixelWidth: 350, format: 'jpeg' } as const;
    const image = await engine.call('document.renderPage', options);
    await engine.call('document.close', { handle });
    const { format, width } = await sharp(image.bytes).metadata();
    assert.deepEqual({ format, width }, { format: 'jpeg', width: 350 });
  },

  async 'merges, watermarks and compresses a PDF'({ engine, engineDocuments }) {
    const page = { pageIndex: 0, rotation: 90 } as const;
    const watermark = { text: 'مسودة', language: 'ar', opacity: 0.3, angle: 45 } as const;
    const merged = await engineDocuments.withPdfBytes(await createPhotoPdf(engine), (handle) =>
      engine.call('tools.assemble', { sources: [{ handle, pages: [page, page] }] }),
    );
    const watermarked = await engineDocuments.withPdfBytes(merged, (handle) =>
      engine.call('tools.addWatermark', { handle, watermark }),
    );
    const { bytes } = await engineDocuments.withPdfBytes(watermarked, (handle) =>
      engine.call('tools.compress', { handle, level: 'high' }),
    );
    assert.equal((await PDFDocument.load(bytes)).getPageCount(), 2);
    assert.ok(bytes.length < watermarked.length);
  },
};
