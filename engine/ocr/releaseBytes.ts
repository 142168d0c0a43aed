/** Moves the memory to a new object, which the next minor garbage collection frees. */
export function releaseBytes({ buffer }: Uint8Array): void {
  structuredClone(buffer, { transfer: [buffer as ArrayBuffer] });
}
