import {
  serializeError,
  type MessageFromEngine,
  type MessageToEngine,
} from '../../src/domain/engine/messages';
import { AppError } from '../../src/domain/errors';
import type { CallContext, EngineRuntime } from '../runtime';
import { WorkerBlobReader, type BlobResponse } from './blobReader';
import { createBrowserImageCodec } from './browserImageCodec';

type Handler = (parameters: never, context: CallContext) => Promise<unknown>;

const MIN_PROGRESS_INTERVAL_MS = 50;

function sendMessage(message: MessageFromEngine): void {
  // A result that is a whole file belongs to the caller, so it is moved instead of copied.
  const result = message.type === 'result' ? message.result : null;
  self.postMessage(message, { transfer: result instanceof Uint8Array ? [result.buffer] : [] });
}

/** Lets queued messages run. A timer would be throttled in a hidden WebView. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Answers the calls that this worker receives. */
export function serveHandlers(
  createHandlers: (runtime: EngineRuntime) => Record<string, Handler>,
): void {
  const activeCallIds = new Set<number>();
  const assetResolvers = new Map<number, (bytes: Uint8Array | null) => void>();
  let assetRequestCount = 0;

  async function loadAsset(name: string): Promise<Uint8Array> {
    const requestId = assetRequestCount++;
    const bytes = await new Promise<Uint8Array | null>((resolve) => {
      assetResolvers.set(requestId, resolve);
      sendMessage({ type: 'loadAsset', name, workerName: self.name, requestId });
    });
    assetResolvers.delete(requestId);
    if (!bytes) throw new Error(`The app could not load the asset name=${name}`);
    return bytes;
  }

  const blobReader = new WorkerBlobReader();
  const handlers = createHandlers({ loadAsset, imageCodec: createBrowserImageCodec(blobReader) });

  function createCallContext(id: number): CallContext {
    let lastReportTime = performance.now();
    return {
      async reportProgress(fraction) {
        if (performance.now() - lastReportTime < MIN_PROGRESS_INTERVAL_MS) return;
        sendMessage({ type: 'progress', id, fraction });
        await yieldToEventLoop();
        lastReportTime = performance.now();
        if (!activeCallIds.has(id)) throw new AppError('cancelled', `Call id=${id} was cancelled`);
      },
    };
  }

  async function runCall(id: number, method: string, parameters: unknown): Promise<void> {
    activeCallIds.add(id);
    try {
      const result = await handlers[method](parameters as never, createCallContext(id));
      sendMessage({ type: 'result', id, result });
    } catch (error) {
      // A trap leaves the WASM heap in an undefined state, so the worker must be replaced.
      if (error instanceof WebAssembly.RuntimeError) reportError(error);
      else sendMessage({ type: 'error', id, error: serializeError(error) });
    } finally {
      activeCallIds.delete(id);
    }
  }

  self.onmessage = ({ data: message }: MessageEvent<MessageToEngine | BlobResponse>) => {
    if (message.type === 'call') void runCall(message.id, message.method, message.parameters);
    else if (message.type === 'cancel') activeCallIds.delete(message.id);
    else if (message.type === 'blobContent') blobReader.receiveResponse(message);
    else assetResolvers.get(message.requestId)?.(message.bytes);
  };
}
