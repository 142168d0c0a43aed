import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ToolbarButton, type ToolbarButtonProps } from '../../../design/ToolbarButton';
import { canShiftItems, shiftItems, type Identified, type MoveStep } from '../arrangement';
import type { Arrangement } from '../hooks/useArrangement';

interface SelectionToolbarProps<Item> {
  arrangement: Arrangement<Item>;
  /** Shown between the buttons that move and the one that deletes. */
  actions?: ToolbarButtonProps[];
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

  function createMoveAction(step: MoveStep): ToolbarButtonProps {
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

  const deleteAction: ToolbarButtonProps = {
    icon: 'delete',
    label: t('common.delete'),
    tone: 'error',
    disabled: !canDeleteAll && selectedIds.size === items.length,
    onPress: () => changeItems((current) => current.filter(({ id }) => !selectedIds.has(id))),
  };
  return (
    <View style={styles.toolbar}>
      {[createMoveAction(-1), createMoveAction(1), ...actions, deleteAction].map((action) => (
        <ToolbarButton
          key={action.label}
          tone="accent"
          {...action}
          disabled={action.disabled || selectedIds.size === 0}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});
