import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LanguageCode } from '../../domain/languages';
import type { InlineCode } from '../../domain/richText';
import type { TranslationMode, TranslationStatus, ValueWarning } from '../../domain/translations';
import { documents, textBlocks } from './documents';
import { glossaries } from './glossaries';

export const translations = sqliteTable(
  'translations',
  {
    id: text().primaryKey(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    sourceLang: text().$type<LanguageCode | 'auto'>().notNull(),
    targetLang: text().$type<LanguageCode>().notNull(),
    mode: text().$type<TranslationMode>().notNull(),
    customInstructions: text(),
    glossaryId: text().references(() => glossaries.id, { onDelete: 'set null' }),
    /** Identifies the languages, mode, instructions and glossary entries. */
    settingsKey: text().notNull().default(''),
    /** True if the user asked for an exact-layout PDF of an Office file, which Export preselects. */
    usesExactLayout: integer({ mode: 'boolean' }).notNull().default(false),
    status: text().$type<TranslationStatus>().notNull(),
    /** From 0 to 100, for the running request. */
    progressPercent: integer().notNull().default(0),
    opsCharged: integer().notNull().default(0),
    createdAt: text().notNull(),
  },
  (table) => [index('translations_document').on(table.documentId, table.createdAt)],
);

export const translatedBlocks = sqliteTable(
  'translated_blocks',
  {
    translationId: text()
      .notNull()
      .references(() => translations.id, { onDelete: 'cascade' }),
    blockId: text()
      .notNull()
      .references(() => textBlocks.id, { onDelete: 'cascade' }),
    /** `text` through `normalizeForSearch`. */
    searchText: text().notNull(),
    text: text().notNull(),
    codes: text({ mode: 'json' }).$type<InlineCode[]>().notNull(),
    edited: integer({ mode: 'boolean' }).notNull().default(false),
    /** The open warnings; "Keep as is" removes one. */
    warnings: text({ mode: 'json' }).$type<ValueWarning[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.translationId, table.blockId] }),
    index('translated_blocks_block').on(table.blockId),
  ],
);

/** An entry belongs to a translation, so that deleting a document deletes its text here too. */
export const translationMemory = sqliteTable(
  'translation_memory',
  {
    translationId: text()
      .notNull()
      .references(() => translations.id, { onDelete: 'cascade' }),
    sourceMarkup: text().notNull(),
    targetMarkup: text().notNull(),
    isEdited: integer({ mode: 'boolean' }).notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sourceMarkup, table.translationId] }),
    index('translation_memory_translation').on(table.translationId),
  ],
);

export type TranslationRecord = typeof translations.$inferSelect;
export type TranslatedBlockRecord = typeof translatedBlocks.$inferSelect;
