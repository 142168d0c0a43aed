/** Panels are the shaded or framed areas that hold text; obstacles are graphics that hold none. */
import {
  containsPoint,
  getBoxArea,
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  intersectBoxes,
  intersectsBox,
  mergeBoxes,
  padBox,
  type Box,
} from '../../src/domain/geometry';
import { containsBox, getBounds, getOverlapY } from './boxes';
import { groupBy, sliceByRange, sortBy, splitBefore } from './collections';
import type { PageContext } from './pageContext';
import type { Flow } from './regions';
import type { Segment } from './segment';

const TOUCH_DISTANCE_POINTS = 1;
const MAX_PANEL_PADDING_EM = 1.5;
const MAX_HIGHLIGHT_OVERHANG_EM = 0.5;
const MAX_HIGHLIGHT_HEIGHT_EM = 2;
const OBSTACLE_CLEARANCE_POINTS = 3;

/** Word processors shade a paragraph line by line. */
function mergeStackedFills(fills: Box[]): Box[] {
  const stacks = groupBy(fills, (fill) => `${Math.round(fill[0])},${Math.round(fill[2])}`);
  return [...stacks.values()].flatMap((stack) =>
    splitBefore(
      sortBy(stack, (fill) => fill[1]),
      (fill, previous) => fill[1] - previous[3] > TOUCH_DISTANCE_POINTS,
    ).map(mergeBoxes),
  );
}

export function classifyAreas(
  segments: Segment[],
  { fills, frames, graphics }: Record<'fills' | 'frames' | 'graphics', Box[]>,
): Pick<PageContext, 'panels' | 'obstacles'> {
  const sorted = sortBy(segments, (segment) => segment.baseline);
  const findText = (area: Box): Segment[] =>
    sliceByRange(sorted, (segment) => segment.baseline, [area[1], area[3]]).filter(({ box }) =>
      containsPoint(area, getBoxCenter(box)),
    );
  const isPanel = (area: Box): boolean => {
    const text = findText(area);
    if (text.length === 0) return false;
    const bounds = getBounds(text);
    const isHighlight =
      getBoxWidth(area) - getBoxWidth(bounds) < MAX_HIGHLIGHT_OVERHANG_EM * text[0].fontSize &&
      getBoxHeight(area) < MAX_HIGHLIGHT_HEIGHT_EM * text[0].fontSize;
    return !isHighlight && containsBox(padBox(area, TOUCH_DISTANCE_POINTS), bounds);
  };
  return {
    panels: sortBy(
      [...mergeStackedFills(fills), ...frames, ...graphics].filter(isPanel),
      getBoxArea,
    ),
    obstacles: graphics.filter((graphic) => findText(graphic).length === 0),
  };
}

function getPanelContainer(panel: Box, lines: Segment[], { container, tableRef }: Flow): Box {
  const text = getBounds(lines);
  const maxPadding = MAX_PANEL_PADDING_EM * lines[0].fontSize;
  const padding = Math.min(text[0] - panel[0], panel[2] - text[2], maxPadding);
  // Word shades the lines of a cell once more, so in a cell only the width of a panel counts.
  const [, top, , bottom] = tableRef ? container : panel;
  const inner: Box = [panel[0] + padding, top, panel[2] - padding, bottom];
  return mergeBoxes([intersectBoxes(inner, container), text]);
}

/** Splits `flow` where it enters or leaves a panel, and confines each part to its panel. */
export function splitAtPanels({ panels }: PageContext, flow: Flow): Flow[] {
  const lines = flow.lines.map((line) => ({
    line,
    panel: panels.find((panel) => containsPoint(panel, getBoxCenter(line.box))),
  }));
  return splitBefore(lines, (entry, previous) => entry.panel !== previous.panel).map(
    (run, index) => {
      const runLines = run.map((entry) => entry.line);
      const { panel } = run[0];
      return {
        ...flow,
        lines: runLines,
        container: panel ? getPanelContainer(panel, runLines, flow) : flow.container,
        isNextColumn: flow.isNextColumn && index === 0,
      };
    },
  );
}

/** Narrows `container` so that it excludes the obstacles that stand beside `text`. */
export function avoidObstacles({ obstacles }: PageContext, text: Box, container: Box): Box {
  let [left, , right] = container;
  for (const obstacle of obstacles) {
    if (getOverlapY(obstacle, text) <= 0 || intersectsBox(obstacle, padBox(text, -1))) continue;
    if (obstacle[0] > getBoxCenter(text)[0]) {
      right = Math.min(right, obstacle[0] - OBSTACLE_CLEARANCE_POINTS);
    } else {
      left = Math.max(left, obstacle[2] + OBSTACLE_CLEARANCE_POINTS);
    }
  }
  return mergeBoxes([[left, container[1], right, container[3]], text]);
}
