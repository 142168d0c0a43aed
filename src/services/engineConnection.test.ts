import { afterEach, describe, expect, it, vi } from 'vitest';

import { encodeFrames, FrameDecoder } from '../domain/engine/frames';
import type { MessageFromEngine, MessageToEngine } from '../domain/engine/messages';
import { EngineConnection, type EnginePort } from './engineConnection';

const LARGE_FILE = { bytes: new Uint8Array(100_000).fill(7), fileName: 'a.pdf' };

function createConnection() {
  const connection = new EngineConnection(async () => Uint8Array.of(7));
  const decoder = new FrameDecoder<MessageToEngine>();
  const sentMessages: MessageToEngine[] = [];
  const reloadPage = vi.fn();
  const createFile = vi.fn<EnginePort['createFile']>();
  connection.attachPort({
    reloadPage,
    createFile,
    deleteFile: vi.fn(),
    sendFrame(frame) {
      const message = decoder.decodeFrame(frame);
      if (message) sentMessages.push(message);
    },
  });
  return {
    connection,
    sentMessages,
    reloadPage,
    createFile,
    receiveMessage: (message: MessageFromEngine) =>
      [...encodeFrames(message)].forEach((frame) => connection.receiveFrame(frame)),
    startCall: (signal?: AbortSignal) =>
      connection.call('document.close', { handle: 'a' }, { signal }),
  };
}

afterEach(() => vi.useRealTimers());

describe('EngineConnection', () => {
  it('holds a call until the page is ready', () => {
    const { startCall, receiveMessage, sentMessages } = createConnection();
    void startCall();
    expect(sentMessages).toEqual([]);

    receiveMessage({ type: 'ready' });

    expect(sentMessages).toMatchObject([{ type: 'call', method: 'document.close' }]);
  });

  it("rejects with the engine's error code and values", async () => {
    const { startCall, receiveMessage } = createConnection();
    const call = startCall();

    receiveMessage({
      type: 'error',
      id: 0,
      error: { code: 'too_many_pages', message: '', values: { limit: 2 } },
    });

    await expect(call).rejects.toMatchObject({ code: 'too_many_pages', values: { limit: 2 } });
  });

  it('rejects a call whose page was reloaded without notice', async () => {
    const { startCall, receiveMessage } = createConnection();
    receiveMessage({ type: 'ready' });
    const call = startCall();

    receiveMessage({ type: 'ready' });

    await expect(call).rejects.toMatchObject({ code: 'engine_restarted' });
  });

  it('rejects a cancelled call at once and tells the engine', async () => {
    const { startCall, receiveMessage, sentMessages } = createConnection();
    const abortController = new AbortController();
    receiveMessage({ type: 'ready' });
    const call = startCall(abortController.signal);

    abortController.abort();

    await expect(call).rejects.toMatchObject({ code: 'cancelled' });
    expect(sentMessages.at(-1)).toEqual({ type: 'cancel', id: 0 });
  });

  it('rejects pending calls and reloads the page when its process dies', async () => {
    const { startCall, connection, reloadPage } = createConnection();
    const call = startCall();

    connection.restartEngine();

    await expect(call).rejects.toMatchObject({ code: 'engine_restarted' });
    expect(reloadPage).toHaveBeenCalledOnce();
  });

  it('sends a large file as frames when the disk is full', () => {
    const { connection, receiveMessage, sentMessages, createFile } = createConnection();
    createFile.mockImplementation(() => {
      throw new Error('No space left on device');
    });
    receiveMessage({ type: 'ready' });

    void connection.call('document.open', LARGE_FILE);

    expect(sentMessages).toMatchObject([{ parameters: LARGE_FILE }]);
  });

  it('restarts the engine when its page cannot read a file', async () => {
    const { startCall, receiveMessage } = createConnection();
    const call = startCall();

    receiveMessage({ type: 'attachmentUnreadable' });

    await expect(call).rejects.toMatchObject({ code: 'engine_restarted' });
  });

  it('restarts once for several unreadable files', () => {
    const { receiveMessage, reloadPage } = createConnection();

    receiveMessage({ type: 'attachmentUnreadable' });
    receiveMessage({ type: 'attachmentUnreadable' });

    expect(reloadPage).toHaveBeenCalledOnce();
  });

  it('creates no more files for a page that could not read one', () => {
    const { connection, receiveMessage, createFile } = createConnection();
    receiveMessage({ type: 'attachmentUnreadable' });
    receiveMessage({ type: 'ready' });

    void connection.call('document.open', LARGE_FILE);

    expect(createFile).not.toHaveBeenCalled();
  });

  it('times out after two minutes of silence', async () => {
    vi.useFakeTimers();
    const call = createConnection().startCall();

    vi.advanceTimersByTime(120_000);

    await expect(call).rejects.toMatchObject({ code: 'engine_timeout' });
  });

  it('does not time out while progress arrives', () => {
    vi.useFakeTimers();
    const { startCall, receiveMessage, reloadPage } = createConnection();
    void startCall();

    vi.advanceTimersByTime(100_000);
    receiveMessage({ type: 'progress', id: 0, fraction: 0.5 });
    vi.advanceTimersByTime(100_000);

    expect(reloadPage).not.toHaveBeenCalled();
  });

  it('sends an asset to the worker that asked for it', async () => {
    const { receiveMessage, sentMessages } = createConnection();
    receiveMessage({ type: 'ready' });

    receiveMessage({ type: 'loadAsset', name: 'font', workerName: 'ocr', requestId: 4 });

    await vi.waitFor(() =>
      expect(sentMessages).toEqual([
        { type: 'asset', workerName: 'ocr', requestId: 4, bytes: Uint8Array.of(7) },
      ]),
    );
  });
});
