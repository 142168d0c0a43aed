import type { Block } from '../../../src/domain/blocks';
import { FLOW_PAGE_CHARACTER_COUNT } from '../../../src/domain/limits';
import { createFlowBlock } from '../flowDocument';
import { checkCount } from '../limits';

/** A range of the file's text. */
interface TxtRange {
  start: number;
  end: number;
}

export interface TxtBlock extends TxtRange {
  block: Block;
  /** Offset of the start of the line, before the indentation and the marker. */
  lineStart: number;
  followsPageBreak: boolean;
}

interface Line extends TxtRange {
  text: string;
  /** True if no blank line or page break lies between this line and the one before. */
  isAdjacent: boolean;
  followsPageBreak: boolean;
}

const LINE_PATTERN = /([^\r\n\f\cZ]*)(\r\n|[\r\n\f\cZ]|$)/g;
const MARKER_PATTERN = /^(\s*)(?:(#{1,6})\s+|([-*•◦▪–]|\p{Nd}{1,3}[.)]|[a-z]\))\s+)?/u;
const UNDERLINE_PATTERN = /^\s*(={3,}|-{3,})\s*$/;
const SENTENCE_END_PATTERN = /[.!?؟۔।]\s+|[。！？]/g;

/** Text whose lines are wrapped by hand has a width in this range, in characters. */
const MIN_WRAP_WIDTH = 50;
const MAX_WRAP_WIDTH = 132;
/** A line this full, with the next line's first word added, was wrapped rather than ended. */
const MIN_WRAPPED_LINE_FILL = 0.9;
const WRAP_WIDTH_PERCENTILE = 0.95;
const SPACES_PER_LIST_LEVEL = 4;

function splitLines(text: string): Line[] {
  const lines: Line[] = [];
  let isAdjacent = false;
  let followsPageBreak = false;
  for (const { 1: content, 2: terminator, index: start } of text.matchAll(LINE_PATTERN)) {
    const lineText = content.trimEnd();
    if (lineText) {
      lines.push({
        text: lineText,
        start,
        end: start + lineText.length,
        isAdjacent,
        followsPageBreak,
      });
      checkCount('txtLines', lines.length);
      followsPageBreak = false;
    }
    followsPageBreak ||= terminator === '\f';
    isAdjacent = lineText !== '' && !followsPageBreak;
  }
  return lines;
}

/** Returns the column at which the text is wrapped, or Infinity if each line is a paragraph. */
function measureWrapWidth(lines: Line[]): number {
  const lengths = lines.map((line) => line.text.length).sort((first, second) => first - second);
  const width = lengths[Math.floor(lengths.length * WRAP_WIDTH_PERCENTILE)];
  return width >= MIN_WRAP_WIDTH && width <= MAX_WRAP_WIDTH ? width : Infinity;
}

function hasColumns(line: Line): boolean {
  return line.text.trimStart().includes('\t') && !parseMarker(line).listMarker;
}

function parseMarker(line: Line): {
  length: number;
  headingLevel?: number;
  listMarker?: string;
  listLevel?: number;
} {
  const [prefix, indentation, hashes, listMarker] = MARKER_PATTERN.exec(line.text)!;
  if (hashes) return { length: prefix.length, headingLevel: hashes.length };
  if (!listMarker) return { length: prefix.length };
  const listLevel = Math.floor(indentation.length / SPACES_PER_LIST_LEVEL);
  return { length: prefix.length, listMarker, listLevel };
}

function continuesLine(previous: Line, line: Line, wrapWidth: number): boolean {
  const { headingLevel, listMarker } = parseMarker(line);
  if (!line.isAdjacent || headingLevel || listMarker || hasColumns(line)) return false;
  if (UNDERLINE_PATTERN.test(line.text) || UNDERLINE_PATTERN.test(previous.text)) return false;
  const [firstWord] = line.text.trimStart().split(' ', 1);
  const endsSentence = /[.!?:;؟。]$/.test(previous.text);
  const startsInLowerCase = /^\p{Ll}/u.test(firstWord);
  // In text that is one sentence a line, every line is full and none is wrapped.
  if (endsSentence && !startsInLowerCase && previous.text.length + firstWord.length < wrapWidth)
    return false;
  return previous.text.length + 1 + firstWord.length >= wrapWidth * MIN_WRAPPED_LINE_FILL;
}

/** Splits a range that is longer than a page at sentence ends, so that each part can be sent. */
function splitLongRange(text: string, { start, end }: TxtRange): TxtRange[] {
  const ranges: TxtRange[] = [];
  let partStart = start;
  while (end - partStart > FLOW_PAGE_CHARACTER_COUNT) {
    const part = text.slice(partStart, partStart + FLOW_PAGE_CHARACTER_COUNT);
    const boundary = [...part.matchAll(SENTENCE_END_PATTERN)].at(-1);
    if (!boundary) break;
    ranges.push({ start: partStart, end: partStart + boundary.index + 1 });
    partStart += boundary.index + boundary[0].length;
  }
  return [...ranges, { start: partStart, end }];
}

/** Reads paragraphs, headings, list items and tab-separated tables from plain text. */
export function readTxtBlocks(text: string): TxtBlock[] {
  const lines = splitLines(text);
  const wrapWidth = measureWrapWidth(lines);
  const txtBlocks: TxtBlock[] = [];
  let tableIndex = -1;
  let rowIndex = 0;

  function addBlock(
    line: Line,
    range: TxtRange,
    fields: Pick<Block, 'kind'> & Partial<Block>,
  ): void {
    const blockLines = text.slice(range.start, range.end).split(/\r\n|[\r\n]/);
    const richText = { text: blockLines.map((part) => part.trim()).join(' '), codes: [] };
    const isFirstOfLine = txtBlocks.at(-1)?.lineStart !== line.start;
    txtBlocks.push({
      ...range,
      block: createFlowBlock(String(txtBlocks.length), richText, fields),
      lineStart: line.start,
      followsPageBreak: line.followsPageBreak && isFirstOfLine,
    });
    checkCount('blocks', txtBlocks.length);
  }

  function addTableRow(line: Line, previous: Line | undefined): void {
    const continuesTable = previous !== undefined && line.isAdjacent && hasColumns(previous);
    rowIndex = continuesTable ? rowIndex + 1 : 0;
    if (!continuesTable) tableIndex++;
    let start = line.start;
    for (const [col, cellText] of line.text.split('\t').entries()) {
      const tableRef = { table: tableIndex, row: rowIndex, col };
      const range = { start, end: start + cellText.length };
      if (cellText.trim()) addBlock(line, range, { kind: 'table_cell', tableRef });
      start = range.end + 1;
    }
  }

  function addParagraph(line: Line, end: number, isUnderlined: boolean): void {
    const { length, ...style } = parseMarker(line);
    if (isUnderlined) style.headingLevel ??= 1;
    const kind = style.headingLevel ? 'heading' : style.listMarker ? 'list_item' : 'paragraph';
    const [firstRange, ...otherRanges] = splitLongRange(text, { start: line.start + length, end });
    addBlock(line, firstRange, { kind, style });
    for (const range of otherRanges) addBlock(line, range, { kind: 'paragraph' });
  }

  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    if (hasColumns(line)) {
      addTableRow(line, lines[index - 1]);
      continue;
    }
    while (lines[index + 1] && continuesLine(lines[index], lines[index + 1], wrapWidth)) index++;
    const next = lines[index + 1];
    const isUnderlined =
      !line.isAdjacent &&
      line === lines[index] &&
      next?.isAdjacent &&
      UNDERLINE_PATTERN.test(next.text);
    addParagraph(line, lines[index].end, isUnderlined);
    if (isUnderlined) index++;
  }
  return txtBlocks;
}
