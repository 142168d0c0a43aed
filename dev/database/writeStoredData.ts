/** Saves what this release stores on a phone, as a fixture that every later release must open. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import JSZip from 'jszip';

import { version } from '../../package.json';
import type { Drawing } from '../../src/domain/strokes';
import { updatePreferences } from '../../src/storage/preferenceRepository';
import { glossaries } from '../../src/storage/schema/glossaries';
import { saveSignature } from '../../src/workflows/pdfTools/signatures';
import { MemoryFileStore } from '../memory/memoryFileStore';
import { createNodeWorkflowContext } from '../node/nodeWorkflowContext';
import { openSqlJsConnection } from '../node/sqlJsConnection';
import { importTranslatedFile } from '../testing/exportFixtures';
import { createScan } from '../testing/scannedPages';

const OUTPUT_DIRECTORY = 'dev/testing/stored-data';
const DRAWING: Drawing = {
  strokes: [
    [
      [0, 0],
      [40, 20],
      [80, 0],
    ],
  ],
  color: '#111827',
};

async function writeStoredData(): Promise<void> {
  const files = new MemoryFileStore();
  const connection = await openSqlJsConnection();
  const context = await createNodeWorkflowContext({
    files,
    openSqlConnection: async () => connection,
  });

  for (const name of ['insurance-renewal.pdf', 'furniture-quote.docx']) {
    await importTranslatedFile(
      context,
      name,
      new Uint8Array(await readFile(`dev/samples/files/${name}`)),
    );
  }
  await importTranslatedFile(context, 'lease.png', await createScan(['Residential Lease']));
  await saveSignature(context, DRAWING);
  await context.database.write(async (session) => {
    await session.insert(glossaries).values({
      id: context.createId(),
      name: 'Rental terms',
      entries: [{ source: 'deposit', target: 'fianza' }],
    });
    await updatePreferences(session, { appearance: 'dark' });
  });
  context.engineDocuments.closeIdleFiles();

  const archive = new JSZip().file('twinleaf.db', connection.sqlite.export());
  for (const filePath of files.listAllPaths())
    archive.file(filePath, await files.readFile(filePath), { createFolders: false });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const bytes = await archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${version}.zip`), bytes, { flag: 'wx' });
}

void writeStoredData();
