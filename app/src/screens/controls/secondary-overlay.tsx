import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import { Icon, type IconGlyph } from '../../components/icon';
import {
  centered,
  type ColorName,
  colors,
  durationsMs,
  getCircleStyle,
  getTint,
  iconSizes,
  outlinedSurface,
  radii,
  sizes,
  spacing,
} from '../../components/theme';
import { useMountProgress } from '../../components/use-mount-progress';
import { SWIPE_KEYS } from '../../domain/gesture-recognizer';
import { type Direction, DIRECTIONS } from '../../domain/keys';
import { KEY_APPEARANCE } from './key-appearance';
import { RadialSlot } from './radial-slot';
import type { Size } from './surface-card';

const RADIUS_DP = 108;
const OPTION_DIAMETER_DP = 86;
const ROW_OPTION_WIDTH_DP = 60;
const ROW_DIRECTIONS: Direction[] = ['Left', 'Up', 'Down', 'Right'];
/** The area in which the ring fits without scaling. */
const FULL_SIZE: Size = { width: 326, height: 310 };
/** Below this scale the labels are illegible, so the options form a row instead of a ring. */
const MIN_RING_SCALE = 0.7;
const ENTRY_SCALE = 0.8;
const HIGHLIGHT_TIMING = { duration: 80 };

interface AimProps {
  aimedDirection: SharedValue<Direction | null>;
}

interface SecondaryOverlayProps extends AimProps {
  areaSize: Size;
}

export function SecondaryOverlay({
  areaSize,
  aimedDirection,
}: SecondaryOverlayProps): ReactElement {
  const fitScale = Math.min(areaSize.width / FULL_SIZE.width, areaSize.height / FULL_SIZE.height);
  const isRow = fitScale < MIN_RING_SCALE;
  const scale = isRow ? 1 : Math.min(fitScale, 1);
  const progress = useMountProgress(durationsMs.fast);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: scale * interpolate(progress.get(), [0, 1], [ENTRY_SCALE, 1]) }],
  }));

  return (
    <Animated.View style={[styles.overlay, entryStyle]}>
      {isRow ? (
        <OptionRow aimedDirection={aimedDirection} />
      ) : (
        <OptionRing aimedDirection={aimedDirection} />
      )}
    </Animated.View>
  );
}

function OptionRing({ aimedDirection }: AimProps): ReactElement {
  return (
    <View style={styles.ring}>
      {DIRECTIONS.map((direction) => (
        <RadialSlot key={direction} direction={direction} radius={RADIUS_DP}>
          <Option
            direction={direction}
            aimedDirection={aimedDirection}
            icon={KEY_APPEARANCE[SWIPE_KEYS.secondary[direction]].icon}
            style={styles.ringOption}
          />
        </RadialSlot>
      ))}
    </View>
  );
}

/** A position in the row shows no direction, so each option has its arrow as its icon. */
function OptionRow({ aimedDirection }: AimProps): ReactElement {
  return (
    <View style={styles.row}>
      {ROW_DIRECTIONS.map((direction) => (
        <Option
          key={direction}
          direction={direction}
          aimedDirection={aimedDirection}
          icon={KEY_APPEARANCE[direction].icon}
          style={styles.rowOption}
        />
      ))}
    </View>
  );
}

interface OptionProps extends AimProps {
  direction: Direction;
  icon: IconGlyph;
  style: ViewStyle;
}

function Option({ direction, aimedDirection, icon, style }: OptionProps): ReactElement {
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(aimedDirection.get() === direction ? 1 : 0, HIGHLIGHT_TIMING),
  }));

  function renderLabel(color: ColorName): ReactElement {
    return (
      <>
        <Icon glyph={icon} color={color} size={iconSizes.lg} />
        <AppText variant="captionLabel" color={color} allowFontScaling={false}>
          {KEY_APPEARANCE[SWIPE_KEYS.secondary[direction]].label}
        </AppText>
      </>
    );
  }

  return (
    <View>
      <View style={[styles.option, style]}>{renderLabel('text')}</View>
      <Animated.View aria-hidden style={[styles.highlight, style, highlightStyle]}>
        {renderLabel('onAccent')}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, ...centered },
  ring: { ...getCircleStyle(2 * RADIUS_DP), borderWidth: 1, borderColor: getTint('accent', 0.2) },
  ringOption: { ...getCircleStyle(OPTION_DIAMETER_DP), gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.xs },
  rowOption: {
    ...centered,
    width: ROW_OPTION_WIDTH_DP,
    height: sizes.button,
    borderRadius: radii.tile,
  },
  option: { ...outlinedSurface, backgroundColor: colors.floating },
  highlight: { position: 'absolute', backgroundColor: colors.accent, transform: [{ scale: 1.08 }] },
});
