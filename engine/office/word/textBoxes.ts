/** A text box of fixed size hides the lines that do not fit, so longer text is made smaller. */
import type { Size } from '../../../src/domain/geometry';
import { getTextArea } from '../drawing/textFit';
import type { TextUnit, WriteResult } from '../officeContent';
import { joinBilingualText } from '../text/inlineContent';
import {
  createTextMeasurers,
  fitIntoBox,
  reportFit,
  type ParagraphMetrics,
} from '../text/textMeasurement';
import {
  cloneElement,
  ensureChild,
  findChild,
  findDescendants,
  getNumber,
  setChild,
  type XmlElement,
} from '../xml/xmlElement';
import { getDrawingSize } from './wordDrawings';
import { getPropertyChain } from './wordParagraph';
import {
  createValue,
  getValue,
  HALF_POINTS_PER_POINT,
  RUN_PROPERTY_ORDER,
  TWIPS_PER_POINT,
} from './wordSchema';
import { findProperty } from './wordStyles';
import type { LocatedParagraph } from './wordWriter';

export interface TextBox {
  /** The size available to text, in points. */
  area: Size;
  paragraphs: LocatedParagraph[];
  units: TextUnit[];
}

/** In points. */
const DEFAULT_FONT_SIZE = 10;
const SINGLE_SPACING_UNITS = 240;

/** Returns undefined for a box that grows with its text, and for a group or a box with a table. */
export function getTextBoxArea(drawing: XmlElement): Size | undefined {
  const size = getDrawingSize(drawing);
  const properties = findDescendants(drawing, 'wps:bodyPr');
  const growsWithText =
    findChild(properties[0], 'a:spAutoFit') !== undefined ||
    findDescendants(drawing, 'v:textbox').some(({ attributes }) =>
      attributes.style?.includes('fit-shape-to-text:t'),
    );
  const isSingleFlow =
    findDescendants(drawing, 'w:txbxContent').length === 1 &&
    findDescendants(drawing, 'w:tbl', 'a:chExt', 'v:group').length === 0;
  return size && isSingleFlow && !growsWithText ? getTextArea(size, properties) : undefined;
}

function getFontSize({ content }: LocatedParagraph): number {
  return content.baseFormat.fontSize ?? DEFAULT_FONT_SIZE;
}

function getMetrics(paragraph: LocatedParagraph): ParagraphMetrics {
  const { content, written } = paragraph;
  const chain = getPropertyChain(paragraph);
  const spacing = findProperty(chain, 'w:spacing');
  const readPoints = (element: XmlElement | undefined, name: string): number =>
    (getNumber(element, name) ?? 0) / TWIPS_PER_POINT;
  const isProportional = (spacing?.attributes['w:lineRule'] ?? 'auto') === 'auto';
  const lineSpacing = (isProportional && getNumber(spacing, 'w:line')) || SINGLE_SPACING_UNITS;
  const isBilingual = written && written.element !== paragraph.element;
  return {
    source: content.richText,
    translation: isBilingual ? joinBilingualText(content.richText, written.text) : written?.text,
    fontSize: getFontSize(paragraph),
    isBold: Boolean(content.baseFormat.style.bold),
    indent: readPoints(findProperty(chain, 'w:ind') ?? paragraph.listItem?.indentation, 'w:left'),
    lineSpacing: lineSpacing / SINGLE_SPACING_UNITS,
    spacing:
      (readPoints(spacing, 'w:before') + readPoints(spacing, 'w:after')) * (isBilingual ? 2 : 1),
  };
}

function scaleRuns(element: XmlElement, baseFontSize: number, scale: number): void {
  for (const run of findDescendants(element, 'w:r')) {
    // Runs of equal format share their `w:rPr`.
    const properties = setChild(run, cloneElement(ensureChild(run, 'w:rPr')), ['w:rPr']);
    const size = Number(getValue(properties, 'w:sz')) || baseFontSize * HALF_POINTS_PER_POINT;
    for (const name of ['w:sz', 'w:szCs']) {
      setChild(
        properties,
        createValue(name, Math.max(1, Math.floor(size * scale))),
        RUN_PROPERTY_ORDER,
      );
    }
  }
}

export async function fitTextBox(
  { area, paragraphs, units }: TextBox,
  result: WriteResult,
): Promise<void> {
  if (!paragraphs.some(({ written }) => written) || !(area.width > 0)) return;
  const fit = fitIntoBox(
    await createTextMeasurers(paragraphs.map(getMetrics), result, area.width),
    area,
  );
  if (fit.scale === 1) return;
  for (const paragraph of paragraphs) {
    for (const element of new Set([
      paragraph.element,
      paragraph.written?.element ?? paragraph.element,
    ])) {
      scaleRuns(element, getFontSize(paragraph), fit.scale);
    }
  }
  reportFit(units, fit, result);
}
