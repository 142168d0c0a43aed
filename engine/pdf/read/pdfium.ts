import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { cachePerRuntime } from '../../runtime';
import { AppError } from '../../../src/domain/errors';

export type Pdfium = WrappedPdfiumModule;

/** An address in PDFium's heap; 0 is null. */
export type Pointer = number;

export const FS_RECTF_BYTES = 16;

const textDecoder = new TextDecoder();

export const loadPdfium = cachePerRuntime(async (runtime): Promise<Pdfium> => {
  const wasmBytes = await runtime.loadAsset('pdfium.wasm');
  const pdfium = await init({
    wasmBinary: wasmBytes.slice().buffer,
    // The default resolves against `import.meta.url`, which a bundled worker lacks.
    locateFile: (name) => name,
  });
  pdfium.PDFiumExt_Init();
  return pdfium;
});

export function allocateMemory(pdfium: Pdfium, byteCount: number): Pointer {
  const pointer = pdfium.pdfium.wasmExports.malloc(Math.max(1, byteCount)) >>> 0;
  if (!pointer) throw new AppError('file_too_complex', `malloc failed for byteCount=${byteCount}`);
  return pointer;
}

export function freeMemory(pdfium: Pdfium, pointer: Pointer): void {
  pdfium.pdfium.wasmExports.free(pointer);
}

/** Allocates `byteCount` bytes of the heap for the synchronous `callback`. */
export function withMemory<Result>(
  pdfium: Pdfium,
  byteCount: number,
  callback: (pointer: Pointer) => Result,
): Result {
  const pointer = allocateMemory(pdfium, byteCount);
  try {
    return callback(pointer);
  } finally {
    freeMemory(pdfium, pointer);
  }
}

export function readBytes(pdfium: Pdfium, pointer: Pointer, byteCount: number): Uint8Array {
  return pdfium.pdfium.HEAPU8.slice(pointer, pointer + byteCount);
}

export function readFloat(pdfium: Pdfium, pointer: Pointer, index = 0): number {
  return pdfium.pdfium.HEAPF32[(pointer >>> 2) + index];
}

export function readDouble(pdfium: Pdfium, pointer: Pointer, index = 0): number {
  return pdfium.pdfium.HEAPF64[(pointer >>> 3) + index];
}

export function readInteger(pdfium: Pdfium, pointer: Pointer, index = 0): number {
  return pdfium.pdfium.HEAP32[(pointer >>> 2) + index];
}

/** Calls a getter that returns the byte count of a NUL-terminated UTF-8 string and fills a buffer. */
export function readString(
  pdfium: Pdfium,
  getter: (buffer: Pointer, byteCount: number) => number,
): string {
  const byteCount = getter(0, 0);
  if (byteCount <= 1) return '';
  return withMemory(pdfium, byteCount, (buffer) => {
    getter(buffer, byteCount);
    return textDecoder.decode(readBytes(pdfium, buffer, byteCount - 1));
  });
}
