export const MIN_REPEAT_MS = 100;
export const MAX_REPEAT_MS = 300;

/** What the user changes on the Settings screen. */
export interface Settings {
  hapticsOn: boolean;
  repeatMs: number;
  showArrows: boolean;
  showPlaybackButtons: boolean;
  buttonModeOn: boolean;
  keepScreenOn: boolean;
}

/** The single persisted record of settings and usage. */
export interface AppState extends Settings {
  activePlayerId: string | null;
  sessionCount: number;
  reviewPromptShown: boolean;
}

export const DEFAULT_APP_STATE: AppState = {
  hapticsOn: true,
  repeatMs: 150,
  showArrows: true,
  showPlaybackButtons: true,
  buttonModeOn: false,
  keepScreenOn: true,
  activePlayerId: null,
  sessionCount: 0,
  reviewPromptShown: false,
};
