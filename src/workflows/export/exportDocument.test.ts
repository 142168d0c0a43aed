import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { InMemoryServer } from '../../../dev/in-memory-server/inMemoryServer';
import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import {
  createExportRequest,
  importTranslatedFile,
  type TranslatedDocument,
} from '../../../dev/testing/exportFixtures';
import { createCrashingEngine } from '../../../dev/testing/faults';
import { createTestPdf, showText } from '../../../dev/testing/handwrittenPdf';
import { translatedBlocks } from '../../storage/schema/translations';
import { TEMPORARY_DIRECTORY } from '../../storage/fileStore';
import type { WorkflowContext } from '../context';
import { deleteDocument } from '../library/deleteDocument';
import { exportDocument, getShareableFile } from './exportDocument';
import { createExportPreview, renderExportCover } from './exportPreview';

let api: InMemoryServer;
let files: MemoryFileStore;
let context: WorkflowContext;

beforeEach(async () => {
  api = new InMemoryServer('free');
  files = new MemoryFileStore();
  context = await createNodeWorkflowContext({ api, files });
});

afterEach(() => {
  context.engineDocuments.closeIdleFiles();
  vi.useRealTimers();
});

async function importTwoPagePdf(): Promise<TranslatedDocument> {
  const pages = ['The rent is due.', 'The lease ends.'].map((text) => ({
    content: showText(text, 72, 400),
  }));
  return importTranslatedFile(context, 'lease.pdf', await createTestPdf(...pages));
}

test('works without the server', async () => {
  const document = await importTwoPagePdf();
  api.isReachable = false;
  const result = await exportDocument(context, createExportRequest(document, 'docx'));
  expect(result.files).toMatchObject([
    { name: 'export.docx', mimeType: expect.stringContaining('wordprocessingml') },
  ]);
});

test('keeps a file name with ../ inside its temporary directory', async () => {
  const document = await importTranslatedFile(context, 'note.txt', 'The rent is due.');
  const result = await exportDocument(context, {
    ...createExportRequest(document, 'txt'),
    fileName: '../عقد',
  });
  expect(result.files[0].path).toBe(`${result.directory}/_._عقد.txt`);
});

test('shares several images as one archive', async () => {
  const result = await exportDocument(
    context,
    createExportRequest(await importTwoPagePdf(), 'jpg'),
  );
  const archive = await getShareableFile(context, result);
  expect(Object.keys(unzipSync(await files.readFile(archive.path)))).toEqual([
    'export-1.jpg',
    'export-2.jpg',
  ]);
});

test('leaves no file when the storage fills up midway', async () => {
  const document = await importTwoPagePdf();
  files.remainingWriteCount = 1;
  await expect(exportDocument(context, createExportRequest(document, 'png'))).rejects.toMatchObject(
    { code: 'storage_full' },
  );
  expect(await files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('leaves no file when it is cancelled midway', async () => {
  const controller = new AbortController();
  const call = {
    signal: controller.signal,
    onProgress: (fraction: number) => fraction > 0.5 && controller.abort(),
  };
  const request = createExportRequest(await importTwoPagePdf(), 'jpg');
  await expect(exportDocument(context, request, call)).rejects.toMatchObject({ code: 'cancelled' });
  expect(await files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
});

test('is deleted with its document', async () => {
  const document = await importTwoPagePdf();
  await exportDocument(context, createExportRequest(document, 'txt'));
  await deleteDocument(context, document.documentId);
  expect(files.listAllPaths()).toEqual([]);
});

test('leaves no file when its document is deleted midway', async () => {
  const document = await importTwoPagePdf();
  const exporting = exportDocument(context, createExportRequest(document, 'txt'));
  await Promise.all([
    expect(exporting).rejects.toMatchObject({ code: 'not_found' }),
    deleteDocument(context, document.documentId),
  ]);
  expect(files.listAllPaths()).toEqual([]);
});

test.each([0, 1, 2, 3, 4, 5])('finishes when the engine dies at call %i', async (callIndex) => {
  const request = createExportRequest(await importTwoPagePdf(), 'jpg');
  const restarted = await createNodeWorkflowContext({
    ...context,
    engine: createCrashingEngine(callIndex),
  });
  const result = await exportDocument(restarted, request);
  restarted.engineDocuments.closeIdleFiles();
  expect(result.files.map(({ name }) => name)).toEqual(['export-1.jpg', 'export-2.jpg']);
});

test('reports text without a translation, but not an address that needs none', async () => {
  const document = await importTranslatedFile(
    context,
    'note.txt',
    'The rent is due.\n\nana@example.org\n\n900',
  );
  await context.database.write((session) => session.delete(translatedBlocks));
  const { report } = await exportDocument(context, createExportRequest(document, 'html'));
  expect(report.map(({ text, outcome }) => [text, outcome])).toEqual([
    ['The rent is due.', 'untranslated'],
    ['ana@example.org', 'kept'],
    ['900', 'kept'],
  ]);
});

test('shows two pages as the cover of a bilingual PDF', async () => {
  const request = createExportRequest(await importTwoPagePdf(), 'pdf', 'sideBySide');
  const [original, translated] = await renderExportCover(context, request, {});
  expect(translated.bytes).not.toEqual(original.bytes);
});

describe('exact layout', () => {
  let request: ReturnType<typeof createExportRequest>;

  beforeEach(async () => {
    const bytes = await readFile('dev/samples/files/furniture-quote.docx');
    request = createExportRequest(
      await importTranslatedFile(context, 'quote.docx', new Uint8Array(bytes)),
      'pdf',
    );
    api.convertedPdf = await createTestPdf({ content: showText('Converted', 72, 400) });
  });

  test('costs one operation, and none when the same file is exported again later', async () => {
    const balance = api.balance;
    const result = await exportDocument(context, { ...request, usesExactLayout: true });
    vi.setSystemTime(Date.now() + 86_400_000);
    await exportDocument(context, { ...request, format: 'jpg', usesExactLayout: true });
    expect(await files.readFile(result.files[0].path)).toEqual(api.convertedPdf);
    expect(api.balance).toBe(balance - 1);
  });

  test('leaves no file when the document is deleted during the download', async () => {
    vi.spyOn(api, 'getJobPdf').mockImplementation(async () => {
      await deleteDocument(context, request.documentId);
      return api.convertedPdf;
    });
    const exporting = exportDocument(context, { ...request, usesExactLayout: true });
    await expect(exporting).rejects.toMatchObject({ code: 'not_found' });
    expect(files.listAllPaths()).toEqual([]);
  });

  test('uploads nothing without the opt-in, or for a preview', async () => {
    const submitConversion = vi.spyOn(api, 'submitConversion');
    await exportDocument(context, request);
    await createExportPreview(context, { ...request, usesExactLayout: true }, {});
    expect(submitConversion).not.toHaveBeenCalled();
  });
});
