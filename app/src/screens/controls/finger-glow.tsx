import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { centered, colors, getCircleStyle, getTint } from '../../components/theme';
import { LongPressRing } from './long-press-ring';
import type { TouchMotion } from './touch-motion';

const GLOW_RADIUS_DP = 130;
const GLOW_DIAMETER_DP = 2 * GLOW_RADIUS_DP;
const FINGERTIP_DIAMETER_DP = 52;

/** The glow, trail, long-press ring and tap ripple under the finger. */
export const FingerGlow = memo(function FingerGlow({
  motion,
}: {
  motion: TouchMotion;
}): ReactElement {
  const { cardOffset, finger, fingerOpacity, rippleProgress, longPressProgress } = motion;

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().position.x - cardOffset.get().x },
      { translateY: finger.get().position.y - cardOffset.get().y },
    ],
  }));
  const opacityStyle = useAnimatedStyle(() => ({ opacity: fingerOpacity.get() }));
  const trailStyle = useAnimatedStyle(() => {
    const { origin, position } = finger.get();
    const deltaX = position.x - origin.x;
    const deltaY = position.y - origin.y;
    const length = Math.min(Math.hypot(deltaX, deltaY) / GLOW_RADIUS_DP, 1);
    return {
      opacity: length,
      transform: [{ rotate: `${Math.atan2(deltaY, deltaX)}rad` }, { scaleX: 0.3 + 0.8 * length }],
    };
  });
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - rippleProgress.get(),
    transform: [{ scale: 0.3 + 0.7 * rippleProgress.get() }],
  }));

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <Animated.View style={[styles.layer, opacityStyle]}>
        <Glow />
        <Animated.View style={[styles.layer, trailStyle]}>
          <Trail />
        </Animated.View>
        <View style={styles.fingertip} />
        <View style={styles.layer}>
          <LongPressRing progress={longPressProgress} />
        </View>
      </Animated.View>
      <Animated.View style={[styles.ripple, rippleStyle]} />
    </Animated.View>
  );
});

function Glow(): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={GLOW_DIAMETER_DP} height={GLOW_DIAMETER_DP} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.4} />
          <Stop offset={0.5} stopColor={colors.accent} stopOpacity={0.14} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx="50%" cy="50%" r={GLOW_RADIUS_DP} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Extends left from the centre; its parent rotates it to follow the swipe. */
function Trail(): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={GLOW_DIAMETER_DP} height={FINGERTIP_DIAMETER_DP}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.3} />
        </LinearGradient>
      </Defs>
      <Rect width={GLOW_RADIUS_DP} height={FINGERTIP_DIAMETER_DP} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  anchor: {
    ...getCircleStyle(GLOW_DIAMETER_DP),
    position: 'absolute',
    top: -GLOW_RADIUS_DP,
    left: -GLOW_RADIUS_DP,
  },
  layer: { ...StyleSheet.absoluteFill, ...centered },
  fingertip: {
    ...getCircleStyle(FINGERTIP_DIAMETER_DP),
    backgroundColor: colors.mutedAccent,
    borderColor: colors.accent,
    borderWidth: 1,
  },
  ripple: { ...getCircleStyle(180), backgroundColor: getTint('accent', 0.35) },
});
