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

const PAGED_OPTIONS = { maxColumnCount: MAX_PAGE_COLUMN_COUNT, keepsColumns: true };
/** Formats that scroll sideways. The limit bounds the blank cells of a sparse sheet. */
const SCROLLING_OPTIONS = { maxColumnCount: 256 };

/** The fraction of the progress that reading the images takes. */
const IMAGE_PROGRESS_FRACTION = 0.3;

async function writeBytes(
  source: OutlineSource,
  runtime: EngineRuntime,
  context: CallContext,
): Promise<Pick<WrittenFile, 'bytes'> & Partial<WrittenFile>> {
  switch (source.format) {
    case 'pdf':
      return { bytes: await writePdf(buildOutline(source, PAGED_OPTIONS), runtime, context) };
    case 'docx':
      return { bytes: await writeDocx(buildOutline(source, PAGED_OPTIONS)) };
    case 'rtf':
      return { bytes: writeRtf(buildOutline(source, PAGED_OPTIONS)) };
    case 'xlsx':
      return {
        bytes: await writeXlsx(buildOutline(source, { ...SCROLLING_OPTIONS, hasSheetNames: true })),
      };
    case 'html':
      return { bytes: writeHtml(buildOutline(source, SCROLLING_OPTIONS)) };
    case 'txt':
      return { bytes: writeTxt(buildOutline(source, SCROLLING_OPTIONS)) };
    case 'pptx':
      return writePptx(source, runtime, context);
  }
}

function mergeReports(report: BlockReport[], fitReports: BlockReport[]): BlockReport[] {
  const getKey = ({ pageIndex, anchor }: BlockReport): string => `${pageIndex} ${anchor}`;
  const fitReportsByKey = new Map(fitReports.map((fitReport) => [getKey(fitReport), fitReport]));
  return report.map(
    (entry) => (entry.outcome === 'fitted' && fitReportsByKey.get(getKey(entry))) || entry,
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
      await context.reportProgress(
        (IMAGE_PROGRESS_FRACTION * imagesByPageIndex.size) / pages.length,
      );
    }
  }
  const { bytes, report = [] } = await writeBytes(
    { ...request, imagesByPageIndex },
    runtime,
    scaleProgress(context, IMAGE_PROGRESS_FRACTION, 1),
  );
  return { bytes, report: mergeReports(reportUnpositionedBlocks(pages, content), report) };
}
