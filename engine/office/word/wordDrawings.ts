import type { Size } from '../../../src/domain/geometry';
import { readExtent } from '../drawing/drawingParagraph';
import { findDescendants, type XmlElement } from '../xml/xmlElement';

const VML_SIZE_PATTERNS = [/(?:^|;)\s*width:([\d.]+)pt/, /(?:^|;)\s*height:([\d.]+)pt/];

function readVmlSize({ attributes: { style = '' } }: XmlElement): Size {
  const [width, height] = VML_SIZE_PATTERNS.map((pattern) => Number(pattern.exec(style)?.[1]));
  return { width, height };
}

/** Returns the size in points of a `w:drawing`, or of the VML shape of a `w:pict` or `w:object`. */
export function getDrawingSize(drawing: XmlElement): Size | undefined {
  const [element] = findDescendants(drawing, 'wp:extent', 'v:shape', 'v:rect', 'v:roundrect');
  const size = element?.name.startsWith('v:') ? readVmlSize(element) : readExtent(element);
  return size.width > 0 && size.height > 0 ? size : undefined;
}

export function hasFloatingShape(paragraph: XmlElement): boolean {
  return findDescendants(paragraph, 'wp:anchor', 'v:shape', 'v:line', 'v:rect', 'v:group').some(
    ({ name, attributes }) =>
      name === 'wp:anchor' || attributes.style?.includes('position:absolute'),
  );
}
