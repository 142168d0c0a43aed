import type { RichText } from './richText';
import { applyEdits } from './richTextEditing';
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
    const insertedText = offset > 0 ? ` ${warning.source}` : warning.source;
    return applyEdits(translation, [{ start: offset, end: offset, insertedText }]);
  }
  let { start } = range;
  // A value that continues in the next block of its paragraph ends beyond this text.
  let end = Math.min(range.end, text.length);
  if (getWarningKind(warning) === 'added') {
    if (text[start - 1] === ' ') start--;
    else if (start === 0 && text[end] === ' ') end++;
  }
  return applyEdits(translation, [{ start, end, insertedText: warning.source }]);
}
