import type { PDFDocument } from 'pdf-lib';

import type { EngineRuntime } from '../../runtime';
import { TextPainter } from '../../typesetting/textPainter';
import { loadTypesetter, type Typesetter } from '../../typesetting/typesetter';
import { loadPdf } from '../objects/pdfFile';
import { openPdfiumDocument, type PdfiumDocument } from '../read/pdfiumDocument';

/** The state of writing one PDF. */
export interface WriterSession {
  runtime: EngineRuntime;
  document: PDFDocument;
  typesetter: Typesetter;
  painter: TextPainter;
  /** Opens the unchanged source for rendering, on first use. */
  openRenderer(): Promise<PdfiumDocument>;
}

export async function withWriterSession<Result>(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  write: (session: WriterSession) => Promise<Result>,
): Promise<Result> {
  const document = await loadPdf(bytes);
  const typesetter = await loadTypesetter(runtime);
  let renderer: PdfiumDocument | undefined;

  async function openRenderer(): Promise<PdfiumDocument> {
    renderer ??= await openPdfiumDocument(runtime, bytes);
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
