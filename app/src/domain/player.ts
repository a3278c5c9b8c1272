export const ECP_PORT = 8060;

export interface PlayerAddress {
  ip: string;
  port: number;
}

export type FormFactor = 'tv' | 'stick' | 'box';

export interface PlayerHardware {
  modelName: string;
  formFactor: FormFactor;
  /** Six colon-separated octets, for Wake-on-LAN. */
  macAddress: string | null;
  hasVolumeControl: boolean;
  hasPowerControl: boolean;
}

export interface Player extends PlayerAddress, PlayerHardware {
  id: string;
  name: string;
  serial: string;
  lastSeenAt: string | null;
  createdAt: string;
}

/** "Control by mobile apps". Players before OS 14.1 do not report it. */
export type ControlMode = 'allowed' | 'restricted' | 'unreported';

export interface DeviceInfo {
  /** A player with control disabled serves only its UPnP description, which lacks capabilities. */
  source: 'device-info' | 'upnp-description';
  serial: string;
  defaultName: string;
  hardware: PlayerHardware;
  isPoweredOn: boolean;
  controlMode: ControlMode;
}

export interface DiscoveredPlayer {
  address: PlayerAddress;
  deviceInfo: DeviceInfo;
}

export function getBaseUrl({ ip, port }: PlayerAddress): string {
  return `http://${ip}:${port}`;
}
