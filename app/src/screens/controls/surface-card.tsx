import { memo, type ReactElement, type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors, controlStates, outlinedSurface, radii } from '../../components/theme';

const DOT_SPACING_DP = 20;

export interface Size {
  width: number;
  height: number;
}

interface SurfaceCardProps {
  /** Receives the card's size, which is zero until the first layout. */
  children: (size: Size) => ReactNode;
  isDimmed?: boolean;
  ref?: Ref<View>;
}

export function SurfaceCard({ children, isDimmed = false, ref }: SurfaceCardProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      ref={ref}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.card, isDimmed && controlStates.disabled]}
    >
      {size.height > 0 && <Texture width={size.width} height={size.height} />}
      {children(size)}
    </View>
  );
}

/** A soft highlight and a dot grid, both fading towards the edges. */
const Texture = memo(function Texture({ width, height }: Size): ReactElement {
  const gradientId = useId();
  const fill = `url(#${gradientId})`;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse
        cx={width / 2}
        cy={height / 2}
        rx={width * 0.75}
        ry={height * 0.625}
        fill={fill}
        opacity={0.06}
      />
      <Path d={getDotGridPath({ width, height })} fill={fill} opacity={0.26} />
    </Svg>
  );
});

/** Returns one path with a 2-point dot at each grid position, aligned to the centre. */
function getDotGridPath({ width, height }: Size): string {
  let path = '';
  for (let x = (width / 2) % DOT_SPACING_DP; x < width; x += DOT_SPACING_DP) {
    for (let y = (height / 2) % DOT_SPACING_DP; y < height; y += DOT_SPACING_DP) {
      path += `M${x - 2} ${y - 1}a1 1 0 0 0 2 0a1 1 0 0 0 -2 0`;
    }
  }
  return path;
}

const styles = StyleSheet.create({
  card: { ...outlinedSurface, flex: 1, borderRadius: radii.surface, overflow: 'hidden' },
});
