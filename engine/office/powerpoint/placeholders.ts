/** A placeholder takes its position and text styles from the slide's layout and master. */
import { createShapeDefaultStyle } from '../drawing/drawingUnits';
import { findChild, findDescendants, getChildren, type XmlElement } from '../xml/xmlElement';

/** The roots of the parts that a slide inherits from. */
export interface SlideTemplates {
  presentation: XmlElement;
  layout?: XmlElement;
  master?: XmlElement;
}

export interface ShapeInheritance {
  /** Undefined for a shape that is not a placeholder. */
  placeholderType: string | undefined;
  transform: XmlElement | undefined;
  /** `a:bodyPr` elements, in order of precedence. */
  propertyChain: XmlElement[];
  listStyles: XmlElement[];
}

const SHAPE_DEFAULT_STYLE = createShapeDefaultStyle();
const MARGIN_TYPES = ['dt', 'ftr', 'hdr', 'sldNum'];

export function findPlaceholder(shape: XmlElement): XmlElement | undefined {
  return findChild(getChildren(shape).at(0), 'p:nvPr', 'p:ph');
}

export function isTitleType(type: string | undefined): boolean {
  return type === 'title' || type === 'ctrTitle';
}

export function isMarginType(type: string | undefined): boolean {
  return MARGIN_TYPES.includes(type ?? '');
}

/** A master has one placeholder for all titles and one for all content. */
function getMasterType(placeholder: XmlElement): string {
  const { type = 'body' } = placeholder.attributes;
  if (isMarginType(type)) return type;
  return isTitleType(type) ? 'title' : 'body';
}

function findTemplateShape(
  root: XmlElement | undefined,
  isMatch: (placeholder: XmlElement) => boolean,
): XmlElement | undefined {
  return findDescendants(root, 'p:sp').find((shape) => {
    const placeholder = findPlaceholder(shape);
    return placeholder !== undefined && isMatch(placeholder);
  });
}

function findAncestorShapes(
  placeholder: XmlElement,
  { layout, master }: SlideTemplates,
): XmlElement[] {
  const hasSameType = (other: XmlElement): boolean =>
    getMasterType(other) === getMasterType(placeholder);
  const hasSameIndex = (other: XmlElement): boolean =>
    other.attributes.idx === placeholder.attributes.idx;
  const layoutShape =
    findTemplateShape(layout, (other) => hasSameIndex(other) && hasSameType(other)) ??
    findTemplateShape(layout, hasSameType);
  return [layoutShape, findTemplateShape(master, hasSameType)].flatMap((shape) => shape ?? []);
}

export function getDefaultListStyles({ presentation }: SlideTemplates): XmlElement[] {
  return [...getChildren(presentation, 'p:defaultTextStyle'), SHAPE_DEFAULT_STYLE];
}

export function resolveInheritance(shape: XmlElement, templates: SlideTemplates): ShapeInheritance {
  const placeholder = findPlaceholder(shape);
  const ancestors = placeholder ? findAncestorShapes(placeholder, templates) : [];
  const masterType = placeholder && getMasterType(placeholder);
  const masterStyle = findChild(templates.master, 'p:txStyles', `p:${masterType}Style`);
  const findInShapes = (shapes: XmlElement[], ...path: string[]): XmlElement[] =>
    shapes.flatMap((element) => findChild(element, ...path) ?? []);
  return {
    placeholderType: placeholder && (placeholder.attributes.type ?? 'body'),
    transform:
      findChild(shape, 'p:xfrm') ?? findInShapes([shape, ...ancestors], 'p:spPr', 'a:xfrm').at(0),
    propertyChain: findInShapes([shape, ...ancestors], 'p:txBody', 'a:bodyPr'),
    listStyles: [
      ...findInShapes(ancestors, 'p:txBody', 'a:lstStyle'),
      ...(masterStyle ? [masterStyle] : []),
      ...getDefaultListStyles(templates),
    ],
  };
}
