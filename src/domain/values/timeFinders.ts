import type { LanguageCode } from '../languages';
import type { Lexicon } from './lexicon';
import {
  getLiteralKey,
  getTimeKey,
  listPartKeys,
  NUMBER_END,
  NUMBER_START,
  WORD_END,
  WORD_START,
  type Finder,
  type FinderContext,
  type Reading,
} from './value';

/** Languages that name the period of the day before the time. */
const PERIOD_FIRST_LANGUAGES: (LanguageCode | null)[] = [
  ...(['zh-Hans', 'zh-Hant', 'ja', 'ko', 'hi', 'ur', 'tr', 'th'] as const),
  null,
];

const HOUR = `${NUMBER_START}(?<hour>\\d{1,2})`;
const HOUR_WORD = "(?:h|uhr|uur|gio|heures?|horas?|o'clock|час(?:а|ов)?|[時时点點시])";
const MINUTE = `(?<minute>\\d{2}|\\d(?=[分분])|[半반])(?:[:.分분] ?(?<second>\\d{2})(?<! \\d\\d(?![秒초])))?`;

function readTime(match: RegExpExecArray, { lexicon }: FinderContext): Reading | null {
  const { hour: hourText, minute: minuteText = '0', second = '0', period } = match.groups ?? {};
  const hour = Number(hourText);
  const minute = /\d/.test(minuteText) ? Number(minuteText) : 30;
  if (hour > 24 || minute > 59) return null;
  const isTwelveHour = period !== undefined && hour <= 12;
  const hours = isTwelveHour
    ? lexicon.dayPeriods.getNumbers(period).map((start) => start + ((hour + 24 - start) % 12))
    : [hour];
  const keys = hours.map((value) => getTimeKey(value, minute, Number(second)));
  // Words for periods have other meanings: "3 дня" is also three days.
  const isCertain = isTwelveHour && /^[ap]\.? ?m/.test(period);
  const digits = /\d(?:[\d.:]*\d)?/.exec(match[0])?.[0] ?? '';
  const decimalKeys = digits.includes('.') ? [getLiteralKey(digits)] : null;
  return {
    type: 'number',
    keys,
    partKeys: isCertain ? undefined : (decimalKeys ?? listPartKeys(match[0])),
  };
}

/** An hour without minutes or a period, as in 14 Uhr, is read as a number that can be a time. */
export function createTimeFinders(lexicon: Lexicon): Finder[] {
  const period = `(?<period>${lexicon.dayPeriods.pattern})`;
  const minutes = `(?:[:.]| ?${HOUR_WORD} ?)${MINUTE}`;
  const sources = [
    `${HOUR}(?:${minutes})?(?: ?${HOUR_WORD})? ?${period}${WORD_END}`,
    `${HOUR}(?::| ?${HOUR_WORD} ?)${MINUTE}${NUMBER_END}`,
  ];
  if (PERIOD_FIRST_LANGUAGES.includes(lexicon.language)) {
    sources.unshift(`${WORD_START}${period} ?(?:saat )?${HOUR}(?:${minutes})?${NUMBER_END}`);
  }
  return sources.map((source) => ({ pattern: new RegExp(source, 'g'), read: readTime }));
}
