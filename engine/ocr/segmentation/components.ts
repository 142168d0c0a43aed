import { getBoxHeight, getBoxWidth, type Box } from '../../../src/domain/geometry';
import { UnionFind } from '../../layout/collections';
import type { GrayImage } from './grayImage';
import { getWeightedQuantile } from './statistics';

/** Consecutive ink pixels of row `y`; `right` is exclusive. */
export interface Run {
  y: number;
  left: number;
  right: number;
}

/** An 8-connected piece of ink: a letter, a joined group of letters, a dot or a drawing. */
export interface Component {
  bbox: Box;
  area: number;
  runs: Run[];
}

const MIN_COMPONENT_AREA_PIXELS = 4;
const MIN_TEXT_HEIGHT_PIXELS = 5;
/** Limits the weight of a picture to that of a large letter. */
const MAX_HEIGHT_WEIGHT = 30;

/** Returns the runs of pixels at or below `threshold`, ordered by row and then by column. */
export function findRuns({ data, width, height }: GrayImage, threshold: number): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    const rowOffset = y * width;
    for (let x = 0; x < width; x++) {
      if (data[rowOffset + x] > threshold) continue;
      const left = x;
      while (x < width && data[rowOffset + x] <= threshold) x++;
      runs.push({ y, left, right: x });
    }
  }
  return runs;
}

/** Returns the sets of run indexes that are 8-connected. */
function connectRuns(runs: Run[]): UnionFind {
  const sets = new UnionFind(runs.length);
  let firstAbove = 0;
  runs.forEach(({ y, left, right }, index) => {
    while (
      runs[firstAbove].y < y - 1 ||
      (runs[firstAbove].y < y && runs[firstAbove].right < left)
    ) {
      firstAbove++;
    }
    for (let above = firstAbove; runs[above].y < y && runs[above].left <= right; above++) {
      sets.mergeSets(above, index);
    }
  });
  return sets;
}

/** `runs` must be ordered by row and then by column. */
export function groupRuns(runs: Run[]): Component[] {
  const sets = connectRuns(runs);
  const components = new Map<number, Component>();
  runs.forEach((run, index) => {
    const root = sets.findRoot(index);
    let component = components.get(root);
    if (!component) {
      component = { bbox: [run.left, run.y, run.right, run.y], area: 0, runs: [] };
      components.set(root, component);
    }
    component.runs.push(run);
    component.area += run.right - run.left;
    component.bbox[0] = Math.min(component.bbox[0], run.left);
    component.bbox[2] = Math.max(component.bbox[2], run.right);
    component.bbox[3] = run.y + 1;
  });
  return [...components.values()];
}

export function findComponents(image: GrayImage, threshold: number): Component[] {
  return groupRuns(findRuns(image, threshold)).filter(
    ({ area }) => area >= MIN_COMPONENT_AREA_PIXELS,
  );
}

export function getDensity({ area, bbox }: Component): number {
  return area / (getBoxWidth(bbox) * getBoxHeight(bbox));
}

/** Returns the height of a typical letter. Dots have a low weight. */
export function estimateTextHeight(components: Component[]): number {
  const candidates = components.filter(({ bbox }) => getBoxHeight(bbox) >= MIN_TEXT_HEIGHT_PIXELS);
  return getWeightedQuantile(
    candidates,
    0.5,
    ({ bbox }) => getBoxHeight(bbox),
    ({ area }) => Math.min(Math.sqrt(area), MAX_HEIGHT_WEIGHT),
  );
}
