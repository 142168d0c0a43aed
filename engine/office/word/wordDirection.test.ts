import { describe, expect, it } from 'vitest';

import type { LanguageCode } from '../../../src/domain/languages';
import { translateOfficeFile } from '../../../dev/testing/officeTestDriver';
import { createRoot } from '../testing/packageFixtures';
import { createDocx, createParagraph, createRun, createTable } from '../testing/wordFixtures';

async function translateBody(
  body: string,
  language: LanguageCode,
  translations: Record<string, string>,
): Promise<string> {
  const { readPart } = await translateOfficeFile(createDocx(body), { language, translations });
  return readPart('word/document.xml');
}

function listRuns(xml: string): [text: string, isRtl: boolean][] {
  return [...xml.matchAll(/<w:r>(.*?)<w:t\b[^>]*>([^<]*)/g)].map((match) => [
    match[2],
    match[1].includes('<w:rtl/>'),
  ]);
}

describe('Word direction', () => {
  it('starts Hebrew at the right with its size and weight, in schema order', async () => {
    const body = createParagraph(
      createRun('Hello', '<w:b/><w:sz w:val="30"/>'),
      '<w:keepNext/><w:spacing w:after="0"/><w:jc w:val="left"/>',
    );
    const xml = await translateBody(body, 'he', { Hello: 'שלום' });
    expect(xml).toContain('<w:keepNext/><w:bidi/><w:spacing w:after="0"/><w:jc w:val="left"/>');
    expect(xml).toContain(
      '<w:rFonts w:cs="Arial"/><w:b/><w:bCs/><w:sz w:val="30"/><w:szCs w:val="30"/><w:rtl/><w:lang w:bidi="he-IL"/>',
    );
  });

  it('carries the size and weight of a style that has no complex-script properties', async () => {
    const style = '<w:style w:styleId="Big"><w:rPr><w:b/><w:sz w:val="40"/></w:rPr></w:style>';
    const source = createDocx(
      createParagraph('Hello', '<w:pStyle w:val="Big"/>'),
      [['s', 'styles', 'styles.xml']],
      {
        'word/styles.xml': { content: createRoot('w:styles', style) },
      },
    );
    const { blocks } = await translateOfficeFile(source, {
      language: 'ar',
      translations: { Hello: 'مرحبا' },
    });
    expect(blocks[0].style).toMatchObject({ bold: true, fontSize: 20 });
  });

  it('mirrors a table without moving its cells or changing its numbers', async () => {
    const source = createDocx(createTable([['Rent', '1,250.00']]));
    const { blocks, readPart } = await translateOfficeFile(source, {
      language: 'ar',
      translations: { Rent: 'إيجار' },
    });
    expect(blocks.map(({ text }) => text)).toEqual(['إيجار', '1,250.00']);
    const xml = await readPart('word/document.xml');
    expect(xml).toContain('<w:tblPr><w:bidiVisual/><w:tblW');
    expect(xml.match(/<w:bidi\/>/g)).toHaveLength(2);
  });

  it('keeps a phone number and an address in left-to-right runs', async () => {
    const xml = await translateBody(createParagraph('Call'), 'ar', {
      Call: 'اتصل +49 30 1234567 في 14 Harbour Road اليوم',
    });
    expect(listRuns(xml)).toEqual([
      ['اتصل ', true],
      ['\u200e+49 30 1234567', false],
      [' في ', true],
      ['\u200e14 Harbour Road', false],
      [' اليوم', true],
    ]);
  });

  it('aligns an untranslated phone number with its neighbors without reordering it', async () => {
    const xml = await translateBody(
      createParagraph('Phone') + createParagraph('+49 30 1234567'),
      'ar',
      { Phone: 'هاتف' },
    );
    expect(xml).toContain(
      '<w:pPr><w:jc w:val="right"/></w:pPr><w:r><w:rPr/><w:t xml:space="preserve">+49 30 1234567<',
    );
  });

  it('clears the direction and keeps weight and size when Arabic becomes English', async () => {
    const paragraph = createParagraph(
      createRun('إيجار', '<w:bCs/><w:szCs w:val="32"/><w:rtl/>'),
      '<w:bidi/>',
    );
    const body =
      createTable([[paragraph]]).replace('<w:tblPr>', '<w:tblPr><w:bidiVisual/>') +
      '<w:sectPr><w:bidi/></w:sectPr>';
    const xml = await translateBody(body, 'en', { إيجار: 'Rent' });
    expect(xml).not.toMatch(/<w:(bidi|bidiVisual|rtl)\b/);
    expect(xml).toContain(
      '<w:b/><w:bCs/><w:sz w:val="32"/><w:szCs w:val="32"/><w:lang w:val="en-US"/>',
    );
  });

  it.each([
    ['ja', '家賃', '<w:rFonts w:eastAsia="Yu Gothic"/><w:lang w:eastAsia="ja-JP"/>'],
    ['hi', 'किराया', '<w:rFonts w:cs="Nirmala UI"/><w:cs/><w:lang w:bidi="hi-IN"/>'],
  ] as const)('sets a font and a language for %s', async (language, translation, expected) => {
    expect(await translateBody(createParagraph('Rent'), language, { Rent: translation })).toContain(
      expected,
    );
  });

  it('keeps the direction of a paragraph that only anchors a floating shape', async () => {
    const anchor = createParagraph('<w:r><w:drawing><wp:anchor/></w:drawing></w:r>');
    const xml = await translateBody(anchor + createParagraph('Rent'), 'ar', { Rent: 'إيجار' });
    expect(xml.match(/<w:bidi\/>/g)).toHaveLength(1);
  });
});
