import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { EyeIcon, EyeOffIcon } from '../../components/icons';
import { TextField } from '../../components/text-field';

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
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 60, fontSize: 22 },
});
