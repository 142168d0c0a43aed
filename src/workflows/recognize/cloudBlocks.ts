/** The cloud gives a box for each block, but none for its lines and words: those are estimated. */
import type { Schemas } from '../../api/apiClient';
import type { Block, BlockLine, BlockWord } from '../../domain/blocks';
import { classifyDirection, getFirstStrongDirection } from '../../domain/direction';
import { getBoxHeight, getBoxWidth, scaleBox, type Box, type Size } from '../../domain/geometry';

/** Multiples of the font size. */
const LINE_HEIGHT = 1.35;
const ASCENT = 0.85;
const CHARACTER_WIDTH = 0.5;

/** Long runs are cut, so that text without spaces can be divided into lines. */
const WORD_PATTERN = /\S{1,24}/gu;

type TextRange = Pick<BlockWord, 'start' | 'end'>;

/** Solves for the count at which the text fills the box. */
function estimateLineCount(text: string, box: Box): number {
  const aspectRatio = getBoxHeight(box) / Math.max(1, getBoxWidth(box));
  return Math.max(
    1,
    Math.round(Math.sqrt((text.length * CHARACTER_WIDTH * aspectRatio) / LINE_HEIGHT)),
  );
}

function splitIntoRows(text: string, lineCount: number): TextRange[][] {
  const rows: TextRange[][] = Array.from({ length: lineCount }, () => []);
  for (const { index: start, 0: word } of text.matchAll(WORD_PATTERN)) {
    rows[Math.floor((start / text.length) * lineCount)].push({ start, end: start + word.length });
  }
  return rows.filter((row) => row.length > 0);
}

/** Spreads the words of `row` over `bbox`, so that together they cover all its ink. */
function createLine(
  row: TextRange[],
  bbox: Box,
  fontSize: number,
  isRightToLeft: boolean,
): BlockLine {
  const rowStart = row[0].start;
  const rowLength = row[row.length - 1].end - rowStart;
  const getX = (offset: number): number => {
    const distance = (getBoxWidth(bbox) * (offset - rowStart)) / rowLength;
    return isRightToLeft ? bbox[2] - distance : bbox[0] + distance;
  };
  const words = row.map(({ start, end }): BlockWord => {
    const edges = [getX(start), getX(end)];
    return { start, end, bbox: [Math.min(...edges), bbox[1], Math.max(...edges), bbox[3]] };
  });
  return { bbox, ascent: ASCENT * fontSize, words };
}

function toBlock(
  { kind, text, box, tableRef }: Schemas['RecognizedBlock'],
  index: number,
  pageSize: Size,
): Block {
  const bbox = scaleBox(box as Box, pageSize.width, pageSize.height);
  const rows = splitIntoRows(text, estimateLineCount(text, bbox));
  const lineHeight = getBoxHeight(bbox) / rows.length;
  const fontSize = rows.length > 1 ? lineHeight / LINE_HEIGHT : lineHeight;
  const isRightToLeft = getFirstStrongDirection(text) === 'rtl';
  const lines = rows.map((row, rowIndex) => {
    const top = bbox[1] + rowIndex * lineHeight;
    return createLine(row, [bbox[0], top, bbox[2], top + lineHeight], fontSize, isRightToLeft);
  });
  return {
    anchor: `b${index}`,
    kind,
    text,
    codes: [],
    bbox,
    geometry: { lines, container: bbox, angle: 0 },
    tableRef,
    direction: classifyDirection(text),
    style: { fontSize, bold: kind === 'heading' },
    ocrSource: 'cloud',
    confidence: null,
    isTranslatable: true,
    continuesPrevious: false,
  };
}

export function convertCloudBlocks(blocks: Schemas['RecognizedBlock'][], pageSize: Size): Block[] {
  return blocks
    .filter(({ text }) => text.trim() !== '')
    .map((block, index) => toBlock(block, index, pageSize));
}
