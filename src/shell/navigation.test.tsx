import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createScreenServices } from '../../dev/testing/screenServices';
import { insertTextDocument } from '../../dev/testing/textDocuments';
import type { Services } from '../services/services';
import { updateDocument } from '../storage/documentRepository';
import { createWorkflowContext, type WorkflowContext } from '../workflows/context';
import { deleteScanPages } from '../workflows/scan/scanPages';
import { AppProviders } from './AppProviders';

const DOUBLE_TAP_INTERVAL_MS = 100;
const RENDER_OPTIONS = { timeout: 5000 };

let services: Services;
let context: WorkflowContext;
let documentId: string;

beforeEach(async () => {
  services = await createScreenServices();
  context = await createWorkflowContext(services);
  documentId = await insertTextDocument(context, [['One.'], ['Two.']]);
  await context.database.write((session) =>
    updateDocument(session, documentId, { sourceKind: 'scan' }),
  );
});

function renderApp(initialUrl: string): void {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>{children}</AppProviders>
  );
  renderRouter('./app', { initialUrl, wrapper });
}

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }, RENDER_OPTIONS));
}

/** Delivers both presses before the next render, as a busy JavaScript thread does. */
async function pressControlTwice(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name }, RENDER_OPTIONS);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

describe('a double tap', () => {
  it.each([
    ['/', 'Scan', 'tab'],
    ['/', /^Lease/, 'button'],
    ['/tools', /^Split/, 'button'],
    ['/tools/split', /^Lease/, 'button'],
  ])('at %s on %s opens one screen', async (url, name, role) => {
    renderApp(url);
    await pressControlTwice(name, role);
    act(() => router.back());

    expect(screen).toHavePathnameWithParams(url);
  });

  it('on Back closes one screen', async () => {
    renderApp(`/documents/${documentId}`);
    await pressControl('PDF Tools');
    await screen.findByText('Smaller file');
    await pressControlTwice('Back');

    expect(screen).toHavePathname(`/documents/${documentId}`);
  });

  it('on a source of the Import screen opens one picker', async () => {
    const pickFiles = jest.fn(() => new Promise<never>(() => undefined));
    services.filePicker = { ...services.filePicker, pickFiles };
    renderApp('/import');
    await pressControl(/^Files/);
    await act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_INTERVAL_MS));
    await pressControl(/^Files/);

    expect(pickFiles).toHaveBeenCalledTimes(1);
  });
});

it('does not reopen the scanner for a scan whose pages were all deleted', async () => {
  await deleteScanPages(context, documentId, [`${documentId}-0`, `${documentId}-1`]);
  renderApp(`/documents/${documentId}`);
  await screen.findByRole('button', { name: 'Back' }, RENDER_OPTIONS);
  await act(() => jest.advanceTimersByTimeAsync(RENDER_OPTIONS.timeout));

  expect(screen).toHavePathname(`/documents/${documentId}`);
});

if (Platform.OS === 'android') {
  describe('the system back button', () => {
    function pressSystemBack(): void {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    it('closes the search before the document', async () => {
      renderApp(`/documents/${documentId}`);
      await pressControl('Search this document');
      pressSystemBack();

      expect(screen.getByRole('heading', { name: 'Lease' })).toBeOnTheScreen();
      expect(screen).toHavePathname(`/documents/${documentId}`);
    });

    it('returns to the previous step of a tool', async () => {
      const otherId = await insertTextDocument(context, [['Three.']]);
      await context.database.write((session) =>
        updateDocument(session, otherId, { sourceKind: 'scan', title: 'Invoice' }),
      );
      renderApp(`/tools/merge?documentId=${documentId}`);
      await pressControl(/^Invoice/, 'checkbox');
      await pressControl('Continue');
      pressSystemBack();

      expect(screen.getByText('Choose two or more')).toBeOnTheScreen();
    });
  });
}
