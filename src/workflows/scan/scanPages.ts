import { AppError } from '../../domain/errors';
import { getImagePageSize } from '../../domain/geometry';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import type { Session } from '../../storage/database';
import { findDocument, insertDocument } from '../../storage/documentRepository';
import { insertPages, listPages } from '../../storage/pageRepository';
import type { NewPage, PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { storeImage, toDrawablePhoto } from './photoPages';
import { deletePageFiles, deletePageRows, savePageOrder } from './scanRecords';

interface NewScanPage {
  /** The first page creates the document. */
  documentId: string;
  defaultTitle: string;
  /** JPEG, PNG or HEIC. */
  photoBytes: Uint8Array;
  /** The page that this one is a retake of. */
  replacedPageId?: string;
}

async function ensureScanDocument(session: Session, id: string, title: string): Promise<void> {
  if (await findDocument(session, id)) return;
  const now = new Date().toISOString();
  await insertDocument(session, {
    id,
    title,
    hasDefaultTitle: true,
    sourceKind: 'scan',
    pageCount: 0,
    sizeBytes: 0,
    status: 'draft',
    createdAt: now,
    updatedAt: now,
  });
}

/** Returns the rows that `page` replaced. */
async function insertScanPage(
  session: Session,
  page: Omit<NewPage, 'index'>,
  replacedPageId: string | undefined,
): Promise<PageRecord[]> {
  const { documentId } = page;
  const replacedPages = replacedPageId
    ? await deletePageRows(session, documentId, [replacedPageId])
    : [];
  const otherPages = await listPages(session, documentId);
  if (otherPages.length >= MAX_PAGE_COUNT) {
    throw new AppError('too_many_pages', `The scan has ${otherPages.length} pages`, {
      limit: MAX_PAGE_COUNT,
    });
  }
  const index = replacedPages[0]?.index ?? otherPages.length;
  const newPage = { ...page, index, filter: replacedPages[0]?.filter };
  await insertPages(session, [newPage]);
  await savePageOrder(session, documentId, [
    ...otherPages.slice(0, index),
    newPage,
    ...otherPages.slice(index),
  ]);
  return replacedPages;
}

/** Stores a photo as a page and returns the page's id. `cropNewPages` crops it later. */
export async function addScanPage(
  context: WorkflowContext,
  { documentId, defaultTitle, photoBytes, replacedPageId }: NewScanPage,
): Promise<string> {
  const bytes = await toDrawablePhoto(context, photoBytes);
  const size = getImagePageSize(await context.imaging.getImageSize(bytes));
  const photoPath = await storeImage(context, documentId, bytes);
  const page: Omit<NewPage, 'index'> = {
    ...size,
    id: context.createId(),
    documentId,
    photoPath,
    imagePath: photoPath,
    recognitionStatus: 'pending',
  };
  const replacedPages = await context.database
    .write(async (session) => {
      await ensureScanDocument(session, documentId, defaultTitle);
      return insertScanPage(session, page, replacedPageId);
    })
    .catch(async (error) => {
      await context.files.deletePath(photoPath);
      throw error;
    });
  await deletePageFiles(context, replacedPages);
  return page.id;
}

export async function deleteScanPages(
  context: WorkflowContext,
  documentId: string,
  pageIds: string[],
): Promise<void> {
  const deletedPages = await context.database.write((session) =>
    deletePageRows(session, documentId, pageIds),
  );
  await deletePageFiles(context, deletedPages);
}

export function moveScanPage(
  context: WorkflowContext,
  page: PageRecord,
  targetIndex: number,
): Promise<void> {
  return context.database.write(async (session) => {
    const allPages = await listPages(session, page.documentId);
    const movedPages = allPages.filter(({ id }) => id === page.id);
    const orderedPages = allPages.filter(({ id }) => id !== page.id);
    orderedPages.splice(targetIndex, 0, ...movedPages);
    await savePageOrder(session, page.documentId, orderedPages);
  });
}
