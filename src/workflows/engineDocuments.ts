import type { DocumentHandle } from '../domain/engine/documentApi';
import type { EngineClient } from '../domain/engine/engineApi';
import { hasErrorCode } from '../domain/errors';
import type { FileStore } from '../storage/fileStore';

/** A file stays open this long after its last use, so that paging through it transfers it once. */
const IDLE_CLOSE_DELAY_MS = 20_000;
const MAX_IDLE_FILE_COUNT = 2;

export type HandleCallback<Result> = (handle: DocumentHandle) => Promise<Result>;

interface OpenFile {
  handle: Promise<DocumentHandle>;
  userCount: number;
  closeTimer?: ReturnType<typeof setTimeout>;
}

/** Runs `operation` again if the engine died during it. A second death is reported. */
export async function retryAfterEngineRestart<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (!hasErrorCode(error, 'engine_restarted')) throw error;
    return operation();
  }
}

/** Opens files in the engine and closes them again. A stored file never changes under its path. */
export class EngineDocuments {
  private readonly openFiles = new Map<string, OpenFile>();

  constructor(
    private readonly engine: EngineClient,
    private readonly files: FileStore,
  ) {}

  /** Calls `callback` with a handle to the stored file at `path`, and again if the engine restarts. */
  withFile<Result>(path: string, callback: HandleCallback<Result>): Promise<Result> {
    return retryAfterEngineRestart(async () => {
      const file = this.acquireFile(path);
      try {
        return await callback(await file.handle);
      } catch (error) {
        if (hasErrorCode(error, 'engine_restarted', 'engine_timeout')) this.forgetFile(path, file);
        throw error;
      } finally {
        this.releaseFile(path, file);
      }
    });
  }

  /** Like `withFile`, for a PDF that exists only in memory. */
  withPdfBytes<Result>(bytes: Uint8Array, callback: HandleCallback<Result>): Promise<Result> {
    return retryAfterEngineRestart(async () => {
      const { handle } = await this.engine.call('document.open', {
        bytes,
        fileName: 'document.pdf',
      });
      try {
        return await callback(handle);
      } finally {
        this.closeHandle(handle);
      }
    });
  }

  /** Takes over `handle`, which is open on the content of the stored file at `path`. */
  adoptHandle(path: string, handle: DocumentHandle): void {
    const file = { handle: Promise.resolve(handle), userCount: 1 };
    this.openFiles.set(path, file);
    this.releaseFile(path, file);
  }

  /** Closes the files that are not in use, except the `keptCount` that were used last. */
  closeIdleFiles(keptCount = 0): void {
    const idleFiles = [...this.openFiles].filter(([, file]) => file.userCount === 0);
    for (const [path, file] of idleFiles.reverse().slice(keptCount)) this.closeFile(path, file);
  }

  /** A failure means that the file never opened or that the engine has dropped it already. */
  closeHandle(handle: DocumentHandle | Promise<DocumentHandle>): void {
    Promise.resolve(handle)
      .then((value) => this.engine.call('document.close', { handle: value }))
      .catch(() => undefined);
  }

  private acquireFile(path: string): OpenFile {
    const file = this.openFiles.get(path) ?? this.openFile(path);
    clearTimeout(file.closeTimer);
    file.userCount += 1;
    // Reinserting keeps the map in order of last use.
    this.openFiles.delete(path);
    this.openFiles.set(path, file);
    return file;
  }

  private openFile(path: string): OpenFile {
    const handle = this.files
      .readFile(path)
      .then((bytes) => this.engine.call('document.open', { bytes, fileName: path }))
      .then((document) => document.handle);
    const file = { handle, userCount: 0 };
    handle.catch(() => this.forgetFile(path, file));
    return file;
  }

  private releaseFile(path: string, file: OpenFile): void {
    file.userCount -= 1;
    if (file.userCount > 0) return;
    if (this.openFiles.get(path) !== file) return this.closeHandle(file.handle);
    file.closeTimer = setTimeout(() => this.closeFile(path, file), IDLE_CLOSE_DELAY_MS);
    this.closeIdleFiles(MAX_IDLE_FILE_COUNT);
  }

  private forgetFile(path: string, file: OpenFile): void {
    if (this.openFiles.get(path) === file) this.openFiles.delete(path);
  }

  private closeFile(path: string, file: OpenFile): void {
    clearTimeout(file.closeTimer);
    this.forgetFile(path, file);
    this.closeHandle(file.handle);
  }
}
