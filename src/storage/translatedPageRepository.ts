import { and, eq, getTableColumns } from 'drizzle-orm';

import type { BlockPair, TranslatedPage } from '../domain/blocks';
import type { Session } from './database';
import { toJsonObject } from './jsonRows';
import { textBlocks, type BlockRecord, type PageRecord } from './schema/documents';
import { translatedBlocks } from './schema/translations';

export interface StoredTranslatedPage extends TranslatedPage {
  pairs: (BlockPair & { source: BlockRecord })[];
}

/** Like `Infinity`, which SQLite does not take as a limit. */
const NO_LIMIT = -1;

/** Returns a page in the form that the writers take. A null `translationId` gives the original. */
export async function getTranslatedPage(
  session: Session,
  page: PageRecord,
  translationId: string | null,
  maxBlockCount = NO_LIMIT,
): Promise<StoredTranslatedPage> {
  const pairs = await session
    .select({
      source: toJsonObject(getTableColumns(textBlocks)),
      translation: { text: translatedBlocks.text, codes: translatedBlocks.codes },
    })
    .from(textBlocks)
    .leftJoin(
      translatedBlocks,
      and(
        eq(translatedBlocks.blockId, textBlocks.id),
        eq(translatedBlocks.translationId, translationId ?? ''),
      ),
    )
    .where(eq(textBlocks.pageId, page.id))
    .orderBy(textBlocks.index)
    .limit(maxBlockCount);
  const { index: pageIndex, label, width, height, layout, figures } = page;
  return { pageIndex, label, width, height, layout, figures, pairs };
}
