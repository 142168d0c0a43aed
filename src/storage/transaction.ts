import type { SqlConnection } from './database';

/** Commits what `update` wrote, or rolls it back if `update` or the commit fails. */
export async function runTransaction<Result>(
  connection: SqlConnection,
  update: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('begin immediate', []);
  try {
    const result = await update();
    await connection.executeStatement('commit', []);
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, and then rejects the statement.
    await connection.executeStatement('rollback', []).catch(() => undefined);
    throw error;
  }
}
