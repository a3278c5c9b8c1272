import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { RadarIcon, TvMinimalIcon } from '../../components/icons';
import { useActions } from '../../state/store-context';
import { useOpenTab } from '../routes';

export function NoPlayerState(): ReactElement {
  const openPlayersTab = useOpenTab('Players');
  const { startScan } = useActions();

  function handleFindPlayers(): void {
    void startScan();
    openPlayersTab();
  }

  return (
    <EmptyState
      icon={TvMinimalIcon}
      title="No player selected"
      message="Pick the player on your Wi-Fi, then swipe without looking down."
    >
      <Button label="Find players" icon={RadarIcon} onPress={handleFindPlayers} />
    </EmptyState>
  );
}
