import type { Point, Quad } from '../../src/domain/geometry';
import { getDistance, mapQuad } from '../../src/domain/quads';
import type { Plane } from './planes';

const CELL_PIXELS = 8;
/** A pixel this much darker than the paper around it is ink. */
const MIN_INK_CONTRAST = 0.18;
const MIN_INK_PIXEL_COUNT = 5;
/** Once text is removed, paper varies within a cell by less than this fraction. */
const MAX_PAPER_VARIATION = 0.2;
/** Cells of one sheet differ in saturation by less than this. */
const MAX_SATURATION_DIFFERENCE = 0.12;
/** Marks outside a page are text only on a background this bright, relative to the page. */
const MIN_PAPER_LEVEL = 0.7;
/** With marks in more of its cells than this, the surround is a textured desk and not text. */
const MAX_SURROUND_TEXT_SHARE = 0.5;
const MEDIAN_SAMPLE_STRIDE = 7;

export interface Cell {
  center: Point;
  level: number;
  saturation: number;
  /** Paper, with or without text, as opposed to a pattern or an outline. */
  isSmooth: boolean;
  hasInk: boolean;
}

export interface Content {
  /** Median saturation, from 0 to 1. */
  saturation: number;
  /** The share of the quadrilateral that looks like one sheet of paper. */
  paperShare: number;
  textCellCount: number;
  /** The share of the text on such paper that the quadrilateral leaves out. */
  excludedTextShare: number;
}

interface CellPlanes {
  channels: Plane[];
  whiteness: Plane;
  /** `whiteness` with its text removed. */
  paper: Plane;
}

function describeCell({ channels, whiteness, paper }: CellPlanes, left: number, top: number): Cell {
  let darkest = paper.values[top * paper.width + left];
  let brightest = darkest;
  let inkPixelCount = 0;
  for (let y = top; y < top + CELL_PIXELS; y++) {
    const start = y * paper.width + left;
    for (let index = start; index < start + CELL_PIXELS; index++) {
      const level = paper.values[index];
      darkest = Math.min(darkest, level);
      brightest = Math.max(brightest, level);
      if (whiteness.values[index] < level * (1 - MIN_INK_CONTRAST)) inkPixelCount++;
    }
  }
  const center: Point = [left + CELL_PIXELS / 2, top + CELL_PIXELS / 2];
  const centerIndex = center[1] * paper.width + center[0];
  const strongestChannel = Math.max(1, ...channels.map(({ values }) => values[centerIndex]));
  return {
    center,
    level: darkest,
    saturation: 1 - whiteness.values[centerIndex] / strongestChannel,
    isSmooth: darkest > brightest * (1 - MAX_PAPER_VARIATION),
    hasInk: inkPixelCount >= MIN_INK_PIXEL_COUNT,
  };
}

export function describeCells(planes: CellPlanes): Cell[] {
  const cells: Cell[] = [];
  for (let top = 0; top + CELL_PIXELS <= planes.paper.height; top += CELL_PIXELS) {
    for (let left = 0; left + CELL_PIXELS <= planes.paper.width; left += CELL_PIXELS) {
      cells.push(describeCell(planes, left, top));
    }
  }
  return cells;
}

function isInsideQuad(quad: Quad, point: Point): boolean {
  for (let index = 0; index < 4; index++) {
    const from = quad[index];
    const to = quad[(index + 1) % 4];
    if ((to[0] - from[0]) * (point[1] - from[1]) < (to[1] - from[1]) * (point[0] - from[0])) {
      return false;
    }
  }
  return true;
}

/** Moves each corner `distance` further from the opposite one. */
function padQuad(quad: Quad, distance: number): Quad {
  return mapQuad(quad, ([x, y], index) => {
    const opposite = quad[(index + 2) % 4];
    const scale = distance / getDistance([x, y], opposite);
    return [x + (x - opposite[0]) * scale, y + (y - opposite[1]) * scale];
  });
}

function estimateMedian(cells: Cell[], property: 'level' | 'saturation'): number {
  const samples = cells
    .filter((_, index) => index % MEDIAN_SAMPLE_STRIDE === 0)
    .map((cell) => cell[property]);
  return new Float32Array(samples).sort()[samples.length >> 1];
}

function countInkCells(cells: Cell[]): number {
  return cells.reduce((count, cell) => count + Number(cell.hasInk), 0);
}

export function measureContent(cells: Cell[], quad: Quad): Content {
  const inside: Cell[] = [];
  const outside: Cell[] = [];
  for (const cell of cells) (isInsideQuad(quad, cell.center) ? inside : outside).push(cell);

  const saturation = estimateMedian(inside, 'saturation');
  const minLevel = MIN_PAPER_LEVEL * estimateMedian(inside, 'level');
  const isPaper = (cell: Cell): boolean =>
    cell.isSmooth && Math.abs(cell.saturation - saturation) < MAX_SATURATION_DIFFERENCE;
  const paperInside = inside.filter(isPaper);
  // The thin shadow along a page's edge looks like ink.
  const paddedQuad = padQuad(quad, CELL_PIXELS);
  const paperOutside = outside.filter(
    (cell) => isPaper(cell) && cell.level >= minLevel && !isInsideQuad(paddedQuad, cell.center),
  );
  const textCellCount = countInkCells(paperInside);
  const isSurroundTextured = countInkCells(outside) > MAX_SURROUND_TEXT_SHARE * outside.length;
  const excludedCount = isSurroundTextured ? 0 : countInkCells(paperOutside);
  return {
    saturation,
    paperShare: paperInside.length / Math.max(1, inside.length),
    textCellCount,
    excludedTextShare: excludedCount / Math.max(1, excludedCount + textCellCount),
  };
}
