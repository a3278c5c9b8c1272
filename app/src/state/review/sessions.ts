import type { ActionContext } from '../action-context';
import { saveAppState } from '../persistence';

/** Counts the current session, once. Call it after each successful command. */
export function countSession(context: ActionContext): void {
  const { isSessionCounted, appState } = context.getState();
  if (isSessionCounted) return;

  context.setState({ isSessionCounted: true });
  saveAppState(context, { sessionCount: appState.sessionCount + 1 });
}
