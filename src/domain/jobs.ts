import type { ErrorCode } from './errors';

export type JobKind = 'translation' | 'retranslation' | 'ocr' | 'conversion';

/** The call that a job has to make next. A `settled` job's charge is final. */
export type JobPhase = 'submitting' | 'polling' | 'acknowledging' | 'settled';

export type ChunkStatus = 'pending' | 'done' | 'failed';

export type JobFailureCode =
  | 'model_unavailable'
  | 'invalid_model_output'
  | 'conversion_failed'
  | 'interrupted'
  | 'cancelled'
  | 'results_expired';

type JobStatus = 'running' | 'done' | 'partial';

interface JobProgress {
  phase: JobPhase;
  stallCode: ErrorCode | null;
  missingItemIds: string[];
  chunkStatuses: ChunkStatus[];
}

export function getJobStatus(job: JobProgress): JobStatus {
  if (job.missingItemIds.length === 0) return 'done';
  return job.phase === 'settled' || job.stallCode ? 'partial' : 'running';
}

/** Returns true if the server may still hold operations for work that the app has not received. */
export function isRefundPending(job: JobProgress): boolean {
  return getJobStatus(job) === 'partial' && job.phase !== 'settled';
}

export function getProgressPercent({ chunkStatuses }: JobProgress): number {
  const finishedCount = chunkStatuses.filter((status) => status !== 'pending').length;
  return Math.round((100 * finishedCount) / Math.max(1, chunkStatuses.length));
}
