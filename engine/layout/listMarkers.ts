import { getBoxHeight, getBoxWidth } from '../../src/domain/geometry';
import { getBounds, getOverlapX, getOverlapY } from './boxes';
import type { PageContext } from './pageContext';
import type { Segment, Word } from './segment';

/** The ranges are geometric shapes, dingbat ornaments and dingbat arrows. */
const BULLET_PATTERN = /^[•‣⁃∙·・※★☆♦☐☑☒✓✔\u25a0-\u25ff\u2726-\u2756\u2794-\u27be]$/u;
/** These also occur in running text. */
const DASH_PATTERN = /^[-–—*＊+»«°o¢®©→⇒]$/u;
/** What OCR makes of a round bullet. */
const MISREAD_BULLET_PATTERN = /^[*+»«°o¢®©]$/u;
const NUMBER_PATTERN = /^(?:[(（]?\p{Nd}{1,3}[.)）、．]|\p{Nd}{1,2}(?:\.\p{Nd}{1,2})+\.?|[①-⑳])$/u;
const LETTER_PATTERN = /^(?:\(?(?:[a-zа-яα-ωא-תء-ي가-하]|[ivx]{2,5})[.)]|[ア-ン])$/iu;
const PHONE_NUMBER_PATTERN = /^\(\d{2,3}\)\d{3}/;
const TAB_GAP_EM = 0.55;
const MAX_DRAWN_BULLET_EM = 0.6;
const MAX_DRAWN_BULLET_GAP_EM = 2;

type MarkerType = 'bullet' | 'dash' | 'number' | 'letter';

export interface ListMarker {
  type: MarkerType;
  text: string;
  words: Word[];
  /** True if a gap wider than a space follows it. */
  isTabbed: boolean;
}

export function classifyMarker(text: string): MarkerType | null {
  if (BULLET_PATTERN.test(text)) return 'bullet';
  if (DASH_PATTERN.test(text)) return 'dash';
  if (NUMBER_PATTERN.test(text)) return 'number';
  return LETTER_PATTERN.test(text) ? 'letter' : null;
}

export function getMarkerText({ text }: ListMarker, isOcr: boolean): string {
  return isOcr && MISREAD_BULLET_PATTERN.test(text) ? '•' : text;
}

/** Returns the first word of `segment` if it has the form of a marker and text follows it. */
function findMarkerCandidate({ words, fontSize }: Segment): ListMarker | null {
  const wordCount = BULLET_PATTERN.test(words[0].text)
    ? 1
    : words.findIndex((word) => word.hasSpaceAfter) + 1;
  if (wordCount === 0 || wordCount === words.length || words[wordCount].isLeader) return null;
  const markerWords = words.slice(0, wordCount);
  const text = markerWords.map((word) => word.text).join('');
  const type = classifyMarker(text);
  if (!type || PHONE_NUMBER_PATTERN.test(text + words[wordCount].text)) return null;
  const gap = -getOverlapX(getBounds(markerWords), getBounds(words.slice(wordCount)));
  return { type, text, words: markerWords, isTabbed: gap >= TAB_GAP_EM * fontSize };
}

/** Markers of one list have the same shape, such as `(0)` or `a.`. */
function getShape(marker: string): string {
  if (MISREAD_BULLET_PATTERN.test(marker)) return '*';
  return marker.replace(/\p{N}+/gu, '0').replace(/\p{L}+/gu, 'a');
}

/**
 * Finds the markers of the lines of one column. A marker that could be a word, as in
 * "3. Oktober" or "A. Smith", counts only if a tab follows it or another line has its shape.
 */
export function findListMarkers(lines: Segment[]): Map<Segment, ListMarker> {
  const candidates = lines.flatMap((line) => {
    const marker = findMarkerCandidate(line);
    return marker ? [{ line, marker }] : [];
  });
  const shapes = candidates.map(({ marker }) => getShape(marker.text));
  const confirmed = candidates.filter(({ marker: { type, text, isTabbed } }) => {
    if (type === 'bullet' || isTabbed) return true;
    const isWordOrDecimal = /[\p{L}\p{Nd}]$/u.test(text);
    return (
      !isWordOrDecimal && shapes.indexOf(getShape(text)) !== shapes.lastIndexOf(getShape(text))
    );
  });
  return new Map(confirmed.map(({ line, marker }) => [line, marker]));
}

/** A bullet that is an image or an icon stays on the page, but still begins a paragraph. */
export function followsDrawnBullet(
  { obstacles }: PageContext,
  { box, fontSize }: Segment,
): boolean {
  return obstacles.some(
    (obstacle) =>
      Math.max(getBoxWidth(obstacle), getBoxHeight(obstacle)) < MAX_DRAWN_BULLET_EM * fontSize &&
      getOverlapY(obstacle, box) > 0 &&
      -getOverlapX(obstacle, box) < MAX_DRAWN_BULLET_GAP_EM * fontSize,
  );
}
