/** One step makes one call and stores its outcome. Each call is idempotent, so any step can be repeated. */
import type { JobResponse } from '../../api/apiClient';
import { hasErrorCode, toAppError } from '../../domain/errors';
import { findJob, updateJob } from '../../storage/jobRepository';
import type { JobRecord, NewJob } from '../../storage/schema/jobs';
import type { WorkflowContext } from '../context';
import { isConnectionError } from '../credits/syncCredits';
import type { JobHandler } from './jobHandler';

/**
 * Applies the changes that `getChanges` derives from the stored job, which the user may have
 * cancelled during a call. Returns null if the job was deleted.
 */
export function changeJob<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  jobId: string,
  getChanges: (job: JobRecord) => Partial<NewJob>,
): Promise<JobRecord<Request> | null> {
  return context.database.write(async (session) => {
    const storedJob = await findJob(session, jobId);
    if (!storedJob) return null;
    const changes = getChanges(storedJob);
    const job = { ...storedJob, ...changes } as JobRecord<Request>;
    if (Object.keys(changes).length === 0) return job;
    await updateJob(session, jobId, changes);
    await handler.onChange?.(session, job);
    return job;
  });
}

async function storeResponse<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  job: JobRecord<Request>,
  response: JobResponse,
): Promise<JobRecord<Request> | null> {
  const chunkStatuses = response.chunks.map((chunk) => chunk.status);
  const isRunning = response.status === 'running';
  const isUnchanged =
    job.phase === 'polling' && String(chunkStatuses) === String(job.chunkStatuses);
  if (isRunning && isUnchanged && !job.stallCode) return job;

  const storedIds = new Set(await handler.storeResults(context, job, response));
  return changeJob(context, handler, job.id, (current) => ({
    phase: isRunning && current.phase !== 'acknowledging' ? 'polling' : 'acknowledging',
    missingItemIds: current.missingItemIds.filter((id) => !storedIds.has(id)),
    failureCode: current.failureCode ?? response.failureCode,
    opsCharged: response.opsCharged,
    chunkStatuses,
    stallCode: null,
  }));
}

async function submitAttempt<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  job: JobRecord<Request>,
): Promise<JobRecord<Request> | null> {
  let response: JobResponse;
  try {
    response = await handler.submit(context, job);
  } catch (error) {
    if (isConnectionError(error)) throw error;
    // An earlier post of this attempt may have been accepted, so a refusal is acknowledged too.
    const { code, values } = toAppError(error);
    const refusal = { code, values };
    return changeJob(context, handler, job.id, () => ({
      phase: 'acknowledging',
      refusal,
      stallCode: null,
    }));
  }
  return storeResponse(context, handler, job, response);
}

/** A server that does not know the job has charged nothing for it. */
function ignoreUnknownJob(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}

async function pollAttempt<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  job: JobRecord<Request>,
): Promise<JobRecord<Request> | null> {
  const response = await context.api.getJob(job.id).catch(ignoreUnknownJob);
  if (response) return storeResponse(context, handler, job, response);
  const changes = { phase: 'acknowledging', failureCode: 'interrupted' } as const;
  return changeJob(context, handler, job.id, () => changes);
}

/** Returns the net charge, or null if the server does not know the job. */
export async function acknowledgeAttempt(
  context: WorkflowContext,
  job: JobRecord,
): Promise<number | null> {
  const response = await context.api.acknowledgeJob(job.id, job.attempt).catch(ignoreUnknownJob);
  return response?.opsCharged ?? null;
}

/** Makes the call that the job's phase asks for. Returns null if the job was deleted meanwhile. */
export async function advanceJob<Request>(
  context: WorkflowContext,
  handler: JobHandler<Request>,
  job: JobRecord<Request>,
): Promise<JobRecord<Request> | null> {
  if (job.phase === 'submitting') return submitAttempt(context, handler, job);
  if (job.phase === 'polling') return pollAttempt(context, handler, job);
  const opsCharged = (await acknowledgeAttempt(context, job)) ?? 0;
  return changeJob(context, handler, job.id, () => ({
    phase: 'settled',
    opsCharged,
    stallCode: null,
  }));
}
