import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { getBlockId, insertTextDocument } from '../../../dev/testing/textDocuments';
import { createPlainText } from '../../domain/segments/sliceRichText';
import type { TranslationStatus, ValueWarning } from '../../domain/translations';
import { listPages } from '../../storage/pageRepository';
import { textBlocks } from '../../storage/schema/documents';
import {
  createTranslatedBlockRecord,
  findTranslatedBlocks,
  insertTranslation,
  listSourceBlocks,
  listTranslations,
  storeModelTranslations,
} from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { listUnchangedPages } from './editedPdf';
import { saveEditedPdf } from './saveEditedPdf';

const PAGE_TEXTS = [
  ['A heading.', 'The tenant pays to the landlord'],
  ['the sum of 950 at rent@example.com.'],
];

let context: WorkflowContext;

beforeAll(async () => {
  context = await createNodeWorkflowContext();
});

/** `firstPart` translates the part of a continued paragraph that is on the first page. */
async function insertTranslatedDocument(
  firstPart: string,
  warnings: ValueWarning[] = [],
  status: TranslationStatus = 'done',
): Promise<string> {
  const documentId = await insertTextDocument(context, PAGE_TEXTS);
  const translationId = context.createId();
  const createRow = (pageIndex: number, blockIndex: number, text: string) =>
    createTranslatedBlockRecord(
      { translationId, blockId: getBlockId(documentId, pageIndex, blockIndex) },
      createPlainText(text),
      text === firstPart ? warnings : [],
      false,
    );
  await context.database.write(async (session) => {
    await session
      .update(textBlocks)
      .set({ continuesPrevious: true })
      .where(eq(textBlocks.id, getBlockId(documentId, 1, 0)));
    await insertTranslation(session, {
      id: translationId,
      documentId,
      sourceLang: 'en',
      targetLang: 'es',
      mode: 'standard',
      status,
      createdAt: new Date().toISOString(),
    });
    const rows = [createRow(0, 0, 'Un título.'), createRow(0, 1, firstPart)];
    await storeModelTranslations(session, [...rows, createRow(1, 0, 'al propietario.')]);
  });
  return documentId;
}

async function saveSelection(documentIds: string[], pageIndexes: number[]) {
  const sourcePages = [];
  for (const id of documentIds) {
    const pages = await context.database.read((session) => listPages(session, id));
    sourcePages.push(...pageIndexes.map((index) => pages[index]));
  }
  const pdf = { bytes: Uint8Array.of(0), pages: listUnchangedPages(sourcePages) };
  const resultId = await saveEditedPdf(context, pdf, { title: 'Result' });
  return context.database.read(async (session) => {
    const [{ id, status }] = await listTranslations(session, resultId);
    const blockIds = (await listSourceBlocks(session, resultId)).map((block) => block.id);
    const rows = await findTranslatedBlocks(session, id, blockIds);
    return {
      status,
      texts: rows.map(({ text }) => text).sort(),
      warnings: rows.flatMap(({ warnings }) => warnings),
    };
  });
}

describe('a paragraph that continues on a removed page', () => {
  it.each([
    ['a number', 'El inquilino paga 950'],
    ['an email address', 'El inquilino paga en rent@example.com'],
  ])('loses a translation that has %s of that page', async (_name, firstPart) => {
    expect(await saveSelection([await insertTranslatedDocument(firstPart)], [0])).toMatchObject({
      status: 'partial',
      texts: ['Un título.'],
    });
  });

  it('keeps a translation that has no value of that page', async () => {
    const documentId = await insertTranslatedDocument('El inquilino paga');

    expect(await saveSelection([documentId], [0])).toMatchObject({
      status: 'done',
      texts: ['El inquilino paga', 'Un título.'],
    });
  });

  it('loses a warning that quotes that page', async () => {
    const documentId = await insertTranslatedDocument('El inquilino paga', [
      { type: 'number', source: '950', target: '', sourceStart: null, targetStart: null },
    ]);

    expect((await saveSelection([documentId], [0])).warnings).toEqual([]);
  });
});

describe('a paragraph whose pages are all kept', () => {
  it('keeps its translation in any page order', async () => {
    const documentId = await insertTranslatedDocument('El inquilino paga 950');

    expect((await saveSelection([documentId], [1, 0])).texts).toContain('El inquilino paga 950');
  });
});

describe('a merged translation', () => {
  it('is partial if that of any source is partial', async () => {
    const documentIds = [
      await insertTranslatedDocument('El inquilino paga'),
      await insertTranslatedDocument('El inquilino paga', [], 'partial'),
    ];

    expect((await saveSelection(documentIds, [0, 1])).status).toBe('partial');
  });
});
