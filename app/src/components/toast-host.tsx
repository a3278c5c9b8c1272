import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './app-text';
import { Icon } from './icon';
import { CircleAlertIcon, InfoIcon } from './icons';
import { colors, maxFontScales, outlinedSurface, radii, sizes, spacing } from './theme';

/** Shows the toasts of one route, below its header or in place of the header's title. */
export function ToastHost({ isOverTitle }: { isOverTitle: boolean }): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library uses whichever host rendered last, which could be one under a modal.
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  function renderToast(params: ToastConfigParams<unknown>): ReactElement {
    return <ToastPill {...params} isOverTitle={isOverTitle} />;
  }

  return (
    <View style={styles.host}>
      <Toast
        config={{ error: renderToast, info: renderToast }}
        type="info"
        animationConfig={isMotionReduced ? { type: 'timing', duration: 0 } : undefined}
        topOffset={top + spacing.sm + (isOverTitle ? 0 : sizes.header)}
      />
    </View>
  );
}

interface ToastPillProps extends ToastConfigParams<unknown> {
  isOverTitle: boolean;
}

function ToastPill({ type, text1, isVisible, isOverTitle }: ToastPillProps): ReactElement {
  const isError = type === 'error';
  return (
    <View aria-hidden={!isVisible} style={[styles.pill, isOverTitle && styles.overTitle]}>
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
  // Covers the whole title, and leaves the Close button visible.
  overTitle: {
    alignSelf: 'stretch',
    minHeight: sizes.header - 2 * spacing.sm,
    marginLeft: spacing.sm,
    marginRight: spacing.xl + sizes.touchTarget + spacing.sm,
  },
  message: { flexShrink: 1 },
});
