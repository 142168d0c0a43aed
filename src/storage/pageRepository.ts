import { eq } from 'drizzle-orm';

import { splitIntoBatches } from './batches';
import type { Session } from './database';
import { pages, type NewPage, type PageRecord } from './schema/documents';

export function listPages(session: Session, documentId: string): Promise<PageRecord[]> {
  return session.select().from(pages).where(eq(pages.documentId, documentId)).orderBy(pages.index);
}

export async function findPage(session: Session, pageId: string): Promise<PageRecord | null> {
  const [page] = await session.select().from(pages).where(eq(pages.id, pageId));
  return page ?? null;
}

export async function insertPages(session: Session, newPages: NewPage[]): Promise<void> {
  for (const batch of splitIntoBatches(newPages)) await session.insert(pages).values(batch);
}

export async function updatePage(
  session: Session,
  pageId: string,
  changes: Partial<NewPage>,
): Promise<void> {
  await session.update(pages).set(changes).where(eq(pages.id, pageId));
}
