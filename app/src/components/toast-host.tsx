import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './app-text';
import { Icon } from './icon';
import { CircleAlertIcon, InfoIcon } from './icons';
import { colors, maxFontScales, outlinedSurface, radii, sizes, spacing } from './theme';

const TOAST_CONFIG: ToastConfig = {
  error: (params) => <ToastPill {...params} />,
  info: (params) => <ToastPill {...params} />,
};

/** Shows the toasts of one route, below its header or over it. */
export function ToastHost({ isBelowHeader }: { isBelowHeader: boolean }): ReactElement | null {
  const { top } = useSafeAreaInsets();
  // The library uses whichever host rendered last, which could be one under a modal.
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        type="info"
        topOffset={top + spacing.sm + (isBelowHeader ? sizes.header : 0)}
      />
    </View>
  );
}

function ToastPill({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  const isError = type === 'error';
  return (
    <View aria-hidden={!isVisible} style={styles.pill}>
      <Icon glyph={isError ? CircleAlertIcon : InfoIcon} color={isError ? 'danger' : 'accent'} />
      <AppText
        variant="notice"
        role="alert"
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.message}
      >
        {text1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  pill: {
    ...outlinedSurface,
    backgroundColor: colors.floating,
    borderRadius: radii.card,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  message: { flexShrink: 1 },
});
