import { serialize } from 'parse5';

import {
  getFirstStrongDirection,
  getTranslationDirection,
  hasLetters,
} from '../../../src/domain/direction';
import { getLanguageDirection } from '../../../src/domain/languages';
import type { RichText } from '../../../src/domain/richText';
import { changesDirection, type FlowTranslation } from '../flowDocument';
import { buildInlineNodes } from './buildInlineNodes';
import { TEXT_ONLY_TAGS } from './elementKinds';
import { getInheritedAttribute, mirrorElements, setPageLanguage } from './htmlDirection';
import {
  createElement,
  createText,
  getAttribute,
  getRootElement,
  getTextContent,
  isElement,
  parseHtmlTree,
  setAttribute,
  setChildren,
  type HtmlElement,
  type HtmlNode,
} from './htmlTree';
import { readHtmlSegments, type TextSegment } from './readHtmlSegments';

const STACKED_STYLE = 'display:block;margin-top:.3em';
const COLUMNS_STYLE = 'display:grid;grid-template-columns:1fr 1fr;column-gap:1.5em';

type TextAttributes = { lang: string; dir: string };

/** The output is UTF-8, whatever the source declared. */
function declareUtf8(root: HtmlElement): void {
  const head = root.childNodes.find(isElement)!;
  const otherChildren = head.childNodes.filter((child) => {
    if (!isElement(child) || child.tagName !== 'meta') return true;
    const isContentType = getAttribute(child, 'http-equiv')?.toLowerCase() === 'content-type';
    return !isContentType && getAttribute(child, 'charset') === null;
  });
  setChildren(head, [createElement('meta', { charset: 'utf-8' }), ...otherChildren]);
}

/** Gives `nodes` the attributes that they do not already inherit from the segment's element. */
function applyTextAttributes(
  segment: TextSegment,
  nodes: HtmlNode[],
  attributes: TextAttributes,
): HtmlNode[] {
  const { element } = segment;
  const changes = Object.entries(attributes).filter(
    ([name, value]) => getInheritedAttribute(element, name) !== value,
  );
  if (changes.length === 0) return nodes;
  const isOnlyContent = segment.nodes.length === element.childNodes.length;
  if (!isOnlyContent) return [createElement('span', Object.fromEntries(changes), nodes)];
  for (const [name, value] of changes) setAttribute(element, name, value);
  return nodes;
}

function joinPlainTexts(
  source: string,
  translation: RichText,
  { content }: FlowTranslation,
): string {
  return content === 'translated' ? translation.text : `${source} / ${translation.text}`;
}

function buildTranslatedNodes(
  segment: TextSegment,
  translation: RichText,
  request: FlowTranslation,
): HtmlNode[] {
  const { content, targetLanguage } = request;
  if (TEXT_ONLY_TAGS.has(segment.element.tagName)) {
    return [createText(joinPlainTexts(segment.block.text, translation, request))];
  }
  const attributes = {
    lang: targetLanguage,
    dir: getTranslationDirection(translation.text, targetLanguage),
  };
  const nodes = buildInlineNodes(segment, translation, attributes.dir, content === 'translated');
  if (content === 'translated') return applyTextAttributes(segment, nodes, attributes);
  if (content === 'interleaved' || segment.block.tableRef) {
    return [
      ...segment.nodes,
      createElement('span', { ...attributes, style: STACKED_STYLE }, nodes),
    ];
  }
  const columns = [
    createElement('span', {}, segment.nodes),
    createElement('span', attributes, nodes),
  ];
  return [createElement('span', { style: COLUMNS_STYLE }, columns)];
}

/** Replaces each group of siblings in one pass over each parent. */
function replaceSegments(replacements: Map<TextSegment, HtmlNode[]>): void {
  const newNodesByOldNode = new Map<HtmlNode, HtmlNode[]>();
  const parents = new Set<HtmlElement>();
  for (const [{ element, nodes }, newNodes] of replacements) {
    parents.add(element);
    nodes.forEach((node, index) => newNodesByOldNode.set(node, index === 0 ? newNodes : []));
  }
  for (const parent of parents) {
    setChildren(
      parent,
      parent.childNodes.flatMap((child) => newNodesByOldNode.get(child) ?? [child]),
    );
  }
}

/** A form sends an option's text unless the option has a value. */
function preserveOptionValue(element: HtmlElement): void {
  if (element.tagName !== 'option' || getAttribute(element, 'value') !== null) return;
  setAttribute(element, 'value', getTextContent(element).trim());
}

export function writeHtmlTranslation(text: string, request: FlowTranslation): Uint8Array {
  const { pairsByAnchor, content, targetLanguage } = request;
  const document = parseHtmlTree(text);
  const root = getRootElement(document);
  const { segments } = readHtmlSegments(root);
  const sourceLanguages = segments.map(
    ({ element }) => getInheritedAttribute(element, 'lang') ?? '',
  );
  if (content === 'translated') {
    if (changesDirection(request)) mirrorElements(root);
    setPageLanguage(root, targetLanguage, getLanguageDirection(targetLanguage));
  }

  const replacements = new Map<TextSegment, HtmlNode[]>();
  for (const [index, segment] of segments.entries()) {
    const { block, element } = segment;
    const translation = pairsByAnchor.get(block.anchor)?.translation;
    if ('attributeName' in segment) {
      if (!translation) continue;
      setAttribute(
        element,
        segment.attributeName,
        joinPlainTexts(block.text, translation, request),
      );
    } else if (translation) {
      preserveOptionValue(element);
      replacements.set(segment, buildTranslatedNodes(segment, translation, request));
    } else if (content === 'translated' && hasLetters(block.text)) {
      const attributes = {
        lang: sourceLanguages[index],
        dir: getFirstStrongDirection(block.text)!,
      };
      replacements.set(segment, applyTextAttributes(segment, segment.nodes, attributes));
    }
  }
  replaceSegments(replacements);
  declareUtf8(root);
  return new TextEncoder().encode(serialize(document));
}
