import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Icon } from '../../../design/Icon';
import type { IconName } from '../../../design/icons';
import { ActionBar } from '../../../design/Screen';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import { hasFixedLayout } from '../../../domain/documents';
import type { DocumentRecord } from '../../../storage/schema/documents';

interface ToolButtonProps {
  icon: IconName;
  label: string;
  /** Shown instead of a `label` that is too wide for a quarter of the bar. */
  shortLabel?: string;
  isActive?: boolean;
  onPress(): void;
}

function ToolButton({
  icon,
  label,
  shortLabel = label,
  isActive,
  onPress,
}: ToolButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} style={styles.tool} onPress={onPress}>
      <Icon
        name={icon}
        size={22}
        weight={isActive ? 'bold' : 'regular'}
        color={isActive ? colors.accent.text : colors.secondaryText}
      />
      <Text
        variant="badge"
        weight="semibold"
        color={isActive ? 'accent' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {shortLabel}
      </Text>
    </Touchable>
  );
}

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
  const translate = {
    icon: 'translate',
    label: t('common.translate'),
    onPress: () => router.push(`/documents/${id}/translate`),
  } as const;
  const exportFile = {
    icon: 'export',
    label: t('common.export'),
    onPress: () => router.push({ pathname: '/documents/[id]/export', params }),
  } as const;
  const isFixed = hasFixedLayout(sourceKind);
  if (!isFixed && !translationId) {
    return (
      <ActionBar>
        <View style={styles.buttons}>
          <Button {...exportFile} variant="secondary" style={styles.button} />
          <Button {...translate} style={styles.button} />
        </View>
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <View style={styles.tools}>
        {isFixed && (
          <ToolButton
            icon="text"
            label={t(showsText ? 'document.hideText' : 'document.showText')}
            isActive={showsText}
            onPress={onToggleText}
          />
        )}
        {translationId && (
          <ToolButton
            icon="review"
            label={t('common.review')}
            onPress={() => router.push({ pathname: '/documents/[id]/review', params })}
          />
        )}
        <ToolButton {...(translationId ? translate : exportFile)} />
        {isFixed && (
          <ToolButton
            icon="tools"
            label={t('common.pdfTools')}
            shortLabel={t('common.pdfToolsShort')}
            onPress={() => router.push(`/documents/${id}/tools`)}
          />
        )}
      </View>
      <Button {...(translationId ? exportFile : translate)} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
  tools: { flexDirection: 'row' },
  tool: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', gap: 3 },
});
