import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Keyboard, PanResponder, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoider } from './keyboard-avoider';
import { useBottomPadding } from './screen';
import { colors, durationsMs, outlinedSurface, radii, spacing } from './theme';
import { useMountProgress } from './use-mount-progress';

const ENTRY_DISTANCE_DP = 160;
const DISMISS_DISTANCE_DP = 60;

interface SheetProps {
  children: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A bottom sheet for a transparent modal route. It stays above the system keyboard. */
export function Sheet({ children, footer, onClose }: SheetProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const entryProgress = useMountProgress(durationsMs.normal);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE_DP + dragOffset.get() }],
  }));

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => dragOffset.set(Math.max(dy, 0)),
        onPanResponderEnd: (_event, { dy }) => {
          if (dy >= DISMISS_DISTANCE_DP) onClose();
          else dragOffset.set(withTiming(0, { duration: durationsMs.fast }));
        },
      }),
    [dragOffset, onClose],
  );

  // Closing the keyboard first keeps a stray tap from discarding typed text.
  function handleBackdropPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <View style={styles.overlay} aria-modal onAccessibilityEscape={onClose}>
      <KeyboardAvoider>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={handleBackdropPress}
          style={[styles.backdrop, { minHeight: top + spacing.sm }]}
        />
        <Animated.View style={[styles.sheet, { paddingBottom }, slideStyle]}>
          <View testID="sheet-handle" style={styles.handleArea} {...dragResponder.panHandlers}>
            <View style={styles.handle} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  backdrop: { flexGrow: 1 },
  sheet: {
    ...outlinedSurface,
    flexShrink: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.lg },
  handle: { width: 36, height: 5, borderRadius: radii.full, backgroundColor: colors.track },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
});
