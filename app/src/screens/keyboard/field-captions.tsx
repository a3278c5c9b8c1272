import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { maxFontScales, spacing } from '../../components/theme';
import { countCodePoints } from '../../domain/code-points';
import { MAX_TEXT_LENGTH } from '../../domain/typed-text';

interface FieldCaptionsProps {
  text: string;
  hasFailed: boolean;
}

export function FieldCaptions({ text, hasFailed }: FieldCaptionsProps): ReactElement {
  return (
    <View style={styles.captions}>
      <AppText
        variant="caption"
        color={hasFailed ? 'danger' : 'secondaryText'}
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.hint}
      >
        {hasFailed ? "Some text wasn't sent" : 'Open a text box on the TV'}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.fixed} style={styles.counter}>
        {`${countCodePoints(text)}/${MAX_TEXT_LENGTH}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  hint: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] },
});
