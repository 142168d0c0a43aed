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
  await database.write((session) =>
    insertGlossary(session, { id, name, entries: mergeEntries([], entries) }),
  );
  return id;
}

function updateEntries(
  { database }: WorkflowContext,
  glossaryId: string,
  createEntries: (entries: GlossaryEntry[]) => GlossaryEntry[],
): Promise<void> {
  return database.write(async (session) => {
    const { entries } = await getGlossary(session, glossaryId);
    await updateGlossary(session, glossaryId, { entries: createEntries(entries) });
  });
}

export function addGlossaryEntries(
  context: WorkflowContext,
  glossaryId: string,
  newEntries: GlossaryEntry[],
): Promise<void> {
  return updateEntries(context, glossaryId, (entries) => mergeEntries(entries, newEntries));
}

/** A null `oldEntry` adds an entry, and a null `newEntry` deletes one. */
export function replaceGlossaryEntry(
  context: WorkflowContext,
  glossaryId: string,
  oldEntry: GlossaryEntry | null,
  newEntry: GlossaryEntry | null,
): Promise<void> {
  return updateEntries(context, glossaryId, (entries) =>
    mergeEntries(
      entries.filter(({ source }) => source !== oldEntry?.source),
      newEntry ? [newEntry] : [],
    ),
  );
}
