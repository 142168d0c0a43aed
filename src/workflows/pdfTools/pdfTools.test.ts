import { degrees, PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { createMemoryFile } from '../../../dev/memory/memoryServices';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { createCrashingEngine } from '../../../dev/testing/faults';
import { createTestPdf, showText } from '../../../dev/testing/handwrittenPdf';
import { createScan } from '../../../dev/testing/scannedPages';
import { listTranslatedTexts } from '../../../dev/testing/textDocuments';
import {
  extractWithPoppler,
  getDarkestValue,
  renderWithPoppler,
} from '../../../dev/testing/writtenPdf';
import type { Box, Rotation } from '../../domain/geometry';
import type { RgbaImage } from '../../domain/images';
import type { LanguageCode } from '../../domain/languages';
import type { Drawing } from '../../domain/strokes';
import { listDocumentBlocks } from '../../storage/blockRepository';
import { listEditableDocuments, listVersions } from '../../storage/documentCoverRepository';
import { getDocument } from '../../storage/documentRepository';
import { DOCUMENTS_DIRECTORY } from '../../storage/fileStore';
import { listPages } from '../../storage/pageRepository';
import { listTranslations } from '../../storage/translationRepository';
import { setCurrentVersion } from '../../storage/versionRepository';
import type { WorkflowContext } from '../context';
import { EngineDocuments } from '../engineDocuments';
import { exportDocument } from '../export/exportDocument';
import { importDocument } from '../import/importDocument';
import { deleteDocument } from '../library/deleteDocument';
import { recognizeDocument } from '../recognize/recognizeDocument';
import { translateDocument } from '../translate/translateDocument';
import type { EditedPdf } from './editedPdf';
import {
  arrangePages,
  mergeDocuments,
  selectUnrotated,
  signDocument,
  watermarkDocument,
} from './editPdf';
import { saveImagesAsPdf, stageImage } from './imagesToPdf';
import { saveEditedPdf, splitDocument } from './saveEditedPdf';
import { deleteSignature, saveSignature } from './signatures';

const BLUE_LINE: Drawing = {
  strokes: [
    [
      [0, 0],
      [50, 10],
      [100, 20],
    ],
  ],
  color: '#0000ff',
};

let baseContext: WorkflowContext;
let context: WorkflowContext;
let files: MemoryFileStore;

beforeAll(async () => {
  baseContext = await createNodeWorkflowContext();
});

beforeEach(async () => {
  files = new MemoryFileStore();
  context = await createNodeWorkflowContext({
    engine: baseContext.engine,
    imaging: baseContext.imaging,
    files,
  });
});

function importBytes(name: string, bytes: Uint8Array): Promise<string> {
  return importDocument(context, [createMemoryFile(name, bytes)], { maxFileBytes: Infinity });
}

async function importPages(...texts: string[]): Promise<string> {
  return importBytes(
    'Lease.pdf',
    await createTestPdf(...texts.map((text) => ({ content: showText(text, 60, 600) }))),
  );
}

async function importRecognizedScan(): Promise<string> {
  const id = await importBytes(
    'Letter.png',
    await createScan(['The tenant signs the lease here today']),
  );
  await recognizeDocument(context, id, { language: 'en' });
  return id;
}

async function save(pdf: Promise<EditedPdf>, replacedDocumentId?: string): Promise<string> {
  return saveEditedPdf(context, await pdf, { title: 'Result', replacedDocumentId });
}

function translate(documentId: string, targetLanguage: LanguageCode = 'es'): Promise<string> {
  return translateDocument(context, documentId, { targetLanguage });
}

async function listTexts(documentId: string): Promise<string[]> {
  const blocks = await context.database.read((session) => listDocumentBlocks(session, documentId));
  return blocks.map(({ text }) => text);
}

async function listTranslationIds(documentId: string): Promise<string[]> {
  const translations = await context.database.read((session) =>
    listTranslations(session, documentId),
  );
  return translations.map(({ id }) => id);
}

async function listLibraryIds(): Promise<string[]> {
  return (await context.database.read(listEditableDocuments)).map(({ document }) => document.id);
}

async function readSourceFile(documentId: string): Promise<Uint8Array> {
  const document = await context.database.read((session) => getDocument(session, documentId));
  return files.readFile(document.sourceFilePath!);
}

async function exportTranslation(documentId: string): Promise<Uint8Array> {
  const [translationId] = await listTranslationIds(documentId);
  const options = { format: 'pdf', content: 'translated', usesExactLayout: false } as const;
  const result = await exportDocument(context, {
    ...options,
    documentId,
    translationId,
    fileName: 'out',
  });
  return files.readFile(result.files[0].path);
}

function countBluePixels({ data }: RgbaImage): number {
  return data.filter((red, offset) => offset % 4 === 0 && data[offset + 2] - red > 100).length;
}

describe('text and translations', () => {
  it('follow their pages, with no new OCR and no request', async () => {
    const id = await importPages('First page.', 'Second page.', 'Third page.');
    const translatedTexts = await listTranslatedTexts(context, id, await translate(id));
    const submitJob = vi.spyOn(context.api, 'submitTranslation');

    const resultId = await save(arrangePages(context, id, selectUnrotated([2, 0])));

    const [translationId] = await listTranslationIds(resultId);
    expect(await listTexts(resultId)).toEqual(['Third page.', 'First page.']);
    expect(await listTranslatedTexts(context, resultId, translationId)).toEqual([
      translatedTexts[2],
      translatedTexts[0],
    ]);
    expect(await context.database.read((session) => getDocument(session, resultId))).toMatchObject({
      status: 'translated',
      pageCount: 2,
    });
    expect(submitJob).not.toHaveBeenCalled();
  });

  it('become one translation for each language in a merge of a PDF and a scan', async () => {
    const ids = [await importPages('First page.'), await importRecognizedScan()];
    const translatedTexts = [];
    for (const id of ids)
      translatedTexts.push(...(await listTranslatedTexts(context, id, await translate(id))));

    const resultId = await save(mergeDocuments(context, ids));

    const translationIds = await listTranslationIds(resultId);
    const pages = await context.database.read((session) => listPages(session, resultId));
    expect(translationIds).toHaveLength(1);
    expect(await listTranslatedTexts(context, resultId, translationIds[0])).toEqual(
      translatedTexts,
    );
    expect(pages.map((page) => page.recognitionStatus)).toEqual(['done', 'done']);
  });

  it('leave no empty translation behind when its pages are left out', async () => {
    const id = await importPages('First page.', '1234');
    await translate(id);

    expect(
      await listTranslationIds(await save(arrangePages(context, id, selectUnrotated([1])))),
    ).toEqual([]);
  });

  it('do not continue a sentence from a page that no longer comes before', async () => {
    const fullLines = [
      'The tenant keeps the flat in good order and',
      'the landlord repairs the roof and all of the',
    ];
    const endedPage = fullLines.map((line, index) => showText(line, 60, 600 - 12 * index)).join('');
    const bytes = await createTestPdf(
      { content: endedPage },
      { content: showText('outer walls.', 60, 600) },
    );
    const id = await importBytes('Lease.pdf', bytes);
    async function listContinuations(pageIndexes: number[]): Promise<boolean[]> {
      const resultId = await save(arrangePages(context, id, selectUnrotated(pageIndexes)));
      const blocks = await context.database.read((session) =>
        listDocumentBlocks(session, resultId),
      );
      return blocks.map((block) => block.continuesPrevious);
    }

    expect(await listContinuations([0, 1])).toEqual([false, true]);
    expect(await listContinuations([1, 0])).toEqual([false, false]);
  });
});

describe('a translated export', () => {
  it.each<[Rotation, LanguageCode]>([
    [90, 'es'],
    [180, 'ar'],
    [270, 'ar'],
  ])(
    'of a page rotated by %i into %s looks like the rotated export',
    async (rotation, language) => {
      const id = await importPages('The tenant pays the rent on the first day of each month.');
      await translate(id, language);
      const upright = await PDFDocument.load(await exportTranslation(id));
      upright.getPage(0).setRotation(degrees(rotation));
      const expected = await renderWithPoppler(await upright.save());

      const resultId = await save(arrangePages(context, id, [{ pageIndex: 0, rotation }]));

      const { data } = await renderWithPoppler(await exportTranslation(resultId));
      expect(
        data.filter((value, offset) => Math.abs(value - expected.data[offset]) > 64),
      ).toHaveLength(0);
    },
  );

  it.each<LanguageCode>(['es', 'ar'])('into %s keeps a watermark', async (language) => {
    const id = await importPages('The tenant pays the rent.');
    await translate(id, language);

    const resultId = await save(
      watermarkDocument(context, id, { text: 'DRAFT', language: 'en', opacity: 0.3, angle: 0 }),
    );

    expect(extractWithPoppler(await exportTranslation(resultId))).toContain('DRAFT');
  });

  it.each<[string, LanguageCode]>([
    ['PDF', 'es'],
    ['PDF', 'ar'],
    ['scan', 'es'],
    ['scan', 'ar'],
  ])('of a %s into %s keeps all of a signature that crosses the text', async (kind, language) => {
    const id = await (kind === 'scan'
      ? importRecognizedScan()
      : importPages('The tenant signs here.'));
    await translate(id, language);
    const [{ bbox }] = await context.database.read((session) => listDocumentBlocks(session, id));
    const box: Box = [bbox![0], bbox![1] - 10, bbox![0] + 200, bbox![1] + 40];
    const signature = await saveSignature(context, BLUE_LINE);
    const resultId = await save(signDocument(context, id, signature, { pageIndex: 0, box }));
    const signedCount = countBluePixels(await renderWithPoppler(await readSourceFile(resultId)));

    const exportedCount = countBluePixels(
      await renderWithPoppler(await exportTranslation(resultId)),
    );

    expect(signedCount).toBeGreaterThan(500);
    expect(exportedCount).toBeGreaterThan(0.9 * signedCount);
  });
});

describe('saving', () => {
  const parts = [0, 1].map((pageIndex) => ({
    title: `Part ${pageIndex + 1}`,
    pageIndexes: [pageIndex],
  }));

  it('stores each part of a split as a document', async () => {
    const ids = await splitDocument(
      context,
      await importPages('First page.', 'Second page.'),
      parts,
    );

    const texts = await Promise.all(
      ids.map(async (id) => extractWithPoppler(await readSourceFile(id)).trim()),
    );
    expect(texts).toEqual(['First page.', 'Second page.']);
  });

  it('leaves no file and no row when the storage fills up during a split', async () => {
    const id = await importPages('First page.', 'Second page.');
    files.remainingWriteCount = 1;

    await expect(splitDocument(context, id, parts)).rejects.toMatchObject({ code: 'storage_full' });

    expect(await listLibraryIds()).toEqual([id]);
    expect(await files.listFiles(DOCUMENTS_DIRECTORY)).toHaveLength(1);
  });

  it.each([0, 1, 2])('stores each part once when the engine dies at call %i', async (callIndex) => {
    const id = await importPages('First page.', 'Second page.');
    const engine = createCrashingEngine(callIndex);

    await splitDocument(
      { ...context, engine, engineDocuments: new EngineDocuments(engine, files) },
      id,
      parts,
    );

    expect(await listLibraryIds()).toHaveLength(3);
    expect(await files.listFiles(DOCUMENTS_DIRECTORY)).toHaveLength(3);
  });

  it('opens each document at most twice when the engine dies during a merge', async () => {
    const ids = await Promise.all(
      ['One.', 'Two.', 'Three.', 'Four.'].map((text) => importPages(text)),
    );
    const engine = createCrashingEngine(ids.length);
    const call = vi.spyOn(engine, 'call');

    const { pages } = await mergeDocuments(
      { ...context, engine, engineDocuments: new EngineDocuments(engine, files) },
      ids,
    );

    expect(pages).toHaveLength(4);
    expect(call.mock.calls.filter(([method]) => method === 'document.open')).toHaveLength(8);
  });

  it('leaves no file when the source is deleted before the result is saved', async () => {
    const id = await importPages('First page.');
    const pdf = await arrangePages(context, id, selectUnrotated([0]));
    await deleteDocument(context, id);

    await expect(saveEditedPdf(context, pdf, { title: 'Result' })).rejects.toMatchObject({
      code: 'not_found',
    });

    expect(await files.listFiles(DOCUMENTS_DIRECTORY)).toEqual([]);
  });
});

describe('versions', () => {
  async function createThreeVersions(): Promise<string[]> {
    const firstId = await importPages('First page.', 'Second page.', 'Third page.');
    const secondId = await save(arrangePages(context, firstId, selectUnrotated([0, 1])), firstId);
    return [
      firstId,
      secondId,
      await save(arrangePages(context, secondId, selectUnrotated([0])), secondId),
    ];
  }

  it('shows only the newest in the Library, under the same title', async () => {
    const [, , newestId] = await createThreeVersions();

    expect(await context.database.read(listEditableDocuments)).toMatchObject([
      { document: { id: newestId, title: 'Lease' } },
    ]);
  });

  it('restores an earlier version and keeps the others', async () => {
    const [firstId] = await createThreeVersions();

    await context.database.write((session) => setCurrentVersion(session, firstId, firstId));

    expect(await listLibraryIds()).toEqual([firstId]);
    expect(await listTexts(firstId)).toHaveLength(3);
    expect(await context.database.read((session) => listVersions(session, firstId))).toHaveLength(
      3,
    );
  });

  it('deletes the files of every version with the document', async () => {
    await deleteDocument(context, (await createThreeVersions())[2]);

    expect(await files.listFiles(DOCUMENTS_DIRECTORY)).toEqual([]);
  });
});

describe('signatures', () => {
  it('are stored as PNGs that are transparent around the ink', async () => {
    const { imagePath, width, height } = await saveSignature(context, BLUE_LINE);

    const pixels = await sharp(await files.readFile(imagePath))
      .raw()
      .toBuffer();
    const getPixel = (x: number, y: number): number[] => [
      ...pixels.subarray(4 * (y * width + x)).subarray(0, 4),
    ];
    expect(getPixel(width / 2, height / 2)).toEqual([0, 0, 255, 255]);
    expect(getPixel(width - 1, 0)[3]).toBe(0);
  });

  it('lose their file when they are deleted', async () => {
    const signature = await saveSignature(context, BLUE_LINE);

    await deleteSignature(context, signature);

    expect(await files.hasFile(signature.imagePath)).toBe(false);
  });
});

describe('images to PDF', () => {
  it('sets each photo upright inside the margins, on a page of its orientation', async () => {
    const photo = sharp({
      create: { width: 300, height: 100, channels: 3, background: 'black' },
    }).jpeg();
    const photos = [
      await photo.toBuffer(),
      await photo.withMetadata({ orientation: 6 }).toBuffer(),
    ];
    const images = await Promise.all(
      photos.map((bytes) => stageImage(context, createMemoryFile('photo.jpg', bytes))),
    );

    const id = await saveImagesAsPdf(context, images, {
      title: 'Photos v1.2',
      paperSize: 'letter',
      marginSize: 'wide',
    });

    const firstPage = await renderWithPoppler(await readSourceFile(id));
    expect(await context.database.read((session) => listPages(session, id))).toMatchObject([
      { width: 792, height: 612 },
      { width: 612, height: 792 },
    ]);
    expect([
      getDarkestValue(firstPage, [0, 0, 47, 612]),
      getDarkestValue(firstPage, [49, 300, 50, 301]),
    ]).toEqual([255, 0]);
  });
});
