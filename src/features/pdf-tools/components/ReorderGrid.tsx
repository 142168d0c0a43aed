import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { useLayoutSize } from '../../../design/useLayoutSize';
import { PhysicalLayer } from '../../../shared/PageBox';
import { splitIntoBatches } from '../../../storage/batches';
import { moveItem, type Identified } from '../arrangement';
import { createGridLayout, GRID_GUTTER } from '../gridLayout';
import type { Arrangement } from '../hooks/useArrangement';
import { useGridDrag } from '../hooks/useGridDrag';
import { GridCell, type CellContent } from './GridCell';

const DRAGGED_SCALE = 1.08;

interface ReorderGridProps<Item> {
  arrangement: Arrangement<Item>;
  /** Scrolls with the grid. */
  header?: ReactElement;
  describeItem(item: Item, index: number): CellContent;
}

/** Thumbnails that are selected with a tap, and moved by holding and dragging. */
export function ReorderGrid<Item extends Identified>({
  arrangement: { items, selectedIds, changeItems, toggleItem },
  header,
  describeItem,
}: ReorderGridProps<Item>): ReactElement {
  const [list, setList] = useState<FlashListRef<Item[]> | null>(null);
  const [viewport, handleLayout] = useLayoutSize();
  const layout = createGridLayout(viewport.width, useTheme().direction);
  const getScrollOffset = (): number => list?.getAbsoluteLastScrollOffset() ?? 0;
  const { gesture, drag, pointer } = useGridDrag({
    layout,
    itemCount: items.length,
    viewportHeight: viewport.height,
    getRowOffset: () => getScrollOffset() - (list?.getFirstItemOffset() ?? 0),
    scrollBy: (distance) =>
      list?.scrollToOffset({ offset: Math.max(0, getScrollOffset() + distance), animated: false }),
    onMove: (fromIndex, toIndex) => changeItems((current) => moveItem(current, fromIndex, toIndex)),
  });
  const { cellWidth, cellHeight, columnCount } = layout;
  const draggedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get()[0] - cellWidth / 2 },
      { translateY: pointer.get()[1] - cellHeight / 2 },
      { scale: DRAGGED_SCALE },
    ],
  }));
  const shownItems = drag ? moveItem(items, drag.fromIndex, drag.toIndex) : items;

  function renderCell(item: Item, index: number): ReactElement {
    return (
      <GridCell
        // A cell stays mounted when its item changes, or the touch that began on it would end.
        key={index % columnCount}
        {...describeItem(item, index)}
        layout={layout}
        isSelected={selectedIds.has(item.id)}
        isDropTarget={index === drag?.toIndex}
        onPress={() => toggleItem(item.id)}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="reorder-grid" style={styles.viewport} onLayout={handleLayout}>
        <FlashList
          ref={setList}
          data={viewport.width > 0 ? splitIntoBatches(shownItems, columnCount) : []}
          renderItem={({ item: row, index: rowIndex }) => (
            <View style={styles.row}>
              {row.map((item, column) => renderCell(item, rowIndex * columnCount + column))}
            </View>
          )}
          ListHeaderComponent={header}
          scrollEnabled={!drag}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
        {drag && (
          <PhysicalLayer aria-hidden>
            <Animated.View style={[styles.dragged, draggedStyle]}>
              <GridCell
                {...describeItem(items[drag.fromIndex], drag.toIndex)}
                layout={layout}
                isSelected
              />
            </Animated.View>
          </PhysicalLayer>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { paddingBottom: SPACING.lg },
  row: { flexDirection: 'row', paddingHorizontal: GRID_GUTTER },
  dragged: { alignSelf: 'flex-start', pointerEvents: 'none' },
});
