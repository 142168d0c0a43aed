import { Mutex } from 'async-mutex';

import type { PageFilter } from '../../domain/documents';
import { hasErrorCode } from '../../domain/errors';
import { addRotations, type Quad } from '../../domain/geometry';
import type { PageEdits } from '../../imaging/drawPage';
import { updateDocument } from '../../storage/documentRepository';
import { findPage, listPages, updatePage } from '../../storage/pageRepository';
import type { PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { detectPageCorners, storePageImage, type PageImage } from './photoPages';
import { deleteScanPages } from './scanPages';
import { isAwaitingCrop } from './scanRecords';

/** Returns the edits that differ from the page's current ones, or null to leave it as it is. */
type GetChanges = (page: PageRecord) => Partial<PageEdits> | null;

/** Pages are rendered one at a time, which bounds memory and keeps edits in order. */
const renderMutexes = new WeakMap<WorkflowContext, Mutex>();

function getRenderMutex(context: WorkflowContext): Mutex {
  const mutex = renderMutexes.get(context) ?? new Mutex();
  renderMutexes.set(context, mutex);
  return mutex;
}

function hasSameGeometry(first: PageEdits, second: PageEdits): boolean {
  return (
    first.rotation === second.rotation &&
    JSON.stringify(first.cropQuad) === JSON.stringify(second.cropQuad)
  );
}

/** Returns the page as it was before, or null if it has been deleted. */
function commitPageImage(
  context: WorkflowContext,
  pageId: string,
  pageImage: PageImage,
): Promise<PageRecord | null> {
  return context.database.write(async (session) => {
    const page = await findPage(session, pageId);
    if (!page) return null;
    // The current row is compared, because OCR can rotate the page while an edit is rendered.
    const recognitionStatus = hasSameGeometry(page, pageImage) ? page.recognitionStatus : 'pending';
    await updatePage(session, pageId, { ...pageImage, recognitionStatus });
    await updateDocument(session, page.documentId, { isCapturing: true });
    return page;
  });
}

async function renderPage(
  context: WorkflowContext,
  pageId: string,
  getChanges: GetChanges,
): Promise<void> {
  const page = await context.database.read((session) => findPage(session, pageId));
  const changes = page && getChanges(page);
  if (!page?.photoPath || !changes) return;
  const photoBytes = await context.files.readFile(page.photoPath);
  const cropQuad = isAwaitingCrop(page)
    ? await detectPageCorners(context, photoBytes)
    : page.cropQuad;
  const edits = { ...page, cropQuad, ...changes };
  const { pageImage } = await storePageImage(context, page.documentId, photoBytes, edits);

  const previous = await commitPageImage(context, pageId, pageImage);
  const unusedPath = previous ? previous.imagePath : pageImage.imagePath;
  if (unusedPath && unusedPath !== page.photoPath) await context.files.deletePath(unusedPath);
}

function editPage(context: WorkflowContext, pageId: string, getChanges: GetChanges): Promise<void> {
  return getRenderMutex(context).runExclusive(() => renderPage(context, pageId, getChanges));
}

export function waitForPageEdits(context: WorkflowContext): Promise<void> {
  return getRenderMutex(context).runExclusive(() => undefined);
}

/** Detects, crops and flattens the new pages. Deletes a page whose photo cannot be decoded. */
export async function cropNewPages(context: WorkflowContext, documentId: string): Promise<void> {
  const pages = await context.database.read((session) => listPages(session, documentId));
  for (const { id } of pages.filter(isAwaitingCrop)) {
    try {
      await editPage(context, id, (page) => (isAwaitingCrop(page) ? {} : null));
    } catch (error) {
      if (hasErrorCode(error, 'damaged_file')) await deleteScanPages(context, documentId, [id]);
      throw error;
    }
  }
}

export function cropPage(
  context: WorkflowContext,
  pageId: string,
  cropQuad: Quad | null,
): Promise<void> {
  return editPage(context, pageId, () => ({ cropQuad }));
}

export function rotatePageClockwise(context: WorkflowContext, pageId: string): Promise<void> {
  return editPage(context, pageId, (page) => ({ rotation: addRotations(page.rotation, 90) }));
}

export async function setPagesFilter(
  context: WorkflowContext,
  pageIds: string[],
  filter: PageFilter,
): Promise<void> {
  // All are queued at once, so that `waitForPageEdits` waits for the last of them.
  await Promise.all(
    pageIds.map((id) =>
      editPage(context, id, (page) => (page.filter === filter ? null : { filter })),
    ),
  );
}
