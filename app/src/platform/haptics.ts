import * as Haptics from 'expo-haptics';

import type { HapticEvent } from '../domain/services';

const HAPTIC_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  // Android plays Light and selection with the same waveform, so a command needs Medium.
  command: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  repeat: () => Haptics.selectionAsync(),
  overlay: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(event: HapticEvent): void {
  void HAPTIC_EFFECTS[event]();
}
