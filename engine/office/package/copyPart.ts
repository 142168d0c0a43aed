import { cloneElement, createElement, getChildren, type XmlElement } from '../xml/xmlElement';
import { CONTENT_TYPES_PART_NAME, type OfficePackage } from './officePackage';
import {
  getContentType,
  getRelationshipsPartName,
  readRelationships,
  type Part,
} from './relationships';

/** Any number of parts may refer to these. Every other part has one owner and is copied with it. */
const SHARED_TYPES = [
  'image',
  'hdphoto',
  'media',
  'video',
  'audio',
  'slide',
  'slideLayout',
  'notesMaster',
];

/** These hold ids or names that are unique in the file, so only the original keeps them. */
const OMITTED_TYPES = [
  'pivotTable',
  'queryTable',
  'slicer',
  'timeline',
  'threadedComment',
  'namedSheetView',
];

function createCopyName(officePackage: OfficePackage, partName: string): string {
  for (let suffix = 1; ; suffix += 1) {
    const name = partName.replace(/(\.[^./]*)?$/, `_${suffix}$1`);
    if (!officePackage.hasPart(name)) return name;
  }
}

/** Removes the elements that refer to `ids`, and the lists that this leaves empty. */
function removeReferences(element: XmlElement, ids: string[]): void {
  element.children = element.children.filter((child) => {
    if (typeof child === 'string') return true;
    const hadChildren = getChildren(child).length > 0;
    removeReferences(child, ids);
    const isEmptied = hadChildren && getChildren(child).length === 0;
    return !isEmptied && !ids.includes(child.attributes['r:id'] ?? '');
  });
}

/** Copies parts in their current state, together with the parts that they own. */
export class PartCopier {
  /** The names of the copies, by the names of their originals. */
  readonly copyNames = new Map<string, string>();
  private readonly contentTypes = new Map<string, string | undefined>();

  constructor(
    private readonly officePackage: OfficePackage,
    private readonly omittedTypes: string[] = [],
  ) {}

  async copyPart(partName: string): Promise<string> {
    const { officePackage } = this;
    const copyName = createCopyName(officePackage, partName);
    this.copyNames.set(partName, copyName);
    this.contentTypes.set(copyName, getContentType(officePackage, partName));
    if (officePackage.isXmlPart(partName)) {
      officePackage.addXmlPart(copyName, cloneElement(officePackage.getRoot(partName)));
    } else {
      officePackage.addBinaryPart(copyName, await officePackage.readBytes(partName));
    }
    if (officePackage.hasPart(getRelationshipsPartName(partName))) {
      await this.copyRelationships(partName, copyName);
    }
    return copyName;
  }

  /** Reverts the originals, except `keptPartNames`, so that only the copies hold the edits. */
  finishCopies(keptPartNames: string[] = []): void {
    this.officePackage.revertParts(keptPartNames);
    const { children } = this.officePackage.editRoot(CONTENT_TYPES_PART_NAME);
    for (const [name, ContentType] of this.contentTypes) {
      if (ContentType)
        children.push(createElement('ct:Override', { PartName: `/${name}`, ContentType }));
    }
  }

  private async copyRelationships(partName: string, copyName: string): Promise<void> {
    const { officePackage } = this;
    const children: XmlElement[] = [];
    const omittedIds: string[] = [];
    for (const { id, type, target, isExternal, element } of readRelationships(
      officePackage,
      partName,
    )) {
      if (OMITTED_TYPES.includes(type) || this.omittedTypes.includes(type)) {
        omittedIds.push(id);
        continue;
      }
      const copy = cloneElement(element);
      children.push(copy);
      if (isExternal || !officePackage.hasPart(target)) continue;
      const isShared = SHARED_TYPES.includes(type);
      const targetCopyName =
        this.copyNames.get(target) ?? (isShared ? undefined : await this.copyPart(target));
      if (targetCopyName) copy.attributes.Target = getSiblingTarget(element, targetCopyName);
    }
    const root = officePackage.getRoot(getRelationshipsPartName(partName));
    officePackage.addXmlPart(getRelationshipsPartName(copyName), { ...root, children });
    if (omittedIds.length > 0) removeReferences(officePackage.getRoot(copyName), omittedIds);
  }
}

/** A copy lies in the directory of its original, so only the file name of the target changes. */
function getSiblingTarget(relationship: XmlElement, copyName: string): string {
  const fileName = copyName.slice(copyName.lastIndexOf('/') + 1);
  return (relationship.attributes.Target ?? '').replace(/[^/]*$/, () => fileName);
}

/** Makes `owner` refer to `copyName` as relationship `sourceId` refers to the original. */
export function addCopyRelationship(owner: Part, sourceId: string, copyName: string): string {
  const source = owner.relationships.get(sourceId)?.element ?? createElement('rel:Relationship');
  let id = `${sourceId}_copy`;
  while (owner.relationships.has(id)) id += '_';
  const attributes = { ...source.attributes, Id: id, Target: getSiblingTarget(source, copyName) };
  const root = owner.officePackage.editRoot(getRelationshipsPartName(owner.name));
  root.children.push(createElement(source.name, attributes));
  return id;
}
