import type { ReactElement } from 'react';

import { Icon, type IconGlyph } from '../../components/icon';
import { IconTile } from '../../components/icon-tile';
import { CheckIcon, HardDriveIcon, HdmiPortIcon, TvMinimalIcon } from '../../components/icons';
import { ListRow, type ListRowProps } from '../../components/list-row';
import type { FormFactor } from '../../domain/player';

const FORM_FACTOR_ICONS: Record<FormFactor, IconGlyph> = {
  tv: TvMinimalIcon,
  stick: HdmiPortIcon,
  box: HardDriveIcon,
};

interface PlayerSummaryProps extends ListRowProps {
  formFactor: FormFactor;
  isActive?: boolean;
}

/** A list row with the player's icon, and a tick if it is the active one. */
export function PlayerSummary({
  formFactor,
  isActive = false,
  ...rowProps
}: PlayerSummaryProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={FORM_FACTOR_ICONS[formFactor]} isAccented={isActive} />}
      trailing={isActive && <Icon glyph={CheckIcon} color="accent" size={22} />}
      {...rowProps}
    />
  );
}
