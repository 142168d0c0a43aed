import type { JobResponse } from '../../api/apiClient';
import type { JobKind } from '../../domain/jobs';
import type { Session } from '../../storage/database';
import type { JobRecord } from '../../storage/schema/jobs';
import type { WorkflowContext } from '../context';

/** What one kind of job adds to the protocol that `jobRunner` drives. */
export interface JobHandler<Request> {
  kind: JobKind;
  /** Posts the current attempt. Every attempt must send the same content. */
  submit(context: WorkflowContext, job: JobRecord<Request>): Promise<JobResponse>;
  /**
   * Stores the results in `response` that the job still misses, and returns their ids. After a
   * crash it can be called again with the same results.
   */
  storeResults(
    context: WorkflowContext,
    job: JobRecord<Request>,
    response: JobResponse,
  ): Promise<string[]>;
  /** Returns the missing items that a retry should still pay for. The default is all of them. */
  listNeededItemIds?(session: Session, job: JobRecord<Request>): Promise<string[]>;
  /** Runs in the transaction of each change to the job. */
  onChange?(session: Session, job: JobRecord<Request>): Promise<void>;
}

export function getSubmissionFields(job: JobRecord): {
  jobId: string;
  attempt: number;
  maxOpsCharged: number;
} {
  return { jobId: job.id, attempt: job.attempt, maxOpsCharged: job.maxOpsCharged };
}

/** Returns the results whose ids `job` still misses. */
export function selectMissingResults<Result extends { id: string }>(
  job: JobRecord,
  results: Result[],
): Result[] {
  const missingIds = new Set(job.missingItemIds);
  return results.filter((result) => missingIds.has(result.id));
}
