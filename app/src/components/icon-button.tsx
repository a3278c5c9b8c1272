import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { colors, controlStates, getCircleStyle, sizes } from './theme';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isBusy = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const isFilled = variant === 'filled';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isFilled && styles.filled,
        pressed && styles.pressed,
        isDisabled && controlStates.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon glyph={icon} color={isFilled ? 'text' : 'secondaryText'} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: getCircleStyle(sizes.touchTarget),
  filled: { backgroundColor: colors.raised },
  pressed: { backgroundColor: colors.track },
});
