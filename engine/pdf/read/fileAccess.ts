import { allocateMemory, freeMemory, type Pdfium, type Pointer } from './pdfium';

/** An `FPDF_FILEACCESS`: the file's length, the function that reads, and that function's argument. */
const FILE_ACCESS_BYTES = 12;

export interface FileAccess {
  pointer: Pointer;
  release(): void;
}

/** Lets PDFium read `bytes` where they are. A copy in its heap would double the memory permanently. */
export function createFileAccess(pdfium: Pdfium, bytes: Uint8Array): FileAccess {
  const module = pdfium.pdfium;
  function readBlock(
    _argument: Pointer,
    offset: number,
    buffer: Pointer,
    byteCount: number,
  ): number {
    module.HEAPU8.set(bytes.subarray(offset, offset + byteCount), buffer >>> 0);
    return Number(offset + byteCount <= bytes.length);
  }
  const pointer = allocateMemory(pdfium, FILE_ACCESS_BYTES);
  const readPointer = module.addFunction(readBlock, 'iiiii');
  module.HEAP32.set([bytes.length, readPointer, 0], pointer >>> 2);
  return {
    pointer,
    release() {
      module.removeFunction(readPointer);
      freeMemory(pdfium, pointer);
    },
  };
}
