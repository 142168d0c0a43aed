import type { PDFDocument } from 'pdf-lib';

import type { EngineRuntime } from '../../runtime';
import { TextPainter } from '../../typesetting/textPainter';
import { loadTypesetter, type Typesetter } from '../../typesetting/typesetter';
import { loadPdf } from '../objects/pdfFile';
import {
  openPdfiumDocument,
  saveDecryptedCopy,
  withPdfiumDocument,
  type PdfiumDocument,
} from '../read/pdfiumDocument';

/** The state of writing one PDF. */
export interface WriterSession {
  runtime: EngineRuntime;
  document: PDFDocument;
  typesetter: Typesetter;
  painter: TextPainter;
  /** Opens the unchanged source for rendering, on first use. */
  openRenderer(): Promise<PdfiumDocument>;
}

/** `bytes` are decrypted, and `pageCount` is the number of pages that PDFium found in them. */
export interface SourcePdf {
  bytes: Uint8Array;
  pageCount: number;
}

/** PDFium repairs files in which pdf-lib fails, or finds other pages than the ones that were read. */
async function loadRepairedPdf(
  runtime: EngineRuntime,
  { bytes, pageCount }: SourcePdf,
): Promise<PDFDocument> {
  const document = await loadPdf(bytes).catch(() => null);
  if (document?.getPageCount() === pageCount) return document;
  return loadPdf(await withPdfiumDocument(runtime, bytes, saveDecryptedCopy));
}

export async function withWriterSession<Result>(
  runtime: EngineRuntime,
  source: SourcePdf,
  write: (session: WriterSession) => Promise<Result>,
): Promise<Result> {
  const document = await loadRepairedPdf(runtime, source);
  const typesetter = await loadTypesetter(runtime);
  let renderer: PdfiumDocument | undefined;

  async function openRenderer(): Promise<PdfiumDocument> {
    renderer ??= await openPdfiumDocument(runtime, source.bytes);
    return renderer;
  }

  try {
    return await write({
      runtime,
      document,
      typesetter,
      painter: new TextPainter(document),
      openRenderer,
    });
  } finally {
    renderer?.close();
  }
}
