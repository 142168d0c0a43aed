import { describe, expect, it } from 'vitest';

import { readOfficeFile, translateOfficeFile } from '../../../dev/testing/officeTestDriver';
import { createRoot } from '../testing/packageFixtures';
import {
  createDocx,
  createField,
  createParagraph,
  createRun,
  createTable,
} from '../testing/wordFixtures';

const DOCUMENT = 'word/document.xml';

function createTextBox(text: string): string {
  const story = `<w:txbxContent>${createParagraph(text)}</w:txbxContent>`;
  return `<w:r><mc:AlternateContent><mc:Choice Requires="wps"><w:drawing><wp:inline>
    <wp:extent cx="1905000" cy="381000"/><wps:wsp><wps:txbx>${story}</wps:txbx><wps:bodyPr/></wps:wsp></wp:inline></w:drawing></mc:Choice>
    <mc:Fallback><w:pict><v:shape><v:textbox>${story}</v:textbox></v:shape></w:pict></mc:Fallback></mc:AlternateContent></w:r>`;
}

function createLinkedDocx(target: string): Promise<Uint8Array> {
  const link = `<w:hyperlink r:id="link">${createRun('the terms')}</w:hyperlink>`;
  return createDocx(createParagraph(createRun('Read ') + link + createRun(' today')), [
    ['link', 'hyperlink', target],
  ]);
}

describe('Word inline content', () => {
  it('puts bold on the matching word when the word order changes', async () => {
    const source = createDocx(
      createParagraph(createRun('A ') + createRun('red', '<w:b/>') + createRun(' car here')),
    );
    const translations = { 'A <g1>red</g1> car here': 'Un coche <g1>rojo</g1> aquí' };
    const { markups, blocks } = await translateOfficeFile(source, { translations });
    expect(markups).toEqual(['Un coche <g1>rojo</g1> aquí']);
    expect(blocks[0].codes[0].style).toEqual({ bold: true });
  });

  it('wraps the link around the translated words', async () => {
    const translations = { 'Read <g1>the terms</g1> today': 'Hoy lea <g1>los términos</g1>.' };
    const { markups, blocks } = await translateOfficeFile(
      createLinkedDocx('https://example.com/'),
      { translations },
    );
    expect(markups).toEqual(['Hoy lea <g1>los términos</g1>.']);
    expect(blocks[0].codes[0].style?.linkUrl).toBe('https://example.com/');
  });

  it('keeps the link element when an edit removed its span', async () => {
    const translations = { 'Read <g1>the terms</g1> today': 'Léalo hoy' };
    const { markups, readPart } = await translateOfficeFile(
      createLinkedDocx('https://example.com/'),
      { translations },
    );
    expect(markups).toEqual(['Léalo hoy']);
    expect(await readPart(DOCUMENT)).toContain('<w:hyperlink r:id="link"/>');
  });

  it('keeps each field link with its own words when two swap', async () => {
    const content =
      createField('HYPERLINK "https://a.example"', 'first') +
      createRun(' and then ') +
      createField('HYPERLINK "https://b.example"', 'second');
    const translations = {
      '<g1>first</g1> and then <g2>second</g2>': '<g2>segundo</g2> tras el <g1>primero</g1>',
    };
    const { blocks } = await translateOfficeFile(createDocx(createParagraph(content)), {
      translations,
    });
    expect(blocks[0].text).toBe('segundo tras el primero');
    expect(blocks[0].codes.map(({ style }) => style?.linkUrl)).toEqual([
      'https://b.example',
      'https://a.example',
    ]);
  });

  it('keeps field instructions and computed results', async () => {
    const instructions = [' PAGE ', ' SEQ Table \\* ARABIC ', ' REF _Ref1 \\h ', ' TOC \\o "1-3" '];
    const body = instructions.map((instruction) =>
      createParagraph(createRun('See ') + createField(instruction, 'ii')),
    );
    const { blocks, readPart } = await translateOfficeFile(createDocx(body.join('')));
    const xml = await readPart(DOCUMENT);
    expect([...xml.matchAll(/<w:instrText[^>]*>([^<]*)/g)].map((match) => match[1])).toEqual(
      instructions,
    );
    expect(blocks.map(({ text }) => text)).toEqual(['SEE ', 'SEE ', 'SEE II', 'SEE II']);
    expect(blocks[0].codes).toMatchObject([{ type: 'placeholder', displayText: 'ii' }]);
  });

  it('keeps a bookmark open before it closes when the translation swaps its ends', async () => {
    const content = [
      createRun('a '),
      '<w:bookmarkStart w:id="1" w:name="b"/>',
      createRun('b'),
      '<w:bookmarkEnd w:id="1"/>',
      createRun(' c'),
    ];
    const translations = { 'a <x1/>b<x2/> c': 'c <x2/>b<x1/> a' };
    const { readPart } = await translateOfficeFile(createDocx(createParagraph(content.join(''))), {
      translations,
    });
    expect(await readPart(DOCUMENT)).toMatch(/bookmarkStart.*>b<.*bookmarkEnd/);
  });

  it('translates the final text of tracked changes and reports them', async () => {
    const changes = `<w:del w:id="1"><w:r><w:delText>ten</w:delText></w:r></w:del><w:ins w:id="2">${createRun('thirty')}</w:ins>`;
    const source = createDocx(createParagraph(createRun('Pay in ') + changes + createRun(' days')));
    const { info, blocks } = await readOfficeFile(source);
    expect([info.hasTrackedChanges, blocks[0].text]).toEqual([true, 'Pay in thirty days']);
    const { readPart } = await translateOfficeFile(source);
    expect(await readPart(DOCUMENT)).toMatch(
      /<w:delText>ten<.*<w:ins w:id="2">.*THIRTY.*<\/w:ins>/,
    );
  });

  it('unbinds a translated content control, so that Word does not restore its source text', async () => {
    const control = `<w:sdt><w:sdtPr><w:id w:val="7"/><w:dataBinding w:xpath="/title"/></w:sdtPr><w:sdtContent>${createRun('Report')}</w:sdtContent></w:sdt>`;
    const { readPart } = await translateOfficeFile(createDocx(createParagraph(control)));
    expect(await readPart(DOCUMENT)).toMatch(
      /<w:sdtPr><w:id w:val="7"\/><\/w:sdtPr><w:sdtContent>.*REPORT/,
    );
  });

  it('writes markup characters in a translation as text', async () => {
    const translations = { Note: '&lt;/w:t&gt; &amp;amp; "x"\u0000' };
    const { blocks } = await translateOfficeFile(createDocx(createParagraph('Note')), {
      translations,
    });
    expect(blocks[0].text).toBe('</w:t> &amp; "x"');
  });
});

describe('Word stories', () => {
  it('translates both branches of a text box from one block', async () => {
    const source = createDocx(createParagraph(createTextBox('Boxed')));
    expect((await readOfficeFile(source)).markups).toEqual(['Boxed']);
    const xml = await (await translateOfficeFile(source)).readPart(DOCUMENT);
    expect(xml.match(/boxed/gi)).toEqual(['BOXED', 'BOXED']);
  });

  it('shrinks text that a text box of fixed size would hide', async () => {
    const translations = {
      Boxed: 'Un texto bastante más largo que ya no cabe en esta caja tan pequeña de una línea',
    };
    const { report, blocks } = await translateOfficeFile(
      createDocx(createParagraph(createTextBox('Boxed'))),
      { translations },
    );
    expect(report[0].outcome).toBe('scaled');
    expect(blocks[0].style.fontSize).toBeLessThan(10);
  });

  it('keeps the size of body text that has the format of a shrunk text box', async () => {
    const source = createDocx(createParagraph(createTextBox('Boxed')) + createParagraph('Body'));
    const { blocks } = await translateOfficeFile(source, {
      translations: { Boxed: 'Un texto más largo. '.repeat(5) },
    });
    expect(blocks.map(({ style }) => style.fontSize)).toEqual([expect.any(Number), undefined]);
  });

  it('translates notes and comments and keeps their references in the sentence', async () => {
    const kinds = ['footnote', 'endnote', 'comment'];
    const content = kinds.map(
      (kind) => `${createRun(`${kind} `)}<w:r><w:${kind}Reference w:id="2"/></w:r>`,
    );
    const parts = kinds.map((kind) => [
      `word/${kind}s.xml`,
      {
        content: createRoot(
          `w:${kind}s`,
          `<w:${kind} w:id="2">${createParagraph(`The ${kind}`)}</w:${kind}>`,
        ),
      },
    ]);
    const { markups, blocks } = await translateOfficeFile(
      createDocx(
        createParagraph(content.join('') + createRun('end')),
        kinds.map((kind) => [kind, `${kind}s`, `${kind}s.xml`]),
        Object.fromEntries(parts),
      ),
    );
    expect(markups).toEqual([
      'FOOTNOTE <x1/>ENDNOTE <x2/>COMMENT <x3/>END',
      'THE FOOTNOTE',
      'THE ENDNOTE',
      'THE COMMENT',
    ]);
    expect(blocks.map(({ style }) => style.listMarker)).toEqual([undefined, '1', 'i', undefined]);
  });

  it('translates first, even and default footers', async () => {
    const types = ['first', 'even', 'default'];
    const references = types.map((type) => `<w:footerReference w:type="${type}" r:id="${type}"/>`);
    const parts = types.map((type) => [
      `word/${type}.xml`,
      { content: createRoot('w:ftr', createParagraph(type)) },
    ]);
    const { blocks } = await translateOfficeFile(
      createDocx(
        `${createParagraph('Body')}<w:sectPr>${references.join('')}</w:sectPr>`,
        types.map((type) => [type, 'footer', `${type}.xml`]),
        Object.fromEntries(parts),
      ),
    );
    expect(blocks.filter(({ kind }) => kind === 'footer').map(({ text }) => text)).toEqual([
      'FIRST',
      'EVEN',
      'DEFAULT',
    ]);
  });
});

describe('bilingual Word files', () => {
  const listItem = createParagraph('First', '<w:numPr><w:numId w:val="1"/></w:numPr>');
  const numbering =
    '<w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0"><w:lvlText w:val="%1."/></w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>';

  it('puts each translation after its paragraph without taking a list number', async () => {
    const source = createDocx(listItem + listItem, [['n', 'numbering', 'numbering.xml']], {
      'word/numbering.xml': { content: createRoot('w:numbering', numbering) },
    });
    const { blocks } = await translateOfficeFile(source, { content: 'interleaved' });
    expect(blocks.map(({ text, style }) => [style.listMarker, text])).toEqual([
      ['1.', 'First'],
      [undefined, 'FIRST'],
      ['2.', 'First'],
      [undefined, 'FIRST'],
    ]);
  });

  it('keeps a translation on the page of its paragraph', async () => {
    const body =
      createParagraph(`${createRun('One')}<w:r><w:br w:type="page"/></w:r>`) +
      createParagraph('Two', '<w:sectPr/>') +
      createParagraph('Three');
    const { pages } = await translateOfficeFile(createDocx(body), { content: 'interleaved' });
    expect(pages.map(({ blocks }) => blocks.map(({ text }) => text).join())).toEqual([
      'One,ONE',
      'Two,TWO',
      'Three,THREE',
    ]);
  });

  it('pairs body text in a two-column table and table text inside its cell', async () => {
    const body = createParagraph('One') + createParagraph('Two') + createTable([['Cell']]);
    const { blocks } = await translateOfficeFile(createDocx(body), { content: 'sideBySide' });
    expect(
      blocks.map(
        ({ text, tableRef }) => `${text} ${tableRef?.table}:${tableRef?.row}:${tableRef?.col}`,
      ),
    ).toEqual(['One 0:0:0', 'ONE 0:0:1', 'Two 0:1:0', 'TWO 0:1:1', 'Cell 1:0:0', 'CELL 1:0:0']);
  });

  it('does not repeat bookmarks or text boxes', async () => {
    const content = `<w:bookmarkStart w:id="1" w:name="a"/>${createRun('Text')}${createTextBox('Boxed')}<w:bookmarkEnd w:id="1"/>`;
    const { readPart } = await translateOfficeFile(createDocx(createParagraph(content)), {
      content: 'interleaved',
    });
    expect((await readPart(DOCUMENT)).match(/<w:(bookmarkStart|drawing)/g)).toHaveLength(2);
  });

  it('turns a plain-text control into one that may hold both paragraphs', async () => {
    const body = `<w:sdt><w:sdtPr><w:id w:val="1"/><w:text/></w:sdtPr><w:sdtContent>${createParagraph('Name')}</w:sdtContent></w:sdt>`;
    const { readPart } = await translateOfficeFile(createDocx(body), { content: 'interleaved' });
    expect(await readPart(DOCUMENT)).toContain('<w:sdtPr><w:id w:val="1"/></w:sdtPr>');
  });

  it('writes run properties in schema order where the source does not', async () => {
    const run = createRun('Text', '<w:webHidden/><w:rStyle w:val="Link"/>');
    const { readPart } = await translateOfficeFile(createDocx(createParagraph(run)), {
      content: 'interleaved',
    });
    expect(await readPart(DOCUMENT)).toContain('<w:rStyle w:val="Link"/><w:webHidden/><w:lang');
  });
});
