import { type ReactElement, useEffect, useLayoutEffect } from 'react';

import { Chip } from '../../components/chip';
import { ModalHeader } from '../../components/headers';
import { CloudOffIcon } from '../../components/icons';
import { KeyboardAvoider } from '../../components/keyboard-avoider';
import { Screen } from '../../components/screen';
import type { Player } from '../../domain/player';
import { formatRelativeTime } from '../../domain/relative-time';
import { selectChannelList } from '../../state/channels/selectors';
import { selectConnection, selectHasLocalNetwork } from '../../state/connection/selectors';
import { selectActivePlayer } from '../../state/players/selectors';
import { useActions, useSelector } from '../../state/store-context';
import { NoPlayerState } from '../players/no-player-state';
import { useCloseModal } from '../routes';
import { ChannelBrowser } from './channel-browser';
import { ChannelsEmptyState } from './channels-empty-state';

export function ChannelsScreen(): ReactElement {
  const closeModal = useCloseModal();
  const player = useSelector(selectActivePlayer);

  return (
    <KeyboardAvoider>
      <Screen>
        {player ? (
          <PlayerChannels player={player} onClose={closeModal} />
        ) : (
          <>
            <ModalHeader title="Channels" onClose={closeModal} />
            <NoPlayerState />
          </>
        )}
      </Screen>
    </KeyboardAvoider>
  );
}

function PlayerChannels({
  player,
  onClose,
}: {
  player: Player;
  onClose: () => void;
}): ReactElement {
  const { loadChannels, refreshChannels } = useActions();
  const hasLocalNetwork = useSelector(selectHasLocalNetwork);
  const list = useSelector((state) => selectChannelList(state, player.id));

  // A layout effect shows the cached list in the first frame. It runs again when Wi-Fi returns or
  // the player's address is recovered.
  useLayoutEffect(() => {
    void loadChannels(player.id);
  }, [loadChannels, player.id, player.ip, hasLocalNetwork]);

  const needsPermission = useSelector(
    (state) => selectConnection(state, player.id).needsPermission,
  );
  const isRefusalOutdated = list.error?.kind === 'refused' && !needsPermission;
  useEffect(() => {
    if (isRefusalOutdated) void refreshChannels(player.id);
  }, [isRefusalOutdated, player.id, refreshChannels]);

  const [firstChannel] = list.channels;
  const isCached = firstChannel !== undefined && (list.error !== null || !hasLocalNetwork);
  const isFirstLoad = list.isLoading && list.error === null;

  function getSubtitle(): string {
    if (!firstChannel) return player.name;
    if (isCached) return `Updated ${formatRelativeTime(firstChannel.fetchedAt)}`;
    return `${list.channels.length} on ${player.name}`;
  }

  return (
    <>
      <ModalHeader
        title="Channels"
        subtitle={getSubtitle()}
        accessory={isCached && <Chip icon={CloudOffIcon} label="cached" tone="warning" />}
        onClose={onClose}
      />
      {firstChannel || isFirstLoad ? (
        <ChannelBrowser player={player} list={list} />
      ) : (
        <ChannelsEmptyState player={player} error={list.error} />
      )}
    </>
  );
}
