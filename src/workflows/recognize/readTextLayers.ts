import { findPage, listPages, updatePage } from '../../storage/pageRepository';
import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { withDocumentHandle } from '../documentPdf';
import { storePageContent } from './storePageContent';

const PAGES_PER_CALL = 10;

/** True for a page of a long PDF whose text layer the import did not read. */
export function isAwaitingTextLayer(page: PageRecord): boolean {
  return (
    page.isTextLayerUnread && page.recognitionStatus === 'pending' && !page.recognitionSettings
  );
}

/** Reads the next `PAGES_PER_CALL` of them. Those without a usable text layer stay pending, for OCR. */
export async function readTextLayers(
  context: WorkflowContext,
  document: DocumentRecord,
): Promise<void> {
  const allPages = await context.database.read((session) => listPages(session, document.id));
  const pages = allPages.filter(isAwaitingTextLayer).slice(0, PAGES_PER_CALL);
  // After a failure, OCR tries each page on its own and marks those that fail again.
  const readPages = await withDocumentHandle(context, document, pages, (handle) =>
    context.engine.call('document.readPages', {
      handle,
      pageIndexes: pages.map(({ index }) => index),
    }),
  ).catch(() => []);

  await context.database.write(async (session) => {
    for (const [index, page] of pages.entries()) {
      if (!(await findPage(session, page.id))) return;
      const content = readPages.at(index);
      if (content && !content.needsOcr)
        await storePageContent(context, session, page, content, 'done');
      await updatePage(session, page.id, { isTextLayerUnread: false });
    }
  });
}
