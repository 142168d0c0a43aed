import { useMemo, useState } from 'react';

import { createGlossaryCheck } from '../../../domain/glossaryCheck';
import type { GlossaryEntry } from '../../../domain/translations';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import type { Session } from '../../../storage/database';
import type { DocumentMatch } from '../../../storage/documentSearchRepository';
import {
  getBlockOffset,
  listReviewPairs,
  type ReviewPair,
} from '../../../storage/reviewRepository';
import { pages, textBlocks } from '../../../storage/schema/documents';
import { translatedBlocks, type TranslationRecord } from '../../../storage/schema/translations';
import { createReviewBlocks, type ReviewBlock } from '../reviewItems';

const STEP_BLOCK_COUNT = 40;
/** Beyond this, loading blocks at one end unloads as many at the other. */
const MAX_BLOCK_COUNT = 600;

/** A request to scroll to a block. Each request is a new object. */
export interface ScrollTarget {
  blockId: string;
  /** The part of a tall block that must be visible. The default is its end. */
  match?: DocumentMatch;
}

/** `start` and `end` count blocks from the anchor, or without one, from the document's start. */
interface WindowRange {
  anchorBlockId: string | null;
  start: number;
  end: number;
}

interface WindowContent {
  anchorBlockId: string | null;
  pairs: ReviewPair[];
  hasPrevious: boolean;
  hasNext: boolean;
}

export interface ReviewWindow {
  /** Undefined until the first blocks are loaded. */
  blocks: ReviewBlock[] | undefined;
  error: Error | null;
  /** Changes when the blocks are replaced by another part of the document. */
  anchorBlockId: string | null;
  scrollTarget: ScrollTarget | null;
  loadPrevious(): void;
  loadNext(): void;
  scrollToBlock(blockId: string, match?: DocumentMatch): void;
}

function createRange(anchorBlockId: string | null): WindowRange {
  return { anchorBlockId, start: anchorBlockId ? -STEP_BLOCK_COUNT : 0, end: STEP_BLOCK_COUNT };
}

async function readWindow(
  session: Session,
  translation: TranslationRecord,
  { anchorBlockId, start, end }: WindowRange,
): Promise<WindowContent> {
  const anchorOffset = anchorBlockId
    ? await getBlockOffset(session, translation.documentId, anchorBlockId)
    : 0;
  const offset = Math.max(0, anchorOffset + start);
  const blockCount = anchorOffset + end - offset;
  const pairs = await listReviewPairs(session, translation, { offset, limit: blockCount + 1 });
  return {
    anchorBlockId,
    pairs: pairs.slice(0, blockCount),
    hasPrevious: offset > 0,
    hasNext: pairs.length > blockCount,
  };
}

/** Loads only the blocks near the visible ones, so that a long document opens as fast as a short one. */
export function useReviewWindow(
  translation: TranslationRecord,
  glossaryEntries: GlossaryEntry[],
  initialBlockId: string | null,
): ReviewWindow {
  const [range, setRange] = useState(createRange(initialBlockId));
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget | null>(
    initialBlockId ? { blockId: initialBlockId } : null,
  );
  const { data, error, isPlaceholderData } = useDatabaseQuery({
    key: ['reviewWindow', translation.id, range],
    tables: [pages, textBlocks, translatedBlocks],
    read: (session) => readWindow(session, translation, range),
    keepsPreviousResult: true,
  });
  const checkGlossary = useMemo(() => createGlossaryCheck(glossaryEntries), [glossaryEntries]);
  const blocks = useMemo(
    () => data && createReviewBlocks(data.pairs, checkGlossary),
    [data, checkGlossary],
  );

  return {
    blocks,
    error,
    anchorBlockId: data?.anchorBlockId ?? null,
    scrollTarget,
    loadPrevious() {
      if (!data?.hasPrevious || isPlaceholderData) return;
      const start = range.start - STEP_BLOCK_COUNT;
      setRange({ ...range, start, end: Math.min(range.end, start + MAX_BLOCK_COUNT) });
    },
    loadNext() {
      if (!data?.hasNext || isPlaceholderData) return;
      const end = range.end + STEP_BLOCK_COUNT;
      setRange({ ...range, start: Math.max(range.start, end - MAX_BLOCK_COUNT), end });
    },
    scrollToBlock(blockId, match) {
      const isLoaded = !isPlaceholderData && blocks?.some(({ source }) => source.id === blockId);
      if (!isLoaded) setRange(createRange(blockId));
      setScrollTarget({ blockId, match });
    },
  };
}
