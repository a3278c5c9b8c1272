import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import {
  centered,
  type ColorName,
  colors,
  durationsMs,
  getCircleStyle,
  getTint,
  iconSizes,
  outlinedSurface,
  spacing,
} from '../../components/theme';
import { useMountProgress } from '../../components/use-mount-progress';
import { SWIPE_KEYS } from '../../domain/gesture-recognizer';
import { type Direction, DIRECTIONS } from '../../domain/keys';
import { KEY_APPEARANCE } from './key-appearance';
import { RadialSlot } from './radial-slot';
import type { Size } from './surface-card';

const RADIUS_DP = 108;
const OPTION_DIAMETER_DP = 86;
/** The area in which the overlay fits without scaling. */
const FULL_SIZE: Size = { width: 326, height: 310 };
const MIN_SCALE = 0.3;
const HIGHLIGHT_TIMING = { duration: 80 };

interface SecondaryOverlayProps {
  areaSize: Size;
  aimedDirection: SharedValue<Direction | null>;
}

export function SecondaryOverlay({
  areaSize,
  aimedDirection,
}: SecondaryOverlayProps): ReactElement {
  const fitScale = Math.min(areaSize.width / FULL_SIZE.width, areaSize.height / FULL_SIZE.height);
  const progress = useMountProgress(durationsMs.fast);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: clamp(fitScale, MIN_SCALE, 1) * (0.8 + 0.2 * progress.get()) }],
  }));

  return (
    <Animated.View style={[styles.overlay, entryStyle]}>
      <View style={styles.ring} />
      {DIRECTIONS.map((direction) => (
        <RadialSlot key={direction} direction={direction} radius={RADIUS_DP}>
          <Option direction={direction} aimedDirection={aimedDirection} />
        </RadialSlot>
      ))}
    </Animated.View>
  );
}

interface OptionProps {
  direction: Direction;
  aimedDirection: SharedValue<Direction | null>;
}

function Option({ direction, aimedDirection }: OptionProps): ReactElement {
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(aimedDirection.get() === direction ? 1 : 0, HIGHLIGHT_TIMING),
  }));
  return (
    <View style={styles.option}>
      <OptionLabel direction={direction} color="text" />
      <Animated.View aria-hidden style={[styles.highlight, highlightStyle]}>
        <OptionLabel direction={direction} color="onAccent" />
      </Animated.View>
    </View>
  );
}

function OptionLabel({
  direction,
  color,
}: {
  direction: Direction;
  color: ColorName;
}): ReactElement {
  const { icon, label } = KEY_APPEARANCE[SWIPE_KEYS.secondary[direction]];
  return (
    <View style={styles.label}>
      <Icon glyph={icon} color={color} size={iconSizes.lg} />
      <AppText variant="captionLabel" color={color} allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, ...centered },
  ring: { ...getCircleStyle(2 * RADIUS_DP), borderWidth: 1, borderColor: getTint('accent', 0.2) },
  option: {
    ...getCircleStyle(OPTION_DIAMETER_DP),
    ...outlinedSurface,
    backgroundColor: colors.floating,
  },
  highlight: {
    ...getCircleStyle(OPTION_DIAMETER_DP + spacing.sm),
    position: 'absolute',
    backgroundColor: colors.accent,
  },
  label: { alignItems: 'center', gap: spacing.xs },
});
