import { renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { createScreenServices } from '../../dev/testing/screenServices';
import { insertTextDocument } from '../../dev/testing/textDocuments';
import type { Services } from '../services/services';
import { updateDocument } from '../storage/documentRepository';
import { updatePage } from '../storage/pageRepository';
import { glossaries } from '../storage/schema/glossaries';
import { createWorkflowContext } from '../workflows/context';
import { translateDocument } from '../workflows/translate/translateDocument';
import { AppProviders } from './AppProviders';

const RENDER_TIMEOUT_MS = 5000;

let services: Services;
let documentId: string;

beforeAll(async () => {
  services = await createScreenServices();
  const context = await createWorkflowContext(services);
  documentId = await insertTextDocument(context, [['The rent is due on 12/03/2024.']]);
  await translateDocument(context, documentId, { targetLanguage: 'ar' });
  await context.database.write(async (session) => {
    await updateDocument(session, documentId, { sourceKind: 'scan' });
    await updatePage(session, `${documentId}-0`, { photoPath: 'photo.jpg', imagePath: 'page.jpg' });
    await session.insert(glossaries).values({ id: 'legal', name: 'Legal terms', entries: [] });
  });
});

function renderApp(url: string, appServices: Services = services): void {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={appServices}>{children}</AppProviders>
  );
  renderRouter('./app', { initialUrl: url.replaceAll('ID', documentId), wrapper });
}

async function expectText(text: string): Promise<void> {
  expect(
    await screen.findAllByText(text, { exact: false }, { timeout: RENDER_TIMEOUT_MS }),
  ).not.toHaveLength(0);
}

describe('each screen', () => {
  it.each([
    ['/', 'Lease'],
    ['/import', 'Photos'],
    ['/settings', 'Delete all data'],
    ['/privacy', 'No account'],
    ['/licenses', 'pdf-lib'],
    ['/documents/ID', 'Numbers and dates match'],
    ['/missing', 'Nothing here'],
  ])('renders at %s', async (url, expectedText) => {
    renderApp(url);

    await expectText(expectedText);
  });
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
