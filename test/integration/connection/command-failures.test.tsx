import { advanceTime } from '../../support/app/app-time';
import { performSwipe, performSwipeAndHold, performTap } from '../../support/app/gestures';
import { deletePlayer } from '../../support/app/players-screen';
import { getHeaderLabel, listToasts, switchPlayer } from '../../support/app/remote-screen';
import { renderApp, SAVED_STICK, SAVED_TV } from '../../support/app/render-app';

async function sendKeyToSilentPlayer() {
  const app = await renderApp({ players: [SAVED_TV, SAVED_STICK] });
  app.tv.fault = 'silent';
  await performTap();
  return app;
}

describe.each(['silent', 'resetting', 'truncating', 'unavailable'])(
  'a key to a %s player',
  (fault) => {
    test('is reported as failed', async () => {
      const { tv } = await renderApp({ players: [SAVED_TV] });
      tv.fault = fault;

      await performTap();
      await advanceTime(2000);

      expect(getHeaderLabel()).toBe('Living Room TV, Not responding');
      expect(listToasts()).toEqual(['Player not responding']);
    });

    test('is never retried', async () => {
      const { tv } = await renderApp({ players: [SAVED_TV] });
      tv.fault = fault;

      await performTap();
      await advanceTime(2000);

      expect(tv.receivedRequests.filter((request) => request.startsWith('POST'))).toEqual([
        'POST /keypress/Select',
      ]);
    });
  },
);

test('skips repeats while two requests are pending', async () => {
  const { tv } = await renderApp({ players: [SAVED_TV] });
  tv.delayMs = 1200;

  await performSwipeAndHold('Down', 1000);
  await advanceTime(1500);

  expect(tv.receivedKeys).toEqual(['Down', 'Down']);
});

describe('a key without a response', () => {
  test('delays the next key by at most 150 ms', async () => {
    const { tv } = await sendKeyToSilentPlayer();
    tv.fault = null;

    await performSwipe('Up');
    await advanceTime(150);

    expect(tv.receivedKeys).toEqual(['Up']);
  });

  test('does not extend the 1.5 s timeout of the next key', async () => {
    const { phone } = await sendKeyToSilentPlayer();
    await performSwipe('Up');

    await advanceTime(1501);

    expect(phone.monitoring.recordCommandFailure).toHaveBeenLastCalledWith('Up', null);
  });

  test('does not override the success of a newer key', async () => {
    const { tv, phone } = await sendKeyToSilentPlayer();
    tv.fault = null;
    await performSwipe('Up');

    await advanceTime(1500);

    expect(phone.announcements).toEqual(['Living Room TV: Connected']);
  });

  test('is not reported against the player that was switched to', async () => {
    await sendKeyToSilentPlayer();

    await switchPlayer(/Bedroom/);
    await advanceTime(1500);

    expect(getHeaderLabel()).toBe('Bedroom, Connected');
    expect(listToasts()).toEqual([]);
  });

  test('does not pass a queued key to the player that was switched to', async () => {
    const { stick } = await sendKeyToSilentPlayer();
    await performSwipe('Up');

    await switchPlayer(/Bedroom/);
    await advanceTime(150);

    expect(stick.receivedKeys).toEqual([]);
  });

  test('is not reported after its player is deleted', async () => {
    await sendKeyToSilentPlayer();

    await deletePlayer('Living Room TV');
    await advanceTime(1500);

    expect(listToasts()).toEqual([]);
  });

  test('is not followed by a queued key after its player is deleted', async () => {
    const { tv } = await sendKeyToSilentPlayer();
    await performSwipe('Up');

    await deletePlayer('Living Room TV');
    await advanceTime(150);

    expect(tv.receivedRequests).toEqual(['GET /query/device-info', 'POST /keypress/Select']);
  });
});
