import type { TableRef } from '../../../src/domain/blocks';
import { AppError } from '../../../src/domain/errors';
import { getIntegerAttribute, isElement, type HtmlElement } from './htmlTree';

/** Far above real tables, and low enough that a row's cost stays small. */
const MAX_COLUMN_SPAN = 100;
const MAX_COLUMN_COUNT = 2000;

function getChildElements(element: HtmlElement, tagNames: string[]): HtmlElement[] {
  return element.childNodes.filter(isElement).filter((child) => tagNames.includes(child.tagName));
}

function readSpan(cell: HtmlElement, name: string, maximum: number): number {
  const span = getIntegerAttribute(cell, name) ?? 1;
  return Math.min(Math.max(span, 1), maximum);
}

/** Returns the grid position of each cell of `tableElement`, allowing for merged cells. */
export function locateCells(tableElement: HtmlElement, table: number): Map<HtmlElement, TableRef> {
  const rows = getChildElements(tableElement, ['thead', 'tbody', 'tfoot']).flatMap((rowGroup) =>
    getChildElements(rowGroup, ['tr']),
  );
  const tableRefs = new Map<HtmlElement, TableRef>();
  const firstFreeRowByColumn: number[] = [];
  for (const [row, rowElement] of rows.entries()) {
    let col = 0;
    for (const cell of getChildElements(rowElement, ['td', 'th'])) {
      while (firstFreeRowByColumn[col] > row) col++;
      if (col >= MAX_COLUMN_COUNT)
        throw new AppError('file_too_complex', `columnCount exceeds ${MAX_COLUMN_COUNT}`);
      const rowSpan = readSpan(cell, 'rowspan', rows.length - row);
      const colSpan = readSpan(cell, 'colspan', MAX_COLUMN_SPAN);
      tableRefs.set(cell, {
        table,
        row,
        col,
        ...(rowSpan > 1 && { rowSpan }),
        ...(colSpan > 1 && { colSpan }),
      });
      for (const end = col + colSpan; col < end; col++) firstFreeRowByColumn[col] = row + rowSpan;
    }
  }
  return tableRefs;
}
