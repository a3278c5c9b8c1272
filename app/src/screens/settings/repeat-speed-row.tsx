import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { GaugeIcon } from '../../components/icons';
import { ListRow } from '../../components/list-row';
import { colors, maxFontScales, sizes, spacing } from '../../components/theme';
import { MAX_REPEAT_MS, MIN_REPEAT_MS } from '../../domain/app-state';
import { useActions, useSelector } from '../../state/store-context';

const STEP_MS = 10;

export function RepeatSpeedRow(): ReactElement {
  const { updateSettings } = useActions();
  const repeatMs = useSelector((state) => state.appState.repeatMs);
  // The slider is uncontrolled. A new key returns its thumb to the stored value.
  const [failedSaveCount, setFailedSaveCount] = useState(0);

  function handleValueChange(value: number): void {
    const result = updateSettings({
      repeatMs: clamp(Math.round(value), MIN_REPEAT_MS, MAX_REPEAT_MS),
    });
    if (result.isErr()) setFailedSaveCount(failedSaveCount + 1);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    handleValueChange(repeatMs + (nativeEvent.actionName === 'increment' ? STEP_MS : -STEP_MS));
  }

  return (
    <>
      <ListRow
        title="Repeat speed"
        leading={<Icon glyph={GaugeIcon} color="secondaryText" />}
        trailing={<AppText variant="label" color="accent">{`${repeatMs} ms`}</AppText>}
        style={styles.labelRow}
      />
      <View style={styles.sliderRow}>
        <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.fixed}>
          Faster
        </AppText>
        {/* The native slider is not adjustable with VoiceOver. */}
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Repeat speed"
          aria-valuetext={`${repeatMs} ms`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={handleAccessibilityAction}
          style={styles.sliderContainer}
        >
          <Slider
            testID="repeat-speed-slider"
            importantForAccessibility="no"
            key={failedSaveCount}
            minimumValue={MIN_REPEAT_MS}
            maximumValue={MAX_REPEAT_MS}
            step={STEP_MS}
            value={repeatMs}
            onValueChange={handleValueChange}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.guide}
            thumbTintColor={colors.text}
            style={styles.slider}
          />
        </View>
        <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.fixed}>
          Slower
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: { minHeight: 0, paddingBottom: 0 },
  sliderRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  sliderContainer: { flex: 1, marginHorizontal: spacing.md },
  slider: { height: sizes.touchTarget },
});
