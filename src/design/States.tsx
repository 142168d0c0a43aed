import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../domain/errors';
import { getErrorMessage } from '../i18n/errorMessage';
import { Button } from './Button';
import type { Tone } from './colors';
import type { IconName } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

interface EmptyStateProps {
  icon?: IconName;
  tone?: Tone;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons, the main one first. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {icon ? <IconTile icon={icon} tone={tone} size={56} /> : illustration}
      <View style={styles.texts}>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="error"
      tone="error"
      title={t('common.errorTitle')}
      message={getErrorMessage(error)}
    >
      {onRetry && !hasErrorCode(error, 'not_found') && (
        <Button label={t('common.retry')} icon="retry" variant="secondary" onPress={onRetry} />
      )}
    </EmptyState>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={message ?? t('common.loading')} color={colors.accent.base} />
      {message ? (
        <Text variant="caption" color="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** Stands in for the data of a query that is loading or has failed. */
export function QueryFallback({
  query: { error, refetch },
}: {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
}): ReactElement {
  return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  texts: { gap: SPACING.sm, maxWidth: 300 },
  actions: { width: '100%', maxWidth: 320, gap: 10 },
});
