import { and, eq, sql } from 'drizzle-orm';

import {
  findExactMatches,
  findMatches,
  normalizeForSearch,
  type TextRange,
} from '../domain/search';
import type { Session } from './database';
import { pages, textBlocks } from './schema/documents';
import { translatedBlocks } from './schema/translations';
import { isTranslationOfBlock } from './translationRepository';

/** A one-letter query would otherwise return every block of a long document. */
const MAX_MATCHING_BLOCK_COUNT = 500;

export interface DocumentMatch extends TextRange {
  pageIndex: number;
  blockId: string;
  side: 'original' | 'translated';
}

/**
 * Returns the matches in the document's text and in one translation of it, in reading order.
 * With `isForReplacing`, returns only the exact matches in the translation.
 */
export async function searchDocument(
  session: Session,
  documentId: string,
  translationId: string | null,
  query: string,
  isForReplacing = false,
): Promise<DocumentMatch[]> {
  const searchText = normalizeForSearch(query).trim();
  if (!searchText) return [];
  const rows = await session
    .select({
      pageIndex: pages.index,
      blockId: textBlocks.id,
      original: textBlocks.text,
      translated: translatedBlocks.text,
    })
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .leftJoin(translatedBlocks, isTranslationOfBlock(translationId))
    .where(
      and(
        eq(pages.documentId, documentId),
        sql`(instr(${textBlocks.searchText}, ${searchText}) or instr(${translatedBlocks.searchText}, ${searchText}))`,
      ),
    )
    .orderBy(pages.index, textBlocks.index)
    .limit(MAX_MATCHING_BLOCK_COUNT);

  const sides: DocumentMatch['side'][] = isForReplacing
    ? ['translated']
    : ['original', 'translated'];
  const findRanges = isForReplacing ? findExactMatches : findMatches;
  return rows.flatMap(({ pageIndex, blockId, ...texts }) =>
    sides.flatMap((side) =>
      findRanges(texts[side] ?? '', query).map((range) => ({
        ...range,
        pageIndex,
        blockId,
        side,
      })),
    ),
  );
}
