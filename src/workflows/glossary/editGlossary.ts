import { mergeEntries } from '../../domain/glossary';
import type { GlossaryEntry } from '../../domain/translations';
import { getGlossary, insertGlossary, updateGlossary } from '../../storage/glossaryRepository';
import type { WorkflowContext } from '../context';

/** Returns the id of the new glossary. */
export async function createGlossary(
  { database, createId }: WorkflowContext,
  name: string,
  entries: GlossaryEntry[] = [],
): Promise<string> {
  const id = createId();
  await database.write((session) => insertGlossary(session, { id, name, entries }));
  return id;
}

/** Removes the entry of `removedSource` and adds `addedEntries`, in one transaction. */
export function updateGlossaryEntries(
  { database }: WorkflowContext,
  glossaryId: string,
  { removedSource, addedEntries = [] }: { removedSource?: string; addedEntries?: GlossaryEntry[] },
): Promise<void> {
  return database.write(async (session) => {
    const { entries } = await getGlossary(session, glossaryId);
    const keptEntries = entries.filter(({ source }) => source !== removedSource);
    await updateGlossary(session, glossaryId, { entries: mergeEntries(keptEntries, addedEntries) });
  });
}
