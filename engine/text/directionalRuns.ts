import type { Direction } from '../../src/domain/languages';
import { splitByDirection } from '../office/text/directionRuns';

/**
 * Splits the `runs` of one paragraph where the direction changes, and adds the direction marks that
 * keep values such as phone numbers in order. Runs without text are kept.
 */
export function splitRunsByDirection<Run extends { text: string }>(
  runs: Run[],
  direction: Direction,
): (Run & { direction: Direction })[] {
  const partsByRun = splitByDirection(
    runs.map((run) => run.text),
    direction,
  );
  return runs.flatMap((run, index) =>
    run.text ? partsByRun[index].map((part) => ({ ...run, ...part })) : [{ ...run, direction }],
  );
}
