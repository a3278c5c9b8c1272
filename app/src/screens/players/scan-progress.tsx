import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import { colors, radii, spacing } from '../../components/theme';
import { SEARCH_DURATION_MS } from '../../domain/services';
import { useSelector } from '../../state/store-context';

export function ScanProgress(): ReactElement {
  const startedAtMs = useSelector((state) => state.scan.startedAtMs);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  useEffect(() => {
    const elapsedMs = Math.min(performance.now() - startedAtMs, SEARCH_DURATION_MS);
    progress.set(elapsedMs / SEARCH_DURATION_MS);
    progress.set(
      withTiming(1, {
        duration: SEARCH_DURATION_MS - elapsedMs,
        easing: Easing.linear,
        // A full bar during a scan would be wrong.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress, startedAtMs]);

  return (
    <>
      <View style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <AppText variant="caption" isCentered>
        Looking for more players on your Wi-Fi
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  fill: { height: 4, borderRadius: radii.full, backgroundColor: colors.accent },
});
