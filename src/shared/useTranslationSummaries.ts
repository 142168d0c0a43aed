import type { UseQueryResult } from '@tanstack/react-query';

import {
  listTranslationSummaries,
  type TranslationSummary,
} from '../storage/documentSummaryRepository';
import { translatedBlocks, translations } from '../storage/schema/translations';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the document's translations, the newest first. */
export function useTranslationSummaries(documentId: string): UseQueryResult<TranslationSummary[]> {
  return useDatabaseQuery({
    key: ['translationSummaries', documentId],
    tables: [translations, translatedBlocks],
    read: (session) => listTranslationSummaries(session, documentId),
  });
}
