import { getChildren, type XmlElement } from '../xml/xmlElement';
import { CONTENT_TYPES_PART_NAME, type OfficePackage } from './officePackage';

export interface Relationship {
  id: string;
  /** The last segment of the type URI, which strict and transitional files share. */
  type: string;
  /** A part name, or the URL of an external target. */
  target: string;
  isExternal: boolean;
  element: XmlElement;
}

/** An XML part and its relationships by id. */
export interface Part {
  officePackage: OfficePackage;
  name: string;
  root: XmlElement;
  relationships: Map<string, Relationship>;
}

export function getRelationshipsPartName(partName: string): string {
  return partName.replace(/[^/]*$/, '_rels/$&.rels');
}

function resolveTarget(partName: string, target: string): string {
  const segments = target.startsWith('/') ? [] : partName.split('/').slice(0, -1);
  for (const segment of target.split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}

/** The empty `partName` selects the relationships of the package itself. */
export function readRelationships(officePackage: OfficePackage, partName: string): Relationship[] {
  const relationshipsPartName = getRelationshipsPartName(partName);
  if (!officePackage.hasPart(relationshipsPartName)) return [];
  return getChildren(officePackage.getRoot(relationshipsPartName)).map((element) => {
    const { Id: id = '', Type: typeUri = '', Target: target = '', TargetMode } = element.attributes;
    const isExternal = TargetMode === 'External';
    return {
      id,
      type: typeUri.slice(typeUri.lastIndexOf('/') + 1),
      target: isExternal ? target : resolveTarget(partName, target),
      isExternal,
      element,
    };
  });
}

export function readPart(officePackage: OfficePackage, name: string): Part {
  const relationships = readRelationships(officePackage, name);
  return {
    officePackage,
    name,
    root: officePackage.getRoot(name),
    relationships: new Map(relationships.map((relationship) => [relationship.id, relationship])),
  };
}

/** Returns undefined for an external or missing target, which Office ignores as well. */
export function readPartById(part: Part, id: string | undefined): Part | undefined {
  const relationship = part.relationships.get(id ?? '');
  if (!relationship || relationship.isExternal) return undefined;
  if (!part.officePackage.isXmlPart(relationship.target)) return undefined;
  return readPart(part.officePackage, relationship.target);
}

export function readPartsByType(part: Part | undefined, ...types: string[]): Part[] {
  if (!part) return [];
  return [...part.relationships.values()]
    .filter((relationship) => types.includes(relationship.type))
    .flatMap((relationship) => readPartById(part, relationship.id) ?? []);
}

export function readPartByType(part: Part | undefined, type: string): Part | undefined {
  return readPartsByType(part, type)[0];
}

export function getExternalUrl(part: Part, id: string | undefined): string | undefined {
  const relationship = part.relationships.get(id ?? '');
  return relationship?.isExternal ? relationship.target : undefined;
}

export function getContentType(officePackage: OfficePackage, partName: string): string | undefined {
  const entries = getChildren(officePackage.getRoot(CONTENT_TYPES_PART_NAME));
  const path = `/${partName}`.toLowerCase();
  const entry =
    entries.find(({ attributes }) => attributes.PartName?.toLowerCase() === path) ??
    entries.find(({ attributes }) => path.endsWith(`.${attributes.Extension?.toLowerCase()}`));
  return entry?.attributes.ContentType;
}

/** Strict OOXML has namespaces of its own, and other spellings for a few values. */
export function isStrictPart({ root }: Part): boolean {
  return Object.entries(root.attributes).some(
    ([name, uri]) => name.startsWith('xmlns') && uri?.startsWith('http://purl.oclc.org/ooxml/'),
  );
}
