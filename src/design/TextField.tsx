import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getFirstStrongDirection } from '../domain/direction';
import type { Direction } from '../domain/languages';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { getFontStyle } from './typography';

interface PlainInputProps extends TextInputProps {
  /** What a screen reader announces. */
  label: string;
  value: string;
  /** The default follows the typed text. */
  direction?: Direction;
  ref?: Ref<TextInput>;
}

/** A text input with the app's font, colors and direction, and no box. */
export function PlainInput({ label, direction, style, ...props }: PlainInputProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const writingDirection = direction ?? getFirstStrongDirection(props.value) ?? theme.direction;
  const { lineHeight, ...fontStyle } = getFontStyle(
    'body',
    props.value || (props.placeholder ?? ''),
  );
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={theme.colors.tertiaryText}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      style={[
        styles.plainInput,
        fontStyle,
        // A line height shifts the text of a single-line input on iOS.
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        // Unlike Text, TextInput does not swap left and right in a mirrored interface.
        { writingDirection, textAlign: writingDirection === 'rtl' ? 'right' : 'left' },
        style,
      ]}
      {...props}
    />
  );
}

interface TextFieldProps extends PlainInputProps {
  hint?: string;
  error?: string;
}

export function TextField({
  hint,
  error,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="badge" weight="semibold" color="secondary">
        {props.label}
      </Text>
      <PlainInput
        {...props}
        style={[
          styles.box,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {note ? (
        <Text
          variant="footnote"
          color={error ? 'error' : 'secondary'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plainInput: {
    color: colors.text,
    padding: 0,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    includeFontPadding: false,
  },
  field: { gap: 6 },
  box: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 104 },
  focused: { borderColor: colors.accent.base },
  invalid: { borderColor: colors.error.base },
}));
