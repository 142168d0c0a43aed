import type { Block, TranslatedPage } from '../../../src/domain/blocks';
import { hasLetters } from '../../../src/domain/direction';
import type { DocumentInfo, ReadPage } from '../../../src/domain/engine/documentApi';
import { formatMarkup, parseMarkup } from '../../../src/domain/markup';

/** Pairs each block that the app would send with `translateMarkup` of its markup. */
export function translatePages(
  info: DocumentInfo,
  pages: ReadPage[],
  translateMarkup: (markup: string, block: Block) => string,
): TranslatedPage[] {
  return pages.map(({ pageIndex, blocks, figures }) => ({
    ...info.pages[pageIndex],
    pageIndex,
    layout: null,
    figures,
    pairs: blocks.map((source) => ({
      source,
      translation:
        source.isTranslatable && hasLetters(source.text)
          ? parseMarkup(translateMarkup(formatMarkup(source), source), source.codes)
          : null,
    })),
  }));
}
