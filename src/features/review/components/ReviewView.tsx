import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../design/IconButton';
import { ScreenHeader } from '../../../design/Screen';
import { SegmentedControl } from '../../../design/SegmentedControl';
import { ErrorState, LoadingState } from '../../../design/States';
import { showErrorToast } from '../../../design/Toast';
import { SPACING } from '../../../design/tokens';
import { getLanguageDirection } from '../../../domain/languages';
import { useWorkflowContext } from '../../../shared/appContext';
import { DocumentSearchBar } from '../../../shared/DocumentSearchBar';
import { useDocumentSearch } from '../../../shared/useDocumentSearch';
import { useOnChange } from '../../../shared/useOnChange';
import { useIsKeyboardVisible } from '../../../shared/useIsKeyboardVisible';
import { getLanguagePair } from '../../../workflows/translate/translationSettings';
import { createEditorStore } from '../editorStore';
import type { ReviewSubject } from '../hooks/useReviewSubject';
import { useReviewWindow } from '../hooks/useReviewWindow';
import { ReviewContext, type Review, type ReviewMode } from '../reviewContext';
import { createReviewItems, isEditable } from '../reviewItems';
import { EditorBar } from './EditorBar';
import { NextWarningButton } from './NextWarningButton';
import { RemainingWorkBar } from './RemainingWorkBar';
import { ReplaceBar } from './ReplaceBar';
import { ReviewActions } from './ReviewActions';
import { ReviewList } from './ReviewList';
import { UndoButton } from './UndoButton';

const REVIEW_MODES: ReviewMode[] = ['original', 'translated', 'bilingual'];

function getDirections({
  document,
  translation,
}: Pick<ReviewSubject, 'document' | 'translation'>): Review['directions'] {
  const sourceLanguage = getLanguagePair(translation).sourceLanguage ?? document.language;
  return {
    original: sourceLanguage ? getLanguageDirection(sourceLanguage) : 'ltr',
    translated: getLanguageDirection(translation.targetLang),
  };
}

export function ReviewView({
  document,
  translation,
  glossaryEntries,
  initialBlockId,
}: ReviewSubject & { initialBlockId: string | null }): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const [editor] = useState(() => createEditorStore(context, translation.id, initialBlockId));
  const activeBlockId = useStore(editor, (state) => state.activeBlockId);
  const [selectedMode, setSelectedMode] = useState<ReviewMode>('bilingual');
  const [isReplacing, setIsReplacing] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const visiblePageIndex = useRef(0);
  const reviewWindow = useReviewWindow(translation, glossaryEntries, initialBlockId);
  const search = useDocumentSearch(document.id, translation.id, null, isReplacing);

  const { blocks, error, scrollToBlock } = reviewWindow;
  const items = useMemo(
    () => blocks && createReviewItems(blocks, activeBlockId),
    [blocks, activeBlockId],
  );
  const activeBlock = blocks?.find(
    (block) => block.source.id === activeBlockId && isEditable(block),
  );
  const isSearching = search.query !== null;
  // The counts read the whole document, so they wait until the first blocks have been read.
  const isListLoaded = blocks !== undefined;
  // An edit also changes the matches, and must not move the list.
  useOnChange(
    search.activeMatch,
    (match) => match && !activeBlock && scrollToBlock(match.blockId, match),
  );

  function activateBlock(blockId: string | null): void {
    editor.getState().activateBlock(blockId).catch(showErrorToast);
  }

  function startSearch(): void {
    activateBlock(null);
    setIsReplacing(false);
    search.setQuery('');
  }

  function showWarning(blockId: string): void {
    activateBlock(null);
    if (selectedMode === 'original') setSelectedMode('bilingual');
    scrollToBlock(blockId);
  }

  function renderBottomBar(): ReactElement {
    if (activeBlock) return <EditorBar block={activeBlock} />;
    if (!isSearching) return <ReviewActions getPageIndex={() => visiblePageIndex.current} />;
    return (
      <ReplaceBar
        search={search}
        isReplacing={isReplacing}
        onStartReplacing={() => setIsReplacing(true)}
      />
    );
  }

  const review: Review = {
    document,
    translation,
    editor,
    mode: isSearching ? 'bilingual' : selectedMode,
    directions: getDirections({ document, translation }),
    matches: search.matches,
    activeMatch: search.activeMatch,
    editBlock: activateBlock,
  };
  return (
    <ReviewContext value={review}>
      {isSearching ? (
        <DocumentSearchBar search={search}>
          <UndoButton onShowBlock={scrollToBlock} />
        </DocumentSearchBar>
      ) : (
        <ScreenHeader title={t('common.review')}>
          <UndoButton onShowBlock={scrollToBlock} />
          <IconButton icon="search" label={t('review.findAndReplace')} onPress={startSearch} />
          {isListLoaded && <NextWarningButton onShowBlock={showWarning} />}
        </ScreenHeader>
      )}
      {!isSearching && !isKeyboardVisible && (
        <>
          <View style={styles.modes}>
            <SegmentedControl
              label={t('document.view')}
              options={REVIEW_MODES.map((value) => ({ value, label: t(`common.${value}`) }))}
              value={selectedMode}
              onChange={setSelectedMode}
            />
          </View>
          {isListLoaded && !activeBlock && <RemainingWorkBar />}
        </>
      )}
      {error && <ErrorState error={error} />}
      {!error && !items && <LoadingState />}
      {!error && items && (
        <ReviewList
          key={reviewWindow.anchorBlockId}
          items={items}
          reviewWindow={reviewWindow}
          onVisibleBlockChange={({ pageIndex }) => (visiblePageIndex.current = pageIndex)}
        />
      )}
      {renderBottomBar()}
    </ReviewContext>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
