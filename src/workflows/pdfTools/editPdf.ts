/** The tools. Each returns a new PDF and stores nothing; `saveEditedPdf.ts` does that. */
import type { DocumentHandle } from '../../domain/engine/documentApi';
import type { CallOptions } from '../../domain/engine/engineApi';
import type {
  CompressionLevel,
  ImagePlacement,
  PdfFeatures,
  SelectedPage,
} from '../../domain/engine/pdfToolsApi';
import { AppError, toAppError } from '../../domain/errors';
import { BYTES_PER_MEGABYTE, MAX_MERGE_MEGABYTES } from '../../domain/limits';
import type { Watermark } from '../../domain/watermark';
import { getDocument } from '../../storage/documentRepository';
import { getDocumentDirectory } from '../../storage/fileStore';
import { listPages } from '../../storage/pageRepository';
import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import type { SignatureRecord } from '../../storage/schema/signatures';
import type { WorkflowContext } from '../context';
import { withDocumentHandle } from '../documentPdf';
import { retryAfterEngineRestart } from '../engineDocuments';
import { listUnchangedPages, type EditedPdf } from './editedPdf';

export interface OpenPdf {
  handle: DocumentHandle;
  pages: PageRecord[];
}

export interface CompressedPdf extends EditedPdf {
  /** Of the PDF before compression. For a scan it differs from the size of the stored photos. */
  originalSizeBytes: number;
}

export async function withOpenPdf<Result>(
  context: WorkflowContext,
  documentId: string,
  callback: (pdf: OpenPdf) => Promise<Result>,
): Promise<Result> {
  const { document, pages } = await context.database.read(async (session) => ({
    document: await getDocument(session, documentId),
    pages: await listPages(session, documentId),
  }));
  return withDocumentHandle(context, document, pages, (handle) => callback({ handle, pages }));
}

export async function selectPages(
  { engine }: WorkflowContext,
  { handle, pages }: OpenPdf,
  selectedPages: SelectedPage[],
): Promise<EditedPdf> {
  return {
    bytes: await engine.call('tools.assemble', { sources: [{ handle, pages: selectedPages }] }),
    pages: selectedPages.map(({ pageIndex, rotation }) => ({ source: pages[pageIndex], rotation })),
  };
}

export function selectUnrotated(pageIndexes: number[]): SelectedPage[] {
  return pageIndexes.map((pageIndex) => ({ pageIndex, rotation: 0 }));
}

/** Reorders, rotates, deletes and extracts: the result has `selectedPages` and nothing else. */
export function arrangePages(
  context: WorkflowContext,
  documentId: string,
  selectedPages: SelectedPage[],
): Promise<EditedPdf> {
  return withOpenPdf(context, documentId, (pdf) => selectPages(context, pdf, selectedPages));
}

async function joinPdfs({ engine }: WorkflowContext, openPdfs: OpenPdf[]): Promise<EditedPdf> {
  const sources = openPdfs.map(({ handle, pages }) => ({
    handle,
    pages: selectUnrotated([...pages.keys()]),
  }));
  return {
    bytes: await engine.call('tools.assemble', { sources }),
    pages: listUnchangedPages(openPdfs.flatMap(({ pages }) => pages)),
  };
}

/** A scan's `sizeBytes` also counts its photos, which are not part of its PDF. */
async function getPdfSizeBytes(
  { database, files }: WorkflowContext,
  documentId: string,
): Promise<number> {
  const document = await database.read((session) => getDocument(session, documentId));
  if (document.sourceFilePath) return document.sizeBytes;
  const pages = await database.read((session) => listPages(session, documentId));
  const imagePaths = new Set(pages.map(({ imagePath }) => imagePath));
  return (await files.listFiles(getDocumentDirectory(documentId)))
    .filter(({ path }) => imagePaths.has(path))
    .reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

async function checkMergeSize(context: WorkflowContext, documentIds: string[]): Promise<void> {
  let sizeBytes = 0;
  for (const id of documentIds) sizeBytes += await getPdfSizeBytes(context, id);
  if (sizeBytes <= MAX_MERGE_MEGABYTES * BYTES_PER_MEGABYTE) return;
  throw new AppError(
    'merge_too_large',
    `sizeBytes=${sizeBytes} exceeds ${MAX_MERGE_MEGABYTES} MB`,
    {
      limitMegabytes: MAX_MERGE_MEGABYTES,
    },
  );
}

export async function mergeDocuments(
  context: WorkflowContext,
  documentIds: string[],
): Promise<EditedPdf> {
  await checkMergeSize(context, documentIds);
  // The error is returned, not thrown: each of the nested opens would retry all those inside it.
  async function openRemaining(openPdfs: OpenPdf[]): Promise<EditedPdf | AppError> {
    const nextId = documentIds[openPdfs.length];
    if (!nextId) return joinPdfs(context, openPdfs).catch(toAppError);
    return withOpenPdf(context, nextId, (pdf) => openRemaining([...openPdfs, pdf]));
  }
  return retryAfterEngineRestart(async () => {
    const result = await openRemaining([]);
    context.engineDocuments.closeIdleFiles();
    if (result instanceof AppError) throw result;
    return result;
  });
}

export function compressDocument(
  context: WorkflowContext,
  documentId: string,
  level: CompressionLevel,
  options?: CallOptions,
): Promise<CompressedPdf> {
  return withOpenPdf(context, documentId, async ({ handle, pages }) => ({
    ...(await context.engine.call('tools.compress', { handle, level }, options)),
    pages: listUnchangedPages(pages),
  }));
}

export function watermarkDocument(
  context: WorkflowContext,
  documentId: string,
  watermark: Watermark,
): Promise<EditedPdf> {
  return withOpenPdf(context, documentId, async ({ handle, pages }) => ({
    bytes: await context.engine.call('tools.addWatermark', { handle, watermark }),
    pages: listUnchangedPages(pages),
  }));
}

export async function signDocument(
  context: WorkflowContext,
  documentId: string,
  signature: SignatureRecord,
  placement: ImagePlacement,
): Promise<EditedPdf> {
  const pngBytes = await context.files.readFile(signature.imagePath);
  return withOpenPdf(context, documentId, async ({ handle, pages }) => ({
    bytes: await context.engine.call('tools.addSignature', { handle, pngBytes, placement }),
    pages: listUnchangedPages(pages).map((page, index) =>
      index === placement.pageIndex ? { ...page, imageBox: placement.box } : page,
    ),
  }));
}

/** Returns the features that at least one of `documents` has. */
export async function inspectDocuments(
  { engine, engineDocuments }: WorkflowContext,
  documents: DocumentRecord[],
): Promise<PdfFeatures> {
  const combined = { hasCertificateSignature: false, hasAttachments: false };
  for (const { sourceFilePath } of documents) {
    if (!sourceFilePath) continue;
    const features = await engineDocuments.withFile(sourceFilePath, (handle) =>
      engine.call('tools.inspect', { handle }),
    );
    combined.hasCertificateSignature ||= features.hasCertificateSignature;
    combined.hasAttachments ||= features.hasAttachments;
  }
  return combined;
}
