import type { LanguageCode } from '../languages';
import type { Lexicon } from './lexicon';
import {
  getLiteralKey,
  getNumberKey,
  getTimeKey,
  listPartKeys,
  NUMBER_END,
  NUMBER_START,
  WORD_END,
  WORD_START,
  type Finder,
  type FinderContext,
  type Reading,
  type Value,
} from './value';

/** Languages that name the period of the day before the time. */
const PERIOD_FIRST_LANGUAGES: (LanguageCode | null)[] = [
  ...(['zh-Hans', 'zh-Hant', 'ja', 'ko', 'hi', 'ur', 'tr', 'th'] as const),
  null,
];

const HOUR = `${NUMBER_START}(?<hour>\\d{1,2})`;
const HOUR_WORD = "(?:h|uhr|uur|gio|heures?|horas?|o'clock|час(?:а|ов)?|[時时点點시])";
const MINUTE = `(?<minute>\\d{2}|\\d(?=[分분])|[半반])(?:[:.分분] ?(?<second>\\d{2})(?<! \\d\\d(?![秒초])))?`;

/** How many characters beside an hour in words are searched for its period of the day. */
const PERIOD_SEARCH_LENGTH = 32;

function applyDayPeriod(hour: number, period: string, lexicon: Lexicon): number[] {
  return lexicon.dayPeriods.getNumbers(period).map((start) => start + ((hour + 24 - start) % 12));
}

function readTime(match: RegExpExecArray, { lexicon }: FinderContext): Reading | null {
  const { hour: hourText, minute: minuteText = '0', second = '0', period } = match.groups ?? {};
  const hour = Number(hourText);
  const minute = /\d/.test(minuteText) ? Number(minuteText) : 30;
  if (hour > 24 || minute > 59) return null;
  const isTwelveHour = period !== undefined && hour <= 12;
  const hours = isTwelveHour ? applyDayPeriod(hour, period, lexicon) : [hour];
  const keys = hours.map((value) => getTimeKey(value, minute, Number(second)));
  // The Russian "3 дня" is more often three days than an afternoon.
  if (/^\d+ дня$/.test(match[0])) keys.push(getNumberKey(hour));
  // Other words for periods have second meanings too, such as the Arabic م for meters.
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

/** Adds the times that a number in words of `text` can name, as in "three in the afternoon". */
export type HourReader = (word: Value, text: string) => Value;

export function createHourReader(lexicon: Lexicon): HourReader {
  const period = `(${lexicon.dayPeriods.pattern})`;
  const followingPattern = new RegExp(`^(?: ?${HOUR_WORD})? ?${period}${WORD_END}`);
  const precedingPattern = new RegExp(`${WORD_START}${period} ?(?:saat )?$`);
  const isPeriodFirst = PERIOD_FIRST_LANGUAGES.includes(lexicon.language);

  function findPeriod({ start, end }: Value, text: string): string | undefined {
    const before = isPeriodFirst
      ? text.slice(Math.max(0, start - PERIOD_SEARCH_LENGTH), start)
      : '';
    const after = text.slice(end, end + PERIOD_SEARCH_LENGTH);
    return (followingPattern.exec(after) ?? precedingPattern.exec(before))?.[1];
  }

  return (word, text) => {
    const hours = word.possibleHours ?? [];
    const dayPeriod = hours.length > 0 && findPeriod(word, text);
    const timeKeys = hours
      .flatMap((hour) =>
        dayPeriod && hour <= 12 ? applyDayPeriod(hour, dayPeriod, lexicon) : hour,
      )
      .map((hour) => getTimeKey(hour, 0));
    return { ...word, keys: [...word.keys, ...timeKeys] };
  };
}
