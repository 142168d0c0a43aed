import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../../design/States';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { createFlowItems, getItemPairs, type FlowItem } from '../../../domain/flowItems';
import { getLanguageDirection } from '../../../domain/languages';
import { layOutFlowItems } from '../flowLayout';
import type { PageViewProps, StoredPair } from '../pageView';
import { FlowBlock } from './FlowBlock';
import { FlowFigure } from './FlowFigure';
import { FlowRow } from './FlowRow';

const BORDER_WIDTH = 1;
const PAGE_PADDING = SPACING.md;

/** Notes and comments have no position. Nor has the text of unused layouts, which is a footer. */
function isSlideNote({ source }: StoredPair): boolean {
  return source.bbox === null && source.kind !== 'footer';
}

/** A page, sheet or slide of a format without fixed positions, as readable text. */
export function FlowPageView(view: PageViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { document, content, translation, mode, activeMatch } = view;
  const list = useRef<FlashListRef<FlowItem<StoredPair>>>(null);
  const { fontScale } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const isSheet = document.sourceKind === 'xlsx';
  const sourceItems = useMemo(() => createFlowItems(content.pairs, content.figures), [content]);
  const { items, columnWidthsByTable, width } = useMemo(
    () =>
      layOutFlowItems(availableWidth > 0 ? sourceItems : [], {
        availableWidth,
        fontScale,
        isSheet,
      }),
    [sourceItems, availableWidth, fontScale, isSheet],
  );

  useEffect(() => {
    if (!activeMatch) return;
    const index = items.findIndex((item) =>
      getItemPairs(item).some(({ source }) => source.id === activeMatch.blockId),
    );
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: true });
  }, [items, activeMatch]);

  const language =
    mode === 'translated' && translation ? translation.targetLang : document.language;
  const pageDirection = language ? getLanguageDirection(language) : 'ltr';
  const isReversed = pageDirection !== theme.direction;
  // Flipping the scroll view and its content makes a wide page open at its first column.
  const flipStyle = isReversed && styles.flipped;

  const firstNote = document.sourceKind === 'pptx' ? content.pairs.find(isSlideNote) : undefined;

  function renderContent(item: FlowItem<StoredPair>): ReactElement {
    if (item.type === 'row') {
      return (
        <FlowRow
          cells={item.cells}
          isFirstRow={item.isFirstRow}
          columnWidths={columnWidthsByTable.get(item.table) ?? []}
          maxTextWidth={availableWidth}
          view={view}
          pageDirection={pageDirection}
        />
      );
    }
    const isHeading = item.type === 'block' && item.pair.source.kind === 'heading';
    return (
      <View style={[isHeading ? styles.heading : styles.paragraph, { width: availableWidth }]}>
        {item.type === 'block' && item.pair === firstNote && (
          <View style={styles.notesDivider}>
            <Text variant="footnote" color="secondary" weight="bold">
              {t('document.slideNotes')}
            </Text>
          </View>
        )}
        {item.type === 'figure' ? (
          <FlowFigure figure={item.figure} view={view} />
        ) : (
          <FlowBlock pair={item.pair} view={view} pageDirection={pageDirection} />
        )}
      </View>
    );
  }

  return (
    <View
      style={styles.page}
      onLayout={({ nativeEvent }) =>
        setAvailableWidth(Math.floor(nativeEvent.layout.width) - 2 * (BORDER_WIDTH + PAGE_PADDING))
      }
    >
      {sourceItems.length === 0 && (
        <EmptyState
          icon="file"
          tone="neutral"
          title={t('document.blankTitle')}
          message={t('document.blankMessage')}
        />
      )}
      {items.length > 0 && (
        <ScrollView
          key={view.page.id}
          horizontal
          scrollEnabled={width > availableWidth}
          style={flipStyle}
        >
          <View style={[flipStyle, { width: width + 2 * PAGE_PADDING }]}>
            <FlashList
              ref={list}
              data={items}
              extraData={view}
              getItemType={({ type }) => type}
              renderItem={({ item }) => (
                <View style={isReversed && styles.reversedItem}>{renderContent(item)}</View>
              )}
              nestedScrollEnabled
              contentContainerStyle={styles.content}
            />
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  page: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
  content: { padding: PAGE_PADDING },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  paragraph: { paddingVertical: 6 },
  notesDivider: {
    marginTop: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  flipped: { transform: [{ scaleX: -1 }] },
  reversedItem: { alignItems: 'flex-end' },
}));
