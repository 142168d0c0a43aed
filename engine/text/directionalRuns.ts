import { findIsolatedRanges } from '../../src/domain/bidiIsolation';
import type { Direction } from '../../src/domain/languages';

export type DirectionalRun<Run> = Run & { direction: Direction };

/** Splits the `runs` of one paragraph where the direction changes. Empty runs are kept. */
export function splitRunsByDirection<Run extends { text: string }>(
  runs: Run[],
  paragraphDirection: Direction,
): DirectionalRun<Run>[] {
  const ranges = findIsolatedRanges(runs.map((run) => run.text).join(''), paragraphDirection);
  const directionalRuns: DirectionalRun<Run>[] = [];
  let rangeIndex = 0;
  let runStart = 0;
  for (const run of runs) {
    const runEnd = runStart + run.text.length;
    let offset = runStart;
    do {
      while (ranges[rangeIndex]?.end <= offset) rangeIndex++;
      const range = ranges.at(rangeIndex);
      const isInRange = range !== undefined && range.start <= offset;
      const end = Math.min(runEnd, (isInRange ? range.end : range?.start) ?? runEnd);
      const text = run.text.slice(offset - runStart, end - runStart);
      directionalRuns.push({
        ...run,
        text,
        direction: isInRange ? range.direction : paragraphDirection,
      });
      offset = end;
    } while (offset < runEnd);
    runStart = runEnd;
  }
  return directionalRuns;
}
