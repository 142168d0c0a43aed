import { readFileSync } from 'node:fs';

import { beforeEach, describe, expect, it } from 'vitest';

import { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { openSqlJsConnection, type SqlJsConnection } from '../../../dev/node/sqlJsConnection';
import { importTranslatedFile, type TranslatedDocument } from '../../../dev/testing/exportFixtures';
import { listTranslatedTexts } from '../../../dev/testing/textDocuments';
import { getCreditState } from '../../storage/creditRepository';
import { listTranslationSummaries } from '../../storage/documentSummaryRepository';
import { listPages } from '../../storage/pageRepository';
import { documents } from '../../storage/schema/documents';
import { glossaries } from '../../storage/schema/glossaries';
import type { WorkflowContext } from '../context';
import { getPageImagePath } from '../pageImages';
import { deleteAllData } from './deleteAllData';
import { deleteDocument } from './deleteDocument';
import { duplicateDocument } from './duplicateDocument';
import { removeUnusedFiles } from './removeUnusedFiles';

const PDF_BYTES = new Uint8Array(readFileSync('dev/samples/files/insurance-renewal.pdf'));
const NEXT_LAUNCH_DELAY_MS = 60_000;

let files: MemoryFileStore;
let connection: SqlJsConnection;
let context: WorkflowContext;
let original: TranslatedDocument;

beforeEach(async () => {
  files = new MemoryFileStore();
  connection = await openSqlJsConnection();
  context = await createNodeWorkflowContext({ files, openSqlConnection: async () => connection });
  original = await importTranslatedFile(context, 'renewal.pdf', PDF_BYTES);
  await renderFirstThumbnail(original.documentId);
});

async function renderFirstThumbnail(documentId: string): Promise<string> {
  const [page] = await context.database.read((session) => listPages(session, documentId));
  return getPageImagePath(context, page, 'thumbnail');
}

function readDatabaseFile(): string {
  return Buffer.from(connection.sqlite.export()).toString('latin1');
}

describe('deleteDocument', () => {
  it('removes every file', async () => {
    await deleteDocument(context, original.documentId);

    expect(files.listAllPaths()).toEqual([]);
  });

  it("leaves none of the document's text in the database file", async () => {
    await deleteDocument(context, original.documentId);

    expect(readDatabaseFile()).not.toMatch(/insurance|seguro/i);
  });
});

describe('duplicateDocument', () => {
  it('copies the translation', async () => {
    const copyId = await duplicateDocument(context, original.documentId, 'Copy');

    const [translation] = await context.database.read((session) =>
      listTranslationSummaries(session, copyId),
    );
    expect(await listTranslatedTexts(context, copyId, translation.id)).toEqual(
      await listTranslatedTexts(context, original.documentId, original.translationId),
    );
  });

  it('makes a copy that outlives the original', async () => {
    const copyId = await duplicateDocument(context, original.documentId, 'Copy');

    await deleteDocument(context, original.documentId);

    expect(await files.hasFile(await renderFirstThumbnail(copyId))).toBe(true);
  });

  it('adds no document on a full disk', async () => {
    files.remainingWriteCount = 0;

    await expect(duplicateDocument(context, original.documentId, 'Copy')).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(await context.database.read((session) => session.select().from(documents))).toHaveLength(
      1,
    );
  });
});

describe('deleteAllData', () => {
  it('removes documents, glossaries and files', async () => {
    await context.database.write((session) =>
      session.insert(glossaries).values({ id: 'g', name: 'Legal terms', entries: [] }),
    );

    await deleteAllData(context);

    expect(readDatabaseFile()).not.toMatch(/insurance|Legal terms/i);
    expect(files.listAllPaths()).toEqual([]);
  });

  it('keeps the balance', async () => {
    const credits = await context.database.read(getCreditState);

    await deleteAllData(context);

    expect(await context.database.read(getCreditState)).toEqual(credits);
  });
});

describe('removeUnusedFiles', () => {
  it('removes only the files of interrupted work', async () => {
    const usedPaths = files.listAllPaths();
    for (const path of [
      'documents/killed/source.pdf',
      `documents/${original.documentId}/stale.jpg`,
      'cache/killed/a.jpg',
      'temporary/a',
      'signatures/a.png',
    ]) {
      await files.writeFile(path, Uint8Array.of(1));
    }

    await removeUnusedFiles(context, Date.now() + NEXT_LAUNCH_DELAY_MS);

    expect(files.listAllPaths()).toEqual(usedPaths);
  });

  it('keeps a file that was written after the launch and has no row yet', async () => {
    const launchTime = Date.now();
    await files.writeFile('documents/importing/source.pdf', Uint8Array.of(1));

    await removeUnusedFiles(context, launchTime);

    expect(await files.hasFile('documents/importing/source.pdf')).toBe(true);
  });
});
