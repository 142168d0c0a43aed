import { AppError, throwIfCancelled } from '../../domain/errors';
import { MAX_PAGE_COUNT } from '../../domain/limits';
import type { NewPage } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { preparePhotoPage } from '../scan/photoPages';
import type { ImportedContent, ImportProgress } from './importedContent';

/** Returns a JPEG or PNG. Photos are loaded one at a time, to bound memory. */
export type PhotoLoader = () => Promise<Uint8Array>;

export async function importPhotos(
  context: WorkflowContext,
  documentId: string,
  photoLoaders: PhotoLoader[],
  { signal, onProgress }: ImportProgress,
): Promise<ImportedContent> {
  if (photoLoaders.length > MAX_PAGE_COUNT) {
    throw new AppError(
      'too_many_pages',
      `photoCount=${photoLoaders.length} exceeds ${MAX_PAGE_COUNT}`,
      { limit: MAX_PAGE_COUNT },
    );
  }
  const pages: NewPage[] = [];
  let totalSizeBytes = 0;
  for (const [index, loadPhoto] of photoLoaders.entries()) {
    throwIfCancelled(signal);
    const { sizeBytes, ...page } = await preparePhotoPage(context, documentId, await loadPhoto());
    pages.push({
      ...page,
      id: context.createId(),
      documentId,
      index,
      recognitionStatus: 'pending',
    });
    totalSizeBytes += sizeBytes;
    onProgress?.(pages.length / photoLoaders.length);
  }
  return {
    document: {
      sourceKind: 'image',
      sourceFilePath: null,
      pageCount: pages.length,
      sizeBytes: totalSizeBytes,
    },
    pages,
    blocks: [],
  };
}
