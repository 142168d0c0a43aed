import type { CallOptions } from '../../domain/engine/engineApi';
import type { Size } from '../../domain/geometry';
import type { ImageFormat } from '../../domain/images';
import type { WorkflowContext } from '../context';
import { retryAfterEngineRestart } from '../engineDocuments';

/** Its size is that of the page, in points. */
export interface RenderedPage extends Size {
  imageBytes: Uint8Array;
  pageIndex: number;
  pageCount: number;
}

/** 200 dots an inch: sharp in print, and small enough to send. */
const PIXELS_PER_POINT = 200 / 72;
/** Keeps a poster within the largest canvas of an iOS WebView. */
const MAX_SIDE_PIXELS = 4000;

function getPixelWidth({ width, height }: Size): number {
  return Math.ceil(width * Math.min(PIXELS_PER_POINT, MAX_SIDE_PIXELS / Math.max(width, height)));
}

/** Renders the pages of `pdfBytes` one at a time, and returns what `handlePage` makes of each. */
export function renderPages<Result>(
  { engine, engineDocuments }: WorkflowContext,
  pdfBytes: Uint8Array,
  { format, signal, onProgress }: CallOptions & { format: ImageFormat },
  handlePage: (page: RenderedPage) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  return retryAfterEngineRestart(async () => {
    const { handle, pages } = await engine.call('document.open', {
      bytes: pdfBytes,
      fileName: 'export.pdf',
    });
    try {
      for (let pageIndex = results.length; pageIndex < pages.length; pageIndex++) {
        const { width, height } = pages[pageIndex];
        const pixelWidth = getPixelWidth({ width, height });
        const image = await engine.call(
          'document.renderPage',
          { handle, pageIndex, pixelWidth, format },
          { signal },
        );
        results.push(
          await handlePage({
            imageBytes: image.bytes,
            width,
            height,
            pageIndex,
            pageCount: pages.length,
          }),
        );
        onProgress?.(results.length / pages.length);
      }
      return results;
    } finally {
      engineDocuments.closeHandle(handle);
    }
  });
}
