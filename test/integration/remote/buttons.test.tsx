import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { pressButton } from '../../support/app/controls';
import { performSwipe, startTouch } from '../../support/app/gestures';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

const KEYS_BY_LABEL = {
  Up: 'Up',
  Down: 'Down',
  Left: 'Left',
  Right: 'Right',
  OK: 'Select',
  Back: 'Back',
  Home: 'Home',
  Info: 'Info',
  Replay: 'InstantReplay',
  Rewind: 'Rev',
  'Play or pause': 'Play',
  'Fast-forward': 'Fwd',
  Mute: 'VolumeMute',
  'Volume down': 'VolumeDown',
  'Volume up': 'VolumeUp',
};

async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

function listMediaButtons() {
  return screen
    .queryAllByRole('button', { name: /^(Rewind|Play or pause|Fast-forward|Mute|Volume .+)$/ })
    .map((button) => button.props.accessibilityLabel);
}

describe('media buttons', () => {
  test.each([
    [
      'a TV',
      { players: [SAVED_TV] },
      ['Rewind', 'Play or pause', 'Fast-forward', 'Mute', 'Volume down', 'Volume up'],
    ],
    ['a stick', { players: [SAVED_STICK] }, ['Rewind', 'Play or pause', 'Fast-forward']],
    ['the setting off', { players: [SAVED_TV], appState: { showPlaybackButtons: false } }, []],
  ])('shows the buttons for %s', async (_case, seed, expectedLabels) => {
    await renderApp(seed);

    expect(listMediaButtons()).toEqual(expectedLabels);
  });

  test.each([
    ['Volume down', ['VolumeDown', 'VolumeDown', 'VolumeDown']],
    ['Mute', ['VolumeMute']],
  ])('holding %s for 700 ms sends %j', async (name, expectedKeys) => {
    const { tv } = await renderApp({ players: [SAVED_TV] });

    const touch = await startTouch({ target: screen.getByRole('button', { name }) });
    await advanceTime(700);
    await touch.endTouch();
    await advanceTime(300);

    expect(tv.receivedKeys).toEqual(expectedKeys);
  });
});

describe('a touch that starts on a button', () => {
  test.each([
    [39, ['Play']],
    [40, ['Right']],
  ])('and moves %i dp sends only %j', async (distanceDp, expectedKeys) => {
    const { tv } = await renderApp({ players: [SAVED_TV] });
    const target = screen.getByRole('button', { name: 'Play or pause' });

    const touch = await startTouch({ target });
    await touch.moveBy(distanceDp, 0);
    await touch.endTouch();

    expect(tv.receivedKeys).toEqual(expectedKeys);
  });

  test("does not open the button's screen after a swipe", async () => {
    await renderApp({ players: [SAVED_TV] });

    await performSwipe('Up', { target: screen.getByRole('button', { name: 'Channels, locked' }) });

    expect(screen.getByTestId('gesture-surface')).toBeVisible();
  });
});

describe('button mode', () => {
  test('offers every command as a labelled button under a screen reader', async () => {
    const { stick } = await renderApp({
      players: [SAVED_STICK],
      appState: { showPlaybackButtons: false },
      beforeLaunch: ({ phone }) => phone.setScreenReaderEnabled(true),
    });

    await pressButtons(Object.keys(KEYS_BY_LABEL));

    expect(stick.receivedKeys).toEqual(Object.values(KEYS_BY_LABEL));
  });

  test('starts when a screen reader is turned on while the app runs', async () => {
    const { phone } = await renderApp({ players: [SAVED_TV] });

    await phone.setScreenReaderEnabled(true);

    expect(screen.getByRole('button', { name: 'OK' })).toBeEnabled();
  });

  test('replaces the gesture surface when its setting is on', async () => {
    await renderApp({ players: [SAVED_TV], appState: { buttonModeOn: true } });

    expect(screen.getByRole('button', { name: 'OK' })).toBeEnabled();
    expect(screen.queryByTestId('gesture-surface')).not.toBeOnTheScreen();
  });
});
