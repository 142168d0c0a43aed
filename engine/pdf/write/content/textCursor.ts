import type { Operand } from '../../objects/contentStream';
import { multiplyMatrices, transformPoint, type Matrix } from '../../read/matrix';
import { createTranslation, IDENTITY } from '../transforms';
import type { Glyph, TextItem } from './contentItems';
import { SPACE_CODE, type PdfFont } from './fontMetrics';

/** The text parameters of the graphics state (PDF 32000, section 9.3). */
export interface TextState {
  font: PdfFont;
  fontSize: number;
  characterSpacing: number;
  wordSpacing: number;
  horizontalScale: number;
  leading: number;
  rise: number;
  renderMode: number;
}

type ShownText = Omit<TextItem, 'kind' | 'operation' | 'matrix' | 'scope' | 'clipBox' | 'opacity'>;

const GLYPH_CENTER_HEIGHT_EM = 0.25;

/** Returns the text matrix after a move of `offset` along the writing direction. */
export function advanceTextMatrix(textMatrix: Matrix, offset: number, isVertical: boolean): Matrix {
  const translation = isVertical ? createTranslation(0, offset) : createTranslation(offset, 0);
  return multiplyMatrices(translation, textMatrix);
}

/** Follows the position of text between `BT` and `ET`. */
export class TextCursor {
  private textMatrix = IDENTITY;
  private lineMatrix = IDENTITY;

  setMatrix(matrix: Matrix): void {
    this.textMatrix = matrix;
    this.lineMatrix = matrix;
  }

  moveLine(x: number, y: number): void {
    this.setMatrix(multiplyMatrices(createTranslation(x, y), this.lineMatrix));
  }

  /** `elements` are the strings and numbers of a `TJ` array. */
  showText(elements: Operand[], state: TextState, userToDisplay: Matrix): ShownText {
    const { textMatrix, lineMatrix } = this;
    const { isVertical } = state.font;
    const textToDisplay = multiplyMatrices(textMatrix, userToDisplay);
    const { glyphs, endOffset } = positionGlyphs(elements, state, textToDisplay);
    this.textMatrix = advanceTextMatrix(textMatrix, endOffset, isVertical);
    const [a, b, c, d] = textToDisplay.map((value) => value * state.fontSize);
    const angle = (Math.atan2(b, a) * 180) / Math.PI;
    const fontSize = Math.hypot(c, d);
    return {
      glyphs,
      textMatrix,
      lineMatrix,
      isVertical,
      fontSize,
      angle,
      renderMode: state.renderMode,
    };
  }
}

function positionGlyphs(
  elements: Operand[],
  state: TextState,
  textToDisplay: Matrix,
): { glyphs: Glyph[]; endOffset: number } {
  const { font, fontSize, characterSpacing, wordSpacing, rise } = state;
  const scale = font.isVertical ? 1 : state.horizontalScale;
  const centerHeight = rise + GLYPH_CENTER_HEIGHT_EM * fontSize;
  const glyphs: Glyph[] = [];
  let offset = 0;
  let adjustment = 0;
  for (const element of elements) {
    if (typeof element === 'number') {
      adjustment += element;
      offset -= (element / 1000) * fontSize * scale;
    }
    if (!(element instanceof Uint8Array)) continue;
    for (let index = 0; index < element.length;) {
      const code = element.subarray(index, index + font.getCodeLength(element[index]));
      const codeValue = code.reduce((value, byte) => value * 256 + byte, 0);
      const advance = (font.isVertical ? -1 : font.getAdvance(codeValue)) * fontSize * scale;
      const middle = offset + advance / 2;
      const center = transformPoint(
        textToDisplay,
        font.isVertical ? [0, middle] : [middle, centerHeight],
      );
      glyphs.push({
        code,
        adjustment,
        offset,
        center,
        hasAdvance: advance !== 0,
        isBlank: font.blankCodes.has(codeValue),
      });
      const isWordSpace = code.length === 1 && codeValue === SPACE_CODE;
      offset += advance + (characterSpacing + (isWordSpace ? wordSpacing : 0)) * scale;
      adjustment = 0;
      index += code.length;
    }
  }
  return { glyphs, endOffset: offset };
}
