import { invertMatrix, multiplyMatrices, type Matrix } from '../../read/matrix';
import { IDENTITY, isSameMatrix } from '../transforms';
import type { Glyph, TextItem } from './contentItems';
import { advanceTextMatrix } from './textCursor';

/** PDF has no exponent notation. */
export function formatNumbers(values: number[]): string {
  return values.map((value) => value.toFixed(7).replace(/\.?0+$/, '')).join(' ');
}

/**
 * Returns the matrix to concatenate in a user space, so that what is drawn there moves by
 * `transform` instead of `currentTransform`. Both are transforms of display space.
 */
export function getLocalTransform(
  userToDisplay: Matrix,
  transform: Matrix,
  currentTransform: Matrix,
): Matrix {
  if (isSameMatrix(transform, currentTransform)) return IDENTITY;
  const current = multiplyMatrices(userToDisplay, currentTransform);
  const local = multiplyMatrices(multiplyMatrices(userToDisplay, transform), invertMatrix(current));
  // A singular matrix draws nothing, so there is nothing to move.
  return local.every(Number.isFinite) ? local : IDENTITY;
}

function formatGlyphs(glyphs: Glyph[]): string {
  const parts = glyphs.map(({ code, adjustment }, index) => {
    const hex = Array.from(code, (byte) => byte.toString(16).padStart(2, '0')).join('');
    return index > 0 && adjustment !== 0 ? `>${formatNumbers([adjustment])}<${hex}` : hex;
  });
  return `[<${parts.join('')}>] TJ`;
}

/** Restates a text operation with absolute positions; `transforms` has one entry for each glyph. */
export function formatText(
  item: TextItem,
  transforms: (Matrix | null)[],
  currentTransform: Matrix,
): string {
  const { operator, operands } = item.operation;
  const parts: string[] = [];
  if (operator === '"') {
    const [wordSpacing, characterSpacing] = operands.map((operand) =>
      formatNumbers([Number(operand) || 0]),
    );
    parts.push(`${wordSpacing} Tw ${characterSpacing} Tc`);
  }
  let start = 0;
  for (let end = 1; end <= transforms.length; end++) {
    const transform = transforms[start];
    if (end < transforms.length && transforms[end] === transform) continue;
    if (transform) {
      const position = advanceTextMatrix(
        item.textMatrix,
        item.glyphs[start].offset,
        item.isVertical,
      );
      const textMatrix = multiplyMatrices(
        position,
        getLocalTransform(item.matrix, transform, currentTransform),
      );
      parts.push(`${formatNumbers(textMatrix)} Tm`, formatGlyphs(item.glyphs.slice(start, end)));
    }
    start = end;
  }
  return [...parts, `${formatNumbers(item.lineMatrix)} Tm`].join(' ');
}
