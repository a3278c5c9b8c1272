import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Icon, type IconGlyph } from '../../components/icon';
import { KeyboardIcon, LayoutGridIcon, LockIcon } from '../../components/icons';
import {
  centered,
  colors,
  getCircleStyle,
  getTint,
  maxFontScales,
  outlinedSurface,
  radii,
  spacing,
} from '../../components/theme';
import { useIsNarrowLayout } from '../../components/use-is-narrow-layout';
import { SWIPE_THRESHOLD_DP } from '../../domain/swipe-geometry';
import { selectIsUnlocked } from '../../state/purchase/selectors';
import { useSelector } from '../../state/store-context';
import { useRootNavigation } from '../routes';

/** The entry to the two paid features. */
export function FeatureBar(): ReactElement {
  return (
    <View style={styles.bar}>
      <FeatureButton feature="Keyboard" icon={KeyboardIcon} />
      <FeatureButton feature="Channels" icon={LayoutGridIcon} />
    </View>
  );
}

interface FeatureButtonProps {
  feature: 'Keyboard' | 'Channels';
  icon: IconGlyph;
}

function FeatureButton({ feature, icon }: FeatureButtonProps): ReactElement {
  const navigation = useRootNavigation();
  const isUnlocked = useSelector(selectIsUnlocked);
  const hasRoomForIcon = !useIsNarrowLayout() || isUnlocked;
  return (
    <Pressable
      role="button"
      aria-label={isUnlocked ? feature : `${feature}, locked`}
      pressRetentionOffset={SWIPE_THRESHOLD_DP}
      onPress={() => navigation.navigate(isUnlocked ? feature : 'Unlock')}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      {hasRoomForIcon && <Icon glyph={icon} color="accent" />}
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.label}
      >
        {feature}
      </AppText>
      {!isUnlocked && (
        <View style={styles.lockBadge}>
          <Icon glyph={LockIcon} color="accent" size={11} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  button: {
    ...outlinedSurface,
    ...centered,
    flex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  pressed: { backgroundColor: colors.floating },
  label: { flexShrink: 1, fontSize: 15 },
  lockBadge: { ...getCircleStyle(20), backgroundColor: getTint('accent') },
});
