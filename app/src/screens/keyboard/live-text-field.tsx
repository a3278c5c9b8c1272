import { type ReactElement, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { EyeIcon, EyeOffIcon } from '../../components/icons';
import { TextField } from '../../components/text-field';
import { removeLastCodePoint } from '../../domain/code-points';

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
  const pressedKeyRef = useRef<string>(null);

  function handleChangeText(input: string): void {
    const isSecureOnIos = isHidden && Platform.OS === 'ios';
    onChangeText(isSecureOnIos ? restoreClearedText(input, text, pressedKeyRef.current) : input);
    pressedKeyRef.current = null;
  }

  return (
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
      onKeyPress={({ nativeEvent }) => (pressedKeyRef.current = nativeEvent.key)}
      onChangeText={handleChangeText}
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
  );
}

/** iOS empties a secure field at the first keystroke after it is hidden or focused. */
function restoreClearedText(input: string, previousText: string, key: string | null): string {
  if (key === 'Backspace') return input === '' ? removeLastCodePoint(previousText) : input;
  return input === key ? previousText + key : input;
}

const styles = StyleSheet.create({
  input: { minHeight: 60, fontSize: 22 },
});
