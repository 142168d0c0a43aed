import type { LanguageCode } from '../../../src/domain/languages';
import { formatMarkup } from '../../../src/domain/markup';
import type { RichText } from '../../../src/domain/richText';
import { groupBy } from '../../layout/collections';
import type { WriteOptions } from '../officeContent';
import { createElement, type XmlElement } from '../xml/xmlElement';
import { createCellRuns, decodeCellEscapes, encodeCellEscapes, getPlainCellText } from './cellText';
import { toComparisonKey } from './dependencyCollector';
import type { SharedStrings } from './sharedStrings';
import type { Cell, SheetTable, Worksheet } from './worksheet';

/** Excel refuses a file with longer text. The margin is for direction marks and suffixes. */
const MAX_CELL_LENGTH = 32_000;
const MAX_COLUMN_NAME_LENGTH = 240;

function encodeColumnName(name: string): string {
  return encodeCellEscapes(name).replaceAll('\n', '_x000a_').replaceAll('\t', '_x0009_');
}

/** Collects the translations of cells, and writes them once all are known. */
export class CellWriter {
  private readonly translations = new Map<Cell, RichText>();

  constructor(private readonly sharedStrings: SharedStrings) {}

  addTranslation(cell: Cell, translation: RichText): void {
    if (translation.text.length <= MAX_CELL_LENGTH) this.translations.set(cell, translation);
  }

  /** Returns undefined for a translation that Excel cannot hold. Call it after `writeCells`. */
  getTranslation(cell: Cell): RichText | undefined {
    return this.translations.get(cell);
  }

  writeCells(sheets: Worksheet[], { targetLanguage, content }: WriteOptions): void {
    for (const sheet of sheets) {
      for (const table of sheet.tables) this.renameColumns(sheet, table, targetLanguage);
    }
    for (const cells of this.groupEqualCells()) {
      const [cell] = cells;
      const runs = this.createRuns(cell, targetLanguage);
      if (cell.sharedIndex === undefined) {
        cell.element.attributes.t = 'inlineStr';
        cell.element.children = [createElement('x:is', {}, runs)];
      } else if (
        content === 'translated' &&
        cells.length === this.sharedStrings.getUseCount(cell.sharedIndex)
      ) {
        this.sharedStrings.replaceItem(cell.sharedIndex, runs);
      } else {
        const value = createElement('x:v', {}, [String(this.sharedStrings.appendItem(runs))]);
        for (const { element } of cells) element.children = [value];
      }
    }
  }

  /** Cells that share a string and its translation still share one. */
  private groupEqualCells(): Cell[][] {
    const groups = groupBy([...this.translations], ([cell, translation]) =>
      cell.sharedIndex === undefined ? cell : `${cell.sharedIndex} ${formatMarkup(translation)}`,
    );
    return [...groups.values()].map((entries) => entries.map(([cell]) => cell));
  }

  private createRuns(cell: Cell, language: LanguageCode): XmlElement[] {
    const translation = this.translations.get(cell);
    return cell.text && translation ? createCellRuns(cell.text, translation, language) : [];
  }

  private getWrittenText(cell: Cell, language: LanguageCode): string {
    return getPlainCellText(createElement('x:is', {}, this.createRuns(cell, language)));
  }

  /** Excel repairs a table whose column names repeat, or differ from the header cells. */
  private renameColumns(sheet: Worksheet, table: SheetTable, language: LanguageCode): void {
    const { top, bottom, left } = table.range;
    const usedNames = new Set(
      table.columns.map(({ attributes }) =>
        toComparisonKey(decodeCellEscapes(attributes.name ?? '')),
      ),
    );
    for (const cell of sheet.cells) {
      const column = table.columns[cell.column - left];
      const translation = column && this.translations.get(cell);
      if (!translation) continue;
      if (table.hasHeaderRow && cell.row === top) {
        if (translation.text.length > MAX_COLUMN_NAME_LENGTH) {
          this.translations.delete(cell);
          continue;
        }
        usedNames.delete(toComparisonKey(decodeCellEscapes(column.attributes.name ?? '')));
        const name = this.makeHeaderUnique(cell, translation, usedNames, language);
        usedNames.add(toComparisonKey(name));
        column.attributes.name = encodeColumnName(name);
      } else if (table.hasTotalsRow && cell.row === bottom) {
        column.attributes.totalsRowLabel = encodeColumnName(this.getWrittenText(cell, language));
      } else {
        continue;
      }
      table.part.officePackage.editRoot(table.part.name);
    }
  }

  private makeHeaderUnique(
    cell: Cell,
    translation: RichText,
    usedNames: Set<string>,
    language: LanguageCode,
  ): string {
    for (let suffix = 2; ; suffix += 1) {
      const name = this.getWrittenText(cell, language);
      if (!usedNames.has(toComparisonKey(name))) return name;
      this.translations.set(cell, { ...translation, text: `${translation.text} ${suffix}` });
    }
  }
}
