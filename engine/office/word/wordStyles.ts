import { findChild, getChildren, isTrue, type XmlElement } from '../xml/xmlElement';
import { getValue } from './wordSchema';

/** `w:pPr` or `w:rPr` elements, from the one that takes precedence to the document's defaults. */
export type PropertyChain = XmlElement[];

export function findProperty(chain: PropertyChain, ...path: string[]): XmlElement | undefined {
  for (const properties of chain) {
    const property = findChild(properties, ...path);
    if (property) return property;
  }
  return undefined;
}

export function findPropertyValue(chain: PropertyChain, ...path: string[]): string | undefined {
  return findProperty(chain, ...path)?.attributes['w:val'];
}

export class WordStyles {
  private readonly stylesById = new Map<string, XmlElement>();
  private readonly defaultParagraphStyleId: string | undefined;
  private readonly defaults: XmlElement | undefined;
  private readonly chainCache = new Map<string, PropertyChain>();

  constructor(stylesRoot: XmlElement | undefined) {
    const styles = getChildren(stylesRoot, 'w:style');
    for (const style of styles) this.stylesById.set(style.attributes['w:styleId'] ?? '', style);
    this.defaultParagraphStyleId = styles.find(
      ({ attributes }) => attributes['w:type'] === 'paragraph' && isTrue(attributes['w:default']),
    )?.attributes['w:styleId'];
    this.defaults = findChild(stylesRoot, 'w:docDefaults');
  }

  /** Built-in styles have the same name in every locale, unlike their ids. */
  getStyleName(styleId: string | undefined): string {
    return getValue(this.stylesById.get(styleId ?? ''), 'w:name') ?? styleId ?? '';
  }

  /** Returns what a paragraph of `styleId` inherits for itself or for its runs. */
  getParagraphChain(styleId: string | undefined, name: 'w:pPr' | 'w:rPr'): PropertyChain {
    const defaults = findChild(this.defaults, `${name}Default`, name);
    const chain = this.getStyleChain(styleId ?? this.defaultParagraphStyleId, name);
    return defaults ? [...chain, defaults] : chain;
  }

  getStyleChain(styleId: string | undefined, name: string): PropertyChain {
    if (styleId === undefined) return [];
    const key = `${name} ${styleId}`;
    const chain =
      this.chainCache.get(key) ??
      this.getAncestry(styleId).flatMap((style) => findChild(style, name) ?? []);
    this.chainCache.set(key, chain);
    return chain;
  }

  private getAncestry(styleId: string): XmlElement[] {
    const ancestry = new Set<XmlElement>();
    let style = this.stylesById.get(styleId);
    while (style && !ancestry.has(style)) {
      ancestry.add(style);
      style = this.stylesById.get(getValue(style, 'w:basedOn') ?? '');
    }
    return [...ancestry];
  }
}
