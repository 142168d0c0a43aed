import { Mutex } from 'async-mutex';

import type { CreditState, LedgerEntry } from '../../domain/credits';
import { hasErrorCode } from '../../domain/errors';
import { replaceLedger, saveCreditState } from '../../storage/creditRepository';
import type { WorkflowContext } from '../context';

/** Several months of heavy use. */
const MAX_HISTORY_LENGTH = 500;

/** Without it, a slow response could overwrite a newer balance. */
const creditMutex = new Mutex();

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_unavailable', 'server_unavailable');
}

/** For background work: being offline is a normal state, and the work is resumed later. */
export function ignoreConnectionError(error: unknown): void {
  if (!isConnectionError(error)) throw error;
}

export function updateCredits(
  context: WorkflowContext,
  requestState: () => Promise<CreditState>,
): Promise<CreditState> {
  return creditMutex.runExclusive(async () => {
    const state = await requestState();
    await context.database.write((session) => saveCreditState(session, state));
    return state;
  });
}

export function syncCredits(context: WorkflowContext): Promise<CreditState> {
  return updateCredits(context, () => context.api.syncCredits());
}

/** Never rejects: after a failure the cached state stays, and the caller's own work continues. */
export async function refreshCredits(context: WorkflowContext): Promise<void> {
  await syncCredits(context).catch((error) => {
    if (!isConnectionError(error) && !hasErrorCode(error, 'rate_limited')) console.error(error);
  });
}

export async function syncLedger(context: WorkflowContext): Promise<void> {
  const entries: LedgerEntry[] = [];
  let cursor: number | null = null;
  do {
    const page = await context.api.listLedger(cursor);
    entries.push(...page.entries);
    cursor = page.nextCursor;
  } while (cursor !== null && entries.length < MAX_HISTORY_LENGTH);
  await context.database.write((session) => replaceLedger(session, entries));
}
