import { err, ok, type Result } from 'neverthrow';

import { updateAppState } from '../database/app-state-repository';
import type { AppState } from '../domain/app-state';
import type { AppError } from '../domain/error-messages';
import type { ActionContext } from './action-context';
import type { StoreState } from './store-state';

/** Runs `writeRows`, and reports a failure to the user and to monitoring. */
export function writeDatabase(
  context: ActionContext,
  writeRows: () => void,
): Result<void, AppError> {
  try {
    writeRows();
    return ok();
  } catch (error) {
    context.services.monitoring.reportError(error);
    context.toaster.showError({ kind: 'write-failed' });
    return err({ kind: 'write-failed' });
  }
}

/** Applies `changes` only after `writeRows` has succeeded, so that a failure never looks saved. */
export function persistChanges(
  context: ActionContext,
  writeRows: () => void,
  changes: Partial<StoreState>,
): Result<void, AppError> {
  const result = writeDatabase(context, writeRows);
  if (result.isOk()) context.setState(changes);
  return result;
}

export function saveAppState(
  context: ActionContext,
  changes: Partial<AppState>,
): Result<void, AppError> {
  return persistChanges(context, () => updateAppState(context.database, changes), {
    appState: { ...context.getState().appState, ...changes },
  });
}
