import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import type { Point, Size } from '../../../domain/geometry';

export const PANE_GAP = SPACING.sm;

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  paneSize: Size;
  /** Content that is taller than a pane starts at its top and can be dragged. */
  contentSize: Size;
  /** One above the other, each with a key. They zoom and move together. */
  panes: ReactElement[];
  /** A point of the content, which is moved into view whenever it changes. */
  centeredPoint?: Point;
  /** A horizontal swipe while not zoomed in. */
  onSwipe(direction: 'left' | 'right'): void;
}

/** Returns how far content of `contentLength` may move from the center at `scale`. */
function getMaxOffset(contentLength: number, paneLength: number, scale: number): number {
  'worklet';
  return Math.max(0, (contentLength * scale - paneLength) / 2);
}

/** Moves `offset` on one axis, to bring the content at `position` as near the center as it can go. */
function useCenteredOffset(
  offset: SharedValue<number>,
  scale: SharedValue<number>,
  position: number | undefined,
  contentLength: number,
  paneLength: number,
): void {
  useEffect(() => {
    if (position === undefined) return;
    const maxOffset = getMaxOffset(contentLength, paneLength, scale.get());
    const centeringOffset = (contentLength / 2 - position) * scale.get();
    offset.set(withTiming(clamp(centeringOffset, -maxOffset, maxOffset)));
  }, [offset, scale, position, contentLength, paneLength]);
}

export function ZoomableView({
  paneSize,
  contentSize,
  panes,
  centeredPoint,
  onSwipe,
}: ZoomableViewProps): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(getMaxOffset(contentSize.height, paneSize.height, 1));
  useCenteredOffset(offsetX, scale, centeredPoint?.[0], contentSize.width, paneSize.width);
  useCenteredOffset(offsetY, scale, centeredPoint?.[1], contentSize.height, paneSize.height);

  function getMaxOffsets(atScale: number): [number, number] {
    'worklet';
    return [
      getMaxOffset(contentSize.width, paneSize.width, atScale),
      getMaxOffset(contentSize.height, paneSize.height, atScale),
    ];
  }

  /** Returns the offsets that keep the content under the viewport point `x`, `y` in place. */
  function getZoomedOffsets(nextScale: number, x: number, y: number): [number, number] {
    'worklet';
    const ratio = nextScale / scale.get();
    const [maxX, maxY] = getMaxOffsets(nextScale);
    const focusX = x - paneSize.width / 2;
    const focusY = (y % (paneSize.height + PANE_GAP)) - paneSize.height / 2;
    return [
      clamp(focusX + (offsetX.get() - focusX) * ratio, -maxX, maxX),
      clamp(focusY + (offsetY.get() - focusY) * ratio, -maxY, maxY),
    ];
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const [x, y] = getZoomedOffsets(nextScale, focalX, focalY);
    offsetX.set(x);
    offsetY.set(y);
    scale.set(nextScale);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onEnd((event) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const [x, y] = getZoomedOffsets(nextScale, event.x, event.y);
      offsetX.set(withTiming(x));
      offsetY.set(withTiming(y));
      scale.set(withTiming(nextScale));
    });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const [maxX, maxY] = getMaxOffsets(scale.get());
      offsetX.set(clamp(offsetX.get() + changeX, -maxX, maxX));
      offsetY.set(clamp(offsetY.get() + changeY, -maxY, maxY));
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }, hasSucceeded) => {
      const [maxX, maxY] = getMaxOffsets(scale.get());
      offsetX.set(withDecay({ velocity: velocityX, clamp: [-maxX, maxX] }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: [-maxY, maxY] }));
      const isSwipe = Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (hasSucceeded && isSwipe && scale.get() === 1)
        scheduleOnRN(onSwipe, translationX < 0 ? 'left' : 'right');
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        {panes.map((pane, index) => (
          <View key={pane.key} style={[styles.pane, index > 0 && styles.lowerPane]}>
            <Animated.View style={[contentSize, transformStyle]}>{pane}</Animated.View>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: { flex: 1, gap: PANE_GAP },
  pane: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  lowerPane: { borderTopWidth: 2, borderTopColor: colors.accent.text },
}));
