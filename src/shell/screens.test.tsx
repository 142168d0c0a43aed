import { setStringAsync } from 'expo-clipboard';
import { readdirSync, readFileSync } from 'node:fs';

import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { DeviceEventEmitter, Modal } from 'react-native';

import { createScreenServices } from '../../dev/testing/screenServices';
import { insertTextDocument } from '../../dev/testing/textDocuments';
import { INITIAL_CREDIT_STATE } from '../domain/credits';
import { getFullQuad } from '../domain/quads';
import type { ToolName } from '../features/pdf-tools/toolCatalog';
import type { Services } from '../services/services';
import { saveCreditState } from '../storage/creditRepository';
import { updateDocument } from '../storage/documentRepository';
import { updatePage } from '../storage/pageRepository';
import { glossaries } from '../storage/schema/glossaries';
import { createWorkflowContext } from '../workflows/context';
import { translateDocument } from '../workflows/translate/translateDocument';
import { AppProviders } from './AppProviders';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const RENDER_TIMEOUT_MS = 5000;

/** A URL and a text that only its loaded screen shows. `[id]` stands for the document's id. */
const SCREEN_CASES = [
  ['/', 'Lease'],
  ['/import', 'Photos'],
  ['/tools', 'Join documents'],
  ['/settings', 'Delete all data'],
  ['/privacy', 'No account'],
  ['/licenses', 'pdf-lib'],
  ['/paywall', 'Yearly'],
  ['/plan', 'Restore purchases'],
  ['/signatures', 'Sign with your finger'],
  ['/glossaries', 'Legal terms'],
  ['/glossaries/[id]', 'No terms yet'],
  ['/scan', 'Your pages appear here'],
  ['/scan/edit?documentId=[id]&pageId=[id]-0', 'Retake'],
  ['/scan/crop?documentId=[id]&pageId=[id]-0', 'Whole photo'],
  ['/documents/[id]', 'Numbers and dates match'],
  ['/documents/[id]/correct?blockId=[id]-0-0', 'Recognized text'],
  ['/documents/[id]/export', 'Searchable PDF'],
  ['/documents/[id]/recognize', 'In the cloud'],
  ['/documents/[id]/review', 'View page'],
  ['/documents/[id]/tools', 'Smaller file'],
  ['/documents/[id]/translate', 'Legal/Business'],
  ['/documents/[id]/versions', 'No earlier versions'],
  ['/missing', 'Nothing here'],
];

const TOOL_TEXTS: Record<ToolName, string> = {
  merge: 'Choose two or more',
  split: 'Page ranges',
  reorder: 'Hold a page',
  rotate: 'Tap the pages to rotate',
  extract: 'Tap the pages for the new PDF',
  delete: 'Tap the pages to delete',
  sign: 'Sign with your finger',
  watermark: 'Text on every page',
  compress: 'Only pictures lose detail',
  search: 'Choose a document',
  imagesToPdf: 'Turn pictures into a PDF',
  pdfToImages: 'Choose a document',
};
const TOOL_CASES = Object.entries(TOOL_TEXTS).map(([tool, expectedText]) => [
  `/tools/${tool}?documentId=[id]`,
  expectedText,
]);

let services: Services;
let documentId: string;

beforeAll(async () => {
  services = await createScreenServices();
  const context = await createWorkflowContext(services);
  documentId = await insertTextDocument(context, [['The rent is due on 12/03/2024.']]);
  await translateDocument(context, documentId, { targetLanguage: 'ar' });
  await services.files.writeFile('photo.jpg', readFileSync('dev/samples/files/lease-1.jpg'));
  await context.database.write(async (session) => {
    await updateDocument(session, documentId, { sourceKind: 'scan' });
    await updatePage(session, `${documentId}-0`, {
      photoPath: 'photo.jpg',
      imagePath: 'page.jpg',
      cropQuad: getFullQuad({ width: 100, height: 100 }),
    });
    await session.insert(glossaries).values({ id: documentId, name: 'Legal terms', entries: [] });
  });
});

afterEach(() => jest.restoreAllMocks());

/** Returns the path of each screen in `app/`, as Expo Router derives it from the file name. */
function listRoutes(): string[] {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !/_layout|\+/.test(filePath))
    .map((filePath) => `/${filePath.replace(/\(tabs\)\/|\/?(index)?\.tsx$/g, '')}`);
}

function renderApp(url: string, appServices: Services = services): void {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={appServices}>{children}</AppProviders>
  );
  renderRouter('./app', { initialUrl: url.replaceAll('[id]', documentId), wrapper });
}

async function expectText(text: string): Promise<void> {
  expect(
    await screen.findAllByText(text, { exact: false }, { timeout: RENDER_TIMEOUT_MS }),
  ).not.toHaveLength(0);
}

describe('each screen', () => {
  it.each([...SCREEN_CASES, ...TOOL_CASES])(
    'renders at %s without a console error',
    async (url, expectedText) => {
      const consoleError = jest.spyOn(console, 'error');

      renderApp(url);

      await expectText(expectedText);
      expect(consoleError).not.toHaveBeenCalled();
    },
  );

  it('has a case for its route', () => {
    const coveredRoutes = [...SCREEN_CASES, ...TOOL_CASES].map(([url]) =>
      url.split('?')[0].replace(/^\/tools\/\w+$/, '/tools/[tool]'),
    );

    expect(coveredRoutes).toEqual(expect.arrayContaining(listRoutes()));
  });
});

it('hides the tab bar while the keyboard is visible', async () => {
  renderApp('/');
  await expectText('PDF Tools');

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  expect(screen.queryByText('PDF Tools')).toBeNull();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText('PDF Tools')).toBeOnTheScreen();
});

it('shows no renewal date in Settings while the renewal is overdue', async () => {
  const graceServices = await createScreenServices({
    network: { isOnline: () => false, subscribe: () => () => undefined },
  });
  const { database } = await createWorkflowContext(graceServices);
  await database.write((session) =>
    saveCreditState(session, {
      ...INITIAL_CREDIT_STATE,
      plan: 'pro_monthly',
      entitlementState: 'grace',
      expiresAt: new Date().toISOString(),
    }),
  );

  renderApp('/settings', graceServices);

  await expectText('Pro · Monthly');
  expect(screen.queryByText('Renewal')).toBeNull();
});

it('asks before it discards a changed crop', async () => {
  renderApp('/scan/crop?documentId=[id]&pageId=[id]-0');
  await expectText('Whole photo');
  fireEvent.press(screen.getByRole('button', { name: 'Whole photo' }));

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await expectText('Discard your changes?');
});

it('copies the text of the page that is shown', async () => {
  renderApp('/documents/[id]');
  fireEvent.press(await screen.findByRole('radio', { name: 'Original' }));
  fireEvent.press(screen.getByRole('button', { name: 'More actions' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Copy this page’s text' }));
  await act(() => jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS));
  screen.UNSAFE_getAllByType(Modal).forEach((modal) => fireEvent(modal, 'dismiss'));

  await waitFor(() =>
    expect(setStringAsync).toHaveBeenCalledWith('The rent is due on 12/03/2024.'),
  );
});

it('follows the language of the device', async () => {
  const systemSettings = { ...services.systemSettings, getLanguageTags: () => ['es-MX'] };

  renderApp('/', { ...services, systemSettings });

  await expectText('Biblioteca');
});

it('offers a retry when the database does not open', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  renderApp('/', { ...services, openSqlConnection: () => Promise.reject(new Error('locked')) });

  await expectText('Try again');
});
