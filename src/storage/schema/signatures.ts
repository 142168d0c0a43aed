import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const signatures = sqliteTable('signatures', {
  id: text().primaryKey(),
  /** A transparent PNG. */
  imagePath: text().notNull(),
  /** In pixels. */
  width: integer().notNull(),
  height: integer().notNull(),
  createdAt: text().notNull(),
});

export type SignatureRecord = typeof signatures.$inferSelect;
