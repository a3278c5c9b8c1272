import type { ReactElement } from 'react';

import { Chip } from '../../components/chip';
import { FadeInView } from '../../components/fade-in-view';
import { PressableRow } from '../../components/list-row';
import type { DiscoveredPlayer } from '../../domain/player';
import { useActions } from '../../state/store-context';
import { useOpenTab } from '../routes';
import { PlayerSummary } from './player-summary';

export function FoundPlayerRow({ player }: { player: DiscoveredPlayer }): ReactElement {
  const openRemoteTab = useOpenTab('Remote');
  const { addDiscoveredPlayer } = useActions();
  const { defaultName, hardware } = player.deviceInfo;

  function handlePress(): void {
    if (addDiscoveredPlayer(player).isOk()) openRemoteTab();
  }

  return (
    <FadeInView>
      <PressableRow onPress={handlePress}>
        <PlayerSummary
          title={defaultName}
          hardware={hardware}
          ip={player.address.ip}
          trailing={<Chip label="Add" tone="accent" />}
        />
      </PressableRow>
    </FadeInView>
  );
}
