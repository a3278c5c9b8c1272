import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconGlyph } from './icon';
import { ListRow, PressableRow } from './list-row';
import { colors, controlStates, durationsMs, getCircleStyle, radii } from './theme';

const THUMB_SIZE_DP = 24;
const THUMB_TRAVEL_DP = 20;
const TRACK_PADDING_DP = 3;
const TIMING = { duration: durationsMs.fast };

interface SwitchRowProps {
  icon: IconGlyph;
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Disables the switch, and is shown under its label. */
  disabledReason?: string;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({
  icon,
  label,
  isOn,
  onChange,
  disabledReason,
}: SwitchRowProps): ReactElement {
  const isDisabled = disabledReason !== undefined;
  const trackColor = isOn ? colors.accent : colors.track;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL_DP : 0, TIMING) }],
  }));

  return (
    <PressableRow
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={disabledReason}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={label}
        details={isDisabled ? [disabledReason] : []}
        leading={<Icon glyph={icon} color="secondaryText" />}
        trailing={
          <Animated.View style={[styles.track, trackStyle, isDisabled && controlStates.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </Animated.View>
        }
      />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE_DP + THUMB_TRAVEL_DP + 2 * TRACK_PADDING_DP,
    padding: TRACK_PADDING_DP,
    borderRadius: radii.full,
  },
  thumb: { ...getCircleStyle(THUMB_SIZE_DP), backgroundColor: colors.text },
});
