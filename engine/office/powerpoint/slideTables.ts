import { getBoxWidth, type Box } from '../../../src/domain/geometry';
import { getLanguageDirection } from '../../../src/domain/languages';
import { getSum } from '../../layout/statistics';
import { EMU_PER_POINT } from '../drawing/drawingParagraph';
import { readTextBody, type TextBody } from '../drawing/drawingUnits';
import { getParagraphMetrics, getTextArea, scaleFontSizes } from '../drawing/textFit';
import type { WriteResult } from '../officeContent';
import type { Part } from '../package/relationships';
import {
  createTextMeasurers,
  findFit,
  reportFit,
  type TextExtent,
  type TextMeasurers,
} from '../text/textMeasurement';
import {
  createElement,
  ensureChild,
  findChild,
  getChildren,
  getNumber,
  isTrue,
  type XmlElement,
} from '../xml/xmlElement';
import { assignBoxes } from './shapeGeometry';

interface SlideTableCell {
  body: TextBody;
  row: number;
  rowSpan: number;
  /** In points. */
  textWidth: number;
  verticalMargins: number;
}

export interface SlideTable {
  element: XmlElement;
  cells: SlideTableCell[];
  /** In points. */
  top: number;
  rowHeights: number[];
}

/** Returns the position of each boundary, from `start` on. */
function getEdges(start: number, lengths: number[]): number[] {
  const edges = [start];
  for (const length of lengths) edges.push(edges[edges.length - 1] + length);
  return edges;
}

function readLengths(elements: XmlElement[], attribute: string): number[] {
  return elements.map((element) => (getNumber(element, attribute) ?? 0) / EMU_PER_POINT);
}

function readCellArea(
  cell: XmlElement,
  box: Box,
): Pick<SlideTableCell, 'textWidth' | 'verticalMargins'> {
  const { marL, marR, marT, marB } = findChild(cell, 'a:tcPr')?.attributes ?? {};
  const insets = createElement('a:bodyPr', { lIns: marL, rIns: marR, tIns: marT, bIns: marB });
  const area = getTextArea({ width: getBoxWidth(box), height: 0 }, [insets]);
  return { textWidth: area.width, verticalMargins: -area.height };
}

export function readSlideTable(
  element: XmlElement,
  {
    part,
    listStyles,
    table,
    frameBox,
  }: { part: Part; listStyles: XmlElement[]; table: number; frameBox: Box },
): SlideTable {
  const rows = getChildren(element, 'a:tr');
  const rowHeights = readLengths(rows, 'h');
  const rowEdges = getEdges(frameBox[1], rowHeights);
  const columnEdges = getEdges(
    frameBox[0],
    readLengths(getChildren(findChild(element, 'a:tblGrid')), 'w'),
  );
  if (isTrue(findChild(element, 'a:tblPr')?.attributes.rtl)) {
    const mirrorSum = columnEdges[0] + columnEdges[columnEdges.length - 1];
    columnEdges.forEach((edge, index) => (columnEdges[index] = mirrorSum - edge));
  }
  const getEdge = (edges: number[], index: number): number =>
    edges[Math.min(index, edges.length - 1)];

  const cells = rows.flatMap((rowElement, row) =>
    getChildren(rowElement, 'a:tc').map((cell, col) => {
      const [rowSpan, colSpan] = ['rowSpan', 'gridSpan'].map((name) =>
        Math.max(1, Math.trunc(getNumber(cell, name) ?? 1)),
      );
      const [start, end] = [getEdge(columnEdges, col), getEdge(columnEdges, col + colSpan)];
      const box: Box = [
        Math.min(start, end),
        rowEdges[row],
        Math.max(start, end),
        getEdge(rowEdges, row + rowSpan),
      ];
      const body = readTextBody(findChild(cell, 'a:txBody') ?? cell, part, listStyles);
      const tableRef = {
        table,
        row,
        col,
        ...(rowSpan > 1 && { rowSpan }),
        ...(colSpan > 1 && { colSpan }),
      };
      for (const unit of body.units) Object.assign(unit, { kind: 'table_cell', tableRef });
      assignBoxes(body.units, box);
      return { body, row, rowSpan, ...readCellArea(cell, box) };
    }),
  );
  return { element, cells, top: frameBox[1], rowHeights };
}

/** Rows grow with their text. A cell that spans rows needs an equal height in each. */
function measureTable(table: SlideTable, extents: TextExtent[]): number {
  const heights = [...table.rowHeights];
  table.cells.forEach(({ row, rowSpan, verticalMargins }, index) => {
    heights[row] = Math.max(heights[row], (extents[index].height + verticalMargins) / rowSpan);
  });
  return getSum(heights);
}

/** Shrinks all text of `table` alike, so that it ends above `bottomLimit` or where it ended. */
async function fitTable(
  table: SlideTable,
  bottomLimit: number,
  result: WriteResult,
): Promise<void> {
  const measurers: TextMeasurers[] = [];
  for (const { body, textWidth } of table.cells) {
    measurers.push(
      await createTextMeasurers(body.paragraphs.map(getParagraphMetrics), result, textWidth),
    );
  }
  const sourceHeight = measureTable(
    table,
    measurers.map((cell) => cell.measureSource(1)),
  );
  const maxHeight = Math.max(sourceHeight, bottomLimit - table.top);
  const fit = findFit(
    (scale) =>
      measureTable(
        table,
        measurers.map((cell) => cell.measureTranslation(scale)),
      ) <= maxHeight,
  );
  if (fit.scale === 1) return;
  for (const { body } of table.cells) {
    scaleFontSizes(body, fit.scale);
    reportFit(body.units, fit, result);
  }
}

export async function finishSlideTable(
  table: SlideTable,
  bottomLimit: number,
  result: WriteResult,
): Promise<void> {
  const { attributes } = ensureChild(table.element, 'a:tblPr');
  attributes.rtl = getLanguageDirection(result.targetLanguage) === 'rtl' ? '1' : undefined;
  if (table.cells.some(({ body }) => body.units.some((unit) => result.outcomes.has(unit)))) {
    await fitTable(table, bottomLimit, result);
  }
}
