import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { AppError } from '../../domain/errors';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import { TEMPORARY_DIRECTORY, type FileStore, type StoredFile } from '../../storage/fileStore';

/** Android counts reserved blocks as free, and the database needs room for its journal. */
const FREE_SPACE_MARGIN_BYTES = 50 * BYTES_PER_MEGABYTE;
/** Listing takes several synchronous native calls a file, and runs while the Library first draws. */
const FILES_PER_TASK = 100;

/**
 * expo-file-system leaves brackets unescaped, which Android's URI parser rejects. Android also finds
 * no extension in an address that has any of the characters that `encodeURIComponent` keeps.
 */
function encodeSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function getStoredUri(path: string): string {
  return Paths.document.uri.replace(/\/?$/, '/') + path.split('/').map(encodeSegment).join('/');
}

export function getStoredFile(path: string): File {
  return new File(getStoredUri(path));
}

function getStoredDirectory(path: string): Directory {
  return new Directory(getStoredUri(path));
}

function checkFreeSpace(byteCount: number): void {
  const freeBytes = Paths.availableDiskSpace;
  if (freeBytes >= byteCount + FREE_SPACE_MARGIN_BYTES) return;
  throw new AppError(
    'storage_full',
    `Cannot write byteCount=${byteCount} with freeBytes=${freeBytes}`,
  );
}

function* walkDirectory(directory: Directory, path: string): Generator<StoredFile> {
  // It may also have been deleted since its parent was listed.
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    const entryPath = `${path}/${entry.name}`;
    if (entry instanceof Directory) yield* walkDirectory(entry, entryPath);
    else yield { path: entryPath, sizeBytes: entry.size, modifiedAt: entry.lastModified ?? 0 };
  }
}

async function listFiles(path: string): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for (const file of walkDirectory(getStoredDirectory(path), path)) {
    files.push(file);
    if (files.length % FILES_PER_TASK === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  return files;
}

export const nativeFileStore: FileStore = {
  async readFile(path) {
    const file = getStoredFile(path);
    if (!file.exists) throw new AppError('not_found', `No file has path=${path}`);
    return file.bytes();
  },
  async writeFile(path, bytes) {
    checkFreeSpace(bytes.length);
    const temporaryFile = getStoredFile(`${TEMPORARY_DIRECTORY}/${randomUUID()}`);
    const file = getStoredFile(path);
    try {
      temporaryFile.create({ intermediates: true });
      temporaryFile.write(bytes);
      getStoredDirectory(path.slice(0, path.lastIndexOf('/') + 1)).create({
        intermediates: true,
        idempotent: true,
      });
      await temporaryFile.move(file, { overwrite: true });
    } catch (error) {
      if (temporaryFile.exists) temporaryFile.delete();
      checkFreeSpace(bytes.length);
      throw error;
    }
  },
  hasFile: async (path) => getStoredFile(path).exists,
  async deletePath(path) {
    // `exists` is false for a path of the other kind.
    const entry = [getStoredFile(path), getStoredDirectory(path)].find(({ exists }) => exists);
    entry?.delete();
  },
  listFiles,
  getUri: async (path) => getStoredFile(path).uri,
};
