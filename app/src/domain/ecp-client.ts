import type { Result } from 'neverthrow';

import type { InstalledChannel } from './channel';
import type { EcpKey } from './keys';
import type { DeviceInfo, PlayerAddress } from './player';

export const REQUEST_TIMEOUT_MS = 1500;

export type EcpError =
  /** A timeout, an abort, or a connection that failed or closed early. */
  | { kind: 'unreachable' }
  /** 401 or 403. */
  | { kind: 'refused'; httpStatus: number }
  /** 404 on launch. */
  | { kind: 'channel-not-installed'; httpStatus: number }
  /** Any other status outside 2xx. */
  | { kind: 'unexpected-status'; httpStatus: number }
  /** A body that is malformed, too large or not a Roku document. */
  | { kind: 'invalid-response' };

export type EcpResult<T = void> = Result<T, EcpError>;

export interface RequestOptions {
  /** Defaults to `REQUEST_TIMEOUT_MS`. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Roku's External Control Protocol. Each call starts its request synchronously and never retries. */
export interface EcpClient {
  sendKeypress: (
    address: PlayerAddress,
    key: EcpKey,
    options?: RequestOptions,
  ) => Promise<EcpResult>;
  /** `character` is one well-formed code point. */
  sendCharacter: (address: PlayerAddress, character: string) => Promise<EcpResult>;
  launchChannel: (address: PlayerAddress, channelId: string) => Promise<EcpResult>;
  /** After a refusal, identifies the player from its UPnP description. */
  getDeviceInfo: (
    address: PlayerAddress,
    options?: RequestOptions,
  ) => Promise<EcpResult<DeviceInfo>>;
  /** Returns the channels in the player's order, with unique ids. */
  getChannels: (address: PlayerAddress) => Promise<EcpResult<InstalledChannel[]>>;
  /** Returns null on the home screen. */
  getRunningChannelId: (address: PlayerAddress) => Promise<EcpResult<string | null>>;
}
