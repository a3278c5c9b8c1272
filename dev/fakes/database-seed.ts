import {
  getOrCreateAppState,
  updateAppState,
} from '@swipe-remote/app/src/database/app-state-repository';
import { replaceChannels } from '@swipe-remote/app/src/database/channel-repository';
import { type Database, prepareDatabase } from '@swipe-remote/app/src/database/database';
import {
  getOrCreateEntitlement,
  updateEntitlement,
} from '@swipe-remote/app/src/database/entitlement-repository';
import { upsertPlayer } from '@swipe-remote/app/src/database/player-repository';
import type { AppState } from '@swipe-remote/app/src/domain/app-state';
import type { Channel } from '@swipe-remote/app/src/domain/channel';
import type { Entitlement } from '@swipe-remote/app/src/domain/entitlement';
import type { Player } from '@swipe-remote/app/src/domain/player';

import type { NetworkPlayer, PlayerProfile } from '../fake-player/player-profiles';
import { FAKE_PAYMENT_REF, FAKE_PURCHASE_CODE } from './fake-payment-service';

const SEEDED_INSTALL_ID = '5eeded00-0000-4000-8000-000000000000';

export interface DatabaseSeed {
  /** The first one is active, unless `appState` sets `activePlayerId`. */
  players?: readonly Player[];
  appState?: Partial<AppState>;
  entitlement?: Partial<Entitlement>;
  channels?: readonly Channel[];
}

export const UNLOCKED_ENTITLEMENT: Partial<Entitlement> = {
  status: 'unlocked',
  purchaseCode: FAKE_PURCHASE_CODE,
  paymentRef: FAKE_PAYMENT_REF,
};

/** Returns the record that the app would have saved, with the serial as its id. */
export function createSavedPlayer({ profile, address }: NetworkPlayer): Player {
  const { name, modelName, formFactor, serial, macAddress } = profile;
  const now = new Date().toISOString();
  return {
    ...address,
    id: serial,
    name,
    serial,
    modelName,
    formFactor,
    macAddress,
    hasVolumeControl: formFactor === 'tv',
    hasPowerControl: formFactor === 'tv',
    lastSeenAt: now,
    createdAt: now,
  };
}

/** Returns the channel list that the app would have cached `ageMs` ago. */
export function createCachedChannels(profile: PlayerProfile, ageMs: number): Channel[] {
  return profile.channels.map(({ id, name }) => ({
    playerId: profile.serial,
    channelId: id,
    name,
    iconUrl: `/query/icon/${id}`,
    fetchedAt: new Date(Date.now() - ageMs).toISOString(),
    launchedAt: null,
  }));
}

export async function seedDatabase(
  database: Database,
  { players = [], appState, entitlement, channels = [] }: DatabaseSeed,
): Promise<void> {
  await prepareDatabase(database);
  for (const player of players) {
    upsertPlayer(database, player);
    const playerChannels = channels.filter(({ playerId }) => playerId === player.id);
    replaceChannels(database, player.id, playerChannels);
  }

  getOrCreateAppState(database);
  updateAppState(database, { activePlayerId: players[0]?.id ?? null, ...appState });

  const lockedEntitlement = getOrCreateEntitlement(database, () => SEEDED_INSTALL_ID);
  updateEntitlement(database, { ...lockedEntitlement, ...entitlement });
}
