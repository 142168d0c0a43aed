import { and, desc, eq, ne, sql } from 'drizzle-orm';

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

export async function insertJob(session: Session, job: NewJob): Promise<void> {
  await session.insert(jobs).values(job);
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
