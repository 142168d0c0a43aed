import type { Size } from '../../../src/domain/geometry';
import { getLanguageDirection, type Direction } from '../../../src/domain/languages';
import type { WriteResult } from '../officeContent';
import {
  createTextMeasurers,
  fitIntoBox,
  reportFit,
  type ParagraphMetrics,
} from '../text/textMeasurement';
import {
  createElement,
  defineSchemaOrder,
  ensureChild,
  findChild,
  getChildren,
  getNumber,
  removeChildren,
  setChild,
  type XmlElement,
} from '../xml/xmlElement';
import {
  DEFAULT_FONT_SIZE,
  EMU_PER_POINT,
  findAttribute,
  findInheritedChild,
  FONT_SIZE_UNITS_PER_POINT,
  getParagraphChain,
  type DrawingParagraph,
} from './drawingParagraph';
import type { TextBody } from './drawingUnits';
import { restoreAlignments } from './writeDrawingParagraph';

/** A shape with text. Its size is in points. */
export interface TextFrame extends Size {
  body: TextBody;
  /** `a:bodyPr` elements, in order of precedence. */
  propertyChain: XmlElement[];
  /** False where Office ignores `fontScale`, so that the font sizes themselves must change. */
  hasAutofit: boolean;
}

const DEFAULT_INSETS_EMU = { lIns: 91_440, rIns: 91_440, tIns: 45_720, bIns: 45_720 };
/** Text that would shrink further to clear an obstacle stays on the side that it had. */
const MIN_SCALE_WITH_CLEARANCE = 0.65;
const AUTOFIT_NAMES = ['a:noAutofit', 'a:normAutofit', 'a:spAutoFit'];
const BODY_PROPERTY_ORDER = defineSchemaOrder('a', 'prstTxWarp normAutofit');

/** Transitional files count thousandths of a percent. Strict files write a percent sign. */
const PERCENTAGE_UNITS = 100_000;

function readPercentage(element: XmlElement | undefined, attribute: string): number | undefined {
  const value = getNumber(element, attribute);
  if (value === undefined) return undefined;
  return value / (element?.attributes[attribute]?.endsWith('%') ? 100 : PERCENTAGE_UNITS);
}

function getFontSize({ content }: DrawingParagraph): number {
  return content.baseFormat.fontSize ?? DEFAULT_FONT_SIZE;
}

export function getParagraphMetrics(paragraph: DrawingParagraph, index: number): ParagraphMetrics {
  const chain = getParagraphChain(paragraph);
  const fontSize = getFontSize(paragraph);
  function readSpacingInLines(name: string): number | undefined {
    const spacing = findInheritedChild(chain, name);
    const size = getNumber(findChild(spacing, 'a:spcPts'), 'val');
    if (size !== undefined) return size / FONT_SIZE_UNITS_PER_POINT / fontSize;
    return readPercentage(findChild(spacing, 'a:spcPct'), 'val');
  }
  const spacingBefore = index === 0 ? 0 : (readSpacingInLines('a:spcBef') ?? 0);
  return {
    source: paragraph.content.richText,
    translation: paragraph.translation,
    fontSize,
    isBold: Boolean(paragraph.content.baseFormat.style.bold),
    indent: Number(findAttribute(chain, 'marL') ?? 0) / EMU_PER_POINT || 0,
    lineSpacing: readSpacingInLines('a:lnSpc') ?? 1,
    spacing: (spacingBefore + (readSpacingInLines('a:spcAft') ?? 0)) * fontSize,
  };
}

/** Returns the size available to text inside a shape of `size`, along and across its lines. */
export function getTextArea(size: Size, propertyChain: XmlElement[]): Size {
  const [left, right, top, bottom] = Object.entries(DEFAULT_INSETS_EMU).map(
    ([name, defaultInset]) =>
      Number(findAttribute(propertyChain, name) ?? defaultInset) / EMU_PER_POINT,
  );
  const [width, height] = [size.width - left - right, size.height - top - bottom];
  const isVertical = (findAttribute(propertyChain, 'vert') ?? 'horz') !== 'horz';
  const columnCount = Number(findAttribute(propertyChain, 'numCol')) || 1;
  if (isVertical) return { width: height, height: width };
  return { width: width / columnCount, height: height * columnCount };
}

export function scaleFontSizes({ paragraphs }: TextBody, scale: number): void {
  for (const paragraph of paragraphs) {
    const runs = getChildren(paragraph.element).filter(({ name }) => /^a:(r|br|fld)$/.test(name));
    const runProperties = runs.map((run) => ensureChild(run, 'a:rPr'));
    for (const properties of [
      ...runProperties,
      ...getChildren(paragraph.element, 'a:endParaRPr'),
    ]) {
      const size =
        getNumber(properties, 'sz') ?? getFontSize(paragraph) * FONT_SIZE_UNITS_PER_POINT;
      properties.attributes.sz = String(
        Math.max(FONT_SIZE_UNITS_PER_POINT, Math.round(size * scale)),
      );
    }
  }
}

function setFontScale(
  { element }: TextBody,
  scale: number,
  source: XmlElement | undefined,
  isStrict: boolean,
): void {
  const properties = ensureChild(element, 'a:bodyPr');
  const fontScale = isStrict
    ? `${(scale * 100).toFixed(1)}%`
    : String(Math.round(scale * PERCENTAGE_UNITS));
  const attributes = { fontScale, lnSpcReduction: source?.attributes.lnSpcReduction };
  removeChildren(properties, ...AUTOFIT_NAMES);
  setChild(properties, createElement('a:normAutofit', attributes), BODY_PROPERTY_ORDER);
}

/** Widens the inset at the side where text of `direction` starts, by `clearance` points. */
function addStartInset(
  { body, propertyChain }: TextFrame,
  clearance: number,
  direction: Direction,
): void {
  const name = direction === 'rtl' ? 'rIns' : 'lIns';
  const inset = Number(findAttribute(propertyChain, name) ?? DEFAULT_INSETS_EMU[name]);
  ensureChild(body.element, 'a:bodyPr').attributes[name] = String(
    Math.round(inset + clearance * EMU_PER_POINT),
  );
}

/**
 * Shrinks the translated text of `frame` until it fits, and reports the scale in `result`.
 * `clearance` is the width in points to leave free at the start of each line.
 */
export async function fitTextFrame(
  frame: TextFrame,
  result: WriteResult,
  clearance = 0,
): Promise<void> {
  const { body, propertyChain } = frame;
  const area = getTextArea(frame, propertyChain);
  if (!body.paragraphs.some(({ translation }) => translation) || !(area.width > 0)) return;

  const autofit = findInheritedChild(propertyChain, ...AUTOFIT_NAMES);
  const sourceScale = readPercentage(autofit, 'fontScale') ?? 1;
  const sourceWidth = findAttribute(propertyChain, 'wrap') === 'none' ? Infinity : area.width;
  const metrics = body.paragraphs.map(getParagraphMetrics);
  const measurers = await createTextMeasurers(
    metrics,
    result,
    sourceWidth,
    sourceWidth - clearance,
  );
  const fit = fitIntoBox(measurers, area, sourceScale);
  if (clearance > 0 && fit.scale < MIN_SCALE_WITH_CLEARANCE) {
    restoreAlignments(body.paragraphs);
    return fitTextFrame(frame, result);
  }
  if (clearance > 0) addStartInset(frame, clearance, getLanguageDirection(result.targetLanguage));
  if (fit.scale === sourceScale && !fit.isOverflowing) return;

  if (frame.hasAutofit) setFontScale(body, fit.scale, autofit, result.isStrict);
  else scaleFontSizes(body, fit.scale);
  reportFit(body.units, fit, result);
}
