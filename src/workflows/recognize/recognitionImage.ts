import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { withPageHandle } from '../documentPdf';

/** 250 dpi on A4. A fixed length also suits PDFs that state the pixels of a scan as points. */
const RENDERED_LONG_SIDE_PIXELS = 2920;

/** Returns the image that OCR reads: the page's own image, or its PDF page rendered. */
export async function loadRecognitionImage(
  context: WorkflowContext,
  document: DocumentRecord,
  page: PageRecord,
): Promise<Uint8Array> {
  if (page.imagePath) return context.files.readFile(page.imagePath);
  const scale = RENDERED_LONG_SIDE_PIXELS / Math.max(page.width, page.height);
  const pixelWidth = Math.max(1, Math.round(page.width * scale));
  const { bytes } = await withPageHandle(context, document, page, (handle, pageIndex) =>
    context.engine.call('document.renderPage', { handle, pageIndex, pixelWidth, format: 'jpeg' }),
  );
  return bytes;
}
