import { beforeEach, describe, expect, it, vi } from 'vitest';

import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { createPhoto, drawScene, PAGE_CORNERS } from '../../../dev/testing/pagePhotos';
import { getQuadDistance } from '../../domain/quads';
import { findDocument } from '../../storage/documentRepository';
import { listPages, updatePage } from '../../storage/pageRepository';
import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { resumeWork } from '../resumeWork';
import { cropNewPages, cropPage, rotatePageClockwise, setPagesFilter } from './editPages';
import { finishScan } from './finishScan';
import { preparePhotoPage } from './photoPages';
import { addScanPage, deleteScanPages, moveScanPage } from './scanPages';
import { findInterruptedScan, isAwaitingCrop } from './scanRecords';

vi.mock('../resumeWork', () => ({ resumeWork: vi.fn() }));

const documentId = 'scan';
let context: WorkflowContext;
let files: MemoryFileStore;
let photoBytes: Uint8Array;

beforeEach(async () => {
  vi.clearAllMocks();
  files = new MemoryFileStore();
  context = await createNodeWorkflowContext({ files });
  photoBytes = await createPhoto();
});

function addPage(replacedPageId?: string): Promise<string> {
  return addScanPage(context, { documentId, defaultTitle: 'Scan', photoBytes, replacedPageId });
}

function readPages(): Promise<PageRecord[]> {
  return context.database.read((session) => listPages(session, documentId));
}

function readDocument(): Promise<DocumentRecord | null> {
  return context.database.read((session) => findDocument(session, documentId));
}

async function expectPageOrder(expectedIds: string[]): Promise<void> {
  const pages = await readPages();
  expect(pages.map(({ id, index }) => [id, index])).toEqual(
    expectedIds.map((id, index) => [id, index]),
  );
  expect((await readDocument())?.pageCount).toBe(expectedIds.length);
  const referencedPaths = new Set(pages.flatMap((page) => [page.photoPath, page.imagePath]));
  expect(new Set(files.listAllPaths())).toEqual(referencedPaths);
}

async function addRecognizedPage(): Promise<string> {
  const id = await addPage();
  await finishScan(context, documentId);
  await context.database.write((session) => updatePage(session, id, { recognitionStatus: 'done' }));
  return id;
}

describe('capturing', () => {
  it('crops a page and leaves its photo unmodified', async () => {
    await addPage();
    await cropNewPages(context, documentId);
    const [page] = await readPages();
    expect(getQuadDistance(page.cropQuad!, PAGE_CORNERS)).toBeLessThan(3);
    expect(await files.readFile(page.photoPath!)).toEqual(photoBytes);
  });

  it('keeps all 50 captures when the process is killed before any is cropped', async () => {
    const ids: string[] = [];
    for (let count = 0; count < 50; count++) ids.push(await addPage());
    context = await createNodeWorkflowContext(context);
    expect(await context.database.read(findInterruptedScan)).toMatchObject({ id: documentId });
    await expectPageOrder(ids);
  });

  it('crops the remaining pages and starts OCR when an interrupted scan is finished', async () => {
    await addPage();
    context = await createNodeWorkflowContext(context);
    await finishScan(context, documentId);
    expect((await readPages()).map(isAwaitingCrop)).toEqual([false]);
    expect(await readDocument()).toMatchObject({ isCapturing: false, status: 'draft' });
    expect(resumeWork).toHaveBeenCalledOnce();
  });

  it('adds pages to a finished scan without reading the old ones again', async () => {
    await addRecognizedPage();
    await addPage();
    await finishScan(context, documentId);
    expect((await readPages()).map((page) => page.recognitionStatus)).toEqual(['done', 'pending']);
  });

  it('keeps the old page when storage is full during a retake', async () => {
    const id = await addPage();
    files.remainingWriteCount = 0;
    await expect(addPage(id)).rejects.toMatchObject({ code: 'storage_full' });
    await expectPageOrder([id]);
  });

  it('refuses a file that is not a photo and creates no document', async () => {
    photoBytes = new TextEncoder().encode('GIF89a');
    await expect(addPage()).rejects.toMatchObject({ code: 'unsupported_type' });
    expect(await readDocument()).toBeNull();
  });
});

describe('arranging', () => {
  it('puts a retake in the position of the page that it replaces', async () => {
    const [first, second, third] = [await addPage(), await addPage(), await addPage()];
    await expectPageOrder([first, await addPage(second), third]);
  });

  it('moves a page', async () => {
    const [first, second, third] = [await addPage(), await addPage(), await addPage()];
    await moveScanPage(context, (await readPages())[0], 2);
    await expectPageOrder([second, third, first]);
  });

  it('leaves no file of a page that is deleted while it is being cropped', async () => {
    const [first, second] = [await addPage(), await addPage()];
    const renderPage = context.imaging.renderPage;
    vi.spyOn(context.imaging, 'renderPage').mockImplementationOnce(async (...parameters) => {
      await deleteScanPages(context, documentId, [first]);
      return renderPage(...parameters);
    });
    await cropNewPages(context, documentId);
    await expectPageOrder([second]);
  });

  it('deletes a scan that has no page left', async () => {
    await deleteScanPages(context, documentId, [await addPage()]);
    await finishScan(context, documentId);
    expect(await readDocument()).toBeNull();
  });
});

describe('editing', () => {
  it('applies edits that overlap in time one after the other', async () => {
    const id = await addPage();
    await Promise.all([
      rotatePageClockwise(context, id),
      setPagesFilter(context, [id], 'gray'),
      rotatePageClockwise(context, id),
    ]);
    expect((await readPages())[0]).toMatchObject({ rotation: 180, filter: 'gray' });
    await expectPageOrder([id]);
  });

  it('reads a page again after a new crop', async () => {
    await cropPage(context, await addRecognizedPage(), null);
    expect((await readPages())[0]).toMatchObject({ cropQuad: null, recognitionStatus: 'pending' });
  });

  it('reads a page again when a filter change overwrites the rotation that OCR stored', async () => {
    const id = await addRecognizedPage();
    const renderPage = context.imaging.renderPage;
    vi.spyOn(context.imaging, 'renderPage').mockImplementationOnce(async (...parameters) => {
      await context.database.write((session) => updatePage(session, id, { rotation: 180 }));
      return renderPage(...parameters);
    });
    await setPagesFilter(context, [id], 'gray');
    expect((await readPages())[0]).toMatchObject({ rotation: 0, recognitionStatus: 'pending' });
  });

  it('keeps the text of a page when its crop is saved unchanged', async () => {
    const id = await addRecognizedPage();
    await cropPage(context, id, (await readPages())[0].cropQuad);
    expect((await readPages())[0].recognitionStatus).toBe('done');
  });

  it('keeps the text of a page after a new filter', async () => {
    await setPagesFilter(context, [await addRecognizedPage()], 'blackAndWhite');
    expect((await readPages())[0].recognitionStatus).toBe('done');
  });
});

describe('preparePhotoPage', () => {
  it('gives a PNG a PNG page image', async () => {
    const page = await preparePhotoPage(context, documentId, await drawScene().png().toBuffer());
    expect(page.imagePath).toMatch(/\.png$/);
    expect(page.cropQuad).not.toBeNull();
  });
});
