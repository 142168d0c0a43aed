import type { TextPage, TextPair } from './blocks';
import { hasLetters } from './direction';
import type { BlockOutcome, BlockReport, ExportContent } from './exports';

function getOutcome({ source, translation }: TextPair, content: ExportContent): BlockOutcome {
  if (content === 'original' || !source.isTranslatable || !hasLetters(source.text)) return 'kept';
  return translation ? 'fitted' : 'untranslated';
}

/** The report of a writer whose text flows freely, so that every translation fits. */
export function reportUnpositionedBlocks(pages: TextPage[], content: ExportContent): BlockReport[] {
  return pages.flatMap(({ pageIndex, pairs }) =>
    pairs.map((pair) => ({
      pageIndex,
      anchor: pair.source.anchor,
      outcome: getOutcome(pair, content),
    })),
  );
}

/** Returns the least that a writer of the source format needs: large sheets are mostly numbers. */
export function selectTranslatedText(pages: TextPage[]): TextPage[] {
  return pages.map(({ pageIndex, pairs }) => ({
    pageIndex,
    pairs: pairs
      .filter(({ translation }) => translation !== null)
      .map(({ source: { anchor, text, isTranslatable }, translation }) => ({
        source: { anchor, text, isTranslatable },
        translation,
      })),
  }));
}

/** Extends `partialReport`, which covers some blocks of `pages`, to all of them. */
export function completeReport(
  partialReport: BlockReport[],
  pages: TextPage[],
  content: ExportContent,
): BlockReport[] {
  const getKey = ({ pageIndex, anchor }: BlockReport): string => `${pageIndex} ${anchor}`;
  const entriesByKey = new Map(partialReport.map((entry) => [getKey(entry), entry]));
  return reportUnpositionedBlocks(pages, content).map(
    (entry) => entriesByKey.get(getKey(entry)) ?? entry,
  );
}
