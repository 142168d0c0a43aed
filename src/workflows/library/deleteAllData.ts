import { CONTENT_DIRECTORIES } from '../../storage/fileStore';
import { documents } from '../../storage/schema/documents';
import { glossaries } from '../../storage/schema/glossaries';
import { signatures } from '../../storage/schema/signatures';
import type { WorkflowContext } from '../context';

/**
 * Deletes all of the user's content. Translations, their memory and jobs go with their documents.
 * Preferences, the device token and the balance stay.
 */
export async function deleteAllData(context: WorkflowContext): Promise<void> {
  await context.database.write(async (session) => {
    for (const table of [documents, glossaries, signatures]) await session.delete(table);
  });
  context.engineDocuments.closeIdleFiles();
  for (const directory of CONTENT_DIRECTORIES) await context.files.deletePath(directory);
}
