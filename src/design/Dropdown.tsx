import type { ReactElement } from 'react';
import { SelectList } from 'react-native-dropdown-select-list';

import { Icon } from './Icon';
import { createStyles, useTheme } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET } from './tokens';
import { getFontStyle } from './typography';

/** Tall enough for seven options at twice the text size, so that the list never scrolls inside the screen. */
const MAX_LIST_HEIGHT = 520;

interface DropdownProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A short list that opens in place. The library's search is off, because it throws on `(`. */
export function Dropdown<Value extends string>({
  options,
  value,
  onChange,
}: DropdownProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const data = options.map((option) => ({ key: option.value, value: option.label }));
  const selectedOption = data.find(({ key }) => key === value);
  return (
    <SelectList
      data={data}
      defaultOption={selectedOption}
      // The library also reports the default option, when it mounts.
      setSelected={(selected: Value) => selected !== value && onChange(selected)}
      search={false}
      maxHeight={MAX_LIST_HEIGHT}
      arrowicon={<Icon name="down" size={16} color={colors.tertiaryText} />}
      boxStyles={styles.box}
      inputStyles={{
        ...styles.text,
        ...getFontStyle('body', selectedOption?.value ?? '', 'medium'),
      }}
      dropdownStyles={styles.list}
      dropdownItemStyles={styles.option}
      dropdownTextStyles={styles.text}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  list: { marginTop: SPACING.xs, borderRadius: RADIUS.md, borderColor: colors.border },
  option: {
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  text: { ...getFontStyle('body', '', 'medium'), color: colors.text },
}));
