import { getSum } from '../../layout/statistics';

const LUMA_WEIGHTS = [0.299, 0.587, 0.114];
const MAX_TEXT_LUMA = 170;

/** Returns the red, green and blue of `#rrggbb`, each from 0 to 255. */
export function getColorChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => Number.parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns true if `color` has the form `#rrggbb` and a luma of at most `maxLuma`. */
export function isDarkColor(color: string, maxLuma: number): boolean {
  if (!/^#[\da-f]{6}$/i.test(color)) return false;
  const channels = getColorChannels(color);
  return getSum(channels.map((value, index) => value * LUMA_WEIGHTS[index])) <= maxLuma;
}

/** Returns `#rrggbb`, or undefined for a color that is legible only on the file's own fill. */
export function toTextColor(hexDigits = ''): string | undefined {
  const color = `#${hexDigits.toLowerCase()}`;
  return isDarkColor(color, MAX_TEXT_LUMA) ? color : undefined;
}
