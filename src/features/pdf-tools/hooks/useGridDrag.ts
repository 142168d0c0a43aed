import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { playHaptic } from '../../../design/haptics';
import type { Point } from '../../../domain/geometry';
import { findCellIndex, type GridLayout } from '../gridLayout';

const LONG_PRESS_DURATION_MS = 250;
/** Holding an item within this many points of the top or bottom scrolls the grid. */
const SCROLL_ZONE_HEIGHT = 64;
const SCROLL_INTERVAL_MS = 16;
const SCROLL_STEP_PER_OVERLAP = 0.3;

interface GridDragOptions {
  layout: GridLayout;
  itemCount: number;
  viewportHeight: number;
  /** Returns the distance from the top of the first row to the top of the viewport. */
  getRowOffset(): number;
  scrollBy(distance: number): void;
  onMove(fromIndex: number, toIndex: number): void;
}

interface Drag {
  fromIndex: number;
  toIndex: number;
}

interface GridDrag {
  /** For the viewport, not for a cell: the list recycles cells while it scrolls. */
  gesture: PanGesture;
  drag: Drag | null;
  /** The finger, from the viewport's top left corner. */
  pointer: SharedValue<Point>;
}

export function useGridDrag(options: GridDragOptions): GridDrag {
  const { layout, itemCount, viewportHeight, getRowOffset, scrollBy, onMove } = options;
  const [drag, setDrag] = useState<Drag | null>(null);
  const pointer = useSharedValue<Point>([0, 0]);
  const findIndex = ([x, y]: Point): number => findCellIndex(layout, [x, y + getRowOffset()]);
  const findTargetIndex = (point: Point): number =>
    Math.min(itemCount - 1, Math.max(0, findIndex(point)));

  function updateTarget(point: Point): void {
    const toIndex = findTargetIndex(point);
    if (!drag || drag.toIndex === toIndex) return;
    playHaptic('selection');
    setDrag((current) => current && { ...current, toIndex });
  }

  const scrollNearEdge = useEffectEvent(() => {
    const point = pointer.get();
    const zoneOverlap =
      Math.max(0, point[1] - (viewportHeight - SCROLL_ZONE_HEIGHT)) -
      Math.max(0, SCROLL_ZONE_HEIGHT - point[1]);
    if (zoneOverlap === 0) return;
    scrollBy(zoneOverlap * SCROLL_STEP_PER_OVERLAP);
    updateTarget(point);
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(() => scrollNearEdge(), SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ x, y }) => {
      const index = findIndex([x, y]);
      if (index < 0 || index >= itemCount) return;
      playHaptic('longPress');
      pointer.set([x, y]);
      setDrag({ fromIndex: index, toIndex: index });
    })
    .onUpdate(({ x, y }) => {
      pointer.set([x, y]);
      updateTarget([x, y]);
    })
    .onEnd(({ x, y }, isCompleted) => {
      const toIndex = findTargetIndex([x, y]);
      if (isCompleted && drag && toIndex !== drag.fromIndex) onMove(drag.fromIndex, toIndex);
    })
    .onFinalize(() => setDrag(null));

  return { gesture, drag, pointer };
}
