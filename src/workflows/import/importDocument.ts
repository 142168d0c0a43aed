import { AppError, throwIfCancelled } from '../../domain/errors';
import { detectFileSignature } from '../../domain/fileSignature';
import { detectLanguage } from '../../domain/languageDetection';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import type { ExternalFile } from '../../services/deviceServices';
import { insertBlocks } from '../../storage/blockRepository';
import { insertDocument } from '../../storage/documentRepository';
import { getDocumentDirectory } from '../../storage/fileStore';
import { insertPages } from '../../storage/pageRepository';
import type { WorkflowContext } from '../context';
import { retryAfterEngineRestart } from '../engineDocuments';
import { toDrawablePhoto } from '../scan/photoPages';
import type { ImportedContent, ImportProgress } from './importedContent';
import { importPhotos } from './importPhotos';
import { importSourceFile } from './importSourceFile';

export interface ImportOptions extends ImportProgress {
  /** The limit of the user's plan, for each file. */
  maxFileBytes: number;
  password?: string;
}

function checkFileSize({ sizeBytes }: ExternalFile, maxFileBytes: number): void {
  if (sizeBytes <= maxFileBytes) return;
  throw new AppError(
    'file_too_large',
    `sizeBytes=${sizeBytes} exceeds maxFileBytes=${maxFileBytes}`,
    {
      limitMegabytes: maxFileBytes / BYTES_PER_MEGABYTE,
    },
  );
}

function isPhoto(bytes: Uint8Array): boolean {
  const signature = detectFileSignature(bytes);
  return signature === 'jpeg' || signature === 'png' || signature === 'heic';
}

async function readContent(
  context: WorkflowContext,
  documentId: string,
  files: ExternalFile[],
  options: ImportOptions,
): Promise<ImportedContent> {
  if (files.length > 1) {
    const photoLoaders = files.map(
      (file) => async () => toDrawablePhoto(context, await file.readBytes()),
    );
    return importPhotos(context, documentId, photoLoaders, options);
  }
  const bytes = await files[0].readBytes();
  if (isPhoto(bytes))
    return importPhotos(context, documentId, [() => toDrawablePhoto(context, bytes)], options);
  return importSourceFile(
    context,
    documentId,
    { bytes, fileName: files[0].name, password: options.password },
    options,
  );
}

/** Names that a camera gives. The first heading of the page makes a better title. */
const CAMERA_FILE_NAME_PATTERN = /^((IMG|PXL|DSC|image|photo|scan)?[\d\s_-]*|[\da-f-]{36})$/i;

/** "Delete all data" during an import removes the files that were written up to then. */
async function throwIfFilesDeleted(
  { files }: WorkflowContext,
  { document, pages }: ImportedContent,
): Promise<void> {
  const firstPath = document.sourceFilePath ?? pages[0].imagePath!;
  if (!(await files.hasFile(firstPath)))
    throw new AppError('cancelled', `The file at path=${firstPath} was deleted during the import`);
}

async function storeRows(
  context: WorkflowContext,
  id: string,
  fileName: string,
  content: ImportedContent,
): Promise<void> {
  const { document, pages, blocks } = content;
  const title = fileName.replace(/(.)\.\w{2,5}$/, '$1');
  const now = new Date().toISOString();
  await context.database.write(async (session) => {
    await insertDocument(session, {
      ...document,
      id,
      title,
      hasDefaultTitle: document.sourceKind === 'image' && CAMERA_FILE_NAME_PATTERN.test(title),
      status: pages.some((page) => page.recognitionStatus === 'pending') ? 'draft' : 'recognized',
      language: detectLanguage(blocks.map((block) => block.text).join('\n')),
      createdAt: now,
      updatedAt: now,
    });
    await insertPages(session, pages);
    await insertBlocks(session, blocks);
  });
}

/**
 * Makes one document from one file, or from several photos, and returns its id. Pages that need
 * OCR are left pending. After a failure, neither a row nor a file remains.
 */
export async function importDocument(
  context: WorkflowContext,
  files: ExternalFile[],
  options: ImportOptions,
): Promise<string> {
  for (const file of files) checkFileSize(file, options.maxFileBytes);
  return retryAfterEngineRestart(async () => {
    const documentId = context.createId();
    try {
      const content = await readContent(context, documentId, files, options);
      throwIfCancelled(options.signal);
      await throwIfFilesDeleted(context, content);
      await storeRows(context, documentId, files[0].name, content);
      return documentId;
    } catch (error) {
      await context.files.deletePath(getDocumentDirectory(documentId));
      throw error;
    }
  });
}
