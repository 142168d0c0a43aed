import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqlConnection } from '../../storage/database';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('twinleaf.db');
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(
          parameters as SQLiteBindValue[],
        );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
