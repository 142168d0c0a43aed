import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './tokens';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text variant="overline" color="secondary" role="heading" style={styles.title}>
      {children}
    </Text>
  );
}

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {children}
      {footer ? (
        <Text variant="footnote" color="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { textTransform: 'uppercase', paddingHorizontal: SPACING.xs },
  footer: { paddingHorizontal: SPACING.xs },
});
