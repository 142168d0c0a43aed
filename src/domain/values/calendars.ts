import type { DateFields } from './value';

const BUDDHIST_ERA_OFFSET_YEARS = 543;
const MILLISECONDS_PER_DAY = 86_400_000;

/** The Gregorian year before the first year of each Japanese and Taiwanese era. */
const ERA_BASE_YEARS: Record<string, number> = {
  令和: 2018,
  平成: 1988,
  昭和: 1925,
  民國: 1911,
  民国: 1911,
};

export const ERA_PATTERN = Object.keys(ERA_BASE_YEARS).join('|');

export function convertEraYear(era: string, year: number): number {
  return ERA_BASE_YEARS[era] + year;
}

/** Converts a year that is plausible only in the Thai Buddhist era; returns others unchanged. */
export function convertBuddhistYear(year: number): number {
  return year >= 2400 && year < 2700 ? year - BUDDHIST_ERA_OFFSET_YEARS : year;
}

export function isPersianYear(year: number): boolean {
  return year >= 1200 && year < 1500;
}

/** Counts days in the 33-year cycle of the Solar Hijri calendar, from an arbitrary epoch. */
function countPersianDays(year: number, month: number, day: number): number {
  const leapDayCount = Math.floor((8 * year + 21) / 33);
  const daysBeforeMonth = (month - 1) * 30 + Math.min(month - 1, 6);
  return 365 * year + leapDayCount + daysBeforeMonth + day;
}

export function convertPersianDate(year: number, month: number, day: number): DateFields {
  // 1 Farvardin 1403 was 20 March 2024.
  const dayCount = countPersianDays(year, month, day) - countPersianDays(1403, 1, 1);
  const date = new Date(Date.UTC(2024, 2, 20) + dayCount * MILLISECONDS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}
