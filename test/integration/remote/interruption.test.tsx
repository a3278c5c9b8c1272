import { NO_WIFI_STATUS } from '@swipe-remote/dev/fakes/fake-system-status';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { openTab, pressButton } from '../../support/app/controls';
import { WIFI_STATUS } from '../../support/app/fake-phone';
import { startTouch } from '../../support/app/gestures';
import { switchPlayer } from '../../support/app/remote-screen';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

const INTERRUPTIONS = [
  ['the system cancels the touch', ({ touch }) => touch.cancelTouch()],
  ['the app becomes inactive', ({ phone }) => phone.setLifecycleState('inactive')],
  ['the app moves to the background', ({ phone }) => phone.setLifecycleState('background')],
  ['another tab opens', () => openTab('Settings')],
  ['a modal opens', () => pressButton('Channels, locked')],
  [
    'Wi-Fi is lost and returns',
    async ({ phone }) => {
      await phone.setNetworkStatus(NO_WIFI_STATUS);
      await phone.setNetworkStatus(WIFI_STATUS);
    },
  ],
];

function startButtonTouch(name) {
  return startTouch({ target: screen.getByRole('button', { name }) });
}

test.each(INTERRUPTIONS)('stops a held swipe when %s', async (_event, interruptTouch) => {
  const { tv, phone } = await renderApp({ players: [SAVED_TV] });
  const touch = await startTouch();
  await touch.moveInDirection('Right');
  await advanceTime(400);

  await interruptTouch({ touch, phone });
  await advanceTime(500);

  expect(tv.receivedKeys).toEqual(['Right', 'Right']);
});

test('does not continue a held swipe on the next player', async () => {
  const { stick } = await renderApp({ players: [SAVED_TV, SAVED_STICK] });
  const touch = await startTouch();
  await touch.moveInDirection('Right');

  await switchPlayer(/Bedroom/);
  await advanceTime(600);

  expect(stick.receivedKeys).toEqual([]);
});

test('closes the overlay when the app becomes inactive', async () => {
  const { phone } = await renderApp({ players: [SAVED_TV] });
  await startTouch();
  await advanceTime(500);

  await phone.setLifecycleState('inactive');

  expect(screen.queryByText('Replay')).not.toBeOnTheScreen();
});

test('stops a held volume button when the app becomes inactive', async () => {
  const { tv, phone } = await renderApp({ players: [SAVED_TV] });
  await startButtonTouch('Volume up');
  await advanceTime(400);

  await phone.setLifecycleState('inactive');
  await advanceTime(500);

  expect(tv.receivedKeys).toEqual(['VolumeUp']);
});

describe('a touch that is interrupted before its first key', () => {
  async function performInterruptedTouch(startTargetTouch) {
    const { tv, phone } = await renderApp({ players: [SAVED_TV] });
    const touch = await startTargetTouch();
    await phone.setLifecycleState('inactive');
    await phone.setLifecycleState('active');
    await advanceTime(450);
    await touch.endTouch();
    return tv;
  }

  test.each([
    ['the surface', () => startTouch()],
    ['a button', () => startButtonTouch('Play or pause')],
    ['a repeating button', () => startButtonTouch('Volume up')],
  ])('sends nothing from %s', async (_target, startTargetTouch) => {
    const tv = await performInterruptedTouch(startTargetTouch);

    expect(tv.receivedKeys).toEqual([]);
  });

  test('does not block a later screen reader activation, which has no touch events', async () => {
    const tv = await performInterruptedTouch(() => startButtonTouch('Mute'));

    await pressButton('Mute');

    expect(tv.receivedKeys).toEqual(['VolumeMute']);
  });
});
