import { format as formatNumber, isDateFormat, isValidFormat } from 'numfmt';

import type { BlockStyle } from '../../../src/domain/blocks';
import type { Direction, LanguageCode } from '../../../src/domain/languages';
import type { Part } from '../package/relationships';
import {
  cloneElement,
  ensureChild,
  findChild,
  getChildren,
  getNumber,
  isTrue,
  type XmlAttributes,
  type XmlElement,
} from '../xml/xmlElement';
import { createScriptFont } from './cellFonts';
import { hasFontSwitch } from './cellText';

const GENERAL_FORMAT = 'General';
const GENERAL_FORMAT_ID = '0';
/** The General format shows such a number as it is, and most cells hold one. */
const SHORT_NUMBER_PATTERN = /^-?[\d.]{1,10}$/;

/** Formats that a file names only by id. Dates that follow the system locale are shown as ISO. */
const BUILT_IN_FORMATS: Record<string, string | undefined> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  14: 'yyyy-mm-dd',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'yyyy-mm-dd h:mm',
  37: '#,##0 ;(#,##0)',
  38: '#,##0 ;(#,##0)',
  39: '#,##0.00;(#,##0.00)',
  40: '#,##0.00;(#,##0.00)',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  47: 'mm:ss.0',
  48: '##0.0E+0',
};

/** Ids 27 to 31, 36 and 50 to 58 are the dates of East Asian locales. */
const REGIONAL_DATE_ID_PATTERN = /^(2[7-9]|3[016]|5[0-8])$/;

/** Days between the epochs of the 1900 and the 1904 date system. */
const EPOCH_1904_OFFSET_DAYS = 1462;

const ALIGNMENTS: Record<string, BlockStyle['alignment']> = {
  center: 'center',
  centerContinuous: 'center',
  justify: 'justify',
};

/** `items` holds the child elements of `list`. Returns the index of `item`. */
function appendToList(list: XmlElement, items: XmlElement[], item: XmlElement): number {
  list.children.push(item);
  items.push(item);
  list.attributes.count = String(items.length);
  return items.length - 1;
}

export class CellStyles {
  private readonly fontList: XmlElement | undefined;
  private readonly formatList: XmlElement | undefined;
  private readonly formats: XmlElement[];
  private readonly fonts: XmlElement[];
  private readonly numberFormats: Map<string | undefined, string | undefined>;
  private readonly blockStyles = new Map<string, BlockStyle>();
  private readonly derivedIndexes = new Map<string, number>();

  constructor(
    readonly part: Part | undefined,
    private readonly uses1904Epoch: boolean,
  ) {
    this.formatList = findChild(part?.root, 'x:cellXfs');
    this.formats = getChildren(this.formatList);
    this.fontList = findChild(part?.root, 'x:fonts');
    this.fonts = getChildren(this.fontList);
    this.numberFormats = new Map(
      getChildren(findChild(part?.root, 'x:numFmts')).map(({ attributes }) => [
        attributes.numFmtId,
        attributes.formatCode,
      ]),
    );
  }

  /** Returns `value` as a cell of style `styleIndex` shows it. */
  formatValue(value: number, styleIndex: number): string {
    const id = this.formats[styleIndex]?.attributes.numFmtId ?? GENERAL_FORMAT_ID;
    if (id === GENERAL_FORMAT_ID && SHORT_NUMBER_PATTERN.test(String(value))) return String(value);
    const builtInFormat = BUILT_IN_FORMATS[REGIONAL_DATE_ID_PATTERN.test(id) ? '14' : id];
    const pattern = this.numberFormats.get(id) ?? builtInFormat ?? GENERAL_FORMAT;
    if (!isValidFormat(pattern)) return formatNumber(GENERAL_FORMAT, value);
    const isShifted = this.uses1904Epoch && value >= 1 && isDateFormat(pattern);
    return formatNumber(pattern, isShifted ? value + EPOCH_1904_OFFSET_DAYS : value).trim();
  }

  /** Cells of one style share the returned object. */
  getBlockStyle(styleIndex: number, isNumber: boolean, isRtlSheet: boolean): BlockStyle {
    const key = `${styleIndex} ${isNumber} ${isRtlSheet}`;
    const cached = this.blockStyles.get(key);
    if (cached) return cached;
    const font = this.getFont(styleIndex);
    const horizontal = this.getAlignment(styleIndex).horizontal ?? 'general';
    const isAtEnd =
      horizontal === 'general' ? isNumber : horizontal === (isRtlSheet ? 'left' : 'right');
    const alignment = isAtEnd ? 'end' : ALIGNMENTS[horizontal];
    const style: BlockStyle = {
      ...(hasFontSwitch(font, 'x:b') && { bold: true }),
      ...(hasFontSwitch(font, 'x:i') && { italic: true }),
      ...(alignment && { alignment }),
    };
    this.blockStyles.set(key, style);
    return style;
  }

  /** `isFitted` is true for text that already wraps, shrinks or is rotated. */
  getTextLayout(styleIndex: number): { fontSize: number | undefined; isFitted: boolean } {
    const font = this.getFont(styleIndex);
    const { wrapText, shrinkToFit, horizontal, textRotation = '0' } = this.getAlignment(styleIndex);
    return {
      fontSize: getNumber(findChild(font, 'x:sz'), 'val'),
      isFitted:
        isTrue(wrapText) || isTrue(shrinkToFit) || horizontal === 'justify' || textRotation !== '0',
    };
  }

  /**
   * Returns the index of a style like `styleIndex` for a sheet that changes to `direction`. Text at
   * the end of its cell stays there, since it usually heads numbers, which stay at the right.
   */
  getMirroredIndex(styleIndex: number, direction: Direction, textDirection: Direction): number {
    const { horizontal = 'general', readingOrder = '0' } = this.getAlignment(styleIndex);
    const [oldStart, newStart] = direction === 'rtl' ? ['left', 'right'] : ['right', 'left'];
    // Without an alignment, text starts at its own side and spills toward the previous column.
    const isAtOldStart =
      horizontal === oldStart || (horizontal === 'general' && textDirection !== direction);
    if (!isAtOldStart && readingOrder === '0') return styleIndex;
    return this.deriveStyle(styleIndex, {
      horizontal: isAtOldStart ? newStart : horizontal,
      readingOrder: '0',
    });
  }

  /** Returns the index of a style with changed `alignment`, or `styleIndex` if no such style exists. */
  deriveStyle(styleIndex: number, alignment: XmlAttributes): number {
    return this.appendFormat(styleIndex, JSON.stringify(alignment), (format) => {
      format.attributes.applyAlignment = '1';
      Object.assign(ensureChild(format, 'x:alignment').attributes, alignment);
    });
  }

  /** Like `deriveStyle`, for a font of `fontSize` points. */
  deriveFontSize(styleIndex: number, fontSize: number): number {
    const sourceFont = this.getFont(styleIndex);
    if (!sourceFont || !findChild(sourceFont, 'x:sz')) return styleIndex;
    const font = cloneElement(sourceFont);
    ensureChild(font, 'x:sz').attributes.val = String(fontSize);
    return this.appendFont(styleIndex, `size ${fontSize}`, font);
  }

  /** Like `deriveStyle`, for a typeface that has the script of `language`. */
  deriveScriptFont(styleIndex: number, language: LanguageCode): number {
    const font = createScriptFont(this.getFont(styleIndex), language);
    return font ? this.appendFont(styleIndex, `language ${language}`, font) : styleIndex;
  }

  private appendFont(styleIndex: number, editKey: string, font: XmlElement): number {
    const { fontList, fonts } = this;
    if (!fontList) return styleIndex;
    return this.appendFormat(styleIndex, editKey, (format) => {
      const fontId = String(appendToList(fontList, fonts, font));
      Object.assign(format.attributes, { fontId, applyFont: '1' });
    });
  }

  /** Calls with equal `styleIndex` and `editKey` share one new format. */
  private appendFormat(
    styleIndex: number,
    editKey: string,
    editFormat: (format: XmlElement) => void,
  ): number {
    const { formatList, formats, part } = this;
    if (!part || !formatList || !formats[styleIndex]) return styleIndex;
    const key = `${styleIndex} ${editKey}`;
    const cachedIndex = this.derivedIndexes.get(key);
    if (cachedIndex !== undefined) return cachedIndex;

    const format = cloneElement(formats[styleIndex]);
    editFormat(format);
    part.officePackage.editRoot(part.name);
    const index = appendToList(formatList, formats, format);
    this.derivedIndexes.set(key, index);
    return index;
  }

  private getFont(styleIndex: number): XmlElement | undefined {
    return this.fonts[getNumber(this.formats[styleIndex], 'fontId') ?? 0];
  }

  private getAlignment(styleIndex: number): XmlAttributes {
    return findChild(this.formats[styleIndex], 'x:alignment')?.attributes ?? {};
  }
}
