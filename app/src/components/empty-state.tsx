import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IllustratedMessage, type IllustratedMessageProps } from './illustrated-message';
import { spacing } from './theme';

/** Fills its parent with an empty or error state, and scrolls when that does not fit. */
export function EmptyState(messageProps: IllustratedMessageProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IllustratedMessage {...messageProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.xl },
});
