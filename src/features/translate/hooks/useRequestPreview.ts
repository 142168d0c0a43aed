import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import {
  isSegmentInRange,
  planRequest,
  type RequestPlan,
  type TranslationRange,
} from '../../../domain/segments/requestPlan';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import {
  translatedBlocks,
  translationMemory,
  translations,
} from '../../../storage/schema/translations';
import { findRemainingWork } from '../../../workflows/translate/translateDocument';
import type { StoredSegment } from '../../../workflows/translate/translationMemory';
import {
  getSettingsKey,
  type TranslationSettings,
} from '../../../workflows/translate/translationSettings';

export interface RequestPreview {
  plan: RequestPlan;
  settings: TranslationSettings;
  /** True if a translation with these settings already covers part of the document. */
  isContinuation: boolean;
  /** Paragraphs of the range that this translation or the memory already holds. */
  freeParagraphCount: number;
  translatedPageIndexes: Set<number>;
  /** False while the figures are still those of earlier settings. */
  isCurrent: boolean;
}

export interface LoadedSegments {
  documentId: string;
  segments: StoredSegment[];
  /** Changes whenever `segments` are read again. */
  loadedAt: number;
}

/** Typing instructions changes the settings, and each change searches the memory. */
const SETTINGS_DEBOUNCE_MS = 200;

function listPageIndexes(segments: StoredSegment[]): number[] {
  return segments.flatMap(({ blocks }) => blocks.map((block) => block.pageIndex));
}

/** Returns the live estimate, or null while there is none. `settings` must be memoized. */
export function useRequestPreview(
  { documentId, segments, loadedAt }: LoadedSegments,
  currentSettings: TranslationSettings | null,
  range: TranslationRange,
): RequestPreview | null {
  const [debouncedSettings] = useDebounce(currentSettings, SETTINGS_DEBOUNCE_MS, { leading: true });
  const { data, isFetching, isFetchedAfterMount, isPlaceholderData } = useDatabaseQuery({
    key: [
      'remainingWork',
      documentId,
      loadedAt,
      debouncedSettings && getSettingsKey(debouncedSettings),
    ],
    tables: [translations, translatedBlocks, translationMemory],
    read: async (session) =>
      debouncedSettings && {
        ...(await findRemainingWork(session, documentId, segments, debouncedSettings)),
        settings: debouncedSettings,
      },
    keepsPreviousResult: true,
  });
  // A result that was cached before the last job would show that job's cost again.
  const isOutdated = isFetching && !isFetchedAfterMount && !isPlaceholderData;
  const work = isOutdated ? null : data;

  const preview = useMemo(() => {
    if (!work) return null;
    const plan = planRequest(work.segments, work.memory, range, work.settings);
    const countInRange = (list: StoredSegment[]): number =>
      list.filter((segment) => isSegmentInRange(segment, range)).length;
    const translatedCount = countInRange(segments) - countInRange(work.segments);
    const remainingPageIndexes = new Set(listPageIndexes(work.segments));
    return {
      plan,
      settings: work.settings,
      isContinuation: work.segments.length < segments.length,
      freeParagraphCount: translatedCount + plan.reusedParagraphCount,
      translatedPageIndexes: new Set(
        listPageIndexes(segments).filter((index) => !remainingPageIndexes.has(index)),
      ),
    };
  }, [work, range, segments]);

  if (!preview || !currentSettings) return null;
  return {
    ...preview,
    isCurrent: getSettingsKey(preview.settings) === getSettingsKey(currentSettings),
  };
}
