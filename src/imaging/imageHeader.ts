import { detectFileSignature } from '../domain/fileSignature';

const PNG_SIZE_OFFSET = 16;
/** Start of frame is C0 to CF, except for the Huffman table, extension and arithmetic markers. */
const NON_FRAME_MARKERS = [0xc4, 0xc8, 0xcc];

function readJpegPixelCount(view: DataView): number {
  let offset = 2;
  while (offset + 9 <= view.byteLength) {
    const marker = view.getUint8(offset + 1);
    if (view.getUint8(offset) !== 0xff || marker === 0xff) {
      offset += 1;
    } else if (marker >> 4 === 0xc && !NON_FRAME_MARKERS.includes(marker)) {
      return view.getUint16(offset + 5) * view.getUint16(offset + 7);
    } else {
      offset += 2 + view.getUint16(offset + 2);
    }
  }
  return 0;
}

/**
 * Returns the number of pixels that a JPEG or PNG declares, or 0 if it has no such header. CanvasKit
 * allocates them all before it reports a size.
 */
export function readPixelCount(bytes: Uint8Array): number {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const signature = detectFileSignature(bytes);
  if (signature === 'jpeg') return readJpegPixelCount(view);
  if (signature !== 'png' || bytes.length < PNG_SIZE_OFFSET + 8) return 0;
  return view.getUint32(PNG_SIZE_OFFSET) * view.getUint32(PNG_SIZE_OFFSET + 4);
}
