import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  IllustratedMessage,
  type IllustratedMessageProps,
} from '../../components/illustrated-message';
import { spacing } from '../../components/theme';

interface UnlockLayoutProps extends IllustratedMessageProps {
  /** Cards below the message. */
  children: ReactNode;
  /** Stay visible while the rest scrolls. */
  buttons: ReactNode;
}

export function UnlockLayout({
  children,
  buttons,
  ...messageProps
}: UnlockLayoutProps): ReactElement {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <IllustratedMessage {...messageProps} />
        {children}
      </ScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
  buttons: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
});
