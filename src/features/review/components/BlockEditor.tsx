import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useThrottledCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { PlainInput } from '../../../design/TextField';
import { showErrorToast } from '../../../design/Toast';
import { getFontStyle } from '../../../design/typography';
import { getTranslationDirection } from '../../../domain/direction';
import { useReview } from '../reviewContext';
import type { ReviewBlock } from '../reviewItems';

/** A keystroke is stored at most this much later. */
const SAVE_INTERVAL_MS = 500;

/** Edits the plain text. The store moves the inline codes with it. */
export function BlockEditor({ block }: { block: ReviewBlock }): ReactElement {
  const { t } = useTranslation();
  const { editor, translation } = useReview();
  const { draft, retranslatingBlockId, changeText, changeSelection, saveDraft } = useStore(editor);
  const [contentHeight, setContentHeight] = useState(0);
  const scheduleSave = useThrottledCallback(
    () => saveDraft().catch(showErrorToast),
    SAVE_INTERVAL_MS,
    { leading: false },
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
    return () => {
      subscription.remove();
      void scheduleSave.flush();
    };
  }, [scheduleSave]);

  const storedText = block.translation ?? block.source;
  const { text } = draft ?? storedText;
  return (
    <PlainInput
      label={t('review.translationField')}
      value={text}
      direction={getTranslationDirection(text, translation.targetLang)}
      multiline
      autoFocus
      scrollEnabled={false}
      readOnly={retranslatingBlockId === block.source.id}
      onChangeText={(newText) => {
        changeText(storedText, newText);
        void scheduleSave();
      }}
      onSelectionChange={({ nativeEvent }) => changeSelection(nativeEvent.selection)}
      onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
      style={[getFontStyle('column', text), { minHeight: contentHeight }]}
    />
  );
}
