import type { Point, Quad, Size } from '../../src/domain/geometry';
import { getQuadArea, getQuadDistance, isConvexQuad, mapQuad } from '../../src/domain/quads';
import { getSignedDistance, intersectLines } from './lines';
import { countBetween, getPosition, type SupportedLine } from './lineSupport';

export interface Candidate {
  corners: Quad;
  /** From 0 to 1: how much of the outline lies on edges. */
  support: number;
  /** From 0 to 1: how much of the outline has the brighter side inside, as paper on a desk has. */
  brightSupport: number;
  /** Sides that are a border of the image, because the page runs out of view. */
  borderSideCount: number;
  /** `support`, weighted by size so that the page scores above a box printed on it. */
  score: number;
}

/** Cosines of the angles allowed between opposite sides and between adjacent sides. */
const MIN_OPPOSITE_COSINE = 0.82;
const MAX_ADJACENT_COSINE = 0.6;
const MIN_SIDE_PIXELS = 36;
const MIN_AREA_SHARE = 0.05;
/** How far a corner may lie outside the image, as a fraction of its size. */
const MAX_CORNER_OVERHANG = 0.25;
const MIN_VISIBLE_SIDE_SHARE = 0.25;
const MAX_BORDER_SIDE_COUNT = 2;
/** Weight of an edge whose brighter side is outside, as for a colored card on a white desk. */
const DARK_EDGE_WEIGHT = 0.65;
const TEXTURED_MARGIN_PENALTY = 0.55;
const BORDER_COVERAGE = 0.5;
/** A side ends at a border only if its edge covers this share of the last pixels before it. */
const BORDER_APPROACH = { pixels: 24, coverage: 0.45 };
/** An edge that continues over this range of pixels past a corner belongs to the background. */
const OVERSHOOT = { start: 4, end: 18, penalty: 0.5 };
const MIN_SIDE_COVERAGE = 0.17;
const MIN_SUPPORT = 0.28;
const AREA_EXPONENT = 0.2;
const MAX_CANDIDATE_COUNT = 24;
const DUPLICATE_DISTANCE_PIXELS = 14;

interface SideSupport {
  coverage: number;
  brightCoverage: number;
  continuation: number;
}

function getCosine(first: SupportedLine, second: SupportedLine): number {
  return Math.abs(first.normalX * second.normalX + first.normalY * second.normalY);
}

function countOvershoot(sums: Float32Array, start: number, end: number): number {
  return (
    countBetween(sums, start - OVERSHOOT.end, start - OVERSHOOT.start) +
    countBetween(sums, end + OVERSHOOT.start, end + OVERSHOOT.end)
  );
}

/** Measures the part of `line` between two corners. `inner` is any point on the page's side. */
function measureSide(
  line: SupportedLine,
  from: Point,
  to: Point,
  inner: Point,
): SideSupport | null {
  const start = Math.min(getPosition(line, from), getPosition(line, to));
  const end = Math.max(getPosition(line, from), getPosition(line, to));
  const isNormalInward = getSignedDistance(line, inner) > 0;
  const texturedCount = countBetween(
    isNormalInward ? line.texturedAhead : line.texturedBehind,
    start,
    end,
  );
  const marginFactor = 1 - (TEXTURED_MARGIN_PENALTY * texturedCount) / Math.max(1, end - start);
  if (line.isBorder) {
    return {
      coverage: BORDER_COVERAGE * marginFactor,
      brightCoverage: BORDER_COVERAGE,
      continuation: 0,
    };
  }

  const visibleCount = countBetween(line.visible, start, end);
  if (visibleCount < Math.max(MIN_SIDE_PIXELS, MIN_VISIBLE_SIDE_SHARE * (end - start))) return null;

  const bright = isNormalInward ? line.rising : line.falling;
  const dark = isNormalInward ? line.falling : line.rising;
  const brightCoverage = countBetween(bright, start, end) / visibleCount;
  const darkCoverage = countBetween(dark, start, end) / visibleCount;

  const coverage = (brightCoverage + DARK_EDGE_WEIGHT * darkCoverage) * marginFactor;
  if (coverage < MIN_SIDE_COVERAGE) return null;
  const overshootCount = countOvershoot(bright, start, end) + countOvershoot(dark, start, end);
  const continuation = overshootCount / (2 * (OVERSHOOT.end - OVERSHOOT.start));
  return { coverage, brightCoverage, continuation };
}

/** Returns the corners clockwise, starting with the one nearest the top left. */
function orderCorners(corners: Quad): Quad {
  const clockwise = isConvexQuad(corners)
    ? corners
    : mapQuad(corners, (_, index) => corners[3 - index]);
  const sideCosines = clockwise.map(([x, y], index) => {
    const [nextX, nextY] = clockwise[(index + 1) % 4];
    return (nextX - x) / Math.hypot(nextX - x, nextY - y);
  });
  const first = sideCosines.indexOf(Math.max(...sideCosines));
  return mapQuad(clockwise, (_, index) => clockwise[(first + index) % 4]);
}

/** `corners[i]` and `corners[i + 1]` are the ends of `sides[i]`. */
function createCandidate(sides: SupportedLine[], corners: Quad, size: Size): Candidate | null {
  let [coverageSum, brightSum, continuationSum, minCoverage, borderSideCount] = [0, 0, 0, 1, 0];
  for (let index = 0; index < 4; index++) {
    const [to, inner] = [corners[(index + 1) % 4], corners[(index + 2) % 4]];
    const side = measureSide(sides[index], corners[index], to, inner);
    if (!side) return null;
    coverageSum += side.coverage;
    brightSum += side.brightCoverage;
    continuationSum += side.continuation;
    minCoverage = Math.min(minCoverage, side.coverage);
    borderSideCount += Number(sides[index].isBorder);
  }
  const support = (coverageSum / 4 + minCoverage) / 2 - (OVERSHOOT.penalty * continuationSum) / 4;
  if (support < MIN_SUPPORT || borderSideCount > MAX_BORDER_SIDE_COUNT) return null;
  const areaShare = getQuadArea(corners) / (size.width * size.height);
  const ordered = orderCorners(corners);
  if (areaShare < MIN_AREA_SHARE || !isConvexQuad(ordered)) return null;
  return {
    corners: mapQuad(ordered, ([x, y]) => [x + size.width / 2, y + size.height / 2]),
    support,
    brightSupport: brightSum / 4,
    borderSideCount,
    score: support * areaShare ** AREA_EXPONENT,
  };
}

/** Returns true if the edge along `line` runs into the border at `corner`. */
function reachesBorder(line: SupportedLine, corner: Point): boolean {
  const position = getPosition(line, corner);
  const [start, end] = [position - BORDER_APPROACH.pixels, position + BORDER_APPROACH.pixels];
  const edgeCount = Math.max(
    countBetween(line.rising, start, end),
    countBetween(line.falling, start, end),
  );
  return edgeCount >= BORDER_APPROACH.coverage * countBetween(line.visible, start, end);
}

/** Returns where two lines meet, or null if that cannot be a corner of a page. */
function findCorner(first: SupportedLine, second: SupportedLine, size: Size): Point | null {
  if (getCosine(first, second) > MAX_ADJACENT_COSINE) return null;
  const corner = intersectLines(first, second);
  if (first.isBorder !== second.isBorder) {
    if (!reachesBorder(first.isBorder ? second : first, corner)) return null;
  }
  const limit = 0.5 + MAX_CORNER_OVERHANG;
  const isNear =
    Math.abs(corner[0]) < limit * size.width && Math.abs(corner[1]) < limit * size.height;
  return isNear ? corner : null;
}

function listCandidates(lines: SupportedLine[], size: Size): Candidate[] {
  const cornerTable = lines.map((first) => lines.map((second) => findCorner(first, second, size)));
  const oppositePairs = lines.flatMap((first, firstIndex) =>
    lines.flatMap((second, secondIndex) =>
      secondIndex > firstIndex && getCosine(first, second) > MIN_OPPOSITE_COSINE
        ? [{ first: firstIndex, second: secondIndex }]
        : [],
    ),
  );
  const candidates: Candidate[] = [];
  oppositePairs.forEach(({ first: top, second: bottom }, pairIndex) => {
    for (let otherIndex = 0; otherIndex < pairIndex; otherIndex++) {
      const { first: left, second: right } = oppositePairs[otherIndex];
      const [topLeft, topRight] = [cornerTable[top][left], cornerTable[top][right]];
      const [bottomLeft, bottomRight] = [cornerTable[bottom][left], cornerTable[bottom][right]];
      if (!topLeft || !topRight || !bottomRight || !bottomLeft) continue;
      const sides = [lines[top], lines[right], lines[bottom], lines[left]];
      const candidate = createCandidate(sides, [topLeft, topRight, bottomRight, bottomLeft], size);
      if (candidate) candidates.push(candidate);
    }
  });
  return candidates;
}

/** Returns the distinct quadrilaterals that `lines` support best, best first. */
export function findCandidates(lines: SupportedLine[], size: Size): Candidate[] {
  const distinct: Candidate[] = [];
  for (const candidate of listCandidates(lines, size).sort(
    (first, second) => second.score - first.score,
  )) {
    const isDuplicate = distinct.some(
      ({ corners }) => getQuadDistance(corners, candidate.corners) < DUPLICATE_DISTANCE_PIXELS,
    );
    if (!isDuplicate) distinct.push(candidate);
    if (distinct.length === MAX_CANDIDATE_COUNT) break;
  }
  return distinct;
}
