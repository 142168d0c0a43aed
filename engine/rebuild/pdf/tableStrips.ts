import { rgb, type Color, type PDFPage } from 'pdf-lib';

import type { Size } from '../../../src/domain/geometry';
import { getColorChannels } from '../../office/text/textColors';
import { sumColumnWidths, type OutlineCell, type OutlineTable } from '../outline/outline';
import {
  BORDER_WIDTH,
  CELL_PADDING,
  COLORS,
  getTableFontSize,
  PARAGRAPH_SPACING,
} from '../pageStyle';
import {
  createLineStrips,
  createParagraphStrips,
  drawStrips,
  paginateStrips,
  sumHeights,
  type Strip,
  type TextTools,
} from './strips';

interface CellLayout {
  cell: OutlineCell;
  /** From the left edge of the table. */
  left: number;
  width: number;
  /** One part, or several if the content is too high for one page. */
  parts: Strip[][];
}

/** A higher row is split, so that it does not leave most of a page blank. */
const MAX_ROW_HEIGHT_FRACTION = 0.45;
const MIN_ROW_HEIGHT_EM = 1.4;
const LAYOUT_COLUMN_GAP = 20;

function toPdfColor(color: string): Color {
  const [red, green, blue] = getColorChannels(color).map((channel) => channel / 255);
  return rgb(red, green, blue);
}

async function layOutCell(
  tools: TextTools,
  table: OutlineTable,
  cell: OutlineCell,
  row: number,
  area: Size,
): Promise<CellLayout> {
  const start = sumColumnWidths(table, 0, cell.col) * area.width;
  const width = sumColumnWidths(table, cell.col, cell.col + cell.colSpan) * area.width;
  const isData = table.role === 'data';
  const textWidth = width - (isData ? 2 * CELL_PADDING.horizontal : LAYOUT_COLUMN_GAP / 2);
  const options = { width: textWidth, bodyFontSize: getTableFontSize(table), color: COLORS.text };
  const strips: Strip[][] = [];
  for (const paragraph of cell.row === row ? cell.paragraphs : []) {
    strips.push(
      await (isData ? createLineStrips : createParagraphStrips)(tools, paragraph, options),
    );
  }
  const left = table.direction === 'rtl' ? area.width - start - width : start;
  return {
    cell,
    left,
    width,
    parts: paginateStrips(strips.flat(), area.height * MAX_ROW_HEIGHT_FRACTION),
  };
}

function drawCellFrame(
  page: PDFPage,
  box: { x: number; y: number } & Size,
  edges: { hasTop: boolean; hasBottom: boolean; isFilled: boolean },
): void {
  const { x, y, width, height } = box;
  const [right, top] = [x + width, y + height];
  if (edges.isFilled) page.drawRectangle({ ...box, color: toPdfColor(COLORS.headerRowFill) });
  const lines = [
    [x, y, x, top],
    [right, y, right, top],
  ];
  if (edges.hasTop) lines.push([x, top, right, top]);
  if (edges.hasBottom) lines.push([x, y, right, y]);
  for (const [startX, startY, endX, endY] of lines) {
    page.drawLine({
      start: { x: startX, y: startY },
      end: { x: endX, y: endY },
      thickness: BORDER_WIDTH,
      color: toPdfColor(COLORS.border),
    });
  }
}

function createDataRowStrip(
  table: OutlineTable,
  row: number,
  layouts: CellLayout[],
  partIndex: number,
): Strip {
  const heights = layouts.map(({ parts }) => sumHeights(parts[partIndex] ?? []));
  const height =
    Math.max(MIN_ROW_HEIGHT_EM * getTableFontSize(table), ...heights) + 2 * CELL_PADDING.vertical;
  const isHeader = table.hasHeaderRow && row === 0;
  return {
    height,
    keepsWithNext: isHeader,
    draw(page, tableLeft, top) {
      for (const { cell, left, width, parts } of layouts) {
        const edges = {
          hasTop: cell.row === row,
          hasBottom: cell.row + cell.rowSpan === row + 1,
          isFilled: table.hasHeaderRow && cell.row === 0,
        };
        drawCellFrame(page, { x: tableLeft + left, y: top - height, width, height }, edges);
        drawStrips(
          page,
          parts[partIndex] ?? [],
          tableLeft + left + CELL_PADDING.horizontal,
          top - CELL_PADDING.vertical,
        );
      }
    },
  };
}

function createLayoutRowStrip(layouts: CellLayout[], partIndex: number): Strip {
  return {
    height: Math.max(...layouts.map(({ parts }) => sumHeights(parts[partIndex] ?? []))),
    keepsWithNext: layouts[0].cell.paragraphs.some((paragraph) => paragraph.headingLevel),
    draw(page, tableLeft, top) {
      for (const { left, parts } of layouts) {
        drawStrips(
          page,
          parts[partIndex] ?? [],
          tableLeft + left + (left > 0 ? LAYOUT_COLUMN_GAP / 2 : 0),
          top,
        );
      }
    },
  };
}

export async function createTableStrips(
  tools: TextTools,
  table: OutlineTable,
  area: Size,
): Promise<Strip[]> {
  const strips: Strip[] = [{ height: PARAGRAPH_SPACING / 2 }];
  for (const [row, cells] of table.grid.entries()) {
    const layouts: CellLayout[] = [];
    for (const cell of new Set(cells))
      layouts.push(await layOutCell(tools, table, cell, row, area));
    const partCount = Math.max(...layouts.map(({ parts }) => parts.length));
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      strips.push(
        table.role === 'data'
          ? createDataRowStrip(table, row, layouts, partIndex)
          : createLayoutRowStrip(layouts, partIndex),
      );
    }
  }
  return [...strips, { height: 2 * PARAGRAPH_SPACING }];
}
