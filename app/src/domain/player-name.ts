import { err, ok, type Result } from 'neverthrow';

import { countCodePoints, removeFormatCharacters } from './code-points';

export const MAX_PLAYER_NAME_LENGTH = 40;

export type PlayerNameError = { kind: 'empty-name' } | { kind: 'name-too-long' };

/** Trims `input` and collapses its whitespace. The length limit counts code points. */
export function parsePlayerName(input: string): Result<string, PlayerNameError> {
  const name = input.trim().replace(/\s+/g, ' ');
  if (removeFormatCharacters(name).trim() === '') return err({ kind: 'empty-name' });
  if (countCodePoints(name) > MAX_PLAYER_NAME_LENGTH) return err({ kind: 'name-too-long' });
  return ok(name);
}
