import type { Size } from '../../src/domain/geometry';
import type { Direction } from '../../src/domain/languages';
import { getColorChannels } from '../office/text/textColors';
import { splitRunsByDirection } from '../text/directionalRuns';
import { escapeRtfText } from '../text/rtf/rtfCharacters';
import { formatRunWords } from '../text/rtf/runWords';
import { ListNumbering, type ListDefinition } from './listNumbering';
import {
  getPhysicalAlignment,
  sumColumnWidths,
  type Outline,
  type OutlineCell,
  type OutlineElement,
  type OutlineImage,
  type OutlineParagraph,
  type OutlineRun,
  type OutlineSection,
  type OutlineTable,
} from './outline/outline';
import * as style from './pageStyle';
import { toHalfPoints, toTwips } from './pageStyle';

const ALIGNMENT_WORDS = { left: '\\ql', center: '\\qc', right: '\\qr', justify: '\\qj' };
const DECIMAL_LIST_FORMAT = 0;
const BULLET_LIST_FORMAT = 23;
const LIST_LEVEL_COUNT = 9;

function toHex(byte: number): string {
  return byte.toString(16).padStart(2, '0');
}

function formatListLevel({ prefix, start, suffix }: ListDefinition, level: number): string {
  const isNumbered = start !== null;
  // The text starts with its length, and the byte `level` is the placeholder of the item's number.
  const length = prefix.length + suffix.length + Number(isNumbered);
  const text = `\\'${toHex(length)}${escapeRtfText(prefix)}${isNumbered ? `\\'${toHex(level)}` : ''}${suffix}`;
  const numbers = isNumbered ? `\\'${toHex(prefix.length + 1)}` : '';
  const format = isNumbered ? DECIMAL_LIST_FORMAT : BULLET_LIST_FORMAT;
  return `{\\listlevel\\levelnfc${format}\\levelstartat${start ?? 1}\\levelfollow0{\\leveltext${text};}{\\levelnumbers${numbers};}\\f0}`;
}

function formatListTables(definitions: ListDefinition[]): string {
  if (definitions.length === 0) return '';
  const lists = definitions.map((definition) => {
    const levels = Array.from({ length: LIST_LEVEL_COUNT }, (_, level) =>
      formatListLevel(definition, level),
    );
    return `{\\list${levels.join('')}\\listid${definition.id}}\n`;
  });
  const overrides = definitions.map(
    ({ id }) => `{\\listoverride\\listid${id}\\listoverridecount0\\ls${id}}`,
  );
  return `{\\*\\listtable${lists.join('')}}{\\*\\listoverridetable${overrides.join('')}}\n`;
}

function formatStylesheet(): string {
  const headings = style.HEADING_FONT_SIZES.map(
    (size, index) =>
      `{\\s${index + 1}\\keepn\\outlinelevel${index}\\b\\fs${toHalfPoints(size)}\\sbasedon0\\snext0 heading ${index + 1};}`,
  );
  return `{\\stylesheet{\\s0\\fs${toHalfPoints(style.BODY_FONT_SIZE)} Normal;}${headings.join('')}}\n`;
}

function formatImage(element: OutlineImage, area: Size, direction: Direction): string {
  const { bytes, format, width, height } = element.image;
  const size = style.fitSize(element, area);
  const sizeWords = `\\picw${width}\\pich${height}\\picwgoal${toTwips(size.width)}\\pichgoal${toTwips(size.height)}`;
  const data = Array.from(bytes, toHex).join('');
  const directionWords = direction === 'rtl' ? '\\rtlpar\\qr' : '';
  return `\\pard${directionWords}${element.isCentered ? '\\qc' : ''}\\sa${toTwips(style.PARAGRAPH_SPACING)}{\\pict\\${format}blip${sizeWords}\n${data}}\\par\n`;
}

class RtfWriter {
  private readonly colors: string[] = [];
  private readonly numbering = new ListNumbering();

  formatDocument({ title, sections, direction }: Outline): string {
    const body = sections
      .map((section) => `\\sectd\\${direction}sect${this.formatSection(section, direction)}`)
      .join('\\sect\n');
    const colorEntries = this.colors.map((color) => {
      const [red, green, blue] = getColorChannels(color);
      return `\\red${red}\\green${green}\\blue${blue};`;
    });
    return [
      `{\\rtf1\\ansi\\ansicpg1252\\uc1\\deff0{\\fonttbl{\\f0\\fswiss\\fcharset0 ${style.FONT_NAME};}}\n`,
      `{\\colortbl;${colorEntries.join('')}}\n`,
      formatStylesheet(),
      formatListTables(this.numbering.definitions),
      `{\\info{\\title ${escapeRtfText(title)}}}\\${direction}doc\n${body}}\n`,
    ].join('');
  }

  private getColorIndex(color: string): number {
    return this.colors.indexOf(color) + 1 || this.colors.push(color);
  }

  private formatSection(section: OutlineSection, direction: Direction): string {
    const paper = style.getPaperSize(section);
    const margins = ['l', 'r', 't', 'b'].map(
      (side) => `\\marg${side}sxn${toTwips(style.PAGE_MARGIN)}`,
    );
    const formatMargin = (paragraphs: OutlineParagraph[]): string =>
      `${this.formatParagraphs(paragraphs, style.MARGIN_FONT_SIZE, '\\sa0')}\\par`;
    return [
      `\\pgwsxn${toTwips(paper.width)}\\pghsxn${toTwips(paper.height)}${margins.join('')}`,
      paper.width > paper.height ? '\\lndscpsxn' : '',
      `{\\header${formatMargin(section.headers)}}{\\footer${formatMargin(section.footers)}}\n`,
      // LibreOffice drops the page break of a section that starts with a table.
      section.elements[0]?.type === 'table' ? '\\pard\\plain\\fs2\\par' : '',
      ...section.elements.map((element) =>
        this.formatElement(element, style.getTextArea(paper), direction),
      ),
    ].join('');
  }

  private formatElement(element: OutlineElement, area: Size, direction: Direction): string {
    if (element.type === 'image') return formatImage(element, area, direction);
    if (element.type === 'paragraph')
      return `${this.formatParagraph(element, style.BODY_FONT_SIZE, '')}\\par\n`;
    const rows = element.grid.map((_, row) => this.formatRow(element, row, area.width));
    return `${rows.join('')}\\pard\\plain\\fs${toHalfPoints(style.BODY_FONT_SIZE)}\\par\n`;
  }

  private formatRow(table: OutlineTable, row: number, width: number): string {
    const cells = [...new Set(table.grid[row])];
    const isData = table.role === 'data';
    const isHeader = table.hasHeaderRow && row === 0;
    const spacing = toTwips(style.CELL_PADDING.vertical);
    const cellWords = `\\intbl${isData ? `\\sb${spacing}\\sa${spacing}` : ''}`;
    const contents = cells.map(
      (cell) =>
        `${this.formatParagraphs(cell.row === row ? cell.paragraphs : [], style.getTableFontSize(table), cellWords)}\\cell\n`,
    );
    return [
      `\\trowd\\trgaph${toTwips(style.CELL_PADDING.horizontal)}`,
      table.direction === 'rtl' ? '\\rtlrow\\taprtl' : '\\ltrrow',
      isHeader ? '\\trhdr' : '',
      ...cells.map((cell) => this.formatCellDefinition(table, cell, row, width)),
      `\n${contents.join('')}\\row\n`,
    ].join('');
  }

  private formatCellDefinition(
    table: OutlineTable,
    cell: OutlineCell,
    row: number,
    width: number,
  ): string {
    const borderWords = `\\brdrs\\brdrw${toTwips(style.BORDER_WIDTH)}\\brdrcf${this.getColorIndex(style.COLORS.border)}`;
    const mergeWord = cell.row === row ? '\\clvmgf' : '\\clvmrg';
    return [
      cell.rowSpan > 1 ? mergeWord : '',
      ...(table.role === 'data' ? ['t', 'l', 'b', 'r'] : []).map(
        (side) => `\\clbrdr${side}${borderWords}`,
      ),
      table.hasHeaderRow && cell.row === 0
        ? `\\clcbpat${this.getColorIndex(style.COLORS.headerRowFill)}`
        : '',
      `\\cellx${toTwips(sumColumnWidths(table, 0, cell.col + cell.colSpan) * width)}`,
    ].join('');
  }

  /** Leaves the last paragraph without a terminator. */
  private formatParagraphs(
    paragraphs: OutlineParagraph[],
    bodyFontSize: number,
    extraWords: string,
  ): string {
    if (paragraphs.length === 0)
      return `\\pard\\plain${extraWords}\\fs${toHalfPoints(bodyFontSize)}`;
    return paragraphs
      .map((paragraph) => this.formatParagraph(paragraph, bodyFontSize, extraWords))
      .join('\\par\n');
  }

  private formatParagraph(
    paragraph: OutlineParagraph,
    bodyFontSize: number,
    extraWords: string,
  ): string {
    const { headingLevel, list, direction, runs } = paragraph;
    const definition = this.numbering.addItem(paragraph);
    const indent = toTwips(style.getListIndent(paragraph));
    const fontWords = `\\f0\\fs${toHalfPoints(style.getFontSize(paragraph, bodyFontSize))}`;
    return [
      definition ? `{\\listtext\\pard\\plain${fontWords} ${escapeRtfText(list!.marker)}\\tab}` : '',
      `\\pard\\plain\\${direction}par`,
      headingLevel
        ? `\\s${headingLevel}\\keepn\\outlinelevel${headingLevel - 1}\\sb${toTwips(style.HEADING_SPACING)}`
        : '',
      definition
        ? `\\ls${definition.id}\\ilvl${definition.level}\\fi-${toTwips(style.LIST_INDENT)}`
        : '',
      `${ALIGNMENT_WORDS[getPhysicalAlignment(paragraph)]}\\li${indent}\\lin${indent}`,
      `\\sa${toTwips(list ? style.LIST_ITEM_SPACING : style.PARAGRAPH_SPACING)}${extraWords}${fontWords}`,
      ...splitRunsByDirection(runs, direction).map((run) =>
        this.formatRun(run, paragraph, fontWords),
      ),
    ].join('');
  }

  private formatRun(
    run: OutlineRun & { direction: Direction },
    { headingLevel, language }: OutlineParagraph,
    fontWords: string,
  ): string {
    const characterWords = [
      fontWords,
      run.bold || headingLevel ? '\\b' : '',
      run.italic ? '\\i' : '',
      run.underline ? '\\ul' : '',
      run.superscript ? '\\super' : '',
      run.color ? `\\cf${this.getColorIndex(run.color)}` : '',
    ].join('');
    const text = `{${formatRunWords(characterWords, run.direction, language)} ${escapeRtfText(run.text)}}`;
    return run.linkUrl
      ? `{\\field{\\*\\fldinst HYPERLINK "${escapeRtfText(run.linkUrl)}"}{\\fldrslt${text}}}`
      : text;
  }
}

export function writeRtf(outline: Outline): Uint8Array {
  return new TextEncoder().encode(new RtfWriter().formatDocument(outline));
}
