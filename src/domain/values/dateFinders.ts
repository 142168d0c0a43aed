import {
  convertBuddhistYear,
  convertEraYear,
  convertPersianDate,
  ERA_PATTERN,
  isPersianYear,
} from './calendars';
import { parseCjkNumeral } from './cjkNumerals';
import { followsReferenceWord } from './clauseNumbers';
import type { FieldOrder, Lexicon } from './lexicon';
import {
  getLiteralKey,
  getNumberKey,
  getSurroundings,
  getTimeKey,
  listPartKeys,
  NUMBER_END,
  NUMBER_START,
  WORD_END,
  WORD_START,
  type DateFields,
  type Finder,
  type FinderContext,
  type Reading,
} from './value';

const ORDINAL_SUFFIX = '(?:st|nd|rd|th|er|\\.?[o°]|e|ste|de|ησ?|ام|م|-[а-я]{1,2}|\\.)?';
const DAY = `${NUMBER_START}(?<day>\\d{1,2})${ORDINAL_SUFFIX}`;
const BEFORE_MONTH =
  '[\\s/-]{0,2}(?:(?:day )?of |de |di |del mes de |من (?:شهر )?|שנת |เดือน ?)?[בל]?-?';
const BEFORE_YEAR =
  "[.']?,?[\\s/-]{0,2}(?:(?:of|del?|του|nam|tahun|(?:من )?(?:عام|سنة)|سال|שנת|ปี|[พค]\\.ศ\\.) ?)?";
const YEAR = `(?<year>\\d{4})${NUMBER_END}`;
const SMALL_CJK_NUMERAL = '\\d{1,2}|[一二三四五六七八九十]{1,3}';

/** Month names that are also common English words. */
const ENGLISH_HOMOGRAPHS = ['may', 'march', 'august'];

export function getDateKey({ year, month, day }: DateFields): string {
  return `date:${year}-${month}-${day}`;
}

function expandYear(year: number | undefined, lexicon: Lexicon): (number | undefined)[] {
  if (year === undefined) return [undefined];
  if (year >= 100) return [convertBuddhistYear(year)];
  const buddhistYears = lexicon.language === 'th' ? [convertBuddhistYear(2500 + year)] : [];
  return [2000 + year, 1900 + year, ...buddhistYears];
}

function createDateReading(writtenDates: DateFields[], lexicon: Lexicon): Reading {
  const dates = writtenDates.flatMap((date) =>
    expandYear(date.year, lexicon).map((year) => ({ ...date, year })),
  );
  return { type: 'date', keys: dates.map(getDateKey), dates };
}

function parseField(text: string | undefined): number | undefined {
  return text === undefined ? undefined : parseCjkNumeral(text);
}

function orderFields(fields: number[], order: FieldOrder): Required<DateFields> {
  return {
    year: fields[order.indexOf('y')],
    month: fields[order.indexOf('m')],
    day: fields[order.indexOf('d')],
  };
}

function isValidDate({ month, day }: Required<DateFields>): boolean {
  return month >= 1 && month <= 12 && day >= 1 && day <= 31;
}

/** Prefers the orders of the language, and falls back to any order that gives a valid date. */
function interpretNumericDate(fields: string[], lexicon: Lexicon): Required<DateFields>[] {
  const numbers = fields.map(Number);
  if (fields[0].length === 4) return [orderFields(numbers, 'ymd')];
  const orders: FieldOrder[] = fields[2].length === 4 ? ['dmy', 'mdy'] : ['dmy', 'mdy', 'ymd'];
  const listValidDates = (candidates: FieldOrder[]): Required<DateFields>[] =>
    candidates.map((order) => orderFields(numbers, order)).filter(isValidDate);
  const localDates = listValidDates(orders.filter((order) => lexicon.fieldOrders.includes(order)));
  return localDates.length > 0 ? localDates : listValidDates(orders);
}

function readNumericDate(match: RegExpExecArray, { lexicon }: FinderContext): Reading | null {
  const [text, first, separator, second, third] = match;
  const hasFullYear = first.length === 4 || third.length === 4;
  const isDateShaped = first.length === 4 ? third.length <= 2 : third.length >= 2;
  // Clause numbers such as 4.2.10 have no padded field; Korean dates have spaces.
  const isClauseNumber = separator === '.' && second.length === 1 && !text.includes(' ');

  const isShortKoreanDate = lexicon.language === 'ko' && text.includes(' ');
  if (!isDateShaped && !isShortKoreanDate) return null;

  const dates = interpretNumericDate([first, second, third], lexicon);
  if (!hasFullYear && dates.length === 0) return null;
  const persianDates = dates
    .filter(({ year }) => isPersianYear(year))
    .map(({ year, month, day }) => convertPersianDate(year, month, day));
  const reading = createDateReading([...dates, ...persianDates], lexicon);
  const isYearFirst = first.length === 4 || (!hasFullYear && lexicon.fieldOrders[0] === 'ymd');
  const isAmbiguous = !isYearFirst && Number(first) <= 12 && Number(second) <= 12;
  return {
    ...reading,
    type: !hasFullYear && isClauseNumber ? 'number' : 'date',
    keys: [getLiteralKey(text), ...reading.keys],
    ambiguousFields: isAmbiguous ? `${Number(first)}/${Number(second)}` : undefined,
    partKeys: hasFullYear ? undefined : listPartKeys(text),
  };
}

function readCjkDate({ groups = {} }: RegExpExecArray, { lexicon }: FinderContext): Reading | null {
  const month = parseField(groups.month);
  const day = parseField(groups.day);
  if (!day && (!month || month > 12)) return null;
  const year = groups.year === '元' ? 1 : parseField(groups.year);
  const fullYear = groups.era && year ? convertEraYear(groups.era, year) : year;
  return createDateReading([{ year: fullYear, month, day }], lexicon);
}

/** Reads 12 tháng 3 năm 2024. Without a day or a year, `3 tháng` is a duration and has no match. */
function readVietnameseDate(match: RegExpExecArray, { lexicon }: FinderContext): Reading | null {
  const [day, month, year] = match.slice(1).map(parseField);
  if (!month || month > 12) return null;
  const reading = createDateReading([{ year, month, day }], lexicon);
  return day && year ? reading : { ...reading, partKeys: listPartKeys(match[0]) };
}

export function isCertainMonthName(name: string, offset: number, context: FinderContext): boolean {
  if (context.lexicon.monthNames.getNumbers(name).length === 0) return false;
  return !ENGLISH_HOMOGRAPHS.includes(name) || context.isUpperCaseAt(offset);
}

function readNamedDate(match: RegExpExecArray, context: FinderContext): Reading | null {
  const { month: monthName, ...fields } = match.groups ?? {};
  const day = parseField(fields.day);
  const year = parseField(fields.year);
  const months = context.lexicon.anyMonthNames.getNumbers(monthName);
  const dates = months.map((month) => ({ year, month, day }));
  const reading = createDateReading(dates, context.lexicon);
  if (day !== undefined && year !== undefined) return reading;
  if (day !== undefined && day > 31) return null;
  const monthOffset = match.index + match[0].indexOf(monthName);
  if (isCertainMonthName(monthName, monthOffset, context)) return reading;
  if (ENGLISH_HOMOGRAPHS.includes(monthName) && !context.isUpperCaseAt(monthOffset)) return null;
  return { ...reading, partKeys: listPartKeys(match[0]) };
}

function readPersianDate(match: RegExpExecArray, { lexicon }: FinderContext): Reading | null {
  const { day, month: monthName, year } = match.groups ?? {};
  if (!isPersianYear(Number(year))) return null;
  const [month] = lexicon.persianMonthNames.getNumbers(monthName);
  const date = convertPersianDate(Number(year), month, Number(day));
  return { ...createDateReading([date], lexicon), partKeys: listPartKeys(match[0]) };
}

/** Reads 03/2024 and 2024-03, which may also be a reference number. */
function readNumericMonth(match: RegExpExecArray, { lexicon }: FinderContext): Reading {
  const [month, year] = match[0]
    .split(/\D/)
    .map(Number)
    .sort((first, second) => first - second);
  const reading = createDateReading([{ year, month }], lexicon);
  return { ...reading, partKeys: listPartKeys(match[0]) };
}

/** Reads the German 15.03., which at the end of a sentence may also be a time or a decimal. */
function readDayAndMonth(match: RegExpExecArray, { lexicon }: FinderContext): Reading | null {
  const [day, month] = match.slice(1).map(Number);
  if (lexicon.decimalSeparators[0] !== ',' || !isValidDate({ year: 0, month, day })) return null;
  if (followsReferenceWord(getSurroundings(match))) return null;
  const reading = createDateReading([{ month, day }], lexicon);
  const otherKeys = [
    getLiteralKey(match[0]),
    getTimeKey(day, month),
    getNumberKey(Number(match[0])),
  ];
  return { ...reading, keys: [...reading.keys, ...otherKeys], partKeys: listPartKeys(match[0]) };
}

/** Earlier finders take precedence. */
export function createDateFinders(lexicon: Lexicon): Finder[] {
  // Arabic often gives two names: آذار/مارس.
  const names = lexicon.anyMonthNames.pattern;
  const month = `(?<month>${names})${WORD_END}(?: ?[/(] ?${names}\\)?)?`;
  const persianMonth = `(?<month>${lexicon.persianMonthNames.pattern})(?: ?ماه)?`;
  const cjkYear = `(?<era>${ERA_PATTERN})?(?<year>\\d{1,4}|[〇零一二三四五六七八九十]{1,4}|元) ?[年년] ?`;
  const cjkDay = ` ?(?<day>${SMALL_CJK_NUMERAL}) ?[日号號일]`;
  const paddedMonth = '(?:0[1-9]|1[0-2])';
  const fullYear = '(?:19|20)\\d\\d';
  const sources: [string, Finder['read']][] = [
    [
      `(?<!\\d[./-]?)(\\d{4}|\\d{1,2})([./-]) ?(\\d{1,2})\\2 ?(\\d{1,5})(?!\\2?\\d)`,
      readNumericDate,
    ],
    [`(?<!\\d)(?:${cjkYear})?(?<month>${SMALL_CJK_NUMERAL}) ?[月월](?:${cjkDay})?`, readCjkDate],
    [
      `(?:${NUMBER_START}(\\d{1,2}) )?th(?:an)?g (\\d{1,2})(?!\\d)(?:${BEFORE_YEAR}(\\d{4})(?!\\d))?`,
      readVietnameseDate,
    ],
    [`${DAY} ?${persianMonth}${BEFORE_YEAR}${YEAR}`, readPersianDate],
    [`${YEAR} ${persianMonth} ${DAY}`, readPersianDate],
    [`${DAY}${BEFORE_MONTH}${month}${BEFORE_YEAR}${YEAR}`, readNamedDate],
    [`${DAY}[/-]${month}[/-](?<year>\\d{2})${NUMBER_END}`, readNamedDate],
    [`${WORD_START}${month}\\.? (?:the )?${DAY}(?!\\d)${BEFORE_YEAR}${YEAR}`, readNamedDate],
    [`${DAY}${BEFORE_MONTH}${month}`, readNamedDate],
    [`${WORD_START}${month}${BEFORE_YEAR}${YEAR}`, readNamedDate],
    [`${WORD_START}${month}\\.? (?:the )?${DAY}${NUMBER_END}(?<!\\.)`, readNamedDate],
    [
      `(?<![\\w./-])(?:${paddedMonth}[./]${fullYear}|${fullYear}[/-]${paddedMonth})(?![./-]?\\d)`,
      readNumericMonth,
    ],
    [`${NUMBER_START}(\\d{1,2})\\.(0\\d|(?<=\\d\\d\\.)1\\d)(?=\\.(?!\\d))`, readDayAndMonth],
  ];
  return sources.map(([source, read]) => ({ pattern: new RegExp(source, 'g'), read }));
}
