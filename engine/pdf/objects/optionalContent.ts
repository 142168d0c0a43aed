import { PDFDict, PDFHexString, PDFString, type PDFContext, type PDFObject } from 'pdf-lib';

import { listElements, lookUp, lookUpDictionary, lookUpName } from './dictionaries';

function getLayerProperties(context: PDFContext): PDFDict | undefined {
  return lookUpDictionary(context.lookup(context.trailerInfo.Root, PDFDict), 'OCProperties');
}

/** Returns true if `layer`, an optional content group or membership, is off when the file opens. */
export function isLayerHidden(layer: PDFObject | undefined): boolean {
  if (!(layer instanceof PDFDict)) return false;
  const defaults = lookUpDictionary(getLayerProperties(layer.context), 'D');
  const isOff = (group: PDFObject | undefined): boolean =>
    lookUpName(defaults, 'BaseState') === 'OFF'
      ? !listElements(lookUp(defaults, 'ON')).includes(group)
      : listElements(lookUp(defaults, 'OFF')).includes(group);
  if (lookUpName(layer, 'Type') === 'OCG') return isOff(layer);
  const members = lookUp(layer, 'OCGs');
  const groups = members instanceof PDFDict ? [members] : listElements(members);
  return groups.length > 0 && groups.every(isOff);
}

function getLayerNames(groups: (PDFObject | undefined)[]): string[] {
  return groups.flatMap((group) => {
    const name = group instanceof PDFDict ? lookUp(group, 'Name') : undefined;
    return name instanceof PDFString || name instanceof PDFHexString ? [name.decodeText()] : [];
  });
}

/** Leaves out a name that a visible layer has too. */
export function listHiddenLayerNames(context: PDFContext): string[] {
  const groups = listElements(lookUp(getLayerProperties(context), 'OCGs'));
  const visibleNames = new Set(getLayerNames(groups.filter((group) => !isLayerHidden(group))));
  return getLayerNames(groups).filter((name) => !visibleNames.has(name));
}
