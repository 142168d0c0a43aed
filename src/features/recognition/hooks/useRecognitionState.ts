import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { getDocument } from '../../../storage/documentRepository';
import { findLatestJob } from '../../../storage/jobRepository';
import { listPages } from '../../../storage/pageRepository';
import { listPageIdsBySource } from '../../../storage/recognitionRepository';
import {
  documents,
  pages,
  type DocumentRecord,
  type PageRecord,
} from '../../../storage/schema/documents';
import { jobs, type JobRecord } from '../../../storage/schema/jobs';
import type { PageSources } from '../pageScopes';

export interface RecognitionState extends PageSources<PageRecord> {
  document: DocumentRecord;
  /** The latest cloud OCR job. */
  job: JobRecord | null;
}

export function useRecognitionState(documentId: string): UseQueryResult<RecognitionState> {
  return useDatabaseQuery({
    key: ['recognitionState', documentId],
    tables: [documents, pages, jobs],
    read: async (session) => ({
      document: await getDocument(session, documentId),
      pages: await listPages(session, documentId),
      nativePageIds: await listPageIdsBySource(session, documentId, 'native'),
      cloudPageIds: await listPageIdsBySource(session, documentId, 'cloud'),
      job: await findLatestJob(session, 'ocr', documentId),
    }),
  });
}
