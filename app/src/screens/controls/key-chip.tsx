import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Chip } from '../../components/chip';
import { colors, radii, spacing } from '../../components/theme';
import type { RemoteKey } from '../../domain/keys';
import { KEY_APPEARANCE } from './key-appearance';

interface KeyChipProps {
  remoteKey: RemoteKey;
  opacity: SharedValue<number>;
}

export function KeyChip({ remoteKey, opacity }: KeyChipProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={[styles.chip, opacityStyle]}>
      <Chip {...KEY_APPEARANCE[remoteKey]} tone="accent" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  chip: {
    position: 'absolute',
    top: spacing.xl,
    alignSelf: 'center',
    borderRadius: radii.full,
    // Opaque, because on a short card the chip covers the guides.
    backgroundColor: colors.surface,
  },
});
