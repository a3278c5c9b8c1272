import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Illustration } from './illustration';
import { spacing } from './theme';

const MAX_MESSAGE_WIDTH_DP = 310;

export interface IllustratedMessageProps extends ComponentProps<typeof Illustration> {
  title: string;
  titleVariant?: 'heading' | 'title';
  message: string;
}

export function IllustratedMessage({
  title,
  titleVariant = 'heading',
  message,
  ...illustrationProps
}: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration {...illustrationProps} />
      <AppText variant={titleVariant} role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
  message: { maxWidth: MAX_MESSAGE_WIDTH_DP },
});
