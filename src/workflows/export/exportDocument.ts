import { reportUnpositionedBlocks } from '../../domain/blockReports';
import { hasImagePages } from '../../domain/documents';
import type { CallOptions } from '../../domain/engine/engineApi';
import { throwIfCancelled } from '../../domain/errors';
import type { BlockReport, ExportFormat, WrittenFile } from '../../domain/exports';
import { createSegment } from '../../domain/segments/segments';
import type { OutgoingFile } from '../../services/deviceServices';
import { getFileExtension } from '../../storage/fileStore';
import type { DocumentRecord } from '../../storage/schema/documents';
import type { StoredBlock } from '../../storage/translatedPageRepository';
import type { WorkflowContext } from '../context';
import { withDocumentHandle } from '../documentPdf';
import { retryAfterEngineRestart } from '../engineDocuments';
import { mapInSlices } from '../mapInSlices';
import { withExportDirectory } from './exportDirectory';
import { isImageFormat, type ExportOptions } from './exportPlan';
import { loadExportSource, type ExportSource } from './exportSource';
import { createBaseName, createPageFileName, getMimeType } from './fileNames';
import { renderPages, type RenderedPage } from './renderPages';
import { rebuildDocument, scaleProgress, writePdf, writeSourceFormat } from './writeDocument';
import { zipFiles } from './zipFiles';

export interface ExportRequest extends ExportOptions {
  /** As the user typed it. */
  fileName: string;
}

export interface ExportedFile extends OutgoingFile {
  name: string;
  sizeBytes: number;
}

export interface ReportedBlock extends BlockReport {
  blockId: string;
  /** The source text. */
  text: string;
  isTranslatable: boolean;
}

export interface ExportResult {
  /** Temporary. The caller deletes it when the files are no longer needed. */
  directory: string;
  baseName: string;
  /** One file, or for JPG and PNG one for each page. */
  files: ExportedFile[];
  report: ReportedBlock[];
}

/** The share of the progress that the PDF takes when its pages are then rendered. */
const PDF_PROGRESS_SHARE = 0.4;
const REPORT_SLICE_CHARACTER_COUNT = 100_000;

/** A template or a file with macros opens only under its own extension, such as `dotx`. */
export function getExportExtension(
  { sourceKind, sourceFilePath }: DocumentRecord,
  format: ExportFormat,
): string {
  if (format === sourceKind && sourceFilePath) return getFileExtension(sourceFilePath);
  return format === 'image-pdf' ? 'pdf' : format;
}

async function storeFile(
  context: WorkflowContext,
  directory: string,
  name: string,
  bytes: Uint8Array,
): Promise<ExportedFile> {
  const path = `${directory}/${name}`;
  await context.files.writeFile(path, bytes);
  return { path, name, mimeType: getMimeType(getFileExtension(name)), sizeBytes: bytes.length };
}

/** Writes the export as a PDF, and returns what `handlePage` makes of the image of each page. */
async function writePageImages<Result>(
  context: WorkflowContext,
  source: ExportSource,
  { format, usesExactLayout }: ExportOptions,
  call: CallOptions,
  handlePage: (page: RenderedPage) => Promise<Result>,
): Promise<{ results: Result[]; report: BlockReport[] }> {
  const pdfCall = scaleProgress(call, 0, PDF_PROGRESS_SHARE);
  const { bytes, report } = await writePdf(context, source, usesExactLayout, pdfCall);
  const renderOptions = {
    ...scaleProgress(call, PDF_PROGRESS_SHARE, 1),
    format: format === 'png' ? 'png' : 'jpeg',
  } as const;
  return { results: await renderPages(context, bytes, renderOptions, handlePage), report };
}

async function writeImagePdf(
  context: WorkflowContext,
  source: ExportSource,
  options: ExportOptions,
  call: CallOptions,
): Promise<WrittenFile> {
  const { document, pageRecords, content } = source;
  if (hasImagePages(document.sourceKind) && content === 'original') {
    const bytes = await withDocumentHandle(context, document, pageRecords, (handle) =>
      context.engine.call('document.readDecryptedBytes', { handle }, call),
    );
    return { bytes, report: reportUnpositionedBlocks(source.pages, content) };
  }
  const { results: pages, report } = await writePageImages(
    context,
    source,
    options,
    call,
    async (page) => ({ ...page, margin: 0 }),
  );
  const bytes = await retryAfterEngineRestart(() =>
    context.engine.call('pdf.createFromImages', { pages }, { signal: call.signal }),
  );
  return { bytes, report };
}

async function writeFiles(
  context: WorkflowContext,
  source: ExportSource,
  request: ExportRequest,
  { directory, baseName }: Pick<ExportResult, 'directory' | 'baseName'>,
  call: CallOptions,
): Promise<{ files: ExportedFile[]; report: BlockReport[] }> {
  const { format, usesExactLayout } = request;
  if (isImageFormat(format)) {
    const { results, report } = await writePageImages(context, source, request, call, (page) => {
      const name = createPageFileName(baseName, format, page.pageIndex, page.pageCount);
      return storeFile(context, directory, name, page.imageBytes);
    });
    return { files: results, report };
  }
  let written: WrittenFile;
  if (format === 'pdf') written = await writePdf(context, source, usesExactLayout, call);
  else if (format === 'image-pdf') written = await writeImagePdf(context, source, request, call);
  else if (format === source.document.sourceKind)
    written = await writeSourceFormat(context, source, call);
  else written = await rebuildDocument(context, source, format, call);
  const name = `${baseName}.${getExportExtension(source.document, format)}`;
  return {
    files: [await storeFile(context, directory, name, written.bytes)],
    report: written.report,
  };
}

function describeBlock(entry: BlockReport, block: StoredBlock): ReportedBlock {
  // A block that holds only a link or an account number is never sent for translation.
  const isKept = entry.outcome === 'untranslated' && createSegment([block]) === null;
  const { id: blockId, text, isTranslatable } = block;
  return { ...entry, outcome: isKept ? 'kept' : entry.outcome, blockId, text, isTranslatable };
}

async function identifyBlocks(
  report: BlockReport[],
  { pages }: ExportSource,
): Promise<ReportedBlock[]> {
  const blocksByPage = new Map(
    pages.map(({ pageIndex, pairs }) => [
      pageIndex,
      new Map(pairs.map(({ source }) => [source.anchor, source])),
    ]),
  );
  const findBlock = ({ pageIndex, anchor }: BlockReport): StoredBlock | undefined =>
    blocksByPage.get(pageIndex)?.get(anchor);
  const blocks = await mapInSlices(
    report,
    {
      maxCharacterCount: REPORT_SLICE_CHARACTER_COUNT,
      countCharacters: (entry) => findBlock(entry)?.text.length ?? 0,
    },
    (entry) => {
      const block = findBlock(entry);
      return block && describeBlock(entry, block);
    },
  );
  return blocks.filter((block) => block !== undefined);
}

/** Writes the export into a temporary directory. After a failure or cancellation, no file is left. */
export async function exportDocument(
  context: WorkflowContext,
  request: ExportRequest,
  call: CallOptions = {},
): Promise<ExportResult> {
  const source = await loadExportSource(context, request);
  const baseName = createBaseName(
    request.fileName,
    getExportExtension(source.document, request.format),
  );
  return withExportDirectory(context, request.documentId, async (directory) => {
    const { files, report } = await writeFiles(
      context,
      source,
      request,
      { directory, baseName },
      call,
    );
    const reportedBlocks = await identifyBlocks(report, source);
    throwIfCancelled(call.signal);
    return { directory, baseName, files, report: reportedBlocks };
  });
}

/** The share sheet takes one file, so several images are packed into a ZIP archive. */
export async function getShareableFile(
  context: WorkflowContext,
  { directory, baseName, files }: ExportResult,
): Promise<ExportedFile> {
  if (files.length === 1) return files[0];
  return storeFile(context, directory, `${baseName}.zip`, await zipFiles(context.files, files));
}
