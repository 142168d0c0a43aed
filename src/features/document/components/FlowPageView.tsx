import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState } from '../../../design/States';
import { createStyles, useTheme } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { createFlowItems, getItemPairs, type FlowItem } from '../../../domain/flowItems';
import { getLanguageDirection } from '../../../domain/languages';
import type { PageViewProps, StoredPair } from '../pageView';
import { FlowBlock } from './FlowBlock';
import { FlowFigure } from './FlowFigure';

/** A page with a table that needs more than the screen's width scrolls sideways. */
const MIN_COLUMN_WIDTHS = { sheet: 104, other: 60 };

/** A page, sheet or slide of a format without fixed positions, as readable text. */
export function FlowPageView(view: PageViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { document, content, translation, mode, activeMatch } = view;
  const list = useRef<FlashListRef<FlowItem<StoredPair>>>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const items = useMemo(() => createFlowItems(content.pairs, content.figures), [content]);

  useEffect(() => {
    if (!activeMatch) return;
    const index = items.findIndex((item) =>
      getItemPairs(item).some(({ source }) => source.id === activeMatch.blockId),
    );
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: true });
  }, [items, activeMatch, viewportWidth]);

  const language =
    mode === 'translated' && translation ? translation.targetLang : document.language;
  const pageDirection = language ? getLanguageDirection(language) : 'ltr';
  const columnCount = items.reduce(
    (count, item) => Math.max(count, item.type === 'row' ? item.cells.length : 0),
    0,
  );
  const tableWidth =
    columnCount * MIN_COLUMN_WIDTHS[document.sourceKind === 'xlsx' ? 'sheet' : 'other'];

  function renderItem({ item }: { item: FlowItem<StoredPair> }): ReactElement {
    if (item.type === 'figure') return <FlowFigure figure={item.figure} view={view} />;
    if (item.type === 'block') {
      return (
        <View style={item.pair.source.kind === 'heading' ? styles.heading : styles.paragraph}>
          <FlowBlock pair={item.pair} view={view} pageDirection={pageDirection} />
        </View>
      );
    }
    return (
      <View
        style={[
          styles.row,
          item.isFirstRow && styles.firstRow,
          pageDirection !== theme.direction && styles.reversedRow,
        ]}
      >
        {item.cells.map(({ pairs, columnSpan }, index) => (
          <View key={index} style={[styles.cell, { flex: columnSpan }]}>
            <View style={styles.cellContent}>
              {pairs.map((pair) => (
                <FlowBlock
                  key={pair.source.id}
                  pair={pair}
                  view={view}
                  pageDirection={pageDirection}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    );
  }

  return (
    <View
      style={styles.paper}
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width - 2)}
    >
      {items.length === 0 && (
        <EmptyState
          icon="file"
          tone="neutral"
          title={t('document.blankTitle')}
          message={t('document.blankMessage')}
        />
      )}
      {items.length > 0 && viewportWidth > 0 && (
        <ScrollView horizontal scrollEnabled={tableWidth > viewportWidth}>
          <View style={{ width: Math.max(viewportWidth, tableWidth) }}>
            <FlashList
              key={view.page.id}
              ref={list}
              data={items}
              extraData={view}
              getItemType={({ type }) => type}
              renderItem={renderItem}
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
  paper: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
  content: { padding: SPACING.lg },
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  paragraph: { paddingVertical: 6 },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  firstRow: { marginTop: SPACING.sm, backgroundColor: colors.input },
  cell: { borderWidth: 0.5, borderColor: colors.border },
  cellContent: { padding: 6, minHeight: 30 },
}));
