import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { createScreenServices } from '../../../dev/testing/screenServices';
import { insertTextDocument } from '../../../dev/testing/textDocuments';
import type { EngineClient } from '../../domain/engine/engineApi';
import { AppError } from '../../domain/errors';
import type { BlockReport } from '../../domain/exports';
import type { Services } from '../../services/services';
import { AppProviders } from '../../shell/AppProviders';
import { updateDocument } from '../../storage/documentRepository';
import { TEMPORARY_DIRECTORY } from '../../storage/fileStore';
import { updatePage } from '../../storage/pageRepository';
import { createWorkflowContext, type WorkflowContext } from '../../workflows/context';
import { translateDocument } from '../../workflows/translate/translateDocument';
import { ExportScreen } from './ExportScreen';

const BYTES = Uint8Array.of(1, 2, 3);
const PAGE_SIZE = { width: 595, height: 842 };

let services: Services;
let context: WorkflowContext;
let documentId: string;
let report: BlockReport[];
let writeTranslation: () => Promise<unknown>;

/** Answers at once, except that each test decides how writing a translation ends. */
const engine = {
  async call(method: string) {
    if (method === 'document.writeTranslation') return writeTranslation();
    return {
      ...PAGE_SIZE,
      handle: 'handle',
      pages: [PAGE_SIZE],
      bytes: BYTES,
      format: 'jpeg',
      report: [],
    };
  },
} as EngineClient;

beforeEach(async () => {
  services = { ...(await createScreenServices()), engine };
  context = await createWorkflowContext(services);
  documentId = await insertTextDocument(context, [['The rent is due.']]);
  await services.files.writeFile('source.txt', BYTES);
  await context.database.write((session) =>
    updateDocument(session, documentId, { sourceKind: 'txt', sourceFilePath: 'source.txt' }),
  );
  await translateDocument(context, documentId, { targetLanguage: 'es' });
  report = [];
  writeTranslation = async () => ({ bytes: BYTES, report });
});

function renderExport(query = ''): void {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>{children}</AppProviders>
  );
  const routes = { 'documents/[id]/export': ExportScreen, 'documents/[id]/review': () => null };
  renderRouter(routes, { initialUrl: `/documents/${documentId}/export${query}`, wrapper });
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }, { timeout: 5000 }));
}

async function countTemporaryFiles(): Promise<number> {
  return (await services.files.listFiles(TEMPORARY_DIRECTORY)).length;
}

it('saves the file under its name', async () => {
  const saveToFiles = jest.fn(async () => undefined);
  services.sharing = { ...services.sharing, saveToFiles };
  renderExport();
  await pressButton('Export as TXT');
  await pressButton('Save to Files');

  await waitFor(() =>
    expect(saveToFiles).toHaveBeenCalledWith([
      expect.objectContaining({ name: 'Lease (Español).txt' }),
    ]),
  );
});

it('deletes the exported file on leaving', async () => {
  renderExport();
  await pressButton('Export as TXT');
  await screen.findByText('Ready to share');
  expect(await countTemporaryFiles()).toBe(1);

  await pressButton('Back');
  await waitFor(async () => expect(await countTemporaryFiles()).toBe(0));
});

it('discards an export that finishes after it was cancelled', async () => {
  let finishWriting = (): void => undefined;
  writeTranslation = () =>
    new Promise((resolve) => (finishWriting = () => resolve({ bytes: BYTES, report })));
  renderExport();
  await pressButton('Export as TXT');
  await pressButton('Cancel');
  await act(async () => finishWriting());

  expect(await screen.findByRole('button', { name: 'Export as TXT' })).toBeEnabled();
  expect(await countTemporaryFiles()).toBe(0);
});

it('shows why an export failed', async () => {
  writeTranslation = () => Promise.reject(new AppError('storage_full', 'No space'));
  renderExport();
  await pressButton('Export as TXT');

  expect(await screen.findByText(/storage|space/i)).toBeVisible();
});

it('opens a reported block in Review', async () => {
  report = [{ pageIndex: 0, anchor: '0', outcome: 'overflowed' }];
  renderExport();
  await pressButton('Export as TXT');
  await pressButton(/^Too long to fit, Page 1/);

  await waitFor(() => expect(screen).toHavePathname(`/documents/${documentId}/review`));
  expect(screen).toHaveSearchParams(expect.objectContaining({ blockId: `${documentId}-0-0` }));
});

it('points to Settings when saving to Photos is not allowed', async () => {
  const saveToPhotos = () => Promise.reject(new AppError('permission_denied', 'Denied'));
  services.sharing = { ...services.sharing, saveToPhotos };
  renderExport('?format=jpg');
  await pressButton('Export as JPG');
  await pressButton('Save to Photos');

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
});

it('waits for pages that are still being read', async () => {
  await context.database.write((session) =>
    updatePage(session, `${documentId}-0`, { recognitionStatus: 'pending' }),
  );
  renderExport();

  expect(await screen.findByRole('button', { name: 'Export as TXT' })).toBeDisabled();
});
