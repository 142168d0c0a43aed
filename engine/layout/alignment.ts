import type { BlockStyle } from '../../src/domain/blocks';
import { getBoxCenter, getBoxWidth, type Box } from '../../src/domain/geometry';
import { getEdgeTolerance, type PageContext } from './pageContext';
import { avoidObstacles } from './panels';
import type { Paragraph } from './paragraphs';
import type { Flow } from './regions';
import { getSpread } from './statistics';

type Alignment = NonNullable<BlockStyle['alignment']>;
type Anchor = Exclude<Alignment, 'justify'>;

const ANCHORS: Anchor[] = ['start', 'center', 'end'];
const PEER_COUNT = 6;
/** A line that starts this close to the edge of a column is indented, not centered. */
const MAX_INDENT_EM = 3;
const CENTER_TOLERANCE_SHARE = 0.015;

/** Returns the x of each anchor of `box`, growing in the reading direction. */
function getAnchors(box: Box, { direction }: Paragraph): Record<Anchor, number> {
  const [center] = getBoxCenter(box);
  return direction === 'rtl'
    ? { start: -box[2], center: -center, end: -box[0] }
    : { start: box[0], center, end: box[2] };
}

function alignByOwnLines(paragraph: Paragraph, tolerance: number): Alignment | null {
  const lines = paragraph.lines.map(({ box }) => getAnchors(box, paragraph));
  const isFlush = (anchor: Anchor, start: number, end?: number): boolean =>
    getSpread(lines.slice(start, end).map((line) => line[anchor])) <= tolerance;
  if (lines.length >= 3 && isFlush('start', 1) && isFlush('end', 0, -1)) return 'justify';
  const flushAnchors = ANCHORS.filter((anchor) => isFlush(anchor, 0));
  if (flushAnchors.length === ANCHORS.length) return null;
  return flushAnchors[0] ?? 'start';
}

/** Neighboring lines of another width share exactly one anchor with the line. */
function alignByPeers(paragraph: Paragraph, flow: Flow, tolerance: number): Anchor | null {
  const [line] = paragraph.lines;
  const peers = flow.columnLines ?? flow.lines;
  const index = peers.indexOf(line);
  const lineAnchors = getAnchors(line.box, paragraph);
  const votes = peers
    .slice(Math.max(0, index - PEER_COUNT), index + PEER_COUNT + 1)
    .map(({ box }) => getAnchors(box, paragraph))
    .map((peer) =>
      ANCHORS.filter((anchor) => Math.abs(peer[anchor] - lineAnchors[anchor]) <= tolerance),
    )
    .filter((shared) => shared.length === 1)
    .flat();
  const counts = ANCHORS.map((anchor) => votes.filter((vote) => vote === anchor).length);
  const maxCount = Math.max(...counts);
  const minCount = flow.columnLines ? 1 : 2;
  return maxCount >= minCount ? ANCHORS[counts.indexOf(maxCount)] : null;
}

export function detectAlignment(context: PageContext, paragraph: Paragraph, flow: Flow): Alignment {
  const [{ box, fontSize }] = paragraph.lines;
  const tolerance = getEdgeTolerance(context, fontSize);
  const ownAlignment = alignByOwnLines(paragraph, tolerance);
  if (paragraph.marker && ownAlignment !== 'justify') return 'start';
  if (ownAlignment) return ownAlignment;

  const line = getAnchors(box, paragraph);
  const container = getAnchors(flow.container, paragraph);
  const freeStart = getAnchors(avoidObstacles(context, box, flow.container), paragraph).start;
  const startSlack = line.start - container.start;
  const followsObstacle = freeStart > container.start && line.start - freeStart < fontSize;
  const peerAlignment = alignByPeers(paragraph, flow, tolerance);
  const isIndented = flow.columnLines === null && startSlack < MAX_INDENT_EM * fontSize;
  if (followsObstacle || (isIndented && peerAlignment !== 'center')) return 'start';
  if (peerAlignment) return peerAlignment;
  if (startSlack <= tolerance) return 'start';
  const centerTolerance = tolerance + CENTER_TOLERANCE_SHARE * getBoxWidth(flow.container);
  if (Math.abs(line.center - container.center) <= centerTolerance) return 'center';
  return container.end - line.end < Math.min(startSlack, fontSize) ? 'end' : 'start';
}
