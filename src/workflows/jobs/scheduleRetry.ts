import type { WorkflowContext } from '../context';

const RETRY_DELAY_MS = 10_000;

const timersByContext = new WeakMap<WorkflowContext, Map<string, ReturnType<typeof setTimeout>>>();

/**
 * Runs `task` after a delay, replacing the task that was scheduled under `key`. No event reports
 * that the server is reachable again. An offline phone needs no timer: `resumeWork` runs when it reconnects.
 */
export function scheduleRetry(
  context: WorkflowContext,
  key: string,
  task: () => Promise<unknown>,
): void {
  if (!context.network.isOnline()) return;
  const timers = timersByContext.get(context) ?? new Map();
  timersByContext.set(context, timers);
  clearTimeout(timers.get(key));
  timers.set(
    key,
    setTimeout(() => task().catch(console.error), RETRY_DELAY_MS),
  );
}
