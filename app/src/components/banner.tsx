import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconGlyph } from './icon';
import { getTint, maxFontScales, radii, spacing, type Tone } from './theme';

interface BannerProps {
  icon: IconGlyph;
  tone: Tone;
  message: string;
  trailing?: ReactNode;
}

export function Banner({ icon, tone, message, trailing }: BannerProps): ReactElement {
  return (
    <View style={[styles.banner, { backgroundColor: getTint(tone) }]}>
      <Icon glyph={icon} color={tone} />
      <AppText
        variant="notice"
        color={tone}
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.message}
      >
        {message}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.tile,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1 },
});
