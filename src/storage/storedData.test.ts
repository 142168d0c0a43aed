/** Each archive holds the database and files of one release. None may be changed or removed. */
import { readdirSync, readFileSync } from 'node:fs';

import JSZip from 'jszip';
import { beforeAll, describe, expect, it } from 'vitest';

import { createNodeWorkflowContext } from '../../dev/node/nodeWorkflowContext';
import { openSqlJsConnection } from '../../dev/node/sqlJsConnection';
import { createExportRequest } from '../../dev/testing/exportFixtures';
import type { WorkflowContext } from '../workflows/context';
import { exportDocument } from '../workflows/export/exportDocument';
import { listLibraryItems } from './libraryRepository';
import { getPreferences } from './preferenceRepository';
import { glossaries } from './schema/glossaries';
import { signatures } from './schema/signatures';

const FIXTURE_DIRECTORY = 'dev/testing/stored-data';

async function openStoredData(fileName: string): Promise<WorkflowContext> {
  const { files } = await JSZip.loadAsync(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`));
  const { 'twinleaf.db': databaseEntry, ...fileEntries } = files;
  const connection = await openSqlJsConnection(await databaseEntry.async('uint8array'));
  const context = await createNodeWorkflowContext({ openSqlConnection: async () => connection });
  for (const [path, entry] of Object.entries(fileEntries))
    await context.files.writeFile(path, await entry.async('uint8array'));
  return context;
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('the stored data of %s', (fileName) => {
  let context: WorkflowContext;

  beforeAll(async () => {
    context = await openStoredData(fileName);
  });

  function searchLibrary(query: string) {
    return context.database.read((session) =>
      listLibraryItems(session, { query, sort: 'name', limit: 10 }),
    );
  }

  it('lists its documents', async () => {
    const items = await searchLibrary('');

    expect(items.map(({ document }) => document.title)).toEqual([
      'furniture-quote',
      'insurance-renewal',
      'lease',
    ]);
  });

  it.each([
    ['insurance-renewal', 'pdf', 'seguro'],
    ['furniture-quote', 'docx', 'Presupuesto'],
    ['Residential Lease', 'pdf', 'Contrato'],
  ] as const)(
    'exports the translation of %s in its own layout',
    async (query, format, expectedWord) => {
      const [{ document, translations }] = await searchLibrary(query);

      const { files } = await exportDocument(
        context,
        createExportRequest({ documentId: document.id, translationId: translations[0].id }, format),
      );

      const [page] = await context.engineDocuments.withFile(files[0].path, (handle) =>
        context.engine.call('document.readPages', { handle, pageIndexes: [0] }),
      );
      expect(page.blocks.map(({ text }) => text).join(' ')).toContain(expectedWord);
    },
  );

  it('keeps its glossary', async () => {
    const rows = await context.database.read((session) => session.select().from(glossaries));

    expect(rows).toMatchObject([
      { name: 'Rental terms', entries: [{ source: 'deposit', target: 'fianza' }] },
    ]);
  });

  it('keeps its signature', async () => {
    const [{ imagePath, width }] = await context.database.read((session) =>
      session.select().from(signatures),
    );

    expect(
      await context.imaging.getImageSize(await context.files.readFile(imagePath)),
    ).toMatchObject({ width });
  });

  it('keeps its preferences', async () => {
    expect(await context.database.read(getPreferences)).toMatchObject({ appearance: 'dark' });
  });
});
