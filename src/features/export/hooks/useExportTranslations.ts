import type { UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import {
  listTranslationSummaries,
  type TranslationSummary,
} from '../../../storage/documentSummaryRepository';
import { translatedBlocks, translations } from '../../../storage/schema/translations';

/** Returns the translations that have text to export, the newest first. */
export function useExportTranslations(documentId: string): UseQueryResult<TranslationSummary[]> {
  return useDatabaseQuery({
    key: ['exportTranslations', documentId],
    tables: [translations, translatedBlocks],
    async read(session) {
      const summaries = await listTranslationSummaries(session, documentId);
      return summaries.filter(({ blockCount }) => blockCount > 0);
    },
  });
}
