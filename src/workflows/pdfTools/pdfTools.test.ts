import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { createMemoryFile } from '../../../dev/memory/memoryServices';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { createCrashingEngine } from '../../../dev/testing/faults';
import { createScan } from '../../../dev/testing/scannedPages';
import {
  BLUE_LINE,
  importBytes,
  importPageTexts,
  listBlockTexts,
  readSourceFile,
  saveResult,
} from '../../../dev/testing/toolDocuments';
import {
  extractWithPoppler,
  getDarkestValue,
  renderWithPoppler,
} from '../../../dev/testing/writtenPdf';
import { listEditableDocuments, listVersions } from '../../storage/documentCoverRepository';
import { updateDocument } from '../../storage/documentRepository';
import { DOCUMENTS_DIRECTORY } from '../../storage/fileStore';
import { listPages } from '../../storage/pageRepository';
import { setCurrentVersion } from '../../storage/versionRepository';
import type { WorkflowContext } from '../context';
import { EngineDocuments } from '../engineDocuments';
import { deleteDocument } from '../library/deleteDocument';
import { arrangePages, mergeDocuments, selectUnrotated } from './editPdf';
import { saveImagesAsPdf, stageImage } from './imagesToPdf';
import { saveEditedPdf, splitDocument } from './saveEditedPdf';
import { deleteSignature, saveSignature } from './signatures';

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

async function listLibraryIds(): Promise<string[]> {
  return (await context.database.read(listEditableDocuments)).map(({ document }) => document.id);
}

describe('saving', () => {
  const parts = [0, 1].map((pageIndex) => ({
    title: `Part ${pageIndex + 1}`,
    pageIndexes: [pageIndex],
  }));

  it('stores each part of a split as a document', async () => {
    const ids = await splitDocument(
      context,
      await importPageTexts(context, 'First page.', 'Second page.'),
      parts,
    );

    const texts = await Promise.all(
      ids.map(async (id) => extractWithPoppler(await readSourceFile(context, id)).trim()),
    );
    expect(texts).toEqual(['First page.', 'Second page.']);
  });

  it('leaves no file and no row when the storage fills up during a split', async () => {
    const id = await importPageTexts(context, 'First page.', 'Second page.');
    files.remainingWriteCount = 1;

    await expect(splitDocument(context, id, parts)).rejects.toMatchObject({ code: 'storage_full' });

    expect(await listLibraryIds()).toEqual([id]);
    expect(await files.listFiles(DOCUMENTS_DIRECTORY)).toHaveLength(1);
  });

  it.each([0, 1, 2])('stores each part once when the engine dies at call %i', async (callIndex) => {
    const id = await importPageTexts(context, 'First page.', 'Second page.');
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
      ['One.', 'Two.', 'Three.', 'Four.'].map((text) => importPageTexts(context, text)),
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
    const id = await importPageTexts(context, 'First page.');
    const pdf = await arrangePages(context, id, selectUnrotated([0]));
    await deleteDocument(context, id);

    await expect(saveEditedPdf(context, pdf, { title: 'Result' })).rejects.toMatchObject({
      code: 'not_found',
    });

    expect(await files.listFiles(DOCUMENTS_DIRECTORY)).toEqual([]);
  });
});

describe('merging', () => {
  it('refuses documents that add up to more than 200 MB', async () => {
    const ids = [await importPageTexts(context, 'One.'), await importPageTexts(context, 'Two.')];
    for (const id of ids)
      await context.database.write((session) =>
        updateDocument(session, id, { sizeBytes: 101 * 2 ** 20 }),
      );

    await expect(mergeDocuments(context, ids)).rejects.toMatchObject({
      code: 'merge_too_large',
      values: { limitMegabytes: 200 },
    });
  });

  it('does not count the photos of a scan', async () => {
    const id = await importBytes(context, 'Letter.png', await createScan(['One']));
    await context.database.write((session) =>
      updateDocument(session, id, { sizeBytes: 201 * 2 ** 20 }),
    );

    expect((await mergeDocuments(context, [id, id])).pages).toHaveLength(2);
  });
});

describe('versions', () => {
  async function createThreeVersions(): Promise<string[]> {
    const firstId = await importPageTexts(context, 'First page.', 'Second page.', 'Third page.');
    const secondId = await saveResult(
      context,
      arrangePages(context, firstId, selectUnrotated([0, 1])),
      firstId,
    );
    return [
      firstId,
      secondId,
      await saveResult(context, arrangePages(context, secondId, selectUnrotated([0])), secondId),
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
    expect(await listBlockTexts(context, firstId)).toHaveLength(3);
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

    const firstPage = await renderWithPoppler(await readSourceFile(context, id));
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
