import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SectionTitle } from '../../../design/Section';
import { SPACING } from '../../../design/tokens';
import type { ReviewWindow, ScrollTarget } from '../hooks/useReviewWindow';
import { useReview } from '../reviewContext';
import {
  estimateHeightFraction,
  findItemIndex,
  type ReviewBlock,
  type ReviewItem,
} from '../reviewItems';
import { PairCard } from './PairCard';
import { TableCard } from './TableCard';

/** More blocks load when an end of the list is within this many screen heights. */
const LOAD_THRESHOLD = 1.5;
/** The position of a match in its paragraph is an estimate, so this much below it is shown too. */
const MATCH_MARGIN = 80;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 15, minimumViewTime: 0 };

function PageHeading({ block: { pageLabel, pageIndex } }: { block: ReviewBlock }): ReactElement {
  const { document } = useReview();
  const number = pageIndex + 1;
  const title =
    document.sourceKind === 'pptx'
      ? t('translate.slideNumber', { first: number })
      : (pageLabel ?? t('common.pageNumber', { number }));
  return (
    <View style={styles.heading}>
      <SectionTitle>{title}</SectionTitle>
    </View>
  );
}

function renderItem({ item }: { item: ReviewItem }): ReactElement {
  return (
    <View style={styles.item}>
      {item.type === 'page' && <PageHeading block={item.block} />}
      {item.type === 'pair' && <PairCard block={item.block} />}
      {item.type === 'table' && (
        <TableCard key={item.block.source.id} rows={item.rows} columnWidths={item.columnWidths} />
      )}
    </View>
  );
}

interface ReviewListProps {
  items: ReviewItem[];
  reviewWindow: ReviewWindow;
  onVisibleBlockChange(block: ReviewBlock): void;
}

export function ReviewList({
  items,
  reviewWindow,
  onVisibleBlockChange,
}: ReviewListProps): ReactElement {
  const { editor } = useReview();
  const { scrollTarget, loadPrevious, loadNext } = reviewWindow;
  const list = useRef<FlashListRef<ReviewItem>>(null);
  const viewportHeight = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const [reachedTarget, setReachedTarget] = useState<ScrollTarget | null>(null);
  const pendingTarget = scrollTarget === reachedTarget ? null : scrollTarget;
  const targetIndex = pendingTarget ? findItemIndex(items, pendingTarget.blockId) : -1;

  /** Scrolls down as far as is needed to show the targeted part of a block. */
  function revealTarget({ blockId, match }: ScrollTarget): void {
    const index = findItemIndex(items, blockId);
    const layout = index < 0 ? undefined : list.current?.getLayout(index);
    if (!list.current || !layout) return;
    const targetY = layout.height * estimateHeightFraction(items[index], blockId, match);
    const offset =
      layout.y + Math.min(layout.height, targetY + MATCH_MARGIN) - viewportHeight.current;
    if (offset > list.current.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset });
  }

  const finishScroll = useEffectEvent((target: ScrollTarget) => {
    revealTarget(target);
    setReachedTarget(target);
  });

  useEffect(() => {
    if (!isLoaded || !pendingTarget || targetIndex < 0) return;
    let isCurrent = true;
    const scrollToTarget = async (): Promise<void> =>
      list.current?.scrollToIndex({ index: targetIndex, viewOffset: -SPACING.xxxl });
    // A long jump uses estimated heights and can end short. The second one uses measured heights.
    void scrollToTarget()
      .then(() => (isCurrent ? scrollToTarget() : undefined))
      .then(() => isCurrent && finishScroll(pendingTarget));
    return () => {
      isCurrent = false;
    };
  }, [isLoaded, pendingTarget, targetIndex]);

  /** Keeps the end of the edited text, where the cursor starts, above the opening keyboard. */
  function keepEditorVisible({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    const { activeBlockId } = editor.getState();
    if (hasShrunk && activeBlockId) revealTarget({ blockId: activeBlockId });
  }

  return (
    <View style={styles.list} onLayout={keepEditorVisible}>
      <FlashList
        ref={list}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setIsLoaded(true)}
        // Blocks that are added above the target during the scroll would move it.
        onStartReached={targetIndex < 0 ? loadPrevious : undefined}
        onStartReachedThreshold={LOAD_THRESHOLD}
        onEndReached={loadNext}
        onEndReachedThreshold={LOAD_THRESHOLD}
        onViewableItemsChanged={({ viewableItems: [first] }) =>
          first && onVisibleBlockChange(first.item.block)
        }
        viewabilityConfig={VIEWABILITY_CONFIG}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  heading: { paddingTop: SPACING.sm },
});
