import type { RichText } from './richText';
import { replaceRanges } from './richTextEditing';
import type { TextRange } from './search';
import type { ValueWarning } from './translations';

export type WarningKind = 'changed' | 'missing' | 'added';

const CLOSING_PUNCTUATION_PATTERN = /[.!?؟۔।。！？]?\s*$/;

export function getWarningKind({ source, target }: ValueWarning): WarningKind {
  if (!source) return 'added';
  return target ? 'changed' : 'missing';
}

/** Returns null if this block's text on `side` does not hold the value. */
export function getWarningRange(
  warning: ValueWarning,
  side: 'source' | 'target',
): TextRange | null {
  const start = side === 'source' ? warning.sourceStart : warning.targetStart;
  return start === null ? null : { start, end: start + warning[side].length };
}

/** Corrects a changed value, deletes an added one, and appends a missing one to the last sentence. */
export function restoreOriginalValue(translation: RichText, warning: ValueWarning): RichText {
  const { text } = translation;
  const range = getWarningRange(warning, 'target');
  if (!range) {
    const offset = text.search(CLOSING_PUNCTUATION_PATTERN);
    const separator = offset > 0 ? ' ' : '';
    return replaceRanges(translation, [{ start: offset, end: offset }], separator + warning.source);
  }
  const deletesSpace = !warning.source && text[range.start - 1] === ' ';
  // A value that continues in the next block of its paragraph ends beyond this text.
  const end = Math.min(range.end, text.length);
  const start = deletesSpace ? range.start - 1 : range.start;
  return replaceRanges(translation, [{ start, end }], warning.source);
}
