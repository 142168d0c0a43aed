import { del, get, keys, set } from 'idb-keyval';

import { AppError } from '../../src/domain/errors';
import type { FileStore } from '../../src/storage/fileStore';

const objectUrls = new Map<string, string>();

async function getFile(path: string): Promise<File> {
  const file = await get<File>(path);
  if (!file) throw new AppError('not_found', `No file has path=${path}`);
  return file;
}

async function listPaths(directory: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directory}/`));
}

/** Keeps files in IndexedDB. Setting `isStorageFull` in `localStorage` makes writes fail. */
export const browserFileStore: FileStore = {
  readFile: async (path) => new Uint8Array(await (await getFile(path)).arrayBuffer()),
  async writeFile(path, bytes) {
    if (localStorage.getItem('isStorageFull'))
      throw new AppError('storage_full', `No space for path=${path}`);
    objectUrls.delete(path);
    await set(path, new File([bytes as Uint8Array<ArrayBuffer>], path));
  },
  hasFile: async (path) => (await get(path)) !== undefined,
  async deletePath(path) {
    await Promise.all([path, ...(await listPaths(path))].map((key) => del(key)));
  },
  async listFiles(directory) {
    const files = await Promise.all((await listPaths(directory)).map((path) => get<File>(path)));
    return files.flatMap((file) =>
      file ? [{ path: file.name, sizeBytes: file.size, modifiedAt: file.lastModified }] : [],
    );
  },
  async getUri(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(await getFile(path));
    objectUrls.set(path, url);
    return url;
  },
};
