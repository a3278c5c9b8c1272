import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, colors, iconSizes } from './theme';

export type IconGlyph = ComponentType<{ color: string; size: number }>;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

export function Icon({
  glyph: Glyph,
  color = 'text',
  size = iconSizes.md,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
