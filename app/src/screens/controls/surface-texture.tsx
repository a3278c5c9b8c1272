import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { centered, colors } from '../../components/theme';

// The size is fixed, because the system keyboard resizes the card on every frame of its animation.
const WIDTH_DP = 440;
const HEIGHT_DP = 600;
const DOT_SPACING_DP = 20;

/** A soft highlight and a dot grid in the centre of the card, both fading towards the edges. */
export const SurfaceTexture = memo(function SurfaceTexture(): ReactElement {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <View style={styles.container}>
      <Svg width={WIDTH_DP} height={HEIGHT_DP} style={styles.drawing}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.accent} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH_DP} height={HEIGHT_DP} fill={fill} opacity={0.06} />
        <Path d={getDotGridPath()} fill={fill} opacity={0.24} />
      </Svg>
    </View>
  );
});

/** Returns one path with a 2-point dot at each grid position. */
function getDotGridPath(): string {
  let path = '';
  for (let x = 0; x <= WIDTH_DP; x += DOT_SPACING_DP) {
    for (let y = 0; y <= HEIGHT_DP; y += DOT_SPACING_DP) {
      path += `M${x - 1} ${y}a1 1 0 0 0 2 0a1 1 0 0 0 -2 0`;
    }
  }
  return path;
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, ...centered, pointerEvents: 'none' },
  drawing: { flexShrink: 0 },
});
