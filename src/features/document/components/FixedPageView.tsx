import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { QueryFallback } from '../../../design/States';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { useLayoutSize } from '../../../design/useLayoutSize';
import { getBoxCenter, padBox, scaleBox, type Size } from '../../../domain/geometry';
import { PageBox, PhysicalLayer } from '../../../shared/PageBox';
import { usePageImageUri } from '../../../shared/useImageUri';
import { listHighlights, type PageHighlight } from '../pageHighlights';
import type { PageViewProps } from '../pageView';
import { useTranslatedPage } from '../useTranslatedPage';
import { TextOverlay } from './TextOverlay';
import { PANE_GAP, ZoomableView } from './ZoomableView';

const MIN_PAGE_WIDTH = 288;

interface PageImageProps {
  pageSize: Size;
  label: string;
  uri: string | undefined;
  query: UseQueryResult;
  highlights: PageHighlight[];
  /** Of the part of the page that is in view, where the loading and error states are centered. */
  visibleHeight: number;
  children?: ReactNode;
}

function PageImage({
  pageSize,
  label,
  uri,
  query,
  highlights,
  visibleHeight,
  children,
}: PageImageProps): ReactElement {
  const styles = useStyles();
  if (!uri) {
    return (
      <View style={styles.page}>
        <View style={{ minHeight: visibleHeight }}>
          <QueryFallback query={query} />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.page}>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        resizeMode="stretch"
        style={styles.image}
      />
      <PhysicalLayer>
        {children}
        {highlights.map(({ box, isActive }, index) => (
          <PageBox
            key={index}
            testID="search-highlight"
            box={padBox(box, 1)}
            pageSize={pageSize}
            style={[styles.highlight, isActive && styles.activeHighlight]}
          />
        ))}
      </PhysicalLayer>
    </View>
  );
}

function OriginalPageImage({
  page,
  ...props
}: Pick<PageViewProps, 'page'> & Omit<PageImageProps, 'uri' | 'query'>): ReactElement {
  const query = usePageImageUri(page, 'full');
  return <PageImage {...props} uri={query.data} query={query} />;
}

/** Returns dp for each point. On a short screen the page stays legible and can be dragged. */
function getPageScale(page: Size, viewport: Size): number {
  const widthScale = (viewport.width - 2 * SPACING.lg) / page.width;
  const heightScale = (viewport.height - SPACING.sm) / page.height;
  return Math.min(widthScale, Math.max(heightScale, MIN_PAGE_WIDTH / page.width));
}

interface FixedPageViewProps extends PageViewProps {
  showsText: boolean;
  onSwipe(direction: 'left' | 'right'): void;
}

function Pages({
  viewport,
  showsText,
  onSwipe,
  ...view
}: FixedPageViewProps & { viewport: Size }): ReactElement {
  const { t } = useTranslation();
  const { page, mode, content, onSelectBlock } = view;
  const translatedQuery = useTranslatedPage(view);
  const highlights = listHighlights(view, translatedQuery.data);
  const activeBox = highlights.find(({ isActive }) => isActive)?.box;
  const scale = getPageScale(page, viewport);
  const paneHeight = mode === 'bilingual' ? (viewport.height - PANE_GAP) / 2 : viewport.height;
  const imageProps = { pageSize: page, visibleHeight: Math.min(paneHeight, page.height * scale) };

  const original = (
    <OriginalPageImage
      {...imageProps}
      key="original"
      page={page}
      label={t('document.originalPage', { number: page.index + 1 })}
      highlights={highlights.filter(({ side }) => side === 'original')}
    >
      {showsText && (
        <TextOverlay
          pairs={content.pairs}
          pageSize={page}
          scale={scale}
          onSelectBlock={onSelectBlock}
        />
      )}
    </OriginalPageImage>
  );
  const translated = (
    <PageImage
      {...imageProps}
      key="translated"
      label={t('document.translatedPage', { number: page.index + 1 })}
      uri={translatedQuery.data?.uri}
      query={translatedQuery}
      highlights={highlights.filter(({ side }) => side === 'translated')}
    />
  );
  return (
    <ZoomableView
      key={`${page.id}-${scale}-${paneHeight}`}
      paneSize={{ width: viewport.width, height: paneHeight }}
      contentSize={{ width: page.width * scale, height: page.height * scale }}
      panes={
        { original: [original], translated: [translated], bilingual: [original, translated] }[mode]
      }
      centeredPoint={activeBox && getBoxCenter(scaleBox(activeBox, scale))}
      onSwipe={onSwipe}
    />
  );
}

/** A PDF or scanned page: the original, its translation, or the same part of both. */
export function FixedPageView(props: FixedPageViewProps): ReactElement {
  const styles = useStyles();
  const [viewport, handleLayout] = useLayoutSize();
  return (
    <View style={styles.viewport} onLayout={handleLayout}>
      {viewport.width > 0 && <Pages {...props} viewport={viewport} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  viewport: { flex: 1 },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
  image: { width: '100%', height: '100%' },
  highlight: { backgroundColor: PAPER_COLORS.highlight, borderRadius: 2, pointerEvents: 'none' },
  activeHighlight: { backgroundColor: PAPER_COLORS.activeHighlight },
}));
