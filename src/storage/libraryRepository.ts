import { and, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { LibrarySort } from '../domain/preferences';
import { normalizeForSearch } from '../domain/search';
import type { Session } from './database';
import { documents, pages, type DocumentRecord, type PageRecord } from './schema/documents';
import { translations, type TranslationRecord } from './schema/translations';

export interface LibraryItem {
  document: DocumentRecord;
  firstPage: PageRecord | null;
  /** The newest first. */
  translations: TranslationRecord[];
  /** Open warnings of the newest translation. */
  warningCount: number;
  /** The first recognized or translated block that contains the query. */
  matchingText: string | null;
}

export interface LibraryFilter {
  query: string;
  sort: LibrarySort;
  limit: number;
}

/** A correlated subquery, so that the search of each document ends at its first match. */
function selectMatchingText(searchText: string): SQL<string | null> {
  return sql`coalesce(
    (select b.text from pages p join text_blocks b on b.pageId = p.id
      where p.documentId = documents.id and instr(b.searchText, ${searchText}) limit 1),
    (select b.text from translations t join translated_blocks b on b.translationId = t.id
      where t.documentId = documents.id and instr(b.searchText, ${searchText}) limit 1))`;
}

const newestWarningCount = sql<number>`(
  select total(json_array_length(b.warnings)) from translated_blocks b
  where b.warnings != '[]' and b.translationId = (
    select t.id from translations t where t.documentId = documents.id order by t.createdAt desc limit 1))`;

export async function listLibraryItems(
  session: Session,
  { query, sort, limit }: LibraryFilter,
): Promise<LibraryItem[]> {
  const searchText = normalizeForSearch(query).trim();
  const matchingText = searchText ? selectMatchingText(searchText) : sql<null>`null`;
  const isMatch = or(
    sql`instr(${documents.searchTitle}, ${searchText})`,
    sql`${matchingText} is not null`,
  );
  const rows = await session
    .select({ document: documents, matchingText, warningCount: newestWarningCount })
    .from(documents)
    .where(and(isNull(documents.currentVersionId), searchText ? isMatch : undefined))
    .orderBy(sort === 'name' ? documents.searchTitle : desc(documents.updatedAt))
    .limit(limit);

  const documentIds = rows.map(({ document }) => document.id);
  const firstPages = await session
    .select()
    .from(pages)
    .where(and(inArray(pages.documentId, documentIds), eq(pages.index, 0)));
  const allTranslations = await session
    .select()
    .from(translations)
    .where(inArray(translations.documentId, documentIds))
    .orderBy(desc(translations.createdAt));

  const firstPageByDocument = new Map(firstPages.map((page) => [page.documentId, page]));
  const items = new Map<string, LibraryItem>(
    rows.map((row) => [
      row.document.id,
      { ...row, firstPage: firstPageByDocument.get(row.document.id) ?? null, translations: [] },
    ]),
  );
  for (const translation of allTranslations)
    items.get(translation.documentId)?.translations.push(translation);
  return [...items.values()];
}
