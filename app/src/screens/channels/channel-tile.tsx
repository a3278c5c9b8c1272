import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import {
  centered,
  colors,
  controlStates,
  durationsMs,
  maxFontScales,
  radii,
  spacing,
} from '../../components/theme';
import { type Channel, getInitials } from '../../domain/channel';
import { TILE_ASPECT_RATIO } from './grid-row';

const INITIALS_DELAY_MS = 300;

interface ChannelTileProps {
  channel: Channel;
  baseUrl: string;
  isRunning: boolean;
  isLaunching: boolean;
  onPress: () => void;
}

export function ChannelTile({
  channel,
  baseUrl,
  isRunning,
  isLaunching,
  onPress,
}: ChannelTileProps): ReactElement {
  const [isIconLoaded, setIsIconLoaded] = useState(false);
  // The key has no address in it, so that the cached icon survives a new IP.
  const cacheKey = `${channel.playerId}/${channel.channelId}`;

  return (
    <Pressable
      role="button"
      aria-label={isRunning ? `${channel.name}, running` : channel.name}
      aria-busy={isLaunching}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, pressed && controlStates.pressed]}
    >
      <View>
        <View style={styles.artwork}>
          {!isIconLoaded && <Initials name={channel.name} />}
          <Image
            source={{ uri: baseUrl + channel.iconUrl, cacheKey }}
            cachePolicy="memory-disk"
            transition={durationsMs.fast}
            onLoad={() => setIsIconLoaded(true)}
            style={[StyleSheet.absoluteFill, !isIconLoaded && styles.unloadedIcon]}
          />
          {isLaunching && <ActivityIndicator color={colors.text} style={styles.spinner} />}
        </View>
        {isRunning && <View style={styles.outline} />}
      </View>
      <AppText
        variant="caption"
        color={isRunning ? 'text' : 'secondaryText'}
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScales.fixed}
      >
        {channel.name}
      </AppText>
    </Pressable>
  );
}

/** Appears after a delay, so that it does not flash before an icon that loads promptly. */
function Initials({ name }: { name: string }): ReactElement {
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    const fadeIn = withTiming(1, { duration: durationsMs.fast });
    opacity.set(withDelay(INITIALS_DELAY_MS, fadeIn, ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View style={opacityStyle}>
      <AppText variant="heading">{getInitials(name)}</AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm },
  artwork: {
    ...centered,
    aspectRatio: TILE_ASPECT_RATIO,
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  unloadedIcon: { opacity: 0 },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  outline: {
    ...StyleSheet.absoluteFill,
    margin: -spacing.xs,
    borderRadius: radii.tile + spacing.xs,
    borderWidth: 2,
    borderColor: colors.accent,
  },
});
