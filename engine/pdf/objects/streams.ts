import {
  decodePDFRawStream,
  mergeIntoTypedArray,
  PDFArray,
  PDFContentStream,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFPageLeaf,
} from 'pdf-lib';

/** Viewers draw as much of a damaged stream as they can decode. */
function decodeUntilError(stream: PDFRawStream): Uint8Array {
  const bytes: number[] = [];
  try {
    const decoder = decodePDFRawStream(stream);
    for (let byte = decoder.getByte(); byte >= 0; byte = decoder.getByte()) bytes.push(byte);
  } catch {
    // The bytes before the damage are the result.
  }
  return Uint8Array.from(bytes);
}

/** Returns the decoded content of `stream`, or no bytes if it is not a stream. */
export function decodeStream(stream: PDFObject | undefined): Uint8Array {
  if (stream instanceof PDFContentStream) return stream.getUnencodedContents();
  if (!(stream instanceof PDFRawStream) || stream.contents.length === 0) return new Uint8Array();
  try {
    return decodePDFRawStream(stream).decode();
  } catch {
    return decodeUntilError(stream);
  }
}

/** Returns the page's content streams, decoded and joined. */
export function readPageContent(page: PDFPageLeaf): Uint8Array {
  const contents = page.lookup(PDFName.of('Contents'));
  if (!(contents instanceof PDFArray)) return decodeStream(contents);
  const streams = contents.asArray().map((entry) => decodeStream(page.context.lookup(entry)));
  return mergeIntoTypedArray(...streams.flatMap((bytes) => [bytes, '\n']));
}
