import { beforeEach, describe, expect, it } from 'vitest';

import { createNodeWorkflowContext } from '../../dev/node/nodeWorkflowContext';
import { insertTextDocument, listTranslatedTexts } from '../../dev/testing/textDocuments';
import type { WorkflowContext } from '../workflows/context';
import { translateDocument } from '../workflows/translate/translateDocument';
import { updateDocument } from './documentRepository';
import { searchDocument } from './documentSearchRepository';
import { listLibraryItems, type LibraryFilter } from './libraryRepository';

let context: WorkflowContext;

beforeEach(async () => {
  context = await createNodeWorkflowContext();
});

async function addDocument(title: string, text = 'Some text.', changes = {}): Promise<string> {
  const documentId = await insertTextDocument(context, [[text]]);
  await context.database.write((session) =>
    updateDocument(session, documentId, { title, ...changes }),
  );
  return documentId;
}

function listItems(filter: Partial<LibraryFilter> = {}) {
  return context.database.read((session) =>
    listLibraryItems(session, { query: '', sort: 'date', limit: 10, ...filter }),
  );
}

async function listTitles(filter?: Partial<LibraryFilter>): Promise<string[]> {
  return (await listItems(filter)).map(({ document }) => document.title);
}

describe('listLibraryItems', () => {
  it('sorts by date with the newest first', async () => {
    await addDocument('Old', 'Text', { updatedAt: '2026-01-01T00:00:00.000Z' });
    await addDocument('New', 'Text', { updatedAt: '2026-02-01T00:00:00.000Z' });

    expect(await listTitles()).toEqual(['New', 'Old']);
  });

  it('sorts by name without regard to case or accents', async () => {
    for (const title of ['Zebra', 'état', 'apple']) await addDocument(title);

    expect(await listTitles({ sort: 'name' })).toEqual(['apple', 'état', 'Zebra']);
  });

  it('hides earlier versions', async () => {
    await addDocument('Earlier', 'Text', { currentVersionId: await addDocument('Current') });

    expect(await listTitles()).toEqual(['Current']);
  });

  it('finds a document by its title', async () => {
    await addDocument('Résumé');
    await addDocument('Lease');

    expect(await listTitles({ query: 'RESUME' })).toEqual(['Résumé']);
  });

  it('returns the block that contains the query', async () => {
    await addDocument('Lease', 'The deposit is due.');

    expect(await listItems({ query: 'deposit' })).toMatchObject([
      { matchingText: 'The deposit is due.' },
    ]);
  });

  it('finds a document by its translation', async () => {
    const documentId = await addDocument('Lease', 'The deposit is due.');
    const translationId = await translateDocument(context, documentId, { targetLanguage: 'ru' });
    const [translatedText] = await listTranslatedTexts(context, documentId, translationId);

    expect(await listTitles({ query: translatedText! })).toEqual(['Lease']);
  });

  it.each(['%', '_', "' or 1=1 --"])('treats %s as text', async (query) => {
    await addDocument('Lease');

    expect(await listTitles({ query })).toEqual([]);
  });
});

describe('searchDocument', () => {
  it('returns each match with its page, in reading order', async () => {
    const documentId = await insertTextDocument(context, [
      ['Rent and rent.'],
      ['Nothing.'],
      ['More RENT.'],
    ]);

    const matches = await context.database.read((session) =>
      searchDocument(session, documentId, null, 'rent'),
    );

    expect(matches.map(({ pageIndex, start }) => [pageIndex, start])).toEqual([
      [0, 0],
      [0, 9],
      [2, 5],
    ]);
  });
});
