/** The formatting of a span, for writers that cannot copy it from the source file. */
export interface InlineStyle {
  bold?: boolean;
  italic?: boolean;
  underline?: boolean;
  superscript?: boolean;
  /** `#rrggbb`. */
  color?: string;
  /** The color behind the text, as `#rrggbb`. */
  highlight?: string;
  linkUrl?: string;
}

/**
 * A range of a block's text that must survive translation. Offsets count UTF-16 code units.
 *
 * A `span` formats `start..end`; spans never overlap each other. A `placeholder` has
 * `start === end` and stands for content that is not text, such as a footnote reference.
 */
export interface InlineCode {
  /** Positive, and unique within the block. */
  id: number;
  type: 'span' | 'placeholder';
  start: number;
  end: number;
  style?: InlineStyle;
  /** What a placeholder shows in formats that cannot hold its content, such as a field's result. */
  displayText?: string;
}

export interface RichText {
  /** Logical order, without bidi isolates. `\n` is a forced line break. */
  text: string;
  /** Ordered by `start`; codes with equal `start` are in document order. */
  codes: InlineCode[];
}

/** A piece of uniform formatting, or one placeholder (then `text` is empty). */
export interface TextRun {
  text: string;
  span: InlineCode | null;
  placeholder: InlineCode | null;
}

/** Splits `richText` at the boundaries of its codes, in order. */
export function splitIntoRuns({ text, codes }: RichText): TextRun[] {
  const runs: TextRun[] = [];
  let offset = 0;
  let openSpan: InlineCode | null = null;

  function appendText(end: number): void {
    if (end <= offset) return;
    runs.push({ text: text.slice(offset, end), span: openSpan, placeholder: null });
    offset = end;
  }

  function advanceTo(end: number): void {
    if (openSpan && openSpan.end <= end) {
      appendText(openSpan.end);
      openSpan = null;
    }
    appendText(end);
  }

  for (const code of codes) {
    advanceTo(code.start);
    if (code.type === 'span') openSpan = code;
    else runs.push({ text: '', span: openSpan, placeholder: code });
  }
  advanceTo(text.length);
  return runs;
}
