import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { searchDocument, type DocumentMatch } from '../storage/documentSearchRepository';
import { textBlocks } from '../storage/schema/documents';
import { translatedBlocks } from '../storage/schema/translations';
import { useDatabaseQuery } from './useDatabaseQuery';

const SEARCH_DELAY_MS = 150;

export interface DocumentSearch {
  /** Null while the search bar is closed. */
  query: string | null;
  /** Undefined until there is a result for the query. */
  matches: DocumentMatch[] | undefined;
  activeIndex: number;
  activeMatch: DocumentMatch | null;
  setQuery(query: string | null): void;
  moveBy(step: 1 | -1): void;
}

export function useDocumentSearch(
  documentId: string,
  translationId: string | null,
  initialQuery: string | null,
  isForReplacing = false,
): DocumentSearch {
  const [query, setQuery] = useState(initialQuery);
  const [stepCount, setStepCount] = useState(0);
  const [searchedText] = useDebounce(query ?? '', SEARCH_DELAY_MS);
  const { data } = useDatabaseQuery({
    key: ['documentSearch', documentId, translationId, searchedText, isForReplacing],
    tables: [textBlocks, translatedBlocks],
    read: (session) =>
      searchDocument(session, documentId, translationId, searchedText, isForReplacing),
    isEnabled: searchedText.trim() !== '',
  });
  const matches = query ? data : undefined;
  const matchCount = matches?.length || 1;
  const activeIndex = ((stepCount % matchCount) + matchCount) % matchCount;
  return {
    query,
    matches,
    activeIndex,
    activeMatch: matches?.[activeIndex] ?? null,
    setQuery(text) {
      setQuery(text);
      setStepCount(0);
    },
    moveBy: (step) => setStepCount(activeIndex + step),
  };
}
