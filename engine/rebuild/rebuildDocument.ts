import { reportUnpositionedBlocks } from '../../src/domain/blockReports';
import type { RebuildRequest } from '../../src/domain/engine/rebuildApi';
import type { BlockReport, WrittenFile } from '../../src/domain/exports';
import type { OpenedDocument } from '../document/openedDocument';
import type { CallContext, EngineRuntime } from '../runtime';
import { writeDocx } from './docx/writeDocx';
import { buildOutline, type OutlineSource } from './outline/buildOutline';
import { readPageImages, type PageImage } from './outline/readImages';
import { MAX_PAGE_COLUMN_COUNT } from './pageStyle';
import { writePdf } from './pdf/writePdf';
import { writePptx } from './pptx/writePptx';
import { scaleProgress } from './progress';
import { writeHtml } from './writeHtml';
import { writeRtf } from './writeRtf';
import { writeTxt } from './writeTxt';
import { writeXlsx } from './xlsx/writeXlsx';

const PAGED = { maxColumnCount: MAX_PAGE_COLUMN_COUNT, keepsColumns: true };
/** Formats that scroll sideways. The limit bounds the blank cells of a sparse sheet. */
const SCROLLING = { maxColumnCount: 256 };

/** The share of the progress that reading the images takes. */
const IMAGE_PROGRESS_SHARE = 0.3;

async function writeBytes(
  source: OutlineSource,
  runtime: EngineRuntime,
  context: CallContext,
): Promise<Pick<WrittenFile, 'bytes'> & Partial<WrittenFile>> {
  switch (source.format) {
    case 'pdf':
      return { bytes: await writePdf(buildOutline(source, PAGED), runtime, context) };
    case 'docx':
      return { bytes: await writeDocx(buildOutline(source, PAGED)) };
    case 'rtf':
      return { bytes: writeRtf(buildOutline(source, PAGED)) };
    case 'xlsx':
      return {
        bytes: await writeXlsx(buildOutline(source, { ...SCROLLING, hasSheetNames: true })),
      };
    case 'html':
      return { bytes: writeHtml(buildOutline(source, SCROLLING)) };
    case 'txt':
      return { bytes: writeTxt(buildOutline(source, SCROLLING)) };
    case 'pptx':
      return writePptx(source, runtime, context);
  }
}

function mergeReports(report: BlockReport[], exceptions: BlockReport[]): BlockReport[] {
  const getKey = ({ pageIndex, anchor }: BlockReport): string => `${pageIndex} ${anchor}`;
  const exceptionsByKey = new Map(exceptions.map((exception) => [getKey(exception), exception]));
  return report.map(
    (entry) => (entry.outcome === 'fitted' && exceptionsByKey.get(getKey(entry))) || entry,
  );
}

/** Builds a new file from the blocks of `request`, with the pictures of `document` if there is one. */
export async function rebuildDocument(
  runtime: EngineRuntime,
  request: RebuildRequest,
  document: OpenedDocument | null,
  context: CallContext,
): Promise<WrittenFile> {
  const { pages, content } = request;
  const imagesByPageIndex = new Map<number, PageImage[]>();
  if (document) {
    for (const page of pages) {
      imagesByPageIndex.set(page.pageIndex, await readPageImages(runtime, document, page));
      await context.reportProgress((IMAGE_PROGRESS_SHARE * imagesByPageIndex.size) / pages.length);
    }
  }
  const { bytes, report = [] } = await writeBytes(
    { ...request, imagesByPageIndex },
    runtime,
    scaleProgress(context, IMAGE_PROGRESS_SHARE, 1),
  );
  return { bytes, report: mergeReports(reportUnpositionedBlocks(pages, content), report) };
}
