import { findDocument, updateDocument } from '../../storage/documentRepository';
import { getDocumentDirectory } from '../../storage/fileStore';
import { listPages } from '../../storage/pageRepository';
import type { WorkflowContext } from '../context';
import { deleteDocument } from '../library/deleteDocument';
import { resumeWork } from '../resumeWork';
import { cropNewPages, waitForPageEdits } from './editPages';

/** Ends the capture and starts OCR. A scan without pages is deleted; an unchanged one is left. */
export async function finishScan(context: WorkflowContext, documentId: string): Promise<void> {
  await cropNewPages(context, documentId);
  await waitForPageEdits(context);
  const document = await context.database.read((session) => findDocument(session, documentId));
  if (!document?.isCapturing) return;
  if (document.pageCount === 0) return deleteDocument(context, documentId);

  const files = await context.files.listFiles(getDocumentDirectory(documentId));
  await context.database.write(async (session) => {
    const pages = await listPages(session, documentId);
    const needsRecognition = pages.some((page) => page.recognitionStatus === 'pending');
    await updateDocument(session, documentId, {
      isCapturing: false,
      status: needsRecognition ? 'draft' : document.status,
      sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    });
  });
  resumeWork(context);
}
