/** Turns the paragraphs of a flow into blocks, in page coordinates. */
import type { Block, BlockKind, BlockLine, BlockStyle, OcrSource } from '../../src/domain/blocks';
import { classifyDirection, hasLetters } from '../../src/domain/direction';
import { getBoxCenter, mergeBoxes, type Box } from '../../src/domain/geometry';
import { detectAlignment } from './alignment';
import { createInlineCodes, joinLines, type PlacedWord } from './blockText';
import { getBounds, roundBox } from './boxes';
import { isQuarterTurn, toPageBox, type Frame } from './frames';
import type { PagePart } from './margins';
import type { PageContext } from './pageContext';
import { avoidObstacles } from './panels';
import { getStart, splitIntoParagraphs, type Paragraph } from './paragraphs';
import type { Flow } from './regions';
import { getDominantFontSize, getWords, type Word } from './segment';
import { getMedian, getSum, getWeightedMode } from './statistics';

const MIN_HEADING_RATIO = 1.22;
const MIN_OCR_HEADING_RATIO = 1.3;
/** The smallest ratio to the body's font size for levels 1 and 2; the rest are level 3. */
const HEADING_LEVEL_RATIOS = [1.55, 1.25];
const MAX_HEADING_LINE_COUNT = 3;
const MAX_BOLD_HEADING_LENGTH = 90;
const LIST_INDENT_EM = 0.8;

export interface BlockScope {
  context: PageContext;
  frame: Frame;
  role: PagePart['role'];
  ocrSource: OcrSource;
  compounds: Set<string>;
}

/** Anchors are assigned once the order of the whole page is known. */
export type UnanchoredBlock = Omit<Block, 'anchor'>;

function getBaseStyle({ isOcr }: PageContext, words: Word[]): BlockStyle {
  const letterWords = words.filter((word) => hasLetters(word.text));
  const sample = letterWords.length > 0 ? letterWords : words;
  const color = getWeightedMode(
    words,
    (word) => word.style.color,
    (word) => word.text.length,
  );
  const estimatedSize = Math.round(getMedian(words.map((word) => word.fontSize)) * 10) / 10;
  return {
    fontSize: isOcr ? estimatedSize : getDominantFontSize(words),
    ...(sample.every((word) => word.style.bold) && { bold: true }),
    ...(sample.every((word) => word.style.italic) && { italic: true }),
    ...(color && { color }),
  };
}

function getHeadingLevel(context: PageContext, paragraph: Paragraph): number | null {
  const { lines, marker, isVerbatim } = paragraph;
  const text = lines.map((line) => line.text).join(' ');
  const isBulleted = marker !== null && marker.type !== 'number' && marker.type !== 'letter';
  if (isVerbatim || isBulleted || lines.length > MAX_HEADING_LINE_COUNT) return null;
  if (!hasLetters(text) || /[.,;:。]$/.test(text)) return null;
  const { fontSize = 0, bold } = getBaseStyle(context, getWords(lines));
  const ratio = fontSize / context.bodyFontSize;
  const isLarge = ratio >= (context.isOcr ? MIN_OCR_HEADING_RATIO : MIN_HEADING_RATIO);
  const isBoldTitle = bold && ratio > 0.95 && text.length <= MAX_BOLD_HEADING_LENGTH;
  if (!isLarge && !isBoldTitle) return null;
  return HEADING_LEVEL_RATIOS.filter((minimum) => ratio < minimum).length + 1;
}

function classifyBlock(scope: BlockScope, flow: Flow, paragraph: Paragraph): BlockKind {
  if (flow.tableRef) return 'table_cell';
  if (scope.role !== 'body') return scope.role;
  const isLabel = flow.columnLines !== null;
  if (!isLabel && getHeadingLevel(scope.context, paragraph)) return 'heading';
  return paragraph.marker ? 'list_item' : 'paragraph';
}

function mergeWordBoxes(words: Word[]): Box {
  return roundBox(mergeBoxes(words.map((word) => word.bbox)));
}

function createLine(placedWords: PlacedWord[], baseline: number): BlockLine {
  const words = placedWords.map(({ word }) => word);
  return {
    bbox: mergeWordBoxes(words),
    ascent: Math.round((baseline - getBounds(words)[1]) * 100) / 100,
    words: placedWords.map(({ word, start, end }) => ({
      start,
      end,
      bbox: roundBox(word.bbox),
      ...(word.isUncertain && { isUncertain: true }),
    })),
  };
}

function getConfidence(words: Word[]): number | null {
  const rated = words.filter((word) => word.confidence !== null);
  if (rated.length === 0) return null;
  const total = getSum(rated.map((word) => (word.confidence ?? 0) * word.text.length));
  return Math.round(total / getSum(rated.map((word) => word.text.length)));
}

/** Centered text keeps its position only if the container has the same center. */
function fitContainer(container: Box, text: Box, alignment: BlockStyle['alignment']): Box {
  if (alignment !== 'center') return container;
  const [center] = getBoxCenter(text);
  const radius = Math.min(center - container[0], container[2] - center);
  return [center - radius, container[1], center + radius, container[3]];
}

function createBlock(
  scope: BlockScope,
  flow: Flow,
  paragraph: Paragraph,
  listLevel: number,
): UnanchoredBlock {
  const { context, frame } = scope;
  const kind = classifyBlock(scope, flow, paragraph);
  const marker = kind === 'list_item' ? paragraph.marker : null;
  const lineWords = paragraph.lines.map(({ words }, index) =>
    index === 0 && marker ? words.slice(marker.words.length) : words,
  );
  const words = lineWords.flat();
  const { text, lines } = joinLines(lineWords, scope.compounds, paragraph.isVerbatim);
  const headingLevel = kind === 'heading' ? getHeadingLevel(context, paragraph) : null;
  const style: BlockStyle = {
    ...getBaseStyle(context, words),
    alignment: detectAlignment(context, paragraph, flow),
    ...(headingLevel && { headingLevel }),
    ...(marker && { listMarker: marker.text, listLevel }),
  };
  const textBox = getBounds(paragraph.lines);
  const freeBox = avoidObstacles(context, textBox, flow.container);
  const containerBox = toPageBox(frame, fitContainer(freeBox, textBox, style.alignment));
  const inkBox = mergeWordBoxes(getWords(paragraph.lines));
  const container = isQuarterTurn(frame.angle) ? mergeBoxes([containerBox, inkBox]) : inkBox;
  return {
    kind,
    text,
    codes: paragraph.isVerbatim ? [] : createInlineCodes(lines.flat(), style),
    bbox: mergeWordBoxes(words),
    geometry: {
      lines: lines.map((line, index) => createLine(line, paragraph.lines[index].baseline)),
      container: roundBox(container),
      angle: frame.angle,
      ...(marker && { markerBox: mergeWordBoxes(marker.words) }),
    },
    tableRef: flow.tableRef,
    direction: classifyDirection(text),
    style,
    ocrSource: scope.ocrSource,
    confidence: getConfidence(words),
    isTranslatable: !paragraph.isVerbatim,
    continuesPrevious: false,
  };
}

/** Returns the nesting depth of each paragraph, from the indents of consecutive list items. */
function getListLevels(paragraphs: Paragraph[]): number[] {
  let indents: number[] = [];
  return paragraphs.map(({ marker, lines: [{ box, fontSize }], direction }) => {
    const indent = getStart(box, direction);
    indents = indents.filter((outer) => outer < indent - LIST_INDENT_EM * fontSize);
    const level = indents.length;
    if (marker) indents.push(indent);
    return level;
  });
}

export function createBlocks(scope: BlockScope, flow: Flow): UnanchoredBlock[] {
  const paragraphs = splitIntoParagraphs(scope.context, flow);
  const listLevels = getListLevels(paragraphs);
  return paragraphs.map((paragraph, index) =>
    createBlock(scope, flow, paragraph, listLevels[index]),
  );
}
