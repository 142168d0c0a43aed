import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import {
  getBlockId,
  insertTextDocument,
  listTranslatedTexts,
} from '../../../dev/testing/textDocuments';
import { createPlainText } from '../../domain/segments/sliceRichText';
import {
  getBlockOffset,
  listReviewPairs,
  listUntranslatedBlocks,
  listWarningLocations,
} from '../../storage/reviewRepository';
import { textBlocks } from '../../storage/schema/documents';
import { findTranslatedBlocks } from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { translateDocument } from '../translate/translateDocument';
import {
  applyOriginalValue,
  dismissWarning,
  replaceAllMatches,
  replaceMatch,
  saveTypedText,
  undoRevision,
} from './reviseTranslation';

let context: WorkflowContext;

beforeAll(async () => {
  context = await createNodeWorkflowContext();
});

/** Stores one paragraph on each page, with the given translation. */
async function createTranslation(...pairs: [string, string][]) {
  const documentId = await insertTextDocument(
    context,
    pairs.map(([source]) => [source]),
  );
  const translationId = await translateDocument(context, documentId, { targetLanguage: 'es' });
  const ids = pairs.map((_, pageIndex) => ({
    translationId,
    blockId: getBlockId(documentId, pageIndex, 0),
  }));
  for (const [index, id] of ids.entries())
    await saveTypedText(context, id, createPlainText(pairs[index][1]));
  return {
    ids,
    documentId,
    translationId,
    readTexts: () => listTranslatedTexts(context, documentId, translationId),
    readWarnings: () =>
      context.database.read(async (session) => {
        const [record] = await findTranslatedBlocks(session, translationId, [ids[0].blockId]);
        return record.warnings;
      }),
  };
}

describe('applyOriginalValue', () => {
  it.each([
    ['a changed date', 'Due on 12/03/2024.', 'Vence el 12/04/2024.', 'Vence el 12/03/2024.'],
    ['a changed amount', 'Pay 1,234.50 now.', 'Pague 1.243,50 ya.', 'Pague 1,234.50 ya.'],
    ['a missing number', 'Pay 300.', 'Pague.', 'Pague 300.'],
    ['an added number', 'Pay now.', 'Pague 300 ya.', 'Pague ya.'],
    ['an added number at the start', 'Pay now.', '300 Pague ya.', 'Pague ya.'],
    ['the second of two equal numbers', 'Pay 30 and 40.', 'Pague 30 y 30.', 'Pague 30 y 40.'],
  ])('resolves %s', async (_, source, target, expectedText) => {
    const { ids, readTexts, readWarnings } = await createTranslation([source, target]);

    await applyOriginalValue(context, ids[0], (await readWarnings())[0]);

    expect(await readTexts()).toEqual([expectedText]);
    expect(await readWarnings()).toEqual([]);
  });

  it('finds a value that an edit moved after the warning was shown', async () => {
    const { ids, readTexts, readWarnings } = await createTranslation(['Pay 300.', 'Pague 350.']);
    const [warning] = await readWarnings();
    await saveTypedText(context, ids[0], createPlainText('Pague hoy 350.'));

    await applyOriginalValue(context, ids[0], warning);

    expect(await readTexts()).toEqual(['Pague hoy 300.']);
  });
});

describe('undoRevision', () => {
  it('restores a dismissed warning', async () => {
    const { ids, readWarnings } = await createTranslation(['Pay 300.', 'Pague 350.']);
    const warnings = await readWarnings();
    const revision = await dismissWarning(context, ids[0], warnings[0]);
    expect(await readWarnings()).toEqual([]);

    await undoRevision(context, revision);

    expect(await readWarnings()).toEqual(warnings);
  });

  it('reverts a replacement in every block', async () => {
    const { translationId, readTexts } = await createTranslation(
      ['A flat.', 'Un piso. Piso.'],
      ['A house.', 'Una casa.'],
      ['The flat.', 'El piso.'],
    );
    const revision = await replaceAllMatches(context, translationId, {
      query: 'piso',
      replacementText: '$& local',
    });
    expect(await readTexts()).toEqual(['Un $& local. $& local.', 'Una casa.', 'El $& local.']);

    await undoRevision(context, revision);

    expect(await readTexts()).toEqual(['Un piso. Piso.', 'Una casa.', 'El piso.']);
  });
});

describe('replaceAllMatches', () => {
  it.each([
    ['leaves a word with other accents', 'El año, el ano', 'año', 'El X, el ano'],
    ['leaves a longer Hangul syllable', '가 각', '가', 'X 각'],
    ['keeps the spaces of the query', 'Vende el hotel hoy', ' el ', 'VendeXhotel hoy'],
    ['reads the query as plain text', 'art. (a) arte', 'art. (a)', 'X arte'],
  ])('%s', async (_, text, query, expectedText) => {
    const { translationId, readTexts } = await createTranslation(['Text', text]);

    await replaceAllMatches(context, translationId, { query, replacementText: 'X' });

    expect(await readTexts()).toEqual([expectedText]);
  });

  it('checks the values of a changed block again', async () => {
    const { translationId, readWarnings } = await createTranslation(
      ['Pay 30.', 'Pague 30.'],
      ['Wait 30 days.', 'Espere 30 días.'],
    );

    await replaceAllMatches(context, translationId, { query: '30', replacementText: '40' });

    expect(await readWarnings()).toMatchObject([{ source: '30', target: '40' }]);
  });

  it('changes both parts of a paragraph that spans two pages', async () => {
    const { ids, translationId, readTexts } = await createTranslation(
      ['The flat and', 'El piso y'],
      ['the other flat.', 'el otro piso.'],
    );
    await context.database.write((session) =>
      session
        .update(textBlocks)
        .set({ continuesPrevious: true })
        .where(eq(textBlocks.id, ids[1].blockId)),
    );

    await replaceAllMatches(context, translationId, { query: 'piso', replacementText: 'local' });

    expect(await readTexts()).toEqual(['El local y', 'el otro local.']);
  });
});

describe('the case of a replacement', () => {
  it.each([
    ['follows a capitalized or uppercase match', 'piso', 'local', 'Local, LOCAL y local'],
    [
      'is as typed where the match has the case of the query',
      'Piso',
      'local',
      'local, LOCAL y local',
    ],
    ['keeps its own capitals', 'piso', 'Local A', 'Local A, LOCAL A y Local A'],
  ])('%s', async (_, query, replacementText, expectedText) => {
    const { translationId, readTexts } = await createTranslation(['Text', 'Piso, PISO y piso']);

    await replaceAllMatches(context, translationId, { query, replacementText });

    expect(await readTexts()).toEqual([expectedText]);
  });
});

describe('replaceMatch', () => {
  it.each([
    ['replaces only the given match', 7, 'piso y local'],
    ['changes nothing if the match has moved', 5, 'piso y piso'],
  ])('%s', async (_, start, expectedText) => {
    const { ids, readTexts } = await createTranslation(['flat and flat', 'piso y piso']);

    await replaceMatch(
      context,
      ids[0],
      { start, end: start + 4 },
      { query: 'piso', replacementText: 'local' },
    );

    expect(await readTexts()).toEqual([expectedText]);
  });
});

describe('the queries of Review', () => {
  it('lists a window of blocks from the offset of a block', async () => {
    const documentId = await insertTextDocument(context, [
      ['a', 'b'],
      ['c', 'd'],
      ['e', 'f'],
    ]);

    const pairs = await context.database.read(async (session) => {
      const offset = await getBlockOffset(session, documentId, getBlockId(documentId, 1, 1));
      return listReviewPairs(session, { id: '', documentId }, { offset, limit: 2 });
    });

    expect(pairs.map(({ source, translation }) => [source.text, translation])).toEqual([
      ['d', null],
      ['e', null],
    ]);
  });

  it('leaves amounts out of the untranslated blocks', async () => {
    const documentId = await insertTextDocument(context, [['1,200.00', 'Rent']]);

    const blocks = await context.database.read((session) =>
      listUntranslatedBlocks(session, { id: '', documentId }, { offset: 0, limit: 10 }),
    );

    expect(blocks.map(({ text }) => text)).toEqual(['Rent']);
  });

  it('counts the open warnings of each block', async () => {
    const { translationId } = await createTranslation(
      ['Pay 300.', 'Pague 300.'],
      ['Pay 30 or 40.', 'Pague 31 o 41.'],
    );

    const locations = await context.database.read((session) =>
      listWarningLocations(session, translationId),
    );

    expect(locations).toMatchObject([{ pageIndex: 1, warningCount: 2 }]);
  });
});
