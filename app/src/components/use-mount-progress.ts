import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Animates from 0 to 1 after mount. With Reduce Motion, it jumps to 1. */
export function useMountProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [progress, durationMs]);
  return progress;
}
