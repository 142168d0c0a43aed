/** Exports every kind of source in every format and content, and reopens each file elsewhere. */
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Document, Packer, Paragraph } from 'docx';
import PptxGenJS from 'pptxgenjs';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { InMemoryServer } from '../../../dev/in-memory-server/inMemoryServer';
import { createNodeEngine } from '../../../dev/node/nodeEngine';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { createExportRequest, importTranslatedFile } from '../../../dev/testing/exportFixtures';
import { createTestPdf, showText } from '../../../dev/testing/handwrittenPdf';
import {
  convertWithLibreOffice,
  readTextWithPoppler,
  renderFirstPageAsPng,
} from '../../../dev/testing/independentReaders';
import type { SourceKind } from '../../domain/documents';
import type { EngineClient } from '../../domain/engine/engineApi';
import { EXPORT_FORMATS, type ExportContent, type ExportFormat } from '../../domain/exports';
import { updateDocument } from '../../storage/documentRepository';
import type { WorkflowContext } from '../context';
import { exportDocument } from './exportDocument';

const SOURCE_TEXT = 'The tenant pays the monthly rent to the landlord';
const TRANSLATED_TEXT = 'Paga el alquiler';
/** Each would run, or change the file's structure, if a writer did not escape it. */
const HOSTILE_TEXTS = ['=1+1', '<script>', '{\\rtf', '../'];
const TRANSLATED_MARKUP = `${HOSTILE_TEXTS.join(' ').replace('<script>', '&lt;script&gt;')} ${TRANSLATED_TEXT}`;

const SOURCE_KINDS: SourceKind[] = [
  'scan',
  'image',
  'pdf',
  'docx',
  'xlsx',
  'pptx',
  'txt',
  'rtf',
  'html',
];
const CONTENTS: ExportContent[] = ['original', 'translated', 'sideBySide', 'interleaved'];
const PICTURE_FORMATS: ExportFormat[] = ['image-pdf', 'jpg', 'png'];
const LIBREOFFICE_FORMATS: ExportFormat[] = ['docx', 'xlsx', 'pptx', 'rtf', 'html'];
/** Enough to show ink. At full resolution, pixels would take most of the time of this file. */
const PIXEL_WIDTH = 700;
const SETUP_TIMEOUT_MS = 600_000;

let directory: string;

function getOutputPath(
  sourceKind: SourceKind,
  format: ExportFormat,
  content: ExportContent,
  extension: string = format,
): string {
  return path.join(directory, `${sourceKind}-${format}-${content}.${extension}`);
}

function createLowResolutionEngine(): EngineClient {
  const engine = createNodeEngine();
  return {
    call: (method, parameters, options) =>
      engine.call(
        method,
        method === 'document.renderPage' ? { ...parameters, pixelWidth: PIXEL_WIDTH } : parameters,
        options,
      ),
  };
}

async function createPdf(): Promise<Uint8Array> {
  return createTestPdf({
    content: showText(SOURCE_TEXT, 20, 60, 'Regular', 12),
    customize: (page) => page.setSize(320, 100),
  });
}

async function createSourceFile(sourceKind: SourceKind): Promise<string | Uint8Array> {
  switch (sourceKind) {
    case 'scan':
    case 'image':
      await writeFile(path.join(directory, 'source.pdf'), await createPdf());
      return renderFirstPageAsPng(path.join(directory, 'source.pdf'), 200);
    case 'pdf':
      return createPdf();
    case 'docx':
      return Packer.toBuffer(
        new Document({ sections: [{ children: [new Paragraph(SOURCE_TEXT)] }] }),
      );
    case 'xlsx': {
      const blob = await writeXlsxFile([[SOURCE_TEXT]], { columns: [{ width: 60 }] }).toBlob();
      return new Uint8Array(await blob.arrayBuffer());
    }
    case 'pptx': {
      const presentation = new PptxGenJS();
      presentation.addSlide().addText(SOURCE_TEXT, { x: 1, y: 1, w: 8, h: 2 });
      return presentation.write({ outputType: 'uint8array' }) as Promise<Uint8Array>;
    }
    case 'txt':
      return SOURCE_TEXT;
    case 'rtf':
      return `{\\rtf1\\ansi ${SOURCE_TEXT}\\par}`;
    case 'html':
      // LibreOffice leaves the first paragraph of a web page out of its PDF.
      return `<!DOCTYPE html><p>1</p><p>${SOURCE_TEXT}</p>`;
  }
}

async function exportAllVersions(context: WorkflowContext, sourceKind: SourceKind): Promise<void> {
  const document = await importTranslatedFile(
    context,
    'source',
    await createSourceFile(sourceKind),
  );
  if (sourceKind === 'scan') {
    await context.database.write((session) =>
      updateDocument(session, document.documentId, { sourceKind }),
    );
  }
  for (const format of EXPORT_FORMATS) {
    for (const content of CONTENTS) {
      const { files } = await exportDocument(
        context,
        createExportRequest(document, format, content),
      );
      await writeFile(
        getOutputPath(sourceKind, format, content),
        await context.files.readFile(files[0].path),
      );
    }
  }
}

async function readText(
  sourceKind: SourceKind,
  format: ExportFormat,
  content: ExportContent,
): Promise<string> {
  const text =
    format === 'txt'
      ? await readFile(getOutputPath(sourceKind, format, content), 'utf8')
      : await readTextWithPoppler(getOutputPath(sourceKind, format, content, 'pdf'));
  return text.replace(/\s+/g, ' ');
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'export-matrix-'));
  const api = new InMemoryServer('unlimited');
  api.translate = () => TRANSLATED_MARKUP;
  const context = await createNodeWorkflowContext({ api, engine: createLowResolutionEngine() });
  for (const sourceKind of SOURCE_KINDS) await exportAllVersions(context, sourceKind);
  context.engineDocuments.closeIdleFiles();
  const officePaths = LIBREOFFICE_FORMATS.flatMap((format) =>
    SOURCE_KINDS.flatMap((sourceKind) =>
      CONTENTS.map((content) => getOutputPath(sourceKind, format, content)),
    ),
  );
  await convertWithLibreOffice(officePaths, 'pdf', directory);
}, SETUP_TIMEOUT_MS);

afterAll(() => rm(directory, { recursive: true }));

describe.each(SOURCE_KINDS)('%s', (sourceKind) => {
  describe.each(CONTENTS)('%s', (content) => {
    test.concurrent.each(EXPORT_FORMATS.filter((format) => !PICTURE_FORMATS.includes(format)))(
      '%s holds the right text, as text',
      async (format) => {
        const text = await readText(sourceKind, format, content);
        expect(text.includes(SOURCE_TEXT), text).toBe(content !== 'translated');
        for (const part of [TRANSLATED_TEXT, ...HOSTILE_TEXTS]) {
          expect(text.includes(part), text).toBe(content !== 'original');
        }
      },
    );

    test.each(['jpg', 'png'] as const)('%s decodes to a page with ink', async (format) => {
      const image = sharp(getOutputPath(sourceKind, format, content));
      expect((await image.metadata()).format).toBe(format === 'jpg' ? 'jpeg' : 'png');
      await expectInkOnPaper(image);
    });

    test('image-pdf shows a page with ink and has no text', async () => {
      const pdfPath = getOutputPath(sourceKind, 'image-pdf', content);
      expect((await readTextWithPoppler(pdfPath)).trim()).toBe('');
      await expectInkOnPaper(sharp(await renderFirstPageAsPng(pdfPath, 72)));
    });
  });
});

async function expectInkOnPaper(image: sharp.Sharp): Promise<void> {
  const pixels = await image.greyscale().raw().toBuffer();
  expect(pixels[0]).toBeGreaterThan(230);
  expect(pixels.some((value) => value < 150)).toBe(true);
}
