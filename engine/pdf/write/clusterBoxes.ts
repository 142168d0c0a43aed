import { intersectsBox, mergeBoxes, padBox, type Box } from '../../../src/domain/geometry';

/** Merges boxes that come within `getReach` of each other, until none do. */
export function clusterBoxes(boxes: Box[], getReach: (box: Box) => number): Box[] {
  let clusters: Box[] = [];
  for (const box of boxes) {
    const reach = getReach(box);
    let merged = box;
    for (;;) {
      const reachBox = padBox(merged, reach);
      const touched = clusters.filter((cluster) => intersectsBox(cluster, reachBox));
      if (touched.length === 0) break;
      clusters = clusters.filter((cluster) => !intersectsBox(cluster, reachBox));
      merged = mergeBoxes([merged, ...touched]);
    }
    clusters.push(merged);
  }
  return clusters;
}
