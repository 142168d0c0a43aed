/** The script of the engine's HTML page. It only routes messages between the app and the workers. */
import { Mutex } from 'async-mutex';

import { encodeFrames, FrameDecoder, getAttachmentUrl } from '../../src/domain/engine/frames';
import type { MessageFromEngine, MessageToEngine } from '../../src/domain/engine/messages';
import { readLocalFile } from './readLocalFile';
import { WorkerHost } from './workerHost';

/** The bundled script of each worker, by name. Defined by `buildEngine`. */
declare const WORKER_SOURCES: Record<string, string>;
/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage(frame: string): void };

/**
 * The temporary strings of a frame this short are freed by minor garbage collections. Those of a
 * 1 MB frame reach the old generation, and stay there at about twice the size of the file.
 */
const OUTGOING_FRAME_LENGTH = 32 * 1024;

function sendToApp(message: MessageFromEngine): void {
  for (const frame of encodeFrames(message, { frameLength: OUTGOING_FRAME_LENGTH }))
    ReactNativeWebView.postMessage(frame);
}

const workers = new Map(
  Object.entries(WORKER_SOURCES).map(([name, source]) => [
    name,
    new WorkerHost(name, source, sendToApp),
  ]),
);
const decoder = new FrameDecoder<MessageToEngine>();

function routeMessage(message: MessageToEngine): void {
  if (message.type === 'call') {
    const [methodPrefix] = message.method.split('.');
    (workers.get(methodPrefix) ?? workers.get('document'))?.sendMessage(message);
  } else if (message.type === 'asset') {
    workers.get(message.workerName)?.sendMessage(message);
  } else {
    for (const worker of workers.values()) worker.sendMessage(message);
  }
}

async function receiveAttachment(url: string): Promise<void> {
  try {
    decoder.addAttachment(await readLocalFile(url));
    sendToApp({ type: 'attachmentRead', url });
  } catch {
    sendToApp({ type: 'attachmentUnreadable' });
  }
}

async function receiveFrame(frame: string): Promise<void> {
  const url = getAttachmentUrl(frame);
  if (url) return receiveAttachment(url);
  const message = decoder.decodeFrame(frame);
  if (message) routeMessage(message);
}

/** Keeps frames in order while a file is read. */
const frameMutex = new Mutex();

// Android dispatches on `document` without bubbling and iOS on `window`. Capturing receives both.
window.addEventListener(
  'message',
  ({ data: frame }: MessageEvent<string>) =>
    void frameMutex.runExclusive(() => receiveFrame(frame)),
  { capture: true },
);

sendToApp({ type: 'ready' });
