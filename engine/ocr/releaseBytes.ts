/** `transfer` is missing before iOS 17.4. */
type TransferableBuffer = ArrayBuffer & { transfer?(byteLength: number): ArrayBuffer };

/**
 * Frees the buffers of `arrays`, which must not be read afterwards. The garbage collector would
 * leave the images of several pages in memory.
 */
export function releaseBytes(...arrays: Uint8Array[]): void {
  for (const buffer of new Set(arrays.map((array) => array.buffer as TransferableBuffer))) {
    if (buffer.transfer) buffer.transfer(0);
    // The next minor garbage collection frees the clone.
    else structuredClone(buffer, { transfer: [buffer] });
  }
}
