/** Dates with a month name, which a translation must keep by value. */
import { LANGUAGE_CODES, type LanguageCode } from '../../src/domain/languages';

const MONTH_NAME = String.raw`[\p{L}\p{M}]{3,}`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th|er|\.)?`;

/** Matches "12 March 2024", "12 de marzo de 2024" and "March 12, 2024". */
export const WRITTEN_DATE_SOURCE = String.raw`(?:${DAY} (?:de )?${MONTH_NAME}|${MONTH_NAME} ${DAY}),? (?:de )?\d{4}`;

let monthIndexesByName: Map<string, number> | undefined;

function createDateFormat(language: LanguageCode): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(`${language}-u-ca-gregory-nu-latn`, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
}

function indexMonthNames(): Map<string, number> {
  const indexes = new Map<string, number>();
  for (const format of LANGUAGE_CODES.map(createDateFormat)) {
    for (let monthIndex = 0; monthIndex < 12; monthIndex++) {
      const parts = format.formatToParts(Date.UTC(2000, monthIndex));
      const name = parts.find((part) => part.type === 'month')?.value ?? '';
      indexes.set(name.toLowerCase(), monthIndex);
    }
  }
  return indexes;
}

/** Translates a match of `WRITTEN_DATE_SOURCE`. Returns null if its word is not a month. */
export function translateWrittenDate(text: string, language: LanguageCode): string | null {
  monthIndexesByName ??= indexMonthNames();
  const monthName = text.match(new RegExp(MONTH_NAME, 'u'))?.[0] ?? '';
  const monthIndex = monthIndexesByName.get(monthName.toLowerCase());
  if (monthIndex === undefined) return null;
  const [day, year] = (text.match(/\d+/g) ?? []).map(Number);
  return createDateFormat(language).format(Date.UTC(year, monthIndex, day));
}
