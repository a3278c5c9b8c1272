import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { GaugeIcon } from '../../components/icons';
import { ListRow } from '../../components/list-row';
import { colors, sizes, spacing } from '../../components/theme';
import { MAX_REPEAT_MS, MIN_REPEAT_MS } from '../../domain/app-state';
import { useActions, useSelector } from '../../state/store-context';

const STEP_MS = 10;

export function RepeatSpeedRow(): ReactElement {
  const { updateSettings } = useActions();
  const repeatMs = useSelector((state) => state.appState.repeatMs);
  // The slider is uncontrolled. A new key returns its thumb to the stored value.
  const [failedSaveCount, setFailedSaveCount] = useState(0);

  // Saved on each step, because a screen reader's adjustment has no sliding-complete event.
  function handleValueChange(value: number): void {
    const result = updateSettings({ repeatMs: Math.round(value) });
    if (result.isErr()) setFailedSaveCount(failedSaveCount + 1);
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
        <AppText variant="caption">Faster</AppText>
        <Slider
          key={failedSaveCount}
          accessibilityLabel="Repeat speed"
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
        <AppText variant="caption">Slower</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: { minHeight: 0, paddingBottom: 0 },
  sliderRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  slider: { flex: 1, height: sizes.touchTarget, marginHorizontal: spacing.md },
});
