import { getFirstStrongDirection } from '../../../src/domain/direction';
import type { Direction } from '../../../src/domain/languages';

const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200e', rtl: '\u200f' };

/** Older Windows editors need it to recognize UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Plain text takes each line's direction from its first letter. Prefixes a direction mark to a
 * `line` whose first letter runs against `direction`.
 */
export function markLineDirection(line: string, direction: Direction): string {
  const firstDirection = getFirstStrongDirection(line) ?? direction;
  return firstDirection === direction ? line : DIRECTION_MARKS[direction] + line;
}

export function encodePlainText(text: string): Uint8Array {
  return new TextEncoder().encode(/\P{ASCII}/u.test(text) ? BYTE_ORDER_MARK + text : text);
}
