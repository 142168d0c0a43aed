import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { playHaptic } from '../../../design/haptics';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { showErrorToast } from '../../../design/Toast';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import { hasFixedLayout } from '../../../domain/documents';
import type { ValueWarning } from '../../../domain/translations';
import { getWarningKind, getWarningRange } from '../../../domain/warningResolution';
import { useWorkflowContext } from '../../../shared/appContext';
import { useIsKeyboardVisible } from '../../../shared/useIsKeyboardVisible';
import { applyOriginalValue, dismissWarning } from '../../../workflows/review/reviseTranslation';
import { useReview } from '../reviewContext';
import { WarningCrop } from './WarningCrop';

interface WarningPanelProps {
  blockId: string;
  warning: ValueWarning;
}

function WarningResolution({ blockId, warning }: WarningPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useWorkflowContext();
  const { document, translation, editor } = useReview();
  const isLocked = useStore(editor, (state) => state.retranslatingBlockId === blockId);

  function resolveWarning(revise: typeof dismissWarning): void {
    playHaptic('selection');
    editor
      .getState()
      .applyRevision(() => revise(context, { translationId: translation.id, blockId }, warning))
      .catch(showErrorToast);
  }

  return (
    <>
      {hasFixedLayout(document.sourceKind) && (
        <WarningCrop blockId={blockId} range={getWarningRange(warning, 'source')} />
      )}
      <View style={styles.actions}>
        <Touchable
          label={t('review.useOriginal')}
          disabled={isLocked}
          onPress={() => resolveWarning(applyOriginalValue)}
          style={[styles.button, styles.filledButton]}
        >
          <Text variant="label" style={styles.filledLabel}>
            {t('review.useOriginal')}
          </Text>
        </Touchable>
        <Touchable
          label={t('review.keepAsIs')}
          disabled={isLocked}
          onPress={() => resolveWarning(dismissWarning)}
          style={styles.button}
        >
          <Text variant="label" color="warning">
            {t('review.keepAsIs')}
          </Text>
        </Touchable>
      </View>
    </>
  );
}

/** Above the keyboard it shows only the message, to leave room for the text. */
export function WarningPanel({ blockId, warning }: WarningPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const kind = getWarningKind(warning);
  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Icon name="warning" size={18} weight="fill" color={colors.warning.text} />
        <View style={styles.texts}>
          <Text variant="label" color="warning">
            {t(`review.${warning.type}_${kind}`)}
          </Text>
          <Text variant="caption" color="warning">
            {t(`review.values_${kind}`, { source: warning.source, target: warning.target })}
          </Text>
        </View>
      </View>
      {!isKeyboardVisible && <WarningResolution blockId={blockId} warning={warning} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: SPACING.sm, padding: SPACING.md, backgroundColor: colors.warning.tint },
  heading: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
  filledButton: { backgroundColor: colors.warning.text },
  filledLabel: { color: colors.warning.tint },
}));
