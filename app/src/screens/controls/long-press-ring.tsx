import type { ReactElement } from 'react';
import Animated, { interpolate, type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../components/theme';

// Wide enough to be seen around a thumb.
const RADIUS_DP = 44;
const STROKE_WIDTH_DP = 3;
const CENTER_DP = RADIUS_DP + STROKE_WIDTH_DP;
const CIRCUMFERENCE_DP = 2 * Math.PI * RADIUS_DP;
const HALF_ARC = `a${RADIUS_DP} ${RADIUS_DP} 0 0 1 0`;
/** A circle drawn clockwise from the top. */
const RING_PATH = `M${CENTER_DP} ${STROKE_WIDTH_DP} ${HALF_ARC} ${2 * RADIUS_DP} ${HALF_ARC} ${-2 * RADIUS_DP}`;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function LongPressRing({ progress }: { progress: SharedValue<number> }): ReactElement {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE_DP * (1 - progress.get()),
    // Hidden at first, so that taps and swipes do not flash it.
    strokeOpacity: interpolate(progress.get(), [0.3, 0.5], [0, 1], 'clamp'),
  }));

  return (
    <Svg width={2 * CENTER_DP} height={2 * CENTER_DP}>
      <AnimatedPath
        d={RING_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH_DP}
        strokeLinecap="round"
        strokeDasharray={[CIRCUMFERENCE_DP, CIRCUMFERENCE_DP]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
