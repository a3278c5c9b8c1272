import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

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
const MAX_CARD_RATIOS: Size = { width: 0.82, height: 0.62 };
/** Lengths as fractions of the pad's diameter. */
const PAD_RATIOS = { arrowOffset: 0.34, arrow: 0.3, select: 0.36, secondaryButton: 0.21 };

/** Replaces the gesture surface in button mode. */
export function ButtonPad(): ReactElement {
  return (
    <SurfaceCard>
      {(cardSize) => (
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, cardSize.width === 0 && styles.unmeasured]}
        >
          <DirectionPad diameter={getPadDiameter(cardSize)} />
          <SecondaryButtons
            diameter={Math.max(
              sizes.touchTarget,
              getPadDiameter(cardSize) * PAD_RATIOS.secondaryButton,
            )}
          />
        </ScrollView>
      )}
    </SurfaceCard>
  );
}

function getPadDiameter({ width, height }: Size): number {
  const diameter = Math.min(width * MAX_CARD_RATIOS.width, height * MAX_CARD_RATIOS.height);
  return clamp(diameter, MIN_DIAMETER_DP, MAX_DIAMETER_DP);
}

function DirectionPad({ diameter }: { diameter: number }): ReactElement {
  const { sendCommand } = useActions();
  return (
    <View style={[styles.pad, getCircleStyle(diameter)]}>
      {DIRECTIONS.map((direction) => (
        <RadialSlot
          key={direction}
          direction={direction}
          radius={diameter * PAD_RATIOS.arrowOffset}
        >
          <KeyButton
            remoteKey={direction}
            onCommand={sendCommand}
            iconSize={30}
            style={getCircleStyle(diameter * PAD_RATIOS.arrow)}
          />
        </RadialSlot>
      ))}
      <KeyButton
        remoteKey="Select"
        onCommand={sendCommand}
        style={[styles.select, getCircleStyle(diameter * PAD_RATIOS.select)]}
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
  // Otherwise the pad would appear at its minimum diameter for one frame.
  unmeasured: { opacity: 0 },
  pad: { ...outlinedSurface, backgroundColor: colors.raised },
  select: { backgroundColor: colors.accent },
  secondaryRow: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-evenly' },
  secondaryColumn: { alignItems: 'center', gap: spacing.sm },
  secondaryButton: { backgroundColor: colors.raised },
  pressedSecondaryButton: { backgroundColor: colors.track },
});
