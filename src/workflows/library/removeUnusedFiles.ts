import type { Session } from '../../storage/database';
import { CACHE_DIRECTORY, CONTENT_DIRECTORIES } from '../../storage/fileStore';
import { documents, pages } from '../../storage/schema/documents';
import { signatures } from '../../storage/schema/signatures';
import type { WorkflowContext } from '../context';

/** File systems round modification times, some to whole seconds. */
const TIMESTAMP_TOLERANCE_MS = 2000;

async function listReferences(
  session: Session,
): Promise<{ documentIds: Set<string>; paths: Set<string | null> }> {
  const documentRows = await session
    .select({ id: documents.id, path: documents.sourceFilePath })
    .from(documents);
  const pageRows = await session
    .select({ photoPath: pages.photoPath, imagePath: pages.imagePath })
    .from(pages);
  const signatureRows = await session.select({ path: signatures.imagePath }).from(signatures);
  return {
    documentIds: new Set(documentRows.map(({ id }) => id)),
    paths: new Set([
      ...[...documentRows, ...signatureRows].map(({ path }) => path),
      ...pageRows.flatMap(({ photoPath, imagePath }) => [photoPath, imagePath]),
    ]),
  };
}

/**
 * Removes what interrupted work left behind: files from before `launchTime` that no row names.
 * Newer files may belong to a write whose row is about to be committed.
 */
export async function removeUnusedFiles(
  context: WorkflowContext,
  launchTime: number,
): Promise<void> {
  const { documentIds, paths } = await context.database.read(listReferences);
  for (const directory of CONTENT_DIRECTORIES) {
    for (const { path, modifiedAt } of await context.files.listFiles(directory)) {
      const isUsed =
        directory === CACHE_DIRECTORY ? documentIds.has(path.split('/')[1]) : paths.has(path);
      if (!isUsed && modifiedAt < launchTime - TIMESTAMP_TOLERANCE_MS)
        await context.files.deletePath(path);
    }
  }
}
