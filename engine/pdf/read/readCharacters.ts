import type { Box, Point } from '../../../src/domain/geometry';
import { formatColor } from './colors';
import { multiplyMatrices, transformBox, transformPoint, type Matrix } from './matrix';
import {
  readDouble,
  readFloat,
  readInteger,
  readString,
  withMemory,
  type Pdfium,
  type Pointer,
} from './pdfium';
import type { PdfiumPage } from './pdfiumDocument';

const BUFFER_BYTES = 32;
const HYPHEN_MINUS = 0x2d;
/** PDFium reports a hyphen at the end of a line as this control character. */
const LINE_END_HYPHEN = 0x02;
const FIRST_SURROGATE = 0xd800;
const LAST_SURROGATE = 0xdfff;
const STROKE_RENDER_MODES = [1, 5];

export interface PdfFont {
  name: string;
  /** The `/Flags` of the font descriptor. */
  flags: number;
  isEmbedded: boolean;
}

/** What all characters of one text-showing operator have in common. */
export interface TextObject {
  /** Valid only while the page is loaded. */
  pointer: Pointer;
  font: PdfFont;
  /** In points. */
  fontSize: number;
  /** Clockwise on the displayed page, in degrees from 0 to 360. */
  angle: number;
  /** Horizontal shift of the glyphs for each unit of height; positive leans forward. */
  shear: number;
  /** `#rrggbb`. */
  color: string;
  /** From 0 to 1. */
  opacity: number;
  /** The operand of `Tr`; 3 is invisible. */
  renderMode: number;
}

/** Positions are in display space. */
export interface PdfCharacter {
  codePoint: number;
  /** True if the font maps the glyph to no text; `codePoint` is then its character code. */
  isUnmapped: boolean;
  /** The bounds of the glyph's ink. */
  box: Box;
  /** The bounds of the glyph's advance, from the font's descent to its ascent. */
  advanceBox: Box;
  origin: Point;
  textObject: TextObject;
  /** Set if this stands for a whole cluster of glyphs; both boxes are then those of its ink. */
  actualText?: string;
}

interface TextPage {
  pdfium: Pdfium;
  pointer: Pointer;
  buffer: Pointer;
  userToDisplay: Matrix;
  fonts: Map<Pointer, PdfFont>;
}

export function readMatrix(pdfium: Pdfium, buffer: Pointer): Matrix {
  return [0, 1, 2, 3, 4, 5].map((index) => readFloat(pdfium, buffer, index)) as Matrix;
}

function readFont({ pdfium, fonts }: TextPage, textObject: Pointer): PdfFont {
  const pointer = pdfium.FPDFTextObj_GetFont(textObject);
  const font = fonts.get(pointer) ?? {
    name: readString(pdfium, (buffer, byteCount) =>
      pdfium.FPDFFont_GetBaseFontName(pointer, buffer, byteCount),
    ),
    flags: Math.max(0, pdfium.FPDFFont_GetFlags(pointer)),
    isEmbedded: pdfium.FPDFFont_GetIsEmbedded(pointer) === 1,
  };
  fonts.set(pointer, font);
  return font;
}

function readPaint(
  { pdfium, pointer, buffer }: TextPage,
  index: number,
  renderMode: number,
): Pick<TextObject, 'color' | 'opacity'> {
  const getColor = STROKE_RENDER_MODES.includes(renderMode)
    ? pdfium.FPDFText_GetStrokeColor
    : pdfium.FPDFText_GetFillColor;
  if (!getColor(pointer, index, buffer, buffer + 4, buffer + 8, buffer + 12)) {
    return { color: '#000000', opacity: 1 };
  }
  const [red, green, blue, alpha] = [0, 1, 2, 3].map((channel) =>
    readInteger(pdfium, buffer, channel),
  );
  return { color: formatColor([red, green, blue]), opacity: alpha / 255 };
}

function readTextObject(textPage: TextPage, index: number, pointer: Pointer): TextObject {
  const { pdfium, buffer } = textPage;
  const nominalSize = pdfium.FPDFText_GetFontSize(textPage.pointer, index);
  const sizeMatrix: Matrix = [nominalSize, 0, 0, nominalSize, 0, 0];
  pdfium.FPDFText_GetMatrix(textPage.pointer, index, buffer);
  const userMatrix = multiplyMatrices(sizeMatrix, readMatrix(pdfium, buffer));
  const [a, b, c, d] = multiplyMatrices(userMatrix, textPage.userToDisplay);
  const area = Math.abs(a * d - b * c);
  const degrees = Math.round((Math.atan2(b, a) * 1800) / Math.PI) / 10;
  const renderMode = pdfium.FPDFTextObj_GetTextRenderMode(pointer);
  return {
    pointer,
    font: readFont(textPage, pointer),
    fontSize: area / Math.hypot(a, b) || 0,
    angle: (degrees + 360) % 360,
    shear: (a * c + b * d) / area || 0,
    renderMode,
    ...readPaint(textPage, index, renderMode),
  };
}

function readCharacter(textPage: TextPage, index: number, textObject: TextObject): PdfCharacter {
  const { pdfium, pointer, buffer, userToDisplay } = textPage;
  pdfium.FPDFText_GetCharBox(pointer, index, buffer, buffer + 16, buffer + 8, buffer + 24);
  const box = transformBox(userToDisplay, [
    readDouble(pdfium, buffer, 0),
    readDouble(pdfium, buffer, 1),
    readDouble(pdfium, buffer, 2),
    readDouble(pdfium, buffer, 3),
  ]);
  pdfium.FPDFText_GetLooseCharBox(pointer, index, buffer);
  const advanceBox = transformBox(userToDisplay, [
    readFloat(pdfium, buffer, 0),
    readFloat(pdfium, buffer, 1),
    readFloat(pdfium, buffer, 2),
    readFloat(pdfium, buffer, 3),
  ]);
  pdfium.FPDFText_GetCharOrigin(pointer, index, buffer, buffer + 8);
  const origin = transformPoint(userToDisplay, [
    readDouble(pdfium, buffer, 0),
    readDouble(pdfium, buffer, 1),
  ]);
  const codePoint = pdfium.FPDFText_GetUnicode(pointer, index);
  const isHyphen = codePoint === LINE_END_HYPHEN && pdfium.FPDFText_IsHyphen(pointer, index) === 1;
  return {
    codePoint: isHyphen ? HYPHEN_MINUS : codePoint,
    isUnmapped: pdfium.FPDFText_HasUnicodeMapError(pointer, index) === 1,
    box,
    advanceBox,
    origin,
    textObject,
  };
}

function isSurrogate({ codePoint }: PdfCharacter): boolean {
  return codePoint >= FIRST_SURROGATE && codePoint <= LAST_SURROGATE;
}

/** PDFium reports a code point above U+FFFF as two surrogates, swapped in right-to-left text. */
function appendCharacter(characters: PdfCharacter[], character: PdfCharacter): void {
  const previous = characters.at(-1);
  if (previous && isSurrogate(previous) && isSurrogate(character)) {
    const units = [previous.codePoint, character.codePoint];
    previous.codePoint = String.fromCharCode(Math.min(...units), Math.max(...units)).codePointAt(
      0,
    )!;
  } else {
    characters.push(character);
  }
}

function readTextPage(textPage: TextPage): PdfCharacter[] {
  const { pdfium, pointer } = textPage;
  const textObjects = new Map<Pointer, TextObject>();
  const characters: PdfCharacter[] = [];
  const characterCount = pdfium.FPDFText_CountChars(pointer);
  for (let index = 0; index < characterCount; index++) {
    const objectPointer = pdfium.FPDFText_GetTextObject(pointer, index);
    if (!objectPointer || pdfium.FPDFText_IsGenerated(pointer, index) === 1) continue;
    const textObject =
      textObjects.get(objectPointer) ?? readTextObject(textPage, index, objectPointer);
    textObjects.set(objectPointer, textObject);
    appendCharacter(characters, readCharacter(textPage, index, textObject));
  }
  return characters;
}

/** Returns the characters that the page draws, without the spaces and breaks that PDFium infers. */
export function readCharacters(page: PdfiumPage): PdfCharacter[] {
  const { pdfium, userToDisplay } = page;
  const pointer = pdfium.FPDFText_LoadPage(page.pointer);
  try {
    return withMemory(pdfium, BUFFER_BYTES, (buffer) =>
      readTextPage({ pdfium, pointer, buffer, userToDisplay, fonts: new Map() }),
    );
  } finally {
    pdfium.FPDFText_ClosePage(pointer);
  }
}
