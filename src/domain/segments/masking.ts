/** Email addresses, URLs, IBANs and card numbers travel as placeholders, never as text. */
import { formatMarkup, parseMarkup } from '../markup';
import type { InlineCode, RichText } from '../richText';
import type { SensitiveRange } from './sensitiveValues';
import { getMaxCodeId, sliceRichText } from './sliceRichText';

export interface MaskedText {
  source: RichText;
  /** What is sent. */
  markup: string;
  /** The text of `markup`, without codes. */
  plainText: string;
  /** Maps each placeholder tag to the markup that it hides. */
  hiddenMarkupByTag: Map<string, string>;
}

const MARKUP_TOKEN_PATTERN = /<[^>]*>|&\w+;|[^<&]/g;

/** Returns true for a code that concerns only a part of the value at `start..end`. */
function isInnerCode(code: InlineCode, [start, end]: SensitiveRange): boolean {
  if (code.type === 'placeholder') return code.start > start && code.start < end;
  return code.start >= start && code.end <= end && code.end - code.start < end - start;
}

/** Moves each end of `code` that lies inside a value to that value's edge, shortening the span. */
function clipCode(code: InlineCode, ranges: SensitiveRange[]): InlineCode {
  const findRangeAt = (offset: number): SensitiveRange | undefined =>
    ranges.find(([start, end]) => offset > start && offset < end);
  const start = findRangeAt(code.start)?.[1] ?? code.start;
  return { ...code, start, end: findRangeAt(code.end)?.[0] ?? code.end };
}

function formatHiddenMarkup({ text, codes }: RichText, range: SensitiveRange): string {
  const innerCodes = codes.filter((code) => isInnerCode(code, range));
  return formatMarkup(sliceRichText({ text, codes: innerCodes }, ...range));
}

/** Each value becomes one placeholder, which also hides the codes inside it. */
export function maskText(source: RichText, ranges: SensitiveRange[]): MaskedText {
  const hiddenMarkupByTag = new Map<string, string>();
  if (ranges.length === 0) {
    return { source, markup: formatMarkup(source), plainText: source.text, hiddenMarkupByTag };
  }

  const outerCodes = source.codes
    .filter((code) => !ranges.some((range) => isInnerCode(code, range)))
    .map((code) => clipCode(code, ranges));
  const outerMarkup = formatMarkup({ text: source.text, codes: outerCodes });
  const firstId = getMaxCodeId(source.codes) + 1;
  let plainText = '';
  let offset = 0;
  let rangeIndex = 0;
  const markup = outerMarkup.replace(MARKUP_TOKEN_PATTERN, (token) => {
    if (token.startsWith('<')) return token;
    const tokenOffset = offset++;
    if (tokenOffset === ranges[rangeIndex]?.[1]) rangeIndex++;
    const range = ranges.at(rangeIndex);
    if (!range || tokenOffset < range[0]) {
      plainText += source.text[tokenOffset];
      return token;
    }
    if (tokenOffset > range[0]) return '';
    const tag = `<x${firstId + rangeIndex}/>`;
    hiddenMarkupByTag.set(tag, formatHiddenMarkup(source, range));
    return tag;
  });
  return { source, markup, plainText, hiddenMarkupByTag };
}

/** Parses the translation of `masked.markup`. A value whose placeholder is absent is appended. */
export function unmaskTranslation(masked: MaskedText, translatedMarkup: string): RichText {
  let markup = translatedMarkup;
  for (const [tag, hiddenMarkup] of masked.hiddenMarkupByTag) {
    markup = markup.includes(tag)
      ? markup.replace(tag, () => hiddenMarkup)
      : `${markup} ${hiddenMarkup}`;
  }
  return parseMarkup(markup, masked.source.codes);
}

/** Returns the plain text before, between and after the hidden values. */
export function splitAtHiddenValues({ markup, hiddenMarkupByTag }: MaskedText): string[] {
  const parts = [''];
  for (const token of markup.split(/(<x\d+\/>)/)) {
    if (hiddenMarkupByTag.has(token)) parts.push('');
    else parts[parts.length - 1] += parseMarkup(token, []).text;
  }
  return parts;
}
