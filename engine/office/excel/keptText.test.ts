import { describe, expect, it } from 'vitest';

import {
  createXlsx,
  type CellFixture,
  type SheetFixture,
  type WorkbookFixture,
} from '../testing/excelFixtures';
import { readOfficeFile, translateOfficeFile } from '../../../dev/testing/officeTestDriver';
import { createRoot } from '../testing/packageFixtures';

const DATA_SHEET: SheetFixture = {
  name: 'My Data',
  rows: [
    ['Item', 'Amount', 'Status'],
    ['Rent', 900, 'Paid'],
    ['Food', 300, 'Open'],
  ],
};

async function listKeptText(sheet: SheetFixture, workbook?: WorkbookFixture): Promise<string[]> {
  const { pages } = await readOfficeFile(createXlsx([DATA_SHEET, sheet], workbook));
  return pages[0].blocks
    .filter(({ isTranslatable, text }) => !isTranslatable && /\D/.test(text))
    .map(({ text }) => text);
}

function createFormulaSheet(cell: CellFixture): SheetFixture {
  return { rows: [[cell]] };
}

describe('text that formulas depend on', () => {
  it.each([
    [`VLOOKUP("Rent",'My Data'!A2:B3,2,FALSE)`, ['Rent', 'Food']],
    [`COUNTIF('My Data'!C:C,"Paid")`, ['Status', 'Paid', 'Open']],
    [`LEN('my data'!A2)`, ['Rent']],
    [`SUM(IF('My Data'!C2:C3="Paid",1))`, ['Paid', 'Open']],
    [`INDIRECT("'My Data'!A3")`, ['Food']],
    [`OFFSET('My Data'!C2,1,0)`, ['Paid', 'Open']],
    [`SUM('My Data'!B:B)+COUNTA('My Data'!A:A)`, []],
    [`IF('My Data'!A2="","Rent",1)`, []],
    [`'[1]My Data'!A2`, []],
  ])('for %s is %j', async (formula, expected) => {
    expect(await listKeptText(createFormulaSheet({ formula }))).toEqual(expected);
  });

  it('includes the cells that the copies of a shared formula read', async () => {
    const xml = `><f t="shared" ref="A1:A2" si="0">LEN('My Data'!A2)</f>`;
    expect(await listKeptText(createFormulaSheet({ xml }))).toEqual(['Rent', 'Food']);
  });

  it('follows defined names, even circular ones', async () => {
    const settings = `<definedNames><definedName name="Items">IF(1,'My Data'!$A$2,Items)</definedName></definedNames>`;
    expect(
      await listKeptText(createFormulaSheet({ formula: 'MATCH("x",items,0)' }), { settings }),
    ).toEqual(['Rent']);
  });

  it.each([
    ['"paid,Late"', ['Paid']],
    [`'My Data'!$A$2:$A$3`, ['Rent', 'Food']],
  ])('includes the choices of the validation list %s', async (formula, expected) => {
    const settings = `<dataValidations><dataValidation type="list" sqref="A1"><formula1>${formula}</formula1></dataValidation></dataValidations>`;
    expect(await listKeptText({ rows: [], settings })).toEqual(expected);
  });

  it('includes the fields and items of a pivot table', async () => {
    const cache = createRoot(
      'pivotCacheDefinition',
      '<cacheField name="Item"><sharedItems><s v="Rent"/></sharedItems></cacheField>',
    );
    const workbook: WorkbookFixture = {
      relationships: [['p', 'pivotCacheDefinition', 'cache.xml']],
      parts: { 'xl/cache.xml': { content: cache } },
    };
    expect(await listKeptText({ rows: [] }, workbook)).toEqual(['Item', 'Rent']);
  });

  it('stays in the source language and is reported as kept', async () => {
    const source = createXlsx([{ rows: [['Label', 'Rent', { formula: 'COUNTIF(B1,"Rent")' }]] }]);
    const { markups, report } = await translateOfficeFile(source);
    expect(markups).toEqual(['LABEL', 'Rent']);
    expect(report.map(({ outcome }) => outcome)).toEqual(['fitted', 'kept']);
  });
});
