import type { PageContent, PageLayout, TableLayout } from '../../src/domain/blocks';
import { continuesBlocks } from '../../src/domain/continuation';
import type { Box } from '../../src/domain/geometry';
import { collectCompounds } from './blockText';
import { roundBox } from './boxes';
import { buildSegments } from './buildSegments';
import { sortBy } from './collections';
import { createBlocks, type BlockScope, type UnanchoredBlock } from './createBlocks';
import {
  getFrameWords,
  isQuarterTurn,
  splitIntoFrames,
  toFrameBox,
  toPageBox,
  type Frame,
} from './frames';
import type { LayoutInput } from './layoutInput';
import { splitPage } from './margins';
import { unifyOcrFontSizes } from './ocrFontSizes';
import type { PageContext } from './pageContext';
import { classifyAreas, splitAtPanels } from './panels';
import { divideRegion, type Flow, type Regions } from './regions';
import { findRuledTables } from './ruledTables';
import { createRules } from './rules';
import type { Item } from './sections';
import { getDominantDirection, getDominantFontSize, type Word } from './segment';
import { getMedian } from './statistics';
import type { Table } from './table';
import { extractUnderlines } from './underlines';
import { hasCode } from './verbatim';

interface PageResult extends Pick<PageLayout, 'tables' | 'columnGroups'> {
  blocks: UnanchoredBlock[];
  /** The graphics that some text is drawn on. */
  backgrounds: Set<Box>;
}

function describeFrame(
  input: LayoutInput,
  frame: Frame,
  lines: Word[][],
): { context: PageContext; items: Item[]; backgrounds: Box[] } {
  const toFrameBoxes = (boxes: Box[]): Box[] =>
    isQuarterTurn(frame.angle) ? boxes.map((box) => toFrameBox(frame, box)) : [];
  const words = lines.flat();
  const isOcr = input.ocrSource !== 'native';
  const pageBox = toFrameBox(frame, [0, 0, input.width, input.height]);
  const direction = getDominantDirection(words, 'ltr');
  const graphics = toFrameBoxes(input.graphics);
  const strokes = createRules(toFrameBoxes(input.rules));
  const { rules, segments } = extractUnderlines(
    strokes,
    buildSegments({ rules: strokes, direction, graphics }, lines),
  );
  const { tables, frames, remaining } = findRuledTables(rules, pageBox, segments);
  const areas = classifyAreas(segments, { fills: toFrameBoxes(input.fills), frames, graphics });
  const obstacles = new Set(areas.obstacles);
  const bodyFontSize = isOcr
    ? getMedian(words.map((word) => word.fontSize))
    : getDominantFontSize(words);
  return {
    context: {
      pageBox,
      direction,
      bodyFontSize,
      isOcr,
      hasCode: hasCode(segments),
      rules,
      ...areas,
    },
    items: [...remaining, ...tables],
    backgrounds: graphics.flatMap((box, index) =>
      obstacles.has(box) ? [] : [input.graphics[index]],
    ),
  };
}

function toTableLayout(
  frame: Frame,
  { box, columnEdges, rowEdges }: Table,
  table: number,
): TableLayout {
  const gridLines = [
    columnEdges.map((x) => roundBox(toPageBox(frame, [x, box[1], x, box[3]]))),
    rowEdges.map((y) => roundBox(toPageBox(frame, [box[0], y, box[2], y]))),
  ];
  const [verticalLines, horizontalLines] =
    frame.angle % 180 === 0 ? gridLines : gridLines.reverse();
  return {
    table,
    bbox: roundBox(toPageBox(frame, box)),
    columnEdges: sortBy(
      verticalLines.map((line) => line[0]),
      Number,
    ),
    rowEdges: sortBy(
      horizontalLines.map((line) => line[1]),
      Number,
    ),
  };
}

function addFlow(result: PageResult, scope: BlockScope, flow: Flow): void {
  const blocks = createBlocks(scope, flow);
  if (flow.isNextColumn) blocks[0].continuesPrevious = continuesBlocks(result.blocks, blocks[0]);
  result.blocks.push(...blocks);
}

function addFrame(result: PageResult, input: LayoutInput, frame: Frame, tables: Table[]): void {
  const lines = getFrameWords(frame);
  const { context, items, backgrounds } = describeFrame(input, frame, lines);
  const compounds = collectCompounds(lines.flat());
  const regions: Regions = { flows: [], tables, columnGroups: [] };
  for (const { role, items: partItems, bounds } of splitPage(context, items)) {
    divideRegion(context, partItems, bounds, regions);
    const scope = { context, frame, role, compounds, ocrSource: input.ocrSource };
    const flows = regions.flows.splice(0).flatMap((flow) => splitAtPanels(context, flow));
    for (const flow of flows) addFlow(result, scope, flow);
  }
  for (let index = result.tables.length; index < tables.length; index++) {
    result.tables.push(toTableLayout(frame, tables[index], index));
  }
  if (frame.angle === 0) {
    const toPageBoxes = (group: Box[]): Box[] =>
      group.map((box) => roundBox(toPageBox(frame, box)));
    result.columnGroups.push(...regions.columnGroups.map(toPageBoxes));
  }
  for (const background of backgrounds) result.backgrounds.add(background);
}

/** Finds the blocks of a page and their reading order. Every input word goes into one block. */
export function analyzeLayout(input: LayoutInput): PageContent {
  const result: PageResult = { blocks: [], tables: [], columnGroups: [], backgrounds: new Set() };
  const tables: Table[] = [];
  for (const frame of splitIntoFrames(input)) addFrame(result, input, frame, tables);
  const blocks = result.blocks.map((block, index) => ({ anchor: `b${index}`, ...block }));
  return {
    blocks: input.ocrSource === 'native' ? blocks : unifyOcrFontSizes(blocks),
    layout: {
      columnGroups: result.columnGroups,
      tables: result.tables,
      rules: input.rules.map(roundBox),
      graphics: input.graphics.filter((box) => !result.backgrounds.has(box)).map(roundBox),
    },
    figures: [],
  };
}
