import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { playHaptic } from '../../../design/haptics';
import { Icon } from '../../../design/Icon';
import type { IconName } from '../../../design/icons';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import { canShiftItems, shiftItems, type Identified, type MoveStep } from '../arrangement';
import type { Arrangement } from '../hooks/useArrangement';

interface ToolbarAction {
  icon: IconName;
  label: string;
  disabled?: boolean;
  isDestructive?: boolean;
  onPress(): void;
}

function ToolbarButton({
  icon,
  label,
  disabled,
  isDestructive,
  onPress,
}: ToolbarAction): ReactElement {
  const { colors } = useTheme();
  const tone = isDestructive ? 'error' : 'accent';
  return (
    <Touchable
      label={label}
      disabled={disabled}
      style={styles.button}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <Icon name={icon} size={22} color={disabled ? colors.secondaryText : colors[tone].text} />
      <Text
        variant="tab"
        color={disabled ? 'secondary' : tone}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface SelectionToolbarProps<Item> {
  arrangement: Arrangement<Item>;
  /** Shown between the buttons that move and the one that deletes. */
  actions?: ToolbarAction[];
  /** A PDF needs at least one page. */
  canDeleteAll?: boolean;
}

/** Acts on the selected items. Its move buttons are the alternative to dragging. */
export function SelectionToolbar<Item extends Identified>({
  arrangement: { items, selectedIds, changeItems },
  actions = [],
  canDeleteAll,
}: SelectionToolbarProps<Item>): ReactElement {
  const { t } = useTranslation();

  function createMoveAction(step: MoveStep): ToolbarAction {
    return {
      icon: step < 0 ? 'back' : 'forward',
      label: t(step < 0 ? 'tools.moveEarlier' : 'tools.moveLater'),
      disabled: !canShiftItems(items, selectedIds, step),
      onPress() {
        const shifted = shiftItems(items, selectedIds, step);
        changeItems(() => shifted);
        const number = shifted.findIndex(({ id }) => selectedIds.has(id)) + 1;
        AccessibilityInfo.announceForAccessibility(
          t('tools.position', { number, total: items.length }),
        );
      },
    };
  }

  const deleteAction: ToolbarAction = {
    icon: 'delete',
    label: t('common.delete'),
    isDestructive: true,
    disabled: !canDeleteAll && selectedIds.size === items.length,
    onPress: () => changeItems((current) => current.filter(({ id }) => !selectedIds.has(id))),
  };
  return (
    <View style={styles.toolbar}>
      {[createMoveAction(-1), createMoveAction(1), ...actions, deleteAction].map((action) => (
        <ToolbarButton
          key={action.label}
          {...action}
          disabled={action.disabled || selectedIds.size === 0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
  button: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', gap: 3 },
});
