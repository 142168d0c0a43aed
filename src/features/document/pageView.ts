import type { DocumentMatch } from '../../storage/documentSearchRepository';
import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import type { TranslationRecord } from '../../storage/schema/translations';
import type { StoredTranslatedPage } from '../../storage/translatedPageRepository';

export type ViewMode = 'original' | 'translated' | 'bilingual';

export type StoredPair = StoredTranslatedPage['pairs'][number];

/** What both page viewers show. */
export interface PageViewProps {
  document: DocumentRecord;
  page: PageRecord;
  content: StoredTranslatedPage;
  translation: TranslationRecord | null;
  mode: ViewMode;
  /** The search matches on this page. */
  matches: DocumentMatch[];
  activeMatch: DocumentMatch | null;
  onSelectBlock(pair: StoredPair): void;
}
