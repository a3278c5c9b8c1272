import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { advanceTime, runUntilIdle } from '../../support/app/app-time';
import { listToasts, openQuickSwitch } from '../../support/app/remote-screen';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

/** Launches the app with Android's Back, which exits unless a listener returns true. */
async function renderAndroidApp() {
  const listeners = new Set();
  const exitApp = jest.fn();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  await renderApp({ players: [SAVED_TV] });

  function dispatchBack() {
    const isHandled = [...listeners].reverse().some((listener) => listener());
    if (!isHandled) exitApp();
  }

  return { exitApp, pressBack: () => runUntilIdle(dispatchBack) };
}

test('asks for a second Back instead of leaving Remote', async () => {
  const { exitApp, pressBack } = await renderAndroidApp();

  await pressBack();

  expect(listToasts()).toEqual(['Go back again to leave']);
  expect(exitApp).not.toHaveBeenCalled();
});

test.each([
  [1999, 1],
  [2000, 0],
])('a second Back after %i ms exits %i times', async (delayMs, expectedCount) => {
  const { exitApp, pressBack } = await renderAndroidApp();
  await pressBack();
  await advanceTime(delayMs);

  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(expectedCount);
});

test('closes a sheet over Remote with one Back', async () => {
  const { pressBack } = await renderAndroidApp();
  await openQuickSwitch();

  await pressBack();

  expect(screen.queryByText('Switch player')).not.toBeOnTheScreen();
});
