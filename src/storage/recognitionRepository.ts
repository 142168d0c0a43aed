import { and, desc, eq, inArray, or } from 'drizzle-orm';

import type { OcrSource } from '../domain/blocks';
import { splitIntoBatches } from './batches';
import { insertBlocks } from './blockRepository';
import type { Session } from './database';
import {
  documents,
  pages,
  textBlocks,
  type BlockRecord,
  type PageRecord,
} from './schema/documents';
import { translatedBlocks } from './schema/translations';

/** Returns the documents whose OCR is unfinished, the most recent first. */
export async function listPendingDocumentIds(session: Session): Promise<string[]> {
  const withPendingPages = session
    .select({ id: pages.documentId })
    .from(pages)
    .where(eq(pages.recognitionStatus, 'pending'));
  const isUnfinished = or(eq(documents.status, 'draft'), inArray(documents.id, withPendingPages));
  const rows = await session
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.isCapturing, false), isUnfinished))
    .orderBy(desc(documents.updatedAt));
  return rows.map(({ id }) => id);
}

export async function findNextPendingPage(
  session: Session,
  documentId: string,
): Promise<PageRecord | null> {
  const [page] = await session
    .select()
    .from(pages)
    .where(and(eq(pages.documentId, documentId), eq(pages.recognitionStatus, 'pending')))
    .orderBy(pages.index)
    .limit(1);
  return page ?? null;
}

export async function findPageAt(
  session: Session,
  documentId: string,
  index: number,
): Promise<PageRecord | null> {
  const [page] = await session
    .select()
    .from(pages)
    .where(and(eq(pages.documentId, documentId), eq(pages.index, index)));
  return page ?? null;
}

export async function listDocumentTexts(session: Session, documentId: string): Promise<string[]> {
  const rows = await session
    .select({ text: textBlocks.text })
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(eq(pages.documentId, documentId))
    .orderBy(pages.index, textBlocks.index);
  return rows.map(({ text }) => text);
}

export async function findBlock(session: Session, blockId: string): Promise<BlockRecord | null> {
  const [block] = await session.select().from(textBlocks).where(eq(textBlocks.id, blockId));
  return block ?? null;
}

export async function updateBlock(
  session: Session,
  { id, ...columns }: BlockRecord,
): Promise<void> {
  await session.update(textBlocks).set(columns).where(eq(textBlocks.id, id));
}

export async function deleteBlockTranslations(session: Session, blockId: string): Promise<void> {
  await session.delete(translatedBlocks).where(eq(translatedBlocks.blockId, blockId));
}

/** Rows that keep their id are updated in place, because a delete would remove their translations. */
export async function replacePageBlocks(
  session: Session,
  pageId: string,
  blocks: BlockRecord[],
): Promise<void> {
  const rows = await session
    .select({ id: textBlocks.id })
    .from(textBlocks)
    .where(eq(textBlocks.pageId, pageId));
  const oldIds = new Set(rows.map(({ id }) => id));
  const newIds = new Set(blocks.map(({ id }) => id));
  for (const batch of splitIntoBatches([...oldIds].filter((id) => !newIds.has(id)))) {
    await session.delete(textBlocks).where(inArray(textBlocks.id, batch));
  }
  for (const block of blocks.filter(({ id }) => oldIds.has(id))) await updateBlock(session, block);
  await insertBlocks(
    session,
    blocks.filter(({ id }) => !oldIds.has(id)),
  );
}

/** Returns the ids of the document's pages that have text from `ocrSource`. */
export async function listPageIdsBySource(
  session: Session,
  documentId: string,
  ocrSource: OcrSource,
): Promise<string[]> {
  const rows = await session
    .selectDistinct({ id: pages.id })
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(and(eq(pages.documentId, documentId), eq(textBlocks.ocrSource, ocrSource)));
  return rows.map(({ id }) => id);
}

/** Returns the ids of the blocks with numbers that the user has not checked, in reading order. */
export async function listUncertainBlockIds(
  session: Session,
  documentId: string,
): Promise<string[]> {
  const rows = await session
    .select({ id: textBlocks.id })
    .from(textBlocks)
    .innerJoin(pages, eq(pages.id, textBlocks.pageId))
    .where(and(eq(pages.documentId, documentId), eq(textBlocks.hasUncertainNumbers, true)))
    .orderBy(pages.index, textBlocks.index);
  return rows.map(({ id }) => id);
}

export async function hasBlockTranslation(session: Session, blockId: string): Promise<boolean> {
  return (await session.$count(translatedBlocks, eq(translatedBlocks.blockId, blockId))) > 0;
}
