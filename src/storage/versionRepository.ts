import { eq, or } from 'drizzle-orm';

import type { Session } from './database';
import { getDocument, updateDocument } from './documentRepository';
import { documents } from './schema/documents';

/**
 * Shows `versionId` in the Library in place of the current version of `documentId`, under the same
 * title. Every version is a whole document, so this moves no page and no file.
 */
export async function setCurrentVersion(
  session: Session,
  documentId: string,
  versionId: string,
): Promise<void> {
  const { currentVersionId } = await getDocument(session, documentId);
  const { id, title } = await getDocument(session, currentVersionId ?? documentId);
  await session
    .update(documents)
    .set({ currentVersionId: versionId })
    .where(or(eq(documents.id, id), eq(documents.currentVersionId, id)));
  await updateDocument(session, versionId, { currentVersionId: null, title });
}
