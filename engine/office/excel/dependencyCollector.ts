import {
  MAX_ROWS,
  parseA1Ref,
  parseStructRef,
  type RangeA1,
  type ReferenceStruct,
} from '@borgar/fx';

import { findDescendants, getText, type XmlElement } from '../xml/xmlElement';
import { findCellsInRanges, toCellRange, type CellRange } from './cellRanges';
import { decodeCellEscapes } from './cellText';
import { readFormulaOperands, type FormulaOperands } from './formulaReferences';
import type { SheetTable, Worksheet } from './worksheet';

/** Excel compares text without regard to case. */
export function toComparisonKey(text: string): string {
  return text.trim().toLowerCase();
}

/** Widens `range` to everything it covers while its formula is filled over `fillRange`. */
function extendRange(range: RangeA1, fillRange: CellRange | undefined): CellRange {
  const cellRange = toCellRange(range);
  if (!fillRange) return cellRange;
  if (!range.$bottom) cellRange.bottom += fillRange.bottom - fillRange.top;
  if (!range.$right) cellRange.right += fillRange.right - fillRange.left;
  return cellRange;
}

function getTableRange(
  table: SheetTable,
  { columns = [], sections = [] }: ReferenceStruct,
): CellRange {
  const names = table.columns.map(({ attributes }) =>
    toComparisonKey(decodeCellEscapes(attributes.name ?? '')),
  );
  const indexes = columns
    .map((name) => names.indexOf(toComparisonKey(name)))
    .filter((index) => index >= 0);
  const { top, left, bottom, right } = table.range;
  const includesHeader =
    !table.hasHeaderRow || sections.includes('headers') || sections.includes('all');
  const isHeaderOnly = sections.length === 1 && sections[0] === 'headers';
  const isTotalsOnly = sections.length === 1 && sections[0] === 'totals';
  return {
    top: isTotalsOnly ? bottom : top + (includesHeader ? 0 : 1),
    bottom: isHeaderOnly ? top : bottom,
    left: indexes.length > 0 ? left + Math.min(...indexes) : left,
    right: indexes.length > 0 ? left + Math.max(...indexes) : right,
  };
}

/** Collects the text that formulas read, by following their references, names and tables. */
export class DependencyCollector {
  private readonly keys = new Set<string>();
  private readonly rangesBySheet: Map<Worksheet, CellRange[]>;
  private readonly sheetIndexes: Map<string, number>;
  private readonly tablesByName = new Map<string, { sheet: Worksheet; table: SheetTable }>();
  /** The formulas of each lower-case name. Several sheets may define the same name. */
  private readonly definedNames = new Map<string, string[]>();
  private hasFollowedAllNames = false;
  private readonly followedNames = new Set<string>();

  constructor(
    private readonly sheets: Worksheet[],
    workbookRoot: XmlElement,
  ) {
    this.rangesBySheet = new Map(sheets.map((sheet) => [sheet, []]));
    this.sheetIndexes = new Map(sheets.map(({ name }, index) => [name.toLowerCase(), index]));

    for (const sheet of sheets) {
      for (const table of sheet.tables) {
        this.tablesByName.set(table.part.root.attributes.displayName?.toLowerCase() ?? '', {
          sheet,
          table,
        });
      }
    }
    for (const definedName of findDescendants(workbookRoot, 'x:definedName')) {
      const [key, formula] = [
        definedName.attributes.name?.toLowerCase() ?? '',
        getText(definedName),
      ];
      this.definedNames.set(key, [...(this.definedNames.get(key) ?? []), formula]);
      // A column that any formula names cannot be renamed, even if the formula is never used.
      this.addColumnNames(formula);
    }
  }

  addText(text: string | undefined): void {
    if (text) this.keys.add(toComparisonKey(text));
  }

  addRanges(sheet: Worksheet, ranges: CellRange[]): void {
    for (const range of ranges) this.rangesBySheet.get(sheet)?.push(range);
  }

  addColumnNames(formula: string): void {
    if (!formula.includes('[')) return;
    for (const { value } of readFormulaOperands(formula).references) {
      for (const name of parseStructRef(value)?.columns ?? []) this.addText(name);
    }
  }

  /** `fillRange` holds the cells that share `formula`, which is written for the first of them. */
  addFormula(formula: string, sheet: Worksheet, fillRange?: CellRange): FormulaOperands {
    const operands = readFormulaOperands(formula);
    for (const { value, dependsOnText } of operands.references) {
      const tableReference = value.endsWith(']') ? parseStructRef(value) : undefined;
      for (const name of tableReference?.columns ?? []) this.addText(name);
      if (!dependsOnText) continue;
      if (tableReference) this.addTableReference(tableReference, sheet);
      else this.addReference(value, sheet, fillRange, operands.isIndirect);
    }
    if (operands.isIndirect) this.addIndirectTargets(operands.strings, sheet);
    return operands;
  }

  /** Returns the comparison keys of all text that was added, or that lies in an added range. */
  collectKeys(): Set<string> {
    for (const [sheet, ranges] of this.rangesBySheet) {
      const textCells = sheet.cells.filter(({ text }) => text);
      for (const { text } of findCellsInRanges(textCells, ranges))
        this.addText(text?.richText.text);
    }
    return this.keys;
  }

  /** A computed reference may reach any named range, and whatever its strings spell. */
  private addIndirectTargets(strings: string[], sheet: Worksheet): void {
    for (const text of strings) {
      this.addText(text);
      this.addReference(text, sheet, undefined, false);
    }
    if (this.hasFollowedAllNames) return;
    this.hasFollowedAllNames = true;
    for (const name of this.definedNames.keys()) {
      if (!name.startsWith('_xlnm.')) this.addName(name, sheet);
    }
  }

  private addReference(
    value: string,
    sheet: Worksheet,
    fillRange: CellRange | undefined,
    isIndirect: boolean,
  ): void {
    const reference = parseA1Ref(value);
    if (!reference) return;
    if ('name' in reference) {
      this.addName(reference.name, sheet);
      return;
    }
    const range = extendRange(reference.range, fillRange);
    // OFFSET usually walks down the column of its reference.
    if (isIndirect) range.bottom = MAX_ROWS;
    for (const target of this.findSheets(reference.context, sheet)) this.addRanges(target, [range]);
  }

  /** `context` is empty, a sheet, a span of sheets such as `Jan:Mar`, or another workbook's sheet. */
  private findSheets(context: string[] | undefined, currentSheet: Worksheet): Worksheet[] {
    if (!context?.length) return [currentSheet];
    const indexes = context
      .join('/')
      .split(':')
      .map((name) => this.sheetIndexes.get(name.toLowerCase()) ?? NaN);
    return indexes.includes(NaN)
      ? []
      : this.sheets.slice(Math.min(...indexes), Math.max(...indexes) + 1);
  }

  private addName(name: string, sheet: Worksheet): void {
    const key = name.toLowerCase();
    if (this.followedNames.has(key)) return;
    this.followedNames.add(key);
    this.addTableReference({ table: name }, sheet);
    for (const formula of this.definedNames.get(key) ?? []) this.addFormula(formula, sheet);
  }

  private addTableReference(reference: ReferenceStruct, sheet: Worksheet): void {
    const namedTable = this.tablesByName.get(reference.table?.toLowerCase() ?? '');
    const ownTables = reference.table ? [] : sheet.tables.map((table) => ({ sheet, table }));
    for (const target of namedTable ? [namedTable] : ownTables) {
      this.addRanges(target.sheet, [getTableRange(target.table, reference)]);
    }
  }
}
