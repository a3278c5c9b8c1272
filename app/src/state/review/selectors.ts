import type { StoreState } from '../store-state';

const REVIEW_PROMPT_SESSION_COUNT = 10;

export function selectIsReviewPromptDue({ appState }: StoreState): boolean {
  return appState.sessionCount >= REVIEW_PROMPT_SESSION_COUNT && !appState.reviewPromptShown;
}

export function selectHasSentCommand({ appState }: StoreState): boolean {
  return appState.sessionCount > 0;
}
