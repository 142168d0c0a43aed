import type { InlineStyle } from '../../../src/domain/richText';
import {
  encodeInlineItems,
  isTextItem,
  type InlineContent,
  type InlineItem,
  type RunFormat,
} from '../../office/text/inlineContent';
import { isOpaque, isVerbatim } from './elementKinds';
import {
  getAttribute,
  getTextContent,
  isElement,
  type HtmlElement,
  type HtmlNode,
} from './htmlTree';

export interface HtmlFormat extends RunFormat {
  /** The inline elements around the text, outermost first. */
  ancestors: HtmlElement[];
}

/** An image, a piece of code or another node that is moved as a whole. */
export interface HtmlObject {
  ancestors: HtmlElement[];
  node: HtmlNode;
}

export type HtmlInlineContent = InlineContent<HtmlFormat, HtmlObject>;

type HtmlItem = InlineItem<HtmlFormat, HtmlObject>;

const COLLAPSIBLE_SPACE_PATTERN = /[ \t\n\r\f]+/g;

const TAG_STYLES: Partial<Record<string, InlineStyle>> = {
  b: { bold: true },
  strong: { bold: true },
  i: { italic: true },
  em: { italic: true },
  cite: { italic: true },
  u: { underline: true },
  sup: { superscript: true },
};

const PLAIN_FORMAT: HtmlFormat = { key: '', style: {}, ancestors: [] };

function extendFormat(format: HtmlFormat, element: HtmlElement, key: string): HtmlFormat {
  const linkUrl = element.tagName === 'a' ? getAttribute(element, 'href') : null;
  return {
    key,
    style: { ...format.style, ...TAG_STYLES[element.tagName], ...(linkUrl && { linkUrl }) },
    ancestors: [...format.ancestors, element],
  };
}

function hasVisibleText(node: HtmlNode): boolean {
  if (!isElement(node)) return getTextContent(node).trim() !== '';
  return !isOpaque(node) && node.childNodes.some(hasVisibleText);
}

/** Drops the spaces that a browser does not show: repeated ones, and those around a line break. */
function dropInvisibleSpaces(items: HtmlItem[]): void {
  let previous: HtmlItem | undefined;
  for (const item of items) {
    if (isTextItem(item) && previous && isTextItem(previous)) {
      if (item.text === '\n') previous.text = previous.text.replace(/ $/, '');
      if (/[ \n]$/.test(previous.text)) item.text = item.text.replace(/^ /, '');
    }
    if (isTextItem(item) ? item.text : item.displayText) previous = item;
  }
}

/** Returns the innermost of `formats` that encloses all of the text. */
function findBaseFormat(items: HtmlItem[], formats: HtmlFormat[]): HtmlFormat {
  const textItems = items.filter(isTextItem).filter((item) => item.text.trim());
  const firstAncestors = textItems[0]?.format.ancestors ?? [];
  const commonElement = firstAncestors
    .filter((element, depth) =>
      textItems.every(({ format }) => format.ancestors[depth] === element),
    )
    .at(-1);
  const format =
    formats.find(({ ancestors }) => ancestors.at(-1) === commonElement) ?? PLAIN_FORMAT;
  // A block's style cannot hold a link, so a link around all of the text still needs a code.
  return format.style.linkUrl ? { ...format, key: 'link' } : format;
}

/** Reads the run of inline `nodes` that forms one paragraph. */
export function readInlineContent(nodes: HtmlNode[], keepsWhiteSpace: boolean): HtmlInlineContent {
  const items: HtmlItem[] = [];
  const formats: HtmlFormat[] = [];

  function readText(node: HtmlNode): string {
    const text = getTextContent(node);
    return keepsWhiteSpace ? text : text.replace(COLLAPSIBLE_SPACE_PATTERN, ' ');
  }

  function readNode(node: HtmlNode, format: HtmlFormat): void {
    const contents = [{ node, ancestors: format.ancestors }];
    if (node.nodeName === '#text' || node.nodeName === 'br') {
      items.push({ type: 'text', format, text: isElement(node) ? '\n' : readText(node) });
    } else if (!isElement(node) || isOpaque(node) || node.childNodes.length === 0) {
      items.push({ type: 'object', contents });
    } else if (!hasVisibleText(node) && node.childNodes.some(isElement)) {
      items.push({ type: 'object', contents });
    } else if (isVerbatim(node) && !keepsWhiteSpace) {
      items.push({ type: 'object', contents, displayText: readText(node) });
    } else {
      const childFormat = extendFormat(format, node, String(formats.length));
      formats.push(childFormat);
      for (const child of node.childNodes) readNode(child, childFormat);
    }
  }

  for (const node of nodes) readNode(node, PLAIN_FORMAT);
  if (!keepsWhiteSpace) dropInvisibleSpaces(items);
  return encodeInlineItems(items, findBaseFormat(items, formats));
}
