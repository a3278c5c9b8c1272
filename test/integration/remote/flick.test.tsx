import { startTouch } from '../../support/app/gestures';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

test.each([
  [39, 'Select'],
  [40, 'Right'],
])('a finger last seen at 30 points that lifts at %i sends %s', async (distance, expectedKey) => {
  const { tv } = await renderApp({ players: [SAVED_TV] });
  const touch = await startTouch({ x: 100, y: 400 });
  await touch.moveBy(30, 0);

  await touch.endTouchAt(100 + distance, 400);

  expect(tv.receivedKeys).toEqual([expectedKey]);
});
