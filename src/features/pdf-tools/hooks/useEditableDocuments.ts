import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import {
  listEditableDocuments,
  type DocumentCover,
} from '../../../storage/documentCoverRepository';
import { documents, pages } from '../../../storage/schema/documents';

export function useEditableDocuments(): UseQueryResult<DocumentCover[]> {
  return useDatabaseQuery({
    key: ['editableDocuments'],
    tables: [documents, pages],
    read: listEditableDocuments,
  });
}
