import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { PressableRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { SheetHeading } from '../../components/sheet-heading';
import { spacing } from '../../components/theme';
import { useActions, useSelector } from '../../state/store-context';
import { useCloseModal, useOpenTab } from '../routes';
import { PlayerSummary } from './player-summary';

export function SwitchPlayerSheet(): ReactElement {
  const closeModal = useCloseModal();
  const openPlayersTab = useOpenTab('Players');
  const { activatePlayer } = useActions();
  const players = useSelector((state) => state.players);
  const activePlayerId = useSelector((state) => state.appState.activePlayerId);

  function handleSelect(playerId: string): void {
    if (activatePlayer(playerId).isOk()) closeModal();
  }

  return (
    <Sheet
      onClose={closeModal}
      footer={<Button label="Manage players" variant="secondary" onPress={openPlayersTab} />}
    >
      <SheetHeading title="Switch player" />
      <View style={styles.list}>
        {players.map(({ id, name, ...hardware }) => (
          <PressableRow
            key={id}
            role="radio"
            aria-checked={id === activePlayerId}
            onPress={() => handleSelect(id)}
          >
            <PlayerSummary
              title={name}
              hardware={hardware}
              isActive={id === activePlayerId}
              style={styles.row}
            />
          </PressableRow>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The pressed highlight reaches the edges of the sheet.
  list: { marginHorizontal: -spacing.xl },
  row: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
});
