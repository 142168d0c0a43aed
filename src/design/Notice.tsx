import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './colors';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'info',
  neutral: 'info',
  success: 'checkCircle',
  warning: 'warning',
  error: 'error',
};

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Small buttons. */
  children?: ReactNode;
}

export function Notice({ tone, icon, title, message, children }: NoticeProps): ReactElement {
  const { tint, text } = useTheme().colors[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={text} weight="fill" />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADIUS.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
