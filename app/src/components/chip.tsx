import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconGlyph } from './icon';
import { centered, getTint, iconSizes, maxFontScales, radii, spacing, type Tone } from './theme';
import { useIsLargeTextLayout } from './use-is-large-text-layout';

export function Chip({
  icon,
  label,
  tone,
}: {
  icon?: IconGlyph;
  label: string;
  tone: Tone;
}): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(tone) }]}>
      {!isLargeText && icon && <Icon glyph={icon} color={tone} size={iconSizes.sm} />}
      <AppText variant="captionLabel" color={tone} maxFontSizeMultiplier={maxFontScales.fixed}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...centered,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: 28,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
