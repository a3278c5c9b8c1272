import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/app-time';
import { performSwipeAndHold, performTap, startTouch } from '../support/app/gestures';
import { renderApp, SAVED_TV } from '../support/app/render-app';

function getOverlayLabels() {
  return screen.queryAllByText(/^(Back|Home|Info|Replay)$/).map((label) => label.props.children);
}

async function openOverlay() {
  const { tv } = await renderApp({ players: [SAVED_TV] });
  const touch = await startTouch();
  await advanceTime(600);
  return { tv, touch };
}

describe('3. Tap', () => {
  test('sends Select from the lower-left corner of the surface', async () => {
    const { tv } = await renderApp({ players: [SAVED_TV] });

    await performTap({ x: 2, y: 600 });

    expect(tv.receivedKeys).toEqual(['Select']);
  });
});

describe('4. Swipe and hold', () => {
  test('sends Right 12 times in 2 s: at once, at 400 ms and then every 150 ms', async () => {
    const { tv } = await renderApp({ players: [SAVED_TV] });

    await performSwipeAndHold('Right', 2000);

    expect(tv.receivedKeys).toEqual(Array(12).fill('Right'));
  });

  test('sends nothing after the finger lifts', async () => {
    const { tv } = await renderApp({ players: [SAVED_TV] });
    await performSwipeAndHold('Right', 2000);

    await advanceTime(1000);

    expect(tv.receivedKeys).toHaveLength(12);
  });
});

describe('5. Secondary layer', () => {
  test('shows the overlay after a press of 600 ms', async () => {
    await openOverlay();

    expect(getOverlayLabels().sort()).toEqual(['Back', 'Home', 'Info', 'Replay']);
  });

  test('sends Home for a swipe down', async () => {
    const { tv, touch } = await openOverlay();

    await touch.moveInDirection('Down');
    await touch.endTouch();

    expect(tv.receivedKeys).toEqual(['Home']);
  });

  test('closes the overlay after the swipe', async () => {
    const { touch } = await openOverlay();

    await touch.moveInDirection('Down');

    expect(getOverlayLabels()).not.toContain('Replay');
  });
});

describe('6. Cancel secondary', () => {
  test('sends nothing when the finger lifts without a swipe', async () => {
    const { tv, touch } = await openOverlay();

    await touch.endTouch();
    await advanceTime(1000);

    expect(tv.receivedKeys).toEqual([]);
  });

  test('closes the overlay when the finger lifts', async () => {
    const { touch } = await openOverlay();

    await touch.endTouch();

    expect(getOverlayLabels()).toEqual([]);
  });
});
