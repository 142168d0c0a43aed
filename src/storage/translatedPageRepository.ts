import { eq } from 'drizzle-orm';

import type { Block, BlockPair, TranslatedPage } from '../domain/blocks';
import type { Session } from './database';
import { toJsonObject } from './jsonRows';
import { textBlocks, type PageRecord } from './schema/documents';
import { translatedBlocks } from './schema/translations';
import { isTranslationOfBlock, SOURCE_BLOCK_COLUMNS } from './translationRepository';

/** Only what a `Block` has: the other columns would almost double the JSON of a cell. */
const BLOCK_COLUMNS = {
  ...SOURCE_BLOCK_COLUMNS,
  anchor: textBlocks.anchor,
  bbox: textBlocks.bbox,
  geometry: textBlocks.geometry,
  tableRef: textBlocks.tableRef,
  direction: textBlocks.direction,
  ocrSource: textBlocks.ocrSource,
  confidence: textBlocks.confidence,
};

/** SQLite's value for a `limit` without an upper bound. */
const NO_LIMIT = -1;

export type StoredBlock = Block & { id: string };

export interface StoredTranslatedPage extends TranslatedPage {
  pairs: (BlockPair & { source: StoredBlock })[];
}

/** Returns a page in the form that the writers take. A null `translationId` gives the original. */
export async function getTranslatedPage(
  session: Session,
  page: PageRecord,
  translationId: string | null,
  maxBlockCount = NO_LIMIT,
): Promise<StoredTranslatedPage> {
  const pairs = await session
    .select({
      source: toJsonObject(BLOCK_COLUMNS),
      translation: { text: translatedBlocks.text, codes: translatedBlocks.codes },
    })
    .from(textBlocks)
    .leftJoin(translatedBlocks, isTranslationOfBlock(translationId))
    .where(eq(textBlocks.pageId, page.id))
    .orderBy(textBlocks.index)
    .limit(maxBlockCount);
  const { index: pageIndex, label, width, height, layout, figures } = page;
  return { pageIndex, label, width, height, layout, figures, pairs };
}
