import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from './colors';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { useTheme } from './theme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const { tint, text } = useTheme().colors[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={text} />
    </View>
  );
}
