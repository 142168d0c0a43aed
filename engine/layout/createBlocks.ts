/** Turns the paragraphs of a flow into blocks, in page coordinates. */
import type { Block, BlockKind, BlockLine, BlockStyle, OcrSource } from '../../src/domain/blocks';
import { classifyDirection } from '../../src/domain/direction';
import { getBoxCenter, mergeBoxes, type Box } from '../../src/domain/geometry';
import { detectAlignment } from './alignment';
import { createInlineCodes, joinLines, type IndexedWord } from './blockText';
import { getBounds, roundBox } from './boxes';
import { isQuarterTurn, toPageBox, type Frame } from './frames';
import { getMarkerText } from './listMarkers';
import type { PagePart } from './margins';
import type { PageContext } from './pageContext';
import { avoidObstacles } from './panels';
import { splitIntoParagraphs, type Paragraph } from './paragraphs';
import { getBaseStyle, getHeadingLevels, getListLevels } from './paragraphStyle';
import type { Flow } from './regions';
import { getWords, type Word } from './segment';
import { getSum } from './statistics';

export interface BlockScope {
  context: PageContext;
  frame: Frame;
  role: PagePart['role'];
  ocrSource: OcrSource;
  compounds: Set<string>;
}

/** Anchors are assigned once the order of the whole page is known. */
export type UnanchoredBlock = Omit<Block, 'anchor'>;

interface RankedParagraph extends Paragraph {
  headingLevel: number | null;
  listLevel: number;
}

function classifyBlock(scope: BlockScope, flow: Flow, paragraph: RankedParagraph): BlockKind {
  if (flow.tableRef) return 'table_cell';
  if (scope.role !== 'body') return scope.role;
  const isLabel = flow.columnLines !== null;
  if (!isLabel && paragraph.headingLevel) return 'heading';
  return paragraph.marker ? 'list_item' : 'paragraph';
}

function mergeWordBoxes(words: Word[]): Box {
  return roundBox(mergeBoxes(words.map((word) => word.bbox)));
}

function createLine(indexedWords: IndexedWord[], baseline: number): BlockLine {
  const words = indexedWords.map(({ word }) => word);
  return {
    bbox: mergeWordBoxes(words),
    ascent: Math.round((baseline - getBounds(words)[1]) * 100) / 100,
    words: indexedWords.map(({ word, start, end }) => ({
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

function createBlock(scope: BlockScope, flow: Flow, paragraph: RankedParagraph): UnanchoredBlock {
  const { context, frame } = scope;
  const kind = classifyBlock(scope, flow, paragraph);
  const marker = kind === 'list_item' ? paragraph.marker : null;
  const lineWords = paragraph.lines.map(({ words }, index) =>
    index === 0 && marker ? words.slice(marker.words.length) : words,
  );
  const words = lineWords.flat();
  const { text, lines } = joinLines(lineWords, scope.compounds, paragraph.isVerbatim);
  const headingLevel = kind === 'heading' ? paragraph.headingLevel : null;
  const style: BlockStyle = {
    ...getBaseStyle(context, words),
    alignment: detectAlignment(context, paragraph, flow),
    ...(headingLevel && { headingLevel }),
    ...(marker && {
      listMarker: getMarkerText(marker, context.isOcr),
      listLevel: paragraph.listLevel,
    }),
  };
  const markerColor = marker?.words[0].style.color;
  if (markerColor && markerColor !== style.color) style.listMarkerColor = markerColor;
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

export function createBlocks(scope: BlockScope, flow: Flow): UnanchoredBlock[] {
  const paragraphs = splitIntoParagraphs(scope.context, flow);
  const headingLevels = getHeadingLevels(scope.context, paragraphs);
  const listLevels = getListLevels(paragraphs);
  return paragraphs.map((paragraph, index) =>
    createBlock(scope, flow, {
      ...paragraph,
      headingLevel: headingLevels[index],
      listLevel: listLevels[index],
    }),
  );
}
