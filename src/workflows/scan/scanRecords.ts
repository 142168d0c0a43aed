import { and, desc, eq, gt, inArray } from 'drizzle-orm';

import type { Session } from '../../storage/database';
import { updateDocument } from '../../storage/documentRepository';
import { listPages, updatePage } from '../../storage/pageRepository';
import {
  documents,
  pages,
  type DocumentRecord,
  type PageRecord,
} from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { getPageCacheDirectory } from '../pageCache';

/** A capture is stored at once; its `imagePath` names the photo until the page is cropped. */
export function isAwaitingCrop(page: PageRecord): boolean {
  return page.imagePath === page.photoPath;
}

/** Returns the newest scan that has pages and was not finished. */
export async function findInterruptedScan(session: Session): Promise<DocumentRecord | null> {
  const [document] = await session
    .select()
    .from(documents)
    .where(and(eq(documents.isCapturing, true), gt(documents.pageCount, 0)))
    .orderBy(desc(documents.updatedAt))
    .limit(1);
  return document ?? null;
}

/** Makes `orderedPages` the document's page order, and defers OCR until `finishScan`. */
export async function savePageOrder(
  session: Session,
  documentId: string,
  orderedPages: Pick<PageRecord, 'id' | 'index'>[],
): Promise<void> {
  for (const [index, page] of orderedPages.entries()) {
    if (page.index !== index) await updatePage(session, page.id, { index });
  }
  await updateDocument(session, documentId, { pageCount: orderedPages.length, isCapturing: true });
}

/** Returns the deleted rows, whose files the caller deletes after the commit. */
export async function deletePageRows(
  session: Session,
  documentId: string,
  pageIds: string[],
): Promise<PageRecord[]> {
  const allPages = await listPages(session, documentId);
  await session.delete(pages).where(inArray(pages.id, pageIds));
  const remainingPages = allPages.filter((page) => !pageIds.includes(page.id));
  await savePageOrder(session, documentId, remainingPages);
  return allPages.filter((page) => pageIds.includes(page.id));
}

export async function deletePageFiles(
  context: WorkflowContext,
  deletedPages: PageRecord[],
): Promise<void> {
  for (const page of deletedPages) {
    for (const path of [page.photoPath, page.imagePath, getPageCacheDirectory(page)]) {
      if (path) await context.files.deletePath(path);
    }
  }
}
