/** A shared string, an inline string and a comment all hold one `t`, or a list of runs. */
import { getFirstStrongDirection, getTranslationDirection } from '../../../src/domain/direction';
import type { LanguageCode } from '../../../src/domain/languages';
import type { RichText } from '../../../src/domain/richText';
import { splitByDirection } from '../text/directionRuns';
import {
  decodeInlineItems,
  encodeInlineItems,
  findDominantFormat,
  isTextItem,
  type InlineContent,
  type RunFormat,
  type TextItem,
} from '../text/inlineContent';
import { toTextColor } from '../text/textColors';
import {
  createElement,
  findChild,
  getChildren,
  getElementKey,
  getText,
  isTrue,
  type XmlElement,
} from '../xml/xmlElement';
import { createScriptFont } from './cellFonts';

interface CellFormat extends RunFormat {
  /** Undefined for text in the font of its cell. */
  properties: XmlElement | undefined;
}

export type CellText = InlineContent<CellFormat, never>;

const CELL_FONT_FORMAT: CellFormat = { key: '', style: {}, properties: undefined };
const UNCOMPARED_PROPERTY_PATTERN = /^x:(rFont|family|charset|scheme)$/;
const RIGHT_TO_LEFT_MARK = '\u200f';

/** Excel writes control characters as `_x000D_`. */
export function decodeCellEscapes(text: string): string {
  return text.replace(/_x([\da-f]{4})_/gi, (_, digits: string) =>
    String.fromCharCode(Number.parseInt(digits, 16)),
  );
}

export function encodeCellEscapes(text: string): string {
  return text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
}

/** For the on/off children of a font, which are on by default. */
export function hasFontSwitch(font: XmlElement | undefined, name: string): boolean {
  const element = findChild(font, name);
  return element !== undefined && isTrue(element.attributes.val ?? '1');
}

function readFormat(properties: XmlElement | undefined): CellFormat {
  if (!properties) return CELL_FONT_FORMAT;
  const underline = findChild(properties, 'x:u');
  const key = getChildren(properties)
    .filter(({ name }) => !UNCOMPARED_PROPERTY_PATTERN.test(name))
    .map(getElementKey);
  const style = {
    bold: hasFontSwitch(properties, 'x:b'),
    italic: hasFontSwitch(properties, 'x:i'),
    underline: underline !== undefined && underline.attributes.val !== 'none',
    superscript: findChild(properties, 'x:vertAlign')?.attributes.val === 'superscript',
    color: toTextColor(findChild(properties, 'x:color')?.attributes.rgb?.slice(-6)),
  };
  return { key: `rPr ${key.join()}`, style, properties };
}

function readRuns(container: XmlElement): TextItem<CellFormat>[] {
  return getChildren(container)
    .filter(({ name }) => name === 'x:t' || name === 'x:v' || name === 'x:r')
    .map((child) => ({
      type: 'text',
      text: decodeCellEscapes(getText(findChild(child, 'x:t') ?? child)),
      format: readFormat(findChild(child, 'x:rPr')),
    }));
}

/** Returns the whole text of `container`, without its phonetic guides. */
export function getPlainCellText(container: XmlElement): string {
  return readRuns(container)
    .map(({ text }) => text)
    .join('');
}

export function readCellText(container: XmlElement): CellText {
  const runs = readRuns(container).map((run) => ({
    ...run,
    text: run.text.replace(/\r\n?/g, '\n'),
  }));
  return encodeInlineItems(runs, findDominantFormat(runs) ?? CELL_FONT_FORMAT);
}

function createTextElement(text: string): XmlElement {
  const space = /^\s|\s$|\n/.test(text) ? 'preserve' : undefined;
  return createElement('x:t', { 'xml:space': space }, [encodeCellEscapes(text)]);
}

/** Returns the children of a container for `translation`. Phonetic guides are left out. */
export function createCellRuns(
  source: CellText,
  translation: RichText,
  language: LanguageCode,
): XmlElement[] {
  const direction = getTranslationDirection(translation.text, language);
  const items = decodeInlineItems(source, translation).filter(isTextItem);
  const texts = splitByDirection(
    items.map(({ text }) => text),
    direction,
  ).map((runs) => runs.map(({ text }) => text).join(''));
  // A cell takes its reading order from its first letter or mark.
  const startsLtr = getFirstStrongDirection(texts.join('').replaceAll('\u200e', 'L')) === 'ltr';
  if (direction === 'rtl' && startsLtr) texts[0] = RIGHT_TO_LEFT_MARK + texts[0];
  if (items.every(({ format }) => !format.properties)) return [createTextElement(texts.join(''))];
  return items.map(({ format: { properties } }, index) =>
    createElement('x:r', {}, [
      ...(properties ? [createScriptFont(properties, language) ?? properties] : []),
      createTextElement(texts[index]),
    ]),
  );
}
