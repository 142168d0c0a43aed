/** Gives PDFium a bundled font in place of one that a file does not embed. */
import { cachePerRuntime, type EngineRuntime } from '../../runtime';
import { getFontAssetName, TYPEFACES, type TypefaceName } from '../../typesetting/fontFiles';
import { allocateMemory, loadPdfium, type Pdfium, type Pointer } from './pdfium';
import { withPage, type PdfiumDocument, type PdfiumPage } from './pdfiumDocument';
import { readCharacters } from './readCharacters';

const SYSFONTINFO_VERSION = 1;
const FIELD_BYTES = 4;
const WHOLE_FONT_FILE = 0;
const FXFONT_SYMBOL_CHARSET = 2;

/** PDFium names the character set only of CJK fonts. */
const CHARSET_TYPEFACES: Record<number, TypefaceName> = {
  128: 'japanese',
  129: 'korean',
  134: 'simplifiedChinese',
  136: 'traditionalChinese',
};

/** The scripts that PDFium's own fallback fonts lack, the most specific first. */
const SCRIPT_TYPEFACES: [RegExp, TypefaceName][] = [
  [/\p{Script=Arabic}/u, 'arabic'],
  [/\p{Script=Hebrew}/u, 'hebrew'],
  [/\p{Script=Thai}/u, 'thai'],
  [/\p{Script=Devanagari}/u, 'devanagari'],
  [/\p{Script=Hangul}/u, 'korean'],
  [/[\p{Script=Hiragana}\p{Script=Katakana}]/u, 'japanese'],
  [/\p{Script=Han}/u, 'simplifiedChinese'],
  [/[\p{Script=Cyrillic}\p{Script=Greek}]/u, 'sans'],
];

interface SystemFonts {
  /** A font's handle is its index plus 1. */
  loaded: { typeface: TypefaceName; bytes: Uint8Array }[];
  /** The typefaces that PDFium requested before they were loaded. */
  missing: Set<TypefaceName>;
  /** The answer to requests that name no CJK character set. Set only while a page is drawn. */
  pageTypeface: TypefaceName | undefined;
}

function findHandle({ loaded }: SystemFonts, typeface: TypefaceName): number {
  return loaded.findIndex((font) => font.typeface === typeface) + 1;
}

function registerCallbacks({ pdfium: module }: Pdfium, fonts: SystemFonts): Pointer[] {
  function copyIfFits(bytes: Uint8Array, buffer: Pointer, capacity: number): number {
    if (buffer && capacity >= bytes.length) module.HEAPU8.set(bytes, buffer);
    return bytes.length;
  }
  function mapFont(_self: Pointer, _weight: number, _isItalic: number, charset: number): number {
    if (charset === FXFONT_SYMBOL_CHARSET || !fonts.pageTypeface) return 0;
    const typeface = CHARSET_TYPEFACES[charset] ?? fonts.pageTypeface;
    const handle = findHandle(fonts, typeface);
    if (!handle) fonts.missing.add(typeface);
    return handle;
  }
  function getFontData(
    _self: Pointer,
    handle: number,
    table: number,
    buffer: Pointer,
    capacity: number,
  ): number {
    return table === WHOLE_FONT_FILE
      ? copyIfFits(fonts.loaded[handle - 1].bytes, buffer, capacity)
      : 0;
  }
  function getFaceName(_self: Pointer, handle: number, buffer: Pointer, capacity: number): number {
    const name = new TextEncoder().encode(`${fonts.loaded[handle - 1].typeface}\0`);
    return copyIfFits(name, buffer, capacity);
  }
  const [release, enumFonts, getFont, getFontCharset, deleteFont] = [0, 0, 0, 0, 0];
  return [
    release,
    enumFonts,
    module.addFunction(mapFont, 'iiiiiiii'),
    getFont,
    module.addFunction(getFontData, 'iiiiii'),
    module.addFunction(getFaceName, 'iiiii'),
    getFontCharset,
    deleteFont,
  ];
}

const installSystemFonts = cachePerRuntime(async (runtime): Promise<SystemFonts> => {
  const pdfium = await loadPdfium(runtime);
  const fonts: SystemFonts = { loaded: [], missing: new Set(), pageTypeface: undefined };
  // An FPDF_SYSFONTINFO, which PDFium uses for as long as it runs.
  const fields = [SYSFONTINFO_VERSION, ...registerCallbacks(pdfium, fonts)];
  const info = allocateMemory(pdfium, fields.length * FIELD_BYTES);
  pdfium.pdfium.HEAPU32.set(fields, info / FIELD_BYTES);
  pdfium.FPDF_SetSystemFontInfo(info);
  return fonts;
});

function findPageTypeface(page: PdfiumPage): TypefaceName | undefined {
  const text = readCharacters(page)
    .filter(({ textObject }) => !textObject.font.isEmbedded)
    .map(({ codePoint }) => String.fromCharCode(codePoint))
    .join('');
  return SCRIPT_TYPEFACES.find(([pattern]) => pattern.test(text))?.[1];
}

async function loadMissingFonts(runtime: EngineRuntime, fonts: SystemFonts): Promise<void> {
  for (const typeface of [...fonts.missing]) {
    const bytes = await runtime.loadAsset(getFontAssetName(TYPEFACES[typeface].regular));
    if (!findHandle(fonts, typeface)) fonts.loaded.push({ typeface, bytes });
  }
}

/**
 * Like `withPage`, with the bundled fonts that the page needs in order to be drawn. PDFium cannot
 * wait for an asset, so `draw` runs again once a font that was missing has been loaded.
 */
export async function withDrawablePage<Result>(
  document: PdfiumDocument,
  pageIndex: number,
  draw: (page: PdfiumPage) => Result,
): Promise<Result> {
  const fonts = await installSystemFonts(document.runtime);
  const attempt = withPage(document, pageIndex, (page) => {
    const typeface = findPageTypeface(page);
    return typeface ? { typeface } : { result: draw(page) };
  });
  if (!attempt.typeface) return attempt.result;

  function drawWithFonts(): Result {
    fonts.missing.clear();
    fonts.pageTypeface = attempt.typeface;
    try {
      return document.withReopened((reopened) => withPage(reopened, pageIndex, draw));
    } finally {
      fonts.pageTypeface = undefined;
    }
  }

  const result = drawWithFonts();
  if (fonts.missing.size === 0) return result;
  await loadMissingFonts(document.runtime, fonts);
  return drawWithFonts();
}
