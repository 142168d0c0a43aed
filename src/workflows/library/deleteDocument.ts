import { eq } from 'drizzle-orm';

import { listEarlierVersions } from '../../storage/documentRepository';
import {
  getDocumentCacheDirectory,
  getDocumentDirectory,
  getDocumentTemporaryDirectory,
} from '../../storage/fileStore';
import { documents } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';

/** Deletes the rows first: files that an interruption leaves are removed after the next launch. */
export async function deleteDocument(context: WorkflowContext, documentId: string): Promise<void> {
  const earlierVersions = await context.database.write(async (session) => {
    const versions = await listEarlierVersions(session, documentId);
    await session.delete(documents).where(eq(documents.id, documentId));
    return versions;
  });
  context.engineDocuments.closeIdleFiles();
  for (const id of [documentId, ...earlierVersions.map((version) => version.id)]) {
    await context.files.deletePath(getDocumentDirectory(id));
    await context.files.deletePath(getDocumentCacheDirectory(id));
    await context.files.deletePath(getDocumentTemporaryDirectory(id));
  }
}
