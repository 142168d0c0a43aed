/** Groups the lines of one flow into paragraphs. */
import { endsSentence, startsWithLowercase } from '../../src/domain/continuation';
import { hasLetters } from '../../src/domain/direction';
import { getBoxCenter, getBoxWidth, type Box } from '../../src/domain/geometry';
import type { Direction } from '../../src/domain/languages';
import { isSpaceless } from './blockText';
import { getBounds, getOverlapX } from './boxes';
import { getLast, splitBefore } from './collections';
import { findListMarkers, followsDrawnBullet, type ListMarker } from './listMarkers';
import { getEdgeTolerance, isSameFontSize, type PageContext } from './pageContext';
import { avoidObstacles } from './panels';
import type { Flow } from './regions';
import { findRules } from './rules';
import { getBaseDirection, getWords, type Segment } from './segment';
import { getMedian } from './statistics';
import { isNumeric } from './table';
import { isVerbatim } from './verbatim';

const MIN_UNDERESTIMATED_SIZE_RATIO = 0.65;
/** A pitch is the distance from baseline to baseline. */
const MIN_PITCH_EM = 0.6;
const SINGLE_PITCH_EM = 1.3;
const MAX_PITCH_EM = 2.6;
const PITCH_TOLERANCE = 1.18;
const OCR_PITCH_TOLERANCE = 1.3;
const MIN_INDENT_EM = 0.7;
const MAX_INDENT_EM = 3;
/** Lines this long are running text, so the longest of them shows where they wrap. */
const MIN_PROSE_WIDTH_EM = 22;
const MIN_JUSTIFIED_WIDTH_EM = 7;
const MIN_FLUSH_LINE_COUNT = 3;
const FLUSH_EM = 0.3;
const WRAP_SLACK_EM = 1.2;
const SPACELESS_WORD_EM = 2.5;
const MIN_SENTENCE_WORD_COUNT = 3;
const BLANK_PATTERN = /^[_.\s]+$/;
const ADDRESS_PATTERN = /^\S*(?:@|www\.|:\/\/)/;

export interface Paragraph {
  lines: Segment[];
  marker: ListMarker | null;
  direction: Direction;
  isVerbatim: boolean;
}

/** Consecutive lines of the same style, without extra space between them. */
interface Stack {
  context: PageContext;
  direction: Direction;
  markers: Map<Segment, ListMarker>;
  textBox: Box;
  container: Box;
  /** True if the longest lines show where the text wraps. */
  isProse: boolean;
}

function getPitchEm(line: Segment, previous: Segment): number {
  return (line.baseline - previous.baseline) / Math.max(line.fontSize, previous.fontSize);
}

/** Returns the largest pitch, in em, that the flow's line spacing explains. */
function getMaxPitchEm(context: PageContext, lines: Segment[]): number {
  const pitches = lines
    .slice(1)
    .map((line, index) => getPitchEm(line, lines[index]))
    .filter((pitch) => pitch >= MIN_PITCH_EM && pitch <= MAX_PITCH_EM);
  const tolerance = context.isOcr ? OCR_PITCH_TOLERANCE : PITCH_TOLERANCE;
  return Math.max(SINGLE_PITCH_EM, getMedian(pitches)) * tolerance;
}

function isDividedByRule({ rules }: PageContext, line: Segment, previous: Segment): boolean {
  const range: [number, number] = [previous.box[3], line.box[1]];
  return findRules(rules.horizontal, range, getBoxCenter(line.box)[0]).some(
    ({ start, end }) => end - start > getBoxWidth(previous.box) + previous.fontSize,
  );
}

function hasStyleChange(line: Segment, previous: Segment): boolean {
  const [first, last] = [line.words[0].style, getLast(previous.words).style];
  const isUniform = (segment: Segment): boolean =>
    segment.words.every(({ style }) => style.bold === segment.words[0].style.bold);
  const changesWeight = Boolean(first.bold) !== Boolean(last.bold) && isUniform(previous);
  const changesColor =
    first.color !== last.color && isUniform(line) && !first.linkUrl && !last.linkUrl;
  return (changesWeight || changesColor) && !continuesSentence(line, previous);
}

/** The last line of a paragraph may hold nothing but an inline formula or identifier. */
function endsParagraphInline(line: Segment, previous: Segment): boolean {
  return (
    Math.abs(line.box[0] - previous.box[0]) < MIN_INDENT_EM * line.fontSize &&
    getBoxWidth(previous.box) >= MIN_PROSE_WIDTH_EM * previous.fontSize &&
    !endsSentence(previous.text) &&
    /[.,]$/.test(line.text)
  );
}

function changesFontSize(context: PageContext, line: Segment, previous: Segment): boolean {
  // OCR underestimates a short line that has no tall letters.
  const isUnderestimated =
    context.isOcr &&
    line.fontSize < previous.fontSize &&
    line.fontSize >= MIN_UNDERESTIMATED_SIZE_RATIO * previous.fontSize &&
    continuesSentence(line, previous);
  return !isUnderestimated && !isSameFontSize(context, line.fontSize, previous.fontSize);
}

function startsStack(
  context: PageContext,
  line: Segment,
  previous: Segment,
  maxPitchEm: number,
): boolean {
  const pitchEm = getPitchEm(line, previous);
  const verbatimCount = [line, previous].filter(({ words }) => isVerbatim(context, words)).length;
  if (verbatimCount === 2) return pitchEm > maxPitchEm;
  if (verbatimCount === 1) {
    const isScript = pitchEm < 1 && !(hasLetters(line.text) && hasLetters(previous.text));
    return !isScript && !(pitchEm <= maxPitchEm && endsParagraphInline(line, previous));
  }
  const pitchLimitEm = continuesSentence(line, previous) ? MAX_PITCH_EM : maxPitchEm;
  return (
    pitchEm < MIN_PITCH_EM ||
    pitchEm > pitchLimitEm ||
    getOverlapX(line.box, previous.box) < -MAX_INDENT_EM * previous.fontSize ||
    changesFontSize(context, line, previous) ||
    isDividedByRule(context, line, previous) ||
    hasStyleChange(line, previous)
  );
}

function continuesSentence(line: Segment, previous: Segment): boolean {
  if (!startsWithLowercase(line.text) || ADDRESS_PATTERN.test(line.text)) return false;
  if (/\p{L}[-\u00ad]$/u.test(previous.text)) return true;
  return !endsSentence(previous.text) && previous.words.length >= MIN_SENTENCE_WORD_COUNT;
}

/** Returns the coordinate at which `box` starts, growing in the reading direction. */
export function getStart(box: Box, direction: Direction): number {
  return direction === 'rtl' ? -box[2] : box[0];
}

function getFirstWordWidth({ words, fontSize, text }: Segment): number {
  if (isSpaceless(text[0])) return SPACELESS_WORD_EM * fontSize;
  const wordCount = words.findIndex((word) => word.hasSpaceAfter) + 1 || words.length;
  return getBoxWidth(getBounds(words.slice(0, wordCount)));
}

function isCenteredOn(stack: Stack, line: Segment, previous: Segment): boolean {
  const offset = getBoxCenter(line.box)[0] - getBoxCenter(previous.box)[0];
  return Math.abs(offset) <= getEdgeTolerance(stack.context, line.fontSize);
}

/** Returns true if the first word of `line` would have fitted after `previous` within `limits`. */
function hasSlackForNextWord(stack: Stack, line: Segment, previous: Segment, limits: Box): boolean {
  const free = avoidObstacles(stack.context, previous.box, limits);
  const startSlack = getStart(previous.box, stack.direction) - getStart(free, stack.direction);
  const totalSlack = getBoxWidth(free) - getBoxWidth(previous.box);
  const slack = isCenteredOn(stack, line, previous) ? totalSlack : totalSlack - startSlack;
  return slack > getFirstWordWidth(line) + WRAP_SLACK_EM * line.fontSize;
}

function isForcedBreak(stack: Stack, line: Segment, previous: Segment): boolean {
  if (!hasLetters(line.text) && !hasLetters(previous.text)) return true;
  if (BLANK_PATTERN.test(previous.text)) return true;

  const isComplete = endsSentence(previous.text) || ADDRESS_PATTERN.test(line.text);
  return hasSlackForNextWord(
    stack,
    line,
    previous,
    stack.isProse && !isComplete ? stack.textBox : stack.container,
  );
}

function changesIndent(stack: Stack, line: Segment, paragraph: Segment[]): boolean {
  const previous = getLast(paragraph);
  const shift = getStart(line.box, stack.direction) - getStart(previous.box, stack.direction);
  if (Math.abs(shift) < MIN_INDENT_EM * line.fontSize) return false;
  if (isCenteredOn(stack, line, previous)) return false;
  if (paragraph.length > 1) return true;
  const isHangingIndent = stack.markers.has(previous) || !endsSentence(previous.text);
  return shift > 0 && !isHangingIndent;
}

function startsListItem(stack: Stack, line: Segment, paragraph: Segment[]): boolean {
  const marker = stack.markers.get(line);
  if (!marker) return followsDrawnBullet(stack.context, line);
  return (
    marker.type === 'bullet' ||
    marker.isTabbed ||
    stack.markers.has(paragraph[0]) ||
    endsSentence(getLast(paragraph).text)
  );
}

function startsParagraph(stack: Stack, line: Segment, paragraph: Segment[]): boolean {
  const previous = getLast(paragraph);
  if (startsListItem(stack, line, paragraph)) return true;
  if (previous.words.some((word) => word.isLeader)) return true;
  if (continuesSentence(line, previous)) return false;
  return changesIndent(stack, line, paragraph) || isForcedBreak(stack, line, previous);
}

function isProse(lines: Segment[]): boolean {
  const width = getBoxWidth(getBounds(lines));
  const [{ fontSize }] = lines;
  const fullLines = lines.filter(
    ({ box, text }) => width - getBoxWidth(box) < FLUSH_EM * fontSize && !isNumeric(text),
  );
  const isJustified = fullLines.length >= Math.max(MIN_FLUSH_LINE_COUNT, lines.length / 2);
  return width >= (isJustified ? MIN_JUSTIFIED_WIDTH_EM : MIN_PROSE_WIDTH_EM) * fontSize;
}

export function splitIntoParagraphs(context: PageContext, { lines, container }: Flow): Paragraph[] {
  const markers = findListMarkers(lines);
  const maxPitchEm = getMaxPitchEm(context, lines);
  const stacks = splitBefore(lines, (line, previous) =>
    startsStack(context, line, previous, maxPitchEm),
  );
  return stacks.flatMap((stackLines): Paragraph[] => {
    const words = getWords(stackLines);
    const direction = getBaseDirection(words, context.direction);
    if (isVerbatim(context, words)) {
      return [{ lines: stackLines, marker: null, direction, isVerbatim: true }];
    }
    const textBox = getBounds(stackLines);
    const stack = { context, direction, markers, container, textBox, isProse: isProse(stackLines) };
    return splitBefore(stackLines, (line, _, paragraph) =>
      startsParagraph(stack, line, paragraph),
    ).map((paragraph) => ({
      lines: paragraph,
      marker: markers.get(paragraph[0]) ?? null,
      direction: getBaseDirection(getWords(paragraph), direction),
      isVerbatim: false,
    }));
  });
}
