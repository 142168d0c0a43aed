import { desc, eq, getTableColumns } from 'drizzle-orm';

import {
  expireCachedPlan,
  INITIAL_CREDIT_STATE,
  type CreditState,
  type LedgerEntry,
} from '../domain/credits';
import type { JobKind } from '../domain/jobs';
import { splitIntoBatches } from './batches';
import type { Session } from './database';
import { creditCache, ledgerEntries } from './schema/credits';
import { documents } from './schema/documents';
import { jobs } from './schema/jobs';

/** The job and the document are null for a grant, and once the document is deleted. */
export interface HistoryEntry extends LedgerEntry {
  jobKind: JobKind | null;
  documentTitle: string | null;
}

export async function getCreditState(session: Session): Promise<CreditState> {
  const [row] = await session.select().from(creditCache);
  return row ? expireCachedPlan(row.state, row.syncedAt, new Date()) : INITIAL_CREDIT_STATE;
}

export async function saveCreditState(session: Session, state: CreditState): Promise<void> {
  const values = { state, syncedAt: new Date().toISOString() };
  await session
    .insert(creditCache)
    .values({ id: 1, ...values })
    .onConflictDoUpdate({ target: creditCache.id, set: values });
}

/** Returns the newest entry first. */
export function listHistory(session: Session): Promise<HistoryEntry[]> {
  return session
    .select({
      ...getTableColumns(ledgerEntries),
      jobKind: jobs.kind,
      documentTitle: documents.title,
    })
    .from(ledgerEntries)
    .leftJoin(jobs, eq(jobs.id, ledgerEntries.jobId))
    .leftJoin(documents, eq(documents.id, jobs.documentId))
    .orderBy(desc(ledgerEntries.id));
}

export async function replaceLedger(session: Session, entries: LedgerEntry[]): Promise<void> {
  await session.delete(ledgerEntries);
  for (const batch of splitIntoBatches(entries)) await session.insert(ledgerEntries).values(batch);
}
