import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { SCANNER_COLORS } from '../../design/colors';
import { getBoxHeight, getBoxWidth, type Box, type Point, type Quad } from '../../domain/geometry';

const DIAMETER = 112;
const RADIUS = DIAMETER / 2;
const ZOOM = 2.6;
/** Between the corner and the magnifier, so that the finger does not cover it. */
const CORNER_OFFSET = 36;

interface MagnifierProps {
  photoUri: string;
  /** Like `corners`, in the coordinates of the parent. */
  photoBox: Box;
  corners: Quad;
  focus: Point;
  parentWidth: number;
}

function getPosition([x, y]: Point, parentWidth: number): { left: number; top: number } {
  const top = y - CORNER_OFFSET - DIAMETER;
  if (top >= -CORNER_OFFSET) {
    return { left: Math.min(Math.max(x - RADIUS, 0), parentWidth - DIAMETER), top };
  }
  const left = x < parentWidth / 2 ? x + CORNER_OFFSET : x - CORNER_OFFSET - DIAMETER;
  return { left, top: -CORNER_OFFSET };
}

export function Magnifier({
  photoUri,
  photoBox,
  corners,
  focus,
  parentWidth,
}: MagnifierProps): ReactElement {
  const magnifyPoint = ([x, y]: Point): Point => [
    (x - focus[0]) * ZOOM + RADIUS,
    (y - focus[1]) * ZOOM + RADIUS,
  ];
  const [left, top] = magnifyPoint([photoBox[0], photoBox[1]]);
  const photoSize = { width: getBoxWidth(photoBox) * ZOOM, height: getBoxHeight(photoBox) * ZOOM };
  return (
    <View aria-hidden style={[styles.magnifier, getPosition(focus, parentWidth)]}>
      <Image
        source={{ uri: photoUri }}
        fadeDuration={0}
        style={{ position: 'absolute', left, top, ...photoSize }}
      />
      <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        <Polygon
          points={corners.map(magnifyPoint).join(' ')}
          fill="none"
          stroke={SCANNER_COLORS.accent}
          strokeWidth={1.5}
        />
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={6}
          fill="none"
          stroke={SCANNER_COLORS.accent}
          strokeWidth={1.5}
        />
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS}
          fill="none"
          stroke={SCANNER_COLORS.text}
          strokeWidth={6}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  magnifier: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderRadius: RADIUS,
    backgroundColor: SCANNER_COLORS.background,
    pointerEvents: 'none',
  },
});
