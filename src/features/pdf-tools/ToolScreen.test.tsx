import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import type { MemoryFileStore } from '../../../dev/memory/memoryFileStore';
import { createScreenServices } from '../../../dev/testing/screenServices';
import { insertTextDocument } from '../../../dev/testing/textDocuments';
import type { EngineClient } from '../../domain/engine/engineApi';
import type { PdfFeatures, SelectedPage } from '../../domain/engine/pdfToolsApi';
import { AppError } from '../../domain/errors';
import type { Services } from '../../services/services';
import { AppProviders } from '../../shell/AppProviders';
import { updateDocument } from '../../storage/documentRepository';
import { createWorkflowContext } from '../../workflows/context';
import type { ToolName } from './toolCatalog';
import { ToolScreen } from './ToolScreen';

const BYTES = Uint8Array.of(1, 2, 3);

let services: Services;
let documentId: string;
let features: PdfFeatures;
let inspectionError: AppError | null;
let assembledPages: SelectedPage[][];

const engine = {
  async call(method: string, { sources }: { sources: { pages: SelectedPage[] }[] }) {
    if (method === 'tools.inspect')
      return inspectionError ? Promise.reject(inspectionError) : features;
    if (method !== 'tools.assemble')
      return {
        handle: 'handle',
        bytes: BYTES,
        originalSizeBytes: BYTES.length,
        width: 4,
        height: 1,
      };
    assembledPages.push(sources[0].pages);
    return BYTES;
  },
} as EngineClient;

beforeEach(async () => {
  services = { ...(await createScreenServices()), engine };
  const context = await createWorkflowContext(services);
  documentId = await insertTextDocument(context, [['One.'], ['Two.'], ['Three.']]);
  await services.files.writeFile('source.pdf', BYTES);
  await context.database.write((session) =>
    updateDocument(session, documentId, { sourceKind: 'pdf', sourceFilePath: 'source.pdf' }),
  );
  features = { hasCertificateSignature: false, hasAttachments: false };
  inspectionError = null;
  assembledPages = [];
});

function renderTool(tool: ToolName): void {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>{children}</AppProviders>
  );
  const routes = {
    index: () => null,
    'tools/[tool]': ToolScreen,
    'documents/[id]/index': () => null,
  };
  renderRouter(routes, { initialUrl: `/tools/${tool}?documentId=${documentId}`, wrapper });
}

async function pressControl(name: string, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls[controls.length - 1]);
}

async function renderGrid(): Promise<void> {
  renderTool('reorder');
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId('reorder-grid'), 'layout', { nativeEvent: { layout } });
}

it('saves the order and rotation that remain after an undo', async () => {
  await renderGrid();
  await pressControl('Page 1', 'checkbox');
  await pressControl('Later');
  await pressControl('Rotate');
  await pressControl('Delete');
  await pressControl('Undo');
  await pressControl('Save changes');
  await pressControl('Save');

  await screen.findByText('Saved to your Library');
  expect(assembledPages).toMatchObject([
    [{ pageIndex: 1 }, { pageIndex: 0, rotation: 90 }, { pageIndex: 2 }],
  ]);
});

it('does not delete the last pages', async () => {
  await renderGrid();
  await pressControl('Select all');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('splits by ranges that are typed in Arabic digits', async () => {
  renderTool('split');
  fireEvent.changeText(await screen.findByLabelText('Page ranges'), '١-٢، ٣');
  await pressControl('Split');
  await pressControl('Save');

  await screen.findByText('Saved to your Library');
  expect(assembledPages.map((pages) => pages.map(({ pageIndex }) => pageIndex))).toEqual([
    [0, 1],
    [2],
  ]);
});

it('keeps the sheet open with the cause when the storage is full', async () => {
  renderTool('split');
  await pressControl('Equal parts', 'radio');
  await pressControl('Split');
  (services.files as MemoryFileStore).remainingWriteCount = 0;
  await pressControl('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

it('warns before it invalidates a certificate signature', async () => {
  features.hasCertificateSignature = true;
  renderTool('watermark');
  await pressControl('Add watermark');

  expect(await screen.findByText('This will invalidate a digital signature')).toBeOnTheScreen();
});

it('offers no save until the check for a certificate signature has succeeded', async () => {
  features.hasCertificateSignature = true;
  inspectionError = new AppError('engine_timeout', 'tools.inspect timed out');
  renderTool('watermark');
  await pressControl('Add watermark');
  await screen.findByText(/took too long/);
  inspectionError = null;
  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Save anyway' })).toBeOnTheScreen();
});

it('warns that a split leaves out the attachments of the whole PDF', async () => {
  features.hasAttachments = true;
  renderTool('split');
  await pressControl('Equal parts', 'radio');
  await pressControl('Split');

  expect(await screen.findByText(/Files attached to the whole PDF/)).toBeOnTheScreen();
});

it('shows both sizes and offers no copy of a file that cannot shrink', async () => {
  renderTool('compress');

  expect(await screen.findAllByText('1 KB')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Save smaller PDF' })).toBeDisabled();
});

it('says that a drawn signature is an image', async () => {
  renderTool('sign');

  expect(await screen.findByText(/is an image, not a certificate/)).toBeOnTheScreen();
});
