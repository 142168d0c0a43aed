import { and, between, desc, eq, ne, or, sql, type SQL } from 'drizzle-orm';

import { AppError } from '../domain/errors';
import type { RichText } from '../domain/richText';
import { normalizeForSearch } from '../domain/search';
import type { PageRange } from '../domain/segments/requestPlan';
import type { SourceBlock } from '../domain/segments/segments';
import type { ValueWarning } from '../domain/translations';
import { splitIntoBatches } from './batches';
import type { Session } from './database';
import { isInList, selectJsonRows, toJsonObject } from './jsonRows';
import { pages, textBlocks } from './schema/documents';
import {
  translatedBlocks,
  translations,
  type TranslatedBlockRecord,
  type TranslationRecord,
} from './schema/translations';

type NewTranslation = typeof translations.$inferInsert;

export interface StoredSourceBlock extends SourceBlock {
  id: string;
  pageIndex: number;
}

/** Leaves out the large columns, which translation does not need. */
export const SOURCE_BLOCK_COLUMNS = {
  id: textBlocks.id,
  text: textBlocks.text,
  codes: textBlocks.codes,
  kind: textBlocks.kind,
  style: textBlocks.style,
  isTranslatable: textBlocks.isTranslatable,
  continuesPrevious: textBlocks.continuesPrevious,
};

/** False for a block of only ASCII digits and signs. */
export const MAY_HAVE_LETTERS = sql`${textBlocks.searchText} glob '*[^ -@]*'`;

/** Joins a block with its translation. A null `translationId` matches no row. */
export function isTranslationOfBlock(translationId: string | null): SQL | undefined {
  return and(
    eq(translatedBlocks.blockId, textBlocks.id),
    eq(translatedBlocks.translationId, translationId ?? ''),
  );
}

/** Returns the newest first. */
export function listTranslations(
  session: Session,
  documentId: string,
): Promise<TranslationRecord[]> {
  return session
    .select()
    .from(translations)
    .where(eq(translations.documentId, documentId))
    .orderBy(desc(translations.createdAt));
}

export async function getTranslation(
  session: Session,
  translationId: string,
): Promise<TranslationRecord> {
  const [translation] = await session
    .select()
    .from(translations)
    .where(eq(translations.id, translationId));
  if (!translation) throw new AppError('not_found', `No translation has id=${translationId}`);
  return translation;
}

export async function insertTranslation(
  session: Session,
  translation: NewTranslation,
): Promise<void> {
  await session.insert(translations).values(translation);
}

export async function updateTranslation(
  session: Session,
  translationId: string,
  changes: Partial<NewTranslation>,
): Promise<void> {
  await session.update(translations).set(changes).where(eq(translations.id, translationId));
}

export async function deleteTranslation(session: Session, translationId: string): Promise<void> {
  await session.delete(translations).where(eq(translations.id, translationId));
}

/**
 * Returns blocks in reading order, without number cells and untranslatable cells. Those are most of
 * a workbook, and no paragraph continues a cell.
 */
export async function listSourceBlocks(
  session: Session,
  documentId: string,
  range?: PageRange,
): Promise<StoredSourceBlock[]> {
  const isInRange = range && between(pages.index, range.firstPageIndex, range.lastPageIndex);
  const mayBeInSegment = or(
    ne(textBlocks.kind, 'table_cell'),
    and(eq(textBlocks.isTranslatable, true), MAY_HAVE_LETTERS),
  );
  const rows = await session
    .select({ block: toJsonObject({ ...SOURCE_BLOCK_COLUMNS, pageIndex: pages.index }) })
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(and(eq(pages.documentId, documentId), isInRange, mayBeInSegment))
    .orderBy(pages.index, textBlocks.index);
  return rows.map(({ block }) => block);
}

export async function findSourceBlocks(
  session: Session,
  blockIds: string[],
): Promise<StoredSourceBlock[]> {
  const rows = await session
    .select({ block: toJsonObject({ ...SOURCE_BLOCK_COLUMNS, pageIndex: pages.index }) })
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(isInList(textBlocks.id, blockIds))
    .orderBy(pages.index);
  return rows.map(({ block }) => block);
}

export async function listTranslatedBlockIds(
  session: Session,
  translationId: string,
): Promise<Set<string>> {
  const rows = await session
    .select({ blockId: translatedBlocks.blockId })
    .from(translatedBlocks)
    .where(eq(translatedBlocks.translationId, translationId));
  return new Set(rows.map((row) => row.blockId));
}

export async function hasTranslatedBlocks(
  session: Session,
  translationId: string,
): Promise<boolean> {
  const rows = await session
    .select({ blockId: translatedBlocks.blockId })
    .from(translatedBlocks)
    .where(eq(translatedBlocks.translationId, translationId))
    .limit(1);
  return rows.length > 0;
}

export function findTranslatedBlocks(
  session: Session,
  translationId: string,
  blockIds: string[],
): Promise<TranslatedBlockRecord[]> {
  return session
    .select()
    .from(translatedBlocks)
    .where(
      and(
        eq(translatedBlocks.translationId, translationId),
        isInList(translatedBlocks.blockId, blockIds),
      ),
    );
}

export function createTranslatedBlockRecord(
  identity: { translationId: string; blockId: string },
  { text, codes }: RichText,
  warnings: ValueWarning[],
  edited: boolean,
): TranslatedBlockRecord {
  return { ...identity, text, codes, searchText: normalizeForSearch(text), warnings, edited };
}

async function upsertTranslatedBlocks(
  session: Session,
  blocks: TranslatedBlockRecord[],
  isReplaceable?: SQL,
): Promise<void> {
  for (const batch of splitIntoBatches(blocks)) {
    await session
      .insert(translatedBlocks)
      .select(selectJsonRows(translatedBlocks, batch))
      .onConflictDoUpdate({
        target: [translatedBlocks.translationId, translatedBlocks.blockId],
        set: {
          text: sql`excluded.text`,
          searchText: sql`excluded.searchText`,
          codes: sql`excluded.codes`,
          warnings: sql`excluded.warnings`,
          edited: sql`excluded.edited`,
        },
        setWhere: isReplaceable,
      });
  }
}

/**
 * Replaces earlier model output, such as the other half of a corrected paragraph that a page break
 * splits. An edit is never overwritten.
 */
export function storeModelTranslations(
  session: Session,
  blocks: TranslatedBlockRecord[],
): Promise<void> {
  return upsertTranslatedBlocks(session, blocks, eq(translatedBlocks.edited, false));
}

export function replaceTranslatedBlocks(
  session: Session,
  blocks: TranslatedBlockRecord[],
): Promise<void> {
  return upsertTranslatedBlocks(session, blocks);
}
