import { AppError } from './errors';
import { convertToWesternDigits } from './search';

/** Includes the Arabic comma and semicolon, and the ideographic comma. */
const SEPARATOR_PATTERN = /[\s,;،؛、]+/;
/** Hyphens and dashes, with the ones that Hebrew, Arabic and Japanese keyboards give. */
const DASH_PATTERN = /\s*[-\u2010-\u2015\u2212\u05be\u0640\u30fc\u301c~]\s*/g;
const RANGE_PATTERN = /^(\d+)(?:-(\d*))?$/;

function listIndexes(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

function parseRange(range: string, pageCount: number): number[] {
  const [, firstDigits, lastDigits = firstDigits] = RANGE_PATTERN.exec(range) ?? [];
  const numbers = [Number(firstDigits), lastDigits === '' ? pageCount : Number(lastDigits)];
  if (!numbers.every((number) => number >= 1 && number <= pageCount)) {
    throw new AppError('invalid_page_range', `range="${range}" is not within 1-${pageCount}`);
  }
  // In right-to-left text, "1-3" is displayed as "3-1", and people type it either way.
  return listIndexes(Math.min(...numbers) - 1, Math.max(...numbers));
}

/**
 * Returns the page indexes of each range in `text`, such as "1-3, 5, 8-", in any digit script.
 * Throws `invalid_page_range`.
 */
export function parsePageRanges(text: string, pageCount: number): number[][] {
  const ranges = convertToWesternDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(DASH_PATTERN, '-')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
  if (ranges.length === 0) throw new AppError('invalid_page_range', 'text holds no range');
  return ranges.map((range) => parseRange(range, pageCount));
}

/** Returns the page indexes of consecutive parts of `partLength` pages; the last may be shorter. */
export function splitEvenly(pageCount: number, partLength: number): number[][] {
  return listIndexes(0, Math.ceil(pageCount / partLength)).map((partIndex) =>
    listIndexes(partIndex * partLength, Math.min(pageCount, (partIndex + 1) * partLength)),
  );
}
