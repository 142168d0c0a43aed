import { findChildGroup, findControl, getChildGroups, getOwnText, type RtfGroup } from './rtfTree';

/** The tables at the start of an RTF file that the text refers to by number. */
export interface RtfHeader {
  defaultFont: number;
  defaultEncoding: string;
  fontEncodings: Map<number, string>;
  /** Fonts whose characters are pictures. */
  symbolFonts: Set<number>;
  /** `#rrggbb`; undefined is the automatic color. */
  colors: (string | undefined)[];
  headingLevelsByStyle: Map<number, number>;
  /** The width between the margins, in twips. */
  textWidth: number;
}

const SYMBOL_CHARSET = 2;
const DEFAULT_CODE_PAGE = 1252;
const MAC_CODE_PAGE = 10000;
const DEFAULT_PAPER_WIDTH_TWIPS = 12240;
const DEFAULT_MARGIN_TWIPS = 1800;

/** By `\fcharset`, from the RTF 1.9.1 specification. */
const CHARSET_CODE_PAGES: Partial<Record<number, number>> = {
  0: 1252,
  77: 10000,
  128: 932,
  129: 949,
  134: 936,
  136: 950,
  161: 1253,
  162: 1254,
  163: 1258,
  177: 1255,
  178: 1256,
  186: 1257,
  204: 1251,
  222: 874,
  238: 1250,
};

const ENCODING_LABELS: Partial<Record<number, string>> = {
  866: 'ibm866',
  874: 'windows-874',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
  10000: 'macintosh',
  65001: 'utf-8',
};

function getEncodingLabel(codePage: number): string {
  const isWindowsCodePage = codePage >= 1250 && codePage <= 1258;
  return ENCODING_LABELS[codePage] ?? `windows-${isWindowsCodePage ? codePage : DEFAULT_CODE_PAGE}`;
}

function readParameter(group: RtfGroup, name: string): number | undefined {
  return findControl(group, name)?.parameter ?? undefined;
}

/** Each font has a group of its own, or all are direct children of the table. */
function readFontCharsets(fontTable: RtfGroup | undefined): Map<number, number> {
  const charsets = new Map<number, number>();
  let font = 0;
  for (const node of fontTable?.children.flatMap((child) =>
    child.type === 'group' ? child.children : [child],
  ) ?? []) {
    if (node.type !== 'control' || node.parameter === null) continue;
    if (node.name === 'f') font = node.parameter;
    if (node.name === 'fcharset') charsets.set(font, node.parameter);
  }
  return charsets;
}

function readColors(colorTable: RtfGroup | undefined): RtfHeader['colors'] {
  const colors: RtfHeader['colors'] = [];
  let channels: Record<string, number> = {};
  for (const node of colorTable?.children ?? []) {
    if (node.type === 'control') channels[node.name] = node.parameter ?? 0;
    if (node.type !== 'text' || !node.source.includes(';')) continue;
    const digits = ['red', 'green', 'blue'].map((name) =>
      (channels[name] & 0xff).toString(16).padStart(2, '0'),
    );
    colors.push('red' in channels ? `#${digits.join('')}` : undefined);
    channels = {};
  }
  return colors;
}

function readHeadingLevels(stylesheet: RtfGroup | undefined): Map<number, number> {
  const levels = new Map<number, number>();
  for (const style of stylesheet ? getChildGroups(stylesheet) : []) {
    const styleNumber = readParameter(style, 's');
    const match = /^(?:heading (\d)|title);/i.exec(getOwnText(style).trim());
    if (match && styleNumber !== undefined) levels.set(styleNumber, Number(match[1] ?? 1));
  }
  return levels;
}

export function readRtfHeader(root: RtfGroup): RtfHeader {
  const fontEncodings = new Map<number, string>();
  const symbolFonts = new Set<number>();
  for (const [font, charset] of readFontCharsets(findChildGroup(root, 'fonttbl'))) {
    const codePage = CHARSET_CODE_PAGES[charset];
    if (codePage) fontEncodings.set(font, getEncodingLabel(codePage));
    if (charset === SYMBOL_CHARSET) symbolFonts.add(font);
  }
  const [leftMargin, rightMargin] = ['margl', 'margr'].map(
    (name) => readParameter(root, name) ?? DEFAULT_MARGIN_TWIPS,
  );
  return {
    defaultFont: readParameter(root, 'deff') ?? 0,
    defaultEncoding: getEncodingLabel(
      readParameter(root, 'ansicpg') ??
        (findControl(root, 'mac') ? MAC_CODE_PAGE : DEFAULT_CODE_PAGE),
    ),
    fontEncodings,
    symbolFonts,
    colors: readColors(findChildGroup(root, 'colortbl')),
    headingLevelsByStyle: readHeadingLevels(findChildGroup(root, 'stylesheet')),
    textWidth:
      (readParameter(root, 'paperw') ?? DEFAULT_PAPER_WIDTH_TWIPS) - leftMargin - rightMargin,
  };
}
