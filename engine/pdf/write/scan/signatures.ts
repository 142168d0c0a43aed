/** A signature that was placed on a scan is not part of it: erasing the text must not cut into it. */
import { readBytes, readInteger, withMemory, type Pdfium, type Pointer } from '../../read/pdfium';
import type { ContentItem } from '../content/contentItems';

/** The marked-content tag around the image of a signature. */
export const SIGNATURE_TAG = 'TwinleafSignature';

const LENGTH_BYTES = 8;
/** UTF-16 with a terminator. */
const TAG_BYTES = 2 * (SIGNATURE_TAG.length + 1);

export function findSignatures(items: ContentItem[]): Set<ContentItem> {
  const signatures = items.filter(
    ({ kind }, index) =>
      kind === 'image' && items[index - 1]?.operation.operands[0] === SIGNATURE_TAG,
  );
  return new Set(signatures);
}

export function isSignatureObject(pdfium: Pdfium, object: Pointer): boolean {
  const markCount = pdfium.FPDFPageObj_CountMarks(object);
  if (markCount <= 0) return false;
  return withMemory(pdfium, LENGTH_BYTES + TAG_BYTES, (length) => {
    const tag = length + LENGTH_BYTES;
    const mark = pdfium.FPDFPageObj_GetMark(object, markCount - 1);
    if (!pdfium.FPDFPageObjMark_GetName(mark, tag, TAG_BYTES, length)) return false;
    if (readInteger(pdfium, length) !== TAG_BYTES) return false;
    return (
      new TextDecoder('utf-16le').decode(readBytes(pdfium, tag, TAG_BYTES - 2)) === SIGNATURE_TAG
    );
  });
}
