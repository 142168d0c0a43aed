/** Converts between the runs of a paragraph, in any Office format, and `RichText`. */
import {
  splitIntoRuns,
  type InlineCode,
  type InlineStyle,
  type RichText,
} from '../../../src/domain/richText';

export interface RunFormat {
  /** Equal for runs of equal appearance. Adjacent runs with equal keys merge. */
  key: string;
  style: InlineStyle;
  /** True inside a container, such as a content control, whose bounds must not move. */
  isEnclosed?: boolean;
}

export interface TextItem<Format> {
  type: 'text';
  text: string;
  format: Format;
}

interface ObjectItem<Content> {
  type: 'object';
  contents: Content[];
  /** Undefined for a marker, such as a bookmark, that reads as nothing. */
  displayText?: string;
}

export type InlineItem<Format, Content> = TextItem<Format> | ObjectItem<Content>;

export interface InlineContent<Format, Content> {
  richText: RichText;
  /** The format of text outside every span. */
  baseFormat: Format;
  /** White space and markers around the text, which are not sent for translation. */
  leadingItems: InlineItem<Format, Content>[];
  trailingItems: InlineItem<Format, Content>[];
  itemsByCodeId: Map<number, InlineItem<Format, Content>>;
}

const ISOLATE_PATTERN = /[\u2066-\u2069]/g;
const TOGGLED_STYLES = ['bold', 'italic', 'underline', 'superscript'] as const;

export function isTextItem<Format, Content>(
  item: InlineItem<Format, Content>,
): item is TextItem<Format> {
  return item.type === 'text';
}

function isMarker(item: InlineItem<unknown, unknown>): boolean {
  return item.type === 'object' && item.displayText === undefined;
}

function isContent(item: InlineItem<unknown, unknown>): boolean {
  return item.type === 'text' ? item.text.trim() !== '' : !isMarker(item);
}

/** The bold, italic or color of white space cannot be seen, so it does not justify a code. */
function canJoinText(first: TextItem<RunFormat>, second: TextItem<RunFormat>): boolean {
  if (first.format.key === second.format.key) return true;
  const isDecorated = [first, second].some(
    ({ format }) =>
      format.isEnclosed || format.style.underline || format.style.linkUrl !== undefined,
  );
  return second.text === ' ' && !isDecorated;
}

function mergeItems<Format extends RunFormat, Content>(
  items: InlineItem<Format, Content>[],
): InlineItem<Format, Content>[] {
  const merged: InlineItem<Format, Content>[] = [];
  for (const item of items) {
    const previous = merged.at(-1);
    if (item.type === 'object') {
      const canJoin = previous?.type === 'object' && isMarker(previous) && isMarker(item);
      if (canJoin) previous.contents.push(...item.contents);
      else merged.push({ ...item, contents: [...item.contents] });
      continue;
    }
    const text = item.text.replace(ISOLATE_PATTERN, '');
    if (previous?.type === 'text' && canJoinText(previous, item)) previous.text += text;
    else if (text !== '') merged.push({ ...item, text });
  }
  return merged;
}

/** Splits `items` into what precedes the content, the content, and what follows it. */
function splitEdges<Format, Content>(
  items: InlineItem<Format, Content>[],
): InlineItem<Format, Content>[][] {
  const contentFlags = items.map(isContent);
  const start = contentFlags.indexOf(true);
  if (start < 0) return [items, [], []];
  const end = contentFlags.lastIndexOf(true) + 1;
  const [leading, body, trailing] = [
    items.slice(0, start),
    items.slice(start, end),
    items.slice(end),
  ];
  const [first, last] = [items[start], items[end - 1]];
  if (first.type === 'text' && /^\s/.test(first.text)) {
    const text = first.text.trimStart();
    leading.push({ ...first, text: first.text.slice(0, -text.length) });
    first.text = text;
  }
  if (last.type === 'text' && /\s$/.test(last.text)) {
    const text = last.text.trimEnd();
    trailing.unshift({ ...last, text: last.text.slice(text.length) });
    last.text = text;
  }
  return [leading, body, trailing];
}

/** Returns the format that covers the most text, or undefined if `items` is empty. */
export function findDominantFormat<Format extends RunFormat>(
  items: TextItem<Format>[],
): Format | undefined {
  const lengthsByKey = new Map<string, number>();
  let dominant: { format: Format; length: number } | undefined;
  for (const { text, format } of items) {
    const length = (lengthsByKey.get(format.key) ?? 0) + text.trim().length;
    lengthsByKey.set(format.key, length);
    if (!dominant || length > dominant.length) dominant = { format, length };
  }
  return dominant?.format;
}

/** Bold and italic are stated where they differ from the block, whose style already has them. */
function getSpanStyle(style: InlineStyle, baseStyle: InlineStyle): InlineStyle {
  const spanStyle: InlineStyle = {};
  for (const name of TOGGLED_STYLES) {
    if (style[name] || baseStyle[name]) spanStyle[name] = Boolean(style[name]);
  }
  if (style.color) spanStyle.color = style.color;
  if (style.linkUrl) spanStyle.linkUrl = style.linkUrl;
  return spanStyle;
}

export function encodeInlineItems<Format extends RunFormat, Content>(
  items: InlineItem<Format, Content>[],
  baseFormat: Format,
): InlineContent<Format, Content> {
  const [leadingItems, body, trailingItems] = splitEdges(mergeItems(items));
  const itemsByCodeId = new Map<number, InlineItem<Format, Content>>();
  const codes: InlineCode[] = [];
  let text = '';
  for (const item of body) {
    const [id, start] = [codes.length + 1, text.length];
    if (item.type === 'object') {
      const { displayText } = item;
      codes.push({
        id,
        type: 'placeholder',
        start,
        end: start,
        ...(displayText && { displayText }),
      });
    } else {
      text += item.text;
      if (item.format.key === baseFormat.key) continue;
      const style = getSpanStyle(item.format.style, baseFormat.style);
      codes.push({ id, type: 'span', start, end: text.length, style });
    }
    itemsByCodeId.set(id, item);
  }
  return { richText: { text, codes }, baseFormat, leadingItems, trailingItems, itemsByCodeId };
}

/**
 * Returns the items of a paragraph whose text is `translation`. Every object appears exactly once.
 * Markers keep their source order, since some open a range that another closes.
 */
export function decodeInlineItems<Format, Content>(
  content: InlineContent<Format, Content>,
  translation: RichText,
): InlineItem<Format, Content>[] {
  const { baseFormat, itemsByCodeId } = content;
  const unusedObjects = new Set<InlineItem<Format, Content>>(
    [...itemsByCodeId.values()].filter((item) => !isTextItem(item)),
  );
  const unusedMarkers = [...unusedObjects].filter(isMarker).reverse();
  const items = [...content.leadingItems];
  for (const { text, span, placeholder } of splitIntoRuns(translation)) {
    const source = itemsByCodeId.get((placeholder ?? span)?.id ?? 0);
    if (!placeholder) {
      items.push({
        type: 'text',
        text,
        format: source?.type === 'text' ? source.format : baseFormat,
      });
      continue;
    }
    const object = source && isMarker(source) ? unusedMarkers.pop() : source;
    if (object && unusedObjects.delete(object)) items.push(object);
  }
  return [...items, ...unusedObjects, ...content.trailingItems];
}

/** Returns `source`, a line break and `translation`, for text that cannot hold two paragraphs. */
export function joinBilingualText(source: RichText, translation: RichText): RichText {
  const offset = source.text.length + 1;
  const shiftedCodes = translation.codes.map((code) => ({
    ...code,
    start: code.start + offset,
    end: code.end + offset,
  }));
  return { text: `${source.text}\n${translation.text}`, codes: [...source.codes, ...shiftedCodes] };
}
