import { ParseSpeeds, PDFDocument } from 'pdf-lib';

import { AppError } from '../../../src/domain/errors';
import { collectGarbage } from './garbageCollection';

/** `bytes` must be decrypted. The fastest options also keep pdf-lib from using timers. */
export async function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  try {
    const document = await PDFDocument.load(bytes, {
      parseSpeed: ParseSpeeds.Fastest,
      updateMetadata: false,
    });
    // A broken page tree throws only when it is first walked.
    document.getPages();
    return document;
  } catch (error) {
    throw new AppError('damaged_file', `pdf-lib cannot parse the file: ${error}`);
  }
}

export function createPdf(): Promise<PDFDocument> {
  return PDFDocument.create({ updateMetadata: false });
}

/** Drops unreachable objects, so that removed content does not stay in the file. */
export async function savePdf(document: PDFDocument): Promise<Uint8Array> {
  await document.flush();
  collectGarbage(document.context);
  return document.save({
    objectsPerTick: Infinity,
    useObjectStreams: false,
    addDefaultPage: false,
    updateFieldAppearances: false,
  });
}
