import { beforeAll, expect, it } from 'vitest';

import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import type { GlossaryEntry } from '../../domain/translations';
import { getGlossary } from '../../storage/glossaryRepository';
import type { WorkflowContext } from '../context';
import { addGlossaryEntries, createGlossary, replaceGlossaryEntry } from './editGlossary';

const ENTRIES = [
  { source: 'notice', target: 'notificación' },
  { source: 'year', target: 'año' },
];

let context: WorkflowContext;

beforeAll(async () => {
  context = await createNodeWorkflowContext();
});

async function readEntries(glossaryId: string): Promise<GlossaryEntry[]> {
  return (await context.database.read((session) => getGlossary(session, glossaryId))).entries;
}

function createEntries(entryCount: number): GlossaryEntry[] {
  return Array.from({ length: entryCount }, (_, index) => ({ source: `a${index}`, target: 'b' }));
}

it('updates the terms that a glossary has, and adds the others', async () => {
  const glossaryId = await createGlossary(context, 'Leases', [
    { source: 'notice', target: 'aviso' },
  ]);

  await addGlossaryEntries(context, glossaryId, ENTRIES);

  expect(await readEntries(glossaryId)).toEqual(ENTRIES);
});

it('refuses a new glossary of more than 500 entries', async () => {
  await expect(createGlossary(context, 'Leases', createEntries(501))).rejects.toMatchObject({
    code: 'glossary_too_large',
  });
});

it('adds nothing if the glossary would exceed 500 entries', async () => {
  const glossaryId = await createGlossary(context, 'Leases', createEntries(499));

  await expect(addGlossaryEntries(context, glossaryId, ENTRIES)).rejects.toMatchObject({
    code: 'glossary_too_large',
  });

  expect(await readEntries(glossaryId)).toHaveLength(499);
});

it('renames a term in a full glossary', async () => {
  const entries = createEntries(500);
  const glossaryId = await createGlossary(context, 'Leases', entries);

  await replaceGlossaryEntry(context, glossaryId, entries[0], ENTRIES[0]);

  expect(await readEntries(glossaryId)).toEqual([...entries.slice(1), ENTRIES[0]]);
});
