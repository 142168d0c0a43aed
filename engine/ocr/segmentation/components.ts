import { getBoxHeight, getBoxWidth, type Box } from '../../../src/domain/geometry';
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

/** Union-find over the runs. Returns, for each run, the index of its component's first run. */
function labelRuns(runs: Run[]): Int32Array {
  const parents = Int32Array.from(runs.keys());
  function findRoot(start: number): number {
    let index = start;
    while (parents[index] !== index) index = parents[index] = parents[parents[index]];
    return index;
  }

  let firstAbove = 0;
  runs.forEach(({ y, left, right }, index) => {
    while (
      runs[firstAbove].y < y - 1 ||
      (runs[firstAbove].y < y && runs[firstAbove].right < left)
    ) {
      firstAbove++;
    }
    for (let above = firstAbove; runs[above].y < y && runs[above].left <= right; above++) {
      const [root, otherRoot] = [findRoot(index), findRoot(above)];
      parents[Math.max(root, otherRoot)] = Math.min(root, otherRoot);
    }
  });
  return parents.map((_, index) => findRoot(index));
}

/** `runs` must be ordered by row and then by column. */
export function groupRuns(runs: Run[]): Component[] {
  const labels = labelRuns(runs);
  const components = new Map<number, Component>();
  runs.forEach((run, index) => {
    let component = components.get(labels[index]);
    if (!component) {
      component = { bbox: [run.left, run.y, run.right, run.y], area: 0, runs: [] };
      components.set(labels[index], component);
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

/** Returns the height of a typical letter. The weights keep dots and pictures from deciding. */
export function estimateTextHeight(components: Component[]): number {
  const candidates = components.filter(({ bbox }) => getBoxHeight(bbox) >= MIN_TEXT_HEIGHT_PIXELS);
  return getWeightedQuantile(
    candidates,
    0.5,
    ({ bbox }) => getBoxHeight(bbox),
    ({ area }) => Math.min(Math.sqrt(area), 30),
  );
}
