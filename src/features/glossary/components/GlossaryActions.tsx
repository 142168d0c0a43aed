import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { ActionBar } from '../../../design/Screen';
import { SPACING } from '../../../design/tokens';
import { getErrorMessage } from '../../../i18n/errorMessage';
import type { GlossaryImport } from '../hooks/useGlossaryImport';
import { ImportSheet } from './ImportSheet';

interface GlossaryActionsProps {
  glossaryImport: GlossaryImport;
  mainAction: ButtonProps;
}

/** The screen's main action beside Import CSV, below the reason why an import failed. */
export function GlossaryActions({
  glossaryImport,
  mainAction,
}: GlossaryActionsProps): ReactElement {
  const { t } = useTranslation();
  const { glossaryId, reading, pendingFiles, removeFirstFile } = glossaryImport;
  return (
    <ActionBar>
      {reading.error && <Notice tone="error" message={getErrorMessage(reading.error)} />}
      <View style={styles.row}>
        <Button
          label={t('glossary.importCsv')}
          variant="secondary"
          isLoading={reading.isPending}
          onPress={() => reading.mutate()}
          style={styles.action}
        />
        <Button
          {...mainAction}
          icon="add"
          onPress={() => {
            reading.reset();
            mainAction.onPress();
          }}
          style={styles.action}
        />
      </View>
      {pendingFiles.length > 0 && (
        <ImportSheet
          key={pendingFiles.length}
          file={pendingFiles[0]}
          glossaryId={glossaryId}
          onClosed={removeFirstFile}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
});
