/** A bilingual workbook has the translated copy of each sheet after its original. */
import { isReference, parseA1Ref, stringifyA1Ref, tokenize } from '@borgar/fx';

import { addCopyRelationship, PartCopier } from '../package/copyPart';
import { readPart, readPartsByType, type Part } from '../package/relationships';
import {
  createElement,
  findChild,
  findDescendants,
  getChildren,
  getNumber,
  getText,
  type XmlElement,
} from '../xml/xmlElement';
import type { Worksheet } from './worksheet';

const MAX_SHEET_NAME_LENGTH = 31;

/** Returns a name that is not in `usedNames`, which holds lower-case names, and adds it there. */
function reserveUniqueName(usedNames: Set<string>, createName: (suffix: string) => string): string {
  for (let attempt = 1; ; attempt += 1) {
    const name = createName(attempt === 1 ? '' : String(attempt));
    if (usedNames.has(name.toLowerCase())) continue;
    usedNames.add(name.toLowerCase());
    return name;
  }
}

function redirectFormula(formula: string, copyNames: Map<string, string>): string {
  return tokenize(formula, { mergeRefs: true })
    .map((token) => {
      const reference = isReference(token) ? parseA1Ref(token.value) : undefined;
      const copyName = copyNames.get(reference?.context?.join('/') ?? '');
      const isRange = reference !== undefined && 'range' in reference;
      return isRange && copyName
        ? stringifyA1Ref({ ...reference, context: [copyName] })
        : token.value;
    })
    .join('');
}

/** Points the charts of a copied sheet at the copied cells, and removes its slicers. */
function updateDrawings(copy: Part, copyNames: Map<string, string>): void {
  for (const drawing of readPartsByType(copy, 'drawing')) {
    drawing.root.children = getChildren(drawing.root).filter((anchor) =>
      findDescendants(anchor, 'a:graphicData').every(
        ({ attributes }) => !/slicer/i.test(attributes.uri ?? ''),
      ),
    );
    for (const { root } of readPartsByType(drawing, 'chart')) {
      root.children = getChildren(root).filter(({ name }) => name !== 'c:pivotSource');
      for (const formula of findDescendants(root, 'c:f')) {
        formula.children = [redirectFormula(getText(formula), copyNames)];
      }
    }
  }
}

/** Table ids and names are unique in a workbook. Formulas go on reading the original tables. */
function renameTables(sheets: Worksheet[], copies: Part[], language: string): void {
  const roots = sheets.flatMap(({ tables }) => tables.map(({ part }) => part.root));
  const usedNames = new Set(
    roots.map(({ attributes }) => attributes.displayName?.toLowerCase() ?? ''),
  );
  let lastId = Math.max(0, ...roots.map((root) => getNumber(root, 'id') ?? 0));
  for (const { root } of copies.flatMap((copy) => readPartsByType(copy, 'table'))) {
    const baseName = `${root.attributes.displayName}_${language.replace('-', '_')}`;
    const name = reserveUniqueName(usedNames, (suffix) => baseName + suffix);
    lastId += 1;
    Object.assign(root.attributes, { id: String(lastId), name, displayName: name });
    Object.assign(root.attributes, { tableType: undefined, connectionId: undefined });
    for (const { attributes } of findDescendants(root, 'x:tableColumn')) {
      Object.assign(attributes, { queryTableFieldId: undefined, uniqueName: undefined });
    }
  }
}

function clearSheetIdentity({ root }: Part): void {
  delete findChild(root, 'x:sheetPr')?.attributes.codeName;
  for (const view of getChildren(findChild(root, 'x:sheetViews')))
    delete view.attributes.tabSelected;
}

/** Views and sheet-scoped names refer to sheets by index. Each copy gets its original's names. */
function updateSheetIndexes(
  root: XmlElement,
  oldEntries: XmlElement[],
  copyNames: Map<string, string>,
): void {
  const entries = getChildren(findChild(root, 'x:sheets'));
  function updateIndex(element: XmlElement, attribute: string): number {
    const sheetIndex = entries.indexOf(oldEntries[getNumber(element, attribute) ?? -1]);
    if (sheetIndex >= 0) element.attributes[attribute] = String(sheetIndex);
    return sheetIndex;
  }
  for (const view of getChildren(findChild(root, 'x:bookViews'))) {
    updateIndex(view, 'activeTab');
    updateIndex(view, 'firstSheet');
  }
  const definedNames = findChild(root, 'x:definedNames');
  for (const definedName of getChildren(definedNames)) {
    const sheetIndex = updateIndex(definedName, 'localSheetId');
    if (sheetIndex < 0 || !copyNames.has(entries[sheetIndex].attributes.name ?? '')) continue;
    const attributes = { ...definedName.attributes, localSheetId: String(sheetIndex + 1) };
    const formula = redirectFormula(getText(definedName), copyNames);
    definedNames?.children.push(createElement(definedName.name, attributes, [formula]));
  }
}

function createCopyNames(
  sheets: Worksheet[],
  entries: XmlElement[],
  language: string,
): Map<string, string> {
  const usedNames = new Set(entries.map(({ attributes }) => attributes.name?.toLowerCase() ?? ''));
  return new Map(
    sheets.map(({ name }) => [
      name,
      reserveUniqueName(usedNames, (suffix) => {
        const nameSuffix = ` (${language}${suffix})`;
        return name.slice(0, MAX_SHEET_NAME_LENGTH - nameSuffix.length) + nameSuffix;
      }),
    ]),
  );
}

interface SheetPairing {
  sheets: Worksheet[];
  translatedSheets: Worksheet[];
  /** Parts whose edits the copies need, and which leave the originals as they were. */
  sharedPartNames: string[];
  language: string;
}

/** Returns the names of the parts that were copied. */
export async function pairSheets(workbookPart: Part, pairing: SheetPairing): Promise<Set<string>> {
  const { officePackage } = workbookPart;
  const { translatedSheets, language } = pairing;
  const copier = new PartCopier(officePackage);
  const copies: Part[] = [];
  for (const { part } of translatedSheets) {
    copies.push(readPart(officePackage, await copier.copyPart(part.name)));
  }
  copier.finishCopies(pairing.sharedPartNames);

  const root = officePackage.editRoot(workbookPart.name);
  const sheetList = findChild(root, 'x:sheets') ?? createElement('x:sheets');
  const entries = getChildren(sheetList);
  const copyNames = createCopyNames(translatedSheets, entries, language);
  const lastSheetId = Math.max(...entries.map((entry) => getNumber(entry, 'sheetId') ?? 0));
  sheetList.children = entries.flatMap((entry) => {
    const index = translatedSheets.findIndex(({ name }) => name === entry.attributes.name);
    if (index < 0) return entry;
    const attributes = {
      ...entry.attributes,
      name: copyNames.get(translatedSheets[index].name),
      sheetId: String(lastSheetId + 1 + index),
      'r:id': addCopyRelationship(workbookPart, entry.attributes['r:id'] ?? '', copies[index].name),
    };
    return [entry, createElement(entry.name, attributes)];
  });
  updateSheetIndexes(root, entries, copyNames);
  renameTables(pairing.sheets, copies, language);
  for (const copy of copies) {
    clearSheetIdentity(copy);
    updateDrawings(copy, copyNames);
  }
  return new Set(copier.copyNames.keys());
}
