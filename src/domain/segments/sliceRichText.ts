import type { InlineCode, RichText } from '../richText';

/** Returns the part `start..end`. A placeholder at `end` belongs to it only at the text's end. */
export function sliceRichText({ text, codes }: RichText, start: number, end: number): RichText {
  function isInside(code: InlineCode): boolean {
    if (code.type === 'span') return code.start < end && code.end > start;
    return code.start >= start && (code.start < end || (end === text.length && start < end));
  }
  return {
    text: text.slice(start, end),
    codes: codes.filter(isInside).map((code) => ({
      ...code,
      start: Math.max(code.start, start) - start,
      end: Math.min(code.end, end) - start,
    })),
  };
}

/** Concatenates `parts`. Spans with one id become one span, if no other span lies between them. */
export function concatenateRichTexts(parts: RichText[]): RichText {
  const codes: InlineCode[] = [];
  const usedIds = new Set<number>();
  let lastSpan: InlineCode | null = null;
  let text = '';
  for (const part of parts) {
    for (const code of part.codes) {
      const shifted = { ...code, start: code.start + text.length, end: code.end + text.length };
      if (lastSpan?.id === code.id) lastSpan.end = shifted.end;
      if (usedIds.has(code.id)) continue;
      usedIds.add(code.id);
      codes.push(shifted);
      if (code.type === 'span') lastSpan = shifted;
    }
    text += part.text;
  }
  return { text, codes };
}

export function createPlainText(text: string): RichText {
  return { text, codes: [] };
}

export function getMaxCodeId(codes: InlineCode[]): number {
  return codes.reduce((maxId, code) => Math.max(maxId, code.id), 0);
}
