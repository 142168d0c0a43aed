import { sql } from 'drizzle-orm';

import { CONTENT_DIRECTORIES } from '../../storage/fileStore';
import type { WorkflowContext } from '../context';

/** Returns the bytes that the user's files and the used part of the database take. */
export async function measureStorage({ database, files }: WorkflowContext): Promise<number> {
  const [[databaseBytes]] = await database.read((session) =>
    session.values<[number]>(sql`
      select (page_count - freelist_count) * page_size
      from pragma_page_count(), pragma_freelist_count(), pragma_page_size()`),
  );
  const storedFiles = await Promise.all(
    CONTENT_DIRECTORIES.map((directory) => files.listFiles(directory)),
  );
  return storedFiles.flat().reduce((sum, { sizeBytes }) => sum + sizeBytes, databaseBytes);
}
