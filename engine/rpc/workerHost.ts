import type { MessageFromEngine, MessageToEngine } from '../../src/domain/engine/messages';
import { answerBlobRequest, type BlobRequest } from './blobReader';

/** WASM memory never shrinks, so a worker that has opened this much is replaced once it is idle. */
const RECYCLE_THRESHOLD_BYTES = 16 * 1024 * 1024;
/** An idle worker holds its models and heaps, which the system would count against the app. */
const IDLE_TIMEOUT_MS = 60_000;

/** Moving a file, image or asset instead of copying it leaves no garbage of its size in the page. */
function listBuffers(message: MessageToEngine): Transferable[] {
  const fields = message.type === 'call' ? (message.parameters as object) : message;
  return Object.values(fields).flatMap((value) =>
    value instanceof Uint8Array ? [value.buffer as ArrayBuffer] : [],
  );
}

/** Runs one worker: starts it for a call, and stops it after a crash, a large job or an idle minute. */
export class WorkerHost {
  private worker: Worker | null = null;
  private readonly pendingMethods = new Map<number, string>();
  private readonly openHandles = new Set<string>();
  private openedByteCount = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;
  private readonly scriptUrl: string;

  constructor(
    private readonly name: string,
    source: string,
    private readonly sendToApp: (message: MessageFromEngine) => void,
  ) {
    this.scriptUrl = URL.createObjectURL(new Blob([source], { type: 'text/javascript' }));
  }

  sendMessage(message: MessageToEngine): void {
    if (message.type === 'call') {
      clearTimeout(this.idleTimer);
      this.worker ??= this.startWorker();
      this.trackCall(message.id, message.method, message.parameters);
    }
    this.worker?.postMessage(message, listBuffers(message));
  }

  private startWorker(): Worker {
    const worker = new Worker(this.scriptUrl, { name: this.name });
    worker.onmessage = ({ data }: MessageEvent<MessageFromEngine | BlobRequest>) => {
      if (data.type === 'readBlob') void answerBlobRequest(worker, data);
      else this.handleMessage(data);
    };
    worker.onerror = (event) => this.handleCrash(event.message);
    return worker;
  }

  private trackCall(id: number, method: string, parameters: unknown): void {
    this.pendingMethods.set(id, method);
    if (method === 'document.open')
      this.openedByteCount += (parameters as { bytes: Uint8Array }).bytes.length;
    if (method === 'document.close')
      this.openHandles.delete((parameters as { handle: string }).handle);
  }

  private handleMessage(message: MessageFromEngine): void {
    this.sendToApp(message);
    if (message.type !== 'result' && message.type !== 'error') return;
    if (message.type === 'result' && this.pendingMethods.get(message.id) === 'document.open') {
      this.openHandles.add((message.result as { handle: string }).handle);
    }
    this.pendingMethods.delete(message.id);
    const isIdle = this.pendingMethods.size === 0 && this.openHandles.size === 0;
    if (!isIdle) return;
    if (this.openedByteCount > RECYCLE_THRESHOLD_BYTES) this.stopWorker();
    else this.idleTimer = setTimeout(() => this.stopWorker(), IDLE_TIMEOUT_MS);
  }

  private handleCrash(cause: string): void {
    const message = `Worker name=${this.name} crashed: ${cause}`;
    for (const id of this.pendingMethods.keys()) {
      this.sendToApp({
        type: 'error',
        id,
        error: { code: 'engine_restarted', message, values: {} },
      });
    }
    this.stopWorker();
  }

  private stopWorker(): void {
    this.worker?.terminate();
    this.worker = null;
    this.pendingMethods.clear();
    this.openHandles.clear();
    this.openedByteCount = 0;
  }
}
