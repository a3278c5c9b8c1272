import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/banner';
import { CircleAlertIcon } from '../../components/icons';
import {
  IllustratedMessage,
  type IllustratedMessageProps,
} from '../../components/illustrated-message';
import { spacing } from '../../components/theme';
import { useScrollIntoView } from '../../components/use-scroll-into-view';

interface UnlockLayoutProps extends IllustratedMessageProps {
  /** Cards below the message. */
  children: ReactNode;
  /** Stay visible while the rest scrolls. */
  buttons: ReactNode;
  errorMessage?: string;
}

export function UnlockLayout({
  children,
  buttons,
  errorMessage,
  ...messageProps
}: UnlockLayoutProps): ReactElement {
  const { scrollViewRef, handleTargetLayout } = useScrollIntoView();
  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <IllustratedMessage {...messageProps} />
        <View style={styles.section}>{children}</View>
        <View onLayout={handleTargetLayout}>
          {errorMessage !== undefined && (
            <View style={styles.section}>
              <Banner icon={CircleAlertIcon} tone="danger" message={errorMessage} />
            </View>
          )}
        </View>
      </ScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xl },
  section: { paddingTop: spacing.md },
  buttons: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
});
