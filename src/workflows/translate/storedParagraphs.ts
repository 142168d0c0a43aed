import { AppError } from '../../domain/errors';
import { groupContinuedBlocks } from '../../domain/segments/continuations';
import type { Session } from '../../storage/database';
import type { TranslatedBlockRecord, TranslationRecord } from '../../storage/schema/translations';
import {
  findSourceBlocks,
  findTranslatedBlocks,
  listSourceBlocks,
  type StoredSourceBlock,
} from '../../storage/translationRepository';

/** A block with the blocks that it continues and that continue it. */
export interface Paragraph {
  sources: StoredSourceBlock[];
  /** In the order of `sources`. */
  records: (TranslatedBlockRecord | undefined)[];
}

/** How many pages on either side of a block are searched for the rest of its paragraph. */
const PARAGRAPH_PAGE_RADIUS = 2;

/** `blocks` are in page order. */
async function listContinuedGroups(
  session: Session,
  documentId: string,
  blocks: StoredSourceBlock[],
): Promise<StoredSourceBlock[][]> {
  if (blocks.length === 0) return [];
  const nearbyBlocks = await listSourceBlocks(session, documentId, {
    firstPageIndex: blocks[0].pageIndex - PARAGRAPH_PAGE_RADIUS,
    lastPageIndex: blocks[blocks.length - 1].pageIndex + PARAGRAPH_PAGE_RADIUS,
  });
  const blockIds = new Set(blocks.map(({ id }) => id));
  return groupContinuedBlocks(nearbyBlocks).filter((group) =>
    group.some(({ id }) => blockIds.has(id)),
  );
}

/** Returns each paragraph that holds one of `blockIds`. */
export async function loadParagraphs(
  session: Session,
  translation: TranslationRecord,
  blockIds: string[],
): Promise<Paragraph[]> {
  const blocks = await findSourceBlocks(session, blockIds);
  if (blocks.length < blockIds.length) {
    throw new AppError('not_found', `Found ${blocks.length} of blockCount=${blockIds.length}`);
  }
  // A cell is never continued, and its sheet can hold many thousands of others.
  const cells = blocks.filter(({ kind }) => kind === 'table_cell');
  const otherBlocks = blocks.filter(({ kind }) => kind !== 'table_cell');
  const groups = [
    ...cells.map((cell) => [cell]),
    ...(await listContinuedGroups(session, translation.documentId, otherBlocks)),
  ];
  const sourceIds = groups.flat().map(({ id }) => id);
  const rows = await findTranslatedBlocks(session, translation.id, sourceIds);
  const rowsByBlockId = new Map(rows.map((row) => [row.blockId, row]));
  return groups.map((sources) => ({
    sources,
    records: sources.map(({ id }) => rowsByBlockId.get(id)),
  }));
}
