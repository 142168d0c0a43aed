import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../design/IconButton';
import { ScreenHeader } from '../../../design/Screen';
import { SegmentedControl } from '../../../design/SegmentedControl';
import { useTheme } from '../../../design/theme';
import { SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { DocumentSearchBar, MatchNavigator } from '../../../shared/DocumentSearchBar';
import type { DocumentWithPages } from '../../../shared/useDocument';
import { useDocumentSearch } from '../../../shared/useDocumentSearch';
import { useOnChange } from '../../../shared/useOnChange';
import type { TranslationSummary } from '../../../storage/documentSummaryRepository';
import type { ViewMode } from '../pageView';
import { DocumentActions } from './DocumentActions';
import { DocumentMenu } from './DocumentMenu';
import { DocumentNotice } from './DocumentNotice';
import { PageNavigator } from '../../../shared/PageNavigator';
import { PageViewer } from './PageViewer';
import { WarningBadge } from './WarningBadge';

const VIEW_MODES = ['original', 'translated', 'bilingual'] as const;

export function DocumentView({
  document,
  pages,
  translations,
}: DocumentWithPages & { translations: TranslationSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const insets = useSafeAreaInsets();
  const params = useLocalSearchParams<{
    pageIndex?: string;
    translationId?: string;
    query?: string;
  }>();
  const [requestedPageIndex, setPageIndex] = useState(Number(params.pageIndex) || 0);
  const [requestedTranslationId, setTranslationId] = useState(params.translationId);
  const [requestedMode, setMode] = useState<ViewMode>('translated');
  const [showsText, setShowsText] = useState(false);

  const readableTranslations = translations.filter(({ blockCount }) => blockCount > 0);
  const translation =
    readableTranslations.find(({ id }) => id === requestedTranslationId) ??
    readableTranslations.at(0) ??
    null;
  const translationId = translation?.id ?? null;
  const mode = translation ? requestedMode : 'original';
  const page = pages[Math.max(0, Math.min(requestedPageIndex, pages.length - 1))];
  const search = useDocumentSearch(document.id, translationId, params.query ?? null);

  useOnChange(params.pageIndex, (pageIndex) => pageIndex && setPageIndex(Number(pageIndex) || 0));
  useOnChange(params.translationId, setTranslationId);
  useOnChange(search.activeMatch, (match) => {
    if (!match) return;
    setPageIndex(match.pageIndex);
    if (mode !== 'bilingual') setMode(match.side);
  });

  function toggleText(): void {
    if (mode === 'translated') setMode('original');
    setShowsText(mode === 'translated' || !showsText);
  }

  const isSearching = search.query !== null;
  return (
    <>
      {isSearching ? (
        <DocumentSearchBar search={search} />
      ) : (
        <ScreenHeader title={document.title}>
          <IconButton
            icon="search"
            label={t('document.search')}
            onPress={() => search.setQuery('')}
          />
          <DocumentMenu
            document={document}
            page={page}
            shownTranslationId={mode === 'original' ? null : translationId}
            otherTranslations={readableTranslations.filter((other) => other !== translation)}
            onShowTranslation={setTranslationId}
          />
        </ScreenHeader>
      )}
      {translation && (
        <View style={styles.modes}>
          <SegmentedControl
            label={t('document.view')}
            options={VIEW_MODES.map((value) => ({ value, label: t(`common.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
      )}
      {!isSearching && (
        <DocumentNotice
          document={document}
          pages={pages}
          page={page}
          translation={translations.at(0) ?? null}
        />
      )}
      <PageViewer
        document={document}
        page={page}
        translation={translation}
        mode={mode}
        matches={search.matches?.filter(({ pageIndex }) => pageIndex === page.index) ?? []}
        activeMatch={search.activeMatch}
        showsText={showsText}
        onSwipe={(side) =>
          setPageIndex(page.index + ((side === 'left') === (direction === 'ltr') ? 1 : -1))
        }
      />
      <View
        style={[
          styles.status,
          !translation && !isSearching && styles.centered,
          isSearching && { marginBottom: insets.bottom },
        ]}
      >
        {isSearching ? (
          <MatchNavigator search={search} />
        ) : (
          translation && <WarningBadge translation={translation} />
        )}
        {pages.length > 1 && (
          <PageNavigator pages={pages} pageIndex={page.index} onChange={setPageIndex} />
        )}
      </View>
      {!isSearching && (
        <DocumentActions
          document={document}
          translationId={translationId}
          showsText={showsText && mode !== 'translated'}
          onToggleText={toggleText}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  centered: { justifyContent: 'center', paddingStart: SPACING.xs },
});
