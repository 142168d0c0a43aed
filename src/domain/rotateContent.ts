/** Moves what is known about a page along with it, when the page of size `pageSize` is turned. */
import type { Block, BlockGeometry, PageLayout, TableLayout } from './blocks';
import { rotateBox, type Box, type Rotation, type Size } from './geometry';

type BoxTransform = (box: Box) => Box;

function rotateGeometry(
  { lines, container, angle, markerBox }: BlockGeometry,
  rotation: Rotation,
  rotate: BoxTransform,
): BlockGeometry {
  return {
    lines: lines.map((line) => ({
      ...line,
      bbox: rotate(line.bbox),
      words: line.words.map((word) => ({ ...word, bbox: rotate(word.bbox) })),
    })),
    container: rotate(container),
    angle: (angle + rotation) % 360,
    markerBox: markerBox && rotate(markerBox),
  };
}

export function rotateBlock<PageBlock extends Block>(
  block: PageBlock,
  pageSize: Size,
  rotation: Rotation,
): PageBlock {
  const rotate: BoxTransform = (box) => rotateBox(box, pageSize, rotation);
  return {
    ...block,
    bbox: block.bbox && rotate(block.bbox),
    geometry: block.geometry && rotateGeometry(block.geometry, rotation, rotate),
  };
}

function rotateTable(table: TableLayout, rotation: Rotation, rotate: BoxTransform): TableLayout {
  const [left, top, right, bottom] = table.bbox;
  const columnLines = table.columnEdges.map((x) => rotate([x, top, x, bottom]));
  const rowLines = table.rowEdges.map((y) => rotate([left, y, right, y]));
  const [verticalLines, horizontalLines] =
    rotation % 180 === 0 ? [columnLines, rowLines] : [rowLines, columnLines];
  const compareAscending = (first: number, second: number): number => first - second;
  return {
    ...table,
    bbox: rotate(table.bbox),
    columnEdges: verticalLines.map((line) => line[0]).sort(compareAscending),
    rowEdges: horizontalLines.map((line) => line[1]).sort(compareAscending),
  };
}

export function rotateLayout(layout: PageLayout, pageSize: Size, rotation: Rotation): PageLayout {
  const rotate: BoxTransform = (box) => rotateBox(box, pageSize, rotation);
  return {
    columnGroups: layout.columnGroups.map((columns) => columns.map(rotate)),
    tables: layout.tables.map((table) => rotateTable(table, rotation, rotate)),
    rules: layout.rules.map(rotate),
    graphics: layout.graphics.map(rotate),
  };
}
