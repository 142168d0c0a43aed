import type { SqlConnection } from './database';
import migrations from './migrations/statements.json';
import { runTransaction } from './transaction';

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [[userVersion]] = await connection.executeStatement('pragma user_version', []);
  for (let version = Number(userVersion); version < migrations.length; version++) {
    await runTransaction(connection, async () => {
      for (const statement of migrations[version]) await connection.executeStatement(statement, []);
      await connection.executeStatement(`pragma user_version = ${version + 1}`, []);
    });
  }
}
