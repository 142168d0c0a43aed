import type { Block } from '../../domain/blocks';
import { mergeBoxes, type Box } from '../../domain/geometry';
import type { TextRange } from '../../domain/search';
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

/** Returns one box for each line that `range` touches, or the block's box if it has no words. */
export function getRangeBoxes({ geometry, bbox }: Block, range: TextRange): Box[] {
  const lineBoxes = (geometry?.lines ?? []).flatMap(({ words }) => {
    const boxes = words
      .filter(({ start, end }) => start < range.end && range.start < end)
      .map((word) => word.bbox);
    return boxes.length > 0 ? [mergeBoxes(boxes)] : [];
  });
  return lineBoxes.length === 0 && bbox ? [bbox] : lineBoxes;
}
