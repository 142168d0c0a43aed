/** Images of pages for the screens. Each is rendered once and then read from the cache. */
import { Mutex } from 'async-mutex';

import type { DocumentHandle } from '../domain/engine/documentApi';
import { throwIfCancelled } from '../domain/errors';
import type { WrittenFile } from '../domain/exports';
import { A4_PAGE_SIZE } from '../domain/geometry';
import { limitPixelWidth, type EncodedImage } from '../domain/images';
import { getDocument } from '../storage/documentRepository';
import type { DocumentRecord, PageRecord } from '../storage/schema/documents';
import { getTranslatedPage } from '../storage/translatedPageRepository';
import type { WorkflowContext } from './context';
import { withPageHandle } from './documentPdf';
import { retryAfterEngineRestart } from './engineDocuments';
import { getPageCacheDirectory, writePageCacheFile } from './pageCache';

export type PageImageSize = 'thumbnail' | 'full';

export const PAGE_PIXEL_WIDTHS: Record<PageImageSize, number> = { thumbnail: 280, full: 1600 };

/** More blocks than a thumbnail can show. */
const MAX_FLOW_PAGE_BLOCK_COUNT = 150;
/** On full-size paper, the text of a thumbnail is too small to see. */
const FLOW_PAGE_PAPER_SCALE = 0.55;

/** Typesets a page of an Office or text file, which has no image of its own. */
async function renderFlowPage(
  context: WorkflowContext,
  document: DocumentRecord,
  page: PageRecord,
  pixelWidth: number,
): Promise<EncodedImage> {
  const content = await context.database.read((session) =>
    getTranslatedPage(session, page, null, MAX_FLOW_PAGE_BLOCK_COUNT),
  );
  const writePdf = (handle: DocumentHandle | null): Promise<WrittenFile> =>
    context.engine.call('rebuild.write', {
      handle,
      format: 'pdf',
      title: document.title,
      pages: [{ ...content, ...A4_PAGE_SIZE }],
      paperScale: FLOW_PAGE_PAPER_SCALE,
      content: 'original',
      sourceLanguage: document.language,
      targetLanguage: null,
    });
  // The source is opened only for its images, since a large workbook takes long to parse.
  const { bytes } = await (page.figures.length > 0
    ? withPageHandle(context, document, page, writePdf)
    : retryAfterEngineRestart(() => writePdf(null)));
  return context.engineDocuments.withPdfBytes(bytes, (handle) =>
    context.engine.call('document.renderPage', {
      handle,
      pageIndex: 0,
      pixelWidth,
      format: 'jpeg',
    }),
  );
}

async function renderPage(
  context: WorkflowContext,
  page: PageRecord,
  pixelWidth: number,
): Promise<EncodedImage> {
  if (page.imagePath)
    return context.imaging.createThumbnail(
      await context.files.readFile(page.imagePath),
      pixelWidth,
    );
  const document = await context.database.read((session) => getDocument(session, page.documentId));
  if (document.sourceKind !== 'pdf') return renderFlowPage(context, document, page, pixelWidth);
  return withPageHandle(context, document, page, (handle, pageIndex) =>
    context.engine.call('document.renderPage', { handle, pageIndex, pixelWidth, format: 'jpeg' }),
  );
}

/** One rendering at a time, so that those of pages that were scrolled past can still be cancelled. */
const renderMutex = new Mutex();
const RENDER_PRIORITIES: Record<PageImageSize, number> = { thumbnail: 0, full: 1 };

/** Returns the path of an image of the untranslated `page`. */
export async function getPageImagePath(
  context: WorkflowContext,
  page: PageRecord,
  size: PageImageSize,
  signal?: AbortSignal,
): Promise<string> {
  if (page.imagePath && size === 'full') return page.imagePath;
  const imageKey = page.imagePath?.split('/').pop() ?? 'page';
  const path = `${getPageCacheDirectory(page)}/${imageKey}-${size}.jpg`;
  if (await context.files.hasFile(path)) return path;
  await renderMutex.runExclusive(async () => {
    throwIfCancelled(signal);
    const image = await renderPage(context, page, limitPixelWidth(page, PAGE_PIXEL_WIDTHS[size]));
    await writePageCacheFile(context, page, path, image.bytes);
  }, RENDER_PRIORITIES[size]);
  return path;
}

/** Returns the path of an embedded image of `page`, or null if its format cannot be shown. */
export async function getFigurePath(
  context: WorkflowContext,
  document: DocumentRecord,
  page: PageRecord,
  anchor: string,
): Promise<string | null> {
  const figureIndex = page.figures.findIndex((figure) => figure.anchor === anchor);
  // Image views decode by content, so the extension serves PNG as well.
  const path = `${getPageCacheDirectory(page)}/figure-${figureIndex}.jpg`;
  if (await context.files.hasFile(path)) return path;
  const image = await withPageHandle(context, document, page, (handle) =>
    context.engine.call('document.readFigure', { handle, anchor }),
  );
  if (!image) return null;
  await writePageCacheFile(context, page, path, image.bytes);
  return path;
}
