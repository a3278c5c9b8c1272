import { screen, within } from '@testing-library/react-native';

import { changeText, openTab, pressButton } from './controls';

/** Returns the texts of each saved player's row, joined by " | ". */
export function listSavedRows(): string[] {
  return screen.queryAllByRole('radio').map((row) =>
    within(row)
      .getAllByText(/./)
      .map((text) => text.props.children)
      .join(' | '),
  );
}

export async function startScan(): Promise<void> {
  await openTab('Players');
  await pressButton('Scan');
}

export async function addPlayerByIp(input: string): Promise<void> {
  await openTab('Players');
  await pressButton('Add by IP');
  await changeText(screen.getByLabelText('IP address'), input);
  await pressButton('Add player');
}

export async function selectPlayerOption(playerName: string, option: 'Rename' | 'Delete') {
  await openTab('Players');
  await pressButton(`Options for ${playerName}`);
  await pressButton(option);
}

export async function renamePlayer(playerName: string, input: string): Promise<void> {
  await selectPlayerOption(playerName, 'Rename');
  await changeText(screen.getByLabelText('Player name'), input);
  await pressButton('Save');
}

export async function deletePlayer(playerName: string): Promise<void> {
  await selectPlayerOption(playerName, 'Delete');
  await pressButton('Delete player');
}
