import { getAttribute, isElement, type HtmlElement, type HtmlNode } from './htmlTree';

function createTagSet(tagNames: string): Set<string> {
  return new Set(tagNames.split(/\s+/));
}

/** Elements that end the paragraph before them. */
const BLOCK_TAGS = createTagSet(`address article aside blockquote body button caption center dd
  details dialog div dl dt fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 head header
  hgroup hr legend li main menu nav ol optgroup option p pre section summary table tbody td tfoot
  th thead title tr ul`);

/** Elements whose content no reader sees as prose. */
const OPAQUE_TAGS = createTagSet(`audio canvas iframe math noembed noframes noscript object
  plaintext rp rt script style svg template textarea video xmp`);

const CODE_TAGS = createTagSet('code kbd samp var');

/** The parser allows only text in these. */
export const TEXT_ONLY_TAGS = createTagSet('option title');

export function isOpaque(element: HtmlElement): boolean {
  return OPAQUE_TAGS.has(element.tagName);
}

/** Returns true for code, and for text that its author has excluded from translation. */
export function isVerbatim(element: HtmlElement): boolean {
  return (
    CODE_TAGS.has(element.tagName) ||
    getAttribute(element, 'translate') === 'no' ||
    /(^|\s)notranslate(\s|$)/.test(getAttribute(element, 'class') ?? '')
  );
}

const blockLevelCache = new WeakMap<HtmlElement, boolean>();

/** Returns true for a block element, and for an inline one that holds blocks, such as a link. */
export function isBlockLevel(node: HtmlNode): boolean {
  if (!isElement(node) || isOpaque(node)) return false;
  const result =
    blockLevelCache.get(node) ??
    (BLOCK_TAGS.has(node.tagName) || node.childNodes.some(isBlockLevel));
  blockLevelCache.set(node, result);
  return result;
}
