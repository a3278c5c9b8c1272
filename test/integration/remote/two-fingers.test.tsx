import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import {
  performTap,
  performTwoFingerSwipe,
  performTwoFingerTap,
  startTouch,
} from '../../support/app/gestures';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

test('sends only Play for a two-finger tap', async () => {
  const { tv } = await renderApp({ players: [SAVED_TV] });

  await performTwoFingerTap();

  expect(tv.receivedKeys).toEqual(['Play']);
});

test.each([
  ['the surface', () => screen.getByTestId('gesture-surface')],
  ['a button', () => screen.getByRole('button', { name: 'Mute' })],
])('sends only Play when the fingers land on %s and lift 40 ms apart', async (_name, getTarget) => {
  const { tv } = await renderApp({ players: [SAVED_TV] });

  const touch = await startTouch({ target: getTarget() });
  await advanceTime(40);
  await touch.addSecondFinger();
  await advanceTime(40);
  await touch.liftFirstFinger();
  await advanceTime(40);
  await touch.endTouch();

  expect(tv.receivedKeys).toEqual(['Play']);
});

test('sends each two-finger swipe, also to a player without volume control', async () => {
  const { stick } = await renderApp({ players: [SAVED_STICK] });

  await performTwoFingerSwipe('Left');
  await performTwoFingerSwipe('Right');
  await performTwoFingerSwipe('Up');
  await performTwoFingerSwipe('Down');

  expect(stick.receivedKeys).toEqual(['Rev', 'Fwd', 'VolumeUp', 'VolumeDown']);
});

test('ignores a second finger that lands after a held button has sent its key', async () => {
  const { tv } = await renderApp({ players: [SAVED_TV] });
  const touch = await startTouch({ target: screen.getByRole('button', { name: 'Volume up' }) });
  await advanceTime(400);

  await touch.addSecondFinger();
  await touch.endTouch();

  expect(tv.receivedKeys).toEqual(['VolumeUp']);
});

test('sends no Select when a finger brushes the surface twice beside a held swipe', async () => {
  const { tv } = await renderApp({ players: [SAVED_TV] });
  const touch = await startTouch();
  await touch.moveInDirection('Down');

  await touch.addSecondFinger();
  await touch.liftSecondFinger();
  await touch.addSecondFinger();
  await touch.liftSecondFinger();

  expect(tv.receivedKeys).toEqual(['Down']);
});

test('sends Select for a tap that follows two fingers lifted one after the other', async () => {
  const { tv } = await renderApp({ players: [SAVED_TV] });
  const touch = await startTouch();
  await touch.addSecondFinger();
  await touch.liftSecondFinger();
  await touch.endTouch();

  await performTap();

  expect(tv.receivedKeys).toEqual(['Play', 'Select']);
});
