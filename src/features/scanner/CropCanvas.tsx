import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { SCANNER_COLORS } from '../../design/colors';
import { playHaptic } from '../../design/haptics';
import { RADIUS, TOUCH_TARGET } from '../../design/tokens';
import { getBoxWidth, type Box, type Point, type Quad, type Size } from '../../domain/geometry';
import { mapQuad } from '../../domain/quads';
import { PageBox, PhysicalLayer } from '../../shared/PageBox';
import { moveCorner } from './cropGeometry';
import { Magnifier } from './Magnifier';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
/** A screen reader's step moves a corner by this fraction of its way to the opposite one. */
const ACCESSIBLE_STEP = 0.01;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CropCanvasProps {
  photoUri: string;
  photoSize: Size;
  /** The area that fills `size`. Like `quad`, in pixels of the photo. */
  bounds: Box;
  quad: Quad;
  size: Size;
  onChange(quad: Quad): void;
}

export function CropCanvas({
  photoUri,
  photoSize,
  bounds,
  quad,
  size,
  onChange,
}: CropCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [drag, setDrag] = useState<{ index: number; origin: Point } | null>(null);
  const scale = size.width / getBoxWidth(bounds);
  const toViewPoint = ([x, y]: Point): Point => [(x - bounds[0]) * scale, (y - bounds[1]) * scale];
  const corners = mapQuad(quad, toViewPoint);
  const photoBox: Box = [
    ...toViewPoint([0, 0]),
    ...toViewPoint([photoSize.width, photoSize.height]),
  ];
  const outline = `M${corners.flat().join(' ')}Z`;

  function setCorner(index: number, target: Point): void {
    const movedQuad = moveCorner(quad, index, target, bounds);
    if (movedQuad) onChange(movedQuad);
  }

  function stepCorner(index: number, isOutward: boolean): void {
    const [[x, y], [oppositeX, oppositeY]] = [quad[index], quad[(index + 2) % 4]];
    const step = isOutward ? -ACCESSIBLE_STEP : ACCESSIBLE_STEP;
    setCorner(index, [x + (oppositeX - x) * step, y + (oppositeY - y) * step]);
  }

  function createDragGesture(index: number): ReturnType<typeof Gesture.Pan> {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => {
        playHaptic('selection');
        setDrag({ index, origin: quad[index] });
      })
      .onUpdate(({ translationX, translationY }) => {
        if (drag?.index !== index || (translationX === 0 && translationY === 0)) return;
        setCorner(index, [
          drag.origin[0] + translationX / scale,
          drag.origin[1] + translationY / scale,
        ]);
      })
      .onFinalize(() => setDrag(null));
  }

  return (
    <PhysicalLayer>
      <PageBox box={photoBox} pageSize={size}>
        <Image source={{ uri: photoUri }} style={StyleSheet.absoluteFill} />
      </PageBox>
      <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
        <Path
          d={`M0 0H${size.width}V${size.height}H0Z${outline}`}
          fill={SCANNER_COLORS.scrim}
          fillRule="evenodd"
        />
        <Path d={outline} fill="none" stroke={SCANNER_COLORS.accent} strokeWidth={2} />
      </Svg>
      {corners.map(([x, y], index) => (
        <GestureDetector key={index} gesture={createDragGesture(index)}>
          <View
            accessible
            role="slider"
            aria-label={t(`scanner.${CORNER_NAMES[index]}`)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round((100 * x) / size.width)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              stepCorner(index, nativeEvent.actionName === 'increment')
            }
            style={[styles.target, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }]}
          >
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      ))}
      {drag && (
        <Magnifier
          photoUri={photoUri}
          photoBox={photoBox}
          corners={corners}
          focus={corners[drag.index]}
          parentWidth={size.width}
        />
      )}
    </PhysicalLayer>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: SCANNER_COLORS.text,
    backgroundColor: SCANNER_COLORS.accent,
  },
});
