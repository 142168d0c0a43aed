import { describe, expect, it } from 'vitest';

import { readOfficeFile } from '../../../dev/testing/officeTestDriver';
import { createRoot } from '../testing/packageFixtures';
import { createDocx, createParagraph, createRun, createTable } from '../testing/wordFixtures';

const PAGE_BREAK = '<w:r><w:br w:type="page"/></w:r>';

async function readPageTexts(body: string): Promise<string[][]> {
  const { pages } = await readOfficeFile(createDocx(body));
  return pages.map(({ blocks }) => blocks.map(({ text }) => text));
}

describe('Word runs', () => {
  it('makes one block of a sentence with a bold word', async () => {
    const body = createParagraph(
      createRun('My name ') + createRun('is', '<w:b/>') + createRun(' X'),
    );
    const { markups, blocks } = await readOfficeFile(createDocx(body));
    expect(markups).toEqual(['My name <g1>is</g1> X']);
    expect(blocks[0].codes[0].style).toEqual({ bold: true });
  });

  it('merges equal runs across proofing marks and language changes', async () => {
    const runs = [
      createRun('Twin'),
      '<w:proofErr w:type="spellStart"/>',
      createRun('leaf', '<w:lang w:val="de-DE"/>'),
      createRun(' works'),
    ];
    const { markups } = await readOfficeFile(createDocx(createParagraph(runs.join(''))));
    expect(markups).toEqual(['Twinleaf works']);
  });

  it('leaves bookmarks and white space around the text out of the block', async () => {
    const content = `<w:bookmarkStart w:id="1" w:name="a"/>${createRun('  Title ')}<w:bookmarkEnd w:id="1"/>`;
    const { markups } = await readOfficeFile(createDocx(createParagraph(content)));
    expect(markups).toEqual(['Title']);
  });

  it('treats a letter of a symbol font as a placeholder', async () => {
    const content = createRun('q', '<w:rFonts w:ascii="Wingdings"/>') + createRun(' Yes');
    const { markups } = await readOfficeFile(createDocx(createParagraph(content)));
    expect(markups).toEqual(['<x1/> Yes']);
  });

  it('reads the base text of a phonetic guide only', async () => {
    const ruby = `<w:r><w:ruby><w:rt>${createRun('とうきょう')}</w:rt><w:rubyBase>${createRun('東京')}</w:rubyBase></w:ruby></w:r>`;
    const { markups } = await readOfficeFile(createDocx(createParagraph(ruby + createRun('です'))));
    expect(markups).toEqual(['東京です']);
  });
});

describe('Word structure', () => {
  it('takes heading levels from style names, whatever the style id', async () => {
    const style =
      '<w:style w:styleId="Titre2"><w:name w:val="heading 2"/><w:rPr><w:b/><w:sz w:val="28"/></w:rPr></w:style>';
    const { blocks } = await readOfficeFile(
      createDocx(
        createParagraph('Objet', '<w:pStyle w:val="Titre2"/>'),
        [['s', 'styles', 'styles.xml']],
        {
          'word/styles.xml': { content: createRoot('w:styles', style) },
        },
      ),
    );
    expect(blocks[0]).toMatchObject({
      kind: 'heading',
      style: { headingLevel: 2, bold: true, fontSize: 14 },
    });
  });

  it('numbers list items and restarts a sublist under each item', async () => {
    const numbering = `<w:abstractNum w:abstractNumId="0">
      <w:lvl w:ilvl="0"><w:numFmt w:val="upperRoman"/><w:lvlText w:val="%1."/></w:lvl>
      <w:lvl w:ilvl="1"><w:numFmt w:val="lowerLetter"/><w:lvlText w:val="%1.%2)"/></w:lvl>
      <w:lvl w:ilvl="2"><w:numFmt w:val="bullet"/><w:lvlText w:val="&#xF0B7;"/></w:lvl>
      </w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`;
    const body = [0, 1, 1, 2, 0, 1].map((level) =>
      createParagraph('Item', `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="1"/></w:numPr>`),
    );
    const { blocks } = await readOfficeFile(
      createDocx(body.join(''), [['n', 'numbering', 'numbering.xml']], {
        'word/numbering.xml': { content: createRoot('w:numbering', numbering) },
      }),
    );
    expect(blocks.map(({ style }) => style.listMarker)).toEqual([
      'I.',
      'I.a)',
      'I.b)',
      '•',
      'II.',
      'II.a)',
    ]);
  });

  it('gives merged cells their spans and a nested table its own number', async () => {
    const body = createTable([
      [
        `<w:tcPr><w:vMerge w:val="restart"/></w:tcPr>${createParagraph('Tall')}`,
        `<w:tcPr><w:gridSpan w:val="2"/></w:tcPr>${createParagraph('Wide')}`,
      ],
      ['<w:tcPr><w:vMerge/></w:tcPr><w:p/>', 'Plain', createTable([['Inner']]) + '<w:p/>'],
    ]);
    const { blocks } = await readOfficeFile(createDocx(body));
    expect(blocks.map(({ tableRef }) => tableRef)).toEqual([
      { table: 0, row: 0, col: 0, rowSpan: 2 },
      { table: 0, row: 0, col: 1, colSpan: 2 },
      { table: 0, row: 1, col: 1 },
      { table: 1, row: 0, col: 0 },
    ]);
  });
});

describe('Word pages', () => {
  it('splits at page breaks before and after text, without empty pages', async () => {
    const body = [
      createRun('One') + PAGE_BREAK,
      PAGE_BREAK,
      createRun('Two'),
      PAGE_BREAK + createRun('Three'),
      PAGE_BREAK,
      '<w:r/>',
    ];
    expect(await readPageTexts(body.map((content) => createParagraph(content)).join(''))).toEqual([
      ['One'],
      ['Two'],
      ['Three'],
    ]);
  });

  it('starts a page for a section unless it is continuous', async () => {
    const body =
      createParagraph('One', '<w:sectPr/>') +
      createParagraph('Two', '<w:sectPr><w:type w:val="continuous"/></w:sectPr>') +
      createParagraph('Three');
    expect(await readPageTexts(body)).toEqual([['One', 'Two'], ['Three']]);
  });

  it('splits a long table between rows and numbers each page from row 0', async () => {
    const rows = Array.from({ length: 5 }, () => ['a'.repeat(1000), 'b']);
    const { pages } = await readOfficeFile(createDocx(createTable(rows)));
    expect(pages.map(({ blocks }) => blocks.map(({ tableRef }) => tableRef?.row))).toEqual([
      [0, 0, 1, 1, 2, 2],
      [0, 0, 1, 1],
    ]);
  });

  it('gives an empty document one page', async () => {
    expect(await readPageTexts('<w:p/>')).toEqual([[]]);
  });
});
