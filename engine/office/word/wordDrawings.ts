import type { Size } from '../../../src/domain/geometry';
import { EMU_PER_POINT } from '../drawing/drawingParagraph';
import { findDescendants, getNumber, type XmlElement } from '../xml/xmlElement';

const VML_SIZE_PATTERNS = [/(?:^|;)\s*width:([\d.]+)pt/, /(?:^|;)\s*height:([\d.]+)pt/];

/** Returns the size in points of a `w:drawing`, or of the VML shape of a `w:pict` or `w:object`. */
export function getDrawingSize(drawing: XmlElement): Size | undefined {
  const [element] = findDescendants(drawing, 'wp:extent', 'v:shape', 'v:rect', 'v:roundrect');
  const [width, height] = element?.name.startsWith('v:')
    ? VML_SIZE_PATTERNS.map((pattern) => Number(pattern.exec(element.attributes.style ?? '')?.[1]))
    : ['cx', 'cy'].map((attribute) => (getNumber(element, attribute) ?? 0) / EMU_PER_POINT);
  return width > 0 && height > 0 ? { width, height } : undefined;
}
