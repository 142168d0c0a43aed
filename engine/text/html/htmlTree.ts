import { defaultTreeAdapter, html, parse, type DefaultTreeAdapterTypes } from 'parse5';

import { AppError } from '../../../src/domain/errors';
import { MAX_MARKUP_NESTING_DEPTH } from '../../../src/domain/limits';
import { checkCount } from '../limits';

type HtmlDocument = DefaultTreeAdapterTypes.Document;
export type HtmlElement = DefaultTreeAdapterTypes.Element;
export type HtmlNode = DefaultTreeAdapterTypes.ChildNode;

/** Builds a tree of plain objects: nothing is run and nothing is fetched. */
export function parseHtmlTree(text: string): HtmlDocument {
  let depth = 0;
  let elementCount = 0;
  return parse(text, {
    treeAdapter: {
      ...defaultTreeAdapter,
      createElement(...parameters) {
        checkCount('htmlElements', ++elementCount);
        return defaultTreeAdapter.createElement(...parameters);
      },
      onItemPush() {
        if (++depth <= MAX_MARKUP_NESTING_DEPTH) return;
        throw new AppError('file_too_complex', `HTML depth exceeds ${MAX_MARKUP_NESTING_DEPTH}`);
      },
      onItemPop() {
        depth--;
      },
    },
  });
}

export function isElement(
  node: HtmlNode | DefaultTreeAdapterTypes.ParentNode,
): node is HtmlElement {
  return 'tagName' in node;
}

export function getParentElement({ parentNode }: HtmlNode): HtmlElement | null {
  return parentNode && isElement(parentNode) ? parentNode : null;
}

export function getRootElement(document: HtmlDocument): HtmlElement {
  return document.childNodes.find(isElement)!;
}

/** Calls `visit` for `element` and every element inside it, in document order. */
export function visitElements(element: HtmlElement, visit: (element: HtmlElement) => void): void {
  visit(element);
  for (const child of element.childNodes) if (isElement(child)) visitElements(child, visit);
}

export function getAttribute(element: HtmlElement, name: string): string | null {
  return element.attrs.find((attribute) => attribute.name === name)?.value ?? null;
}

/** Returns null if the attribute is missing or not a number. */
export function getIntegerAttribute(element: HtmlElement, name: string): number | null {
  const value = Number.parseInt(getAttribute(element, name) ?? '', 10);
  return Number.isNaN(value) ? null : value;
}

export function setAttribute(element: HtmlElement, name: string, value: string): void {
  const attribute = element.attrs.find((candidate) => candidate.name === name);
  if (attribute) attribute.value = value;
  else element.attrs.push({ name, value });
}

export function getTextContent(node: HtmlNode): string {
  if (defaultTreeAdapter.isTextNode(node)) return node.value;
  return isElement(node) ? node.childNodes.map(getTextContent).join('') : '';
}

export function createText(value: string): HtmlNode {
  return defaultTreeAdapter.createTextNode(value);
}

export function setChildren(element: HtmlElement, children: HtmlNode[]): void {
  element.childNodes = children;
  for (const child of children) child.parentNode = element;
}

export function createElement(
  tagName: string,
  attributes: Record<string, string> = {},
  children: HtmlNode[] = [],
): HtmlElement {
  const attrs = Object.entries(attributes).map(([name, value]) => ({ name, value }));
  const element = defaultTreeAdapter.createElement(tagName, html.NS.HTML, attrs);
  setChildren(element, children);
  return element;
}
