import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import {
  colors,
  controlStates,
  getCircleStyle,
  maxFontScales,
  outlinedSurface,
  sizes,
  spacing,
} from '../../components/theme';
import { DIRECTIONS, type RemoteKey } from '../../domain/keys';
import { useActions } from '../../state/store-context';
import { KEY_APPEARANCE } from './key-appearance';
import { KeyButton } from './key-button';
import { RadialSlot } from './radial-slot';
import { type Size, SurfaceCard } from './surface-card';

const SECONDARY_KEYS: RemoteKey[] = ['Back', 'Home', 'InstantReplay', 'Info'];
const MIN_DIAMETER_DP = 160;
const MAX_DIAMETER_DP = 290;

/** Replaces the gesture surface in button mode. */
export function ButtonPad(): ReactElement {
  return (
    <SurfaceCard>
      {(cardSize) => (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <DirectionPad diameter={getPadDiameter(cardSize)} />
          <SecondaryButtons
            diameter={Math.max(sizes.touchTarget, getPadDiameter(cardSize) * 0.21)}
          />
        </ScrollView>
      )}
    </SurfaceCard>
  );
}

function getPadDiameter({ width, height }: Size): number {
  return Math.max(MIN_DIAMETER_DP, Math.min(MAX_DIAMETER_DP, width * 0.82, height * 0.62));
}

function DirectionPad({ diameter }: { diameter: number }): ReactElement {
  const { sendCommand } = useActions();
  return (
    <View style={[styles.pad, getCircleStyle(diameter)]}>
      {DIRECTIONS.map((direction) => (
        <RadialSlot key={direction} direction={direction} radius={diameter * 0.34}>
          <KeyButton
            remoteKey={direction}
            onCommand={sendCommand}
            iconSize={30}
            style={getCircleStyle(diameter * 0.3)}
          />
        </RadialSlot>
      ))}
      <KeyButton
        remoteKey="Select"
        onCommand={sendCommand}
        style={[styles.select, getCircleStyle(diameter * 0.36)]}
        pressedStyle={controlStates.pressed}
      >
        <AppText variant="heading" color="onAccent">
          {KEY_APPEARANCE.Select.label}
        </AppText>
      </KeyButton>
    </View>
  );
}

function SecondaryButtons({ diameter }: { diameter: number }): ReactElement {
  const { sendCommand } = useActions();
  return (
    <View style={styles.secondaryRow}>
      {SECONDARY_KEYS.map((key) => (
        <View key={key} style={styles.secondaryColumn}>
          <KeyButton
            remoteKey={key}
            onCommand={sendCommand}
            style={[styles.secondaryButton, getCircleStyle(diameter)]}
            pressedStyle={styles.pressedSecondaryButton}
          />
          <AppText variant="caption" aria-hidden maxFontSizeMultiplier={maxFontScales.fixed}>
            {KEY_APPEARANCE[key].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  pad: { ...outlinedSurface, backgroundColor: colors.raised },
  select: { backgroundColor: colors.accent },
  secondaryRow: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-evenly' },
  secondaryColumn: { alignItems: 'center', gap: spacing.sm },
  secondaryButton: { backgroundColor: colors.raised },
  pressedSecondaryButton: { backgroundColor: colors.track },
});
