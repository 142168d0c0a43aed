import { convertBuddhistYear, convertEraYear, ERA_PATTERN } from './calendars';
import { parseCjkNumeral } from './cjkNumerals';
import type { Lexicon } from './lexicon';
import { applySign, SIGN_PATTERN } from './signs';
import {
  getIntegerKey,
  getLiteralKey,
  getNumberKey,
  getSurroundings,
  getTimeKey,
  listPartKeys,
  WORD_END,
  WORD_START,
  type Finder,
  type FinderContext,
  type Reading,
  type Surroundings,
} from './value';

const GROUPED_BY_SPACES = "\\d{1,3}(?:[ ']\\d{3}(?!\\d))+(?:[.,]\\d+)?";
const DIGITS = `(?:${GROUPED_BY_SPACES}|\\d+(?:[.,٫٬]\\d+)*|(?<![^\\s($€£])\\.\\d+)`;

/** 조 also means "article", so it is a unit only before a currency or a further amount. */
const CJK_UNITS =
  '(?:[百千万萬亿億兆백천만억]|조(?= ?(?:원|달러|엔|유로|[\\d,]+[천억])))[百千万萬亿億천만억]?';
const CJK_AMOUNT = `\\d[\\d,.]{0,12} ?${CJK_UNITS}`;

/** Words after which 4.2 is a reference, which must be kept verbatim, and not a decimal. */
const REFERENCE_PATTERN = new RegExp(
  `(?:§|${WORD_START}(?:v|art|para|paragraph|clauses?|sections?|articles?|chapter|version[e]?|` +
    'ziffer|abschnitt|artikel|clausula|seccion|articulo|apartado|articolo|artigo|versao|madde|' +
    'пункт|статья|раздел|версия))\\.? ?$',
);

/** Scale words up to this length, such as the m of 5m, are also units of measure. */
const MAX_AMBIGUOUS_SCALE_LENGTH = 2;

function formatDecimal(integerDigits: string, fractionDigits: string = ''): string {
  const integer = integerDigits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = fractionDigits.replace(/0+$/, '');
  return fraction ? `${integer}.${fraction}` : integer;
}

/** Returns the canonical decimals that `digits` can mean; none for a form such as 4.2.1. */
function parseDecimals(digits: string, lexicon: Lexicon): string[] {
  const ambiguous = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(digits);
  if (ambiguous) {
    const [, integer, separator, rest] = ambiguous;
    return lexicon.decimalSeparators.map((decimalSeparator) =>
      decimalSeparator === separator ? formatDecimal(integer, rest) : integer + rest,
    );
  }
  const grouped = /^([1-9]\d{0,2}([.,٬ '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,٫](\d+))?$/.exec(digits);
  if (grouped) return [formatDecimal(grouped[1], grouped[3])];
  const plain = /^(\d*)(?:[.,٫](\d+))?$/.exec(digits);
  return plain ? [formatDecimal(plain[1], plain[2])] : [];
}

export function scaleDecimal(decimal: string | number, exponent: number): number {
  return Number(`${decimal}e${exponent}`);
}

/** Keys of what else a plain number can be: an hour, 14.30 as a time, or a year in another form. */
function listAlternativeKeys(
  digits: string,
  { before, after }: Surroundings,
  lexicon: Lexicon,
): string[] {
  const century = /(?:^|\D)(19|20)\d\d[-–/]?$/.exec(before)?.[1];
  if (century && digits.length === 2) return [getNumberKey(century + digits)];
  const time = /^([01]?\d|2[0-3])(?:\.([0-5]\d))?$/.exec(digits);
  if (time) {
    // In "2 to 4 PM", the time that an earlier finder has blanked out names the period of both.
    const addedHours = /^\D{1,5}\0/.test(after) ? [0, 12] : [0];
    return addedHours.map((hours) => getTimeKey(Number(time[1]) + hours, Number(time[2] ?? 0)));
  }
  const isThaiYear = lexicon.language === 'th' && /^\d{4}$/.test(digits);
  return isThaiYear ? [getNumberKey(convertBuddhistYear(Number(digits)))] : [];
}

function readUnsignedNumber(digits: string, surroundings: Surroundings, lexicon: Lexicon): Reading {
  const literalKey = getLiteralKey(digits);
  if (/^\d+\.\d+$/.test(digits) && REFERENCE_PATTERN.test(surroundings.before)) {
    return { type: 'number', keys: [literalKey] };
  }
  const valueKeys = /^\d+$/.test(digits)
    ? [getIntegerKey(digits)]
    : parseDecimals(digits, lexicon).map(getNumberKey);
  // "100 200", "01.23.45.67" and, where the comma is no decimal separator, "3,4" may be lists.
  const isCommaList = !lexicon.decimalSeparators.includes(',') && /^[\d,]+,\d+$/.test(digits);
  const mayBeList = valueKeys.length === 0 || isCommaList || /^[\d ]+ \d+$/.test(digits);
  return {
    type: 'number',
    keys: [literalKey, ...valueKeys, ...listAlternativeKeys(digits, surroundings, lexicon)],
    partKeys: mayBeList ? listPartKeys(digits) : undefined,
  };
}

function readNumber(match: RegExpExecArray, { lexicon }: FinderContext): Reading {
  const { digits, scale, rangeScale } = match.groups ?? {};
  const reading = readUnsignedNumber(digits, getSurroundings(match), lexicon);
  const scaleWord = scale ?? rangeScale;
  if (!scaleWord) return applySign(reading, match);

  const scaledKeys = parseDecimals(digits, lexicon).flatMap((decimal) =>
    lexicon.scaleWords
      .getNumbers(scaleWord)
      .map((exponent) => getNumberKey(scaleDecimal(decimal, exponent))),
  );
  const isCertain = scale !== undefined && scale.length > MAX_AMBIGUOUS_SCALE_LENGTH;
  const keys = isCertain ? scaledKeys : [...reading.keys, ...scaledKeys];
  return applySign({ ...reading, keys }, match);
}

function readCjkAmount(match: RegExpExecArray): Reading {
  const amount = match.groups?.digits ?? '';
  // 千米 is a kilometer, 兆 a megabyte, and 만 the Korean for "only".
  const isUncertain = /^[\d,.]+ ?[千百兆만]$/.test(amount);
  const partKeys = isUncertain ? [getNumberKey(Number(amount.replace(/[^\d.]/g, '')))] : undefined;
  const keys = [getNumberKey(parseCjkNumeral(amount))];
  return applySign({ type: 'number', keys, partKeys }, match);
}

function readEraYear([, era, year]: RegExpExecArray): Reading {
  const keys = [convertEraYear(era, Number(year)), year].map(getNumberKey);
  return { type: 'number', keys };
}

/** Persian writes a decimal separator as a slash. */
function readPersianDecimal([text, integer, fraction]: RegExpExecArray): Reading {
  const keys = [getNumberKey(formatDecimal(integer, fraction))];
  return { type: 'number', keys, partKeys: listPartKeys(text) };
}

/** Earlier finders take precedence. */
export function createNumberFinders(lexicon: Lexicon): Finder[] {
  const { pattern: scaleWords } = lexicon.scaleWords;
  // Long scale words take case endings: миллионами, milyondur.
  const scale = `(?<scale>${scaleWords})(?:(?<=[^\\s\\d]{5})[a-zа-яا]{1,4})?${WORD_END}`;
  // In "5 to 10 million", the scale word applies to both numbers.
  const rangeScale = `(?=[^\\d.,;]{1,6}\\d[\\d.,]{0,8} ?(?<rangeScale>${scaleWords})${WORD_END})`;
  const cjkAmount = `(?:${CJK_AMOUNT}(?: ?(?=${CJK_AMOUNT}))?){1,4}(?:(?:(?:(?<=만) )?\\d,?\\d{3}|\\d{1,3})(?!\\d))?`;
  const sources: [string, Finder['read']][] = [
    [`(${ERA_PATTERN}) ?(\\d{1,3})(?= ?年)`, readEraYear],
    [`${SIGN_PATTERN}(?<![\\d,.])(?<digits>${cjkAmount})`, readCjkAmount],
    [`${SIGN_PATTERN}(?<digits>${DIGITS})(?: ?${scale}|${rangeScale}|)`, readNumber],
  ];
  if (lexicon.language === 'fa') {
    sources.unshift(['(?<![\\d/.,٬])(\\d{1,3})/(\\d{1,2})(?![\\d/])', readPersianDecimal]);
  }
  return sources.map(([source, read]) => ({ pattern: new RegExp(source, 'g'), read }));
}
