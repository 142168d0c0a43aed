import { beforeAll, expect, it } from 'vitest';

import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import type { ExternalFile } from '../../services/deviceServices';
import type { WorkflowContext } from '../context';
import { readGlossaryFile, writeGlossaryFile } from './glossaryFiles';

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

it.each([
  ['UTF-8', Buffer.from(CSV)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${CSV}`)],
  ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CSV, 'latin1')],
])('reads %s as a glossary named after the file', async (_, bytes) => {
  const file = await readGlossaryFile(context, createFile(bytes));

  expect(file).toMatchObject({ name: 'Leases', entries: ENTRIES });
});

it('rejects a workbook as a file without terms', async () => {
  const zipHeader = Buffer.from('504b0304140000000800000021000000000001020304', 'hex');

  await expect(readGlossaryFile(context, createFile(zipHeader))).rejects.toMatchObject({
    code: 'no_glossary_terms',
  });
});

it('exports under a name without path separators', async () => {
  const { path } = await writeGlossaryFile(context, { id: '', name: '../a/b', entries: ENTRIES });

  expect(path).toMatch(/^temporary\/[\w-]+\/_\._a_b\.csv$/);
});

it('reads its own export unchanged', async () => {
  const { path } = await writeGlossaryFile(context, { id: '', name: 'Leases', entries: ENTRIES });

  const file = await readGlossaryFile(context, createFile(await context.files.readFile(path)));

  expect(file.entries).toEqual(ENTRIES);
});
