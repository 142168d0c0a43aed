import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { GlossaryEntry } from '../../domain/translations';

export const glossaries = sqliteTable('glossaries', {
  id: text().primaryKey(),
  name: text().notNull(),
  entries: text({ mode: 'json' }).$type<GlossaryEntry[]>().notNull(),
});

export type GlossaryRecord = typeof glossaries.$inferSelect;
