import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../../domain/geometry';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  viewportSize: Size;
  /** Content that is taller than the viewport starts at its top and can be dragged. */
  contentSize: Size;
  /** A horizontal swipe while not zoomed in. */
  onSwipe(direction: 'left' | 'right'): void;
  children: ReactNode;
}

/** Returns how far content of `contentLength` may move from the center at `scale`. */
function getMaxOffset(contentLength: number, viewportLength: number, scale: number): number {
  'worklet';
  return Math.max(0, (contentLength * scale - viewportLength) / 2);
}

export function ZoomableView({
  viewportSize,
  contentSize,
  onSwipe,
  children,
}: ZoomableViewProps): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(getMaxOffset(contentSize.height, viewportSize.height, 1));

  function getMaxOffsets(atScale: number): [number, number] {
    'worklet';
    return [
      getMaxOffset(contentSize.width, viewportSize.width, atScale),
      getMaxOffset(contentSize.height, viewportSize.height, atScale),
    ];
  }

  /** Returns the offsets that keep the content under the viewport point `x`, `y` in place. */
  function getZoomedOffsets(nextScale: number, x: number, y: number): [number, number] {
    'worklet';
    const ratio = nextScale / scale.get();
    const [maxX, maxY] = getMaxOffsets(nextScale);
    const focusX = x - viewportSize.width / 2;
    const focusY = y - viewportSize.height / 2;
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
        <Animated.View style={[contentSize, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
