/** A bilingual presentation has the translated copy of each slide after its original. */
import { addCopyRelationship, PartCopier } from '../package/copyPart';
import type { Part } from '../package/relationships';
import {
  createElement,
  findChild,
  findDescendants,
  getChildren,
  getNumber,
  type XmlAttributes,
  type XmlElement,
} from '../xml/xmlElement';

/** PowerPoint accepts slide ids from this value up to 2^31. */
const MIN_SLIDE_ID = 256;

function insertCopies(list: XmlElement, copies: Map<string | undefined, XmlAttributes>): void {
  list.children = getChildren(list).flatMap((entry) => {
    const copy = copies.get(entry.attributes.id);
    if (!copy) return entry;
    // The entries of a section have no relationship id.
    const attributes = { id: copy.id, 'r:id': entry.attributes['r:id'] && copy['r:id'] };
    return [entry, createElement(entry.name, attributes)];
  });
}

/** Returns the names of the parts that were copied. */
export async function pairSlides(
  presentation: Part,
  slidePartNames: string[],
): Promise<Set<string>> {
  const { officePackage } = presentation;
  // A comment has an id that is unique in the file, and so stays on the original slide.
  const copier = new PartCopier(officePackage, ['comments']);
  for (const partName of slidePartNames) await copier.copyPart(partName);
  copier.finishCopies();

  const root = officePackage.editRoot(presentation.name);
  const entries = getChildren(findChild(root, 'p:sldIdLst'));
  const usedIds = new Set(entries.map((entry) => getNumber(entry, 'id')));
  const copies = new Map<string | undefined, XmlAttributes>();
  let id = MIN_SLIDE_ID;
  for (const { attributes } of entries) {
    const relationshipId = attributes['r:id'] ?? '';
    const copyName = copier.copyNames.get(
      presentation.relationships.get(relationshipId)?.target ?? '',
    );
    if (!copyName) continue;
    while (usedIds.has(id)) id += 1;
    usedIds.add(id);
    copies.set(attributes.id, {
      id: String(id),
      'r:id': addCopyRelationship(presentation, relationshipId, copyName),
    });
  }
  for (const list of findDescendants(root, 'p:sldIdLst', 'p14:sldIdLst'))
    insertCopies(list, copies);
  return new Set(copier.copyNames.keys());
}
