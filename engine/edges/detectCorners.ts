import type { Quad } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import { findUniformBackground } from '../../src/domain/pixelStatistics';
import { mapQuad } from '../../src/domain/quads';
import { findCandidates, type Candidate } from './candidates';
import { describeCells, measureContent, type Cell, type Content } from './content';
import { findLines } from './lines';
import {
  listBorderLines,
  measureLengthWithMargin,
  measureSupport,
  type SupportedLine,
} from './lineSupport';
import {
  computeGradients,
  computeWhiteness,
  removeText,
  splitChannels,
  type Gradients,
  type Plane,
} from './planes';
import { refineCorners } from './refineCorners';
import { computeTint } from './tint';

/** Lines are searched in an image whose long side is about this many pixels. */
const WORKING_SIDE_PIXELS = 400;
const MIN_IMAGE_SIDE_PIXELS = 64;
const MAX_SIDE_LINE_COUNT = 28;
const REFINEMENT_RADIUS_PIXELS = 3;
/** Green level from which a uniform background is paper rather than a dark desk. */
const MIN_FLAT_PAGE_LEVEL = 200;
const MIN_FLAT_PAGE_CORNER_COUNT = 2;
/** An outline this complete is a page even if it is blank. */
const CLEAR_OUTLINE_SUPPORT = 0.72;
/** A colored area that runs out of view is more often a part of the desk than a page. */
const MAX_CUT_OFF_SATURATION = 0.3;
const MIN_TEXT_CELL_COUNT = 12;
const MIN_PAPER_SHARE = { clearOutline: 0.45, weakOutline: 0.6 };
/** A weaker outline that leaves out this share of the text is a picture or a shadow on the page. */
const MAX_EXCLUDED_TEXT_SHARE = 0.05;
const EXCLUDED_TEXT_PENALTY = 0.8;

function isFlatPage(image: RgbaImage): boolean {
  const background = findUniformBackground(image);
  if (background === null || ((background >> 8) & 0xff) < MIN_FLAT_PAGE_LEVEL) return false;
  // Overexposed paper on a desk is uniform too, but does not reach the corners of the image.
  const { width, height, data } = image;
  const cornerPixels = [0, width - 1, width * (height - 1), width * height - 1];
  const brightCorners = cornerPixels.filter((pixel) => data[pixel * 4 + 1] >= MIN_FLAT_PAGE_LEVEL);
  return brightCorners.length >= MIN_FLAT_PAGE_CORNER_COUNT;
}

function hasClearOutline({ support, brightSupport, borderSideCount }: Candidate): boolean {
  return borderSideCount === 0 && (support + brightSupport) / 2 >= CLEAR_OUTLINE_SUPPORT;
}

function isPage(candidate: Candidate, content: Content, needsText: boolean): boolean {
  if (!needsText && hasClearOutline(candidate)) {
    return content.paperShare >= MIN_PAPER_SHARE.clearOutline;
  }
  if (candidate.borderSideCount > 0 && content.saturation > MAX_CUT_OFF_SATURATION) return false;
  return (
    content.paperShare >= MIN_PAPER_SHARE.weakOutline &&
    content.textCellCount >= MIN_TEXT_CELL_COUNT &&
    content.excludedTextShare < MAX_EXCLUDED_TEXT_SHARE
  );
}

/** A patterned cloth has longer edges than the page, but none with a plain margin beside it. */
function findSideLines(gradients: Gradients): SupportedLine[] {
  return findLines(gradients)
    .map((line) => measureSupport(gradients, line, false))
    .map((line) => ({ line, length: measureLengthWithMargin(line) }))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SIDE_LINE_COUNT)
    .map(({ line }) => line);
}

/** Returns the outlines in `plane` that may be a page, with scores that include their content. */
function findPages(plane: Plane, cells: Cell[], needsText: boolean): Candidate[] {
  const gradients = computeGradients(plane);
  const lines = [
    ...findSideLines(gradients),
    ...listBorderLines(gradients).map((line) => measureSupport(gradients, line, true)),
  ];
  return findCandidates(lines, gradients).flatMap((candidate) => {
    const content = measureContent(cells, candidate.corners);
    if (!isPage(candidate, content, needsText)) return [];
    const textFactor = 1 - EXCLUDED_TEXT_PENALTY * content.excludedTextShare;
    return [{ ...candidate, score: candidate.score * content.paperShare * textFactor }];
  });
}

function selectBest(candidates: Candidate[]): Candidate | undefined {
  return [...candidates].sort((first, second) => second.score - first.score)[0];
}

/**
 * Finds straight edges, joins them into quadrilaterals and returns the one that looks most like a
 * page. A corner that is out of view lies outside the image. Returns null if there is no page, or
 * if the page fills the image.
 */
export function detectCorners(image: RgbaImage): Quad | null {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE_PIXELS || isFlatPage(image)) return null;
  const factor = Math.max(1, Math.round(Math.max(image.width, image.height) / WORKING_SIDE_PIXELS));
  const channels = splitChannels(image, factor);
  const whiteness = computeWhiteness(channels);
  const paper = removeText(whiteness);
  const cells = describeCells({ channels, whiteness, paper });
  const pages = findPages(paper, cells, false);
  const bestByWhiteness = selectBest(pages);
  if (!bestByWhiteness || !hasClearOutline(bestByWhiteness)) {
    pages.push(...findPages(computeTint(channels), cells, true));
  }
  const best = selectBest(pages);
  if (!best) return null;
  const corners = mapQuad(best.corners, ([x, y]) => [(x + 0.5) * factor, (y + 0.5) * factor]);
  return refineCorners(image, corners, REFINEMENT_RADIUS_PIXELS * factor);
}
