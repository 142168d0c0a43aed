import { reorderByLevel } from './bidiLevels';
import type { TextLine } from './lineLayout';
import type { TextCluster, TextFace } from './typesetter';

/** A stretch of a line with one face and direction. Lengths are in points. */
export interface LineRun {
  /** From left to right. */
  clusters: TextCluster[];
  face: TextFace;
  level: number;
  /** From the left edge of the available width. */
  x: number;
  width: number;
}

/** Returns the runs of `line` from left to right. */
export function getLineRuns(line: TextLine): LineRun[] {
  const runs: LineRun[] = [];
  let x = line.x;
  for (const cluster of reorderByLevel(line.clusters)) {
    const { face, level } = cluster;
    let run = runs.at(-1);
    if (run?.face !== face || run.level !== level) {
      run = { clusters: [], face, level, x, width: 0 };
      runs.push(run);
    }
    const width = cluster.advance * line.fontSize + (cluster.isSpace ? line.wordSpacing : 0);
    run.clusters.push(cluster);
    run.width += width;
    x += width;
  }
  return runs;
}
