import type { Box, Point } from '../../../../src/domain/geometry';
import type { ContentOperation } from '../../objects/contentStream';
import { transformPoint, type Matrix } from '../../read/matrix';
import type { Outline } from './contentItems';

const SLANT_TOLERANCE_POINTS = 1.5;

/** Measures the path under construction, in display space. */
export class PathTracker {
  readonly box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  readonly outline: Outline = { subpathCount: 0, curveCount: 0, slantCount: 0 };
  isClip = false;
  private lastPoint: Point = [0, 0];

  /** `start` is the byte offset of the path's first operator. */
  constructor(readonly start: number) {}

  addSegment({ operator, operands }: ContentOperation, matrix: Matrix): void {
    const values = operands.filter((operand) => typeof operand === 'number');
    const [x, y, width, height] = values;
    const coordinates =
      operator === 're' ? [x, y, x + width, y, x + width, y + height, x, y + height] : values;
    const previousPoint = this.lastPoint;
    for (let index = 0; index + 1 < coordinates.length; index += 2) {
      this.addPoint(transformPoint(matrix, [coordinates[index], coordinates[index + 1]]));
    }
    if (operator === 'm' || operator === 're') this.outline.subpathCount++;
    if ('cvy'.includes(operator)) this.outline.curveCount++;
    const shorterRun = Math.min(
      Math.abs(this.lastPoint[0] - previousPoint[0]),
      Math.abs(this.lastPoint[1] - previousPoint[1]),
    );
    if (operator === 'l' && shorterRun > SLANT_TOLERANCE_POINTS) this.outline.slantCount++;
  }

  private addPoint(point: Point): void {
    const { box } = this;
    const [x, y] = point;
    if (x < box[0]) box[0] = x;
    if (y < box[1]) box[1] = y;
    if (x > box[2]) box[2] = x;
    if (y > box[3]) box[3] = y;
    this.lastPoint = point;
  }
}
