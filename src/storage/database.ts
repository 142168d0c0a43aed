import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { AppError } from '../domain/errors';
import { migrateDatabase } from './migrateDatabase';
import { runTransaction } from './transaction';

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: unknown[]): Promise<unknown[][]>;
}

/** What repository functions run their queries on. Valid only inside `read` or `write`. */
export type Session = SqliteRemoteDatabase;

/** Runs after each commit. `hasTableChanged` is true for every table that it may have changed. */
type CommitListener = (hasTableChanged: (tableName: string) => boolean) => void;

export interface Database {
  read<Result>(query: (session: Session) => Promise<Result>): Promise<Result>;
  /** Runs `update` in a transaction. Calling `read` or `write` inside it would deadlock. */
  write<Result>(update: (session: Session) => Promise<Result>): Promise<Result>;
  subscribe(listener: CommitListener): () => void;
}

const PAGE_CACHE_KILOBYTES = 16 * 1024;
const WRITTEN_TABLE_PATTERN = /^(?:insert into|update) "(\w+)"/i;
const DISK_FULL_PATTERN = /database or disk is full/;

function isDiskFullError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (DISK_FULL_PATTERN.test(error.message) || isDiskFullError(error.cause))
  );
}

function throwStorageError(error: unknown): never {
  throw isDiskFullError(error)
    ? new AppError('storage_full', 'SQLite reported a full disk')
    : error;
}

/** Migrates the database behind `connection` and returns serialized access to it. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.executeStatement('pragma foreign_keys = on', []);
  // Overwrites deleted rows, so that a deleted document's text does not stay in the file.
  await connection.executeStatement('pragma secure_delete = on', []);
  // The ids of copied blocks are random, so a large copy writes all over their index, which must fit in the cache.
  await connection.executeStatement(`pragma cache_size = -${PAGE_CACHE_KILOBYTES}`, []);
  await migrateDatabase(connection);

  // There is one connection: a statement issued during a transaction would become part of it.
  const mutex = new Mutex();
  const listeners = new Set<CommitListener>();
  const writtenTableNames = new Set<string>();
  let hasDeleted = false;

  const session = drizzle(async (sql, parameters, method) => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) writtenTableNames.add(tableName);
    // A delete can cascade to any table.
    if (sql.startsWith('delete')) hasDeleted = true;
    const rows = await connection.executeStatement(sql, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });

  function notifyListeners(): void {
    const tableNames = new Set(writtenTableNames);
    const mayAffectAnyTable = hasDeleted;
    for (const listener of listeners)
      listener((tableName) => mayAffectAnyTable || tableNames.has(tableName));
  }

  return {
    read: (query) => mutex.runExclusive(() => query(session)),
    write: (update) =>
      mutex.runExclusive(async () => {
        writtenTableNames.clear();
        hasDeleted = false;
        const result = await runTransaction(connection, () => update(session)).catch(
          throwStorageError,
        );
        notifyListeners();
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
