import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { centered, colors, getTint, sizes } from './theme';

interface IconTileProps {
  icon: IconGlyph;
  isAccented?: boolean;
}

export function IconTile({ icon, isAccented = true }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, isAccented && styles.accented]}>
      <Icon glyph={icon} color={isAccented ? 'accent' : 'secondaryText'} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: 14,
    backgroundColor: colors.raised,
  },
  accented: { backgroundColor: getTint('accent') },
});
