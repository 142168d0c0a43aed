import { and, eq, sql } from 'drizzle-orm';

import { splitIntoBatches } from './batches';
import type { Session } from './database';
import { isInList, selectJsonRows } from './jsonRows';
import { translationMemory, translations } from './schema/translations';

export type MemoryEntry = Omit<typeof translationMemory.$inferSelect, 'translationId'>;

/** Returns entries in rising priority: edits outrank model output, and newer outranks older. */
export async function listMemoryEntries(
  session: Session,
  settingsKey: string,
  sourceMarkups: string[],
): Promise<MemoryEntry[]> {
  const { sourceMarkup, targetMarkup, isEdited, updatedAt } = translationMemory;
  const entries: MemoryEntry[] = [];
  for (const batch of splitIntoBatches([...new Set(sourceMarkups)])) {
    const rows = await session
      .select({ sourceMarkup, targetMarkup, isEdited, updatedAt })
      .from(translationMemory)
      .innerJoin(translations, eq(translations.id, translationMemory.translationId))
      .where(and(isInList(sourceMarkup, batch), eq(translations.settingsKey, settingsKey)))
      .orderBy(isEdited, updatedAt);
    for (const row of rows) entries.push(row);
  }
  return entries;
}

/** Keeps the entries that the translation already has. */
export async function addMemoryEntries(
  session: Session,
  translationId: string,
  entries: MemoryEntry[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    const rows = batch.map((entry) => ({ ...entry, translationId }));
    await session
      .insert(translationMemory)
      .select(selectJsonRows(translationMemory, rows))
      .onConflictDoNothing();
  }
}

export async function replaceMemoryEntries(
  session: Session,
  translationId: string,
  entries: MemoryEntry[],
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    const rows = batch.map((entry) => ({ ...entry, translationId }));
    await session
      .insert(translationMemory)
      .select(selectJsonRows(translationMemory, rows))
      .onConflictDoUpdate({
        target: [translationMemory.sourceMarkup, translationMemory.translationId],
        set: {
          targetMarkup: sql`excluded.targetMarkup`,
          isEdited: sql`excluded.isEdited`,
          updatedAt: sql`excluded.updatedAt`,
        },
      });
  }
}
