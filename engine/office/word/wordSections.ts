import type { Size } from '../../../src/domain/geometry';
import {
  findChild,
  findDescendants,
  getChildren,
  getText,
  type XmlElement,
} from '../xml/xmlElement';
import { getValue, TWIPS_PER_POINT } from './wordSchema';

/** Word's defaults for a section: US Letter with one-inch margins. */
const DEFAULT_PAGE_POINTS = { width: 612, height: 792, margin: 72 };

/** Strict files may give lengths with a unit instead of in twips. */
const POINTS_PER_UNIT: Record<string, number | undefined> = {
  pt: 1,
  pc: 12,
  pi: 12,
  in: 72,
  cm: 72 / 2.54,
  mm: 72 / 25.4,
};

function readPoints(element: XmlElement | undefined, attribute: string): number | undefined {
  const value = element?.attributes[attribute] ?? '';
  const points =
    Number.parseFloat(value) * (POINTS_PER_UNIT[value.slice(-2)] ?? 1 / TWIPS_PER_POINT);
  return points >= 0 ? points : undefined;
}

/** In points. */
export function getSectionPageSize(section: XmlElement | undefined): Size {
  const pageSize = findChild(section, 'w:pgSz');
  return {
    width: readPoints(pageSize, 'w:w') || DEFAULT_PAGE_POINTS.width,
    height: readPoints(pageSize, 'w:h') || DEFAULT_PAGE_POINTS.height,
  };
}

/** In twips. */
export function getSectionTextWidth(section: XmlElement | undefined): number {
  const [leftMargin, rightMargin] = ['w:left', 'w:right'].map(
    (side) => readPoints(findChild(section, 'w:pgMar'), side) ?? DEFAULT_PAGE_POINTS.margin,
  );
  return Math.round(
    (getSectionPageSize(section).width - leftMargin - rightMargin) * TWIPS_PER_POINT,
  );
}

export function startsOnNewPage(section: XmlElement | undefined): boolean {
  return !['continuous', 'nextColumn'].includes(getValue(section, 'w:type') ?? 'nextPage');
}

interface SectionContent {
  section: XmlElement | undefined;
  elements: XmlElement[];
}

/** The properties of a section are stored at its end, in its last paragraph or in the body. */
export function splitSections(body: XmlElement): SectionContent[] {
  const sections: SectionContent[] = [];
  let elements: XmlElement[] = [];
  for (const element of getChildren(body).filter(({ name }) => name !== 'w:sectPr')) {
    elements.push(element);
    const section = findDescendants(element, 'w:sectPr').at(0);
    if (!section) continue;
    sections.push({ section, elements });
    elements = [];
  }
  return [...sections, { section: findChild(body, 'w:sectPr'), elements }];
}

export function isPageBreak(element: XmlElement): boolean {
  return element.name === 'w:br' && element.attributes['w:type'] === 'page';
}

/** A break in the middle of a paragraph counts as after it, since pages hold whole blocks. */
export function getPageBreaks(paragraph: XmlElement): { isBefore: boolean; isAfter: boolean } {
  const content = findDescendants(paragraph, 'w:br', 'w:t', 'w:drawing').filter((element) =>
    element.name === 'w:br'
      ? isPageBreak(element)
      : element.name !== 'w:t' || getText(element).trim() !== '',
  );
  const isBefore = content.length > 1 && isPageBreak(content[0]);
  return { isBefore, isAfter: content.slice(isBefore ? 1 : 0).some(isPageBreak) };
}
