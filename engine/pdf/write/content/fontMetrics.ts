/** How a PDF font splits strings into glyphs, and how far each glyph advances. */
import {
  PDFArray,
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRawStream,
  StandardFontEmbedder,
  StandardFonts,
} from 'pdf-lib';

import {
  listElements,
  listNumbers,
  lookUp,
  lookUpDictionary,
  lookUpName,
  lookUpNumber,
} from '../../objects/dictionaries';
import { decodeStream } from '../../objects/streams';

interface FontMetrics {
  isVertical: boolean;
  /** Returns the byte length of the code that starts with `firstByte`. */
  getCodeLength(firstByte: number): number;
  /** In em. */
  getAdvance(code: number): number;
}

export interface PdfFont extends FontMetrics {
  /** The codes that stand for a space. */
  blankCodes: Set<number>;
}

interface CodeRange {
  first: number;
  last: number;
  value: number;
}

export const SPACE_CODE = 32;
/** Spaces, tabs and zero-width characters, in UTF-16 hexadecimal. */
const BLANK_TEXT_PATTERN = /^(?:0009|000[ad]|0020|00a0|200[\da-f]|202f|3000|feff)$/i;
const EM_PER_GLYPH_UNIT = 0.001;
const HALF_WIDTH_EM = 0.5;
const MAX_CID = 0xffff;
const FIRST_NON_ASCII_CODE = 0x80;
const TWO_BYTE_CMAP_PATTERN = /Identity|UCS2|UTF16|^[HV]$/;
const SHIFT_JIS_KATAKANA = { first: 0xa0, last: 0xdf };

const metricsCache = new WeakMap<PDFDict, PdfFont>();

function matchStandardFont(fontName: string): StandardFonts {
  const isBold = /bold/i.test(fontName);
  if (/courier/i.test(fontName)) return StandardFonts.Courier;
  if (/symbol/i.test(fontName)) return StandardFonts.Symbol;
  if (/dingbats/i.test(fontName)) return StandardFonts.ZapfDingbats;
  if (!/times/i.test(fontName))
    return isBold ? StandardFonts.HelveticaBold : StandardFonts.Helvetica;
  if (/italic/i.test(fontName))
    return isBold ? StandardFonts.TimesRomanBoldItalic : StandardFonts.TimesRomanItalic;
  return isBold ? StandardFonts.TimesRomanBold : StandardFonts.TimesRoman;
}

/** The 14 standard fonts may omit their widths. */
function readStandardWidths(font: PDFDict): number[] {
  const fontName = matchStandardFont(lookUpName(font, 'BaseFont') ?? '');
  const standard = StandardFontEmbedder.for(
    fontName as string as Parameters<typeof StandardFontEmbedder.for>[0],
  );
  const widths: number[] = [];
  for (const codePoint of standard.encoding.supportedCodePoints) {
    const { code, name } = standard.encoding.encodeUnicodeCodePoint(codePoint);
    widths[code] = standard.font.getWidthOfGlyph(name) || 0;
  }
  let code = 0;
  for (const entry of listElements(lookUp(lookUpDictionary(font, 'Encoding'), 'Differences'))) {
    if (entry instanceof PDFNumber) code = entry.asNumber();
    else if (entry instanceof PDFName)
      widths[code++] = standard.font.getWidthOfGlyph(entry.decodeText()) || 0;
  }
  return widths;
}

function readSimpleFont(font: PDFDict): FontMetrics {
  const listedWidths = listNumbers(lookUp(font, 'Widths'));
  const widths = listedWidths.length > 0 ? listedWidths : readStandardWidths(font);
  const firstCode = listedWidths.length > 0 ? (lookUpNumber(font, 'FirstChar') ?? 0) : 0;
  const missingWidth = lookUpNumber(lookUpDictionary(font, 'FontDescriptor'), 'MissingWidth') ?? 0;
  const emPerUnit = listNumbers(lookUp(font, 'FontMatrix'))[0] ?? EM_PER_GLYPH_UNIT;
  return {
    isVertical: false,
    getCodeLength: () => 1,
    getAdvance: (code) => (widths[code - firstCode] ?? missingWidth) * emPerUnit,
  };
}

function readCidAdvances(descendant: PDFDict | undefined): (cid: number) => number {
  const widths = new Map<number, number>();
  let pending: number[] = [];
  for (const entry of listElements(lookUp(descendant, 'W'))) {
    if (entry instanceof PDFNumber) pending.push(entry.asNumber());
    const [first, last, width] = pending;
    if (entry instanceof PDFArray)
      listNumbers(entry).forEach((value, index) => widths.set(first + index, value));
    else if (pending.length < 3) continue;
    else
      for (let cid = Math.max(0, first); cid <= Math.min(last, MAX_CID); cid++)
        widths.set(cid, width);
    pending = [];
  }
  const defaultWidth = lookUpNumber(descendant, 'DW') ?? 1000;
  return (cid) => (widths.get(cid) ?? defaultWidth) * EM_PER_GLYPH_UNIT;
}

function matchSections(cmap: string, name: string, entryPattern: RegExp): RegExpExecArray[] {
  const sections = cmap.split(`begin${name}`).slice(1);
  return sections.flatMap((section) => [...section.split(`end${name}`)[0].matchAll(entryPattern)]);
}

function readEmbeddedCmap(
  stream: PDFRawStream,
  getCidAdvance: (cid: number) => number,
): FontMetrics {
  const cmap = new TextDecoder().decode(decodeStream(stream));
  const codeSpaces = matchSections(cmap, 'codespacerange', /<(\w+)>\s*<(\w+)>/g).map(
    ([, first, last]): CodeRange => ({
      first: parseInt(first.slice(0, 2), 16),
      last: parseInt(last.slice(0, 2), 16),
      value: Math.ceil(first.length / 2),
    }),
  );
  const cidRanges = matchSections(cmap, 'cid', /<(\w+)>\s*(?:<(\w+)>)?\s*(\d+)/g).map(
    ([, first, last = first, cid]): CodeRange => ({
      first: parseInt(first, 16),
      last: parseInt(last, 16),
      value: Number(cid),
    }),
  );

  function findRange(ranges: CodeRange[], code: number): CodeRange | undefined {
    return ranges.find(({ first, last }) => code >= first && code <= last);
  }

  return {
    isVertical: /\/WMode\s+1/.test(cmap),
    getCodeLength: (firstByte) => findRange(codeSpaces, firstByte)?.value ?? 2,
    getAdvance(code) {
      const range = findRange(cidRanges, code);
      return getCidAdvance(range ? range.value + code - range.first : code);
    },
  };
}

/** The tables of the predefined CJK encodings are not bundled: their glyphs are full or half width. */
function estimatePredefinedCmap(name: string): Omit<FontMetrics, 'isVertical'> {
  function isHalfWidth(code: number): boolean {
    const isKatakana = code >= SHIFT_JIS_KATAKANA.first && code <= SHIFT_JIS_KATAKANA.last;
    return code < FIRST_NON_ASCII_CODE || (isKatakana && name.includes('RKSJ'));
  }

  const hasTwoByteCodes = TWO_BYTE_CMAP_PATTERN.test(name);
  return {
    getCodeLength: (firstByte) => (!hasTwoByteCodes && isHalfWidth(firstByte) ? 1 : 2),
    getAdvance: (code) => (isHalfWidth(code) ? HALF_WIDTH_EM : 1),
  };
}

function readCompositeFont(font: PDFDict): FontMetrics {
  const [descendant] = listElements(lookUp(font, 'DescendantFonts'));
  const getAdvance = readCidAdvances(descendant instanceof PDFDict ? descendant : undefined);
  const encoding = lookUp(font, 'Encoding');
  if (encoding instanceof PDFRawStream) return readEmbeddedCmap(encoding, getAdvance);
  const name = lookUpName(font, 'Encoding') ?? 'Identity-H';
  const isVertical = name.endsWith('V');
  if (name.startsWith('Identity')) return { isVertical, getCodeLength: () => 2, getAdvance };
  return { isVertical, ...estimatePredefinedCmap(name) };
}

function readBlankCodes(font: PDFDict): Set<number> {
  const cmap = new TextDecoder().decode(decodeStream(lookUp(font, 'ToUnicode')));
  const mappings = [
    ...matchSections(cmap, 'bfchar', /<(\w+)>\s*<(\w*)>/g),
    ...matchSections(cmap, 'bfrange', /<(\w+)>\s*<\w+>\s*(?:<(\w*)>|\[[^\]]*\])/g),
  ];
  if (mappings.length === 0)
    return new Set(lookUpName(font, 'Subtype') === 'Type0' ? [] : [SPACE_CODE]);
  return new Set(
    mappings
      .filter(([, , text = '']) => BLANK_TEXT_PATTERN.test(text))
      .map(([, code]) => parseInt(code, 16)),
  );
}

export function readFont(font: PDFDict): PdfFont {
  const cached = metricsCache.get(font);
  if (cached) return cached;
  const metrics =
    lookUpName(font, 'Subtype') === 'Type0' ? readCompositeFont(font) : readSimpleFont(font);
  const pdfFont = { ...metrics, blankCodes: readBlankCodes(font) };
  metricsCache.set(font, pdfFont);
  return pdfFont;
}
