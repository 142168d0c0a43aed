import { eq, getTableColumns } from 'drizzle-orm';

import type { Block } from '../domain/blocks';
import { normalizeForSearch } from '../domain/search';
import { splitIntoBatches } from './batches';
import type { Session } from './database';
import { selectJsonRows, toJsonObject } from './jsonRows';
import { pages, textBlocks, type BlockRecord } from './schema/documents';

export type DocumentBlock = BlockRecord & { pageIndex: number };

/** Adds a block's identity and the columns that are derived from its content. */
export function createBlockRecord(
  block: Block & { isCorrected?: boolean },
  identity: Pick<BlockRecord, 'id' | 'pageId' | 'index'>,
): BlockRecord {
  const lines = block.geometry?.lines ?? [];
  return {
    isCorrected: false,
    ...block,
    ...identity,
    searchText: normalizeForSearch(block.text),
    hasUncertainNumbers: lines.some((line) => line.words.some((word) => word.isUncertain)),
  };
}

export async function insertBlocks(session: Session, blocks: BlockRecord[]): Promise<void> {
  for (const batch of splitIntoBatches(blocks))
    await session.insert(textBlocks).select(selectJsonRows(textBlocks, batch));
}

export async function listPageBlocks(session: Session, pageId: string): Promise<BlockRecord[]> {
  const rows = await session
    .select({ block: toJsonObject(getTableColumns(textBlocks)) })
    .from(textBlocks)
    .where(eq(textBlocks.pageId, pageId))
    .orderBy(textBlocks.index);
  return rows.map(({ block }) => block);
}

/** Returns every block of the document in reading order. */
export function listDocumentBlocks(session: Session, documentId: string): Promise<DocumentBlock[]> {
  return session
    .select({ ...getTableColumns(textBlocks), pageIndex: pages.index })
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(eq(pages.documentId, documentId))
    .orderBy(pages.index, textBlocks.index);
}
