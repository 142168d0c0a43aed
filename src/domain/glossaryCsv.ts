import Papa from 'papaparse';

import { AppError } from './errors';
import {
  assertEntryCount,
  createEntryLimitError,
  MAX_TERM_LENGTH,
  normalizeTerm,
  removeRepeatedTerms,
  swapColumns,
} from './glossary';
import {
  findLanguageColumns,
  findRoleColumns,
  isLanguageTag,
  type TermColumns,
} from './glossaryHeader';
import type { GlossaryEntry } from './translations';

export interface ParsedGlossary {
  /** One for each complete row. Repeated terms stay, since the user may still swap the columns. */
  entries: GlossaryEntry[];
  /** Includes the rows that lack one of the two terms, but not the header and the title above it. */
  rowCount: number;
}

interface CsvRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
}

interface CsvTable {
  rows: CsvRow[];
  errors: Papa.ParseError[];
}

/** Terms often contain commas, so a comma loses a tie. */
const DELIMITERS = ['\t', ';', ',', '|'];
/** How many leading rows are searched for a header. The rows above it are a title. */
const HEADER_SEARCH_ROW_COUNT = 10;
/** A longer file is refused without parsing it, which would block the UI. */
const MAX_LINE_COUNT = 4000;
const CELL_CONTENT_PATTERN = /[^\s,;|]/;
const BYTE_ORDER_MARK = '\ufeff';
const COMMENT_ROW_PATTERN = /^(sep=|# )/;

/** Cells that a spreadsheet would evaluate as a formula, or convert to a number, date or boolean. */
const EVALUATED_CELL_PATTERN = /^'*(?:[=+\-@]|[\d.,(][\d\s.,:/%()e+-]*$|(?:true|false)$)/i;

function readCell(cell: string): string {
  const term = normalizeTerm(cell);
  return term.startsWith("'") && EVALUATED_CELL_PATTERN.test(term) ? term.slice(1) : term;
}

function parseTable(text: string, delimiter: string): CsvTable {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const rows = data.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(readCell) }));
  return { rows: rows.filter(({ cells }) => cells.some(Boolean)), errors };
}

function hasTwoCells({ cells }: CsvRow): boolean {
  return cells.filter(Boolean).length >= 2;
}

/** Drops the lines after `MAX_LINE_COUNT`, where a spreadsheet may have saved empty rows. */
function limitLines(text: string): string {
  const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
  if (lines.slice(MAX_LINE_COUNT).some((line) => CELL_CONTENT_PATTERN.test(line))) {
    throw createEntryLimitError(`lineCount=${lines.length} exceeds limit=${MAX_LINE_COUNT}`);
  }
  return lines.slice(0, MAX_LINE_COUNT).join('\n');
}

/** Papa's own guess compares field counts, which a title row or commas in the terms mislead. */
function parseWithBestDelimiter(text: string): CsvTable {
  const tables = DELIMITERS.map((delimiter) => parseTable(text, delimiter));
  const rowCounts = tables.map(({ rows }) => rows.filter(hasTwoCells).length);
  return tables[rowCounts.indexOf(Math.max(...rowCounts))];
}

/** Returns the first two columns that hold terms, after an empty column or one of row numbers. */
function findUnlabeledColumns(rows: CsvRow[]): TermColumns {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  const usedIndexes = Array.from({ length: columnCount }, (_, index) => index).filter((index) =>
    rows.some(({ cells }) => cells[index]),
  );
  const isNumbered =
    usedIndexes.length > 2 && rows.every(({ cells }) => /^\d+$/.test(cells[usedIndexes[0]]));
  const [sourceIndex, targetIndex] = usedIndexes.slice(isNumbered ? 1 : 0);
  return { sourceIndex, targetIndex };
}

function findTermRows(rows: CsvRow[]): { termRows: CsvRow[]; columns: TermColumns } {
  for (const [index, { cells }] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const followsTerms = rows.slice(0, index).some(hasTwoCells);
    // Below other terms, a row such as "UK,RU" is an entry and not two language tags.
    const mayBeEntry = followsTerms && cells.some(isLanguageTag);
    const columns = findRoleColumns(cells) ?? (mayBeEntry ? null : findLanguageColumns(cells));
    if (columns) return { termRows: rows.slice(index + 1), columns };
  }
  const termRows = rows.filter(({ cells }) => !COMMENT_ROW_PATTERN.test(cells[0]));
  return { termRows, columns: findUnlabeledColumns(termRows.filter(hasTwoCells)) };
}

function readEntry({ rowNumber, cells }: CsvRow, columns: TermColumns): GlossaryEntry | null {
  const source = cells[columns.sourceIndex];
  const target = cells[columns.targetIndex];
  if (!source || !target) return null;
  const termLength = Math.max(source.length, target.length);
  if (termLength > MAX_TERM_LENGTH) {
    const message = `rowNumber=${rowNumber} has termLength=${termLength}, over limit=${MAX_TERM_LENGTH}`;
    throw new AppError('glossary_term_too_long', message, { rowNumber, limit: MAX_TERM_LENGTH });
  }
  return { source, target };
}

export function parseGlossaryCsv(text: string): ParsedGlossary {
  const { rows, errors } = parseWithBestDelimiter(limitLines(text));
  if (errors.length > 0) {
    const rowNumber = (errors[0].row ?? 0) + 1;
    throw new AppError('invalid_csv', `${errors[0].code} at rowNumber=${rowNumber}`, { rowNumber });
  }
  const { termRows, columns } = findTermRows(rows);
  const entries = termRows.flatMap((row) => readEntry(row, columns) ?? []);
  if (entries.length === 0) {
    throw new AppError('no_glossary_terms', `None of rowCount=${rows.length} rows has two terms`);
  }
  const entryCounts = [entries, swapColumns(entries)].map(
    (list) => removeRepeatedTerms(list).length,
  );
  assertEntryCount(Math.min(...entryCounts));
  return { entries, rowCount: termRows.length };
}

/** Excel reads the file as UTF-8 only with a byte order mark. */
export function formatGlossaryCsv(entries: GlossaryEntry[]): string {
  const rows = [['source', 'target'], ...entries.map(({ source, target }) => [source, target])];
  const csv = Papa.unparse(rows, { quotes: true, escapeFormulae: EVALUATED_CELL_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
