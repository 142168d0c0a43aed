import type { BlockStyle } from '../../src/domain/blocks';
import type { ShapedParagraph, TextCluster } from './typesetter';

/** Lengths are in points. */
interface LineOptions {
  fontSize: number;
  /** Infinity keeps each paragraph on one line, at x = 0. */
  width: number;
  /** Relative to the paragraph's direction. */
  alignment?: BlockStyle['alignment'];
  firstLineIndent?: number;
}

/** Lengths are in points. */
export interface TextLine {
  /** In logical order, without trailing spaces. */
  clusters: TextCluster[];
  /** The index in the paragraph of the next line's first cluster. */
  nextClusterIndex: number;
  fontSize: number;
  /** From the left edge of the available width to the left edge of the text. */
  x: number;
  width: number;
  /** Added to each space of a justified line. */
  wordSpacing: number;
  /** The extent of the ink above and below the baseline. */
  ascent: number;
  descent: number;
  /** True if the line ends inside a word that is wider than the available width. */
  hasBrokenWord: boolean;
}

const WIDTH_TOLERANCE_EM = 0.001;
/** A line that would need wider gaps than this is left ragged. */
const MAX_WORD_SPACING_EM = 0.9;
const DEFAULT_LINE_HEIGHT_EM = 1.3;
const LINE_GAP_EM = 0.08;

function findLineEnd(clusters: TextCluster[], start: number, widthEm: number): number {
  let advance = 0;
  let lastBreak = start;
  for (let index = start; index < clusters.length; index++) {
    const cluster = clusters[index];
    advance += cluster.advance;
    if (advance > widthEm + WIDTH_TOLERANCE_EM && !cluster.isSpace && index > start) {
      return lastBreak > start ? lastBreak : index;
    }
    if (cluster.breakAfter === 'required') return index + 1;
    if (cluster.breakAfter === 'allowed') lastBreak = index + 1;
  }
  return clusters.length;
}

function measureLine(
  paragraph: TextCluster[],
  start: number,
  end: number,
  fontSize: number,
): TextLine {
  let visibleEnd = end;
  while (visibleEnd > start && paragraph[visibleEnd - 1].isSpace) visibleEnd--;
  const clusters = paragraph.slice(start, visibleEnd);
  let width = 0;
  let ascent = 0;
  let descent = 0;
  for (const { advance, glyphs, face } of clusters) {
    const pointsPerUnit = fontSize / face.font.file.unitsPerEm;
    width += advance * fontSize;
    ascent = Math.max(ascent, glyphs.bounds[3] * pointsPerUnit);
    descent = Math.max(descent, -glyphs.bounds[1] * pointsPerUnit);
  }
  const hasBrokenWord = end < paragraph.length && paragraph[end - 1].breakAfter === 'never';
  return {
    clusters,
    nextClusterIndex: end,
    fontSize,
    x: 0,
    width,
    wordSpacing: 0,
    ascent,
    descent,
    hasBrokenWord,
  };
}

function justifyLine(line: TextLine, width: number): void {
  const spaceCount = line.clusters.filter((cluster) => cluster.isSpace).length;
  const wordSpacing = (width - line.width) / spaceCount;
  if (spaceCount === 0 || wordSpacing > MAX_WORD_SPACING_EM * line.fontSize) return;
  line.wordSpacing = wordSpacing;
  line.width = width;
}

/** Breaks `paragraph` into lines and aligns them. */
export function layOutLines(paragraph: ShapedParagraph, options: LineOptions): TextLine[] {
  const { clusters, direction } = paragraph;
  const { fontSize, width, alignment = 'start', firstLineIndent = 0 } = options;
  const lines: TextLine[] = [];
  for (let start = 0; start < clusters.length;) {
    const indent = start === 0 ? firstLineIndent : 0;
    const end = findLineEnd(clusters, start, (width - indent) / fontSize);
    const line = measureLine(clusters, start, end, fontSize);
    lines.push(line);
    start = end;
    if (width === Infinity) continue;
    const isLastLine = end === clusters.length || clusters[end - 1].breakAfter === 'required';
    if (alignment === 'justify' && !isLastLine) justifyLine(line, width - indent);
    const slack = width - indent - line.width;
    const startOffset = indent + slack * { start: 0, justify: 0, center: 0.5, end: 1 }[alignment];
    line.x = direction === 'ltr' ? startOffset : width - startOffset - line.width;
  }
  return lines;
}

/** Returns the smallest constant baseline distance at which the ink of `lines` does not touch. */
export function getMinimumLineHeight(lines: TextLine[]): number {
  let lineHeight = 0;
  for (let index = 1; index < lines.length; index++) {
    const { ascent, fontSize } = lines[index];
    lineHeight = Math.max(lineHeight, lines[index - 1].descent + ascent + LINE_GAP_EM * fontSize);
  }
  return lineHeight;
}

/** Returns the default baseline distance for `lines`, which is larger for tall scripts. */
export function getLineHeight(lines: TextLine[], fontSize: number): number {
  return lines.reduce(
    (lineHeight, line) => Math.max(lineHeight, line.ascent + line.descent + LINE_GAP_EM * fontSize),
    Math.max(DEFAULT_LINE_HEIGHT_EM * fontSize, getMinimumLineHeight(lines)),
  );
}
