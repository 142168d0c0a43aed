import type { DrawnLine } from '../../../src/domain/engine/pdfWriterApi';
import { mergeBoxes, type Box } from '../../../src/domain/geometry';
import { getLineRuns } from '../../typesetting/lineRuns';
import type { TextCluster } from '../../typesetting/typesetter';
import { transformBox, type Matrix } from '../read/matrix';
import type { PositionedLine } from './positionLines';
import { NOMINAL_ASCENT_EM, NOMINAL_DESCENT_EM } from './textFrame';

function measureClusters({ line, left, baseline }: PositionedLine): Map<TextCluster, Box> {
  const top = baseline - NOMINAL_ASCENT_EM * line.fontSize;
  const bottom = baseline + NOMINAL_DESCENT_EM * line.fontSize;
  const boxes = new Map<TextCluster, Box>();
  let x = left + line.x;
  for (const cluster of getLineRuns(line).flatMap((run) => run.clusters)) {
    const width = cluster.advance * line.fontSize + (cluster.isSpace ? line.wordSpacing : 0);
    boxes.set(cluster, [x, top, x + width, bottom]);
    x += width;
  }
  return boxes;
}

function splitIntoWords(clusters: TextCluster[]): TextCluster[][] {
  const words: TextCluster[][] = [[]];
  for (const cluster of clusters) {
    if (!cluster.isSpace) words[words.length - 1].push(cluster);
    if (cluster.isSpace || cluster.breakAfter !== 'never') words.push([]);
  }
  return words.filter((word) => word.length > 0);
}

/** Returns the display boxes of the words of `text` that `lines` show. */
export function locateWords(
  text: string,
  lines: PositionedLine[],
  frameToDisplay: Matrix,
): DrawnLine[] {
  let end = 0;
  return lines.map((positionedLine) => {
    const boxes = measureClusters(positionedLine);
    const words = splitIntoWords(positionedLine.line.clusters).flatMap((clusters) => {
      const word = clusters.map((cluster) => cluster.glyphs.text).join('');
      const start = text.indexOf(word, end);
      // The typesetter drops characters such as soft hyphens, so a word can differ from `text`.
      if (start < 0) return [];
      end = start + word.length;
      const frameBox = mergeBoxes(clusters.map((cluster) => boxes.get(cluster)!));
      return [{ start, end, bbox: transformBox(frameToDisplay, frameBox) }];
    });
    return { words };
  });
}
