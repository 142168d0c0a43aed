import { and, desc, eq, inArray, ne, sql } from 'drizzle-orm';

import type { JobKind } from '../domain/jobs';
import type { Session } from './database';
import { jobs, type JobRecord, type NewJob } from './schema/jobs';

export async function findJob(session: Session, jobId: string): Promise<JobRecord | null> {
  const [job] = await session.select().from(jobs).where(eq(jobs.id, jobId));
  return job ?? null;
}

/** With `translationId`, only that translation's jobs are considered. */
export async function findLatestJob(
  session: Session,
  kind: JobKind,
  documentId: string,
  translationId?: string,
): Promise<JobRecord | null> {
  const hasTranslation = translationId ? eq(jobs.translationId, translationId) : undefined;
  const [job] = await session
    .select()
    .from(jobs)
    .where(and(eq(jobs.kind, kind), eq(jobs.documentId, documentId), hasTranslation))
    .orderBy(desc(sql`rowid`))
    .limit(1);
  return job ?? null;
}

export async function listUnsettledJobIds(session: Session, kind: JobKind): Promise<string[]> {
  const rows = await session
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(eq(jobs.kind, kind), ne(jobs.phase, 'settled')));
  return rows.map((row) => row.id);
}

/**
 * Stores `job` and returns its id. If an equal request still runs, after a double tap or a
 * lost connection, returns the id of that job instead, since both would be charged.
 */
export async function insertUniqueJob(
  session: Session,
  job: Omit<NewJob, 'itemCount' | 'createdAt'>,
): Promise<string> {
  const [equalJob] = await session
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(
        eq(jobs.documentId, job.documentId),
        inArray(jobs.phase, ['submitting', 'polling']),
        eq(jobs.request, job.request),
      ),
    );
  if (equalJob) return equalJob.id;
  const itemCount = job.missingItemIds.length;
  await session.insert(jobs).values({ ...job, itemCount, createdAt: new Date().toISOString() });
  return job.id;
}

export async function updateJob(
  session: Session,
  jobId: string,
  changes: Partial<NewJob>,
): Promise<void> {
  await session.update(jobs).set(changes).where(eq(jobs.id, jobId));
}

export async function sumTranslationCharges(
  session: Session,
  translationId: string,
): Promise<number> {
  const rows = await session
    .select({ opsCharged: jobs.opsCharged })
    .from(jobs)
    .where(eq(jobs.translationId, translationId));
  return rows.reduce((sum, row) => sum + row.opsCharged, 0);
}
