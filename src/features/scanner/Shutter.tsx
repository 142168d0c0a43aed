import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { SCANNER_COLORS } from '../../design/colors';
import { Touchable } from '../../design/Touchable';

export const COUNTDOWN_MS = 1300;

const SIZE = 76;
const CENTER = SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: CENTER - 2, strokeWidth: 4, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function CountdownRing(): ReactElement {
  const remainingLength = useSharedValue(RING_LENGTH);
  useEffect(() => {
    // The ring tells the time that is left, so it also runs when motion is reduced.
    const timing = {
      duration: COUNTDOWN_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    remainingLength.set(withTiming(0, timing));
  }, [remainingLength]);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: remainingLength.get() }));
  return (
    <AnimatedCircle
      {...RING}
      animatedProps={animatedProps}
      stroke={SCANNER_COLORS.good}
      strokeDasharray={[RING_LENGTH, RING_LENGTH]}
    />
  );
}

interface ShutterProps {
  isCountingDown: boolean;
  disabled: boolean;
  onPress(): void;
}

export function Shutter({ isCountingDown, ...props }: ShutterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable label={t('scanner.takePhoto')} {...props}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={{ transform: [{ rotate: '-90deg' }] }}>
        <Circle {...RING} stroke={SCANNER_COLORS.text} strokeOpacity={0.3} />
        {isCountingDown && <CountdownRing />}
        <Circle cx={CENTER} cy={CENTER} r={CENTER - 9} fill={SCANNER_COLORS.text} />
      </Svg>
    </Touchable>
  );
}
