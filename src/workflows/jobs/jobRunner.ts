/** Drives a stored job to its settlement. All state is in the database, so it survives a restart. */
import { AppError, hasErrorCode, toAppError } from '../../domain/errors';
import { findJob, listUnsettledJobIds } from '../../storage/jobRepository';
import type { JobRecord, NewJob } from '../../storage/schema/jobs';
import type { WorkflowContext } from '../context';
import { ignoreConnectionError, refreshCredits } from '../credits/syncCredits';
import type { JobHandler } from './jobHandler';
import { acknowledgeAttempt, advanceJob, changeJob } from './jobSteps';
import { scheduleRetry } from './scheduleRetry';

const POLL_INTERVAL_MS = 500;
/** The delays before a failed call is repeated. After the last one, the job is shown as partial. */
const RECONNECT_DELAYS_MS = [1000, 2000];

const runsByContext = new WeakMap<WorkflowContext, Map<string, Promise<JobRecord | null>>>();

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function stallJob<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  jobId: string,
  error: unknown,
): Promise<JobRecord<Request> | null> {
  scheduleRetry(context, jobId, () => runJob(context, handler, jobId));
  const stallCode = toAppError(error).code;
  if (stallCode === 'unexpected') console.error(error);
  return changeJob(context, handler, jobId, (job) =>
    job.stallCode === stallCode ? {} : { stallCode },
  );
}

async function driveJob<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  jobId: string,
): Promise<JobRecord<Request> | null> {
  let lastJob: JobRecord<Request> | null = null;
  let failureCount = 0;
  for (;;) {
    const job = (await context.database.read((session) =>
      findJob(session, jobId),
    )) as JobRecord<Request> | null;
    if (!job) {
      // The document was deleted. If this call fails, the server refunds when the results expire.
      if (lastJob) await acknowledgeAttempt(context, lastJob).catch(ignoreConnectionError);
      return null;
    }
    if (job.phase === 'settled') return job;
    lastJob = job;
    try {
      const advancedJob = await advanceJob(context, handler, job);
      failureCount = 0;
      if (advancedJob?.phase === 'settled') return advancedJob;
      if (advancedJob?.phase !== 'polling') continue;
      // Shows the reservation in the balance.
      if (job.phase === 'submitting') await refreshCredits(context);
      await sleep(POLL_INTERVAL_MS);
    } catch (error) {
      const isTransient =
        hasErrorCode(error, 'server_unavailable', 'rate_limited') && !job.stallCode;
      if (isTransient && failureCount < RECONNECT_DELAYS_MS.length) {
        await sleep(RECONNECT_DELAYS_MS[failureCount++]);
        continue;
      }
      const stalledJob = await stallJob(context, handler, jobId, error);
      if (stalledJob) return stalledJob;
    }
  }
}

/**
 * Resolves with the job once it is settled or cannot advance, or with null if it was deleted. A
 * job that cannot advance continues later by itself. Concurrent calls share one run.
 */
export function runJob<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  jobId: string,
): Promise<JobRecord | null> {
  const runs = runsByContext.get(context) ?? new Map<string, Promise<JobRecord | null>>();
  runsByContext.set(context, runs);
  const run =
    runs.get(jobId) ??
    driveJob(context, handler, jobId)
      .finally(() => runs.delete(jobId))
      .then(async (job) => {
        if (!job?.stallCode) await refreshCredits(context);
        return job;
      });
  runs.set(jobId, run);
  return run;
}

export async function resumeJobs<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
): Promise<void> {
  const jobIds = await context.database.read((session) =>
    listUnsettledJobIds(session, handler.kind),
  );
  await Promise.all(jobIds.map((jobId) => runJob(context, handler, jobId)));
}

/** Stops the job. Results that are already stored stay, and the rest is refunded. */
export async function cancelJob<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  jobId: string,
): Promise<JobRecord | null> {
  await changeJob(context, handler, jobId, ({ phase }) =>
    phase === 'submitting' || phase === 'polling'
      ? { phase: 'acknowledging', failureCode: 'cancelled' }
      : {},
  );
  return runJob(context, handler, jobId);
}

/** Returns the changes that start a new attempt of a settled job. */
export function getNextAttempt({ attempt }: JobRecord): Partial<NewJob> {
  return {
    phase: 'submitting',
    attempt: attempt + 1,
    chunkStatuses: [],
    failureCode: null,
    refusal: null,
  };
}

/** Settles the current attempt, then runs the items that are still missing as a new one. */
export async function retryJob<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  jobId: string,
): Promise<JobRecord | null> {
  const job = await runJob(context, handler, jobId);
  if (job?.phase !== 'settled' || job.missingItemIds.length === 0) return job;
  const neededItemIds = await context.database.read(async (session) =>
    handler.listNeededItemIds?.(session, job as JobRecord<Request>),
  );
  const missingItemIds = neededItemIds ?? job.missingItemIds;
  const changes = { ...(missingItemIds.length > 0 && getNextAttempt(job)), missingItemIds };
  // A second tap finds the attempt already raised.
  await changeJob(context, handler, jobId, ({ attempt }) =>
    attempt === job.attempt ? changes : {},
  );
  return runJob(context, handler, jobId);
}

/** Throws the reason why `job`, the result of a run, lacks results. */
export function assertJobDone(job: JobRecord | null): void {
  if (job?.missingItemIds.length === 0) return;
  if (!job) throw new AppError('not_found', 'The job was deleted during its run');
  const message = `jobId=${job.id} misses ${job.missingItemIds.length} of ${job.itemCount} results`;
  if (job.refusal) throw new AppError(job.refusal.code, message, job.refusal.values);
  if (job.failureCode === 'cancelled' || job.failureCode === 'conversion_failed') {
    throw new AppError(job.failureCode, message);
  }
  throw new AppError(job.stallCode ?? 'server_unavailable', message);
}
