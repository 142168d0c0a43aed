import type { EncodedImage } from '../../../src/domain/images';
import type { EngineRuntime } from '../../runtime';
import { convertToPng, readImageHeader } from '../../text/embeddedImage';
import type { OfficePackage } from '../package/officePackage';
import type { Part } from '../package/relationships';
import { findDescendants, type XmlElement } from '../xml/xmlElement';

const PICTURE_PART_PATTERN = /\.(png|jpe?g|gif|webp)$/i;

/** Returns the name of the first raster picture that `container`, an element of `owner`, shows. */
export function findPicturePartName(owner: Part, container: XmlElement): string | undefined {
  const [reference] = findDescendants(container, 'a:blip', 'v:imagedata');
  const id = reference?.attributes['r:embed'] ?? reference?.attributes['r:id'];
  const relationship = owner.relationships.get(id ?? '');
  if (!relationship || relationship.isExternal) return undefined;
  return PICTURE_PART_PATTERN.test(relationship.target) ? relationship.target : undefined;
}

/** `figureIndex` keeps the anchors of a picture that a page shows twice apart. */
export function createFigureAnchor(partName: string, figureIndex: number): string {
  return `${partName}#${figureIndex}`;
}

/** Returns null for a picture that is missing, has no valid header or exceeds the pixel limit. */
export async function readPicture(
  runtime: EngineRuntime,
  officePackage: OfficePackage,
  anchor: string,
): Promise<EncodedImage | null> {
  const partName = anchor.slice(0, anchor.lastIndexOf('#'));
  if (!officePackage.hasPart(partName)) return null;
  const bytes = await officePackage.readBytes(partName);
  const header = readImageHeader(bytes);
  if (!header) return null;
  return header.format ? { ...header, format: header.format, bytes } : convertToPng(runtime, bytes);
}
