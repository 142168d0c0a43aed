/** Finds the text that must stay in the source language for a workbook to compute as before. */
import { readPartsByType, type Part } from '../package/relationships';
import { findChild, findDescendants, getText, type XmlElement } from '../xml/xmlElement';
import { parseCellRanges } from './cellRanges';
import { decodeCellEscapes } from './cellText';
import { DependencyCollector } from './dependencyCollector';
import type { Worksheet } from './worksheet';

const RULE_NAMES = [
  'x:conditionalFormatting',
  'x:dataValidation',
  'x14:conditionalFormatting',
  'x14:dataValidation',
];
const RULE_FORMULA_NAMES = ['x:formula', 'x:formula1', 'x:formula2', 'xm:f'];

function addCellFormulas(collector: DependencyCollector, sheet: Worksheet): void {
  for (const { formula, text } of sheet.cells) {
    const source = getText(formula);
    if (!formula || source === '') continue;
    const isShared = formula.attributes.t === 'shared';
    const fillRange = isShared ? parseCellRanges(formula.attributes.ref).at(0) : undefined;
    const { isIndirect } = collector.addFormula(source, sheet, fillRange);
    // The cell that a computed reference reached is unknown, but its text is the result.
    if (isIndirect) collector.addText(text?.richText.text);
  }
}

/** `rule` is a conditional format or a validation. */
function addRule(collector: DependencyCollector, sheet: Worksheet, rule: XmlElement): void {
  const ranges = parseCellRanges(rule.attributes.sqref ?? getText(findChild(rule, 'xm:sqref')));
  const isList = rule.attributes.type === 'list';
  for (const formula of findDescendants(rule, ...RULE_FORMULA_NAMES)) {
    const { strings } = collector.addFormula(getText(formula), sheet, ranges.at(0));
    for (const text of strings) {
      for (const value of isList ? text.split(',') : [text]) collector.addText(value);
    }
  }
}

function addFilters(collector: DependencyCollector, root: XmlElement): void {
  for (const { attributes } of findDescendants(
    findChild(root, 'x:autoFilter'),
    'x:filter',
    'x:customFilter',
  )) {
    collector.addText(attributes.val);
  }
}

function addSheet(collector: DependencyCollector, sheet: Worksheet): void {
  addCellFormulas(collector, sheet);
  const settings = {
    ...sheet.part.root,
    children: sheet.part.root.children.filter(
      (child) => typeof child !== 'string' && child.name !== 'x:sheetData',
    ),
  };
  for (const rule of findDescendants(settings, ...RULE_NAMES)) addRule(collector, sheet, rule);
  addFilters(collector, settings);
  for (const { part } of sheet.tables) {
    addFilters(collector, part.root);
    for (const formula of findDescendants(
      part.root,
      'x:calculatedColumnFormula',
      'x:totalsRowFormula',
    )) {
      collector.addColumnNames(getText(formula));
    }
  }
  // Excel writes the cells of a pivot table again at each refresh.
  for (const { root } of readPartsByType(sheet.part, 'pivotTable')) {
    collector.addRanges(sheet, parseCellRanges(findChild(root, 'x:location')?.attributes.ref));
  }
}

/** A pivot table finds its fields and their items by name. */
function addPivotCache(collector: DependencyCollector, cacheRoot: XmlElement): void {
  for (const field of findDescendants(cacheRoot, 'x:cacheField')) {
    const names = [
      field.attributes.name,
      ...findDescendants(field, 'x:s').map(({ attributes }) => attributes.v),
    ];
    for (const name of names) collector.addText(decodeCellEscapes(name ?? ''));
  }
}

/** Returns comparison keys. Text is kept wherever it occurs, so that it still matches itself. */
export function findKeptText(workbookPart: Part, sheets: Worksheet[]): Set<string> {
  const collector = new DependencyCollector(sheets, workbookPart.root);
  for (const sheet of sheets) addSheet(collector, sheet);
  for (const { root } of readPartsByType(workbookPart, 'pivotCacheDefinition')) {
    addPivotCache(collector, root);
  }
  return collector.collectKeys();
}
