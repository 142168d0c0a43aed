import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../design/Button';
import { IconButton } from '../../../design/IconButton';
import { createStyles, useTheme } from '../../../design/theme';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import type { TranslationMode } from '../../../domain/translations';
import { estimateRetranslation } from '../../../workflows/translate/retranslateSelection';
import { useReview } from '../reviewContext';
import type { ReviewBlock } from '../reviewItems';
import { RetranslateSheet, type RetranslationRequest } from './RetranslateSheet';
import { ToolBar } from './ToolBar';

/** In a narrower window, the label with its cost fits on one line only without the icon. */
const MIN_ICON_WINDOW_WIDTH = 360;

/** Re-translate and Copy act on the selection, or without one, on the whole block. */
export function EditorBar({ block }: { block: ReviewBlock }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { editor, translation } = useReview();
  const { draft, retranslatingBlockId, ...state } = useStore(editor);
  const isNarrow = useWindowDimensions().width < MIN_ICON_WINDOW_WIDTH;
  const [request, setRequest] = useState<RetranslationRequest | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const richText = draft ?? block.translation ?? block.source;
  const hasSelection = state.selection.start < state.selection.end;
  const selection = hasSelection ? state.selection : { start: 0, end: richText.text.length };
  const operationCount = estimateRetranslation(translation, richText, selection);
  const isRetranslating = retranslatingBlockId === block.source.id;

  function getRetranslateLabel(): string {
    if (isRetranslating) return t('review.retranslating');
    if (operationCount === 0) return t('review.retranslate');
    const cost = t('common.operationCount', { count: operationCount });
    return t('review.retranslateWithCost', { cost });
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setRequest({ richText, selection, operationCount });
    setIsSheetVisible(true);
  }

  function retranslate({ selection: range }: RetranslationRequest, mode: TranslationMode): void {
    state
      .retranslate(block.source.id, range, mode)
      .then(() => showSuccessToast(t('review.retranslated')), showErrorToast);
  }

  function copySelection(): void {
    setStringAsync(richText.text.slice(selection.start, selection.end)).then(
      () => showSuccessToast(t('common.copied')),
      showErrorToast,
    );
  }

  return (
    <ToolBar>
      <View style={styles.row}>
        <View style={styles.mainAction}>
          <Button
            label={getRetranslateLabel()}
            icon={isNarrow ? undefined : 'retry'}
            variant="tinted"
            size="small"
            disabled={operationCount === 0 || retranslatingBlockId !== null}
            isLoading={isRetranslating}
            onPress={openSheet}
            style={styles.retranslate}
          />
        </View>
        <IconButton icon="copy" label={t('common.copy')} onPress={copySelection} />
        <IconButton
          icon="check"
          label={t('common.done')}
          color={colors.onAccent}
          onPress={() => state.activateBlock(null).catch(showErrorToast)}
          style={styles.done}
        />
      </View>
      {request && (
        <RetranslateSheet
          isVisible={isSheetVisible}
          request={request}
          onConfirm={(mode) => retranslate(request, mode)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </ToolBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  mainAction: { flex: 1 },
  retranslate: { maxWidth: '100%', paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  done: { backgroundColor: colors.accent.base },
}));
