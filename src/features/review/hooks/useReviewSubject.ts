import type { UseQueryResult } from '@tanstack/react-query';

import type { GlossaryEntry } from '../../../domain/translations';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { getDocument } from '../../../storage/documentRepository';
import { getGlossary } from '../../../storage/glossaryRepository';
import { documents, type DocumentRecord } from '../../../storage/schema/documents';
import { glossaries } from '../../../storage/schema/glossaries';
import { translations, type TranslationRecord } from '../../../storage/schema/translations';
import { listTranslations } from '../../../storage/translationRepository';

export interface ReviewSubject {
  document: DocumentRecord;
  translation: TranslationRecord;
  glossaryEntries: GlossaryEntry[];
}

/** Without a matching `translationId`, gives the newest translation, or null if there is none. */
export function useReviewSubject(
  documentId: string,
  translationId: string | undefined,
): UseQueryResult<ReviewSubject | null> {
  return useDatabaseQuery({
    key: ['reviewSubject', documentId, translationId],
    tables: [documents, translations, glossaries],
    async read(session) {
      const document = await getDocument(session, documentId);
      const candidates = await listTranslations(session, documentId);
      const translation = candidates.find(({ id }) => id === translationId) ?? candidates.at(0);
      if (!translation) return null;
      const { glossaryId } = translation;
      const glossaryEntries = glossaryId ? (await getGlossary(session, glossaryId)).entries : [];
      return { document, translation, glossaryEntries };
    },
  });
}
