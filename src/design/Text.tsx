import { Children, type ReactElement, type ReactNode } from 'react';
import {
  I18nManager,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { getFirstStrongDirection, getUniformDirection, hasRtlLetters } from '../domain/direction';
import type { Direction } from '../domain/languages';
import type { Colors, Tone } from './colors';
import { useTheme } from './theme';
import { getFontStyle, type FontWeight, type TextVariant } from './typography';

type TextColor = 'primary' | 'secondary' | 'tertiary' | 'onAccent' | Tone;
type TextAlignment = 'start' | 'center' | 'end';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: TextColor;
  /** Relative to `direction`. */
  align?: TextAlignment;
  /** For a document's text. The default is the direction of the interface. */
  direction?: Direction;
  /** Selects the font when `children` are nested elements instead of strings. */
  plainText?: string;
}

const MAX_FONT_SCALE = 2;

/** Android takes a paragraph's direction from its first strong character, not from its style. */
export const DIRECTION_MARKS: Record<Direction, string> = { ltr: '\u200e', rtl: '\u200f' };

function getTextColor(colors: Colors, color: TextColor): string {
  switch (color) {
    case 'primary':
      return colors.text;
    case 'secondary':
      return colors.secondaryText;
    case 'tertiary':
      return colors.tertiaryText;
    case 'onAccent':
      return colors.onAccent;
    default:
      return colors[color].text;
  }
}

/** React Native swaps `left` and `right` in a mirrored interface, and has no `start` for text. */
function getTextAlign(align: TextAlignment, direction: Direction): TextStyle['textAlign'] {
  if (align === 'center') return 'center';
  const isOnRight = (align === 'start') === (direction === 'rtl');
  return isOnRight === Boolean(I18nManager.isRTL) ? 'left' : 'right';
}

function joinStrings(children: ReactNode): string {
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

/** True for a right-to-left sentence that starts with a Latin word, such as "PDF" or "Twinleaf". */
function needsRtlMark(text: string, direction: Direction): boolean {
  return direction === 'rtl' && getFirstStrongDirection(text) === 'ltr' && hasRtlLetters(text);
}

export function Text({
  variant = 'body',
  weight,
  color = 'primary',
  align = 'start',
  direction,
  plainText,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const theme = useTheme();
  const text = joinStrings(children);
  // A title in the other script aligns with the interface, but is ordered and cut in its own direction.
  const writingDirection = direction ?? getUniformDirection(text) ?? theme.direction;
  const baseStyle: TextStyle = {
    ...getFontStyle(variant, plainText ?? text, weight),
    color: getTextColor(theme.colors, color),
    textAlign: getTextAlign(align, direction ?? theme.direction),
    writingDirection,
    includeFontPadding: false,
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[baseStyle, style]} {...props}>
      {plainText === undefined && needsRtlMark(text, writingDirection) && DIRECTION_MARKS.rtl}
      {children}
    </NativeText>
  );
}
