/** Sends an export to the writer that keeps the most of the source. */
import {
  completeReport,
  reportUnpositionedBlocks,
  selectTranslatedText,
} from '../../domain/blockReports';
import { hasFixedLayout } from '../../domain/documents';
import type { DocumentHandle } from '../../domain/engine/documentApi';
import type { CallOptions } from '../../domain/engine/engineApi';
import type { RebuiltFormat } from '../../domain/engine/rebuildApi';
import { throwIfCancelled } from '../../domain/errors';
import type { WrittenFile } from '../../domain/exports';
import type { WorkflowContext } from '../context';
import { withDocumentHandle } from '../documentPdf';
import { retryAfterEngineRestart } from '../engineDocuments';
import { convertOfficeFile } from '../jobs/conversionJob';
import { isOfficeKind } from './exportPlan';
import type { ExportSource } from './exportSource';

/** The share of the progress that the Office file takes when the server then converts it. */
const OFFICE_FILE_PROGRESS_SHARE = 0.5;

export function rebuildDocument(
  context: WorkflowContext,
  source: ExportSource,
  format: RebuiltFormat,
  call: CallOptions,
): Promise<WrittenFile> {
  const { document, pageRecords, pages, content, targetLanguage } = source;
  const request = {
    format,
    title: document.title,
    pages,
    content,
    sourceLanguage: document.language,
    targetLanguage,
  };
  const writeFile = (handle: DocumentHandle | null): Promise<WrittenFile> =>
    context.engine.call('rebuild.write', { ...request, handle }, call);
  // The source is opened only for its pictures, since a large workbook takes long to parse.
  const mayHavePictures =
    hasFixedLayout(document.sourceKind) || pages.some(({ figures }) => figures.length > 0);
  const writesPictures = format !== 'txt' && format !== 'xlsx';
  return mayHavePictures && writesPictures
    ? withDocumentHandle(context, document, pageRecords, writeFile)
    : retryAfterEngineRestart(() => writeFile(null));
}

/** Returns the Office or text file itself, or a copy with the translation written into it. */
export async function writeSourceFormat(
  context: WorkflowContext,
  source: ExportSource,
  call: CallOptions,
): Promise<WrittenFile> {
  const { document, pages, content, targetLanguage } = source;
  const path = document.sourceFilePath!;
  if (content === 'original' || !targetLanguage) {
    return {
      bytes: await context.files.readFile(path),
      report: reportUnpositionedBlocks(pages, 'original'),
    };
  }
  const translation = { pages: selectTranslatedText(pages), content, targetLanguage };
  const { bytes, report } = await context.engineDocuments.withFile(path, (handle) =>
    context.engine.call('document.writeTranslation', { handle, ...translation }, call),
  );
  return { bytes, report: completeReport(report, pages, content) };
}

export async function writePdf(
  context: WorkflowContext,
  source: ExportSource,
  usesExactLayout: boolean,
  call: CallOptions,
): Promise<WrittenFile> {
  const { document, pageRecords, pages, content, targetLanguage } = source;
  const { id: documentId, sourceKind } = document;
  if (hasFixedLayout(sourceKind)) {
    return withDocumentHandle(context, document, pageRecords, (handle) =>
      context.engine.call('pdf.write', { handle, pages, content, targetLanguage }, call),
    );
  }
  if (!usesExactLayout || !isOfficeKind(sourceKind))
    return rebuildDocument(context, source, 'pdf', call);
  const { bytes, report } = await writeSourceFormat(
    context,
    source,
    scaleProgress(call, 0, OFFICE_FILE_PROGRESS_SHARE),
  );
  throwIfCancelled(call.signal);
  return {
    bytes: await convertOfficeFile(context, { documentId, format: sourceKind, bytes }),
    report,
  };
}

/** Returns `call` for a step that takes the progress from the fraction `start` to `end`. */
export function scaleProgress(
  { signal, onProgress }: CallOptions,
  start: number,
  end: number,
): CallOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + (end - start) * fraction) };
}
