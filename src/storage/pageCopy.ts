import { eq, getTableColumns } from 'drizzle-orm';

import { splitIntoBatches } from './batches';
import { insertBlocks, listPageBlocks } from './blockRepository';
import type { Session } from './database';
import { selectJsonRows } from './jsonRows';
import { textBlocks, type BlockRecord } from './schema/documents';
import {
  translatedBlocks,
  type TranslatedBlockRecord,
  type TranslationRecord,
} from './schema/translations';

export interface PageCopy {
  sourcePageId: string;
  /** An inserted page without blocks. */
  targetPageId: string;
  /** The inserted copy of each translation of the source document, by the original's id. */
  translationIds: Map<string, string>;
  createId(): string;
  transformBlock?(block: BlockRecord): BlockRecord;
  /** Returns the rows to copy, given those of the source page. */
  selectTranslations?(rows: TranslatedBlockRecord[]): TranslatedBlockRecord[];
}

/** Copies the blocks of a page, with their translations, to a page of another document. */
export async function copyPageBlocks(session: Session, copy: PageCopy): Promise<void> {
  const {
    sourcePageId,
    targetPageId,
    translationIds,
    createId,
    transformBlock = (block) => block,
    selectTranslations = (rows) => rows,
  } = copy;
  const sourceBlocks = await listPageBlocks(session, sourcePageId);
  const blockIds = new Map(sourceBlocks.map(({ id }) => [id, createId()]));
  await insertBlocks(
    session,
    sourceBlocks.map((block) => ({
      ...transformBlock(block),
      id: blockIds.get(block.id)!,
      pageId: targetPageId,
    })),
  );

  const sourceTranslations = await session
    .select(getTableColumns(translatedBlocks))
    .from(translatedBlocks)
    .innerJoin(textBlocks, eq(textBlocks.id, translatedBlocks.blockId))
    .where(eq(textBlocks.pageId, sourcePageId));
  const copies = selectTranslations(sourceTranslations).map((row) => ({
    ...row,
    translationId: translationIds.get(row.translationId)!,
    blockId: blockIds.get(row.blockId)!,
  }));
  for (const batch of splitIntoBatches(copies))
    await session.insert(translatedBlocks).select(selectJsonRows(translatedBlocks, batch));
}

/** Returns `translation` as a row of another document. No job runs for the copy. */
export function createTranslationCopy(
  translation: TranslationRecord,
  id: string,
  documentId: string,
): TranslationRecord {
  const isInProgress = translation.status === 'queued' || translation.status === 'running';
  return {
    ...translation,
    id,
    documentId,
    status: isInProgress ? 'partial' : translation.status,
    opsCharged: 0,
  };
}
