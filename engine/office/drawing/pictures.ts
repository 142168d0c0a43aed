import { imageMeta } from 'image-meta';

import type { EncodedImage } from '../../../src/domain/images';
import { MAX_IMAGE_MEGAPIXELS } from '../../../src/domain/limits';
import type { EngineRuntime } from '../../runtime';
import { readEmbeddedImage } from '../../text/embeddedImage';
import type { OfficePackage } from '../package/officePackage';
import type { Part } from '../package/relationships';
import { findDescendants, type XmlElement } from '../xml/xmlElement';

const PICTURE_PART_PATTERN = /\.(png|jpe?g|gif|webp)$/i;
const PIXELS_PER_MEGAPIXEL = 1_000_000;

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

function readHeader(bytes: Uint8Array): Partial<ReturnType<typeof imageMeta>> {
  try {
    return imageMeta(bytes);
  } catch {
    return {};
  }
}

/** Returns null for a picture that is missing, corrupt or too large, which leaves a gap only. */
export async function readPicture(
  runtime: EngineRuntime,
  officePackage: OfficePackage,
  anchor: string,
): Promise<EncodedImage | null> {
  const partName = anchor.slice(0, anchor.lastIndexOf('#'));
  if (!officePackage.hasPart(partName)) return null;
  const bytes = await officePackage.readBytes(partName);
  const { type, width, height } = readHeader(bytes);
  if (!width || !height || width * height > MAX_IMAGE_MEGAPIXELS * PIXELS_PER_MEGAPIXEL)
    return null;
  if (type === 'png' || type === 'jpg') {
    return { bytes, width, height, format: type === 'png' ? 'png' : 'jpeg' };
  }
  return readEmbeddedImage(runtime, bytes);
}
