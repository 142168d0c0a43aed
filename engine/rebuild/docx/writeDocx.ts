import {
  BorderStyle,
  Document,
  ExternalHyperlink,
  Footer,
  Header,
  ImageRun,
  Packer,
  PageOrientation,
  Paragraph,
  ShadingType,
  Tab,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  VerticalMergeType,
  WidthType,
  type ISectionOptions,
  type ParagraphChild,
} from 'docx';

import type { Size } from '../../../src/domain/geometry';
import type { Direction, LanguageCode } from '../../../src/domain/languages';
import { getOfficeLanguage } from '../../office/text/officeLanguages';
import { splitRunsByDirection } from '../../text/directionalRuns';
import { POINTS_PER_PIXEL } from '../../text/flowDocument';
import { ListNumbering } from '../listNumbering';
import {
  listParagraphs,
  sumColumnWidths,
  type Outline,
  type OutlineCell,
  type OutlineElement,
  type OutlineImage,
  type OutlineParagraph,
  type OutlineRun,
  type OutlineSection,
  type OutlineTable,
} from '../outline/outline';
import * as style from '../pageStyle';
import { toHalfPoints, toTwips } from '../pageStyle';
import {
  createNumbering,
  createStyles,
  getListReference,
  MARGIN_TEXT_STYLE,
  TABLE_TEXT_STYLE,
} from './docxStyles';

/** In Word, `left` and `right` swap in a right-to-left paragraph, so they mean start and end. */
const ALIGNMENTS = { start: undefined, center: 'center', end: 'right', justify: 'both' } as const;
const LANGUAGE_ATTRIBUTES = { latin: 'value', complex: 'bidirectional', eastAsian: 'eastAsia' };
const BORDER_UNITS_PER_POINT = 8;

const BORDER = {
  style: BorderStyle.SINGLE,
  size: style.BORDER_WIDTH * BORDER_UNITS_PER_POINT,
  color: style.COLORS.border,
};
const DATA_TABLE_BORDERS = {
  top: BORDER,
  bottom: BORDER,
  left: BORDER,
  right: BORDER,
  insideHorizontal: BORDER,
  insideVertical: BORDER,
};

function createRuns(
  run: OutlineRun & { direction: Direction },
  language: LanguageCode | null,
  fontSize?: number,
): ParagraphChild[] {
  const officeLanguage = language && getOfficeLanguage(language);
  const properties = {
    bold: run.bold || undefined,
    italics: run.italic || undefined,
    underline: run.underline ? {} : undefined,
    superScript: run.superscript || undefined,
    color: run.color,
    size: fontSize && toHalfPoints(fontSize),
    rightToLeft: run.direction === 'rtl' || undefined,
    language: officeLanguage
      ? { [LANGUAGE_ATTRIBUTES[officeLanguage.scriptGroup]]: officeLanguage.tag }
      : undefined,
  };
  const children = run.text
    .split(/([\t\n])/)
    .filter(Boolean)
    .map((text) => {
      if (text === '\n') return new TextRun({ break: 1 });
      return new TextRun(text === '\t' ? { children: [new Tab()] } : { ...properties, text });
    });
  return run.linkUrl ? [new ExternalHyperlink({ link: run.linkUrl, children })] : children;
}

function createParagraph(
  paragraph: OutlineParagraph,
  numbering: ListNumbering,
  { baseStyle, fontSize }: { baseStyle?: string; fontSize?: number } = {},
): Paragraph {
  const { headingLevel, list, runs, language } = paragraph;
  const definition = numbering.addItem(paragraph);
  const bodyStyle = baseStyle ?? (list ? 'ListParagraph' : undefined);
  return new Paragraph({
    style: headingLevel ? `Heading${headingLevel}` : bodyStyle,
    bidirectional: paragraph.direction === 'rtl',
    alignment: ALIGNMENTS[paragraph.alignment],
    numbering: definition
      ? { reference: getListReference(definition), level: definition.level, custom: true }
      : undefined,
    indent: list
      ? {
          left: toTwips(style.getListIndent(paragraph)),
          hanging: definition ? toTwips(style.LIST_INDENT) : 0,
        }
      : undefined,
    children: splitRunsByDirection(runs, paragraph.direction).flatMap((run) =>
      createRuns(run, language, fontSize),
    ),
  });
}

function createImage(
  element: OutlineImage,
  area: Size,
  direction: Direction,
  id: number,
): Paragraph {
  const { width, height } = style.fitSize(element, area);
  const image = new ImageRun({
    type: element.image.format === 'png' ? 'png' : 'jpg',
    data: element.image.bytes,
    // The library would give every picture the same id.
    altText: { id: String(id), name: String(id) },
    transformation: { width: width / POINTS_PER_PIXEL, height: height / POINTS_PER_PIXEL },
  });
  return new Paragraph({
    bidirectional: direction === 'rtl',
    alignment: element.isCentered ? 'center' : undefined,
    children: [image],
  });
}

function createCell(
  table: OutlineTable,
  cell: OutlineCell,
  row: number,
  width: number,
  numbering: ListNumbering,
): TableCell {
  const isFirstRow = cell.row === row;
  const mergeType = isFirstRow ? VerticalMergeType.RESTART : VerticalMergeType.CONTINUE;
  const tableFontSize = style.getTableFontSize(table);
  const fontSize = tableFontSize < style.TABLE_FONT_SIZE ? tableFontSize : undefined;
  const textStyle = table.role === 'data' ? TABLE_TEXT_STYLE : undefined;
  const paragraphs = isFirstRow
    ? cell.paragraphs.map((paragraph) =>
        createParagraph(paragraph, numbering, { baseStyle: textStyle, fontSize }),
      )
    : [];
  return new TableCell({
    width: {
      size: toTwips(sumColumnWidths(table, cell.col, cell.col + cell.colSpan) * width),
      type: WidthType.DXA,
    },
    columnSpan: cell.colSpan > 1 ? cell.colSpan : undefined,
    verticalMerge: cell.rowSpan > 1 ? mergeType : undefined,
    shading:
      table.hasHeaderRow && cell.row === 0
        ? { type: ShadingType.CLEAR, fill: style.COLORS.headerRowFill }
        : undefined,
    children: paragraphs.length > 0 ? paragraphs : [new Paragraph({ style: textStyle })],
  });
}

function createTable(table: OutlineTable, width: number, numbering: ListNumbering): Table {
  const [horizontal, vertical] = [style.CELL_PADDING.horizontal, style.CELL_PADDING.vertical].map(
    toTwips,
  );
  const isData = table.role === 'data';
  return new Table({
    width: { size: toTwips(width), type: WidthType.DXA },
    columnWidths: table.columnWidths.map((fraction) => toTwips(fraction * width)),
    layout: TableLayoutType.FIXED,
    visuallyRightToLeft: table.direction === 'rtl' || undefined,
    borders: isData ? DATA_TABLE_BORDERS : TableBorders.NONE,
    margins: {
      left: horizontal,
      right: horizontal,
      ...(isData && { top: vertical, bottom: vertical }),
    },
    rows: table.grid.map(
      (cells, row) =>
        new TableRow({
          tableHeader: (table.hasHeaderRow && row === 0) || undefined,
          children: [...new Set(cells)].map((cell) =>
            createCell(table, cell, row, width, numbering),
          ),
        }),
    ),
  });
}

function createSection(
  section: OutlineSection,
  direction: Direction,
  numbering: ListNumbering,
  imageIds: Map<OutlineElement, number>,
): ISectionOptions {
  const paper = style.getPaperSize(section);
  const area = style.getTextArea(paper);
  const [margin, marginTextOffset] = [style.PAGE_MARGIN, style.MARGIN_TEXT_OFFSET].map(toTwips);

  function createElement(element: OutlineElement): (Paragraph | Table)[] {
    if (element.type === 'paragraph') return [createParagraph(element, numbering)];
    if (element.type === 'image')
      return [createImage(element, area, direction, imageIds.get(element)!)];
    // Word joins two tables that no paragraph separates.
    return [
      createTable(element, area.width, numbering),
      new Paragraph({ style: TABLE_TEXT_STYLE }),
    ];
  }

  /** A section without a header of its own would show the one before it. */
  function createMarginText(paragraphs: OutlineParagraph[]): { children: Paragraph[] } {
    const children = paragraphs.map((paragraph) =>
      createParagraph(paragraph, numbering, { baseStyle: MARGIN_TEXT_STYLE }),
    );
    return {
      children: children.length > 0 ? children : [new Paragraph({ style: MARGIN_TEXT_STYLE })],
    };
  }

  return {
    properties: {
      page: {
        // The library takes the portrait size, and swaps its sides for landscape.
        size: {
          width: toTwips(Math.min(paper.width, paper.height)),
          height: toTwips(Math.max(paper.width, paper.height)),
          orientation:
            paper.width > paper.height ? PageOrientation.LANDSCAPE : PageOrientation.PORTRAIT,
        },
        margin: {
          top: margin,
          bottom: margin,
          left: margin,
          right: margin,
          header: marginTextOffset,
          footer: marginTextOffset,
        },
      },
    },
    headers: { default: new Header(createMarginText(section.headers)) },
    footers: { default: new Footer(createMarginText(section.footers)) },
    children: section.elements.flatMap(createElement),
  };
}

export async function writeDocx({ title, direction, sections }: Outline): Promise<Uint8Array> {
  const numbering = new ListNumbering();
  const elements = sections.flatMap((section) => section.elements);
  const imageIds = new Map(elements.map((element, index) => [element, index + 1]));
  const docxSections = sections.map((section) =>
    createSection(section, direction, numbering, imageIds),
  );
  const paragraphs = listParagraphs(elements);
  const document = new Document({
    title,
    creator: style.APPLICATION_NAME,
    lastModifiedBy: style.APPLICATION_NAME,
    styles: createStyles([...new Set(paragraphs.flatMap(({ language }) => language ?? []))]),
    numbering: createNumbering(numbering.definitions),
    sections: docxSections,
  });
  return new Uint8Array(await Packer.toArrayBuffer(document));
}
