import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconGlyph } from './icon';
import {
  centered,
  type ColorName,
  colors,
  controlStates,
  getTint,
  maxFontScales,
  radii,
  sizes,
  spacing,
} from './theme';
import { useIsLargeTextLayout } from './use-is-large-text-layout';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: 'onAccent' },
  secondary: { backgroundColor: colors.raised, color: 'text' },
  text: { backgroundColor: 'transparent', color: 'accent' },
  danger: { backgroundColor: getTint('danger'), color: 'danger' },
  tinted: { backgroundColor: getTint('accent'), color: 'accent' },
} satisfies Record<string, { backgroundColor: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = VARIANTS[isBusy ? 'tinted' : variant];
  const isLargeText = useIsLargeTextLayout();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        pressed && controlStates.pressed,
        isDisabled && controlStates.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && !isLargeText && icon && <Icon glyph={icon} color={color} />}
      <AppText
        variant="label"
        color={color}
        isCentered
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
