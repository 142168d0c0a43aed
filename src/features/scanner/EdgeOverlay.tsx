import { useEffect, type ReactElement } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { SCANNER_COLORS } from '../../design/colors';
import { DURATION_MS } from '../../design/tokens';
import type { Quad, Size } from '../../domain/geometry';
import { scaleQuad } from '../../domain/quads';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The guide's distance from the sides of the preview, as fractions that give it the shape of A4. */
const GUIDE_INSET = { x: 0.12, y: 0.097 };
const BRACKET_LENGTH = 30;

interface CornerDotProps {
  coordinates: SharedValue<number[]>;
  index: number;
  color: string;
}

function CornerDot({ coordinates, index, color }: CornerDotProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    cx: coordinates.get()[2 * index],
    cy: coordinates.get()[2 * index + 1],
  }));
  return (
    <AnimatedCircle
      animatedProps={animatedProps}
      r={7}
      fill={color}
      stroke={SCANNER_COLORS.text}
      strokeWidth={2.5}
    />
  );
}

function PageOutline({ corners, color }: { corners: Quad; color: string }): ReactElement {
  const coordinates = useSharedValue(corners.flat());
  useEffect(() => {
    coordinates.set(withTiming(corners.flat(), { duration: DURATION_MS.normal }));
  }, [coordinates, corners]);
  const animatedProps = useAnimatedProps(() => ({ d: `M${coordinates.get().join(' ')}Z` }));
  return (
    <>
      <AnimatedPath
        animatedProps={animatedProps}
        fill={color}
        fillOpacity={0.12}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {corners.map((_, index) => (
        <CornerDot key={index} coordinates={coordinates} index={index} color={color} />
      ))}
    </>
  );
}

function Guide({ size: { width, height }, color }: { size: Size; color: string }): ReactElement {
  const brackets = [-1, 1].flatMap((signX) =>
    [-1, 1].map((signY) => {
      const x = width * (0.5 + signX * (0.5 - GUIDE_INSET.x));
      const y = height * (0.5 + signY * (0.5 - GUIDE_INSET.y));
      return `M${x - signX * BRACKET_LENGTH} ${y}H${x}V${y - signY * BRACKET_LENGTH}`;
    }),
  );
  return (
    <Path
      d={brackets.join('')}
      fill="none"
      stroke={color}
      strokeWidth={3.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface EdgeOverlayProps {
  /** As fractions of `size`. Null shows a guide for placing the page. */
  corners: Quad | null;
  color: string;
  size: Size;
}

export function EdgeOverlay({ corners, color, size }: EdgeOverlayProps): ReactElement {
  return (
    <Svg aria-hidden {...size}>
      {corners ? (
        <PageOutline corners={scaleQuad(corners, size.width, size.height)} color={color} />
      ) : (
        <Guide size={size} color={color} />
      )}
    </Svg>
  );
}
