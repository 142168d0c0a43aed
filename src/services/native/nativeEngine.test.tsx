import { act, render, screen } from '@testing-library/react-native';

import { encodeFrames } from '../../domain/engine/frames';
import { EngineConnection } from '../engineConnection';
import { EngineWebView } from './nativeEngine';

const mockPostMessage = jest.fn();

jest.mock('../../../assets/generated/enginePage', () => ({ ENGINE_PAGE_MODULE: 1 }));
jest.mock('../../../assets/generated/phoneAssets', () => ({ ASSET_MODULES: {} }));
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///cache/engine.html' }]] }));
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

function startCall() {
  const connection = new EngineConnection(jest.fn());
  render(<EngineWebView connection={connection} />);
  emitMessage({ type: 'ready' });
  return connection.call('document.close', { handle: 'a' });
}

describe('EngineWebView', () => {
  it('carries a call and its result', async () => {
    const call = startCall();
    emitMessage({ type: 'result', id: 0, result: null });

    expect(mockPostMessage).toHaveBeenCalledWith(expect.stringContaining('document.close'));
    expect(await call).toBeNull();
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'rejects the call and remounts after %s',
    async (eventName) => {
      const call = startCall();
      const deadWebView = getWebView();

      act(() => deadWebView.props[eventName]());

      await expect(call).rejects.toMatchObject({ code: 'engine_restarted' });
      expect(getWebView() === deadWebView).toBe(false);
    },
  );
});
