import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CreditState, LedgerEntry } from '../../domain/credits';

/** One row: the last state that the server returned. */
export const creditCache = sqliteTable('credit_cache', {
  id: integer().primaryKey(),
  state: text({ mode: 'json' }).$type<CreditState>().notNull(),
  syncedAt: text().notNull(),
});

/** A copy of the server's ledger. */
export const ledgerEntries = sqliteTable('ledger_entries', {
  id: integer().primaryKey(),
  delta: integer().notNull(),
  reason: text().$type<LedgerEntry['reason']>().notNull(),
  jobId: text(),
  at: text().notNull(),
});
