import { ECP_PORT, type FormFactor, type PlayerAddress } from '@swipe-remote/app/src/domain/player';

import { type FakeChannel, STREAMING_CHANNELS, TV_INPUTS } from './channel-catalog';

export const LOOPBACK_IP = '127.0.0.1';

export interface PlayerProfile {
  name: string;
  vendorName: string;
  modelName: string;
  formFactor: FormFactor;
  serial: string;
  macAddress: string;
  channels: readonly FakeChannel[];
}

export interface NetworkPlayer {
  profile: PlayerProfile;
  address: PlayerAddress;
}

export const TV_PROFILE: PlayerProfile = {
  name: 'Living Room TV',
  vendorName: 'TCL',
  modelName: 'TCL Roku TV',
  formFactor: 'tv',
  serial: 'FAKETV000001',
  macAddress: '02:00:00:00:00:01',
  channels: [...STREAMING_CHANNELS, ...TV_INPUTS],
};

export const STICK_PROFILE: PlayerProfile = {
  name: 'Bedroom',
  vendorName: 'Roku',
  modelName: 'Roku Stick',
  formFactor: 'stick',
  serial: 'FAKESTICK002',
  macAddress: '02:00:00:00:00:02',
  channels: STREAMING_CHANNELS,
};

// The two differ by port, because macOS has only one loopback address by default.
export const PREVIEW_PLAYERS: readonly NetworkPlayer[] = [
  { profile: TV_PROFILE, address: { ip: LOOPBACK_IP, port: ECP_PORT } },
  { profile: STICK_PROFILE, address: { ip: LOOPBACK_IP, port: ECP_PORT + 1 } },
];

// A scan does not find these two. Each is saved by one scenario.
export const LIMITED_PLAYER: NetworkPlayer = {
  profile: { ...TV_PROFILE, name: 'Den TV', serial: 'FAKETV000003' },
  address: { ip: LOOPBACK_IP, port: ECP_PORT + 2 },
};
export const EMPTY_PLAYER: NetworkPlayer = {
  profile: { ...STICK_PROFILE, name: 'Guest Room', serial: 'FAKESTICK004', channels: [] },
  address: { ip: LOOPBACK_IP, port: ECP_PORT + 3 },
};
