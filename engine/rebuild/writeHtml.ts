import { fromByteArray } from 'base64-js';
import { serializeOuter } from 'parse5';

import { splitRunsByDirection } from '../text/directionalRuns';
import { createElement, createText, type HtmlElement, type HtmlNode } from '../text/html/htmlTree';
import {
  getRowCells,
  type Outline,
  type OutlineElement,
  type OutlineImage,
  type OutlineParagraph,
  type OutlineRun,
  type OutlineSection,
  type OutlineTable,
} from './outline/outline';
import { COLORS } from './pageStyle';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const STYLESHEET = `
body { max-width: 54rem; margin: 0 auto; padding: 1.5rem; color: ${COLORS.text}; background: #fff;
  font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: break-word; }
p, li { white-space: pre-wrap; }
p { margin: 0 0 .8em; }
h1, h2, h3, h4, h5, h6 { margin: 1.1em 0 .45em; line-height: 1.3; }
section + section { margin-top: 2.5rem; padding-top: 1.5rem; border-top: 1px solid ${COLORS.border}; }
header, footer { color: ${COLORS.secondaryText}; font-size: .8rem; }
img { display: block; max-width: 100%; margin: 1em 0; }
.table { margin: 1em 0; overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
td, th { vertical-align: top; text-align: start; }
.data :is(td, th) { padding: .35em .6em; border: 1px solid ${COLORS.border}; font-size: .9rem; }
.data th { background: ${COLORS.headerRowFill}; }
.data p, td ul { margin: 0; }
.layout { table-layout: fixed; }
.layout td { padding: 0 .75rem; }
`;

const STYLE_TAGS = { bold: 'strong', italic: 'em', superscript: 'sup' } as const;

function createRunNodes(run: OutlineRun): HtmlNode[] {
  const wrappers: [tagName: string, attributes?: Record<string, string>][] = [];
  for (const [style, tagName] of Object.entries(STYLE_TAGS)) {
    if (run[style as keyof typeof STYLE_TAGS]) wrappers.push([tagName]);
  }
  if (run.linkUrl) wrappers.push(['a', { href: run.linkUrl }]);
  if (run.underline && !run.linkUrl) wrappers.push(['u']);
  if (run.color && !run.linkUrl) wrappers.push(['span', { style: `color:${run.color}` }]);
  const textNodes = run.text
    .split(/(\n)/)
    .map((part) => (part === '\n' ? createElement('br') : createText(part)));
  return wrappers.reduce(
    (nodes, [tagName, attributes]) => [createElement(tagName, attributes, nodes)],
    textNodes,
  );
}

/** Puts each stretch that runs against the paragraph in one isolate, whatever its formatting. */
function createInlineNodes(paragraph: OutlineParagraph): HtmlNode[] {
  const nodes: HtmlNode[] = [];
  let isolate: HtmlElement | null = null;
  for (const run of splitRunsByDirection(paragraph.runs, paragraph.direction)) {
    if (run.direction === paragraph.direction) isolate = null;
    else if (!isolate) nodes.push((isolate = createElement('bdi', { dir: run.direction })));
    (isolate?.childNodes ?? nodes).push(...createRunNodes(run));
  }
  return nodes;
}

function createParagraphElement(paragraph: OutlineParagraph): HtmlElement {
  const { direction, language, alignment, headingLevel, list } = paragraph;
  const nodes = createInlineNodes(paragraph);
  const styles = alignment === 'start' ? [] : [`text-align:${alignment}`];
  if (list && headingLevel) nodes.unshift(createText(`${list.marker} `));
  const isListItem = list !== null && !headingLevel;
  const itemNumber = isListItem && /^(\d+)\.$/.exec(list.marker)?.[1];
  if (isListItem && list.marker !== '•' && !itemNumber) {
    styles.push(`list-style-type:${JSON.stringify(list.marker && `${list.marker} `)}`);
  }
  const attributes = {
    dir: direction,
    ...(itemNumber && { value: itemNumber }),
    ...(language && { lang: language }),
    ...(styles.length > 0 && { style: styles.join(';') }),
  };
  return createElement(
    headingLevel ? `h${headingLevel}` : isListItem ? 'li' : 'p',
    attributes,
    nodes,
  );
}

function createTableElement(table: OutlineTable): HtmlElement {
  const rows = table.grid.map((_, row) => {
    const cells = getRowCells(table, row).map(({ rowSpan, colSpan, paragraphs }) => {
      const attributes = {
        ...(rowSpan > 1 && { rowspan: String(rowSpan) }),
        ...(colSpan > 1 && { colspan: String(colSpan) }),
      };
      return createElement(
        table.hasHeaderRow && row === 0 ? 'th' : 'td',
        attributes,
        createBlockElements(paragraphs),
      );
    });
    return createElement('tr', {}, cells);
  });
  const element = createElement('table', { class: table.role }, [createElement('tbody', {}, rows)]);
  return createElement('div', { class: 'table', dir: table.direction }, [element]);
}

function createImageElement({ image, width, isCentered }: OutlineImage): HtmlElement {
  const src = `data:image/${image.format};base64,${fromByteArray(image.bytes)}`;
  return createElement('img', {
    src,
    alt: '',
    style: `width:${Math.round(width)}pt${isCentered ? ';margin-inline:auto' : ''}`,
  });
}

function createBlockElement(element: OutlineElement): HtmlElement {
  if (element.type === 'paragraph') return createParagraphElement(element);
  return element.type === 'table' ? createTableElement(element) : createImageElement(element);
}

/** Puts list items in lists, each inside the last item of a lower level. */
function createBlockElements(elements: OutlineElement[]): HtmlElement[] {
  const blocks: HtmlElement[] = [];
  let openLists: { level: number; items: HtmlNode[] }[] = [];
  for (const element of elements) {
    if (element.type !== 'paragraph' || !element.list || element.headingLevel) {
      openLists = [];
      blocks.push(createBlockElement(element));
      continue;
    }
    const { level, marker } = element.list;
    openLists = openLists.filter((openList) => openList.level <= level);
    if (openLists.at(-1)?.level !== level) {
      const list = createElement(/\p{N}/u.test(marker) ? 'ol' : 'ul', { dir: element.direction });
      const parentItem = openLists.at(-1)?.items.at(-1) as HtmlElement | undefined;
      (parentItem?.childNodes ?? blocks).push(list);
      openLists.push({ level, items: list.childNodes });
    }
    openLists[openLists.length - 1].items.push(createParagraphElement(element));
  }
  return blocks;
}

function createSectionElement({ headers, elements, footers }: OutlineSection): HtmlElement {
  const createMargin = (tagName: string, paragraphs: OutlineParagraph[]): HtmlElement[] =>
    paragraphs.length > 0 ? [createElement(tagName, {}, createBlockElements(paragraphs))] : [];

  const blocks = [
    ...createMargin('header', headers),
    ...createBlockElements(elements),
    ...createMargin('footer', footers),
  ];
  return createElement(
    'section',
    {},
    blocks.flatMap((block) => [createText('\n'), block]),
  );
}

export function writeHtml({ title, language, direction, sections }: Outline): Uint8Array {
  const head = createElement('head', {}, [
    createElement('meta', { charset: 'utf-8' }),
    createElement('meta', { name: 'viewport', content: 'width=device-width, initial-scale=1' }),
    createElement('meta', {
      'http-equiv': 'Content-Security-Policy',
      content: CONTENT_SECURITY_POLICY,
    }),
    createElement('title', {}, [createText(title)]),
    createElement('style', {}, [createText(STYLESHEET)]),
  ]);
  const body = createElement('body', {}, sections.map(createSectionElement));
  const root = createElement('html', { ...(language && { lang: language }), dir: direction }, [
    head,
    body,
  ]);
  return new TextEncoder().encode(`<!DOCTYPE html>\n${serializeOuter(root)}\n`);
}
