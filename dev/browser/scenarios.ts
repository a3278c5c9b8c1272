import { ECP_PORT, type Player } from '@swipe-remote/app/src/domain/player';
import type { NetworkStatus } from '@swipe-remote/app/src/domain/services';

import {
  EMPTY_PLAYER,
  LIMITED_PLAYER,
  LOOPBACK_IP,
  PREVIEW_PLAYERS,
  STICK_PROFILE,
  TV_PROFILE,
} from '../fake-player/player-profiles';
import {
  createSavedPlayer,
  type DatabaseSeed,
  UNLOCKED_ENTITLEMENT,
  createCachedChannels,
} from '../fakes/database-seed';
import type { PaymentOutcome } from '../fakes/fake-payment-service';
import { NO_WIFI_STATUS } from '../fakes/fake-system-status';
import type { FakeUdpNetwork } from '../fakes/fake-udp-network';

const THREE_HOURS_MS = 3 * 60 * 60 * 1000;

export interface Scenario extends DatabaseSeed {
  networkStatus?: NetworkStatus;
  udpFault?: FakeUdpNetwork['fault'];
  paymentOutcome?: PaymentOutcome;
  isScreenReaderEnabled?: boolean;
  /** The first attempt to open the database fails, and Retry succeeds. */
  hasStartupFailure?: boolean;
}

const players = PREVIEW_PLAYERS.map(createSavedPlayer);

// Nothing listens on these loopback addresses.
const unreachablePlayers: Player[] = [
  'Upstairs guest bedroom by the big window',
  'Kitchen',
  'Office',
  'Basement',
  'Playroom',
  'Garage',
  'Studio',
  'Patio',
  'Gym',
  'Attic',
].map((name, index) =>
  createSavedPlayer({
    profile: { ...(index % 2 === 0 ? TV_PROFILE : STICK_PROFILE), name, serial: `OFFLINE${index}` },
    address: { ip: `127.0.0.${101 + index}`, port: ECP_PORT },
  }),
);

const PERMISSION_DENIED: Scenario = {
  udpFault: 'send-denied',
  // The denial is inferred from a unicast send, which needs a second host in the subnet.
  networkStatus: { hasLocalNetwork: true, subnet: { phoneIp: LOOPBACK_IP, prefixLength: 30 } },
};

const SCENARIOS: Record<string, Scenario> = {
  locked: { players },
  unlocked: { players, entitlement: UNLOCKED_ENTITLEMENT },
  'no-wifi': {
    players,
    entitlement: UNLOCKED_ENTITLEMENT,
    channels: createCachedChannels(TV_PROFILE, THREE_HOURS_MS),
    networkStatus: NO_WIFI_STATUS,
  },
  unreachable: { players: unreachablePlayers.slice(2, 3), entitlement: UNLOCKED_ENTITLEMENT },
  'needs-permission': {
    players: [createSavedPlayer(LIMITED_PLAYER)],
    entitlement: UNLOCKED_ENTITLEMENT,
  },
  'no-channels': { players: [createSavedPlayer(EMPTY_PLAYER)], entitlement: UNLOCKED_ENTITLEMENT },
  'permission-denied': PERMISSION_DENIED,
  'permission-revoked': { ...PERMISSION_DENIED, players: unreachablePlayers.slice(1, 4) },
  'no-players': { udpFault: 'multicast-dropped', entitlement: UNLOCKED_ENTITLEMENT },
  'many-players': { players: [...players, ...unreachablePlayers] },
  'payment-refused': { players, paymentOutcome: 'refused' },
  'payment-pending': { players, paymentOutcome: 'pending' },
  'review-prompt': { players, appState: { sessionCount: 9 } },
  'screen-reader': { players, entitlement: UNLOCKED_ENTITLEMENT, isScreenReaderEnabled: true },
  'startup-failure': { players, hasStartupFailure: true },
};

export function getScenario(name: string): Scenario {
  const scenario = Object.hasOwn(SCENARIOS, name) && SCENARIOS[name];
  if (scenario) return scenario;
  const names = Object.keys(SCENARIOS).join(', ');
  throw new Error(`scenario must be one of ${names}; received "${name}"`);
}
