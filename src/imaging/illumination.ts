import type { Size } from '../domain/geometry';
import type { RgbaImage } from '../domain/images';
import { findUniformBackground, getLuminance } from '../domain/pixelStatistics';

/** Side of a grid cell, in pixels of the sample. A cell is about one line of text high. */
export const CELL_PIXELS = 4;
/** Shadows change the paper gradually from cell to cell; printed areas start with a step. */
const MAX_PAPER_STEP = 0.13;
/** Largest difference between the chromaticity of a paper cell and that of the whole sheet. */
const MAX_PAPER_TINT = { seed: 0.05, grown: 0.11 };
/** A shadow has the color of the light that remains, and takes it on gradually too. */
const MAX_TINT_STEP = 0.025;
/** Darkest shadow, as a fraction of the lit paper. Anything darker is print. */
const MIN_SHADOW_LEVEL = 0.25;
/** A cell below this fraction of the paper that encloses it is part of a picture. */
const MIN_ENCLOSED_LEVEL = 0.87;
/** Column and row steps. */
const DIRECTIONS = [-1, 0, 1]
  .flatMap((x) => [-1, 0, 1].map((y) => [x, y]))
  .filter(([x, y]) => x !== 0 || y !== 0);
const MIN_PAPER_LUMINANCE = 50;
/** With less paper than this, the image is a picture and keeps its lighting. */
const MIN_PAPER_SHARE = 0.3;
const LIT_PAPER_PERCENTILE = 0.85;
/** Paper at this fraction of its estimate becomes white, which removes sensor noise. */
const WHITE_POINT = 0.93;

/** Four values a cell, like an RGBA image. */
interface Grid extends Size {
  data: Float32Array;
}

/** Keeps the brightest pixel of each cell, which is paper wherever there is only text. */
function poolBrightestPixels(sample: RgbaImage): Grid {
  const width = Math.ceil(sample.width / CELL_PIXELS);
  const height = Math.ceil(sample.height / CELL_PIXELS);
  const data = new Float32Array(width * height * 4);
  const greens = new Int16Array(width * height).fill(-1);
  for (let y = 0; y < sample.height; y++) {
    const rowStart = Math.floor(y / CELL_PIXELS) * width;
    for (let x = 0; x < sample.width; x++) {
      const offset = (y * sample.width + x) * 4;
      const cell = rowStart + Math.floor(x / CELL_PIXELS);
      if (sample.data[offset + 1] <= greens[cell]) continue;
      greens[cell] = sample.data[offset + 1];
      for (let channel = 0; channel < 3; channel++) {
        data[cell * 4 + channel] = sample.data[offset + channel];
      }
    }
  }
  return { width, height, data };
}

function listNeighbors({ width, height }: Size, cell: number): number[] {
  const neighbors: number[] = [];
  if (cell % width > 0) neighbors.push(cell - 1);
  if (cell % width < width - 1) neighbors.push(cell + 1);
  if (cell >= width) neighbors.push(cell - width);
  if (cell < width * (height - 1)) neighbors.push(cell + width);
  return neighbors;
}

function getTintDistance({ data }: Grid, firstCell: number, secondCell: number): number {
  const [first, second] = [firstCell * 4, secondCell * 4];
  const firstSum = data[first] + data[first + 1] + data[first + 2] + 1;
  const secondSum = data[second] + data[second + 1] + data[second + 2] + 1;
  return Math.hypot(
    data[first] / firstSum - data[second] / secondSum,
    data[first + 2] / firstSum - data[second + 2] / secondSum,
  );
}

/** Returns, for each cell, the level that every straight path from it to the border reaches. */
function computeEnclosingLevels({ width, height }: Size, levels: number[]): Float32Array {
  const enclosing = new Float32Array(levels.length).fill(Infinity);
  for (const [stepX, stepY] of DIRECTIONS) {
    const maxima = Float32Array.from(levels);
    const step = stepY * width + stepX;
    for (let index = 0; index < levels.length; index++) {
      const cell = step < 0 ? index : levels.length - 1 - index;
      const x = (cell % width) + stepX;
      const y = Math.floor(cell / width) + stepY;
      const hasNext = x >= 0 && x < width && y >= 0 && y < height;
      if (hasNext) maxima[cell] = Math.max(maxima[cell], maxima[cell + step]);
      enclosing[cell] = Math.min(enclosing[cell], maxima[cell]);
    }
  }
  return enclosing;
}

/**
 * Grows the paper from its lit part and from the margins, which a cast shadow reaches and a
 * printed picture does not.
 */
function findPaperCells(grid: Grid): Set<number> {
  const cells = Array.from({ length: grid.width * grid.height }, (_, cell) => cell);
  const levels = cells.map((cell) => getLuminance(grid.data, cell * 4));
  const cellsByLevel = [...cells].sort((first, second) => levels[first] - levels[second]);
  const litCell = cellsByLevel[Math.floor(cells.length * LIT_PAPER_PERCENTILE)];
  const litLevel = levels[litCell];
  if (litLevel < MIN_PAPER_LUMINANCE) return new Set();

  const enclosingLevels = computeEnclosingLevels(grid, levels);
  const isPaperColor = (cell: number, maxTint: number): boolean =>
    levels[cell] > litLevel * MIN_SHADOW_LEVEL &&
    levels[cell] > enclosingLevels[cell] * MIN_ENCLOSED_LEVEL &&
    getTintDistance(grid, cell, litCell) < maxTint;
  const isGradual = (from: number, to: number): boolean =>
    Math.abs(levels[to] / levels[from] - 1) < MAX_PAPER_STEP &&
    getTintDistance(grid, from, to) < MAX_TINT_STEP;
  const isSeed = (cell: number): boolean =>
    levels[cell] >= litLevel || listNeighbors(grid, cell).length < 4;
  const paperCells = new Set(
    cells.filter((cell) => isSeed(cell) && isPaperColor(cell, MAX_PAPER_TINT.seed)),
  );
  // Iteration over a Set also visits the cells that are added during it.
  for (const cell of paperCells) {
    for (const neighbor of listNeighbors(grid, cell)) {
      if (paperCells.has(neighbor) || !isGradual(cell, neighbor)) continue;
      if (isPaperColor(neighbor, MAX_PAPER_TINT.grown)) paperCells.add(neighbor);
    }
  }
  return paperCells;
}

function averageCells(grid: Grid, cells: number[], channel: number): number {
  let sum = 0;
  for (const cell of cells) sum += grid.data[cell * 4 + channel];
  return sum / cells.length;
}

/** Continues the paper color under pictures, from their outline inwards. */
function fillPrintedCells(grid: Grid, paperCells: Set<number>): void {
  const knownCells = new Set(paperCells);
  for (const cell of knownCells) {
    for (const neighbor of listNeighbors(grid, cell)) {
      if (knownCells.has(neighbor)) continue;
      const sources = listNeighbors(grid, neighbor).filter((source) => knownCells.has(source));
      for (let channel = 0; channel < 3; channel++) {
        grid.data[neighbor * 4 + channel] = averageCells(grid, sources, channel);
      }
      knownCells.add(neighbor);
    }
  }
}

/** Smooths the grid and inverts it: color dodge divides by one minus the source color. */
function createDodgeImage(grid: Grid): RgbaImage {
  const data = new Uint8Array(grid.data.length).fill(255);
  for (let cell = 0; cell < grid.width * grid.height; cell++) {
    const cells = [cell, ...listNeighbors(grid, cell)];
    for (let channel = 0; channel < 3; channel++) {
      data[cell * 4 + channel] = 255 - Math.round(WHITE_POINT * averageCells(grid, cells, channel));
    }
  }
  return { width: grid.width, height: grid.height, data };
}

/**
 * Estimates the light on a page from a small `sample` of it. The result, stretched over the page
 * with the color dodge blend mode, makes the paper white. Returns null if the page is already
 * evenly lit, or is not paper.
 */
export function estimateIllumination(sample: RgbaImage): RgbaImage | null {
  if (findUniformBackground(sample) !== null) return null;
  const grid = poolBrightestPixels(sample);
  const paperCells = findPaperCells(grid);
  if (paperCells.size < MIN_PAPER_SHARE * grid.width * grid.height) return null;
  fillPrintedCells(grid, paperCells);
  return createDodgeImage(grid);
}
