import {
  createElement,
  defineSchemaOrder,
  findChild,
  isTrue,
  removeChildren,
  setChild,
  type XmlElement,
} from '../xml/xmlElement';

export const TWIPS_PER_POINT = 20;
export const HALF_POINTS_PER_POINT = 2;

export const PARAGRAPH_PROPERTY_ORDER = defineSchemaOrder(
  'w',
  `pStyle keepNext keepLines pageBreakBefore framePr widowControl numPr suppressLineNumbers pBdr
  shd tabs suppressAutoHyphens kinsoku wordWrap overflowPunct topLinePunct autoSpaceDE autoSpaceDN
  bidi adjustRightInd snapToGrid spacing ind contextualSpacing mirrorIndents suppressOverlap jc
  textDirection textAlignment textboxTightWrap outlineLvl divId cnfStyle rPr sectPr pPrChange`,
);

export const RUN_PROPERTY_ORDER = defineSchemaOrder(
  'w',
  `ins del moveFrom moveTo rStyle rFonts b bCs i iCs caps smallCaps strike dstrike outline shadow
  emboss imprint noProof snapToGrid vanish webHidden color spacing w kern position sz szCs
  highlight u effect bdr shd fitText vertAlign rtl cs em lang eastAsianLayout specVanish oMath`,
);

export const TABLE_PROPERTY_ORDER = defineSchemaOrder('w', 'tblStyle tblpPr tblOverlap bidiVisual');

export const SECTION_PROPERTY_ORDER = defineSchemaOrder(
  'w',
  `headerReference footerReference footnotePr endnotePr type pgSz pgMar paperSrc pgBorders
  lnNumType pgNumType cols formProt vAlign noEndnote titlePg textDirection bidi`,
);

export function getValue(parent: XmlElement | undefined, ...path: string[]): string | undefined {
  return findChild(parent, ...path)?.attributes['w:val'];
}

export function createValue(name: string, value: string | number | undefined): XmlElement {
  return createElement(name, { 'w:val': value?.toString() });
}

/** An on/off element without a value is on. */
export function isSwitchedOn(element: XmlElement | undefined): boolean {
  return element !== undefined && isTrue(element.attributes['w:val'] ?? '1');
}

/** Sets an on/off property. An explicit "off" is written only to override an inherited "on". */
export function setSwitch(
  properties: XmlElement,
  name: string,
  schemaOrder: string[],
  { isOn, isInherited = false }: { isOn: boolean; isInherited?: boolean },
): void {
  if (isOn || isInherited)
    setChild(properties, createValue(name, isOn ? undefined : 0), schemaOrder);
  else removeChildren(properties, name);
}
