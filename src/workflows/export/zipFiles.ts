import { Zip, ZipPassThrough } from 'fflate';

import { concatenateBytes } from '../../domain/bytes';
import type { FileStore } from '../../storage/fileStore';

const DEFLATE_METHOD = 8;
const MAX_BLOCK_BYTES = 0xffff;

/**
 * Writes its data as uncompressed deflate blocks (RFC 1951, section 3.2.4). Java's `ZipInputStream`
 * rejects a streamed entry of the stored method, and `ZipDeflate` takes twice as long at level 0.
 */
class UncompressedEntry extends ZipPassThrough {
  compression = DEFLATE_METHOD;

  protected process(bytes: Uint8Array<ArrayBuffer>, isFinal: boolean): void {
    for (let start = 0; start <= bytes.length; start += MAX_BLOCK_BYTES) {
      const block = bytes.subarray(start, start + MAX_BLOCK_BYTES);
      const { length } = block;
      const isLast = isFinal && length < MAX_BLOCK_BYTES;
      const header = Uint8Array.of(Number(isLast), length, length >> 8, ~length, ~length >> 8);
      this.ondata(null, header, false);
      this.ondata(null, block, isLast);
    }
  }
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
    const entry = new UncompressedEntry(name);
    archive.add(entry);
    entry.push(await files.readFile(path), true);
  }
  archive.end();
  return concatenateBytes(chunks);
}
