export type Direction = 'Up' | 'Down' | 'Left' | 'Right';

/** The keys that a gesture or a button on Remote sends. */
export type RemoteKey =
  | Direction
  | 'Select'
  | 'Back'
  | 'Home'
  | 'Info'
  | 'InstantReplay'
  | 'Play'
  | 'Rev'
  | 'Fwd'
  | 'VolumeUp'
  | 'VolumeDown'
  | 'VolumeMute';

export type EcpKey = RemoteKey | 'PowerOn' | 'PowerOff' | 'Backspace' | 'Enter';

export interface KeyCommand {
  key: RemoteKey;
  /** True for the second and later keys of one hold. */
  isRepeat: boolean;
}

export const DIRECTIONS: readonly Direction[] = ['Up', 'Down', 'Left', 'Right'];

const REPEATABLE_KEYS: readonly RemoteKey[] = [...DIRECTIONS, 'VolumeUp', 'VolumeDown'];

export function isRepeatableKey(key: RemoteKey): boolean {
  return REPEATABLE_KEYS.includes(key);
}
