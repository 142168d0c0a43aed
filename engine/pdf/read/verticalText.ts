import { isSpaceless } from '../../layout/blockText';
import { splitBefore } from '../../layout/collections';
import { getShare } from '../../layout/statistics';
import type { PdfCharacter } from './readCharacters';

const MIN_CHARACTER_COUNT = 4;
const MIN_IDEOGRAPH_SHARE = 0.6;
const MAX_DRIFT_EM = 0.3;
/** Horizontal lines of one character each would be further apart than this. */
const MAX_STEP_EM = 1.15;
const MIN_STEP_EM = 0.4;
/** From the origin of an upright glyph to its origin if its line is read as rotated by 90 degrees. */
const ORIGIN_SHIFT_EM = [0.2, -0.88];

function isBelow(character: PdfCharacter, previous: PdfCharacter): boolean {
  const { fontSize, angle } = previous.textObject;
  const stepEm = (character.origin[1] - previous.origin[1]) / fontSize;
  return (
    stepEm > MIN_STEP_EM &&
    stepEm < MAX_STEP_EM &&
    angle === 0 &&
    Math.abs(character.origin[0] - previous.origin[0]) < MAX_DRIFT_EM * fontSize
  );
}

function isVerticalLine(run: PdfCharacter[]): boolean {
  if (run.length < MIN_CHARACTER_COUNT) return false;
  const isIdeograph = ({ codePoint }: PdfCharacter): boolean =>
    isSpaceless(String.fromCharCode(codePoint));
  return getShare(run, isIdeograph) >= MIN_IDEOGRAPH_SHARE;
}

function rotateCharacter(character: PdfCharacter): PdfCharacter {
  const { origin, textObject, advanceBox } = character;
  const [shiftX, shiftY] = ORIGIN_SHIFT_EM.map((em) => em * textObject.fontSize);
  const top = origin[1] + shiftY;
  return {
    ...character,
    origin: [origin[0] + shiftX, top],
    advanceBox: [advanceBox[0], top, advanceBox[2], top + textObject.fontSize],
    textObject: { ...textObject, angle: 90 },
  };
}

/** Vertical Chinese and Japanese read like a page rotated by 90 degrees, and are analyzed as one. */
export function rotateVerticalText(characters: PdfCharacter[]): PdfCharacter[] {
  const runs = splitBefore(characters, (character, previous) => !isBelow(character, previous));
  if (!runs.some(isVerticalLine)) return characters;
  return runs.flatMap((run) => (isVerticalLine(run) ? run.map(rotateCharacter) : run));
}
