/** Groups glyphs into lines by position, since the order in which a PDF draws them is arbitrary. */
import { mergeBoxes } from '../../../src/domain/geometry';
import { groupBy, sortBy, splitBefore } from '../../layout/collections';
import { getMedian } from '../../layout/statistics';
import type { Glyph } from './glyphs';

const MAX_GAP_EM = 1.5;
/** Superscripts and marks stand this far from the baseline of their line. */
const MAX_SCRIPT_SHIFT_EM = 0.55;
/** The letters of a Nastaliq word descend a slope of this height. */
const MAX_ARABIC_SHIFT_EM = 0.95;
const MAX_BASELINE_SHIFT_EM = 0.2;
const MAX_SIZE_RATIO = 2.2;
const DUPLICATE_OFFSET_EM = 0.08;
const MARK_PATTERN = /^[\p{Mn}\u200c\u200d]+$/u;

/** TeX draws an accent as a glyph of its own, over the letter. */
const COMBINING_ACCENTS: Record<string, string> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '˜': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
};

export interface GlyphLine {
  glyphs: Glyph[];
  angle: number;
  start: number;
  end: number;
  /** Those of its largest glyph. */
  baseline: number;
  fontSize: number;
}

function createLine(glyph: Glyph): GlyphLine {
  const { start, end, baseline, textObject } = glyph;
  const { angle, fontSize } = textObject;
  return { glyphs: [glyph], angle, start, end, baseline, fontSize };
}

function isAdjacent(line: GlyphLine, other: GlyphLine, maxShiftEm: number): boolean {
  const fontSize = Math.max(line.fontSize, other.fontSize);
  return (
    line.angle === other.angle &&
    fontSize < MAX_SIZE_RATIO * Math.min(line.fontSize, other.fontSize) &&
    Math.abs(line.baseline - other.baseline) < maxShiftEm * fontSize &&
    Math.max(other.start - line.end, line.start - other.end) < MAX_GAP_EM * fontSize
  );
}

function getMaxDrawnShiftEm({ glyphs }: GlyphLine): number {
  return /\p{Script=Arabic}/u.test(glyphs[0].text) ? MAX_ARABIC_SHIFT_EM : MAX_SCRIPT_SHIFT_EM;
}

function mergeAdjacent(
  lines: GlyphLine[],
  getMaxShiftEm: (line: GlyphLine) => number,
): GlyphLine[] {
  const merged: GlyphLine[] = [];
  for (const other of lines) {
    const line = merged.at(-1);
    if (!line || !isAdjacent(line, other, getMaxShiftEm(other))) {
      merged.push(other);
      continue;
    }
    for (const glyph of other.glyphs) line.glyphs.push(glyph);
    line.start = Math.min(line.start, other.start);
    line.end = Math.max(line.end, other.end);
    if (other.fontSize > line.fontSize) {
      line.fontSize = other.fontSize;
      line.baseline = other.baseline;
    }
  }
  return merged;
}

function mergeOnBaselines(lines: GlyphLine[]): GlyphLine[] {
  const rows = splitBefore(
    sortBy(lines, (line) => line.baseline),
    (line, _, row) => line.baseline - row[0].baseline > MAX_BASELINE_SHIFT_EM * line.fontSize,
  );
  return rows.flatMap((row) =>
    mergeAdjacent(
      sortBy(row, (line) => line.start),
      () => MAX_BASELINE_SHIFT_EM,
    ),
  );
}

/** Some producers draw text twice, slightly apart, to make it bold or to give it a shadow. */
function isDuplicate(glyph: Glyph, previous: Glyph | undefined): boolean {
  if (previous?.text !== glyph.text) return false;
  const maxOffset = DUPLICATE_OFFSET_EM * glyph.textObject.fontSize;
  return Math.abs(glyph.start - previous.start) < maxOffset;
}

function getDistance({ start, end }: Glyph, position: number): number {
  return Math.max(start - position, position - end);
}

function attachMarks(glyphs: Glyph[]): Glyph[] {
  const isMark = ({ text }: Glyph): boolean => MARK_PATTERN.test(text) || text in COMBINING_ACCENTS;
  const bases = glyphs.filter((glyph) => glyph.text !== ' ' && !isMark(glyph));
  if (bases.length === 0) return glyphs;
  return glyphs.filter((mark) => {
    if (!isMark(mark)) return true;
    const base = bases.reduce((nearest, glyph) =>
      getDistance(glyph, mark.inkCenter) < getDistance(nearest, mark.inkCenter) ? glyph : nearest,
    );
    const accent: string | undefined = COMBINING_ACCENTS[mark.text];
    if (accent && getDistance(base, mark.inkCenter) > 0) return true;
    base.text = accent ? base.text.replace('ı', 'i') + accent : base.text + mark.text;
    base.box = mergeBoxes([base.box, mark.box]);
    return false;
  });
}

/** The glyphs of each line are in visual order, with marks merged into their base letters. */
export function groupIntoLines(glyphs: Glyph[]): GlyphLine[] {
  const drawnRuns = mergeAdjacent(glyphs.map(createLine), getMaxDrawnShiftEm).filter((line) =>
    line.glyphs.some((glyph) => glyph.text !== ' '),
  );
  const lines = [...groupBy(drawnRuns, (line) => line.angle).values()].flatMap(mergeOnBaselines);
  return lines.map((line) => {
    const sorted = sortBy(line.glyphs, (glyph) => glyph.start + glyph.end);
    const distinct = sorted.filter((glyph, index) => !isDuplicate(glyph, sorted[index - 1]));
    const fullSize = distinct.filter((glyph) => glyph.textObject.fontSize === line.fontSize);
    const baseline =
      fullSize.length > 0 ? getMedian(fullSize.map((glyph) => glyph.baseline)) : line.baseline;
    return { ...line, baseline, glyphs: attachMarks(distinct) };
  });
}
