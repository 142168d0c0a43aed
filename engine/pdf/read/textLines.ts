/** Turns the characters of a page into the lines and words that layout analysis takes. */
import { hasLetters } from '../../../src/domain/direction';
import { containsPoint, getBoxCenter, mergeBoxes } from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';
import { isSpaceless } from '../../layout/blockText';
import { getBounds } from '../../layout/boxes';
import type { InputLine, InputWord } from '../../layout/layoutInput';
import { classifyMarker } from '../../layout/listMarkers';
import { getDominantDirection } from '../../layout/segment';
import { getMedian } from '../../layout/statistics';
import { getTextStyle, type TextStyle } from './fontStyle';
import { groupIntoLines, type GlyphLine } from './glyphLines';
import { createGlyphs, type Glyph } from './glyphs';
import { toLogicalOrder, type LineItem } from './logicalOrder';
import { createRotation, transformBox, transformPoint } from './matrix';
import type { PdfCharacter, TextObject } from './readCharacters';
import type { PdfLink } from './readAnnotations';
import { rotateVerticalText } from './verticalText';

const MIN_GAP_EM = 0.14;
const MIN_SPACELESS_GAP_EM = 0.45;
const MIN_DRAWN_SPACE_EM = 0.08;
const MAX_TRACKING_EM = 0.4;
const MIN_TRACKING_SAMPLE_COUNT = 4;
const MIN_SUPERSCRIPT_RISE_EM = 0.2;
const MAX_SUPERSCRIPT_SIZE_RATIO = 0.9;
const LEADER_PATTERN = /^[.·…‥・]{4,}$/u;
const LEADER_WINDOW = 4;

interface PageScope {
  direction: Direction;
  links: PdfLink[];
  styles: Map<TextObject, TextStyle>;
}

/** Returns the letter spacing of a line, which must not be taken for spaces. */
function getTracking(glyphs: Glyph[], fontSize: number): number {
  const gaps: number[] = [];
  for (let index = 1; index < glyphs.length; index++) {
    const [previous, glyph] = [glyphs[index - 1], glyphs[index]];
    if (hasLetters(previous.text) && hasLetters(glyph.text)) gaps.push(glyph.start - previous.end);
  }
  const tracking = gaps.length < MIN_TRACKING_SAMPLE_COUNT ? 0 : getMedian(gaps);
  return Math.max(0, Math.min(tracking, MAX_TRACKING_EM * fontSize));
}

function isWordGap(previous: Glyph, glyph: Glyph, tracking: number): boolean {
  const isUnspaced =
    previous.isInkOnly ||
    glyph.isInkOnly ||
    (isSpaceless(previous.text) && isSpaceless(glyph.text));
  const minGap = (isUnspaced ? MIN_SPACELESS_GAP_EM : MIN_GAP_EM) * glyph.textObject.fontSize;
  return glyph.start - previous.end > tracking + minGap;
}

/** Word draws spaces that have no width, under the letters of a word. */
function coversSpace(previous: Glyph, glyph: Glyph, spaceStart: number): boolean {
  if (previous.isInkOnly || glyph.isInkOnly) return false;
  const slack = glyph.start - spaceStart;
  return spaceStart < previous.inkCenter || slack < MIN_DRAWN_SPACE_EM * glyph.textObject.fontSize;
}

function insertSpaces({ glyphs, fontSize }: GlyphLine): LineItem[] {
  const tracking = getTracking(glyphs, fontSize);
  const items: LineItem[] = [];
  let previous: Glyph | null = null;
  let spaceStart: number | null = null;
  for (const glyph of glyphs) {
    if (glyph.text === ' ') {
      spaceStart ??= glyph.start;
      continue;
    }
    if (previous) {
      const hasDrawnSpace = spaceStart !== null && !coversSpace(previous, glyph, spaceStart);
      if (hasDrawnSpace || isWordGap(previous, glyph, tracking)) items.push(null);
    }
    items.push(glyph);
    previous = glyph;
    spaceStart = null;
  }
  return items;
}

function getGlyphStyle(scope: PageScope, line: GlyphLine, glyph: Glyph): TextStyle {
  const { textObject } = glyph;
  const base = scope.styles.get(textObject) ?? getTextStyle(textObject);
  scope.styles.set(textObject, base);
  const superscript =
    textObject.fontSize < MAX_SUPERSCRIPT_SIZE_RATIO * line.fontSize &&
    line.baseline - glyph.baseline > MIN_SUPERSCRIPT_RISE_EM * line.fontSize;
  const linkUrl = findLinkUrl(scope.links, glyph);
  if (!superscript && !linkUrl) return base;
  const style = { ...base.style, ...(superscript && { superscript }), ...(linkUrl && { linkUrl }) };
  return { ...base, style };
}

function findLinkUrl(links: PdfLink[], { box, textObject }: Glyph): string | undefined {
  if (links.length === 0) return undefined;
  const center = transformPoint(createRotation(textObject.angle), getBoxCenter(box));
  return links.find((link) => containsPoint(link.box, center))?.url;
}

function isSameStyle(first: TextStyle, second: TextStyle): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

function isLeaderAt(items: LineItem[], start: number): boolean {
  const window = items.slice(Math.max(0, start), start + LEADER_WINDOW);
  return LEADER_PATTERN.test(window.map((item) => item?.text ?? ' ').join(''));
}

/** Bullets and runs of dots are words of their own even where no space sets them off. */
function isTokenBoundary(items: LineItem[], index: number, previous: Glyph, glyph: Glyph): boolean {
  if (index === 1 && classifyMarker(previous.text) === 'bullet') return true;
  if (previous.text === glyph.text || (hasLetters(previous.text) && hasLetters(glyph.text)))
    return false;
  return isLeaderAt(items, index) || isLeaderAt(items, index - LEADER_WINDOW);
}

interface WordDraft {
  glyphs: Glyph[];
  textStyle: TextStyle;
  hasSpaceAfter: boolean;
}

function splitIntoWords(scope: PageScope, line: GlyphLine, items: LineItem[]): WordDraft[] {
  const drafts: WordDraft[] = [];
  items.forEach((glyph, index) => {
    if (!glyph) return;
    const textStyle = getGlyphStyle(scope, line, glyph);
    const previous = items[index - 1];
    const draft = drafts[drafts.length - 1];
    const hasSpaceAfter = !items[index + 1];
    if (
      previous &&
      isSameStyle(draft.textStyle, textStyle) &&
      !isTokenBoundary(items, index, previous, glyph)
    ) {
      draft.glyphs.push(glyph);
      draft.hasSpaceAfter = hasSpaceAfter;
    } else {
      drafts.push({ glyphs: [glyph], textStyle, hasSpaceAfter });
    }
  });
  return drafts;
}

function createInputLine(scope: PageScope, line: GlyphLine): InputLine {
  const items = toLogicalOrder(insertSpaces(line), scope.direction);
  const drafts = splitIntoWords(scope, line, items);
  const toDisplay = createRotation(line.angle);
  const boxes = drafts.map(({ glyphs }) => getBounds(glyphs));
  const words = drafts.map(({ glyphs, textStyle, hasSpaceAfter }, index): InputWord => ({
    text: glyphs
      .map((glyph) => glyph.text)
      .join('')
      .normalize('NFC'),
    bbox: transformBox(toDisplay, boxes[index]),
    hasSpaceAfter,
    fontSize: Math.max(...glyphs.map((glyph) => glyph.textObject.fontSize)),
    confidence: null,
    ...textStyle,
  }));
  const box = mergeBoxes(boxes);
  return {
    words,
    bbox: transformBox(toDisplay, box),
    ascent: line.baseline - box[1],
    angle: line.angle,
  };
}

export function createTextLines(characters: PdfCharacter[], links: PdfLink[]): InputLine[] {
  const glyphs = createGlyphs(rotateVerticalText(characters));
  const scope = { links, direction: getDominantDirection(glyphs, 'ltr'), styles: new Map() };
  return groupIntoLines(glyphs).map((line) => createInputLine(scope, line));
}
