import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { EllipsisIcon } from '../../components/icons';
import { PressableRow } from '../../components/list-row';
import { sizes, spacing } from '../../components/theme';
import type { Player } from '../../domain/player';
import { formatRelativeTime } from '../../domain/relative-time';
import { useActions, useSelector } from '../../state/store-context';
import { useRootNavigation } from '../routes';
import { useIsScreenVisible } from '../use-is-screen-visible';
import { PlayerSummary } from './player-summary';

export function SavedPlayerRow({ player }: { player: Player }): ReactElement {
  const navigation = useRootNavigation();
  const { activatePlayer } = useActions();
  const isActive = useSelector((state) => state.appState.activePlayerId === player.id);
  // Renders again on each return to the screen, which updates the relative time.
  useIsScreenVisible();
  const lastSeen = player.lastSeenAt
    ? `Seen ${formatRelativeTime(player.lastSeenAt)}`
    : 'Not seen yet';

  return (
    <View style={styles.row}>
      <PressableRow role="radio" aria-checked={isActive} onPress={() => activatePlayer(player.id)}>
        <PlayerSummary
          title={player.name}
          hardware={player}
          ip={player.ip}
          lastSeen={lastSeen}
          isActive={isActive}
          style={styles.summary}
        />
      </PressableRow>
      {/* A sibling of the row, because VoiceOver cannot reach a button inside another. */}
      <View style={styles.optionsButton}>
        <IconButton
          icon={EllipsisIcon}
          label={`Options for ${player.name}`}
          variant="plain"
          onPress={() => navigation.navigate('PlayerOptions', { playerId: player.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  summary: { paddingRight: sizes.touchTarget + spacing.xs },
  optionsButton: { position: 'absolute', right: spacing.xs },
});
