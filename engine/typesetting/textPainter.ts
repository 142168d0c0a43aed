import {
  beginText,
  endText,
  fill,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  setFillingRgbColor,
  setFontAndSize,
  setLineWidth,
  setStrokingRgbColor,
  setTextMatrix,
  setTextRenderingMode,
  TextRenderingMode,
  type PDFDocument,
  type PDFPage,
} from 'pdf-lib';

import { EmbeddedFont } from './embeddedFont';
import type { TextLine } from './lineLayout';
import { getLineRuns, type LineRun } from './lineRuns';
import type { ShapingFont } from './shapingFont';
import { SUPERSCRIPT_SCALE } from './typesetter';

/** In the page's current user space, where y points up. */
export interface LinePlacement {
  /** The left edge of the width that the line was laid out in. */
  x: number;
  /** The baseline. */
  y: number;
  /** For a text layer over a scan. */
  isInvisible?: boolean;
}

const SYNTHETIC_BOLD_STROKE_EM = 0.03;
const SYNTHETIC_ITALIC_SKEW = 0.2;
const SUPERSCRIPT_RISE_EM = 0.33;
const UNDERLINE_OFFSET_EM = 0.17;
const UNDERLINE_THICKNESS_EM = 0.05;
const HIGHLIGHT_ASCENT_EM = 0.85;
const HIGHLIGHT_DESCENT_EM = 0.2;

function roundNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

function parseColor(color = '#000000'): [number, number, number] {
  const [red, green, blue] = [1, 3, 5].map((offset) =>
    roundNumber(parseInt(color.slice(offset, offset + 2), 16) / 255),
  );
  return [red, green, blue];
}

function createBar(dimensions: number[]): PDFOperator[] {
  const [left, bottom, width, height] = dimensions.map(roundNumber);
  return [rectangle(left, bottom, width, height), fill()];
}

function createUnderline(run: LineRun, fontSize: number, { x, y }: LinePlacement): PDFOperator[] {
  return createBar([
    x + run.x,
    y - UNDERLINE_OFFSET_EM * fontSize,
    run.width,
    UNDERLINE_THICKNESS_EM * fontSize,
  ]);
}

function createHighlight(run: LineRun, line: TextLine, { x, y }: LinePlacement): PDFOperator[] {
  const { highlight } = run.face.style;
  if (!highlight) return [];
  const descent = Math.max(line.descent, HIGHLIGHT_DESCENT_EM * line.fontSize);
  const height = descent + Math.max(line.ascent, HIGHLIGHT_ASCENT_EM * line.fontSize);
  return [
    setFillingRgbColor(...parseColor(highlight)),
    ...createBar([x + run.x, y - descent, run.width, height]),
  ];
}

/** A page that this app wrote earlier can have another font under the same name. */
function addFontResource({ node }: PDFPage, { resourceName, ref }: EmbeddedFont): PDFName {
  const fonts = node.normalizedEntries().Font;
  let name = resourceName;
  while ((fonts.get(name) ?? ref) !== ref) name = PDFName.of(`${name.decodeText()}_`);
  fonts.set(name, ref);
  return name;
}

/** Draws lines in one PDF. Call `embedFonts` once, after the last line and before saving. */
export class TextPainter {
  private readonly openFonts = new Map<ShapingFont, EmbeddedFont>();
  private readonly usedFonts: EmbeddedFont[] = [];

  constructor(private readonly document: PDFDocument) {}

  drawLine(page: PDFPage, line: TextLine, placement: LinePlacement): void {
    page.pushOperators(pushGraphicsState());
    const runs = getLineRuns(line);
    for (const run of runs) page.pushOperators(...createHighlight(run, line, placement));
    for (const run of runs) {
      page.pushOperators(setFillingRgbColor(...parseColor(run.face.style.color)));
      this.drawRun(page, line, run, placement);
      if (run.face.style.underline && !placement.isInvisible) {
        page.pushOperators(...createUnderline(run, line.fontSize, placement));
      }
    }
    page.pushOperators(popGraphicsState());
  }

  embedFonts(): void {
    for (const font of this.usedFonts) font.writeObjects();
  }

  private drawRun(page: PDFPage, line: TextLine, run: LineRun, placement: LinePlacement): void {
    const { style, isSyntheticBold, isSyntheticItalic, widthScale } = run.face;
    const font = this.getEmbeddedFont(run.face.font);
    const fontSize = roundNumber(line.fontSize * (style.superscript ? SUPERSCRIPT_SCALE : 1));
    const x = placement.x + run.x;
    const y = placement.y + (style.superscript ? SUPERSCRIPT_RISE_EM * line.fontSize : 0);
    const skew = isSyntheticItalic ? SYNTHETIC_ITALIC_SKEW : 0;
    const visibleMode = isSyntheticBold ? TextRenderingMode.FillAndOutline : TextRenderingMode.Fill;
    const fontName = addFontResource(page, font);
    if (isSyntheticBold) {
      page.pushOperators(
        setStrokingRgbColor(...parseColor(style.color)),
        setLineWidth(roundNumber(SYNTHETIC_BOLD_STROKE_EM * fontSize)),
      );
    }
    page.pushOperators(
      beginText(),
      setFontAndSize(fontName, fontSize),
      setTextRenderingMode(placement.isInvisible ? TextRenderingMode.Invisible : visibleMode),
      setTextMatrix(widthScale, 0, skew, 1, roundNumber(x), roundNumber(y)),
      this.createShowOperator(font, run, line.wordSpacing / (fontSize * widthScale)),
      endText(),
    );
  }

  private createShowOperator(font: EmbeddedFont, run: LineRun, wordSpacingEm: number): PDFOperator {
    const elements = this.document.context.obj([]);
    let codes = '';
    for (const cluster of run.clusters) {
      codes += font.encodeCluster(cluster.glyphs, run.level % 2 === 1);
      if (!cluster.isSpace || wordSpacingEm === 0) continue;
      elements.push(PDFHexString.of(codes));
      elements.push(PDFNumber.of(Math.round(-1000 * wordSpacingEm)));
      codes = '';
    }
    elements.push(PDFHexString.of(codes));
    return PDFOperator.of(PDFOperatorNames.ShowTextAdjusted, [elements]);
  }

  private getEmbeddedFont(shapingFont: ShapingFont): EmbeddedFont {
    const openFont = this.openFonts.get(shapingFont);
    if (openFont && !openFont.isFull()) return openFont;
    const font = new EmbeddedFont(this.document.context, shapingFont);
    this.openFonts.set(shapingFont, font);
    this.usedFonts.push(font);
    return font;
  }
}
