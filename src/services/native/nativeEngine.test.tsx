import { act, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { encodeFrames, getAttachmentUrl } from '../../domain/engine/frames';
import { EngineConnection } from '../engineConnection';
import { EngineWebView } from './nativeEngine';

const LARGE_FILE = new Uint8Array(100_000).fill(7);
const mockPostMessage = jest.fn();
const mockPageAsset = new File(Paths.cache, 'asset.html');

jest.mock('../../../assets/generated/enginePage', () => ({ ENGINE_PAGE_MODULE: 1 }));
jest.mock('../../../assets/generated/phoneAssets', () => ({ ASSET_MODULES: {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockPageAsset.uri }) }) },
}));
jest.mock('react-native-webview', () => {
  const { Component, createElement } = require('react');
  return {
    WebView: class MockWebView extends Component {
      postMessage = mockPostMessage;
      render = () => createElement('WebView', this.props);
    },
  };
});

function getWebView() {
  return screen.getByTestId('engine-web-view', { includeHiddenElements: true });
}

function emitMessage(message: object): void {
  for (const data of encodeFrames(message)) getWebView().props.onMessage({ nativeEvent: { data } });
}

function waitForWebView() {
  return screen.findByTestId('engine-web-view', { includeHiddenElements: true });
}

async function startEngine() {
  const connection = new EngineConnection(jest.fn());
  render(<EngineWebView connection={connection} />);
  await waitForWebView();
  emitMessage({ type: 'ready' });
  return connection;
}

/** Returns the file that the page is told to read. */
function sendLargeFile(connection: EngineConnection): File {
  connection.call('document.open', { bytes: LARGE_FILE, fileName: 'a.pdf' }).catch(() => undefined);
  return new File(getAttachmentUrl(mockPostMessage.mock.calls[0][0])!);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPostMessage.mockClear();
  mockPageAsset.write('<!doctype html>');
});

describe('EngineWebView', () => {
  it('carries a call and its result', async () => {
    const call = (await startEngine()).call('document.close', { handle: 'a' });
    emitMessage({ type: 'result', id: 0, result: null });

    expect(mockPostMessage).toHaveBeenCalledWith(expect.stringContaining('document.close'));
    expect(await call).toBeNull();
  });

  it('keeps the page and its files in the directory that iOS lets it read', async () => {
    const file = sendLargeFile(await startEngine());
    const { source, allowingReadAccessToURL } = getWebView().props;

    expect([new File(source.uri), file].map(({ parentDirectory }) => parentDirectory.uri)).toEqual([
      allowingReadAccessToURL,
      allowingReadAccessToURL,
    ]);
  });

  it('deletes a file once the page has read it', async () => {
    const file = sendLargeFile(await startEngine());
    expect(await file.bytes()).toEqual(LARGE_FILE);

    emitMessage({ type: 'attachmentRead', url: file.uri });

    expect(file.exists).toBe(false);
  });

  it('sends frames instead of a file that was written only in part', async () => {
    const connection = await startEngine();
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => undefined);

    void connection.call('document.open', { bytes: LARGE_FILE, fileName: 'a.pdf' });

    expect(getAttachmentUrl(mockPostMessage.mock.calls[0][0])).toBeNull();
  });

  it('deletes the files that a dead page left unread', async () => {
    const file = sendLargeFile(await startEngine());

    act(() => getWebView().props.onRenderProcessGone());
    await waitForWebView();

    expect(file.exists).toBe(false);
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'rejects the call and remounts after %s',
    async (eventName) => {
      const call = (await startEngine()).call('document.close', { handle: 'a' });
      const deadWebView = getWebView();

      act(() => deadWebView.props[eventName]());

      await expect(call).rejects.toMatchObject({ code: 'engine_restarted' });
      expect((await waitForWebView()) === deadWebView).toBe(false);
    },
  );
});
