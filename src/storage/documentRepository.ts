import { eq } from 'drizzle-orm';

import { AppError } from '../domain/errors';
import { normalizeForSearch } from '../domain/search';
import type { Session } from './database';
import { isInList } from './jsonRows';
import { documents, type DocumentRecord, type NewDocument } from './schema/documents';

export async function findDocument(
  session: Session,
  documentId: string,
): Promise<DocumentRecord | null> {
  const [document] = await session.select().from(documents).where(eq(documents.id, documentId));
  return document ?? null;
}

/** Returns those of `documentIds` that name a document. */
export async function selectStoredIds(
  session: Session,
  documentIds: string[],
): Promise<Set<string>> {
  const rows = await session
    .select({ id: documents.id })
    .from(documents)
    .where(isInList(documents.id, documentIds));
  return new Set(rows.map(({ id }) => id));
}

export async function getDocument(session: Session, documentId: string): Promise<DocumentRecord> {
  const document = await findDocument(session, documentId);
  if (!document) throw new AppError('not_found', `No document has id=${documentId}`);
  return document;
}

export async function insertDocument(session: Session, document: NewDocument): Promise<void> {
  await session
    .insert(documents)
    .values({ ...document, searchTitle: normalizeForSearch(document.title) });
}

/** Applies `changes` and sets `updatedAt` to the current time. */
export async function updateDocument(
  session: Session,
  documentId: string,
  changes: Partial<NewDocument>,
): Promise<void> {
  const searchTitle = changes.title && normalizeForSearch(changes.title);
  await session
    .update(documents)
    .set({ updatedAt: new Date().toISOString(), ...changes, searchTitle })
    .where(eq(documents.id, documentId));
}

export function listEarlierVersions(
  session: Session,
  documentId: string,
): Promise<DocumentRecord[]> {
  return session
    .select()
    .from(documents)
    .where(eq(documents.currentVersionId, documentId))
    .orderBy(documents.updatedAt);
}
