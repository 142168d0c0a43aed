import { afterEach, beforeAll, expect, it, vi } from 'vitest';

import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import {
  getBlockId,
  insertTextDocument,
  listTranslatedTexts,
} from '../../../dev/testing/textDocuments';
import { AppError } from '../../domain/errors';
import { createPlainText } from '../../domain/segments/sliceRichText';
import type { WorkflowContext } from '../../workflows/context';
import { translateDocument } from '../../workflows/translate/translateDocument';
import { createEditorStore } from './editorStore';

let context: WorkflowContext;

beforeAll(async () => {
  context = await createNodeWorkflowContext();
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function pauseTyping(): void {
  vi.setSystemTime(Date.now() + 5000);
}

async function openEditor(sourceText: string) {
  const documentId = await insertTextDocument(context, [[sourceText, 'Pets are allowed.']]);
  const translationId = await translateDocument(context, documentId, { targetLanguage: 'es' });
  const blockId = getBlockId(documentId, 0, 0);
  const { getState } = createEditorStore(context, translationId, blockId);
  const readText = async () => (await listTranslatedTexts(context, documentId, translationId))[0];
  const storedText = (await readText()) ?? sourceText;
  const typeText = (text: string) => getState().changeText(createPlainText(storedText), text);
  return { getState, documentId, blockId, storedText, readText, typeText };
}

it('stores the draft before it closes the editor', async () => {
  const { getState, readText, typeText } = await openEditor('The rent is due.');
  typeText('Vence la renta.');

  await getState().activateBlock(null);

  expect(await readText()).toBe('Vence la renta.');
});

it('stores text that is typed during a write', async () => {
  const { getState, readText, typeText } = await openEditor('The roof leaks.');
  typeText('Gotea');
  const closing = getState().activateBlock(null);
  typeText('Gotea el techo.');

  await closing;

  expect(await readText()).toBe('Gotea el techo.');
});

it('stores text that is typed during a write once, however many saves are waiting', async () => {
  const { getState, typeText } = await openEditor('The wall is damp.');
  const write = vi.spyOn(context.database, 'write');
  typeText('La');
  const saves = [getState().saveDraft()];
  await Promise.resolve();
  for (const text of ['La pared', 'La pared está húmeda.']) {
    typeText(text);
    saves.push(getState().saveDraft());
  }

  await Promise.all(saves);

  expect(write).toHaveBeenCalledTimes(2);
});

it('keeps the editor open with its draft if the write fails', async () => {
  const { getState, blockId, typeText } = await openEditor('The door is red.');
  typeText('La puerta.');
  vi.spyOn(context.database, 'write').mockRejectedValueOnce(new AppError('storage_full', 'Full'));

  await expect(getState().activateBlock(null)).rejects.toMatchObject({ code: 'storage_full' });

  expect(getState()).toMatchObject({ activeBlockId: blockId, draft: { text: 'La puerta.' } });
});

it('undoes unsaved typing first, then saved typing', async () => {
  const { getState, storedText, readText, typeText } = await openEditor('The key is lost.');
  typeText('La llave');
  await getState().saveDraft();
  pauseTyping();
  typeText('La llave se perdió.');

  await getState().undoLastRevision();
  expect(await readText()).toBe('La llave');
  await getState().undoLastRevision();
  expect(await readText()).toBe(storedText);
});

it('undoes typing without a pause in one step, however often it was stored', async () => {
  const { getState, storedText, readText, typeText } = await openEditor('The gate is open.');
  vi.setSystemTime(Date.now());
  for (const text of ['La', 'La verja', 'La verja está abierta.']) {
    typeText(text);
    await getState().saveDraft();
  }

  await getState().undoLastRevision();

  expect(await readText()).toBe(storedText);
});

it('undoes two revisions when Undo is pressed twice at once', async () => {
  const { getState, storedText, readText, typeText } = await openEditor('The lock is new.');
  for (const text of ['La cerradura', 'La cerradura es nueva.']) {
    typeText(text);
    await getState().saveDraft();
    pauseTyping();
  }

  await Promise.all([getState().undoLastRevision(), getState().undoLastRevision()]);

  expect(await readText()).toBe(storedText);
});

it('edits an amount, which has no translation', async () => {
  const { getState, readText, typeText } = await openEditor('1,200.00');
  typeText('1.200,00');

  await getState().saveDraft();

  expect(await readText()).toBe('1.200,00');
});

it('re-translates a selection of unsaved text, and undoes only that', async () => {
  const { getState, blockId, readText, typeText } = await openEditor('One rule. Another rule.');
  typeText('Primera regla. Otra regla.');

  await getState().retranslate(blockId, { start: 0, end: 14 }, 'legal_business');
  expect(await readText()).toMatch(/^(?!Primera regla).+ Otra regla\.$/);

  await getState().undoLastRevision();
  expect(await readText()).toBe('Primera regla. Otra regla.');
});

it('keeps the selection in a block that is opened during a re-translation', async () => {
  const { getState, documentId, blockId } = await openEditor('The yard is small.');
  const selection = { start: 0, end: 3 };
  const retranslation = getState().retranslate(blockId, selection, 'professional');
  await getState().activateBlock(getBlockId(documentId, 0, 1));
  getState().changeSelection(selection);

  await retranslation;

  expect(getState().selection).toEqual(selection);
});
