import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { spacing } from './theme';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="captionLabel" color="secondaryText" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
});
