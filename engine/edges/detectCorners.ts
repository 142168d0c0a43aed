import type { Quad } from '../../src/domain/geometry';
import type { RgbaImage } from '../../src/domain/images';
import { findUniformBackground } from '../../src/domain/pixelStatistics';
import { mapQuad } from '../../src/domain/quads';
import { findCandidates, type Candidate } from './candidates';
import { describeCells, measureContent, type Content } from './content';
import { findLines } from './lines';
import { listBorderLines, measureSupport } from './lineSupport';
import { computeGradients, computeWhiteness, removeText } from './planes';
import { refineCorners } from './refineCorners';

/** Lines are searched in an image whose long side is about this many pixels. */
const WORKING_SIDE_PIXELS = 400;
const MIN_IMAGE_SIDE_PIXELS = 64;
const REFINEMENT_RADIUS_PIXELS = 3;
/** Green level from which a uniform background is paper rather than a dark desk. */
const MIN_FLAT_PAGE_LEVEL = 200;
/** An outline this complete is a page even if it is blank. */
const CLEAR_OUTLINE_SUPPORT = 0.65;
const MIN_TEXT_CELL_COUNT = 12;
const MIN_SMOOTH_SHARE = 0.5;
/** A weaker outline that leaves out this share of the text is a picture or a shadow on the page. */
const MAX_EXCLUDED_TEXT_SHARE = 0.5;
const EXCLUDED_TEXT_PENALTY = 0.3;

function isFlatPage(image: RgbaImage): boolean {
  const background = findUniformBackground(image);
  if (background === null || ((background >> 8) & 0xff) < MIN_FLAT_PAGE_LEVEL) return false;
  // Overexposed paper on a desk is uniform too, but does not reach the corners of the image.
  const { width, height, data } = image;
  const cornerPixels = [0, width - 1, width * (height - 1), width * height - 1];
  return cornerPixels.filter((pixel) => data[pixel * 4 + 1] >= MIN_FLAT_PAGE_LEVEL).length >= 2;
}

function isPage(candidate: Candidate, content: Content): boolean {
  if (content.smoothShare < MIN_SMOOTH_SHARE) return false;
  if (Math.min(candidate.support, candidate.brightSupport) >= CLEAR_OUTLINE_SUPPORT) return true;
  return (
    content.textCellCount >= MIN_TEXT_CELL_COUNT &&
    content.excludedTextShare < MAX_EXCLUDED_TEXT_SHARE
  );
}

function scorePage(candidate: Candidate, content: Content): number {
  const textFactor = 1 - EXCLUDED_TEXT_PENALTY * content.excludedTextShare;
  return candidate.score * content.smoothShare * textFactor;
}

/**
 * Finds straight edges, joins them into quadrilaterals and returns the one that looks most like a
 * page. A corner that is out of view lies outside the image. Returns null if there is no page, or
 * if the page fills the image.
 */
export function detectCorners(image: RgbaImage): Quad | null {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE_PIXELS || isFlatPage(image)) return null;
  const factor = Math.max(1, Math.round(Math.max(image.width, image.height) / WORKING_SIDE_PIXELS));
  const whiteness = computeWhiteness(image, factor);
  const paper = removeText(whiteness);
  const gradients = computeGradients(paper);
  const lines = [
    ...findLines(gradients).map((line) => measureSupport(gradients, line, false)),
    ...listBorderLines(gradients).map((line) => measureSupport(gradients, line, true)),
  ];
  const cells = describeCells(whiteness, paper);
  const [best] = findCandidates(lines, gradients)
    .map((candidate) => ({ candidate, content: measureContent(cells, candidate.corners) }))
    .filter(({ candidate, content }) => isPage(candidate, content))
    .sort((a, b) => scorePage(b.candidate, b.content) - scorePage(a.candidate, a.content));
  if (!best) return null;
  const corners = mapQuad(best.candidate.corners, ([x, y]) => [
    (x + 0.5) * factor,
    (y + 0.5) * factor,
  ]);
  return refineCorners(image, corners, REFINEMENT_RADIUS_PIXELS * factor);
}
