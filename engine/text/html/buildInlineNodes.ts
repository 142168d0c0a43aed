import type { Direction } from '../../../src/domain/languages';
import type { RichText } from '../../../src/domain/richText';
import { decodeInlineItems } from '../../office/text/inlineContent';
import { splitRunsByDirection } from '../directionalRuns';
import { createElement, createText, type HtmlElement, type HtmlNode } from './htmlTree';
import type { TextSegment } from './readHtmlSegments';

/** These describe the source text or must stay unique, so a copy does not take them. */
const TEXT_ATTRIBUTE_NAMES = ['lang', 'dir'];
const UNIQUE_ATTRIBUTE_NAMES = ['id', 'name'];

function createTextNodes(text: string, keepsWhiteSpace: boolean): HtmlNode[] {
  if (keepsWhiteSpace) return [createText(text)];
  return text.split(/(\n)/).map((part) => (part === '\n' ? createElement('br') : createText(part)));
}

/**
 * Builds the nodes of `translation`, with copies of the inline elements that its codes represent.
 * With `replacesSource`, images and other placeholders are moved in; otherwise the source keeps them.
 */
export function buildInlineNodes(
  { content, keepsWhiteSpace }: TextSegment,
  translation: RichText,
  direction: Direction,
  replacesSource: boolean,
): HtmlNode[] {
  const fragment = createElement('span');
  const openElements: { original: HtmlElement; copy: HtmlElement }[] = [];
  const copiedElements = new Set<HtmlElement>();

  function copyElement(original: HtmlElement): HtmlElement {
    const isOnlyCopy = replacesSource && !copiedElements.has(original);
    copiedElements.add(original);
    const attrs = original.attrs.filter(
      ({ name }) =>
        !TEXT_ATTRIBUTE_NAMES.includes(name) &&
        (isOnlyCopy || !UNIQUE_ATTRIBUTE_NAMES.includes(name)),
    );
    return { ...original, attrs: attrs.map((attribute) => ({ ...attribute })), childNodes: [] };
  }

  function appendNode(node: HtmlNode): void {
    const parent = openElements.at(-1)?.copy ?? fragment;
    node.parentNode = parent;
    parent.childNodes.push(node);
  }

  function openAncestors(ancestors: HtmlElement[]): void {
    const staleIndex = openElements.findIndex(
      ({ original }, depth) => original !== ancestors[depth],
    );
    if (staleIndex >= 0) openElements.length = staleIndex;
    for (const original of ancestors.slice(openElements.length)) {
      const copy = copyElement(original);
      appendNode(copy);
      openElements.push({ original, copy });
    }
  }

  const items = decodeInlineItems(content, translation).map((item) => ({ text: '', ...item }));
  for (const item of splitRunsByDirection(items, direction)) {
    if (item.type === 'text') {
      openAncestors(item.format.ancestors);
      createTextNodes(item.text, keepsWhiteSpace).forEach(appendNode);
    } else if (replacesSource || item.displayText) {
      for (const { ancestors, node } of item.contents) {
        openAncestors(ancestors);
        appendNode(replacesSource ? node : createText(item.displayText ?? ''));
      }
    }
  }
  return fragment.childNodes;
}
