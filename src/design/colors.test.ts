import { describe, expect, it } from 'vitest';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

const MIN_CONTRAST = 4.5;
const TONES = ['accent', 'success', 'warning', 'error', 'neutral'] as const;

/** The relative luminance of WCAG 2. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first) + 0.05, getLuminance(second) + 0.05];
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  it.each(['screen', 'card', 'input'] as const)('has legible text on the %s fill', (fill) => {
    const textColors = [
      colors.text,
      colors.secondaryText,
      colors.tertiaryText,
      ...TONES.map((tone) => colors[tone].text),
    ];

    expect(textColors.filter((color) => getContrast(color, colors[fill]) < MIN_CONTRAST)).toEqual(
      [],
    );
  });

  it.each(TONES)('has legible %s text on its tint', (tone) => {
    expect(getContrast(colors[tone].text, colors[tone].tint)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });

  it('has a legible label on the main button', () => {
    expect(getContrast(colors.onAccent, colors.accent.base)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});
