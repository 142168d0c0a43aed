import { toCol } from '@borgar/fx';

import { escapeXmlText } from '../xml/escapeXml';
import {
  createPackage,
  createRoot,
  OFFICE_CONTENT_TYPE,
  type PartFixture,
  type PartFixtures,
} from './packageFixtures';

/** A string is a shared string: XML if it starts with `<`, else text. `xml` ends a `c` start tag. */
export type CellFixture = string | number | { formula: string } | { xml: string } | null;

export interface SheetFixture {
  name?: string;
  rows: CellFixture[][];
  /** The XML that follows `sheetData`. */
  settings?: string;
  relationships?: PartFixture['relationships'];
}

export interface WorkbookFixture {
  /** The XML that follows `sheets`. */
  settings?: string;
  relationships?: PartFixture['relationships'];
  parts?: PartFixtures;
}

export const SPREADSHEET_CONTENT_TYPE = `${OFFICE_CONTENT_TYPE}.spreadsheetml`;

function createCell(cell: CellFixture, reference: string, strings: Map<string, number>): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    if (!strings.has(cell)) strings.set(cell, strings.size);
    return `<c r="${reference}" t="s"><v>${strings.get(cell)}</v></c>`;
  }
  if ('xml' in cell) return `<c r="${reference}" ${cell.xml}</c>`;
  return `<c r="${reference}"><f>${escapeXmlText(cell.formula)}</f></c>`;
}

function createSheet(
  { rows, settings = '', relationships }: SheetFixture,
  strings: Map<string, number>,
): PartFixture {
  const rowElements = rows.map((cells, row) => {
    const cellElements = cells.map((cell, column) =>
      createCell(cell, toCol(column) + (row + 1), strings),
    );
    return `<row r="${row + 1}">${cellElements.join('')}</row>`;
  });
  return {
    content: createRoot('worksheet', `<sheetData>${rowElements.join('')}</sheetData>${settings}`),
    contentType: `${SPREADSHEET_CONTENT_TYPE}.worksheet+xml`,
    relationships,
  };
}

export function createXlsx(
  sheets: SheetFixture[],
  { settings = '', relationships = [], parts }: WorkbookFixture = {},
): Promise<Uint8Array> {
  const strings = new Map<string, number>();
  const sheetParts = sheets.map((sheet, index) => [
    `xl/sheet${index + 1}.xml`,
    createSheet(sheet, strings),
  ]);
  const entries = sheets.map(
    ({ name }, index) =>
      `<sheet name="${name ?? `Sheet${index + 1}`}" sheetId="${index + 1}" r:id="sheet${index + 1}"/>`,
  );
  const items = [...strings.keys()].map(
    (text) => `<si>${text.startsWith('<') ? text : `<t>${text}</t>`}</si>`,
  );
  return createPackage({
    'xl/workbook.xml': {
      content: createRoot('workbook', `<sheets>${entries.join('')}</sheets>${settings}`),
      contentType: `${SPREADSHEET_CONTENT_TYPE}.sheet.main+xml`,
      relationships: [
        ...sheets.map((_, index): [string, string, string] => [
          `sheet${index + 1}`,
          'worksheet',
          `sheet${index + 1}.xml`,
        ]),
        ['strings', 'sharedStrings', 'sharedStrings.xml'],
        ...relationships,
      ],
    },
    ...Object.fromEntries(sheetParts),
    'xl/sharedStrings.xml': {
      content: createRoot('sst', items.join('')),
      contentType: `${SPREADSHEET_CONTENT_TYPE}.sharedStrings+xml`,
    },
    ...parts,
  });
}
