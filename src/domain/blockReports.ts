import type { BlockPair, TranslatedPage } from './blocks';
import { hasLetters } from './direction';
import type { BlockOutcome, BlockReport, ExportContent } from './exports';

function getOutcome({ source, translation }: BlockPair, content: ExportContent): BlockOutcome {
  if (content === 'original' || !source.isTranslatable || !hasLetters(source.text)) return 'kept';
  return translation ? 'fitted' : 'untranslated';
}

/** The report of a writer whose text flows freely, so that every translation fits. */
export function reportUnpositionedBlocks(
  pages: TranslatedPage[],
  content: ExportContent,
): BlockReport[] {
  return pages.flatMap(({ pageIndex, pairs }) =>
    pairs.map((pair) => ({
      pageIndex,
      anchor: pair.source.anchor,
      outcome: getOutcome(pair, content),
    })),
  );
}
