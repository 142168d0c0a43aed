import { throwIfCancelled } from '../../domain/errors';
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
    document: { sourceKind: 'image', sourceFilePath: null, sizeBytes: totalSizeBytes },
    pages,
    blocks: [],
  };
}
