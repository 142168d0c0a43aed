import { describe, expect, it } from 'vitest';

import { VOCABULARY } from '../../dev/fake-model/vocabulary';
import { nodeRuntime } from '../../dev/node/nodeRuntime';
import {
  getLanguageDirection,
  LANGUAGE_CODES,
  type LanguageCode,
} from '../../src/domain/languages';
import { createPdf, savePdf } from '../pdf/objects/pdfFile';
import {
  extractWithPdfium,
  extractWithPoppler,
  getDarkestValue,
  readPageCharacters,
  renderWithPoppler,
} from '../../dev/testing/writtenPdf';
import { getLineHeight, layOutLines, type TextLine } from './lineLayout';
import { getLineRuns } from './lineRuns';
import { TextPainter } from './textPainter';
import { loadTypesetter, type ShapedParagraph } from './typesetter';

const MISSING_GLYPH_ID = 0;

async function shapeText(text: string, language: LanguageCode): Promise<ShapedParagraph> {
  const typesetter = await loadTypesetter(nodeRuntime);
  return typesetter.shapeParagraph(
    { text, codes: [] },
    { language, direction: getLanguageDirection(language) },
  );
}

async function drawText(text: string, language: LanguageCode): Promise<Uint8Array> {
  const document = await createPdf();
  const page = document.addPage([340, 300]);
  const painter = new TextPainter(document);
  const lines = layOutLines(await shapeText(text, language), { fontSize: 12, width: 300 });
  lines.forEach((line, index) =>
    painter.drawLine(page, line, { x: 20, y: 270 - index * getLineHeight(lines, 12) }),
  );
  painter.embedFonts();
  return savePdf(document);
}

function getLineText({ clusters }: TextLine): string {
  return clusters.map(({ glyphs }) => glyphs.text).join('');
}

function listGlyphIds({ clusters }: ShapedParagraph): number[] {
  return clusters.flatMap(({ glyphs }) => glyphs.components.map(({ glyphId }) => glyphId));
}

function removeSpaces(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '');
}

describe.each(LANGUAGE_CODES)('text in %s', (language) => {
  const text = VOCABULARY[language];

  it('has a glyph for every character', async () => {
    expect(
      listGlyphIds(await shapeText(`${text} 0123 €%«»“”–… → ≤ ✓ ☐ ● ✅ 📞`, language)),
    ).not.toContain(MISSING_GLYPH_ID);
  });

  it('extracts exactly in Poppler and PDFium', async () => {
    const bytes = await drawText(text, language);
    expect(removeSpaces(extractWithPoppler(bytes))).toBe(removeSpaces(text));
    expect(removeSpaces(await extractWithPdfium(bytes))).toBe(removeSpaces(text));
  });
});

describe('shaping', () => {
  it('joins Persian letters and runs them from right to left', async () => {
    const [joined, isolated] = [await shapeText('سلم', 'fa'), await shapeText('س ل م', 'fa')];
    expect(
      listGlyphIds(joined).filter((glyphId) => listGlyphIds(isolated).includes(glyphId)),
    ).toEqual([]);
    const [run] = getLineRuns(layOutLines(joined, { fontSize: 12, width: 100 })[0]);
    expect(run.clusters.map(({ glyphs }) => glyphs.text)).toEqual(['م', 'ل', 'س']);
  });

  it('keeps a zero-width non-joiner in shape and in text', async () => {
    const text = 'می\u200cخواهم';
    expect(listGlyphIds(await shapeText(text, 'fa'))).not.toEqual(
      listGlyphIds(await shapeText('میخواهم', 'fa')),
    );
    expect(extractWithPoppler(await drawText(text, 'fa')).trim()).toBe(text);
  });

  it('joins letters across a change of style', async () => {
    const typesetter = await loadTypesetter(nodeRuntime);
    const codes = [{ id: 1, type: 'span' as const, start: 0, end: 1, style: { color: '#ff0000' } }];
    const styled = await typesetter.shapeParagraph(
      { text: 'سلم', codes },
      { language: 'ar', direction: 'rtl' },
    );
    expect(listGlyphIds(styled)).toEqual(listGlyphIds(await shapeText('سلم', 'ar')));
  });

  it('draws a footnote number to the right of the year that follows it in Arabic', async () => {
    const typesetter = await loadTypesetter(nodeRuntime);
    const codes = [
      { id: 1, type: 'span' as const, start: 0, end: 1, style: { superscript: true } },
    ];
    const paragraph = await typesetter.shapeParagraph(
      { text: '3 2021 تقدير', codes },
      { language: 'ar', direction: 'rtl' },
    );
    const runs = getLineRuns(layOutLines(paragraph, { fontSize: 12, width: 300 })[0]);
    expect(runs.at(-1)?.face.style.superscript).toBe(true);
  });

  it('sets Urdu in Nastaliq', async () => {
    expect((await shapeText('معاہدہ', 'ur')).clusters[0].face.typeface).toBe('nastaliq');
  });

  it.each(['12345', '12/03/2024', '14 Harbour Road', '+49 30 1234567', '1 / 3', '-5%'])(
    'draws %s in order inside Arabic',
    async (value) => {
      const characters = await readPageCharacters(await drawText(`سعر ${value} فقط`, 'ar'));
      const leftToRight = characters.sort((first, second) => first.origin[0] - second.origin[0]);
      expect(String.fromCodePoint(...leftToRight.map(({ codePoint }) => codePoint))).toContain(
        value,
      );
    },
  );
});

describe('line breaking', () => {
  it('breaks Thai between words', async () => {
    const lines = layOutLines(await shapeText('สัญญาลูกค้าบริษัทบริการรายงาน', 'th'), {
      fontSize: 10,
      width: 40,
    });
    expect(lines.map(getLineText)).toEqual(['สัญญา', 'ลูกค้า', 'บริษัท', 'บริการ', 'รายงาน']);
  });

  it('does not start a Japanese line with a full stop', async () => {
    const lines = layOutLines(await shapeText('契約です。報告', 'ja'), { fontSize: 10, width: 40 });
    expect(lines.map(getLineText)).toEqual(['契約で', 'す。報告']);
  });

  it('keeps Korean words whole', async () => {
    const lines = layOutLines(await shapeText('계약 보고서', 'ko'), { fontSize: 10, width: 42 });
    expect(lines.map(getLineText)).toEqual(['계약', '보고서']);
  });

  it('splits a word that is wider than the line, and flags the line', async () => {
    const lines = layOutLines(await shapeText('Vereinbarung', 'de'), { fontSize: 10, width: 40 });
    expect(lines.map(getLineText).join('')).toBe('Vereinbarung');
    expect(lines.map((line) => line.hasBrokenWord)).toEqual([true, false]);
  });

  it('justifies all lines except those before a forced break', async () => {
    const lines = layOutLines(await shapeText('one two six ten one two\nsix', 'en'), {
      fontSize: 10,
      width: 80,
      alignment: 'justify',
    });
    expect(lines.map((line) => line.width === 80)).toEqual([true, false, false]);
  });
});

describe('font embedding', () => {
  it('keeps only the glyphs in use, and renders them', async () => {
    const bytes = await drawText('合同', 'zh-Hans');
    expect(bytes.length).toBeLessThan(5000);
    expect(getDarkestValue(await renderWithPoppler(bytes), [20, 18, 44, 32])).toBeLessThan(120);
  });
});
