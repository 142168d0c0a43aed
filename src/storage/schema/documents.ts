import {
  index,
  integer,
  real,
  sqliteTable,
  text,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import type {
  BlockGeometry,
  BlockKind,
  BlockStyle,
  Figure,
  OcrSource,
  PageLayout,
  TableRef,
} from '../../domain/blocks';
import type { BlockDirection } from '../../domain/direction';
import type {
  DocumentStatus,
  PageFilter,
  RecognitionStatus,
  SourceKind,
} from '../../domain/documents';
import type { RecognitionSettings } from '../../domain/engine/ocrApi';
import type { Box, Quad, Rotation } from '../../domain/geometry';
import type { LanguageCode } from '../../domain/languages';
import type { InlineCode } from '../../domain/richText';

export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    /** `title` through `normalizeForSearch`, set by the repository. */
    searchTitle: text().notNull().default(''),
    /** True until the user or the first heading names a scan. */
    hasDefaultTitle: integer({ mode: 'boolean' }).notNull().default(false),
    sourceKind: text().$type<SourceKind>().notNull(),
    sourceFilePath: text(),
    pageCount: integer().notNull(),
    sizeBytes: integer().notNull(),
    /** `draft` while a scan is being captured or pages wait for OCR. */
    status: text().$type<DocumentStatus>().notNull(),
    /** True while the scanner is still adding pages; OCR waits for it. */
    isCapturing: integer({ mode: 'boolean' }).notNull().default(false),
    language: text().$type<LanguageCode>(),
    hasTrackedChanges: integer({ mode: 'boolean' }).notNull().default(false),
    /** Set on an earlier version, which the Library hides, to the id of the current one. */
    currentVersionId: text().references((): AnySQLiteColumn => documents.id, {
      onDelete: 'cascade',
    }),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('documents_title').on(table.currentVersionId, table.searchTitle),
    index('documents_current_version').on(table.currentVersionId, table.updatedAt),
  ],
);

export const pages = sqliteTable(
  'pages',
  {
    id: text().primaryKey(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    label: text(),
    /** The unmodified photo of a scan or image page. */
    photoPath: text(),
    /** The photo after `cropQuad`, `rotation` and `filter`. Each rendering has a new path. */
    imagePath: text(),
    /** In pixels of the upright photo; null for no crop. */
    cropQuad: text({ mode: 'json' }).$type<Quad>(),
    rotation: integer().$type<Rotation>().notNull().default(0),
    filter: text().$type<PageFilter>().notNull().default('color'),
    /** In points, as displayed. */
    width: real().notNull(),
    height: real().notNull(),
    recognitionStatus: text().$type<RecognitionStatus>().notNull(),
    /** True for a pending PDF page whose own text has not been looked at yet. */
    isTextLayerUnread: integer({ mode: 'boolean' }).notNull().default(false),
    /** The user's choices for the pending OCR of this page. */
    recognitionSettings: text({ mode: 'json' }).$type<RecognitionSettings>(),
    layout: text({ mode: 'json' }).$type<PageLayout>(),
    figures: text({ mode: 'json' }).$type<Figure[]>().notNull().default([]),
  },
  (table) => [index('pages_document').on(table.documentId, table.index)],
);

export const textBlocks = sqliteTable(
  'text_blocks',
  {
    id: text().primaryKey(),
    pageId: text()
      .notNull()
      .references(() => pages.id, { onDelete: 'cascade' }),
    /** Position in the page's reading order. */
    index: integer().notNull(),
    /** `text` through `normalizeForSearch`. It precedes the large columns, which a search skips. */
    searchText: text().notNull(),
    text: text().notNull(),
    codes: text({ mode: 'json' }).$type<InlineCode[]>().notNull(),
    anchor: text().notNull(),
    kind: text().$type<BlockKind>().notNull(),
    bbox: text({ mode: 'json' }).$type<Box>(),
    tableRef: text({ mode: 'json' }).$type<TableRef>(),
    direction: text().$type<BlockDirection>().notNull(),
    style: text({ mode: 'json' }).$type<BlockStyle>().notNull(),
    ocrSource: text().$type<OcrSource>().notNull(),
    confidence: real(),
    isTranslatable: integer({ mode: 'boolean' }).notNull(),
    continuesPrevious: integer({ mode: 'boolean' }).notNull(),
    /** True once the user has corrected or confirmed the recognized text. */
    isCorrected: integer({ mode: 'boolean' }).notNull().default(false),
    /** True if a word of `geometry` is uncertain. */
    hasUncertainNumbers: integer({ mode: 'boolean' }).notNull(),
    geometry: text({ mode: 'json' }).$type<BlockGeometry>(),
  },
  (table) => [index('text_blocks_page').on(table.pageId, table.index)],
);

export type DocumentRecord = typeof documents.$inferSelect;
export type NewDocument = typeof documents.$inferInsert;
export type PageRecord = typeof pages.$inferSelect;
export type NewPage = typeof pages.$inferInsert;
export type BlockRecord = typeof textBlocks.$inferSelect;
