import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SCANNER_COLORS } from '../../design/colors';
import { playHaptic } from '../../design/haptics';
import { Icon } from '../../design/Icon';
import type { IconName } from '../../design/icons';
import { Text } from '../../design/Text';
import { SPACING } from '../../design/tokens';
import { Touchable } from '../../design/Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function ActionTile({ icon, onPress, ...props }: ActionTileProps): ReactElement {
  return (
    <Touchable
      {...props}
      style={styles.tile}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <Icon name={icon} size={22} />
      <Text variant="tab" align="center" maxFontSizeMultiplier={1.4}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 62,
    padding: SPACING.xs,
    borderRadius: 14,
    backgroundColor: SCANNER_COLORS.surface,
  },
});
