import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../../components/icon';
import { centered, colors, getCircleStyle } from '../../components/theme';
import { DIRECTIONS, type RemoteKey } from '../../domain/keys';
import { KEY_APPEARANCE } from './key-appearance';
import { RadialSlot } from './radial-slot';
import type { Size } from './surface-card';

const MAX_RADIUS_DP = 128;

interface GuidesProps {
  cardSize: Size;
  highlightedKey: RemoteKey | null;
  highlightOpacity: SharedValue<number>;
}

/** The four arrows and the centre dot. They take no touches. */
export function Guides({ cardSize, highlightedKey, highlightOpacity }: GuidesProps): ReactElement {
  const radius = Math.min(MAX_RADIUS_DP, cardSize.width * 0.36, cardSize.height * 0.3);
  const arrowSize = 16 + radius / 8;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: highlightOpacity.get(),
    transform: [{ scale: 1 + 0.3 * highlightOpacity.get() }],
  }));

  return (
    <View testID="guide-arrows" style={styles.guides}>
      <View style={[styles.centerRing, getCircleStyle(radius / 2)]}>
        <View style={styles.dot} />
        {highlightedKey === 'Select' && (
          <Animated.View style={[styles.dot, styles.highlightedDot, highlightStyle]} />
        )}
      </View>
      {DIRECTIONS.map((direction) => (
        <RadialSlot key={direction} direction={direction} radius={radius}>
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
  centerRing: { borderWidth: 1, borderColor: colors.track },
  dot: { ...getCircleStyle(10), backgroundColor: colors.guide },
  highlightedDot: { position: 'absolute', backgroundColor: colors.accent },
});
