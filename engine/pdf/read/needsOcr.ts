/** Decides whether the text of a page must be recognized from its image. */
import {
  containsPoint,
  getBoxArea,
  getBoxCenter,
  padBox,
  type Box,
} from '../../../src/domain/geometry';
import { getShare, getSum } from '../../layout/statistics';
import { getCharacterText, isUndecodable, isWhitespace } from './characterText';
import { isSymbolFont } from './fontStyle';
import type { PdfCharacter } from './readCharacters';
import type { PageGraphics } from './readGraphics';

const MIN_SCAN_PAGE_SHARE = 0.5;
const MIN_PICTURE_PAGE_SHARE = 0.03;
/** Scanning apps and archives stamp a line of real text this close to the edge. */
const STAMP_MARGIN_SHARE = 0.12;
const MAX_STAMP_CHARACTER_COUNT = 300;
/** Text that was converted to outlines leaves at least one drawing for each letter. */
const MIN_OUTLINE_COUNT = 40;
const MAX_UNDECODABLE_SHARE = 0.1;
const MAX_ACCENTED_SHARE = 0.6;
const MIN_LETTER_SAMPLE_COUNT = 20;

interface PageEvidence {
  pageBox: Box;
  visible: PdfCharacter[];
  hiddenCount: number;
  graphics: PageGraphics;
}

function isScanned({ pageBox, visible, hiddenCount, graphics }: PageEvidence): boolean {
  const imageShare = getSum(graphics.images.map(getBoxArea)) / getBoxArea(pageBox);
  const inked = visible.filter((character) => !isWhitespace(character));
  if (inked.length === 0) {
    return imageShare >= MIN_PICTURE_PAGE_SHARE || graphics.drawings.length >= MIN_OUTLINE_COUNT;
  }
  if (imageShare < MIN_SCAN_PAGE_SHARE) return false;
  const interior = padBox(pageBox, -STAMP_MARGIN_SHARE * Math.min(pageBox[2], pageBox[3]));
  const isStampOnly =
    inked.length <= MAX_STAMP_CHARACTER_COUNT &&
    !inked.some(({ box }) => containsPoint(interior, getBoxCenter(box)));
  return isStampOnly || hiddenCount > inked.length;
}

/** An unmapped ligature is a small share of a page, yet it corrupts each word that it is in. */
function hasBrokenWord(characters: PdfCharacter[]): boolean {
  return characters.some((character, index) => {
    const next: PdfCharacter | undefined = characters[index + 1];
    if (!next || !isUndecodable(character) || isUndecodable(next)) return false;
    const isSameFont = next.textObject.font === character.textObject.font;
    return isSameFont && /[\p{Ll}\p{Lo}]/u.test(getCharacterText(next));
  });
}

/** Cyrillic, Greek, Hebrew or Arabic in a legacy encoding reads as accented Latin letters. */
function isMojibake(characters: PdfCharacter[]): boolean {
  const letters = characters.map(getCharacterText).filter((text) => /\p{L}/u.test(text));
  const accentedShare = getShare(letters, (letter) => /[\u00c0-\u00ff]/.test(letter));
  return letters.length >= MIN_LETTER_SAMPLE_COUNT && accentedShare > MAX_ACCENTED_SHARE;
}

function hasUndecodableText(visible: PdfCharacter[]): boolean {
  const fonts = new Set(visible.map(({ textObject }) => textObject.font));
  const textFonts = new Set([...fonts].filter((font) => !isSymbolFont(font)));
  const characters = visible.filter(({ textObject }) => textFonts.has(textObject.font));
  return (
    getShare(characters, isUndecodable) > MAX_UNDECODABLE_SHARE ||
    hasBrokenWord(characters) ||
    isMojibake(characters)
  );
}

export function needsOcr(evidence: PageEvidence): boolean {
  return isScanned(evidence) || hasUndecodableText(evidence.visible);
}
