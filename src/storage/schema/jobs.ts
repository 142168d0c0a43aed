import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ErrorCode, ErrorValues } from '../../domain/errors';
import type { ChunkStatus, JobFailureCode, JobKind, JobPhase } from '../../domain/jobs';
import { documents } from './documents';
import { translations } from './translations';

/** A paid request. The row is written before the first call, and holds all that a retry needs. */
export const jobs = sqliteTable(
  'jobs',
  {
    id: text().primaryKey(),
    kind: text().$type<JobKind>().notNull(),
    documentId: text()
      .notNull()
      .references(() => documents.id, { onDelete: 'cascade' }),
    translationId: text().references(() => translations.id, { onDelete: 'cascade' }),
    phase: text().$type<JobPhase>().notNull().default('submitting'),
    attempt: integer().notNull().default(1),
    /** The estimate that the user accepted. */
    maxOpsCharged: integer().notNull(),
    opsCharged: integer().notNull().default(0),
    itemCount: integer().notNull(),
    /** The blocks or pages whose results are not stored yet. */
    missingItemIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    chunkStatuses: text({ mode: 'json' }).$type<ChunkStatus[]>().notNull().default([]),
    /** Why the attempt ended without every result. */
    failureCode: text().$type<JobFailureCode>(),
    /** Why the server refused the attempt. */
    refusal: text({ mode: 'json' }).$type<{ code: ErrorCode; values: ErrorValues }>(),
    /** Why an unsettled job cannot advance at present. */
    stallCode: text().$type<ErrorCode>(),
    createdAt: text().notNull(),
    /** Its type belongs to the job's handler. */
    request: text({ mode: 'json' }).notNull(),
  },
  (table) => [
    index('jobs_document').on(table.documentId),
    index('jobs_translation').on(table.translationId),
  ],
);

export type JobRecord<Request = unknown> = typeof jobs.$inferSelect & { request: Request };
export type NewJob = typeof jobs.$inferInsert;
