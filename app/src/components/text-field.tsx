import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import {
  colors,
  fonts,
  getTint,
  maxFontScales,
  outlinedSurface,
  radii,
  sizes,
  spacing,
} from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isInvalid = false,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={maxFontScales.fixed}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        selectionColor={getTint('accent', 0.7)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...inputProps}
      />
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...outlinedSurface,
    // Translucent, so that it stands out on a screen and on a sheet alike.
    backgroundColor: getTint('accent', 0.07),
    borderRadius: radii.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  trailing: { minWidth: spacing.xs },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
