import { containsPoint, getBoxCenter, mergeBoxes, type Box } from '../../../src/domain/geometry';
import type { Direction } from '../../../src/domain/languages';
import type { OutlineElement, OutlineParagraph, OutlineTable } from './outline';

function findColumn({ bbox }: OutlineElement, columns: Box[]): number {
  return bbox ? columns.findIndex((column) => containsPoint(column, getBoxCenter(bbox))) : -1;
}

function createColumnTable(
  paragraphs: OutlineParagraph[],
  columns: Box[],
  direction: Direction,
): OutlineTable {
  const bbox = mergeBoxes(columns);
  const gaps = columns.slice(1).map((column, index) => (columns[index][2] + column[0]) / 2);
  const edges = [bbox[0], ...gaps, bbox[2]];
  const cells = columns.map((_, col) => ({
    row: 0,
    col,
    rowSpan: 1,
    colSpan: 1,
    paragraphs: paragraphs.filter((paragraph) => findColumn(paragraph, columns) === col),
  }));
  const columnWidths = columns.map((_, col) => (edges[col + 1] - edges[col]) / (bbox[2] - bbox[0]));
  return {
    type: 'table',
    role: 'layout',
    direction,
    grid: [cells],
    columnWidths,
    hasHeaderRow: false,
    bbox,
  };
}

/**
 * Keeps paragraphs that are side by side in the source, such as two addresses, in an invisible
 * table. `direction` is `rtl` to mirror them. Columns with a table or a picture stay in sequence.
 */
export function arrangeColumns(
  elements: OutlineElement[],
  columns: Box[],
  direction: Direction,
): OutlineElement[] {
  const members = elements.filter((element) => findColumn(element, columns) >= 0);
  const paragraphs = members.filter((element) => element.type === 'paragraph');
  const usedColumnCount = new Set(paragraphs.map((paragraph) => findColumn(paragraph, columns)))
    .size;
  if (usedColumnCount < 2 || paragraphs.length < members.length) return elements;
  return elements.flatMap((element) => {
    if (element === paragraphs[0]) return [createColumnTable(paragraphs, columns, direction)];
    return findColumn(element, columns) >= 0 ? [] : [element];
  });
}
