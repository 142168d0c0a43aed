/** The box of a signature, in points. It keeps its shape and stays on the page. */
import {
  getBoxCenter,
  getBoxHeight,
  getBoxWidth,
  type Box,
  type Point,
  type Size,
} from '../../domain/geometry';

export const MIN_WIDTH_FRACTION = 0.05;

const INITIAL_WIDTH_FRACTION = 0.36;
const MAX_INITIAL_HEIGHT_FRACTION = 0.12;
const INITIAL_CENTER_FRACTIONS: Point = [0.5, 0.75];

/** Returns the box nearest to one of `width` around `center`. */
function fitBox([x, y]: Point, width: number, aspectRatio: number, page: Size): Box {
  const maxWidth = Math.min(page.width, page.height * aspectRatio);
  const fittedWidth = Math.min(maxWidth, Math.max(MIN_WIDTH_FRACTION * page.width, width));
  const height = fittedWidth / aspectRatio;
  const left = Math.max(0, Math.min(page.width - fittedWidth, x - fittedWidth / 2));
  const top = Math.max(0, Math.min(page.height - height, y - height / 2));
  return [left, top, left + fittedWidth, top + height];
}

function getAspectRatio(box: Box): number {
  return getBoxWidth(box) / getBoxHeight(box);
}

export function createSignatureBox(image: Size, page: Size): Box {
  const aspectRatio = image.width / image.height;
  const width = Math.min(
    INITIAL_WIDTH_FRACTION * page.width,
    MAX_INITIAL_HEIGHT_FRACTION * page.height * aspectRatio,
  );
  const center: Point = [
    INITIAL_CENTER_FRACTIONS[0] * page.width,
    INITIAL_CENTER_FRACTIONS[1] * page.height,
  ];
  return fitBox(center, width, aspectRatio, page);
}

export function centerBox(box: Box, center: Point, page: Size): Box {
  return fitBox(center, getBoxWidth(box), getAspectRatio(box), page);
}

export function moveBox(box: Box, [deltaX, deltaY]: Point, page: Size): Box {
  const [x, y] = getBoxCenter(box);
  return centerBox(box, [x + deltaX, y + deltaY], page);
}

/** Resizes around the center. */
export function resizeBox(box: Box, width: number, page: Size): Box {
  return fitBox(getBoxCenter(box), width, getAspectRatio(box), page);
}
