import { listPlayers } from '@swipe-remote/app/src/database/player-repository';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { pressButton } from '../../support/app/controls';
import { addPlayerByIp } from '../../support/app/players-screen';
import { getHeaderLabel } from '../../support/app/remote-screen';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

test('saves and activates a player in another subnet, from a loosely typed address', async () => {
  const { lan, stick } = await renderApp({ players: [SAVED_TV] });
  lan.movePlayer(stick, '198.51.100.10');

  await addPlayerByIp(' 198,051,100,010 ');

  expect(getHeaderLabel()).toBe('Bedroom, Connected');
});

test('merges with the saved player that has the same serial', async () => {
  const { lan, stick, sqlite } = await renderApp({
    players: [SAVED_TV, { ...SAVED_STICK, name: 'Attic' }],
  });
  lan.movePlayer(stick, '192.0.2.77');

  await addPlayerByIp('192.0.2.77');

  expect(getHeaderLabel()).toBe('Attic, Connected');
  expect(listPlayers(sqlite.database).map(({ ip }) => ip)).toEqual(['192.0.2.10', '192.0.2.77']);
});

test.each([
  ['192.0.2.256', null, 'Enter four numbers from 0 to 255, like 192.168.1.42'],
  ['', null, 'Enter four numbers from 0 to 255, like 192.168.1.42'],
  [
    '192.0.2.10',
    'silent',
    'Nothing answered at 192.0.2.10. Check the address and that the player is on',
  ],
  ['192.0.2.10', 'malformed', "The device at 192.0.2.10 isn't a Roku player"],
])('rejects "%s" with the fault %s and saves nothing', async (input, fault, expectedMessage) => {
  const { tv, sqlite } = await renderApp();
  tv.fault = fault;

  await addPlayerByIp(input);
  await advanceTime(1500);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(listPlayers(sqlite.database)).toEqual([]);
});

test('rejects a web server that is not a player', async () => {
  const { tv } = await renderApp();
  jest.spyOn(tv, 'routeRequest').mockReturnValue({ status: 200, body: '<html>Printer</html>' });

  await addPlayerByIp('192.0.2.10');

  expect(screen.getByText("The device at 192.0.2.10 isn't a Roku player")).toBeOnTheScreen();
});

test('accepts the same address on a second attempt', async () => {
  const { tv } = await renderApp();
  tv.fault = 'resetting';
  await addPlayerByIp('192.0.2.10');
  tv.fault = null;

  await pressButton('Add player');

  expect(getHeaderLabel()).toBe('Living Room TV, Connected');
});

test('adds the capabilities of a disabled player once control is enabled', async () => {
  const { tv } = await renderApp();
  tv.controlMode = 'disabled';
  await addPlayerByIp('192.0.2.10');
  tv.controlMode = 'enabled';

  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: 'Power' })).toBeEnabled();
});
