/** Browsers print bullets as shapes. As words of their lines, they become list markers. */
import { getBoxCenter, getBoxHeight, getBoxWidth, type Box } from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';
import { sliceByRange, sortBy } from '../../layout/collections';
import type { InputLine, InputWord } from '../../layout/layoutInput';
import { getBaseDirection, getDominantDirection } from '../../layout/segment';

export const BULLET_SYMBOLS = { disc: '•', circle: '◦', square: '▪' };

/** A path that has the form of a bullet, whatever its size. */
export interface BulletShape {
  box: Box;
  symbol: string;
  /** `#rrggbb`; null for an outline. */
  color: string | null;
}

const MIN_SIZE_EM = 0.2;
/** Check boxes, radio buttons and the swatches of a legend are larger. */
const MAX_SIZE_EM = 0.45;
const MAX_GAP_EM = 2;
const ALIGNMENT_TOLERANCE_POINTS = 0.5;

function getCenterY({ box }: BulletShape): number {
  return getBoxCenter(box)[1];
}

/** `shapes` ascend by `getCenterY`. */
function findBullet(
  { words, bbox, ascent }: InputLine,
  shapes: BulletShape[],
  pageDirection: Direction,
): BulletShape | undefined {
  const [{ fontSize }] = words;
  const baseline = bbox[1] + ascent;
  const isRtl = getBaseDirection(words, pageDirection) === 'rtl';
  return sliceByRange(shapes, getCenterY, [baseline - fontSize / 2, baseline]).find(({ box }) => {
    const gap = isRtl ? box[0] - bbox[2] : bbox[0] - box[2];
    const hasBulletSize = [getBoxWidth(box), getBoxHeight(box)].every(
      (size) => size >= MIN_SIZE_EM * fontSize && size <= MAX_SIZE_EM * fontSize,
    );
    return hasBulletSize && gap > 0 && gap < MAX_GAP_EM * fontSize;
  });
}

/** The labeled points of a plot or a map are not aligned. */
function hasAlignedPair(bullets: BulletShape[]): boolean {
  const lefts = sortBy(bullets, ({ box }) => box[0]).map(({ box }) => box[0]);
  return lefts.slice(1).some((left, index) => left - lefts[index] <= ALIGNMENT_TOLERANCE_POINTS);
}

function prependBullet(line: InputLine, { box, symbol, color }: BulletShape): InputLine {
  const [{ fontSize, style }] = line.words;
  const [left, top, right, bottom] = line.bbox;
  const word: InputWord = {
    text: symbol,
    bbox: [box[0], top, box[2], bottom],
    hasSpaceAfter: true,
    fontSize,
    style: { color: color ?? style.color },
    confidence: null,
  };
  const bbox: Box = [Math.min(left, box[0]), top, Math.max(right, box[2]), bottom];
  return { ...line, words: [word, ...line.words], bbox };
}

/** Returns `lines` with their bullets, and the boxes of the `shapes` that became bullets. */
export function attachDrawnBullets(
  lines: InputLine[],
  shapes: BulletShape[],
): { lines: InputLine[]; bulletBoxes: Box[] } {
  if (shapes.length === 0) return { lines, bulletBoxes: [] };
  const sortedShapes = sortBy(shapes, getCenterY);
  const pageDirection = getDominantDirection(
    lines.flatMap((line) => line.words),
    'ltr',
  );
  const lineBullets = lines.map((line) =>
    line.angle === 0 ? findBullet(line, sortedShapes, pageDirection) : undefined,
  );
  const bullets = lineBullets.filter((bullet) => bullet !== undefined);
  if (!hasAlignedPair(bullets)) return { lines, bulletBoxes: [] };
  return {
    lines: lineBullets.map((bullet, index) =>
      bullet ? prependBullet(lines[index], bullet) : lines[index],
    ),
    bulletBoxes: bullets.map(({ box }) => box),
  };
}
