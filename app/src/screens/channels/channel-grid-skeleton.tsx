import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, outlinedSurface, radii, spacing } from '../../components/theme';
import { GridRow, TILE_ASPECT_RATIO } from './grid-row';

const ROW_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function ChannelGridSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading channels" style={styles.grid}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={{ opacity }}>
          <GridRow renderCell={() => <SkeletonTile />} />
        </View>
      ))}
    </View>
  );
}

function SkeletonTile(): ReactElement {
  return (
    <>
      <View style={styles.artwork} />
      <View style={styles.name} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.xl },
  artwork: { ...outlinedSurface, aspectRatio: TILE_ASPECT_RATIO, borderRadius: radii.tile },
  name: {
    height: 10,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
