import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppState, Dimensions } from 'react-native';

import { createScreenServices } from '../../../dev/testing/screenServices';
import {
  getBlockId,
  insertTextDocument,
  listTranslatedTexts,
} from '../../../dev/testing/textDocuments';
import { AppProviders } from '../../shell/AppProviders';
import { createWorkflowContext } from '../../workflows/context';
import { translateDocument } from '../../workflows/translate/translateDocument';

const SOURCE_TEXT = 'The rent is due.';
const RENDER_OPTIONS = { timeout: 10_000 };

/** Opens Review with the editor of its only paragraph. */
async function openEditor(fontScale: number) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
  const services = await createScreenServices();
  const context = await createWorkflowContext(services);
  const documentId = await insertTextDocument(context, [[SOURCE_TEXT]]);
  const translationId = await translateDocument(context, documentId, { targetLanguage: 'ar' });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>{children}</AppProviders>
  );
  const initialUrl = `/documents/${documentId}/review?blockId=${getBlockId(documentId, 0, 0)}`;
  renderRouter('./app', { initialUrl, wrapper });
  const editor = await screen.findByLabelText('Translation', {}, RENDER_OPTIONS);
  return { editor, readTexts: () => listTranslatedTexts(context, documentId, translationId) };
}

it.each([
  ['side by side at the default text size', 1, 'row'],
  ['stacked at a large text size', 1.5, 'column'],
] as const)('shows a pair %s', async (_, fontScale, flexDirection) => {
  await openEditor(fontScale);

  expect(screen.getByTestId('pair')).toHaveStyle({ flexDirection });
});

it('edits the translation in its own direction', async () => {
  const { editor } = await openEditor(1);

  expect(editor).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText(SOURCE_TEXT)).toHaveStyle({ writingDirection: 'ltr' });
});

it('stores typed text at once when the app leaves the foreground', async () => {
  const { editor, readTexts } = await openEditor(1);
  fireEvent.changeText(editor, 'الإيجار');

  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      listener('background');
  });

  expect(await readTexts()).toEqual(['الإيجار']);
});
