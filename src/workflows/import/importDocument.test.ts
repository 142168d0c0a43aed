import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { createMemoryFile } from '../../../dev/memory/memoryServices';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { createCrashingEngine } from '../../../dev/testing/faults';
import { createPhoto, drawScene } from '../../../dev/testing/pagePhotos';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import { listDocumentBlocks } from '../../storage/blockRepository';
import { getDocument } from '../../storage/documentRepository';
import { listPages } from '../../storage/pageRepository';
import { documents } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { deleteAllData } from '../library/deleteAllData';
import { importDocument, type ImportOptions } from './importDocument';

const PDF_PATH = 'dev/samples/files/insurance-renewal.pdf';
const PDF_BYTES = new Uint8Array(readFileSync(PDF_PATH));
const DOCX_BYTES = new Uint8Array(readFileSync('dev/samples/files/furniture-quote.docx'));

let files: MemoryFileStore;
let context: WorkflowContext;

beforeEach(async () => {
  files = new MemoryFileStore();
  context = await createNodeWorkflowContext({ files });
});

async function importBytes(
  name: string,
  contents: Uint8Array | Uint8Array[],
  options: Partial<ImportOptions> = {},
) {
  const externalFiles = [contents].flat().map((bytes) => createMemoryFile(name, bytes));
  const documentId = await importDocument(context, externalFiles, {
    maxFileBytes: Infinity,
    ...options,
  });
  return context.database.read(async (session) => ({
    document: await getDocument(session, documentId),
    pages: await listPages(session, documentId),
    blocks: await listDocumentBlocks(session, documentId),
  }));
}

function encryptPdf(userPassword: string): Uint8Array {
  return new Uint8Array(
    execFileSync('qpdf', ['--encrypt', userPassword, 'owner', '256', '--', PDF_PATH, '-']),
  );
}

async function expectNothingStored(): Promise<void> {
  expect(files.listAllPaths()).toEqual([]);
  expect(await context.database.read((session) => session.select().from(documents))).toEqual([]);
}

describe('importDocument', () => {
  it('stores a PDF with its title, pages and language', async () => {
    const { document } = await importBytes('Renewal v1.2.pdf', PDF_BYTES);

    expect(document).toMatchObject({
      title: 'Renewal v1.2',
      sourceKind: 'pdf',
      pageCount: 2,
      language: 'en',
      status: 'recognized',
    });
  });

  it('takes the type from the content, not from the name', async () => {
    const { document } = await importBytes('quote.pdf', DOCX_BYTES);

    expect(document.sourceKind).toBe('docx');
  });

  it("keeps a file's name out of its stored path", async () => {
    const { document } = await importBytes('../../escape.pdf', PDF_BYTES);

    expect(files.listAllPaths()).toEqual([`documents/${document.id}/source.pdf`]);
  });

  it('makes one document of several photos, with pages that wait for OCR', async () => {
    const { pages } = await importBytes('IMG_0001.jpg', [await createPhoto(), await createPhoto()]);

    expect(pages.map(({ index, recognitionStatus }) => [index, recognitionStatus])).toEqual([
      [0, 'pending'],
      [1, 'pending'],
    ]);
  });

  it('refuses more photos than a document has pages', async () => {
    const photos = Array<Uint8Array>(MAX_PAGE_COUNT + 1).fill(await createPhoto());

    await expect(importBytes('a.jpg', photos)).rejects.toMatchObject({ code: 'too_many_pages' });
  });

  it('converts a TIFF to PNG pages', async () => {
    const { pages } = await importBytes(
      'fax.tif',
      new Uint8Array(await drawScene({}).tiff().toBuffer()),
    );

    expect(await sharp(await files.readFile(pages[0].imagePath!)).metadata()).toMatchObject({
      format: 'png',
    });
  });

  it('makes one upright PNG page of a portrait HEIC', async () => {
    const { pages } = await importBytes(
      'photo.heic',
      new Uint8Array(readFileSync('dev/testing/portrait.heic')),
    );

    expect(await sharp(await files.readFile(pages[0].imagePath!)).metadata()).toMatchObject({
      format: 'png',
      width: 96,
      height: 128,
    });
  });

  it('refuses a file over the limit without reading it', async () => {
    const file = {
      name: 'large.pdf',
      sizeBytes: 20 * 1024 * 1024,
      readBytes: vi.fn(),
      release: vi.fn(),
    };

    await expect(
      importDocument(context, [file], { maxFileBytes: 10 * 1024 * 1024 }),
    ).rejects.toMatchObject({ code: 'file_too_large', values: { limitMegabytes: 10 } });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['password_required', undefined],
    ['password_incorrect', 'wrong'],
  ])('reports %s for a protected PDF', async (code, password) => {
    await expect(
      importBytes('locked.pdf', encryptPdf('secret'), { password }),
    ).rejects.toMatchObject({ code });
  });

  it('stores a protected PDF so that it opens again without its password', async () => {
    const { document } = await importBytes('locked.pdf', encryptPdf('secret'), {
      password: 'secret',
    });

    const reopened = await context.engine.call('document.open', {
      bytes: await files.readFile(document.sourceFilePath!),
      fileName: '',
    });

    expect(reopened.pages).toHaveLength(2);
  });

  it('opens a PDF with only an owner password without asking', async () => {
    const { blocks } = await importBytes('restricted.pdf', encryptPdf(''));

    expect(blocks.map(({ text }) => text)).toContain('Home Insurance Renewal');
  });

  it.each([
    ['empty_file', new Uint8Array(0)],
    ['damaged_file', PDF_BYTES.slice(0, 300)],
    ['damaged_file', DOCX_BYTES.slice(0, 1000)],
    ['damaged_file', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0, 1, 2)],
    ['unsupported_type', Uint8Array.from({ length: 4000 }, (_, index) => (index * 37) % 256)],
  ])('reports %s and leaves nothing behind (case %#)', async (code, bytes) => {
    await expect(importBytes('file', bytes)).rejects.toMatchObject({ code });
    await expectNothingStored();
  });

  it.each([0, 1, 2, 3])(
    'leaves nothing behind when the disk fills after %i writes',
    async (writeCount) => {
      files.remainingWriteCount = writeCount;

      await expect(
        importBytes('a.jpg', [await createPhoto(), await createPhoto()]),
      ).rejects.toMatchObject({ code: 'storage_full' });
      await expectNothingStored();
    },
  );

  it('leaves nothing behind when it is cancelled', async () => {
    const abortController = new AbortController();

    const result = importBytes('a.pdf', PDF_BYTES, {
      signal: abortController.signal,
      onProgress: () => abortController.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    await expectNothingStored();
  });

  it('adds no document whose files were removed by "Delete all data"', async () => {
    const photo = createMemoryFile('a.jpg', await createPhoto());
    const latePhoto = { ...photo, readBytes: () => deleteAllData(context).then(photo.readBytes) };

    const result = importDocument(context, [photo, latePhoto], { maxFileBytes: Infinity });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    await expectNothingStored();
  });

  it.each(['webp', 'gif', 'avif'] as const)('reports %s as unsupported', async (format) => {
    const bytes = new Uint8Array(await drawScene().resize(60).toFormat(format).toBuffer());

    await expect(importBytes('photo.jpg', bytes)).rejects.toMatchObject({
      code: 'unsupported_type',
    });
  });

  it.each([0, 1])('completes when the engine dies at call %i', async (callIndex) => {
    context = await createNodeWorkflowContext({ files, engine: createCrashingEngine(callIndex) });

    const { document } = await importBytes('a.pdf', PDF_BYTES);

    expect(files.listAllPaths()).toEqual([document.sourceFilePath]);
  });
});
