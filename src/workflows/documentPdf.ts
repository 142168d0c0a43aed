import type { DocumentHandle } from '../domain/engine/documentApi';
import type { DocumentRecord, PageRecord } from '../storage/schema/documents';
import type { WorkflowContext } from './context';
import { retryAfterEngineRestart, type HandleCallback } from './engineDocuments';

async function createScanPdf(context: WorkflowContext, pages: PageRecord[]): Promise<Uint8Array> {
  const imagePages = await Promise.all(
    pages.map(async ({ id, imagePath, width, height }) => {
      if (!imagePath) throw new Error(`The page id=${id} has no image`);
      return { imageBytes: await context.files.readFile(imagePath), width, height, margin: 0 };
    }),
  );
  return retryAfterEngineRestart(() =>
    context.engine.call('pdf.createFromImages', { pages: imagePages }),
  );
}

/** Opens the source file of `document`, or for a scan a PDF made from all its `pages`. */
export async function withDocumentHandle<Result>(
  context: WorkflowContext,
  document: DocumentRecord,
  pages: PageRecord[],
  callback: HandleCallback<Result>,
): Promise<Result> {
  if (document.sourceFilePath)
    return context.engineDocuments.withFile(document.sourceFilePath, callback);
  return context.engineDocuments.withPdfBytes(await createScanPdf(context, pages), callback);
}

/** Opens a file that holds `page`, and passes the index that the page has in that file. */
export function withPageHandle<Result>(
  context: WorkflowContext,
  document: DocumentRecord,
  page: PageRecord,
  callback: (handle: DocumentHandle, pageIndex: number) => Promise<Result>,
): Promise<Result> {
  const pageIndex = document.sourceFilePath ? page.index : 0;
  return withDocumentHandle(context, document, [page], (handle) => callback(handle, pageIndex));
}
