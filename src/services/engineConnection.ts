import type { CallOptions, EngineClient } from '../domain/engine/engineApi';
import { encodeFrames, FrameDecoder } from '../domain/engine/frames';
import {
  deserializeError,
  type MessageFromEngine,
  type MessageToEngine,
} from '../domain/engine/messages';
import { AppError, throwIfCancelled, type ErrorCode } from '../domain/errors';

/** Counted in timer ticks rather than by the clock, so that time in the background does not count. */
const TIMEOUT_SECONDS = 120;
const LARGE_FRAME_LENGTH = 1_000_000;
/** Below this size, as for a camera frame, base64 costs less than a file. */
const MIN_ATTACHMENT_FILE_BYTES = 64 * 1024;

/** The view that shows the engine page: a WebView on the phone. */
export interface EnginePort {
  sendFrame(frame: string): void;
  /** Returns the URL of a new temporary file that the page can read. */
  createFile(bytes: Uint8Array): string;
  deleteFile(url: string): void;
  /** Replaces the page with a new one. */
  reloadPage(): void;
}

interface PendingCall {
  resolve(result: unknown): void;
  reject(error: AppError): void;
  onProgress: CallOptions['onProgress'];
}

/** The app's end of the engine's RPC. Calls made before the page is ready wait for it. */
export class EngineConnection implements EngineClient {
  private port: EnginePort | null = null;
  private isReady = false;
  private canPageReadFiles = true;
  private decoder = new FrameDecoder<MessageFromEngine>();
  private outbox: Generator<string>[] = [];
  private isSending = false;
  private readonly pendingCalls = new Map<number, PendingCall>();
  private callCount = 0;
  private silentSeconds = 0;
  private watchdog: ReturnType<typeof setInterval> | null = null;

  constructor(private readonly loadAsset: (name: string) => Promise<Uint8Array>) {}

  call: EngineClient['call'] = async (method, parameters, { signal, onProgress } = {}) => {
    throwIfCancelled(signal);
    const id = this.callCount++;
    const cancelCall = (): void => {
      this.takeCall(id)?.reject(new AppError('cancelled', `Call method=${method} was cancelled`));
      this.sendMessage({ type: 'cancel', id });
    };
    signal?.addEventListener('abort', cancelCall);
    try {
      return (await new Promise((resolve, reject) => {
        this.pendingCalls.set(id, { resolve, reject, onProgress });
        this.watchdog ??= setInterval(() => this.checkTimeout(), 1000);
        this.sendMessage({ type: 'call', id, method, parameters });
      })) as never;
    } finally {
      signal?.removeEventListener('abort', cancelCall);
    }
  };

  attachPort(port: EnginePort): void {
    this.port = port;
  }

  receiveFrame(frame: string): void {
    this.silentSeconds = 0;
    const message = this.decoder.decodeFrame(frame);
    if (message) this.handleMessage(message);
  }

  /** Rejects every pending call with `code` and loads a new page. */
  restartEngine(code: ErrorCode = 'engine_restarted'): void {
    this.isReady = false;
    this.dropPageState(code);
    this.port?.reloadPage();
  }

  private dropPageState(code: ErrorCode): void {
    this.decoder = new FrameDecoder();
    this.outbox = [];
    for (const id of [...this.pendingCalls.keys()]) {
      this.takeCall(id)?.reject(
        new AppError(code, `The engine stopped before call id=${id} ended`),
      );
    }
  }

  private handleMessage(message: MessageFromEngine): void {
    switch (message.type) {
      case 'ready':
        // The system reloaded the page without reporting it, and the new page knows no call.
        if (this.isReady) this.dropPageState('engine_restarted');
        this.isReady = true;
        return void this.flushOutbox();
      case 'attachmentRead':
        return this.port?.deleteFile(message.url);
      case 'attachmentUnreadable':
        // The old page reports each of its files, and the repeated call must survive that.
        if (!this.canPageReadFiles) return;
        this.canPageReadFiles = false;
        return this.restartEngine();
      case 'result':
        return this.takeCall(message.id)?.resolve(message.result);
      case 'error':
        return this.takeCall(message.id)?.reject(deserializeError(message.error));
      case 'progress':
        return this.pendingCalls.get(message.id)?.onProgress?.(message.fraction);
      case 'loadAsset':
        return void this.sendAsset(message);
    }
  }

  private async sendAsset({
    name,
    workerName,
    requestId,
  }: Extract<MessageFromEngine, { type: 'loadAsset' }>): Promise<void> {
    const { decoder } = this;
    const bytes = await this.loadAsset(name).catch(() => null);
    const hasRestarted = decoder !== this.decoder;
    if (!hasRestarted) this.sendMessage({ type: 'asset', workerName, requestId, bytes });
  }

  private takeCall(id: number): PendingCall | undefined {
    const call = this.pendingCalls.get(id);
    this.pendingCalls.delete(id);
    if (this.pendingCalls.size === 0 && this.watchdog !== null) {
      clearInterval(this.watchdog);
      this.watchdog = null;
      this.silentSeconds = 0;
    }
    return call;
  }

  private checkTimeout(): void {
    this.silentSeconds += 1;
    if (this.silentSeconds >= TIMEOUT_SECONDS) this.restartEngine('engine_timeout');
  }

  /**
   * The WebView runs each frame as a script, which V8's compilation cache keeps: 2.7 bytes of memory
   * for each byte sent. A file avoids that, and Hermes does not have to encode it.
   */
  private storeAttachment(bytes: Uint8Array): string | null {
    if (!this.canPageReadFiles || bytes.length < MIN_ATTACHMENT_FILE_BYTES) return null;
    try {
      return this.port?.createFile(bytes) ?? null;
    } catch {
      // Documents must still open when the disk is full.
      return null;
    }
  }

  private sendMessage(message: MessageToEngine): void {
    this.outbox.push(
      encodeFrames(message, { storeAttachment: (bytes) => this.storeAttachment(bytes) }),
    );
    void this.flushOutbox();
  }

  private async flushOutbox(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    while (this.isReady && this.outbox.length > 0) {
      const next = this.outbox[0].next();
      if (next.done) {
        this.outbox.shift();
        continue;
      }
      this.silentSeconds = 0;
      this.port?.sendFrame(next.value);
      // Encoding a large file takes seconds, during which the screen must stay responsive.
      if (next.value.length > LARGE_FRAME_LENGTH)
        await new Promise((resolve) => setTimeout(resolve));
    }
    this.isSending = false;
  }
}
