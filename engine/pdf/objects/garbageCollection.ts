import { PDFArray, PDFDict, PDFRef, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';

function listChildren(context: PDFContext, object: PDFObject): (PDFObject | undefined)[] {
  if (object instanceof PDFRef) return [context.lookup(object)];
  if (object instanceof PDFDict) return object.values();
  if (object instanceof PDFArray) return object.asArray();
  if (object instanceof PDFStream) return [object.dict];
  return [];
}

/** Deletes every indirect object that the trailer does not reach. */
export function collectGarbage(context: PDFContext): void {
  const { Root, Info, ID } = context.trailerInfo;
  const reachable = new Set<PDFObject | undefined>([Root, Info, ID]);
  // The iterator also visits the objects that the loop adds.
  for (const object of reachable) {
    if (!object) continue;
    for (const child of listChildren(context, object)) reachable.add(child);
  }
  for (const [ref] of context.enumerateIndirectObjects()) {
    if (!reachable.has(ref)) context.delete(ref);
  }
}
