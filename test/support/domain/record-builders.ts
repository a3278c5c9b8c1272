import type { Channel } from '@swipe-remote/app/src/domain/channel';
import type { Player } from '@swipe-remote/app/src/domain/player';

export function buildPlayer(id: string, overrides: Partial<Player> = {}): Player {
  return {
    id,
    name: 'Living room',
    serial: `serial-${id}`,
    ip: '127.0.0.1',
    port: 8060,
    modelName: 'Roku Ultra',
    formFactor: 'box',
    macAddress: null,
    hasVolumeControl: true,
    hasPowerControl: false,
    lastSeenAt: null,
    createdAt: '2026-01-15T12:00:00.000Z',
    ...overrides,
  };
}

export function buildChannel(channelId: string, overrides: Partial<Channel> = {}): Channel {
  return {
    playerId: 'player-1',
    channelId,
    name: `Channel ${channelId}`,
    iconUrl: `/query/icon/${channelId}`,
    fetchedAt: '2026-01-15T12:00:00.000Z',
    launchedAt: null,
    ...overrides,
  };
}
