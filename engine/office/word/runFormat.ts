import { LANGUAGES, type Direction, type LanguageCode } from '../../../src/domain/languages';
import { detectScript } from '../../../src/domain/languageDetection';
import type { RunFormat } from '../text/inlineContent';
import { chooseScriptFont, getOfficeLanguage } from '../text/officeLanguages';
import { toTextColor } from '../text/textColors';
import {
  cloneElement,
  createElement,
  ensureChild,
  findChild,
  getChildren,
  getElementKey,
  removeChildren,
  setChild,
  sortChildren,
  type XmlAttributes,
  type XmlElement,
} from '../xml/xmlElement';
import {
  createValue,
  getValue,
  HALF_POINTS_PER_POINT,
  isSwitchedOn,
  RUN_PROPERTY_ORDER,
  setSwitch,
} from './wordSchema';
import { findProperty, findPropertyValue, type PropertyChain, type WordStyles } from './wordStyles';

/** Content that surrounds runs: a link, a content control, a tracked insertion or a field. */
export interface Wrapper {
  id: number;
  linkUrl?: string;
  wrapContent(content: XmlElement[]): XmlElement[];
}

export interface WordFormat extends RunFormat {
  runAttributes: XmlAttributes;
  /** The run's own `w:rPr`. */
  properties: XmlElement | undefined;
  inheritedChain: PropertyChain;
  /** True if the run takes its bold, italic and size from the complex-script properties. */
  isComplex: boolean;
  /** In points. */
  fontSize: number | undefined;
  /** From the outermost to the innermost. */
  wrappers: Wrapper[];
  /** The results of `getTranslatedProperties`. */
  translatedPropertyCache: Map<string, XmlElement>;
}

/** Word stores these twice: once for most scripts, and once for complex ones. */
const COMPLEX_PROPERTY_NAMES: Record<string, string> = {
  'w:b': 'w:bCs',
  'w:i': 'w:iCs',
  'w:sz': 'w:szCs',
};

/** Properties that do not set two runs apart, or that `key` holds in resolved form. */
const UNCOMPARED_PROPERTY_PATTERN = /^w:((b|i|sz)(Cs)?|rtl|cs|lang|noProof|rFonts|spacing|kern|w)$/;

const LANGUAGE_ATTRIBUTES = { latin: 'w:val', complex: 'w:bidi', eastAsian: 'w:eastAsia' };

function getPairedName(name: string, isComplex: boolean): string {
  return isComplex ? COMPLEX_PROPERTY_NAMES[name] : name;
}

export function getRunFont({ properties, inheritedChain }: WordFormat): string | undefined {
  const fonts = findChild(properties, 'w:rFonts') ?? findProperty(inheritedChain, 'w:rFonts');
  return fonts?.attributes['w:ascii'];
}

function readRunFormat(
  run: XmlElement,
  paragraphStyleId: string | undefined,
  styles: WordStyles,
): WordFormat {
  const properties = findChild(run, 'w:rPr');
  const styleChain = styles.getStyleChain(getValue(properties, 'w:rStyle'), 'w:rPr');
  const inheritedChain = [...styleChain, ...styles.getParagraphChain(paragraphStyleId, 'w:rPr')];
  const chain = properties ? [properties, ...inheritedChain] : inheritedChain;
  const isComplex = ['w:rtl', 'w:cs'].some((name) => isSwitchedOn(findProperty(chain, name)));
  const style = {
    bold: isSwitchedOn(findProperty(chain, getPairedName('w:b', isComplex))),
    italic: isSwitchedOn(findProperty(chain, getPairedName('w:i', isComplex))),
    underline: (findPropertyValue(chain, 'w:u') ?? 'none') !== 'none',
    superscript: findPropertyValue(chain, 'w:vertAlign') === 'superscript',
    color: toTextColor(findPropertyValue(chain, 'w:color')),
  };
  const size = findPropertyValue(chain, getPairedName('w:sz', isComplex));
  const font = findChild(properties, 'w:rFonts')?.attributes['w:ascii'];
  const directSwitches = ['w:b', 'w:i'].map((name) =>
    isSwitchedOn(findChild(properties, getPairedName(name, isComplex))),
  );
  const otherKeys = getChildren(properties)
    .filter(({ name }) => !UNCOMPARED_PROPERTY_PATTERN.test(name))
    .map(getElementKey);
  return {
    key: [style.bold, style.italic, ...directSwitches, size, font, ...otherKeys].join(),
    style,
    runAttributes: run.attributes,
    properties,
    inheritedChain,
    isComplex,
    fontSize: Number(size) / HALF_POINTS_PER_POINT || undefined,
    wrappers: [],
    translatedPropertyCache: new Map(),
  };
}

/** A long document has many runs and few formats, so equal runs share one `WordFormat`. */
export class RunFormatCache {
  private readonly formats = new Map<string, WordFormat>();

  constructor(private readonly styles: WordStyles) {}

  getFormat(run: XmlElement, paragraphStyleId: string | undefined): WordFormat {
    const emptyRun = createElement('w:r', run.attributes, getChildren(run, 'w:rPr'));
    const key = `${paragraphStyleId} ${getElementKey(emptyRun)}`;
    const format = this.formats.get(key) ?? readRunFormat(run, paragraphStyleId, this.styles);
    this.formats.set(key, format);
    return format;
  }
}

export function addWrappers(format: WordFormat, wrappers: Wrapper[]): WordFormat {
  if (wrappers.length === 0) return format;
  const linkUrl = wrappers.find((wrapper) => wrapper.linkUrl !== undefined)?.linkUrl;
  const key = `${format.key}@${wrappers.map(({ id }) => id).join()}`;
  return { ...format, key, wrappers, isEnclosed: true, style: { ...format.style, linkUrl } };
}

/** Carries bold, italic and size over when text moves into or out of a complex script. */
export function copyPairedProperties(
  properties: XmlElement,
  format: WordFormat,
  isComplex: boolean,
): void {
  const chain = [properties, ...format.inheritedChain];
  for (const name in COMPLEX_PROPERTY_NAMES) {
    const source = findProperty(chain, getPairedName(name, format.isComplex));
    const targetName = getPairedName(name, isComplex);
    if (source) {
      setChild(properties, createValue(targetName, source.attributes['w:val']), RUN_PROPERTY_ORDER);
    } else if (name !== 'w:sz') {
      const isInherited = isSwitchedOn(findProperty(format.inheritedChain, targetName));
      setSwitch(properties, targetName, RUN_PROPERTY_ORDER, { isOn: false, isInherited });
    }
  }
}

function setScriptFont(properties: XmlElement, format: WordFormat, language: LanguageCode): void {
  const font = chooseScriptFont(language, getRunFont(format));
  const fonts = ensureChild(properties, 'w:rFonts', RUN_PROPERTY_ORDER).attributes;
  // A theme font would override the named one.
  if (getOfficeLanguage(language).scriptGroup === 'complex') {
    Object.assign(fonts, { 'w:cs': font, 'w:cstheme': undefined });
  } else {
    Object.assign(fonts, { 'w:eastAsia': font, 'w:eastAsiaTheme': undefined });
  }
}

function createTranslatedProperties(
  format: WordFormat,
  { isRtl, isIndicOrThai }: { isRtl: boolean; isIndicOrThai: boolean },
  language: LanguageCode,
): XmlElement {
  const properties = cloneElement(format.properties ?? createElement('w:rPr'));
  const { tag, scriptGroup } = getOfficeLanguage(language);
  const isComplex = isRtl || isIndicOrThai;

  // LibreOffice writes some properties out of order, which would misplace the new ones.
  sortChildren(properties, RUN_PROPERTY_ORDER);
  // These squeeze or stretch text of the source's length.
  removeChildren(properties, 'w:fitText', 'w:eastAsianLayout');
  for (const name of ['w:rtl', 'w:cs']) {
    const isOn = name === 'w:rtl' ? isRtl : isIndicOrThai;
    const isInherited = isSwitchedOn(findProperty(format.inheritedChain, name));
    setSwitch(properties, name, RUN_PROPERTY_ORDER, { isOn, isInherited });
  }
  if (format.isComplex && !isComplex) copyPairedProperties(properties, format, false);
  // LibreOffice also draws the digits of a right-to-left document with the complex properties.
  if (!format.isComplex && (isComplex || scriptGroup === 'complex'))
    copyPairedProperties(properties, format, true);

  // The hint makes Word draw quotation marks, Greek and Cyrillic with the source script's font.
  delete findChild(properties, 'w:rFonts')?.attributes['w:hint'];
  const needsFont = scriptGroup === 'complex' ? isComplex : scriptGroup === 'eastAsian';
  if (needsFont) setScriptFont(properties, format, language);

  ensureChild(properties, 'w:lang', RUN_PROPERTY_ORDER).attributes[
    LANGUAGE_ATTRIBUTES[scriptGroup]
  ] = tag;
  return properties;
}

/**
 * Returns the `w:rPr` for `text` in `language` with the appearance of `format`. Runs share the element, so
 * a caller must clone it before an edit.
 */
export function getTranslatedProperties(
  format: WordFormat,
  { text, direction }: { text: string; direction: Direction },
  language: LanguageCode,
): XmlElement {
  const isRtl = direction === 'rtl';
  const isIndicOrThai =
    !isRtl &&
    getOfficeLanguage(language).scriptGroup === 'complex' &&
    detectScript(text) === LANGUAGES[language].script;
  const key = `${language} ${isRtl} ${isIndicOrThai}`;
  const properties =
    format.translatedPropertyCache.get(key) ??
    createTranslatedProperties(format, { isRtl, isIndicOrThai }, language);
  format.translatedPropertyCache.set(key, properties);
  return properties;
}
