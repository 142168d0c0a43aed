import { Zip, ZipPassThrough } from 'fflate';

import type { FileStore } from '../../storage/fileStore';

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns an uncompressed archive of `entries`. It adds one file at a time, because the checksums
 * of all at once would block the UI for seconds without a JIT.
 */
export async function zipFiles(
  files: FileStore,
  entries: { name: string; path: string }[],
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { name, path } of entries) {
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    entry.push(await files.readFile(path), true);
  }
  archive.end();
  return concatenateBytes(chunks);
}
