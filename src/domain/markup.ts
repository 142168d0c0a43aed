/** The wire form of rich text: `<g1>span</g1>`, `<x2/>`, and `&`, `<`, `>` escaped as in XML. */
import { splitIntoRuns, type InlineCode, type RichText } from './richText';

const TAG_PATTERN = /<(\/?)g(\d+)>|<x(\d+)\/>/g;

function escapeText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function unescapeText(markup: string): string {
  return markup.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

export function formatMarkup(richText: RichText): string {
  let markup = '';
  let openSpan: InlineCode | null = null;
  for (const run of splitIntoRuns(richText)) {
    if (run.span !== openSpan) {
      if (openSpan) markup += `</g${openSpan.id}>`;
      if (run.span) markup += `<g${run.span.id}>`;
      openSpan = run.span;
    }
    markup += run.placeholder ? `<x${run.placeholder.id}/>` : escapeText(run.text);
  }
  return openSpan ? `${markup}</g${openSpan.id}>` : markup;
}

/**
 * Parses translated `markup`, giving each code the properties that its id has in `sourceCodes`.
 * Unknown and repeated tags are dropped. A placeholder that `markup` lacks is appended, so that
 * the content it stands for is never lost.
 */
export function parseMarkup(markup: string, sourceCodes: InlineCode[]): RichText {
  const unusedCodes = new Map(sourceCodes.map((code) => [code.id, code]));
  const codes: InlineCode[] = [];
  let text = '';
  let offset = 0;
  let openSpan: InlineCode | null = null;

  for (const match of markup.matchAll(TAG_PATTERN)) {
    const [tag, closingSlash, spanId, placeholderId] = match;
    text += unescapeText(markup.slice(offset, match.index));
    offset = match.index + tag.length;
    if (spanId && openSpan) {
      openSpan.end = text.length;
      openSpan = null;
    }
    const sourceCode = unusedCodes.get(Number(spanId ?? placeholderId));
    if (closingSlash || sourceCode?.type !== (spanId ? 'span' : 'placeholder')) continue;
    unusedCodes.delete(sourceCode.id);
    const code = { ...sourceCode, start: text.length, end: text.length };
    codes.push(code);
    if (spanId) openSpan = code;
  }
  text += unescapeText(markup.slice(offset));
  if (openSpan) openSpan.end = text.length;

  for (const code of unusedCodes.values()) {
    if (code.type === 'placeholder') codes.push({ ...code, start: text.length, end: text.length });
  }
  return { text, codes };
}
