import type { UseQueryResult } from '@tanstack/react-query';

import { getDocument } from '../storage/documentRepository';
import { listPages } from '../storage/pageRepository';
import {
  documents,
  pages,
  type DocumentRecord,
  type PageRecord,
} from '../storage/schema/documents';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface DocumentWithPages {
  document: DocumentRecord;
  pages: PageRecord[];
}

/** Fails with `not_found` once the document is deleted. */
export function useDocument(documentId: string): UseQueryResult<DocumentWithPages> {
  return useDatabaseQuery({
    key: ['document', documentId],
    tables: [documents, pages],
    read: async (session) => ({
      document: await getDocument(session, documentId),
      pages: await listPages(session, documentId),
    }),
  });
}
