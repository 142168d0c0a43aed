import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Sheet, useActionAfterClose } from './Sheet';
import { Text } from './Text';
import { SPACING } from './tokens';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeThen, runAction } = useActionAfterClose(sheet.onClose);
  return (
    <Sheet
      {...sheet}
      onClosed={runAction}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeThen(onConfirm)}
          />
          <Button label={t('common.cancel')} variant="secondary" onPress={sheet.onClose} />
        </>
      }
    >
      <Text color="secondary" style={styles.message}>
        {message}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
