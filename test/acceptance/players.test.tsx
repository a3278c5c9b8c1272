import { colors } from '@swipe-remote/app/src/components/theme';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/app-time';
import { openTab, pressButton, pressElement } from '../support/app/controls';
import { performSwipe, performTap } from '../support/app/gestures';
import { renderApp, SAVED_STICK, SAVED_TV } from '../support/app/render-app';

describe('1. First launch', () => {
  test('shows "No player selected" and the Find players button', async () => {
    await renderApp();

    expect(screen.getByText('No player selected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Find players' })).toBeEnabled();
  });
});

describe('2. Scan', () => {
  async function scanNetworkWithOnePlayer() {
    await renderApp({ beforeLaunch: ({ lan, stick }) => lan.removePlayer(stick) });
    await openTab('Players');
    await pressButton('Scan');
    await advanceTime(5000);
  }

  test('lists the player with its model within 5 s', async () => {
    await scanNetworkWithOnePlayer();

    expect(screen.getByRole('button', { name: /Living Room TV/ })).toHaveTextContent(/TCL Roku TV/);
  });

  test('makes the tapped player active, with a green dot', async () => {
    await scanNetworkWithOnePlayer();

    await pressButton(/Living Room TV/);

    expect(screen.getByRole('button', { name: 'Living Room TV, Connected' })).toBeOnTheScreen();
    expect(screen.getByTestId('connection-dot')).toHaveStyle({ backgroundColor: colors.success });
  });
});

describe('10. Unreachable player', () => {
  async function swipeAtPoweredOffPlayer() {
    const { lan, tv } = await renderApp({ players: [SAVED_TV] });
    lan.removePlayer(tv);
    await performSwipe('Up');
  }

  test('turns the dot red within 1.5 s', async () => {
    await swipeAtPoweredOffPlayer();

    await advanceTime(1500);

    expect(screen.getByTestId('connection-dot')).toHaveStyle({ backgroundColor: colors.danger });
  });

  test('shows the toast within 1.5 s', async () => {
    await swipeAtPoweredOffPlayer();

    await advanceTime(1500);

    expect(screen.getByRole('alert', { name: 'Player not responding' })).toBeOnTheScreen();
  });
});

describe('11. Several players', () => {
  test('sends a tap only to the player that was switched to', async () => {
    const { tv, stick } = await renderApp({ players: [SAVED_TV, SAVED_STICK] });
    await openTab('Players');
    await pressElement(screen.getByRole('radio', { name: /Bedroom/ }));
    await openTab('Remote');

    await performTap();

    expect(stick.receivedKeys).toEqual(['Select']);
    expect(tv.receivedKeys).toEqual([]);
  });
});
