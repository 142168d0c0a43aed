import type { TableRef } from '../../../src/domain/blocks';
import { findChild, findDescendants, type XmlElement } from '../xml/xmlElement';
import { getValue } from './wordSchema';

export interface TableCell {
  element: XmlElement;
  rowElement: XmlElement;
  position: Omit<TableRef, 'table'>;
}

const MAX_COLUMN_COUNT = 63;

function readColumnCount(value: string | undefined, defaultCount: number): number {
  return Math.min(Number(value) > 0 ? Number(value) : defaultCount, MAX_COLUMN_COUNT);
}

/** A row of exact height would hide the lines that a longer translation adds. */
export function allowRowGrowth(row: XmlElement): void {
  const height = findChild(row, 'w:trPr', 'w:trHeight');
  if (height?.attributes['w:hRule'] === 'exact') height.attributes['w:hRule'] = 'atLeast';
}

/** Returns the cells of each row of `table`, with their grid positions and spans. */
export function readTableRows(table: XmlElement): TableCell[][] {
  const mergeOrigins = new Map<number, TableCell['position']>();
  return findDescendants(table, 'w:tr').map((rowElement, row) => {
    let col = readColumnCount(getValue(rowElement, 'w:trPr', 'w:gridBefore'), 0);
    return findDescendants(rowElement, 'w:tc').map((element) => {
      const colSpan = readColumnCount(getValue(element, 'w:tcPr', 'w:gridSpan'), 1);
      const merge = findChild(element, 'w:tcPr', 'w:vMerge');
      const origin = merge?.attributes['w:val'] === 'restart' ? undefined : mergeOrigins.get(col);
      const position = (merge && origin) ?? { row, col, ...(colSpan > 1 && { colSpan }) };
      if (position.row < row) position.rowSpan = row - position.row + 1;
      mergeOrigins.set(col, position);
      col += colSpan;
      return { element, rowElement, position };
    });
  });
}
