import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ICONS, MIRRORED_ICONS, type IconName } from './icons';
import { useTheme } from './theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  weight?: 'regular' | 'bold' | 'fill';
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color, weight = 'regular' }: IconProps): ReactElement {
  const { colors, direction } = useTheme();
  const Glyph = ICONS[name];
  const isMirrored = direction === 'rtl' && MIRRORED_ICONS.includes(name);
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={color ?? colors.text} weight={weight} />
    </View>
  );
}
