import { ok, type Result } from 'neverthrow';
import { shallow } from 'zustand/shallow';

import { updateEntitlement } from '../../database/entitlement-repository';
import type { Entitlement } from '../../domain/entitlement';
import type { AppError } from '../../domain/error-messages';
import type { ActionContext } from '../action-context';
import { persistChanges } from '../persistence';

/** Writes nothing if `changes` match the stored entitlement, as most poll responses do. */
export function saveEntitlement(
  context: ActionContext,
  changes: Partial<Entitlement>,
): Result<void, AppError> {
  const storedEntitlement = context.getState().entitlement;
  if (shallow(storedEntitlement, { ...storedEntitlement, ...changes })) return ok();

  const entitlement = { ...storedEntitlement, ...changes, updatedAt: new Date().toISOString() };
  const writeRow = (): void => updateEntitlement(context.database, entitlement);
  return persistChanges(context, writeRow, { entitlement });
}
