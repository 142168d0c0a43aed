import { createElement, type XmlAttributes, type XmlElement } from '../xml/xmlElement';
import type { Wrapper } from './runFormat';

export interface WrappedElement {
  /** A run, or another child of a paragraph. */
  element: XmlElement;
  wrappers: Wrapper[];
}

export function createTextRun(
  attributes: XmlAttributes,
  properties: XmlElement | undefined,
  text: string,
): XmlElement {
  const content = text
    .split(/([\t\n])/)
    .filter((segment) => segment !== '')
    .map((segment) => {
      if (segment === '\t') return createElement('w:tab');
      if (segment === '\n') return createElement('w:br');
      const hasOuterSpace = segment.trim() !== segment;
      return createElement('w:t', hasOuterSpace ? { 'xml:space': 'preserve' } : {}, [segment]);
    });
  return createElement('w:r', attributes, properties ? [properties, ...content] : content);
}

export function getCommonWrappers(items: { wrappers: Wrapper[] }[]): Wrapper[] {
  const firstWrappers = items[0]?.wrappers ?? [];
  return firstWrappers.filter((wrapper) => items.every((item) => item.wrappers.includes(wrapper)));
}

export function removeWrappers(items: WrappedElement[], removed: Wrapper[]): WrappedElement[] {
  return items.map(({ element, wrappers }) => ({
    element,
    wrappers: wrappers.filter((wrapper) => !removed.includes(wrapper)),
  }));
}

/** Builds each wrapper once, from the first to the last of `items` that lies in it. */
export function applyWrappers(items: WrappedElement[]): XmlElement[] {
  const lastIndexes = new Map(items.map(({ wrappers }, index) => [wrappers[0], index]));
  const elements: XmlElement[] = [];
  for (let index = 0; index < items.length; index += 1) {
    const [wrapper] = items[index].wrappers;
    if (!wrapper) {
      elements.push(items[index].element);
      continue;
    }
    const lastIndex = lastIndexes.get(wrapper) ?? index;
    const content = applyWrappers(removeWrappers(items.slice(index, lastIndex + 1), [wrapper]));
    elements.push(...wrapper.wrapContent(content));
    index = lastIndex;
  }
  return elements;
}
