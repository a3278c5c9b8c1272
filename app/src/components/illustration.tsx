import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { centered, colors, getTint, radii, type Tone } from './theme';

const PULSE_DURATION_MS = 1400;
const MIN_DIAMETER_DP = 56;
const MAX_DIAMETER_DP = 200;

interface Ring {
  diameter: `${number}%`;
  fillOpacity: number;
  borderOpacity: number;
}

const RINGS: Ring[] = [
  { diameter: '100%', fillOpacity: 0.03, borderOpacity: 0.08 },
  { diameter: '76%', fillOpacity: 0.04, borderOpacity: 0.15 },
  { diameter: '54%', fillOpacity: 0.05, borderOpacity: 0.26 },
];
const PULSE_RING: Ring = { diameter: '100%', fillOpacity: 0.12, borderOpacity: 0.7 };

interface IllustrationProps {
  icon: LucideIcon;
  tone?: Tone;
  isPulsing?: boolean;
}

/**
 * An icon inside concentric rings. It takes only the height that its siblings leave free, and is
 * hidden when that is too little.
 */
export function Illustration({
  icon: Glyph,
  tone = 'accent',
  isPulsing = false,
}: IllustrationProps): ReactElement {
  const [isTooSmall, setIsTooSmall] = useState(false);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setIsTooSmall(nativeEvent.layout.height < MIN_DIAMETER_DP)}
      style={styles.frame}
    >
      <View style={[styles.square, isTooSmall && styles.hidden]}>
        {RINGS.map((ring) => (
          <View key={ring.diameter} style={getRingStyle(ring, tone)} />
        ))}
        {isPulsing && <Pulse tone={tone} />}
        <Glyph color={colors[tone]} size="24%" />
      </View>
    </View>
  );
}

function Pulse({ tone }: { tone: Tone }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1));
  }, [progress]);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.54 + 0.6 * progress.get() }],
  }));

  return <Animated.View style={[getRingStyle(PULSE_RING, tone), pulseStyle]} />;
}

function getRingStyle({ diameter, fillOpacity, borderOpacity }: Ring, tone: Tone): ViewStyle {
  return {
    position: 'absolute',
    width: diameter,
    height: diameter,
    backgroundColor: getTint(tone, fillOpacity),
    borderColor: getTint(tone, borderOpacity),
    borderRadius: radii.full,
    borderWidth: 1,
  };
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', alignItems: 'center', flexGrow: 1, maxHeight: MAX_DIAMETER_DP },
  square: { ...centered, position: 'absolute', height: '100%', aspectRatio: 1 },
  hidden: { opacity: 0 },
});
