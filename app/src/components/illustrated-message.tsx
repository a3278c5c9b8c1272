import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Illustration } from './illustration';
import { centered, spacing } from './theme';

const MAX_MESSAGE_WIDTH_DP = 290;

export interface IllustratedMessageProps extends ComponentProps<typeof Illustration> {
  title: string;
  titleVariant?: 'heading' | 'title';
  message: string;
  /** The main action. */
  children?: ReactNode;
}

/** Grows to fill its parent, with its content in the centre. */
export function IllustratedMessage({
  title,
  titleVariant = 'heading',
  message,
  children,
  ...illustrationProps
}: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration {...illustrationProps} />
      <View style={styles.texts}>
        <AppText variant={titleVariant} role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...centered, flexGrow: 1, gap: spacing.lg },
  texts: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
  message: { maxWidth: MAX_MESSAGE_WIDTH_DP },
});
