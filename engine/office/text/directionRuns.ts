/**
 * Office ignores bidi isolates or draws them as boxes. A range such as "+49 30 1234567" keeps its
 * order in a right-to-left paragraph through a run of its own and left-to-right marks instead.
 */
import { findIsolatedRanges } from '../../../src/domain/bidiIsolation';
import { hasRtlLetters } from '../../../src/domain/direction';
import type { Direction } from '../../../src/domain/languages';

interface DirectionRun {
  text: string;
  direction: Direction;
}

const LEFT_TO_RIGHT_MARK = '\u200e';

/** An amount or a time keeps its order as it is. A date needs its own run in Word, but no marks. */
const AMOUNT_PATTERN = /^\d+([.,:]\d+)*$/;
const PLAIN_NUMBER_PATTERN = /^\d+([.,:/]\d+)*$/;

function addMarks(text: string): string {
  if (PLAIN_NUMBER_PATTERN.test(text)) return text;
  const prefix = /^[\p{L}\u200e]/u.test(text) ? '' : LEFT_TO_RIGHT_MARK;
  const suffix = /[\p{L}\p{M}\d]$/u.test(text) ? '' : LEFT_TO_RIGHT_MARK;
  return prefix + text + suffix;
}

/** Splits each of `texts`, the consecutive runs of one paragraph, where its direction changes. */
export function splitByDirection(texts: string[], paragraphDirection: Direction): DirectionRun[][] {
  const paragraphText = texts.join('');
  const isUniform = paragraphDirection === 'ltr' && !hasRtlLetters(paragraphText);
  const ranges = (isUniform ? [] : findIsolatedRanges(paragraphText, paragraphDirection)).filter(
    ({ start, end }) => !AMOUNT_PATTERN.test(paragraphText.slice(start, end)),
  );
  let rangeIndex = 0;
  let offset = 0;
  return texts.map((text) => {
    const runs: DirectionRun[] = [];
    const textEnd = offset + text.length;
    while (offset < textEnd) {
      const range = ranges.at(rangeIndex);
      const isInRange = range !== undefined && offset >= range.start;
      const end = Math.min(textEnd, (isInRange ? range.end : range?.start) ?? textEnd);
      const runText = paragraphText.slice(offset, end);
      const direction = isInRange ? range.direction : paragraphDirection;
      runs.push({
        text: isInRange && direction === 'ltr' ? addMarks(runText) : runText,
        direction,
      });
      if (end === range?.end) rangeIndex += 1;
      offset = end;
    }
    return runs;
  });
}

export function addDirectionMarks(text: string, paragraphDirection: Direction): string {
  const [runs] = splitByDirection([text], paragraphDirection);
  return runs.map((run) => run.text).join('');
}

/** Returns true if `text`, which has no letters, reads the same in either paragraph direction. */
export function isDirectionNeutral(text: string): boolean {
  return addDirectionMarks(text, 'rtl') === text;
}
