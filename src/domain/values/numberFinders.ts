import { convertBuddhistYear, convertEraYear, ERA_PATTERN } from './calendars';
import { parseCjkNumeral } from './cjkNumerals';
import { followsReferenceWord, isLeadingClauseNumber } from './clauseNumbers';
import { canAppend, formatDecimal, parseDecimals, scaleDecimal } from './decimals';
import type { Lexicon } from './lexicon';
import { applySign, SIGN_PATTERN } from './signs';
import { addSubunitKeys } from './subunits';
import {
  getIntegerKey,
  getLiteralKey,
  getNumberKey,
  getSurroundings,
  getTimeKey,
  listPartKeys,
  NUMBER_START,
  WORD_END,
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

/** Scale words up to this length, such as the m of 5m, are also units of measure. */
const MAX_AMBIGUOUS_SCALE_LENGTH = 2;

/** Keys of what else a plain number can be: an hour, 14.30 as a time, or a year in another form. */
function listAlternativeKeys(
  digits: string,
  { before, after }: Surroundings,
  lexicon: Lexicon,
): string[] {
  const century = /(?:^|\D)(19|20)\d\d[-–/]?$/.exec(before)?.[1];
  if (century && digits.length === 2) return [getNumberKey(century + digits)];
  const isDecade = /^(?:19|20)[1-9]0$/.test(digits) && /^(?:'?s|er|年代|년대)/.test(after);
  if (isDecade) return [getNumberKey(digits.slice(2))];
  const time = /^([01]?\d|2[0-3])(?:[.,]([0-5]\d))?$/.exec(digits);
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
  if (/^\d+\.\d+$/.test(digits) && followsReferenceWord(surroundings)) {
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

/** Vietnamese names Monday to Saturday `thứ 2` to `thứ 7`, which are also ordinals. */
function mayBeWeekday(match: RegExpExecArray, context: FinderContext): boolean {
  if (context.lexicon.language !== 'vi' || !/^[2-7]$/.test(match[0])) return false;
  return /thứ $/i.test(context.getOriginalBefore(match.index).normalize('NFC'));
}

function readNumber(match: RegExpExecArray, context: FinderContext): Reading {
  const { lexicon } = context;
  const { digits, scale, rangeScale } = match.groups ?? {};
  const surroundings = getSurroundings(match);
  const reading = readUnsignedNumber(digits, surroundings, lexicon);
  if (mayBeWeekday(match, context)) return { ...reading, isOptional: true };
  if (isLeadingClauseNumber(match, context)) {
    return { ...reading, keys: reading.keys.filter((key) => key !== getNumberKey(Number(digits))) };
  }
  const scaleWord = scale ?? rangeScale;
  if (!scaleWord) return applySign(addSubunitKeys(reading, digits, surroundings), match);

  const scaledKeys = parseDecimals(digits, lexicon).flatMap((decimal) =>
    lexicon.scaleWords
      .getNumbers(scaleWord)
      .map((exponent) => getNumberKey(scaleDecimal(decimal, exponent))),
  );
  const isCertain = scale !== undefined && scale.length > MAX_AMBIGUOUS_SCALE_LENGTH;
  const keys = isCertain ? scaledKeys : [...reading.keys, ...scaledKeys];
  return applySign({ ...reading, keys }, match);
}

/** Reads 2 milyon 500 bin. */
function readScaledGroups(
  [text]: RegExpExecArray,
  { lexicon: { scaleWords } }: FinderContext,
): Reading | null {
  const amounts = Array.from(
    text.matchAll(new RegExp(`(\\d+) ?(${scaleWords.pattern})`, 'g')),
    ([, digits, scale]) => Number(digits) * 10 ** scaleWords.getNumbers(scale)[0],
  );
  const isDescending = amounts.slice(1).every((amount, index) => canAppend(amounts[index], amount));
  if (!isDescending) return null;
  const total = amounts.reduce((sum, amount) => sum + amount);
  return { type: 'number', keys: [getNumberKey(total)], partKeys: amounts.map(getNumberKey) };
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
  const keys = [
    getNumberKey(formatDecimal(integer, fraction)),
    getLiteralKey(`${integer}.${fraction}`),
  ];
  return { type: 'number', keys, partKeys: listPartKeys(text) };
}

/** Reads 2½, which the other text may write as 2.5 or as 2 1/2. */
function readFraction([text, integer = '0', fraction]: RegExpExecArray): Reading {
  const [numerator, denominator] = fraction.normalize('NFKD').split('⁄').map(Number);
  const keys = [getNumberKey(Number(integer) + numerator / denominator)];
  const partKeys = [...listPartKeys(text), ...[numerator, denominator].map(getNumberKey)];
  return { type: 'number', keys, partKeys };
}

/** 3割 and 3成 are 30 percent. 8折 and 85折 are 80 and 85 percent of a price, or 20 and 15 off. */
function readTenths([, digits, unit]: RegExpExecArray): Reading {
  const percent = /^\d\d$/.test(digits) ? Number(digits) : scaleDecimal(digits, 1);
  const discounts = unit === '折' ? [100 - percent] : [];
  return { type: 'number', keys: [Number(digits), percent, ...discounts].map(getNumberKey) };
}

/** Earlier finders take precedence. */
export function createNumberFinders(lexicon: Lexicon): Finder[] {
  const { pattern: scaleWords } = lexicon.scaleWords;
  // Long scale words take case endings: миллионами, milyondur.
  const scale = `(?<scale>${scaleWords})(?:(?<=[^\\s\\d]{5})[a-zа-яا]{1,4})?${WORD_END}`;
  // In "5 to 10 million", the scale word applies to both numbers.
  const rangeScale = `(?=[^\\d.,;]{1,6}\\d[\\d.,]{0,8} ?(?<rangeScale>${scaleWords})${WORD_END})`;
  const cjkAmount = `(?:${CJK_AMOUNT}(?: ?(?=${CJK_AMOUNT}))?){1,4}(?:(?:(?:(?<=만) )?\\d,?\\d{3}|\\d{1,3})(?!\\d))?`;
  const scaledGroup = `\\d{1,3} ${scaleWords}${WORD_END}`;
  const sources: [string, Finder['read']][] = [
    [`${NUMBER_START}${scaledGroup}(?: (?:[وe] )?${scaledGroup}){1,3}`, readScaledGroups],
    [`${NUMBER_START}(?:(\\d{1,3}) ?)?([¼-¾⅐-⅞])`, readFraction],
    [`${NUMBER_START}(\\d(?:\\.?\\d)?) ?([折割]|成(?![交员員本立]))`, readTenths],
    [`(${ERA_PATTERN}) ?(\\d{1,3})(?= ?年)`, readEraYear],
    [`${SIGN_PATTERN}(?<![\\d,.])(?<digits>${cjkAmount})`, readCjkAmount],
    [`${SIGN_PATTERN}(?<digits>${DIGITS})(?: ?${scale}|${rangeScale}|)`, readNumber],
  ];
  if (lexicon.language === 'fa') {
    sources.unshift(['(?<![\\d/.,٬])(\\d{1,3})/(\\d{1,2})(?![\\d/])', readPersianDecimal]);
  }
  return sources.map(([source, read]) => ({ pattern: new RegExp(source, 'g'), read }));
}
