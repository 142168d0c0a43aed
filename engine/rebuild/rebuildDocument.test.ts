import { strFromU8, unzipSync } from 'fflate';
import { PDFDocument } from 'pdf-lib';
import { describe, expect, test } from 'vitest';

import { nodeRuntime, silentCallContext } from '../../dev/node/nodeRuntime';
import { readAllPages } from '../../dev/testing/handwrittenPdf';
import { openTextFile, readTextBlocks } from '../../dev/testing/textFiles';
import type { Block, BlockPair, PageLayout, TranslatedPage } from '../../src/domain/blocks';
import type { RebuildRequest, RebuiltFormat } from '../../src/domain/engine/rebuildApi';
import type { WrittenFile } from '../../src/domain/exports';
import { A4_PAGE_SIZE } from '../../src/domain/geometry';
import { createFlowBlock } from '../text/flowDocument';
import { rebuildDocument } from './rebuildDocument';

const EMPTY_LAYOUT: PageLayout = { columnGroups: [], tables: [], rules: [], graphics: [] };
const DEFAULT_REQUEST = {
  title: 'Lease',
  content: 'translated',
  sourceLanguage: 'en',
  targetLanguage: 'ar',
} as const;

function createPair(
  text: string,
  translatedText: string | null,
  fields: Partial<Block> = {},
): BlockPair {
  const source = createFlowBlock(text, { text, codes: [] }, { kind: 'paragraph', ...fields });
  return {
    source,
    translation: translatedText === null ? null : { text: translatedText, codes: [] },
  };
}

function createCell(
  text: string,
  translatedText: string | null,
  row: number,
  col: number,
  spans = {},
): BlockPair {
  return createPair(text, translatedText, {
    kind: 'table_cell',
    tableRef: { table: 0, row, col, ...spans },
  });
}

function createPage(pairs: BlockPair[], fields: Partial<TranslatedPage> = {}): TranslatedPage {
  return {
    ...A4_PAGE_SIZE,
    pageIndex: 0,
    label: null,
    layout: null,
    figures: [],
    pairs,
    ...fields,
  };
}

const LEASE_PAGE = createPage([
  createPair('Northgate', 'نورثغيت', { kind: 'header' }),
  createPair('Lease', 'عقد', { kind: 'heading', style: { headingLevel: 2 } }),
  createPair('Pay', 'ادفع', { kind: 'list_item', style: { listMarker: '3.' } }),
  createPair('Call +49 30 1234', 'اتصل +49 30 1234', {
    kind: 'list_item',
    style: { listMarker: '4.' },
  }),
  createCell('Fees', 'رسوم', 0, 0, { colSpan: 2 }),
  createCell('007', null, 1, 0),
  createCell('1,250.00', null, 1, 1),
  createPair('Copy', 'نسخة', { kind: 'footer' }),
]);

function rebuildFile(
  format: RebuiltFormat,
  pages: TranslatedPage[],
  request: Partial<RebuildRequest> = {},
): Promise<WrittenFile> {
  return rebuildDocument(
    nodeRuntime,
    { ...DEFAULT_REQUEST, format, pages, ...request },
    null,
    silentCallContext,
  );
}

async function rebuildParts(
  ...parameters: Parameters<typeof rebuildFile>
): Promise<Record<string, string>> {
  const entries = Object.entries(unzipSync((await rebuildFile(...parameters)).bytes));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]));
}

describe('Word', () => {
  test.each([
    ['a heading style', 'document', '<w:pStyle w:val="Heading2"/>'],
    ['a merged cell', 'document', '<w:gridSpan w:val="2"/>'],
    ['the start number of a list', 'numbering', '<w:start w:val="3"/>'],
    ['a header', 'header1', 'Northgate'],
    ['a footer', 'footer1', 'Copy'],
  ])('has %s', async (_, partName, expected) => {
    const parts = await rebuildParts('docx', [LEASE_PAGE], { content: 'original' });
    expect(parts[`word/${partName}.xml`]).toContain(expected);
  });

  test('puts consecutive numbers in one list', async () => {
    const body = (await rebuildParts('docx', [LEASE_PAGE]))['word/document.xml'];
    expect(new Set(body.match(/<w:numId [^>]*>/g)).size).toBe(1);
  });

  test('sets paragraphs and tables right to left', async () => {
    const body = (await rebuildParts('docx', [LEASE_PAGE]))['word/document.xml'];
    expect(body).toContain('<w:bidiVisual/>');
    expect(body.match(/<w:bidi\/>/g)).toHaveLength(6);
  });

  test('keeps a phone number in order', async () => {
    const body = (await rebuildParts('docx', [LEASE_PAGE]))['word/document.xml'];
    expect(body).toContain('>\u200e+49 30 1234<');
  });

  test('keeps two addresses side by side', async () => {
    const pairs = [
      createPair('Seller', null, { bbox: [50, 50, 120, 62] }),
      createPair('Buyer', null, { bbox: [350, 50, 420, 62] }),
    ];
    const layout: PageLayout = {
      ...EMPTY_LAYOUT,
      columnGroups: [
        [
          [50, 40, 290, 80],
          [310, 40, 545, 80],
        ],
      ],
    };
    const parts = await rebuildParts('docx', [createPage(pairs, { layout })], {
      content: 'original',
    });
    expect(parts['word/document.xml']).toMatch(/Seller.*<\/w:tc><w:tc>.*Buyer/);
  });

  test('joins a sentence that a column break had split', async () => {
    const pairs = [
      createPair('The rent', null),
      createPair('is due.', null, { continuesPrevious: true }),
    ];
    const parts = await rebuildParts('docx', [createPage(pairs)], { content: 'original' });
    expect(parts['word/document.xml']).toContain('>The rent is due.<');
  });
});

describe('Excel', () => {
  test('has one sheet for the table and one for the other text', async () => {
    const parts = await rebuildParts('xlsx', [LEASE_PAGE]);
    expect(parts['xl/workbook.xml'].match(/<sheet /g)).toHaveLength(2);
  });

  test.each([
    ['a right-to-left sheet', 'worksheets/sheet1', 'rightToLeft="1"'],
    ['a quantity as a number', 'worksheets/sheet1', '<v>1250</v>'],
    ['an identifier as text', 'sharedStrings', '>007<'],
  ])('writes %s', async (_, partName, expected) => {
    expect((await rebuildParts('xlsx', [LEASE_PAGE]))[`xl/${partName}.xml`]).toContain(expected);
  });

  test('escapes text in the form _xHHHH_', async () => {
    const parts = await rebuildParts('xlsx', [createPage([createPair('a_x0041_b', null)])]);
    expect(parts['xl/sharedStrings.xml']).toContain('a_x005F_x0041_b');
  });
});

describe('PowerPoint', () => {
  const EMU_PER_POINT = 12700;
  const createPositionedPage = (pageIndex: number, translatedText: string): TranslatedPage =>
    createPage(
      [createPair('Rent', translatedText, { bbox: [100, 200, 300, 214], style: { fontSize: 12 } })],
      { pageIndex, layout: EMPTY_LAYOUT },
    );

  test('has a slide for each page, with text boxes in position', async () => {
    const parts = await rebuildParts(
      'pptx',
      [0, 1].map((index) => createPositionedPage(index, 'إيجار')),
      { content: 'original' },
    );
    expect(parts['ppt/slides/slide2.xml']).toContain(
      `<a:off x="${100 * EMU_PER_POINT}" y="${200 * EMU_PER_POINT}"/>`,
    );
  });

  test('mirrors the boxes of a right-to-left translation', async () => {
    const slide = (await rebuildParts('pptx', [createPositionedPage(0, 'إيجار')]))[
      'ppt/slides/slide1.xml'
    ];
    expect(slide).toContain(`<a:off x="${(A4_PAGE_SIZE.width - 300) * EMU_PER_POINT}"`);
    expect(slide).toMatch(/<a:pPr rtl="1" +algn="r"/);
  });

  test('reports progress that never decreases for a bilingual deck', async () => {
    const fractions: number[] = [];
    const pages = [0, 1].map((index) => createPositionedPage(index, 'إيجار'));
    await rebuildDocument(
      nodeRuntime,
      { ...DEFAULT_REQUEST, format: 'pptx', content: 'interleaved', pages },
      null,
      { reportProgress: async (fraction) => void fractions.push(fraction) },
    );
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  });

  test('reports a translation that does not fit its box', async () => {
    const { report } = await rebuildFile('pptx', [createPositionedPage(0, 'إيجار '.repeat(200))]);
    expect(report).toMatchObject([{ outcome: 'overflowed' }]);
  });

  test('writes one set of properties for each paragraph', async () => {
    const slide = (await rebuildParts('pptx', [LEASE_PAGE]))['ppt/slides/slide1.xml'];
    expect(slide).not.toContain('</a:r><a:pPr');
  });

  test('reverses the columns of a right-to-left table', async () => {
    const slide = (await rebuildParts('pptx', [LEASE_PAGE]))['ppt/slides/slide1.xml'];
    expect(slide).toMatch(/1,250\.00.*007/);
  });
});

describe('PDF', () => {
  test('flows a cell that is higher than a page over several pages, losing nothing', async () => {
    const words = Array.from({ length: 2500 }, (_, index) => `word${index}`);
    const { bytes } = await rebuildFile(
      'pdf',
      [createPage([createCell(words.join(' '), null, 0, 0)])],
      { content: 'original' },
    );
    const pages = await readAllPages(bytes);
    expect(pages.length).toBeGreaterThan(2);
    expect(
      pages.flatMap((page) => page.blocks).flatMap((block) => block.text.split(/\s+/)),
    ).toEqual(words);
  });

  test.each([
    ['embeds a complete PNG', Infinity, true],
    ['omits a truncated PNG', 200, false],
  ])('%s', async (_, byteCount, isEmbedded) => {
    const pixels = {
      width: 64,
      height: 64,
      data: new Uint8Array(64 * 64 * 4).map((_, index) => index ** 3 % 251),
    };
    const png = await nodeRuntime.imageCodec.encodeImage(pixels, 'png');
    const image = { ...pixels, format: 'png', bytes: png.slice(0, byteCount) } as const;
    const document = { ...(await openTextFile('Rent')), readFigure: async () => image };
    const figures = [{ anchor: '0', blockIndex: 0, width: 64, height: 64 }];
    const request = { ...DEFAULT_REQUEST, pages: [createPage([], { figures })] };

    const { bytes } = await rebuildDocument(
      nodeRuntime,
      { ...request, format: 'pdf' },
      document,
      silentCallContext,
    );

    expect(strFromU8(bytes, true).includes('/Subtype /Image')).toBe(isEmbedded);
  });

  test('has one page for a source without text', async () => {
    const { bytes } = await rebuildFile('pdf', [createPage([])]);
    expect((await PDFDocument.load(bytes)).getPageCount()).toBe(1);
  });
});

test.each(['rtf', 'html'] as const)('%s keeps headings, list markers and cells', async (format) => {
  const blocks = await readTextBlocks((await rebuildFile(format, [LEASE_PAGE])).bytes);
  expect(blocks.find((block) => block.text === 'عقد')?.style.headingLevel).toBe(2);
  expect(blocks.find((block) => block.text === 'ادفع')?.style.listMarker).toBe('3.');
  expect(blocks.find((block) => block.text === '1,250.00')?.tableRef).toMatchObject({
    row: 1,
    col: 1,
  });
});

test('HTML sets its language and direction', async () => {
  const html = strFromU8((await rebuildFile('html', [LEASE_PAGE])).bytes);
  expect(html).toContain('<html lang="ar" dir="rtl">');
});

test('HTML isolates a phone number', async () => {
  const html = strFromU8((await rebuildFile('html', [LEASE_PAGE])).bytes);
  expect(html).toMatch(/<bdi dir="ltr">\u200e?\+49 30 1234<\/bdi>/);
});

test.each([
  [
    [1, 1, 1],
    [0, 0, 0],
  ],
  [
    [0, 2, 2, 0],
    [0, 1, 1, 0],
  ],
])('HTML nests list items of levels %j as %j', async (levels, expected) => {
  const pairs = levels.map((listLevel) =>
    createPair('Item', null, { kind: 'list_item', style: { listLevel } }),
  );
  const blocks = await readTextBlocks((await rebuildFile('html', [createPage(pairs)])).bytes);
  const items = blocks.filter(({ kind }) => kind === 'list_item');
  expect(items.map(({ style }) => style.listLevel)).toEqual(expected);
});

test('a sheet starts with its name as a heading', async () => {
  const { bytes } = await rebuildFile('html', [
    createPage([createCell('900', null, 0, 0)], { label: 'Budget' }),
  ]);
  expect((await readTextBlocks(bytes)).filter(({ kind }) => kind === 'heading')).toMatchObject([
    { text: 'Budget' },
  ]);
});

test('omits the target of a javascript: link', async () => {
  const codes = [
    { id: 1, type: 'span', start: 0, end: 4, style: { linkUrl: 'javascript:run()' } } as const,
  ];
  const { bytes } = await rebuildFile('html', [createPage([createPair('Open', null, { codes })])]);
  expect(strFromU8(bytes)).not.toContain('javascript');
});

test('a table with more columns than a page holds continues in further tables', async () => {
  const cells = Array.from({ length: 70 }, (_, col) => createCell(`c${col}`, null, 0, col));
  const body = (await rebuildParts('docx', [createPage(cells)]))['word/document.xml'];
  expect(body.match(/<w:tbl>/g)).toHaveLength(5);
  expect(body.match(/>c\d+</g)).toHaveLength(70);
});
