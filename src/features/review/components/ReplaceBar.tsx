import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../design/Button';
import { Text } from '../../../design/Text';
import { PlainInput } from '../../../design/TextField';
import { createStyles } from '../../../design/theme';
import { showErrorToast, showSuccessToast } from '../../../design/Toast';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { findExactMatches } from '../../../domain/search';
import { useWorkflowContext } from '../../../shared/appContext';
import { MatchNavigator } from '../../../shared/DocumentSearchBar';
import type { DocumentSearch } from '../../../shared/useDocumentSearch';
import type { DocumentMatch } from '../../../storage/documentSearchRepository';
import { replaceAllMatches, replaceMatch } from '../../../workflows/review/reviseTranslation';
import { useReview } from '../reviewContext';
import { ToolBar } from './ToolBar';

function ReplaceForm({ search }: { search: DocumentSearch }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useWorkflowContext();
  const { editor, translation } = useReview();
  const { applyRevision } = editor.getState();
  // A re-translation of a block that changed meanwhile would be charged and then dropped.
  const isLocked = useStore(editor, (state) => state.retranslatingBlockId !== null);
  const [replacementText, setReplacementText] = useState('');
  const { activeMatch } = search;
  const replacement = { query: search.query ?? '', replacementText };

  const replacingOne = useMutation({
    mutationFn: ({ blockId, start, end }: DocumentMatch) =>
      applyRevision(() =>
        replaceMatch(
          context,
          { translationId: translation.id, blockId },
          { start, end },
          replacement,
        ),
      ),
    // The next match takes the index of the replaced one, unless the new text matches as well.
    onSuccess: () =>
      findExactMatches(replacementText, replacement.query).length > 0 && search.moveBy(1),
    onError: showErrorToast,
  });
  const replacingAll = useMutation({
    mutationFn: () => applyRevision(() => replaceAllMatches(context, translation.id, replacement)),
    onSuccess: (revision) =>
      showSuccessToast(t('review.replacedCount', { count: revision.length })),
    onError: showErrorToast,
  });

  return (
    <View style={styles.row}>
      <PlainInput
        label={t('review.replaceWith')}
        placeholder={t('review.replaceWith')}
        value={replacementText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setReplacementText}
        style={styles.input}
      />
      <Button
        label={t('review.replace')}
        size="small"
        disabled={!activeMatch || isLocked || replacingAll.isPending}
        onPress={() => activeMatch && replacingOne.mutate(activeMatch)}
        style={styles.button}
      />
      <Button
        label={t('review.replaceAll')}
        variant="tinted"
        size="small"
        disabled={!activeMatch || isLocked}
        isLoading={replacingAll.isPending}
        onPress={() => replacingAll.mutate()}
        style={styles.button}
      />
    </View>
  );
}

interface ReplaceBarProps {
  search: DocumentSearch;
  isReplacing: boolean;
  onStartReplacing(): void;
}

export function ReplaceBar({
  search,
  isReplacing,
  onStartReplacing,
}: ReplaceBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ToolBar>
      <View style={styles.row}>
        <MatchNavigator search={search} />
        {!isReplacing && (
          <Button
            label={t('review.replace')}
            variant="tinted"
            size="small"
            onPress={onStartReplacing}
            style={styles.button}
          />
        )}
      </View>
      {isReplacing && search.matches?.length === 0 && (
        <Text variant="footnote" color="secondary">
          {t('review.replaceScope')}
        </Text>
      )}
      {isReplacing && <ReplaceForm search={search} />}
    </ToolBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.input,
  },
  button: { minWidth: TOUCH_TARGET, paddingHorizontal: SPACING.md },
}));
