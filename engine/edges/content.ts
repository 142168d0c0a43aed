import type { Point, Quad } from '../../src/domain/geometry';
import type { Plane } from './planes';

const CELL_PIXELS = 8;
/** A pixel this much darker than the paper around it is ink. */
const MIN_INK_CONTRAST = 0.1;
const MIN_INK_PIXEL_COUNT = 5;
/** Once text is removed, paper varies within a cell by less than this fraction. */
const MAX_PAPER_VARIATION = 0.22;
/** Marks outside a page are text only on a ground this bright, relative to the page. */
const MIN_PAPER_LEVEL = 0.85;

export interface Cell {
  center: Point;
  level: number;
  /** Paper, with or without text, as opposed to a pattern or an outline. */
  isSmooth: boolean;
  hasText: boolean;
}

export interface Content {
  smoothShare: number;
  textCellCount: number;
  /** The share of all text in the image that the quadrilateral leaves out. */
  excludedTextShare: number;
}

function describeCell(whiteness: Plane, paper: Plane, left: number, top: number): Cell {
  let [darkest, brightest, inkPixelCount] = [Infinity, 0, 0];
  for (let y = top; y < top + CELL_PIXELS; y++) {
    for (let x = left; x < left + CELL_PIXELS; x++) {
      const level = paper.values[y * paper.width + x];
      darkest = Math.min(darkest, level);
      brightest = Math.max(brightest, level);
      if (whiteness.values[y * paper.width + x] < level * (1 - MIN_INK_CONTRAST)) inkPixelCount++;
    }
  }
  const isSmooth = darkest > brightest * (1 - MAX_PAPER_VARIATION);
  return {
    center: [left + CELL_PIXELS / 2, top + CELL_PIXELS / 2],
    level: darkest,
    isSmooth,
    hasText: isSmooth && inkPixelCount >= MIN_INK_PIXEL_COUNT,
  };
}

/** `paper` is `whiteness` with its text removed. */
export function describeCells(whiteness: Plane, paper: Plane): Cell[] {
  const cells: Cell[] = [];
  for (let top = 0; top + CELL_PIXELS <= paper.height; top += CELL_PIXELS) {
    for (let left = 0; left + CELL_PIXELS <= paper.width; left += CELL_PIXELS) {
      cells.push(describeCell(whiteness, paper, left, top));
    }
  }

  return cells;
}

function isInsideQuad(quad: Quad, point: Point): boolean {
  for (let index = 0; index < 4; index++) {
    const [from, to] = [quad[index], quad[(index + 1) % 4]];
    if ((to[0] - from[0]) * (point[1] - from[1]) < (to[1] - from[1]) * (point[0] - from[0])) {
      return false;
    }
  }
  return true;
}

export function measureContent(cells: Cell[], quad: Quad): Content {
  const inside = cells.filter((cell) => isInsideQuad(quad, cell.center));
  const textCellCount = inside.filter((cell) => cell.hasText).length;
  const levels = Float32Array.from(inside, (cell) => cell.level).sort();
  const minLevel = MIN_PAPER_LEVEL * levels[levels.length >> 1];
  const excludedCount = cells.filter(
    (cell) => cell.hasText && cell.level >= minLevel && !isInsideQuad(quad, cell.center),
  ).length;
  return {
    smoothShare: inside.filter((cell) => cell.isSmooth).length / Math.max(1, inside.length),
    textCellCount,
    excludedTextShare: excludedCount / Math.max(1, excludedCount + textCellCount),
  };
}
