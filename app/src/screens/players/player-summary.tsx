import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../components/icon';
import { IconTile } from '../../components/icon-tile';
import { CheckIcon, HardDriveIcon, HdmiPortIcon, TvMinimalIcon } from '../../components/icons';
import { ListRow, type ListRowProps } from '../../components/list-row';
import { iconSizes } from '../../components/theme';
import { useIsNarrowLayout } from '../../components/use-is-narrow-layout';
import type { FormFactor, PlayerHardware } from '../../domain/player';

const FORM_FACTOR_ICONS: Record<FormFactor, IconGlyph> = {
  tv: TvMinimalIcon,
  stick: HdmiPortIcon,
  box: HardDriveIcon,
};

interface PlayerSummaryProps extends Pick<ListRowProps, 'title' | 'trailing' | 'style'> {
  hardware: PlayerHardware;
  ip?: string;
  lastSeen?: string;
  isActive?: boolean;
}

/** A list row with the player's icon, and a tick if it is the active one. */
export function PlayerSummary({
  hardware,
  ip,
  lastSeen,
  isActive = false,
  ...rowProps
}: PlayerSummaryProps): ReactElement {
  const separator = useIsNarrowLayout() ? '\n' : ' · ';
  const identity = ip === undefined ? hardware.modelName : hardware.modelName + separator + ip;

  return (
    <ListRow
      details={lastSeen === undefined ? [identity] : [identity, lastSeen]}
      leading={<IconTile icon={FORM_FACTOR_ICONS[hardware.formFactor]} isAccented={isActive} />}
      trailing={
        <View style={styles.tick}>{isActive && <Icon glyph={CheckIcon} color="accent" />}</View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  // Reserved in every row, so that no text wraps differently when the tick moves.
  tick: { width: iconSizes.md },
});
