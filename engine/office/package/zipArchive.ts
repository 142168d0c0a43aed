import JSZip from 'jszip';

import { AppError } from '../../../src/domain/errors';
import { MAX_ENTRY_COUNT, MAX_UNPACKED_BYTES } from './limits';

/** JSZip documents `internalStream`, but its type declarations omit it. */
interface StreamableEntry extends JSZip.JSZipObject {
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

const XML_PART_PATTERN = /\.(xml|rels)$/i;

export async function loadArchive(bytes: Uint8Array): Promise<JSZip> {
  const archive = await JSZip.loadAsync(bytes).catch((error: Error) => {
    const isEncrypted = error.message.includes('Encrypted zip');
    throw new AppError(isEncrypted ? 'unsupported_type' : 'damaged_file', error.message);
  });
  const entryCount = Object.keys(archive.files).length;
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new AppError('file_too_complex', `entryCount=${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  }
  return archive;
}

/** Counts bytes while inflating, because the size that an entry declares may be false. */
export function unpackEntry(entry: JSZip.JSZipObject, maxByteCount: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = (entry as StreamableEntry).internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= maxByteCount) return;
      stream.pause();
      reject(new AppError('file_too_complex', `entry=${entry.name} exceeds ${maxByteCount} bytes`));
    });
    stream.accumulate().then(resolve, (error: Error) => {
      reject(new AppError('damaged_file', `entry=${entry.name} is corrupt: ${error.message}`));
    });
  });
}

/** Returns the bytes of every XML entry, by entry name. */
export async function unpackXmlEntries(archive: JSZip): Promise<Map<string, Uint8Array>> {
  const entries = new Map<string, Uint8Array>();
  let remainingByteCount = MAX_UNPACKED_BYTES;
  for (const entry of archive.file(XML_PART_PATTERN)) {
    const bytes = await unpackEntry(entry, remainingByteCount);
    remainingByteCount -= bytes.length;
    entries.set(entry.name, bytes);
  }
  return entries;
}

/** An XML part is UTF-8, or UTF-16 with a byte order mark. */
export function decodeXmlBytes(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder('utf-16be').decode(bytes);
  return new TextDecoder().decode(bytes);
}
