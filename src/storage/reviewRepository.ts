import { and, count, eq, isNull, sql } from 'drizzle-orm';

import type { RichText } from '../domain/richText';
import { normalizeForSearch } from '../domain/search';
import type { SourceBlock } from '../domain/segments/segments';
import type { ValueWarning } from '../domain/translations';
import type { Session } from './database';
import { pages, textBlocks, type BlockRecord } from './schema/documents';
import { translatedBlocks, type TranslationRecord } from './schema/translations';
import {
  isTranslationOfBlock,
  MAY_HAVE_LETTERS,
  SOURCE_BLOCK_COLUMNS,
} from './translationRepository';

type TranslationKey = Pick<TranslationRecord, 'id' | 'documentId'>;

/** A block's position in the document's reading order. */
export interface BlockPosition {
  pageIndex: number;
  blockIndex: number;
}

export interface ReviewPair extends BlockPosition {
  source: SourceBlock & Pick<BlockRecord, 'id' | 'tableRef' | 'style'>;
  pageLabel: string | null;
  translation: (RichText & { warnings: ValueWarning[]; edited: boolean }) | null;
}

export interface WarningLocation extends BlockPosition {
  blockId: string;
  warningCount: number;
}

const POSITION_COLUMNS = { pageIndex: pages.index, blockIndex: textBlocks.index };

/** With the unique `rowid`, SQLite reads both indexes in order and stops at the limit. */
const READING_ORDER = [pages.index, sql`${pages}.rowid`, textBlocks.index];

/** Returns at most `limit` blocks in reading order, from the document's block at `offset`. */
export function listReviewPairs(
  session: Session,
  { id, documentId }: TranslationKey,
  { offset, limit }: { offset: number; limit: number },
): Promise<ReviewPair[]> {
  const { text, codes, warnings, edited } = translatedBlocks;
  return session
    .select({
      ...POSITION_COLUMNS,
      pageLabel: pages.label,
      source: { ...SOURCE_BLOCK_COLUMNS, tableRef: textBlocks.tableRef },
      translation: { text, codes, warnings, edited },
    })
    .from(pages)
    .innerJoin(textBlocks, eq(textBlocks.pageId, pages.id))
    .leftJoin(translatedBlocks, isTranslationOfBlock(id))
    .where(eq(pages.documentId, documentId))
    .orderBy(...READING_ORDER)
    .limit(limit)
    .offset(offset);
}

/** Counts the blocks before `blockId` in reading order. Returns 0 for a block that does not exist. */
export async function getBlockOffset(
  session: Session,
  documentId: string,
  blockId: string,
): Promise<number> {
  const position = session
    .select(POSITION_COLUMNS)
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(eq(textBlocks.id, blockId));
  const [{ blockCount }] = await session
    .select({ blockCount: count() })
    .from(pages)
    .innerJoin(textBlocks, eq(textBlocks.pageId, pages.id))
    .where(
      and(
        eq(pages.documentId, documentId),
        sql`(${pages.index}, ${textBlocks.index}) < ${position}`,
      ),
    );
  return blockCount;
}

/** Returns the blocks that have open warnings, in reading order. */
export function listWarningLocations(
  session: Session,
  translationId: string,
): Promise<WarningLocation[]> {
  const warningCount = sql<number>`json_array_length(${translatedBlocks.warnings})`;
  return session
    .select({ ...POSITION_COLUMNS, blockId: textBlocks.id, warningCount })
    .from(translatedBlocks)
    .innerJoin(textBlocks, eq(textBlocks.id, translatedBlocks.blockId))
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(and(eq(translatedBlocks.translationId, translationId), sql`${warningCount} > 0`))
    .orderBy(pages.index, textBlocks.index);
}

/** Returns the translatable blocks without a translation, except those of only digits and signs. */
export function listUntranslatedBlocks(
  session: Session,
  { id, documentId }: TranslationKey,
  { offset, limit }: { offset: number; limit: number },
): Promise<SourceBlock[]> {
  return session
    .select(SOURCE_BLOCK_COLUMNS)
    .from(pages)
    .innerJoin(textBlocks, eq(textBlocks.pageId, pages.id))
    .leftJoin(translatedBlocks, isTranslationOfBlock(id))
    .where(
      and(
        eq(pages.documentId, documentId),
        isNull(translatedBlocks.blockId),
        eq(textBlocks.isTranslatable, true),
        MAY_HAVE_LETTERS,
      ),
    )
    .orderBy(...READING_ORDER)
    .limit(limit)
    .offset(offset);
}

/** Returns the ids of the blocks whose translation contains `query`. */
export async function listMatchingBlockIds(
  session: Session,
  translationId: string,
  query: string,
): Promise<string[]> {
  const searchText = normalizeForSearch(query).trim();
  const rows = await session
    .select({ blockId: translatedBlocks.blockId })
    .from(translatedBlocks)
    .where(
      and(
        eq(translatedBlocks.translationId, translationId),
        sql`instr(${translatedBlocks.searchText}, ${searchText})`,
      ),
    );
  return rows.map(({ blockId }) => blockId);
}
