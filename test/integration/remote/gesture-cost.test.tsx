import { advanceTime } from '../../support/app/app-time';
import { startTouch } from '../../support/app/gestures';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

test.each([
  ['under the swipe threshold', 0, [20, 0]],
  ['along a diagonal', 0, [60, 60]],
  ['inside the overlay', 500, [20, 0]],
])('commits nothing in React for a move %s', async (_case, holdMs, [deltaX, deltaY]) => {
  const { onCommit } = await renderApp({ players: [SAVED_TV] });
  const touch = await startTouch();
  await advanceTime(holdMs);
  onCommit.mockClear();

  await touch.moveBy(deltaX, deltaY);

  expect(onCommit).not.toHaveBeenCalled();
});

test('writes nothing to the database for a repeated key', async () => {
  const { tv, sqlite } = await renderApp({ players: [SAVED_TV] });
  const touch = await startTouch();
  await touch.moveInDirection('Down');
  sqlite.writeQueries.length = 0;

  await advanceTime(700);

  expect(tv.receivedKeys).toHaveLength(4);
  expect(sqlite.writeQueries).toEqual([]);
});
