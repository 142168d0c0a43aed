import initSqlJs, { type Database, type SqlValue } from 'sql.js';

import type { SqlConnection } from '../../src/storage/database';

export interface SqlJsConnection extends SqlConnection {
  sqlite: Database;
}

/** Opens an in-memory SQLite database, empty or with the content of `databaseFile`. */
export async function openSqlJsConnection(databaseFile?: Uint8Array): Promise<SqlJsConnection> {
  const sqlite = new (await initSqlJs()).Database(databaseFile);
  return {
    sqlite,
    async executeStatement(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters as SqlValue[]);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
