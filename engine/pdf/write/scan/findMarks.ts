/** Finds what is left on a scan once its text is erased. Boxes are in points. */
import {
  getBoxHeight,
  getBoxWidth,
  padBox,
  scaleBox,
  type Box,
  type Size,
} from '../../../../src/domain/geometry';
import type { RgbaImage } from '../../../../src/domain/images';
import { containsBox } from '../../../layout/boxes';
import { findRuns, groupRuns } from '../../../ocr/segmentation/components';
import { createGrayImage, WHITE, type GrayImage } from '../../../ocr/segmentation/grayImage';
import { clusterBoxes } from '../clusterBoxes';
import { createBoxMask } from './pixelRegion';

interface ScanMarks {
  /** Rules and the edges of fills. */
  straightEdges: Box[];
  /** Logos, stamps, signatures, handwriting and unrecognized text. */
  marks: Box[];
}

const CELL_SIZE_POINTS = 0.8;
const MIN_EDGE_CONTRAST = 32;
const MIN_STRAIGHT_LENGTH_CELLS = 26;
const MIN_MARK_SIZE_POINTS = 4;
const MIN_MARK_AREA_CELLS = 6;
const MARK_TOLERANCE_PER_HEIGHT = 0.8;
const MAX_MARK_TOLERANCE_POINTS = 8;
/** Marks that reach this close to the border are the edge of the paper or its shadow. */
const BORDER_POINTS = 3;
const EDGE = 0;

function sampleLuma({ data, width, height }: RgbaImage, cellPixels: number): GrayImage {
  const gray = createGrayImage({
    width: Math.floor(width / cellPixels),
    height: Math.floor(height / cellPixels),
  });
  for (let y = 0, index = 0; y < gray.height; y++) {
    for (let x = 0; x < gray.width; x++, index++) {
      let total = 0;
      // The cell's diagonal meets every horizontal and vertical line that crosses the cell.
      for (let step = 0; step < cellPixels; step++) {
        const offset = ((y * cellPixels + step) * width + x * cellPixels + step) * 4;
        total += data[offset] + 2 * data[offset + 1] + data[offset + 2];
      }
      gray.data[index] = total / (4 * cellPixels);
    }
  }
  return gray;
}

function detectEdges({ data, width, height }: GrayImage, ignoredMask: Uint8Array): GrayImage {
  const edges = createGrayImage({ width, height }, WHITE);
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const luma = data[index];
      const lightest = Math.max(
        luma,
        data[index - 1],
        data[index + 1],
        data[index - width],
        data[index + width],
      );
      const darkest = Math.min(
        luma,
        data[index - 1],
        data[index + 1],
        data[index - width],
        data[index + width],
      );
      if (lightest - darkest >= MIN_EDGE_CONTRAST && !ignoredMask[index]) edges.data[index] = EDGE;
    }
  }
  return edges;
}

function findVerticalEdges({ data, width, height }: GrayImage): Box[] {
  const boxes: Box[] = [];
  const runTops = new Int32Array(width);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      if (data[index] === EDGE) continue;
      if (y - runTops[x] >= MIN_STRAIGHT_LENGTH_CELLS) boxes.push([x, runTops[x], x + 1, y]);
      runTops[x] = y + 1;
    }
  }
  return boxes;
}

/** Removes the long straight edges from `edges` and returns them. */
function extractStraightEdges(edges: GrayImage): Box[] {
  const horizontal = findRuns(edges, EDGE)
    .filter(({ left, right }) => right - left >= MIN_STRAIGHT_LENGTH_CELLS)
    .map(({ left, right, y }): Box => [left, y, right, y + 1]);
  const boxes = [...horizontal, ...findVerticalEdges(edges)];
  const mask = createBoxMask(
    boxes.map((box) => padBox(box, 1)),
    edges,
  );
  for (let index = 0; index < mask.length; index++) if (mask[index]) edges.data[index] = WHITE;
  return boxes;
}

export function findMarks(image: RgbaImage, page: Size, ignoredBoxes: Box[]): ScanMarks {
  const pixelsPerPoint = image.width / page.width;
  const cellPixels = Math.max(1, Math.round(CELL_SIZE_POINTS * pixelsPerPoint));
  const cellPoints = cellPixels / pixelsPerPoint;
  const gray = sampleLuma(image, cellPixels);
  const edges = detectEdges(
    gray,
    createBoxMask(
      ignoredBoxes.map((box) => scaleBox(box, 1 / cellPoints)),
      gray,
    ),
  );
  const straightEdges = extractStraightEdges(edges).map((box) => scaleBox(box, cellPoints));
  const innerPage = padBox([0, 0, page.width, page.height], -BORDER_POINTS);
  const pieces = groupRuns(findRuns(edges, EDGE))
    .filter(({ area }) => area >= MIN_MARK_AREA_CELLS)
    .map(({ bbox }) => scaleBox(bbox, cellPoints))
    .filter(
      (box) =>
        containsBox(innerPage, box) &&
        Math.min(getBoxWidth(box), getBoxHeight(box)) >= MIN_MARK_SIZE_POINTS,
    );
  const marks = clusterBoxes(pieces, (box) =>
    Math.min(MAX_MARK_TOLERANCE_POINTS, getBoxHeight(box) * MARK_TOLERANCE_PER_HEIGHT),
  );
  return { straightEdges, marks };
}
