import { AppError } from '../../src/domain/errors';
import type { FileStore, StoredFile } from '../../src/storage/fileStore';

export class MemoryFileStore implements FileStore {
  /** Writes beyond this count fail as on a full disk. */
  remainingWriteCount = Infinity;
  private readonly entries = new Map<string, { bytes: Uint8Array; modifiedAt: number }>();

  async readFile(path: string): Promise<Uint8Array> {
    const entry = this.entries.get(path);
    if (!entry) throw new AppError('not_found', `No file has path=${path}`);
    return entry.bytes;
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    if (this.remainingWriteCount <= 0)
      throw new AppError('storage_full', `No space for path=${path}`);
    this.remainingWriteCount -= 1;
    this.entries.set(path, { bytes, modifiedAt: Date.now() });
  }

  async hasFile(path: string): Promise<boolean> {
    return this.entries.has(path);
  }

  async deletePath(path: string): Promise<void> {
    this.entries.delete(path);
    for (const file of await this.listFiles(path)) this.entries.delete(file.path);
  }

  async listFiles(directory: string): Promise<StoredFile[]> {
    return [...this.entries]
      .filter(([path]) => path.startsWith(`${directory}/`))
      .map(([path, { bytes, modifiedAt }]) => ({ path, sizeBytes: bytes.length, modifiedAt }));
  }

  async getUri(path: string): Promise<string> {
    return `memory:///${path}`;
  }

  listAllPaths(): string[] {
    return [...this.entries.keys()];
  }
}
