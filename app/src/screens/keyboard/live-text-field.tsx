import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { IconButton } from '../../components/icon-button';
import { EyeIcon, EyeOffIcon } from '../../components/icons';
import { TextField } from '../../components/text-field';
import { maxFontScales, spacing } from '../../components/theme';
import { countCodePoints } from '../../domain/code-points';
import { MAX_TEXT_LENGTH } from '../../domain/typed-text';

interface LiveTextFieldProps {
  text: string;
  hasFailed: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function LiveTextField({
  text,
  hasFailed,
  onChangeText,
  onSubmit,
}: LiveTextFieldProps): ReactElement {
  const [isHidden, setIsHidden] = useState(false);
  return (
    <View style={styles.container}>
      <TextField
        label="Text to type"
        placeholder="Start typing"
        autoFocus
        value={text}
        secureTextEntry={isHidden}
        isInvalid={hasFailed}
        importantForAutofill="no"
        smartInsertDelete={false}
        submitBehavior="submit"
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
        trailing={
          <IconButton
            icon={isHidden ? EyeIcon : EyeOffIcon}
            label={isHidden ? 'Show text' : 'Hide text'}
            variant="plain"
            onPress={() => setIsHidden(!isHidden)}
          />
        }
      />
      <View style={styles.captions}>
        <AppText
          variant="caption"
          color={hasFailed ? 'danger' : 'secondaryText'}
          maxFontSizeMultiplier={maxFontScales.fixed}
          style={styles.hint}
        >
          {hasFailed ? "Some text didn't reach the TV" : 'Open a text box on the TV first'}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={maxFontScales.fixed}
          style={styles.counter}
        >
          {`${countCodePoints(text)}/${MAX_TEXT_LENGTH}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  input: { minHeight: 60, fontSize: 22 },
  captions: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
  hint: { flex: 1 },
  counter: { fontVariant: ['tabular-nums'] },
});
