import type { CallContext } from '../runtime';

/** Returns a context whose progress from 0 to 1 is that of `context` from `start` to `end`. */
export function scaleProgress(context: CallContext, start: number, end: number): CallContext {
  return { reportProgress: (fraction) => context.reportProgress(start + (end - start) * fraction) };
}
