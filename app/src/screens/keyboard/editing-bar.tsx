import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Icon } from '../../components/icon';
import { CornerDownLeftIcon, DeleteIcon, RefreshCwIcon } from '../../components/icons';
import { centered, colors, controlStates, radii, spacing } from '../../components/theme';

interface EditingBarProps {
  hasFailed: boolean;
  onClear: () => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function EditingBar({
  hasFailed,
  onClear,
  onDelete,
  onSubmit,
}: EditingBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Button label="Clear" variant="secondary" onPress={onClear} />
      <Pressable
        role="button"
        aria-label="Delete"
        onPress={onDelete}
        style={({ pressed }) => [styles.deleteButton, pressed && controlStates.pressed]}
      >
        <Icon glyph={DeleteIcon} />
      </Pressable>
      <Button
        label={hasFailed ? 'Resend' : 'Enter'}
        icon={hasFailed ? RefreshCwIcon : CornerDownLeftIcon}
        onPress={onSubmit}
        style={styles.submitButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  deleteButton: {
    ...centered,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  submitButton: { flex: 1, paddingHorizontal: spacing.xs },
});
