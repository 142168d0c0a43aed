import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { SPACING } from './tokens';
import { Touchable } from './Touchable';
import { useIsTextLarge } from './useIsTextLarge';

interface ListRowProps {
  title: string;
  description?: string;
  value?: string;
  icon?: IconName;
  onPress?(): void;
  /** Makes the row one of a set of options, with a check mark when true. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Replaces the caret of a row that can be pressed; null shows nothing. */
  trailing?: ReactNode;
}

function RowAccessory({ isSelected, onPress, trailing }: ListRowProps): ReactNode {
  const { colors } = useTheme();
  if (trailing !== undefined) return trailing;
  if (isSelected !== undefined)
    return isSelected && <Icon name="check" weight="bold" size={18} color={colors.accent.text} />;
  return onPress && <Icon name="forward" size={16} color={colors.tertiaryText} />;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, description, value, icon, onPress, isSelected, isDestructive, disabled } = props;
  const styles = useStyles();
  const isValueStacked = useIsTextLarge();
  const content = (
    <>
      {icon && <IconTile icon={icon} size={32} tone={isDestructive ? 'error' : 'accent'} />}
      <View style={styles.texts}>
        <Text weight={isSelected ? 'bold' : 'medium'} color={isDestructive ? 'error' : 'primary'}>
          {title}
        </Text>
        {value && isValueStacked ? <Text color="secondary">{value}</Text> : null}
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {value && !isValueStacked ? (
        <Text color="secondary" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      <RowAccessory {...props} />
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[title, value, description].filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      feedback="dim"
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with hairlines between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  group: { padding: 0 },
  divider: { backgroundColor: colors.border, marginStart: 14 },
}));
