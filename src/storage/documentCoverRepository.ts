import { and, desc, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';

import type { SourceKind } from '../domain/documents';
import type { Session } from './database';
import { documents, pages, type DocumentRecord, type PageRecord } from './schema/documents';

export interface DocumentCover {
  document: DocumentRecord;
  firstPage: PageRecord;
}

const EDITABLE_KINDS: SourceKind[] = ['pdf', 'scan', 'image'];

function selectCovers(session: Session, condition: SQL | undefined): Promise<DocumentCover[]> {
  return session
    .select({ document: documents, firstPage: pages })
    .from(documents)
    .innerJoin(pages, and(eq(pages.documentId, documents.id), eq(pages.index, 0)))
    .where(condition)
    .orderBy(desc(documents.updatedAt));
}

/** Returns the documents that PDF tools can edit, the newest first. */
export function listEditableDocuments(session: Session): Promise<DocumentCover[]> {
  return selectCovers(
    session,
    and(
      isNull(documents.currentVersionId),
      eq(documents.isCapturing, false),
      inArray(documents.sourceKind, EDITABLE_KINDS),
    ),
  );
}

/** Returns the document and its earlier versions. */
export function listVersions(session: Session, documentId: string): Promise<DocumentCover[]> {
  return selectCovers(
    session,
    or(eq(documents.id, documentId), eq(documents.currentVersionId, documentId)),
  );
}
