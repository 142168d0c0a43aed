import { hasFixedLayout, type SourceKind } from '../../domain/documents';
import type { CallOptions } from '../../domain/engine/engineApi';
import type { EncodedImage } from '../../domain/images';
import { getDocument } from '../../storage/documentRepository';
import type { WorkflowContext } from '../context';
import { withPageHandle } from '../documentPdf';
import { withExportDirectory } from './exportDirectory';
import { getLayoutFidelity, type ExportOptions } from './exportPlan';
import { loadExportSource, type ExportSource } from './exportSource';
import { rebuildDocument, writePdf } from './writeDocument';

export interface ExportPreview {
  /** Temporary. The caller deletes it. */
  directory: string;
  path: string;
}

const COVER_PIXEL_WIDTH = 480;
/** More blocks than one page can show. */
const MAX_COVER_BLOCK_COUNT = 150;

/** Returns true if the export shows the pages of the source, rather than its text typeset anew. */
export function showsSourcePages(sourceKind: SourceKind, options: ExportOptions): boolean {
  return hasFixedLayout(sourceKind) && getLayoutFidelity(sourceKind, options) !== 'rebuilt';
}

function renderSourcePages(
  context: WorkflowContext,
  source: ExportSource,
  call: CallOptions,
): Promise<EncodedImage[]> {
  const { document, pageRecords, pages, content, targetLanguage } = source;
  return withPageHandle(context, document, pageRecords[0], async (handle, pageIndex) => {
    const images: EncodedImage[] = [];
    const target = { handle, pixelWidth: COVER_PIXEL_WIDTH };
    if (content !== 'translated') {
      images.push(
        await context.engine.call(
          'document.renderPage',
          { ...target, pageIndex, format: 'jpeg' },
          call,
        ),
      );
    }
    if (targetLanguage) {
      const parameters = { ...target, page: pages[0], targetLanguage };
      images.push((await context.engine.call('pdf.renderTranslatedPage', parameters, call)).image);
    }
    return images;
  });
}

/** Returns how the export starts: its first page, or for some bilingual exports two pages. */
export async function renderExportCover(
  context: WorkflowContext,
  options: ExportOptions,
  call: CallOptions,
): Promise<EncodedImage[]> {
  const { sourceKind } = await context.database.read((session) =>
    getDocument(session, options.documentId),
  );
  if (showsSourcePages(sourceKind, options))
    return renderSourcePages(
      context,
      await loadExportSource(context, options, { maxPageCount: 1 }),
      call,
    );
  const source = await loadExportSource(context, options, {
    maxPageCount: 1,
    maxBlockCount: MAX_COVER_BLOCK_COUNT,
  });
  const { bytes } = await rebuildDocument(context, source, 'pdf', call);
  const image = await context.engineDocuments.withPdfBytes(bytes, (handle) =>
    context.engine.call(
      'document.renderPage',
      { handle, pageIndex: 0, pixelWidth: COVER_PIXEL_WIDTH, format: 'jpeg' },
      call,
    ),
  );
  return [image];
}

/** Stores the whole export as a PDF, made on the device. For other formats it is an approximation. */
export async function createExportPreview(
  context: WorkflowContext,
  options: ExportOptions,
  call: CallOptions,
): Promise<ExportPreview> {
  const source = await loadExportSource(context, options);
  const written = showsSourcePages(source.document.sourceKind, options)
    ? await writePdf(context, source, false, call)
    : await rebuildDocument(context, source, 'pdf', call);
  return withExportDirectory(context, options.documentId, async (directory) => {
    const path = `${directory}/preview.pdf`;
    await context.files.writeFile(path, written.bytes);
    return { directory, path };
  });
}
