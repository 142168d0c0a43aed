import type { TranslatedPageImage } from '../../domain/engine/pdfWriterApi';
import type { Box } from '../../domain/geometry';
import { getLineRangeBoxes, getRangeBoxes } from '../../domain/rangeBoxes';
import type { DocumentMatch } from '../../storage/documentSearchRepository';
import type { PageViewProps } from './pageView';

/** A search match, or the part of it on one line. `box` is in points of the page. */
export interface PageHighlight {
  box: Box;
  side: DocumentMatch['side'];
  isActive: boolean;
}

/** Matches in the translation have no position until its `rendering` exists. */
export function listHighlights(
  { content, matches, activeMatch }: PageViewProps,
  rendering: Pick<TranslatedPageImage, 'blockBoxes' | 'drawnLines'> | undefined,
): PageHighlight[] {
  const blocks = new Map(content.pairs.map(({ source }) => [source.id, source]));

  function getBoxes(match: DocumentMatch): Box[] {
    const block = blocks.get(match.blockId);
    if (!block) return [];
    if (match.side === 'original') return getRangeBoxes(block, match);
    const lines = rendering?.drawnLines[block.anchor] ?? [];
    return getLineRangeBoxes(lines, rendering?.blockBoxes[block.anchor] ?? null, match);
  }

  return matches.flatMap((match) =>
    getBoxes(match).map((box) => ({ box, side: match.side, isActive: match === activeMatch })),
  );
}
