import type { Result } from 'neverthrow';

import type { EcpClient } from './ecp-client';
import type { PaymentService } from './entitlement';
import type { Subnet } from './ip-address';
import type { EcpKey } from './keys';
import type { DiscoveredPlayer } from './player';

export const SEARCH_DURATION_MS = 5000;

export type Unsubscribe = () => void;

export interface SearchRequest {
  /** The subnet to scan beside SSDP, or null for SSDP alone. */
  subnet: Subnet | null;
  signal: AbortSignal;
  /** Called once for each address, as soon as device info confirms it. */
  onPlayerFound: (player: DiscoveredPlayer) => void;
}

export interface SearchResult {
  /** True when a unicast UDP send failed and no player was found. No API reports a denial. */
  isPermissionDenied: boolean;
}

/** Resolves after `SEARCH_DURATION_MS` or on abort, and reports no player afterwards. */
export type SearchPlayers = (request: SearchRequest) => Promise<SearchResult>;

export interface WakeRequest {
  macAddress: string;
  playerIp: string;
  subnet: Subnet | null;
}

/** Wake-on-LAN has no acknowledgement, so the caller polls the player for the outcome. */
export type SendMagicPacket = (request: WakeRequest) => Promise<void>;

export interface NetworkStatus {
  /** False only for a cellular connection or none. */
  hasLocalNetwork: boolean;
  subnet: Subnet | null;
}

export interface NetworkMonitor {
  getStatus: () => Promise<NetworkStatus>;
  /** `listener` may receive the same status more than once. */
  subscribe: (listener: (status: NetworkStatus) => void) => Unsubscribe;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}

export interface ScreenReader {
  isEnabled: () => Promise<boolean>;
  subscribe: (listener: (isEnabled: boolean) => void) => Unsubscribe;
  announceMessage: (message: string) => void;
}

export type HapticEvent = 'command' | 'repeat' | 'overlay' | 'failure';

/** `Lit` stands for any typed character and `Launch` for any channel. */
export type CommandName = EcpKey | 'Lit' | 'Launch';

export interface Monitoring {
  recordCommandFailure: (key: CommandName, httpStatus: number | null) => void;
  reportError: (error: unknown) => void;
}

export interface MailError {
  kind: 'no-mail-app';
}

/** Interfaces that the operating system presents or controls. */
export interface SystemUi {
  /** Resolves when the in-app browser closes on iOS, and when it opens on Android. */
  openBrowser: (url: string) => Promise<void>;
  openAppSettings: () => Promise<void>;
  openMailComposer: (mailtoUrl: string) => Promise<Result<void, MailError>>;
  requestReview: () => Promise<void>;
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenOn: () => Unsubscribe;
  hideSplashScreen: () => void;
}

export interface AppInfo {
  version: string;
  feedbackEmail: string;
}

/** Everything outside the app's own logic. An entry point creates it and passes it to the app. */
export interface Services {
  ecpClient: EcpClient;
  searchPlayers: SearchPlayers;
  sendMagicPacket: SendMagicPacket;
  paymentService: PaymentService;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  screenReader: ScreenReader;
  monitoring: Monitoring;
  systemUi: SystemUi;
  appInfo: AppInfo;
  playHaptic: (event: HapticEvent) => void;
  createUuid: () => string;
}
