/** Edits of the plain text that keep the inline codes on the words that they belong to. */
import { isLowSurrogate } from './characters';
import type { InlineCode, RichText } from './richText';
import type { TextRange } from './search';

function isEmptySpan({ type, start, end }: InlineCode): boolean {
  return type === 'span' && start === end;
}

/**
 * Returns the span that formats the inserted text: that of the first replaced character, or for an
 * insertion, that of the preceding character.
 */
function findInheritedSpan(codes: InlineCode[], { start, end }: TextRange): InlineCode | undefined {
  const spans = codes.filter(({ type }) => type === 'span');
  if (start < end) return spans.find((span) => span.start <= start && start < span.end);
  return (
    spans.find((span) => span.start === start && span.end === start) ??
    spans.find((span) => (span.start < start || span.start === 0) && start <= span.end)
  );
}

/** A span in which a deletion starts stays as an empty span, so that retyped text gets its format. */
function replaceRange(richText: RichText, range: TextRange, insertedText: string): RichText {
  const lengthChange = insertedText.length - (range.end - range.start);
  const inheritedSpan = findInheritedSpan(richText.codes, range);

  function shiftOffset(offset: number): number {
    return Math.max(offset, range.end) + lengthChange;
  }

  function shiftCode(code: InlineCode): InlineCode {
    if (code === inheritedSpan) return { ...code, end: shiftOffset(code.end) };
    if (code.start < range.start) return code;
    const isLeadingPlaceholder =
      code.type === 'placeholder' &&
      code.start === range.start &&
      (range.start < range.end || range.start === 0);
    if (isLeadingPlaceholder) return code;
    return { ...code, start: shiftOffset(code.start), end: shiftOffset(code.end) };
  }

  const codes = richText.codes.flatMap((code) => {
    const shiftedCode = shiftCode(code);
    return code !== inheritedSpan && isEmptySpan(shiftedCode) ? [] : shiftedCode;
  });
  return {
    text: richText.text.slice(0, range.start) + insertedText + richText.text.slice(range.end),
    codes: codes.sort((first, second) => first.start - second.start),
  };
}

export function removeEmptySpans({ text, codes }: RichText): RichText {
  return { text, codes: codes.filter((code) => !isEmptySpan(code)) };
}

interface TextEdit extends TextRange {
  insertedText: string;
}

/** Applies `edits`, which are ascending and do not overlap. */
export function applyEdits(richText: RichText, edits: TextEdit[]): RichText {
  return removeEmptySpans(
    edits.reduceRight((result, edit) => replaceRange(result, edit, edit.insertedText), richText),
  );
}

/** Applies the one contiguous change that turns the text of `richText` into `newText`. */
export function applyTextChange(richText: RichText, newText: string): RichText {
  const { text } = richText;
  const sharedLength = Math.min(text.length, newText.length);
  let start = 0;
  while (start < sharedLength && text[start] === newText[start]) start++;
  if (isLowSurrogate(text, start)) start--;
  let suffixLength = 0;
  while (
    suffixLength < sharedLength - start &&
    text.at(-1 - suffixLength) === newText.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  if (isLowSurrogate(text, text.length - suffixLength)) suffixLength--;
  const insertedText = newText.slice(start, newText.length - suffixLength);
  return replaceRange(richText, { start, end: text.length - suffixLength }, insertedText);
}
