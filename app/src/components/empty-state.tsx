import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IllustratedMessage, type IllustratedMessageProps } from './illustrated-message';
import { centered, spacing } from './theme';

interface EmptyStateProps extends IllustratedMessageProps {
  /** The main action. */
  children?: ReactNode;
}

/** Fills its parent with an empty or error state, and scrolls when that does not fit. */
export function EmptyState({ children, ...messageProps }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IllustratedMessage {...messageProps} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...centered, flexGrow: 1, gap: spacing.xl, padding: spacing.xl },
});
