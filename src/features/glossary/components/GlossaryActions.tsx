import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { ActionBar } from '../../../design/Screen';
import { SPACING } from '../../../design/tokens';
import { getErrorMessage } from '../../../i18n/errorMessage';

interface GlossaryActionsProps {
  importing: UseMutationResult<void, Error, void>;
  mainAction: ButtonProps;
}

/** The screen's main action beside Import CSV, below the reason why an import failed. */
export function GlossaryActions({ importing, mainAction }: GlossaryActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionBar>
      {importing.error && <Notice tone="error" message={getErrorMessage(importing.error)} />}
      <View style={styles.row}>
        <Button
          label={t('glossary.importCsv')}
          variant="secondary"
          isLoading={importing.isPending}
          onPress={() => importing.mutate()}
          style={styles.action}
        />
        <Button
          {...mainAction}
          icon="add"
          onPress={() => {
            importing.reset();
            mainAction.onPress();
          }}
          style={styles.action}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
