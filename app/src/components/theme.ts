import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  background: '#06070A',
  surface: '#12141B',
  raised: '#1D202A',
  floating: '#272B38',
  track: '#343846',
  border: 'rgba(255, 255, 255, 0.07)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.68)',
  text: '#F2F3F7',
  secondaryText: '#9DA2B2',
  guide: '#626879',
  accent: '#8FA4FF',
  mutedAccent: '#59669F',
  onAccent: '#0A0F2B',
  success: '#45D98A',
  warning: '#FFC45A',
  danger: '#FF7373',
};

export type ColorName = keyof typeof colors;

export type Tone = 'accent' | 'success' | 'warning' | 'danger';

export function getTint(tone: Tone, opacity = 0.14): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors[tone] + alpha.padStart(2, '0');
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radii = { tile: 16, card: 22, sheet: 32, surface: 36, full: 999 };

export const sizes = { touchTarget: 44, button: 52, row: 56, header: 64 };

export const iconSizes = { sm: 16, md: 20, lg: 24 };

export const durationsMs = { fast: 140, normal: 240, slow: 420 };

// Android selects a custom font by family name, so each weight is its own family.
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.9 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionLabel: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  notice: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

/** How far system text scaling may enlarge text that can wrap, and text in a fixed layout. */
export const maxFontScales = { flowing: 2, fixed: 1.25 };

export const controlStates = {
  pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
  highlighted: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.38 },
} satisfies Record<string, ViewStyle>;

/** The fill and outline of cards, fields and button groups. */
export const outlinedSurface = {
  backgroundColor: colors.surface,
  borderColor: colors.border,
  borderWidth: 1,
} satisfies ViewStyle;

export const centered = { alignItems: 'center', justifyContent: 'center' } satisfies ViewStyle;

/** Returns the style of a circle that centres its content. */
export function getCircleStyle(diameter: number): ViewStyle {
  return { ...centered, width: diameter, height: diameter, borderRadius: diameter / 2 };
}
