import type { BlockKind } from '../blocks';
import type { LanguagePair } from '../values/checkValues';
import { estimateTranslation, type Estimate } from './estimate';
import type { Piece } from './pieces';
import {
  listUntranslatedPieces,
  type Segment,
  type SourceBlock,
  type TranslationMemory,
} from './segments';

type PagedSegment = Segment<SourceBlock & { pageIndex: number }>;

/** Both page indexes are included. */
export interface PageRange {
  firstPageIndex: number;
  lastPageIndex: number;
}

export interface TranslationRange extends PageRange {
  /** Sends only this many of the untranslated paragraphs, when a whole page is too long. */
  paragraphCount?: number;
}

interface PlannedPiece extends Piece {
  kind: BlockKind;
  /** The first page of the range that needs it. */
  pageIndex: number;
}

export interface RequestPlan extends Estimate {
  /** What is sent, in reading order and without repetitions. */
  pieces: PlannedPiece[];
  /** Paragraphs of the range that the translation memory holds, which are free. */
  reusedParagraphCount: number;
}

export function isSegmentInRange({ blocks }: PagedSegment, range: PageRange): boolean {
  return blocks.some(
    ({ pageIndex }) => pageIndex >= range.firstPageIndex && pageIndex <= range.lastPageIndex,
  );
}

export function planRequest(
  segments: PagedSegment[],
  memory: TranslationMemory,
  range: TranslationRange,
  { sourceLanguage, targetLanguage }: LanguagePair,
): RequestPlan {
  const piecesByMarkup = new Map<string, PlannedPiece>();
  let reusedParagraphCount = 0;
  for (const segment of segments.filter((candidate) => isSegmentInRange(candidate, range))) {
    const untranslatedPieces = listUntranslatedPieces(segment, memory);
    if (untranslatedPieces.length === 0) reusedParagraphCount++;
    const { kind } = segment.blocks[0];
    const pageIndex = Math.max(segment.blocks[0].pageIndex, range.firstPageIndex);
    for (const piece of untranslatedPieces) {
      if (piecesByMarkup.has(piece.markup)) continue;
      piecesByMarkup.set(piece.markup, { ...piece, kind, pageIndex });
    }
  }
  const pieces = [...piecesByMarkup.values()].slice(0, range.paragraphCount);
  const estimate = estimateTranslation(pieces, sourceLanguage, targetLanguage);
  return { ...estimate, pieces, reusedParagraphCount };
}

/**
 * Returns the largest start of `range` that costs at most `maxOperationCount`: whole pages, or
 * paragraphs if the first page is too long. Returns null if nothing fits.
 */
export function findFittingRange(
  plan: RequestPlan,
  range: TranslationRange,
  maxOperationCount: number,
  { sourceLanguage, targetLanguage }: LanguagePair,
): TranslationRange | null {
  const { pieces } = plan;
  let remainingCharacterCount = maxOperationCount * plan.unitSize;
  const excessIndex = pieces.findIndex(
    (piece) => (remainingCharacterCount -= piece.characterCount) < 0,
  );
  if (excessIndex < 0) return range;
  if (excessIndex === 0) return null;

  const firstPageIndex = pieces[0].pageIndex;
  const excessPageIndex = pieces[excessIndex].pageIndex;
  const isWithinPage = excessPageIndex === firstPageIndex;
  const fittingRange = isWithinPage
    ? { firstPageIndex, lastPageIndex: firstPageIndex, paragraphCount: excessIndex }
    : { firstPageIndex, lastPageIndex: excessPageIndex - 1 };

  // Without a source language, a part of the text can have a smaller unit size than the whole.
  const fittingPieces = pieces
    .slice(0, excessIndex)
    .filter((piece) => piece.pageIndex <= fittingRange.lastPageIndex);
  const estimate = estimateTranslation(fittingPieces, sourceLanguage, targetLanguage);
  if (estimate.operationCount <= maxOperationCount) return fittingRange;
  const fittingPlan = { ...plan, ...estimate, pieces: fittingPieces };
  const languages = { sourceLanguage, targetLanguage };
  return findFittingRange(fittingPlan, fittingRange, maxOperationCount, languages);
}
