import { mergeBoxes, padBox, type Box, type Point } from './geometry';

/** The points of one touch, in points of the signature pad. */
export type Stroke = Point[];

export interface Drawing {
  strokes: Stroke[];
  /** `#rrggbb`. */
  color: string;
}

export const STROKE_WIDTH = 3;

/** Gives a tap some length, so that its round caps draw a dot. */
const DOT_LENGTH = 0.1;

function formatStroke(stroke: Stroke): string {
  const [lastX, lastY] = stroke[stroke.length - 1];
  // Each point is the control point of a curve that ends halfway to the next, which leaves no corner.
  const curves = stroke.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = stroke[index + 2];
    return `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  return `M${stroke[0].join(' ')}${curves.join('')}L${lastX + DOT_LENGTH} ${lastY}`;
}

/** Returns smoothed SVG path data. */
export function formatStrokes(strokes: Stroke[]): string {
  return strokes.map(formatStroke).join('');
}

/** Returns the box that holds the ink of `strokes`, which must not be empty. */
export function getStrokeBounds(strokes: Stroke[]): Box {
  return padBox(mergeBoxes(strokes.flat().map(([x, y]): Box => [x, y, x, y])), STROKE_WIDTH);
}
