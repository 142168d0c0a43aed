import { markPageContinuation } from '../../domain/continuation';
import type { DocumentHandle, DocumentInfo, ReadPage } from '../../domain/engine/documentApi';
import { splitIntoBatches } from '../../storage/batches';
import { createBlockRecord } from '../../storage/blockRepository';
import { getDocumentDirectory } from '../../storage/fileStore';
import type { BlockRecord, NewPage } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import type { ImportedContent, ImportProgress } from './importedContent';
import { importPhotos } from './importPhotos';

const PAGES_PER_CALL = 20;

type OpenedFile = DocumentInfo & { handle: DocumentHandle };

export interface SourceFile {
  bytes: Uint8Array;
  fileName: string;
  password?: string;
}

async function readAllPages(
  context: WorkflowContext,
  { handle, pages }: OpenedFile,
  { signal, onProgress }: ImportProgress,
): Promise<ReadPage[]> {
  const readPages: ReadPage[] = [];
  for (const pageIndexes of splitIntoBatches([...pages.keys()], PAGES_PER_CALL)) {
    readPages.push(
      ...(await context.engine.call('document.readPages', { handle, pageIndexes }, { signal })),
    );
    onProgress?.(readPages.length / pages.length);
  }
  return readPages;
}

function createRows(
  context: WorkflowContext,
  documentId: string,
  file: OpenedFile,
  readPages: ReadPage[],
): Pick<ImportedContent, 'pages' | 'blocks'> {
  const pages: NewPage[] = [];
  const blocks: BlockRecord[] = [];
  for (const { pageIndex, layout, figures, needsOcr, blocks: pageBlocks } of readPages) {
    const pageId = context.createId();
    const recognitionStatus = needsOcr ? 'pending' : 'done';
    pages.push({
      ...file.pages[pageIndex],
      id: pageId,
      documentId,
      index: pageIndex,
      layout,
      figures,
      recognitionStatus,
    });
    if (needsOcr) continue;
    const previousBlocks = readPages[pageIndex - 1]?.blocks ?? [];
    for (const [index, block] of markPageContinuation(previousBlocks, pageBlocks).entries()) {
      blocks.push(createBlockRecord(block, { id: context.createId(), pageId, index }));
    }
  }
  return { pages, blocks };
}

function importTiffPages(
  context: WorkflowContext,
  documentId: string,
  { handle, pages }: OpenedFile,
  progress: ImportProgress,
): Promise<ImportedContent> {
  const photoLoaders = pages.map(({ width }, pageIndex) => async () => {
    const image = await context.engine.call('document.renderPage', {
      handle,
      pageIndex,
      pixelWidth: width,
      format: 'png',
    });
    return image.bytes;
  });
  return importPhotos(context, documentId, photoLoaders, progress);
}

/** Reads a PDF, Office, text or TIFF file through the engine, and stores it. */
export async function importSourceFile(
  context: WorkflowContext,
  documentId: string,
  source: SourceFile,
  progress: ImportProgress,
): Promise<ImportedContent> {
  const { engine, engineDocuments, files } = context;
  const file = await engine.call('document.open', source);
  const { handle, format, hasTrackedChanges } = file;
  if (format === 'tiff') {
    return importTiffPages(context, documentId, file, progress).finally(() =>
      engineDocuments.closeHandle(handle),
    );
  }
  try {
    const readPages = await readAllPages(context, file, progress);
    const bytes = file.wasEncrypted
      ? await engine.call('document.readDecryptedBytes', { handle })
      : source.bytes;
    const sourceFilePath = `${getDocumentDirectory(documentId)}/source.${file.fileExtension}`;
    await files.writeFile(sourceFilePath, bytes);
    engineDocuments.adoptHandle(sourceFilePath, handle);
    return {
      document: { sourceKind: format, sourceFilePath, sizeBytes: bytes.length, hasTrackedChanges },
      ...createRows(context, documentId, file, readPages),
    };
  } catch (error) {
    engineDocuments.closeHandle(handle);
    throw error;
  }
}
