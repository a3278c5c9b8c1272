import type { Result } from 'neverthrow';

import { upsertPlayer } from '../../database/player-repository';
import type { AppError } from '../../domain/error-messages';
import type { Player } from '../../domain/player';
import type { ActionContext } from '../action-context';
import { persistChanges } from '../persistence';
import { selectPlayer } from './selectors';

/** Inserts `player`, or replaces the saved player with the same id. */
export function savePlayer(context: ActionContext, player: Player): Result<void, AppError> {
  const state = context.getState();
  const players = selectPlayer(state, player.id)
    ? state.players.map((savedPlayer) => (savedPlayer.id === player.id ? player : savedPlayer))
    : [...state.players, player];
  return persistChanges(context, () => upsertPlayer(context.database, player), { players });
}
