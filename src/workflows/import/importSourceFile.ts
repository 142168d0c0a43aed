import { markPageContinuation } from '../../domain/continuation';
import type { DocumentHandle, DocumentInfo, ReadPage } from '../../domain/engine/documentApi';
import { limitPixelWidth } from '../../domain/images';
import { splitIntoBatches } from '../../storage/batches';
import { createBlockRecord } from '../../storage/blockRepository';
import { getDocumentDirectory } from '../../storage/fileStore';
import type { NewPage } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { mapInSlices } from '../mapInSlices';
import type { ImportedContent, ImportProgress } from './importedContent';
import { importPhotos } from './importPhotos';

const PAGES_PER_CALL = 20;
/** A longer PDF opens after its first page is read; `recognizeDocument` reads the rest. */
const MAX_IMMEDIATE_PDF_PAGE_COUNT = 10;
const ROW_SLICE_CHARACTER_COUNT = 200_000;

type OpenedFile = DocumentInfo & { handle: DocumentHandle };

export interface SourceFile {
  bytes: Uint8Array;
  fileName: string;
  password?: string;
}

async function readInitialPages(
  context: WorkflowContext,
  { handle, format, pages }: OpenedFile,
  { signal, onProgress }: ImportProgress,
): Promise<ReadPage[]> {
  const isLongPdf = format === 'pdf' && pages.length > MAX_IMMEDIATE_PDF_PAGE_COUNT;
  const allPageIndexes = isLongPdf ? [0] : [...pages.keys()];
  const readPages: ReadPage[] = [];
  // One page of a workbook can hold as many blocks as hundreds of other pages.
  const batchSize = format === 'xlsx' ? 1 : PAGES_PER_CALL;
  for (const pageIndexes of splitIntoBatches(allPageIndexes, batchSize)) {
    readPages.push(
      ...(await context.engine.call('document.readPages', { handle, pageIndexes }, { signal })),
    );
    onProgress?.(readPages.length / allPageIndexes.length);
  }
  return readPages;
}

function createPageRow(
  page: Omit<NewPage, 'recognitionStatus'>,
  content: ReadPage | undefined,
): NewPage {
  if (!content || content.needsOcr)
    return { ...page, recognitionStatus: 'pending', isTextLayerUnread: !content };
  return { ...page, layout: content.layout, figures: content.figures, recognitionStatus: 'done' };
}

async function createRows(
  context: WorkflowContext,
  documentId: string,
  file: OpenedFile,
  readPages: ReadPage[],
): Promise<Pick<ImportedContent, 'pages' | 'blocks'>> {
  const pages = file.pages.map((pageInfo, index) =>
    createPageRow({ ...pageInfo, id: context.createId(), documentId, index }, readPages.at(index)),
  );
  const entries = readPages.flatMap(({ needsOcr, blocks }, pageIndex) => {
    if (needsOcr) return [];
    const pageId = pages[pageIndex].id;
    const previousBlocks = readPages[pageIndex - 1]?.blocks ?? [];
    return markPageContinuation(previousBlocks, blocks).map((block, index) => ({
      block,
      pageId,
      index,
    }));
  });
  const blocks = await mapInSlices(
    entries,
    {
      maxCharacterCount: ROW_SLICE_CHARACTER_COUNT,
      countCharacters: ({ block }) => block.text.length,
    },
    // Ids with a common prefix are neighbors in their index; random ones would be written all over it.
    ({ block, pageId, index }) =>
      createBlockRecord(block, { id: `${pageId}-${index}`, pageId, index }),
  );
  return { pages, blocks };
}

function importTiffPages(
  context: WorkflowContext,
  documentId: string,
  { handle, pages }: OpenedFile,
  progress: ImportProgress,
): Promise<ImportedContent> {
  const photoLoaders = pages.map((size, pageIndex) => async () => {
    const image = await context.engine.call('document.renderPage', {
      handle,
      pageIndex,
      pixelWidth: limitPixelWidth(size, size.width),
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
    const readPages = await readInitialPages(context, file, progress);
    const bytes = file.wasEncrypted
      ? await engine.call('document.readDecryptedBytes', { handle })
      : source.bytes;
    const sourceFilePath = `${getDocumentDirectory(documentId)}/source.${file.fileExtension}`;
    await files.writeFile(sourceFilePath, bytes);
    engineDocuments.adoptHandle(sourceFilePath, handle);
    return {
      document: {
        sourceKind: format,
        sourceFilePath,
        pageCount: file.sheetCount ?? file.pages.length,
        sizeBytes: bytes.length,
        hasTrackedChanges,
      },
      ...(await createRows(context, documentId, file, readPages)),
    };
  } catch (error) {
    engineDocuments.closeHandle(handle);
    throw error;
  }
}
