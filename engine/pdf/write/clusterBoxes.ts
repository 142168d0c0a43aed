import { intersectsBox, mergeBoxes, padBox, type Box } from '../../../src/domain/geometry';
import { groupBy } from '../../layout/collections';

const MAX_EXACT_BOX_COUNT = 2000;
const GRID_CELL_POINTS = 16;

/** Bounds the quadratic cost of clustering for maps and scatter plots with thousands of shapes. */
function mergeByGridCell(boxes: Box[]): Box[] {
  const getCell = (box: Box): string =>
    box.map((edge) => Math.round(edge / GRID_CELL_POINTS)).join();
  return [...groupBy(boxes, getCell).values()].map(mergeBoxes);
}

/** Merges boxes that come within `getTolerance` of each other, until none do. */
export function clusterBoxes(boxes: Box[], getTolerance: (box: Box) => number): Box[] {
  let clusters: Box[] = [];
  for (const box of boxes.length > MAX_EXACT_BOX_COUNT ? mergeByGridCell(boxes) : boxes) {
    const tolerance = getTolerance(box);
    let merged = box;
    for (;;) {
      const searchBox = padBox(merged, tolerance);
      const touched = clusters.filter((cluster) => intersectsBox(cluster, searchBox));
      if (touched.length === 0) break;
      clusters = clusters.filter((cluster) => !intersectsBox(cluster, searchBox));
      merged = mergeBoxes([merged, ...touched]);
    }
    clusters.push(merged);
  }
  return clusters;
}
