import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { ErrorState, LoadingState } from '../../../design/States';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { padBox, type Box, type Size } from '../../../domain/geometry';
import { getRangeBoxes } from '../../../domain/rangeBoxes';
import { useWorkflowContext } from '../../../shared/appContext';
import { PageBox, PhysicalLayer } from '../../../shared/PageBox';
import { usePageImageUri } from '../../../shared/useImageUri';
import type { DocumentMatch } from '../../../storage/documentSearchRepository';
import type { TranslationRecord } from '../../../storage/schema/translations';
import { getContentKey, getTranslatedPageRendering } from '../../../workflows/translatedPageImage';
import type { PageViewProps, StoredPair } from '../pageView';
import { TextOverlay } from './TextOverlay';
import { ZoomableView } from './ZoomableView';

const MIN_PAGE_WIDTH = 288;

interface PaperProps {
  size: Size;
  label: string;
  uri: string | undefined;
  query: UseQueryResult;
  children: ReactNode;
}

function Paper({ size, label, uri, query, children }: PaperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.paper, size]}>
      {uri && (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode="stretch"
          style={styles.image}
        />
      )}
      {uri && <PhysicalLayer>{children}</PhysicalLayer>}
      {query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
      {query.isPending && <LoadingState />}
    </View>
  );
}

interface MatchBoxesProps extends PageViewProps {
  side: DocumentMatch['side'];
  getBoxes(pair: StoredPair, match: DocumentMatch): Box[];
}

function MatchBoxes({
  page,
  content,
  matches,
  activeMatch,
  side,
  getBoxes,
}: MatchBoxesProps): ReactNode {
  const pairsById = new Map(content.pairs.map((pair) => [pair.source.id, pair]));
  return matches.map((match, matchIndex) => {
    const pair = pairsById.get(match.blockId);
    if (!pair || match.side !== side) return null;
    const backgroundColor =
      match === activeMatch ? PAPER_COLORS.activeHighlight : PAPER_COLORS.highlight;
    return getBoxes(pair, match).map((box, index) => (
      <PageBox
        key={`${matchIndex}-${index}`}
        testID="search-highlight"
        box={padBox(box, 1)}
        pageSize={page}
        style={{ backgroundColor, borderRadius: 2, pointerEvents: 'none' }}
      />
    ));
  });
}

function OriginalPage({
  size,
  showsText,
  ...view
}: PageViewProps & { size: Size; showsText: boolean }): ReactElement {
  const { t } = useTranslation();
  const { page, content, onSelectBlock } = view;
  const query = usePageImageUri(page, 'full');
  return (
    <Paper
      size={size}
      label={t('document.originalPage', { number: page.index + 1 })}
      uri={query.data}
      query={query}
    >
      {showsText && (
        <TextOverlay
          pairs={content.pairs}
          pageSize={page}
          scale={size.width / page.width}
          onSelectBlock={onSelectBlock}
        />
      )}
      <MatchBoxes
        {...view}
        side="original"
        getBoxes={({ source }, match) => getRangeBoxes(source, match)}
      />
    </Paper>
  );
}

function TranslatedPage({
  size,
  ...view
}: PageViewProps & { size: Size; translation: TranslationRecord }): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const query = useQuery({
    queryKey: ['translatedPageImage', view.page.id, view.translation.id, getContentKey(view)],
    async queryFn({ signal }) {
      const { imagePath, blockBoxes } = await getTranslatedPageRendering(context, view, signal);
      return { uri: await context.files.getUri(imagePath), blockBoxes };
    },
    // A newer rendering deletes the file of this one.
    gcTime: 0,
  });

  function getBlockBoxes({ source }: StoredPair): Box[] {
    const box = query.data?.blockBoxes[source.anchor];
    return box ? [box] : [];
  }

  return (
    <Paper
      size={size}
      label={t('document.translatedPage', { number: view.page.index + 1 })}
      uri={query.data?.uri}
      query={query}
    >
      <MatchBoxes {...view} side="translated" getBoxes={getBlockBoxes} />
    </Paper>
  );
}

interface FixedPageViewProps extends PageViewProps {
  showsText: boolean;
  onSwipe(direction: 'left' | 'right'): void;
}

/** A PDF or scanned page: the original, its translation, or one above the other. */
export function FixedPageView({ showsText, onSwipe, ...view }: FixedPageViewProps): ReactElement {
  const styles = useStyles();
  const [viewportSize, setViewportSize] = useState<Size | null>(null);
  const { page, mode, translation } = view;

  function renderPages(viewport: Size): ReactElement {
    const widthScale = (viewport.width - 2 * SPACING.lg) / page.width;
    const heightScale = (viewport.height - SPACING.sm) / page.height;
    // On a short screen the page stays legible and can be dragged, instead of shrinking to fit.
    const scale = Math.min(widthScale, Math.max(heightScale, MIN_PAGE_WIDTH / page.width));
    const size = { width: page.width * scale, height: page.height * scale };
    const contentSize = {
      width: size.width,
      height: mode === 'bilingual' ? 2 * size.height + SPACING.md : size.height,
    };
    return (
      <ZoomableView
        key={`${page.id}-${contentSize.height}-${viewport.height}`}
        viewportSize={viewport}
        contentSize={contentSize}
        onSwipe={onSwipe}
      >
        <View style={styles.pages}>
          {mode !== 'translated' && <OriginalPage {...view} size={size} showsText={showsText} />}
          {mode !== 'original' && translation && (
            <TranslatedPage {...view} translation={translation} size={size} />
          )}
        </View>
      </ZoomableView>
    );
  }

  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setViewportSize({ width: layout.width, height: layout.height })
      }
    >
      {viewportSize && renderPages(viewportSize)}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  viewport: { flex: 1 },
  pages: { gap: SPACING.md },
  paper: {
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
  image: { width: '100%', height: '100%' },
}));
