import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { Section } from '../../../design/Section';
import { Sheet, useActionAfterClose } from '../../../design/Sheet';
import { Text } from '../../../design/Text';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import { getFirstStrongDirection } from '../../../domain/direction';
import type { StoredPair } from '../pageView';

interface BlockSheetProps {
  isVisible: boolean;
  documentId: string;
  translationId: string | null;
  pair: StoredPair;
  onClose(): void;
}

/** Shows one block's text and translation, to select, copy or change. */
export function BlockSheet({
  isVisible,
  documentId: id,
  translationId,
  pair: { source, translation },
  onClose,
}: BlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { closeThen, runAction } = useActionAfterClose(onClose);

  function copyText(text: string): void {
    closeThen(() =>
      setStringAsync(text).then(() => showSuccessToast(t('common.copied')), showErrorToast),
    );
  }

  function renderSection(
    title: string,
    text: string,
    edit: { label: string; open(): void } | null,
  ): ReactElement {
    return (
      <Section title={title}>
        <Card style={styles.card}>
          {/* Without isolates, which a selection would copy. */}
          <Text selectable direction={getFirstStrongDirection(text) ?? 'ltr'}>
            {text}
          </Text>
          <View style={styles.actions}>
            <Button
              label={t('common.copy')}
              icon="copy"
              variant="tinted"
              size="small"
              onPress={() => copyText(text)}
            />
            {edit && (
              <Button
                label={edit.label}
                icon="edit"
                variant="tinted"
                size="small"
                onPress={() => closeThen(edit.open)}
              />
            )}
          </View>
        </Card>
      </Section>
    );
  }

  const blockId = source.id;
  const correction = {
    label: t('document.correct'),
    open: () => router.navigate({ pathname: '/documents/[id]/correct', params: { id, blockId } }),
  };
  const review = {
    label: t('common.edit'),
    open: () =>
      router.navigate({
        pathname: '/documents/[id]/review',
        params: { id, translationId, blockId },
      }),
  };
  return (
    <Sheet
      isVisible={isVisible}
      title={t('document.blockTitle')}
      onClose={onClose}
      onClosed={runAction}
    >
      {renderSection(
        t('common.original'),
        source.text,
        source.ocrSource === 'native' ? null : correction,
      )}
      {translation && renderSection(t('common.translated'), translation.text, review)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
