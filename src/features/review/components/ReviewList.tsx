import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SectionTitle } from '../../../design/Section';
import { SPACING } from '../../../design/tokens';
import type { ReviewWindow, ScrollTarget } from '../hooks/useReviewWindow';
import { useReview } from '../reviewContext';
import { findItemIndex, type ReviewBlock, type ReviewItem } from '../reviewItems';
import { PairCard } from './PairCard';
import { TableCard } from './TableCard';

/** More blocks load when an end of the list is within this many screen heights. */
const LOAD_THRESHOLD = 1.5;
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
      {item.type === 'table' && <TableCard rows={item.rows} />}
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

  useEffect(() => {
    if (!isLoaded || targetIndex < 0) return;
    void list.current
      ?.scrollToIndex({ index: targetIndex, viewOffset: -SPACING.xxxl })
      .then(() => setReachedTarget(pendingTarget));
  }, [isLoaded, pendingTarget, targetIndex]);

  /** Keeps the end of the edited text, where the cursor starts, above the opening keyboard. */
  function keepEditorVisible({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    const { activeBlockId } = editor.getState();
    if (!hasShrunk || !activeBlockId || !list.current) return;
    const index = findItemIndex(items, activeBlockId);
    const itemLayout = index < 0 ? undefined : list.current.getLayout(index);
    if (!itemLayout) return;
    const offset = itemLayout.y + itemLayout.height - layout.height;
    if (offset > list.current.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset });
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
