import { getDocument } from '../../storage/documentRepository';
import { getDocumentTemporaryDirectory } from '../../storage/fileStore';
import type { WorkflowContext } from '../context';

/**
 * Calls `writeFiles` with a new temporary directory, which is deleted with the document. After a
 * failure, or a deletion of the document in the meantime, no file is left.
 */
export async function withExportDirectory<Result>(
  context: WorkflowContext,
  documentId: string,
  writeFiles: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${getDocumentTemporaryDirectory(documentId)}/${context.createId()}`;
  try {
    const result = await writeFiles(directory);
    await context.database.read((session) => getDocument(session, documentId));
    return result;
  } catch (error) {
    await context.files.deletePath(directory);
    throw error;
  }
}
