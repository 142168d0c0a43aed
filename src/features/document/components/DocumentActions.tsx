import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { ActionBar } from '../../../design/Screen';
import { ToolbarButton } from '../../../design/ToolbarButton';
import { hasFixedLayout } from '../../../domain/documents';
import type { DocumentRecord } from '../../../storage/schema/documents';

interface DocumentActionsProps {
  document: DocumentRecord;
  translationId: string | null;
  showsText: boolean;
  onToggleText(): void;
}

/** The main action is Translate until there is a translation, and Export afterwards. */
export function DocumentActions({
  document: { id, sourceKind },
  translationId,
  showsText,
  onToggleText,
}: DocumentActionsProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const params = translationId ? { id, translationId } : { id };
  const translateAction = {
    icon: 'translate',
    label: t('common.translate'),
    onPress: () => router.navigate(`/documents/${id}/translate`),
  } as const;
  const exportAction = {
    icon: 'export',
    label: t('common.export'),
    onPress: () => router.navigate({ pathname: '/documents/[id]/export', params }),
  } as const;
  const isFixed = hasFixedLayout(sourceKind);
  if (!isFixed && !translationId) {
    return (
      <ActionBar>
        <View style={styles.buttons}>
          <Button {...exportAction} variant="secondary" style={styles.button} />
          <Button {...translateAction} style={styles.button} />
        </View>
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <View style={styles.tools}>
        {isFixed && (
          <ToolbarButton
            icon="text"
            label={t(showsText ? 'document.hideText' : 'document.showText')}
            tone={showsText ? 'accent' : 'neutral'}
            onPress={onToggleText}
          />
        )}
        {translationId && (
          <ToolbarButton
            icon="review"
            label={t('common.review')}
            onPress={() => router.navigate({ pathname: '/documents/[id]/review', params })}
          />
        )}
        <ToolbarButton {...(translationId ? translateAction : exportAction)} />
        {isFixed && (
          <ToolbarButton
            icon="tools"
            label={t('common.pdfTools')}
            shortLabel={t('common.pdfToolsShort')}
            onPress={() => router.navigate(`/documents/${id}/tools`)}
          />
        )}
      </View>
      <Button {...(translationId ? exportAction : translateAction)} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
  tools: { flexDirection: 'row' },
});
