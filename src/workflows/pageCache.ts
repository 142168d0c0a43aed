/** Images of pages that can be rendered again. They are deleted with their page. */
import { AppError } from '../domain/errors';
import { BYTES_PER_MEGABYTE } from '../domain/limits';
import { CACHE_DIRECTORY, getDocumentCacheDirectory } from '../storage/fileStore';
import { findPage } from '../storage/pageRepository';
import type { PageRecord } from '../storage/schema/documents';
import type { WorkflowContext } from './context';

/** About 600 full-size pages. */
export const MAX_PAGE_CACHE_BYTES = 200 * BYTES_PER_MEGABYTE;

/** Thumbnails are small, and the Library shows them while the cache is trimmed. */
const TRIMMABLE_PATH_PATTERN = /\/pages\/.*(?<!-thumbnail\.jpg)$/;

export function getPageCacheDirectory({ id, documentId }: PageRecord): string {
  return `${getDocumentCacheDirectory(documentId)}/pages/${id}`;
}

/** Rejects with `not_found`, and leaves no file, if `page` was deleted while it was rendered. */
export async function writePageCacheFile(
  { files, database }: WorkflowContext,
  page: PageRecord,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await files.writeFile(path, bytes);
  // A deletion removes rows before files, so checking after the write leaves no gap.
  if (await database.read((session) => findPage(session, page.id))) return;
  await files.deletePath(getPageCacheDirectory(page));
  throw new AppError('not_found', `The page id=${page.id} was deleted`);
}

/** Deletes the oldest full-size images until the rest fit in `MAX_PAGE_CACHE_BYTES`. */
export async function trimPageCache({ files }: WorkflowContext): Promise<void> {
  const newestFirst = (await files.listFiles(CACHE_DIRECTORY))
    .filter(({ path }) => TRIMMABLE_PATH_PATTERN.test(path))
    .sort((first, second) => second.modifiedAt - first.modifiedAt);
  let totalBytes = 0;
  for (const { path, sizeBytes } of newestFirst) {
    totalBytes += sizeBytes;
    if (totalBytes > MAX_PAGE_CACHE_BYTES) await files.deletePath(path);
  }
}
