import { toByteArray } from 'base64-js';

import type { Block, BlockKind, BlockStyle, TableRef } from '../../../src/domain/blocks';
import { hasLetters } from '../../../src/domain/direction';
import { createFlowBlock, POINTS_PER_PIXEL, type FlowImage } from '../flowDocument';
import { checkCount } from '../limits';
import { isBlockLevel, isOpaque, isVerbatim } from './elementKinds';
import { locateCells } from './htmlTables';
import {
  getAttribute,
  getIntegerAttribute,
  isElement,
  type HtmlElement,
  type HtmlNode,
} from './htmlTree';
import { readInlineContent, type HtmlInlineContent } from './readInlineContent';

/** Sibling `nodes` of `element` that form one paragraph. */
export interface TextSegment {
  block: Block;
  element: HtmlElement;
  nodes: HtmlNode[];
  content: HtmlInlineContent;
  keepsWhiteSpace: boolean;
}

/** An attribute that readers see, such as the description of an image. */
interface AttributeSegment {
  block: Block;
  element: HtmlElement;
  attributeName: string;
}

interface HtmlSegments {
  segments: (TextSegment | AttributeSegment)[];
  images: FlowImage[];
}

/** What a paragraph inherits from the elements around it. */
interface Scope {
  kind: BlockKind;
  style: BlockStyle;
  cellRefs: Map<HtmlElement, TableRef>;
  tableRef: TableRef | null;
  list: { level: number; isOrdered: boolean; nextNumber: number } | null;
  /** Cleared by the first paragraph of the list item. */
  listItem: { marker: string | null } | null;
  isTranslatable: boolean;
  keepsWhiteSpace: boolean;
}

const ROOT_SCOPE: Scope = {
  kind: 'paragraph',
  style: {},
  cellRefs: new Map(),
  tableRef: null,
  list: null,
  listItem: null,
  isTranslatable: true,
  keepsWhiteSpace: false,
};

const DATA_URL_PATTERN = /^data:image\/(?:png|jpeg|gif|webp);base64,([\w+/]+={0,2})$/;

function getVisibleAttributeNames(element: HtmlElement): string[] {
  const isButton = /^(submit|button|reset)$/i.test(getAttribute(element, 'type') ?? '');
  if (element.tagName === 'input' && isButton) return ['value'];
  return ['alt', 'placeholder'];
}

function isCentered(element: HtmlElement): boolean {
  return (
    element.tagName === 'center' ||
    getAttribute(element, 'align') === 'center' ||
    /text-align\s*:\s*center/.test(getAttribute(element, 'style') ?? '')
  );
}

/** Only an image inside the file is read; one that is linked is never fetched. */
function readInlineImage(element: HtmlElement, blockIndex: number): FlowImage | null {
  const base64 = DATA_URL_PATTERN.exec(getAttribute(element, 'src') ?? '')?.[1];
  if (!base64 || base64.length % 4 !== 0) return null;
  const pixelWidth = Number(getAttribute(element, 'width'));
  const displayWidth = pixelWidth > 0 ? pixelWidth * POINTS_PER_PIXEL : null;
  return { blockIndex, bytes: toByteArray(base64), displayWidth };
}

function takeListMarker(item: HtmlElement, { list }: Scope): string {
  if (!list?.isOrdered) return '•';
  const number = getIntegerAttribute(item, 'value') ?? list.nextNumber;
  list.nextNumber = number + 1;
  return `${number}.`;
}

function getBlockFields(scope: Scope): Pick<Block, 'kind' | 'style'> {
  const { list, listItem, kind, style } = scope;
  if (scope.tableRef) return { kind: 'table_cell', style };
  if (!listItem?.marker || kind !== 'paragraph') return { kind, style };
  const listStyle = { ...style, listMarker: listItem.marker, listLevel: list?.level ?? 0 };
  listItem.marker = null;
  return { kind: 'list_item', style: listStyle };
}

export function readHtmlSegments(root: HtmlElement): HtmlSegments {
  const segments: HtmlSegments['segments'] = [];
  const images: FlowImage[] = [];
  let tableCount = 0;

  function getTagScope(element: HtmlElement, scope: Scope): Partial<Scope> {
    const { tagName } = element;
    if (/^h[1-6]$/.test(tagName)) {
      return { kind: 'heading', style: { ...scope.style, headingLevel: Number(tagName[1]) } };
    }
    switch (tagName) {
      case 'title':
        return { kind: 'header' };
      case 'pre':
        return {
          keepsWhiteSpace: true,
          isTranslatable:
            scope.isTranslatable && !element.childNodes.some((child) => child.nodeName === 'code'),
        };
      case 'table':
        return { cellRefs: locateCells(element, tableCount++) };
      case 'td':
        return { tableRef: scope.cellRefs.get(element) };
      case 'th':
        return { tableRef: scope.cellRefs.get(element), style: { ...scope.style, bold: true } };
      case 'ul':
      case 'ol': {
        const nextNumber = getIntegerAttribute(element, 'start') ?? 1;
        const level = scope.list ? scope.list.level + 1 : 0;
        return { list: { level, isOrdered: tagName === 'ol', nextNumber } };
      }
      case 'li':
        return { listItem: { marker: takeListMarker(element, scope) } };
      default:
        return {};
    }
  }

  function enterElement(element: HtmlElement, outerScope: Scope): Scope {
    const scope = { ...outerScope, ...getTagScope(element, outerScope) };
    // Authors mark a whole page to keep browsers from offering a translation, not to forbid one.
    const isWholePage = element === root || element.tagName === 'body';
    if (isVerbatim(element) && !isWholePage) scope.isTranslatable = false;
    if (isCentered(element)) scope.style = { ...scope.style, alignment: 'center' };
    return scope;
  }

  function readAttributes(node: HtmlNode, scope: Scope): void {
    if (!isElement(node) || isVerbatim(node)) return;
    const image = node.tagName === 'img' ? readInlineImage(node, segments.length) : null;
    if (image) images.push(image);
    for (const attributeName of getVisibleAttributeNames(node)) {
      const text = getAttribute(node, attributeName)?.trim() ?? '';
      if (!hasLetters(text)) continue;
      const { tableRef = null, isTranslatable } = scope;
      const fields = { tableRef, isTranslatable, style: { italic: true } };
      const kind = tableRef ? 'table_cell' : 'paragraph';
      const block = createFlowBlock(
        String(segments.length),
        { text, codes: [] },
        { ...fields, kind },
      );
      segments.push({ block, element: node, attributeName });
    }
    if (!isOpaque(node)) for (const child of node.childNodes) readAttributes(child, scope);
  }

  function readParagraph(element: HtmlElement, nodes: HtmlNode[], scope: Scope): void {
    const { keepsWhiteSpace, tableRef = null, isTranslatable } = scope;
    const content = readInlineContent(nodes, keepsWhiteSpace);
    const { text, codes } = content.richText;
    if (text.trim() || codes.some((code) => code.displayText?.trim())) {
      const { kind, style } = getBlockFields(scope);
      const { bold, italic } = content.baseFormat.style;
      const block = createFlowBlock(String(segments.length), content.richText, {
        kind,
        style: { ...style, ...(bold && { bold }), ...(italic && { italic }) },
        tableRef,
        isTranslatable,
      });
      segments.push({ block, element, nodes, content, keepsWhiteSpace });
      checkCount('blocks', segments.length);
    }
    for (const node of nodes) readAttributes(node, scope);
  }

  function readContainer(element: HtmlElement, outerScope: Scope): void {
    const scope = enterElement(element, outerScope);
    let inlineNodes: HtmlNode[] = [];
    for (const child of element.childNodes) {
      if (isElement(child) && isBlockLevel(child)) {
        readParagraph(element, inlineNodes, scope);
        inlineNodes = [];
        readContainer(child, scope);
      } else {
        inlineNodes.push(child);
      }
    }
    readParagraph(element, inlineNodes, scope);
  }

  readContainer(root, ROOT_SCOPE);
  return { segments, images };
}
