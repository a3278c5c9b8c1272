import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from './theme';

/** Returns the padding that keeps content at the bottom of the window clear of the home bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

interface ScreenProps {
  children: ReactNode;
  /** Set it unless a tab bar or a scrolling list already clears the home bar. */
  hasBottomPadding?: boolean;
}

export function Screen({ children, hasBottomPadding = false }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
        hasBottomPadding && { paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
