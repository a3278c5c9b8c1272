import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon, type IconGlyph } from './icon';
import { getCircleStyle, getTint, type Tone } from './theme';

const MIN_DIAMETER_DP = 88;
const MAX_DIAMETER_DP = 200;
/** The window height that the text and buttons around an illustration need first. */
const RESERVED_HEIGHT_DP = 520;
const PULSE_DURATION_MS = 1400;

const RINGS = [
  { scale: 1, fillOpacity: 0.03, borderOpacity: 0.08 },
  { scale: 0.76, fillOpacity: 0.04, borderOpacity: 0.15 },
  { scale: 0.54, fillOpacity: 0.05, borderOpacity: 0.26 },
];

interface IllustrationProps {
  icon: IconGlyph;
  tone?: Tone;
  isPulsing?: boolean;
}

/** An icon inside concentric rings. It shrinks on small phones and with large system text. */
export function Illustration({
  icon,
  tone = 'accent',
  isPulsing = false,
}: IllustrationProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height / fontScale - RESERVED_HEIGHT_DP;
  const diameter = clamp(freeHeight, MIN_DIAMETER_DP, MAX_DIAMETER_DP);

  return (
    <View style={[styles.illustration, getCircleStyle(diameter)]}>
      {RINGS.map((ring) => (
        <View key={ring.scale} style={getRingStyle(ring, diameter, tone)} />
      ))}
      {isPulsing && <Pulse diameter={diameter} tone={tone} />}
      <Icon glyph={icon} color={tone} size={12 + diameter * 0.16} />
    </View>
  );
}

function Pulse({ diameter, tone }: { diameter: number; tone: Tone }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.54 + 0.6 * progress.get() }],
  }));

  const ring = { scale: 1, fillOpacity: 0.12, borderOpacity: 0.7 };
  return <Animated.View style={[getRingStyle(ring, diameter, tone), pulseStyle]} />;
}

function getRingStyle(ring: (typeof RINGS)[number], diameter: number, tone: Tone): ViewStyle {
  return {
    ...getCircleStyle(diameter * ring.scale),
    position: 'absolute',
    backgroundColor: getTint(tone, ring.fillOpacity),
    borderColor: getTint(tone, ring.borderOpacity),
    borderWidth: 1,
  };
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
});
