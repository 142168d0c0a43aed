/** Cuts lines at every wide gap, then joins the pieces again wherever no gutter runs between them. */
import { hasLetters } from '../../src/domain/direction';
import { getBoxCenter, getBoxHeight, type Box } from '../../src/domain/geometry';
import { MIN_GUTTER_EM } from './bands';
import { getBounds, getOverlapX, getOverlapY } from './boxes';
import { getLast, groupBy, sliceByRange, sortBy, splitBefore, UnionFind } from './collections';
import { mergeDropCaps } from './dropCaps';
import { isLeaderGap, splitAtLeader } from './leaders';
import { classifyMarker } from './listMarkers';
import type { PageContext } from './pageContext';
import { hasRule } from './rules';
import { createSegment, getBaseDirection, getWords, type Segment, type Word } from './segment';
import { getMedian, getShare } from './statistics';

const WIDE_GAP_EM = 0.65;
const MIN_SPACE_SAMPLE_WORD_COUNT = 5;
const SPACE_VARIATION = 1.25;
const MIN_SPACE_EM = 0.12;
const MAX_WORD_GAP_EM = 1.7;
/** A justified line of few words, or a typewritten one, has wider gaps. */
const MAX_STRETCHED_GAP_EM = 3;
const MAX_MARKER_GAP_EM = 4;
const GUTTER_SEARCH_EM = 6;
const GUTTER_TOLERANCE_EM = 2.5;
/** For a gap that is much wider than the spaces beside it, as between centered column titles. */
const WIDE_GUTTER_TOLERANCE_EM = 6;
const OUTLIER_GAP_EM = 1;
const ADJACENT_LINE_EM = 1.7;
const MIN_GUTTER_SUPPORT = 2;
const RULE_SLACK_POINTS = 1;
/** Of the height of the word beside it. */
const MIN_INLINE_GRAPHIC_SHARE = 0.5;
const MAX_SIZE_RATIO = 2.2;

interface SegmentContext extends Pick<PageContext, 'rules' | 'direction'> {
  graphics: Box[];
}

function isSeparatedByRule({ rules }: SegmentContext, left: Box, right: Box): boolean {
  return hasRule(
    rules.vertical,
    [left[2] - RULE_SLACK_POINTS, right[0] + RULE_SLACK_POINTS],
    getBoxCenter(left)[1],
  );
}

/** A check box, an icon or a form field between two words must not end up under a translation. */
function isSeparatedByGraphic({ graphics }: SegmentContext, left: Box, right: Box): boolean {
  const minSize = MIN_INLINE_GRAPHIC_SHARE * getBoxHeight(left);
  if (right[0] - left[2] < minSize) return false;
  return graphics.some(
    (graphic) =>
      graphic[0] >= left[2] - RULE_SLACK_POINTS &&
      graphic[2] <= right[0] + RULE_SLACK_POINTS &&
      getOverlapY(graphic, left) >= minSize,
  );
}

function isSeparated(context: SegmentContext, left: Box, right: Box): boolean {
  return isSeparatedByRule(context, left, right) || isSeparatedByGraphic(context, left, right);
}

/** The stretched spaces of justified lines can line up by chance, and must not pass for a gutter. */
function getWideGapEm(sorted: Word[]): number {
  const isText = getShare(sorted, (word) => hasLetters(word.text)) > 0.5;
  if (sorted.length < MIN_SPACE_SAMPLE_WORD_COUNT || !isText) return WIDE_GAP_EM;
  const gapsEm = sorted
    .slice(1)
    .map((word, index) => (word.box[0] - sorted[index].box[2]) / word.fontSize);
  const spaceEm = getMedian(gapsEm);
  return spaceEm > OUTLIER_GAP_EM ? WIDE_GAP_EM : Math.max(WIDE_GAP_EM, SPACE_VARIATION * spaceEm);
}

function cutLine(context: SegmentContext, words: Word[]): Segment[] {
  const sorted = sortBy(words, (word) => word.box[0]);
  const wideGapEm = getWideGapEm(sorted);
  const runs = splitBefore(
    sorted,
    (word, previous) =>
      word.box[0] - previous.box[2] > wideGapEm * Math.max(word.fontSize, previous.fontSize) ||
      isSeparated(context, previous.box, word.box),
  );
  return runs.map((run) => createSegment(sortBy(run, (word) => word.wordIndex)));
}

function findPiecesNear(pieces: Segment[], { baseline, fontSize }: Segment, em: number): Segment[] {
  const distance = em * fontSize;
  return sliceByRange(pieces, (piece) => piece.baseline, [
    baseline - distance,
    baseline + distance,
  ]);
}

function isOnSameLine(first: Segment, second: Segment): boolean {
  const heights = [getBoxHeight(first.box), getBoxHeight(second.box)];
  return (
    getOverlapY(first.box, second.box) > Math.min(...heights) / 2 &&
    Math.max(...heights) < MAX_SIZE_RATIO * Math.min(...heights)
  );
}

function findRightNeighbor(pieces: Segment[], piece: Segment): Segment | undefined {
  const minLeft = Math.max(piece.box[2] - piece.fontSize / 2, getBoxCenter(piece.box)[0]);
  const candidates = findPiecesNear(pieces, piece, 1).filter(
    (other) => other.box[0] > minLeft && isOnSameLine(piece, other),
  );
  return sortBy(candidates, (other) => other.box[0])[0];
}

/** Follows a gap through `pieces`, nearest first, and counts those that border it on each side. */
function traceGap(pieces: Segment[], left: Segment, right: Segment): [number, number] {
  const { fontSize } = left;
  let [start, end] = [left.box[2], right.box[0]];
  const isOutlier =
    end - start >= OUTLIER_GAP_EM * fontSize && left.words.length + right.words.length > 2;
  const tolerance = (isOutlier ? WIDE_GUTTER_TOLERANCE_EM : GUTTER_TOLERANCE_EM) * fontSize;
  const counts: [number, number] = [0, 0];
  for (const { box } of pieces) {
    const isOnLeft = box[0] - start < end - box[2];
    if (isOnLeft) start = Math.max(start, box[2]);
    else end = Math.min(end, box[0]);
    if (end - start < MIN_GUTTER_EM * fontSize) break;
    const distance = isOnLeft ? start - box[2] : box[0] - end;
    if (distance < tolerance) counts[isOnLeft ? 0 : 1]++;
  }
  return counts;
}

function isGutter(pieces: Segment[], left: Segment, right: Segment): boolean {
  const nearby = findPiecesNear(pieces, left, GUTTER_SEARCH_EM).filter(
    (piece) => !isOnSameLine(piece, left),
  );
  const above = nearby.filter((piece) => piece.baseline < left.baseline).reverse();
  const below = nearby.filter((piece) => piece.baseline > left.baseline);
  const [leftAbove, rightAbove] = traceGap(above, left, right);
  const [leftBelow, rightBelow] = traceGap(below, left, right);
  return Math.min(leftAbove + leftBelow, rightAbove + rightBelow) >= MIN_GUTTER_SUPPORT;
}

/** Returns true if the lines next to the gap are running text that passes over it. */
function isInsideParagraph(pieces: Segment[], left: Segment, right: Segment): boolean {
  const gapBox: Box = [left.box[2], 0, right.box[0], 0];
  const covering = findPiecesNear(pieces, left, ADJACENT_LINE_EM).filter(
    ({ box }) => getOverlapX(box, gapBox) > (gapBox[2] - gapBox[0]) / 2,
  );
  return (
    covering.some((piece) => piece.baseline < left.baseline) &&
    covering.some((piece) => piece.baseline > left.baseline)
  );
}

function isMarkerBeforeText(context: SegmentContext, left: Segment, right: Segment): boolean {
  const isRtl = getBaseDirection(getWords([left, right]), context.direction) === 'rtl';
  const [marker, text] = isRtl ? [right, left] : [left, right];
  return classifyMarker(marker.text) !== null && hasLetters(text.text);
}

function shouldJoin(
  context: SegmentContext,
  pieces: Segment[],
  left: Segment,
  right: Segment,
): boolean {
  const gapEm = (right.box[0] - left.box[2]) / Math.max(left.fontSize, right.fontSize);
  if (gapEm > MAX_MARKER_GAP_EM || isSeparated(context, left.box, right.box)) return false;
  if (gapEm <= WIDE_GAP_EM || isMarkerBeforeText(context, left, right)) return true;
  if (isLeaderGap(left, right)) return true;
  if (gapEm > OUTLIER_GAP_EM && left.words[0].style.color !== right.words[0].style.color)
    return false;
  if (gapEm > MAX_STRETCHED_GAP_EM || isGutter(pieces, left, right)) return false;
  return gapEm <= MAX_WORD_GAP_EM || isInsideParagraph(pieces, left, right);
}

/** Words of one input line keep their order; separate lines follow the base direction. */
function joinPieces(context: SegmentContext, pieces: Segment[]): Segment {
  if (pieces.length === 1) return pieces[0];
  const words = getWords(pieces);
  const sign = getBaseDirection(words, context.direction) === 'rtl' ? -1 : 1;
  const fragments = sortBy(
    [...groupBy(words, (word) => word.lineIndex).values()],
    (fragment) => sign * getBounds(fragment)[0],
  ).map((fragment) => sortBy(fragment, (word) => word.wordIndex));
  const joined = fragments.flatMap((fragment, index) => {
    const next = fragments[index + 1];
    if (!next) return fragment;
    const last = getLast(fragment);
    const gap = -getOverlapX(getBounds(fragment), getBounds(next));
    return [
      ...fragment.slice(0, -1),
      { ...last, hasSpaceAfter: gap > MIN_SPACE_EM * last.fontSize },
    ];
  });
  return createSegment(joined);
}

export function buildSegments(context: SegmentContext, lines: Word[][]): Segment[] {
  const pieces = sortBy(
    lines.flatMap((words) => cutLine(context, words)),
    (piece) => piece.baseline,
  );
  const indexes = new Map(pieces.map((piece, index) => [piece, index]));
  const sets = new UnionFind(pieces.length);
  pieces.forEach((piece, index) => {
    const neighbor = findRightNeighbor(pieces, piece);
    if (neighbor && shouldJoin(context, pieces, piece, neighbor)) {
      sets.mergeSets(index, indexes.get(neighbor) ?? index);
    }
  });
  const joined = sets.groupItems(pieces).map((group) => joinPieces(context, group));
  return mergeDropCaps(joined.flatMap(splitAtLeader));
}
