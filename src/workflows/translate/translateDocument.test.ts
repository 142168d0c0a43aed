import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { alterDates } from '../../../dev/fake-model/fakeTranslation';
import { InMemoryServer } from '../../../dev/in-memory-server/inMemoryServer';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import {
  createParagraph,
  getBlockId,
  insertTextDocument,
  listTranslatedTexts,
} from '../../../dev/testing/textDocuments';
import { AppError } from '../../domain/errors';
import type { TranslationRange } from '../../domain/segments/requestPlan';
import { textBlocks } from '../../storage/schema/documents';
import { glossaries } from '../../storage/schema/glossaries';
import { translationMemory } from '../../storage/schema/translations';
import {
  findTranslatedBlocks,
  getTranslation,
  replaceTranslatedBlocks,
} from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { runJob } from '../jobs/jobRunner';
import { deleteDocument } from '../library/deleteDocument';
import { correctBlock } from '../recognize/correctBlock';
import { saveTypedText } from '../review/reviseTranslation';
import { resumeRetranslations, retranslateSelection } from './retranslateSelection';
import { startTranslation, translateDocument } from './translateDocument';
import { translationHandler } from './translationJob';
import type { TranslationSettings } from './translationSettings';

let imaging: WorkflowContext['imaging'];
let server: InMemoryServer;
let context: WorkflowContext;

async function translateParagraphs(
  paragraphs: string[],
  settings: Partial<TranslationSettings> = {},
) {
  const documentId = await insertTextDocument(context, [paragraphs]);
  const translationId = await translateDocument(context, documentId, {
    targetLanguage: 'es',
    ...settings,
  });
  const blockId = getBlockId(documentId, 0, 0);
  return {
    documentId,
    translationId,
    blockId,
    listTexts: () => listTranslatedTexts(context, documentId, translationId),
    getFirstBlock: async () =>
      (
        await context.database.read((session) =>
          findTranslatedBlocks(session, translationId, [blockId]),
        )
      )[0],
  };
}

function listLastSentTexts(): string[] {
  return server.translationRequests.at(-1)!.blocks.map((block) => block.text);
}

beforeAll(async () => {
  ({ imaging } = await createNodeWorkflowContext());
});

beforeEach(async () => {
  server = new InMemoryServer('pro_monthly');
  server.translate = (markup) => `ES ${markup}`;
  context = await createNodeWorkflowContext({ api: server, imaging });
});

describe('translateDocument', () => {
  it('never sends an address, and restores it', async () => {
    const { listTexts } = await translateParagraphs(['Write to a@b.com', 'Write to c@d.org']);
    expect(listLastSentTexts()).toEqual(['Write to <x1/>']);
    expect(await listTexts()).toEqual(['ES Write to a@b.com', 'ES Write to c@d.org']);
  });

  it('stores a warning for a date that the model changed', async () => {
    server.translate = alterDates;
    const { getFirstBlock } = await translateParagraphs(['Due on 12/03/2024.']);
    expect((await getFirstBlock()).warnings).toMatchObject([
      { source: '12/03/2024', target: '12/04/2024' },
    ]);
  });

  it('sends only the glossary terms that occur, and only in the custom mode', async () => {
    const entries = [
      { source: 'rent', target: 'renta' },
      { source: 'Project Falcon', target: 'Proyecto Halcón' },
    ];
    const glossary = { id: 'glossary', name: 'Terms', entries };
    await context.database.write((session) => session.insert(glossaries).values(glossary));
    await translateParagraphs(['Rent'], { mode: 'custom', glossary });
    await translateParagraphs(['Rent'], { mode: 'standard', glossary });
    expect(server.translationRequests.map((request) => request.glossary)).toEqual([
      [entries[0]],
      null,
    ]);
  });
});

describe('a long document', () => {
  const settings: TranslationSettings = {
    sourceLanguage: 'en',
    targetLanguage: 'ar',
    mode: 'standard',
  };

  async function translateRange(documentId: string, range: TranslationRange): Promise<string> {
    const order = { documentId, settings, range, maxOperationCount: 1 };
    const { translationId, jobId } = await startTranslation(context, order);
    await runJob(context, translationHandler, jobId!);
    return translationId;
  }

  it('continues in further requests, into the same translation', async () => {
    const paragraphs = [1, 2, 3].map((number) => createParagraph(number, 1000));
    const documentId = await insertTextDocument(context, [
      paragraphs.slice(0, 2),
      paragraphs.slice(2),
    ]);
    const firstId = await translateRange(documentId, {
      firstPageIndex: 0,
      lastPageIndex: 0,
      paragraphCount: 1,
    });
    await translateRange(documentId, { firstPageIndex: 0, lastPageIndex: 0 });
    const lastId = await translateRange(documentId, { firstPageIndex: 0, lastPageIndex: 1 });

    expect(lastId).toBe(firstId);
    expect(await listTranslatedTexts(context, documentId, firstId)).toEqual(
      paragraphs.map((text) => `ES ${text}`),
    );
    expect(
      (await context.database.read((session) => getTranslation(session, firstId))).opsCharged,
    ).toBe(3);
  });

  it('is translated whole when its text spans several slices', async () => {
    context = await createNodeWorkflowContext({ api: new InMemoryServer('unlimited'), imaging });
    const paragraphs = Array.from({ length: 70 }, (_, index) => createParagraph(index, 1000));
    const { listTexts } = await translateParagraphs(paragraphs);
    expect((await listTexts()).filter(Boolean)).toHaveLength(paragraphs.length);
  });

  it('is refused before any request if it costs more than the user accepted', async () => {
    const documentId = await insertTextDocument(context, [
      [createParagraph(1, 1000), createParagraph(2, 1000)],
    ]);
    await expect(
      translateRange(documentId, { firstPageIndex: 0, lastPageIndex: 0 }),
    ).rejects.toMatchObject({
      code: 'cost_changed',
    });
    expect(server.translationRequests).toEqual([]);
  });
});

describe('text that changes', () => {
  it('is not sent if the user has not seen it in the preview', async () => {
    const documentId = await insertTextDocument(context, [['Rent', 'Read after the preview']]);
    const start = startTranslation(context, {
      documentId,
      settings: { sourceLanguage: 'en', targetLanguage: 'es', mode: 'standard' },
      range: { firstPageIndex: 0, lastPageIndex: 0 },
      maxOperationCount: 1,
      previewedMarkups: ['Rent'],
    });
    await expect(start).rejects.toMatchObject({ code: 'cost_changed' });
  });

  it('replaces both halves of a paragraph across a break when one is corrected', async () => {
    const documentId = await insertTextDocument(context, [['one two'], ['three four']]);
    await context.database.write((session) =>
      session
        .update(textBlocks)
        .set({ continuesPrevious: true })
        .where(eq(textBlocks.id, getBlockId(documentId, 1, 0))),
    );
    await translateDocument(context, documentId, { targetLanguage: 'es' });
    await correctBlock(context, getBlockId(documentId, 0, 0), 'one and then two');
    server.translate = () => 'uno y luego dos tres cuatro';
    const translationId = await translateDocument(context, documentId, { targetLanguage: 'es' });

    const texts = await listTranslatedTexts(context, documentId, translationId);
    expect(texts.join(' ')).toBe('uno y luego dos tres cuatro');
  });
});

describe('the translation memory', () => {
  it('sends only the changed paragraphs of a revised document', async () => {
    await translateParagraphs(['Rent', 'Deposit']);
    const { listTexts } = await translateParagraphs(['Rent', 'Notice']);
    expect(listLastSentTexts()).toEqual(['Notice']);
    expect(await listTexts()).toEqual(['ES Rent', 'ES Notice']);
  });

  it('reuses an edit, without a request', async () => {
    const first = await translateParagraphs(['Write to a@b.com']);
    await saveTypedText(context, first, { text: 'Escriba a a@b.com', codes: [] });
    const second = await translateParagraphs(['Write to a@b.com']);
    expect(await second.listTexts()).toEqual(['Escriba a a@b.com']);
    expect(server.translationRequests).toHaveLength(1);
  });

  it.each<Partial<TranslationSettings>>([
    { targetLanguage: 'fr' },
    { mode: 'legal_business' },
    { customInstructions: 'Be brief' },
  ])('is not used with other settings: %o', async (change) => {
    await translateParagraphs(['Rent'], { mode: 'custom' });
    await translateParagraphs(['Rent'], { mode: 'custom', ...change });
    expect(server.translationRequests).toHaveLength(2);
  });

  it('forgets the text of a deleted document', async () => {
    const { documentId } = await translateParagraphs(['Rent']);
    await deleteDocument(context, documentId);
    expect(
      await context.database.read((session) => session.select().from(translationMemory)),
    ).toEqual([]);
  });
});

describe('saveTypedText', () => {
  it('checks the values again', async () => {
    const block = await translateParagraphs(['Pay 200']);
    await saveTypedText(context, block, { text: 'Pague 20', codes: [] });
    expect(await block.getFirstBlock()).toMatchObject({
      edited: true,
      warnings: [{ source: '200', target: '20' }],
    });
    await saveTypedText(context, block, { text: 'Pague 200', codes: [] });
    expect((await block.getFirstBlock()).warnings).toEqual([]);
  });

  it('does not bring back a warning that the user dismissed', async () => {
    server.translate = () => 'Pague 20';
    const block = await translateParagraphs(['Pay 200']);
    const dismissed = { ...(await block.getFirstBlock()), warnings: [] };
    await context.database.write((session) => replaceTranslatedBlocks(session, [dismissed]));
    await saveTypedText(context, block, { text: 'Abone 20', codes: [] });
    expect((await block.getFirstBlock()).warnings).toEqual([]);
  });
});

describe('retranslateSelection', () => {
  it('replaces and sends only the selection, with the block as redacted context', async () => {
    const block = await translateParagraphs(['One. Two. Ask a@b.com', 'Other']);
    server.translate = () => 'Dos.';
    await retranslateSelection(context, {
      ...block,
      selection: { start: 7, end: 13 },
      mode: 'legal_business',
    });

    expect(await block.listTexts()).toEqual(['ES One. Dos. Ask a@b.com', 'ES Other']);
    expect(server.translationRequests.at(-1)).toMatchObject({
      mode: 'legal_business',
      blocks: [{ text: 'Two.' }],
      context: { sourceText: 'One. Two. Ask …', translatedText: 'ES One. Two. Ask …' },
    });
    expect(server.balance).toBe(98);
  });

  it('charges once when the user repeats it after a lost connection', async () => {
    const block = await translateParagraphs(['One.']);
    const order = { ...block, selection: { start: 3, end: 7 }, mode: 'standard' as const };
    vi.spyOn(context.network, 'isOnline').mockReturnValue(false);
    vi.spyOn(server, 'submitTranslation').mockRejectedValueOnce(
      new AppError('network_unavailable', ''),
    );
    await expect(retranslateSelection(context, order)).rejects.toMatchObject({
      code: 'network_unavailable',
    });

    await retranslateSelection(context, order);
    await resumeRetranslations(context);
    expect(server.balance).toBe(98);
  });

  it('is not sent after a lost connection if the user has edited the block since', async () => {
    const block = await translateParagraphs(['One.']);
    vi.spyOn(context.network, 'isOnline').mockReturnValue(false);
    vi.spyOn(server, 'submitTranslation').mockRejectedValueOnce(
      new AppError('network_unavailable', 'Offline'),
    );
    const order = { ...block, selection: { start: 3, end: 7 }, mode: 'standard' as const };
    await expect(retranslateSelection(context, order)).rejects.toThrow();
    await saveTypedText(context, block, { text: 'My own words', codes: [] });

    await resumeRetranslations(context);
    expect(server.balance).toBe(99);
  });

  it('hides an address that the selection cuts', async () => {
    const block = await translateParagraphs(['Ask anna@example.com']);
    await retranslateSelection(context, {
      ...block,
      selection: { start: 3, end: 11 },
      mode: 'standard',
    });
    expect(listLastSentTexts()).toEqual(['Ask <x1/>']);
  });

  it('does not overwrite an edit that is made meanwhile', async () => {
    const block = await translateParagraphs(['One. Two.']);
    server.translate = () => {
      void saveTypedText(context, block, { text: 'My own words', codes: [] });
      return 'Dos.';
    };
    await retranslateSelection(context, {
      ...block,
      selection: { start: 8, end: 12 },
      mode: 'standard',
    });
    expect(await block.listTexts()).toEqual(['My own words']);
  });
});
