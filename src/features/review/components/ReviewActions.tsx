import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { ActionBar } from '../../../design/Screen';
import { SPACING } from '../../../design/tokens';
import { useReview } from '../reviewContext';

export function ReviewActions({ getPageIndex }: { getPageIndex(): number }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { translation } = useReview();
  const params = { id: translation.documentId, translationId: translation.id };

  function showPage(): void {
    router.dismissTo({
      pathname: '/documents/[id]',
      params: { ...params, pageIndex: getPageIndex() },
    });
  }

  return (
    <ActionBar>
      <View style={styles.row}>
        <Button
          label={t('review.viewPage')}
          icon="file"
          variant="secondary"
          onPress={showPage}
          style={styles.action}
        />
        <Button
          label={t('common.export')}
          icon="export"
          onPress={() => router.navigate({ pathname: '/documents/[id]/export', params })}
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
