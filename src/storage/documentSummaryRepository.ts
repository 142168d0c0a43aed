import { and, count, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Session } from './database';
import { pages, textBlocks } from './schema/documents';
import { translations, type TranslationRecord } from './schema/translations';

export type TranslationSummary = TranslationRecord & { warningCount: number; blockCount: number };

/** Returns the document's translations, the newest first, with their open warnings counted. */
export function listTranslationSummaries(
  session: Session,
  documentId: string,
): Promise<TranslationSummary[]> {
  const ownBlocks = sql`from translated_blocks b where b.translationId = translations.id`;
  return session
    .select({
      ...getTableColumns(translations),
      warningCount: sql<number>`(select total(json_array_length(b.warnings)) ${ownBlocks})`,
      blockCount: sql<number>`(select count(*) ${ownBlocks})`,
    })
    .from(translations)
    .where(eq(translations.documentId, documentId))
    .orderBy(desc(translations.createdAt));
}

export async function countUncertainBlocks(session: Session, documentId: string): Promise<number> {
  const [{ blockCount }] = await session
    .select({ blockCount: count() })
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(and(eq(pages.documentId, documentId), eq(textBlocks.hasUncertainNumbers, true)));
  return blockCount;
}
