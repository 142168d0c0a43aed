import type { Direction } from '../../../src/domain/languages';
import {
  createText,
  getAttribute,
  getParentElement,
  getTextContent,
  setAttribute,
  setChildren,
  visitElements,
  type HtmlElement,
} from './htmlTree';

const OPPOSITES: Partial<Record<string, string>> = {
  left: 'right',
  right: 'left',
  ltr: 'rtl',
  rtl: 'ltr',
};

const SIDE_VALUE_PATTERN =
  /(?<![\w.#-])((?:text-align|float|clear|direction)\s*:\s*)(left|right|ltr|rtl)\b/gi;
const SIDE_PROPERTY_PATTERN =
  /(?<![\w.#-])((?:margin|padding|border)-)(left|right)(?=[a-z-]{0,6}\s*:)/gi;

function getOpposite(value: string): string {
  return OPPOSITES[value.toLowerCase()] ?? value;
}

function mirrorCss(css: string): string {
  const swapSide = (_: string, prefix: string, side: string): string => prefix + getOpposite(side);
  return css.replace(SIDE_VALUE_PATTERN, swapSide).replace(SIDE_PROPERTY_PATTERN, swapSide);
}

/** Swaps left and right in the attributes and embedded styles of `root` and its descendants. */
export function mirrorElements(root: HtmlElement): void {
  visitElements(root, (element) => {
    for (const attribute of element.attrs) {
      if (attribute.name === 'style') attribute.value = mirrorCss(attribute.value);
      if (attribute.name === 'align') attribute.value = getOpposite(attribute.value);
    }
    if (element.tagName === 'style') {
      setChildren(element, [createText(mirrorCss(getTextContent(element)))]);
    }
  });
}

/** Returns the value of the attribute `name` on `element` or its nearest ancestor that has it. */
export function getInheritedAttribute(element: HtmlElement | null, name: string): string | null {
  if (!element) return null;
  return getAttribute(element, name) ?? getInheritedAttribute(getParentElement(element), name);
}

/** Sets the language and direction of the page, also where a wrapper element repeats them. */
export function setPageLanguage(root: HtmlElement, language: string, direction: Direction): void {
  visitElements(root, (element) => {
    if (element === root || getAttribute(element, 'lang')) setAttribute(element, 'lang', language);
    if (element === root || getAttribute(element, 'dir')) setAttribute(element, 'dir', direction);
  });
}
