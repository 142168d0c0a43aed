import { PDFDict, type PDFObject } from 'pdf-lib';

import { listElements, lookUp, lookUpDictionary, lookUpName } from '../../objects/dictionaries';

/** Returns true if `layer`, an optional content group or membership, is off when the file opens. */
export function isLayerHidden(layer: PDFObject | undefined): boolean {
  if (!(layer instanceof PDFDict)) return false;
  const { context } = layer;
  const catalog = context.lookup(context.trailerInfo.Root, PDFDict);
  const defaults = lookUpDictionary(lookUpDictionary(catalog, 'OCProperties'), 'D');
  const isOff = (group: PDFObject | undefined): boolean =>
    lookUpName(defaults, 'BaseState') === 'OFF'
      ? !listElements(lookUp(defaults, 'ON')).includes(group)
      : listElements(lookUp(defaults, 'OFF')).includes(group);
  if (lookUpName(layer, 'Type') === 'OCG') return isOff(layer);
  const members = lookUp(layer, 'OCGs');
  const groups = members instanceof PDFDict ? [members] : listElements(members);
  return groups.length > 0 && groups.every(isOff);
}
