import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../shared/useDatabaseQuery';
import { listPages } from '../../storage/pageRepository';
import { pages, type PageRecord } from '../../storage/schema/documents';

/** The list is empty until the first capture creates the document. */
export function useScanPages(documentId: string): UseQueryResult<PageRecord[]> {
  return useDatabaseQuery({
    key: ['scanPages', documentId],
    tables: [pages],
    read: (session) => listPages(session, documentId),
  });
}
