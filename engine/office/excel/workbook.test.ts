import { describe, expect, it } from 'vitest';

import {
  createXlsx,
  SPREADSHEET_CONTENT_TYPE,
  type CellFixture,
  type WorkbookFixture,
} from '../testing/excelFixtures';
import { readOfficeFile, translateOfficeFile } from '../../../dev/testing/officeTestDriver';
import { CELLS_PER_PAGE } from '../package/limits';
import { createRoot } from '../testing/packageFixtures';
import { createSlideParagraph, createTransform } from '../testing/slideFixtures';

const STYLES: WorkbookFixture = {
  relationships: [['styles', 'styles', 'styles.xml']],
  parts: {
    'xl/styles.xml': {
      content: createRoot(
        'styleSheet',
        `<numFmts><numFmt numFmtId="164" formatCode="#,##0.00 &quot;€&quot;"/></numFmts>
        <fonts><font><sz val="11"/></font></fonts>
        <cellXfs><xf/><xf numFmtId="164"/><xf numFmtId="14"/><xf numFmtId="9"/><xf><alignment horizontal="left"/></xf></cellXfs>`,
      ),
    },
  },
};

function createTableWorkbook(names: string[], extraRow: CellFixture[] = []): Promise<Uint8Array> {
  const columns = names.map((name, index) => `<tableColumn id="${index + 1}" name="${name}"/>`);
  const table = createRoot(
    'table',
    `<tableColumns>${columns.join('')}</tableColumns>`,
    'id="1" name="Sales" displayName="Sales" ref="A1:B2"',
  );
  return createXlsx(
    [
      {
        rows: [names, [1, 2], extraRow],
        settings: '<tableParts><tablePart r:id="t"/></tableParts>',
        relationships: [['t', 'table', 'table.xml']],
      },
    ],
    {
      parts: {
        'xl/table.xml': { content: table, contentType: `${SPREADSHEET_CONTENT_TYPE}.table+xml` },
      },
    },
  );
}

function listColumnNames(tableXml: string): string[] {
  return [...tableXml.matchAll(/<tableColumn [^>]*name="([^"]*)"/g)].map((match) => match[1]);
}

describe('reading cells', () => {
  it('shows numbers, dates and formula results as formatted, and never sends them', async () => {
    const cells = [
      's="1"><v>1234.5</v>',
      's="2"><v>45363</v>',
      's="3"><f>1/4</f><v>0.25</v>',
      't="b"><v>1</v>',
      't="str"><f>"a"</f><v>a</v>',
    ];
    const { blocks } = await readOfficeFile(
      createXlsx([{ rows: [cells.map((xml) => ({ xml }))] }], STYLES),
    );
    expect(blocks.map(({ text }) => text)).toEqual([
      '1,234.50 €',
      '2024-03-12',
      '25%',
      'TRUE',
      'a',
    ]);
    expect(blocks.filter(({ isTranslatable }) => isTranslatable)).toEqual([]);
  });

  it('reads a shared-string cell with an empty value as blank', async () => {
    const source = createXlsx([{ rows: [['Rent', { xml: 't="s"><v/>' }]] }]);
    expect((await readOfficeFile(source)).markups).toEqual(['Rent']);
  });

  it('leaves out empty rows and columns, and keeps spans', async () => {
    const rows = [[], [null, 'Title'], [], [null, 'Left', null, 'Right']];
    const { blocks, info } = await readOfficeFile(
      createXlsx([
        { name: 'Budget', rows, settings: '<mergeCells><mergeCell ref="B2:D2"/></mergeCells>' },
      ]),
    );
    expect(info.pages[0].label).toBe('Budget');
    expect(blocks.map(({ tableRef }) => tableRef)).toEqual([
      { table: 0, row: 0, col: 0, colSpan: 2 },
      { table: 0, row: 1, col: 0 },
      { table: 0, row: 1, col: 1 },
    ]);
  });
});

describe('writing cells', () => {
  it('translates rich text as one string and keeps every index', async () => {
    const richText = '<r><rPr><b/></rPr><t>R</t></r><r><t>ent due</t></r>';
    const { markups, readPart } = await translateOfficeFile(
      createXlsx([{ rows: [[richText, 'Food', richText]] }]),
    );
    expect(markups).toEqual(['<g1>R</g1>ENT DUE', 'FOOD', '<g1>R</g1>ENT DUE']);
    expect((await readPart('xl/sheet1.xml')).match(/(?<=<v>)\d/g)).toEqual(['0', '1', '0']);
  });

  it('leaves a shared string alone on a sheet outside the range', async () => {
    const source = createXlsx([{ rows: [['Rent']] }, { rows: [['Rent']] }]);
    expect((await translateOfficeFile(source, { pageIndexes: [1] })).markups).toEqual([
      'Rent',
      'RENT',
    ]);
  });

  it('keeps a translation that starts with an equals sign as text', async () => {
    const source = createXlsx([{ rows: [['Sum', { xml: 't="inlineStr"><is><t>Sum</t></is>' }]] }]);
    const { markups, readPart } = await translateOfficeFile(source, {
      translations: { Sum: '=SUMA(A1) _x0041_' },
    });
    expect(markups).toEqual(['=SUMA(A1) _x0041_', '=SUMA(A1) _x0041_']);
    expect(await readPart('xl/sheet1.xml')).not.toContain('<f>');
  });

  it('keeps the source of a translation that is too long for a cell', async () => {
    const translations = { Rent: 'a'.repeat(40_000) };
    const { markups, report } = await translateOfficeFile(createXlsx([{ rows: [['Rent']] }]), {
      translations,
    });
    expect([markups, report[0].outcome]).toEqual([['Rent'], 'untranslated']);
  });

  it.each([
    ['Arrendados', 'shrinkToFit="1"'],
    ['Alquiler mensual de la oficina', 'wrapText="1"'],
  ])('restyles a cell whose neighbor would cut off "%s"', async (translation, expected) => {
    const { readPart } = await translateOfficeFile(createXlsx([{ rows: [['Rent', 5]] }], STYLES), {
      translations: { Rent: translation },
    });
    expect(await readPart('xl/sheet1.xml')).toContain('<c r="A1" t="s" s="5">');
    expect(await readPart('xl/styles.xml')).toContain(`<alignment ${expected}/></xf></cellXfs>`);
  });

  it.each([
    ['Alquiler mensual de la oficina', '<row r="1" ht="60">'],
    ['Arrendados', '<row r="1">'],
  ])('makes the row of "%s" high enough for its lines', async (translation, expected) => {
    const { readPart } = await translateOfficeFile(createXlsx([{ rows: [['Rent', 5]] }], STYLES), {
      translations: { Rent: translation },
    });
    expect(await readPart('xl/sheet1.xml')).toContain(expected);
  });

  it('gives a smaller font to text that spills over empty cells', async () => {
    const source = createXlsx(
      [
        {
          rows: [
            ['Rent', null, 5],
            [1, 2, 3],
          ],
        },
      ],
      STYLES,
    );
    const { readPart } = await translateOfficeFile(source, {
      translations: { Rent: 'Alquiler de la oficina' },
    });
    expect(await readPart('xl/styles.xml')).toMatch(
      /<font><sz val="8"\/><\/font><\/fonts>.*<xf fontId="1" applyFont="1"\/><\/cellXfs>/s,
    );
  });

  it('aligns text that stays in the source language with its mirrored column', async () => {
    const rows = [['Rent'], ['Paid'], [{ formula: 'A2="Paid"' }]];
    const { readPart } = await translateOfficeFile(createXlsx([{ rows }], STYLES), {
      language: 'ar',
      translations: { Rent: 'إيجار' },
    });
    expect(await readPart('xl/sheet1.xml')).toMatch(/<c r="A1" t="s">.*<c r="A2" t="s" s="5">/);
    expect(await readPart('xl/styles.xml')).toContain('<alignment horizontal="right"');
  });

  it('gives a translated cell a typeface that has its script', async () => {
    const content = createRoot(
      'styleSheet',
      '<fonts><font><name val="Georgia"/><scheme val="minor"/></font></fonts><cellXfs><xf/></cellXfs>',
    );
    const source = createXlsx([{ rows: [['Rent', 5]] }], {
      ...STYLES,
      parts: { 'xl/styles.xml': { content } },
    });

    const { readPart } = await translateOfficeFile(source, {
      language: 'th',
      translations: { Rent: 'ค่า' },
    });

    expect(await readPart('xl/sheet1.xml')).toMatch(/<c r="A1" t="s" s="1">.*<c r="B1">/);
    expect(await readPart('xl/styles.xml')).toContain('<font><name val="Tahoma"/></font>');
  });

  it('mirrors the view and the alignment of a sheet, and mirrors them back', async () => {
    const source = createXlsx(
      [{ rows: [[{ xml: 's="4" t="inlineStr"><is><t>Rent</t></is>' }]] }],
      STYLES,
    );
    const arabic = await translateOfficeFile(source, {
      language: 'ar',
      translations: { Rent: 'إيجار' },
    });
    expect(await arabic.readPart('xl/sheet1.xml')).toMatch(
      /rightToLeft="1"\/><\/sheetViews><sheetData>.*<c r="A1" s="5"/,
    );
    expect(await arabic.readPart('xl/styles.xml')).toContain('horizontal="right"');
    const english = await translateOfficeFile(arabic.bytes, {
      language: 'en',
      translations: { إيجار: 'Rent' },
    });
    expect(await english.readPart('xl/sheet1.xml')).not.toContain('rightToLeft');
  });

  it('translates comments, shapes and chart titles, and updates chart labels with their cells', async () => {
    const { markups, readPart } = await translateOfficeFile(
      createXlsx(
        [
          {
            rows: [['Rent']],
            relationships: [
              ['c', 'comments', 'comments.xml'],
              ['d', 'drawing', 'drawing.xml'],
            ],
          },
        ],
        {
          parts: {
            'xl/comments.xml': {
              content: createRoot('comments', '<comment><text><t>Check</t></text></comment>'),
            },
            'xl/drawing.xml': {
              content: createRoot(
                'xdr:wsDr',
                `<xdr:txBody>${createSlideParagraph('Shape')}</xdr:txBody><c:chart r:id="c"/>`,
              ),
              relationships: [['c', 'chart', 'chart.xml']],
            },
            'xl/chart.xml': {
              content: createRoot(
                'c:chartSpace',
                `<c:rich>${createSlideParagraph('Costs')}</c:rich><c:strCache><c:pt><c:v>Rent</c:v></c:pt></c:strCache>`,
              ),
            },
          },
        },
      ),
    );
    expect(markups).toEqual(['RENT', 'SHAPE', 'COSTS', 'CHECK']);
    expect(await readPart('xl/chart.xml')).toContain('<c:v>RENT</c:v>');
  });

  it('shrinks the text of a text box until it fits', async () => {
    const shape = `<xdr:sp><xdr:spPr><a:xfrm>${createTransform([0, 0, 120, 24])}</a:xfrm></xdr:spPr>
      <xdr:txBody><a:bodyPr/>${createSlideParagraph('Notes')}</xdr:txBody></xdr:sp>`;
    const source = createXlsx([{ rows: [], relationships: [['d', 'drawing', 'drawing.xml']] }], {
      parts: { 'xl/drawing.xml': { content: createRoot('xdr:wsDr', shape) } },
    });
    const { blocks, report } = await translateOfficeFile(source, {
      translations: { Notes: 'Notas para el departamento' },
    });
    expect(report[0].outcome).toBe('scaled');
    expect(blocks[0].style.fontSize).toBeLessThan(11);
  });
});

describe('long sheets', () => {
  const COLUMN_COUNT = 100;
  const rowCount = CELLS_PER_PAGE / COLUMN_COUNT + 1;
  const rows = Array.from({ length: rowCount }, () => ['Item', ...Array(COLUMN_COUNT - 1).fill(1)]);

  it('splits a sheet between rows, and names each page by its rows', async () => {
    const { info, pages } = await readOfficeFile(createXlsx([{ name: 'Stock', rows }]));
    expect(info.pages.map(({ label }) => label)).toEqual(['Stock (1–100)', 'Stock (101–101)']);
    expect(pages[1].blocks[0].tableRef).toEqual({ table: 0, row: 0, col: 0 });
  });

  it('counts a sheet of several pages once', async () => {
    expect((await readOfficeFile(createXlsx([{ rows }]))).info.sheetCount).toBe(1);
  });

  it('copies a sheet of several pages once', async () => {
    const { readPart } = await translateOfficeFile(createXlsx([{ rows }]), {
      content: 'sideBySide',
    });
    expect((await readPart('xl/workbook.xml')).match(/<sheet /g)).toHaveLength(2);
  });
});

describe('tables', () => {
  it('renames a column with its header, unless a formula names it', async () => {
    const { markups, readPart } = await translateOfficeFile(
      createTableWorkbook(['Item', 'Amount'], [{ formula: 'SUM(Sales[Amount])' }]),
    );
    expect(markups.slice(0, 2)).toEqual(['ITEM', 'Amount']);
    expect(listColumnNames(await readPart('xl/table.xml'))).toEqual(['ITEM', 'Amount']);
  });

  it('keeps column names unique when two headers translate alike', async () => {
    const translations = { Cost: 'Precio', Price: 'precio' };
    const { markups, readPart } = await translateOfficeFile(
      createTableWorkbook(['Cost', 'Price']),
      { translations },
    );
    expect(markups.slice(0, 2)).toEqual(['Precio', 'precio 2']);
    expect(listColumnNames(await readPart('xl/table.xml'))).toEqual(['Precio', 'precio 2']);
  });
});

describe('bilingual workbooks', () => {
  it('puts a translated copy after each sheet and moves sheet-scoped names along', async () => {
    const settings =
      '<definedNames><definedName name="_xlnm.Print_Area" localSheetId="1">Second!$A$1</definedName></definedNames>';
    const source = createXlsx(
      [
        { name: 'First', rows: [['One']] },
        { name: 'Second', rows: [['Two']] },
      ],
      { settings },
    );
    const { info, markups, readPart } = await translateOfficeFile(source, {
      content: 'sideBySide',
    });
    expect(info.pages.map(({ label }) => label)).toEqual([
      'First',
      'First (es)',
      'Second',
      'Second (es)',
    ]);
    expect(markups).toEqual(['One', 'ONE', 'Two', 'TWO']);
    expect(await readPart('xl/workbook.xml')).toMatch(
      /localSheetId="2">Second!\$A\$1.*localSheetId="3">'Second \(es\)'!\$A\$1/,
    );
  });

  it('gives the copy of a table its own id and name', async () => {
    const { readPart } = await translateOfficeFile(createTableWorkbook(['Item', 'Amount']), {
      content: 'interleaved',
    });
    expect(listColumnNames(await readPart('xl/table.xml'))).toEqual(['Item', 'Amount']);
    expect(await readPart('xl/table_1.xml')).toMatch(
      /id="2" name="Sales_es" displayName="Sales_es".*name="ITEM"/,
    );
    expect(await readPart('[Content_Types].xml')).toContain('PartName="/xl/table_1.xml"');
  });
});
