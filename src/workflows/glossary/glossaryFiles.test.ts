import { beforeAll, expect, it } from 'vitest';

import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import type { GlossaryEntry } from '../../domain/translations';
import type { ExternalFile } from '../../services/deviceServices';
import { getGlossary } from '../../storage/glossaryRepository';
import type { GlossaryRecord } from '../../storage/schema/glossaries';
import type { WorkflowContext } from '../context';
import { createGlossary, replaceGlossaryEntry } from './editGlossary';
import { importGlossaryFile, writeGlossaryFile } from './glossaryFiles';

const CSV = 'notice;notificación\r\nyear;año\r\ncompensation;indemnización por daños\r\n';
const ENTRIES = [
  { source: 'notice', target: 'notificación' },
  { source: 'year', target: 'año' },
  { source: 'compensation', target: 'indemnización por daños' },
];

let context: WorkflowContext;

beforeAll(async () => {
  context = await createNodeWorkflowContext();
});

function createFile(bytes: Uint8Array): ExternalFile {
  return {
    name: 'Leases.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    release() {},
  };
}

function readGlossary(glossaryId: string): Promise<GlossaryRecord> {
  return context.database.read((session) => getGlossary(session, glossaryId));
}

function createEntries(entryCount: number): GlossaryEntry[] {
  return Array.from({ length: entryCount }, (_, index) => ({ source: `a${index}`, target: 'b' }));
}

it.each([
  ['UTF-8', Buffer.from(CSV)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${CSV}`)],
  ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CSV, 'latin1')],
])('imports %s into a glossary named after the file', async (_, bytes) => {
  const { glossaryId } = await importGlossaryFile(context, createFile(bytes));

  expect(await readGlossary(glossaryId)).toMatchObject({ name: 'Leases', entries: ENTRIES });
});

it('updates the terms that a glossary has, and adds the others', async () => {
  const glossaryId = await createGlossary(context, 'Leases', [
    { source: 'notice', target: 'aviso' },
  ]);

  await importGlossaryFile(context, createFile(Buffer.from(CSV)), glossaryId);

  expect((await readGlossary(glossaryId)).entries).toEqual(ENTRIES);
});

it('imports nothing if the glossary would exceed 500 entries', async () => {
  const glossaryId = await createGlossary(context, 'Leases', createEntries(498));

  await expect(
    importGlossaryFile(context, createFile(Buffer.from(CSV)), glossaryId),
  ).rejects.toMatchObject({ code: 'glossary_too_large' });

  expect((await readGlossary(glossaryId)).entries).toHaveLength(498);
});

it('renames a term in a full glossary', async () => {
  const entries = createEntries(500);
  const glossaryId = await createGlossary(context, 'Leases', entries);

  await replaceGlossaryEntry(context, glossaryId, entries[0], ENTRIES[0]);

  expect((await readGlossary(glossaryId)).entries).toEqual([...entries.slice(1), ENTRIES[0]]);
});

it('rejects a workbook as a file without terms', async () => {
  const zipHeader = Buffer.from('504b0304140000000800000021000000000001020304', 'hex');

  await expect(importGlossaryFile(context, createFile(zipHeader))).rejects.toMatchObject({
    code: 'no_glossary_terms',
  });
});

it('exports under a safe name, and imports the export unchanged', async () => {
  const { path } = await writeGlossaryFile(context, { id: '', name: '../a/b', entries: ENTRIES });

  const { entries } = await importGlossaryFile(
    context,
    createFile(await context.files.readFile(path)),
  );

  expect(path).toMatch(/^temporary\/[\w-]+\/_\._a_b\.csv$/);
  expect(entries).toEqual(ENTRIES);
});
