/**
 * Frees the buffers of `arrays`, which must not be read afterwards. The garbage collector would
 * leave the images of several pages in memory.
 */
export function releaseBytes(...arrays: Uint8Array[]): void {
  for (const buffer of new Set(arrays.map((array) => array.buffer as ArrayBuffer))) {
    if (buffer.transfer) buffer.transfer(0);
    // Before iOS 17.4. The next minor garbage collection frees the clone.
    else structuredClone(buffer, { transfer: [buffer] });
  }
}
