import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../../components/icon';
import { centered, colors, getCircleStyle } from '../../components/theme';
import { DIRECTIONS, type RemoteKey } from '../../domain/keys';
import { KEY_APPEARANCE } from './key-appearance';
import { RadialSlot } from './radial-slot';
import type { Size } from './surface-card';

const MIN_RADIUS_DP = 18;
const MAX_RADIUS_DP = 128;
const RADIUS_RATIO = 0.35;

interface GuidesProps {
  areaSize: Size;
  highlightedKey: RemoteKey | null;
  highlightOpacity: SharedValue<number>;
}

/** The four arrows and the centre dot. They take no touches, and are hidden if they would overlap. */
export function Guides({ areaSize, highlightedKey, highlightOpacity }: GuidesProps): ReactElement {
  const radiusX = Math.min(MAX_RADIUS_DP, areaSize.width * RADIUS_RATIO);
  const radiusY = Math.min(MAX_RADIUS_DP, areaSize.height * RADIUS_RATIO);
  const radii = { Up: radiusY, Down: radiusY, Left: radiusX, Right: radiusX };
  const arrowSize = 16 + radiusY / 8;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: highlightOpacity.get(),
    transform: [{ scale: 1 + 0.3 * highlightOpacity.get() }],
  }));

  return (
    <View testID="guide-arrows" style={[styles.guides, radiusY < MIN_RADIUS_DP && styles.hidden]}>
      <View style={[styles.centerRing, getCircleStyle(radiusY / 2)]}>
        <View style={styles.dot} />
        {highlightedKey === 'Select' && (
          <Animated.View style={[styles.dot, styles.highlightedDot, highlightStyle]} />
        )}
      </View>
      {DIRECTIONS.map((direction) => (
        <RadialSlot key={direction} direction={direction} radius={radii[direction]}>
          <Icon glyph={KEY_APPEARANCE[direction].icon} color="guide" size={arrowSize} />
          {highlightedKey === direction && (
            <Animated.View style={[StyleSheet.absoluteFill, highlightStyle]}>
              <Icon glyph={KEY_APPEARANCE[direction].icon} color="accent" size={arrowSize} />
            </Animated.View>
          )}
        </RadialSlot>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guides: { ...StyleSheet.absoluteFill, ...centered },
  hidden: { opacity: 0 },
  centerRing: { borderWidth: 1, borderColor: colors.track },
  dot: { ...getCircleStyle(10), backgroundColor: colors.guide },
  highlightedDot: { position: 'absolute', backgroundColor: colors.accent },
});
