import { getOrCreateAppState } from '@swipe-remote/app/src/database/app-state-repository';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/app/app-time';
import { openTab, pressButton } from '../../support/app/controls';
import { openFeature } from '../../support/app/feature-screens';
import { performTap, startTouch } from '../../support/app/gestures';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

function getSessionCount(sqlite) {
  return getOrCreateAppState(sqlite.database).sessionCount;
}

function isPromptShown() {
  return screen.queryByText('Rate Swipe Remote') !== null;
}

async function startSession(sessionNumber) {
  const appState = { sessionCount: sessionNumber - 1 };
  const app = await renderApp({ players: [SAVED_TV], appState });
  await performTap();
  return app;
}

describe('a session', () => {
  test('is not counted by status queries or a failed key', async () => {
    const { sqlite, tv } = await renderApp({ players: [SAVED_TV] });
    tv.fault = 'refusing';

    await performTap();

    expect(getSessionCount(sqlite)).toBe(0);
  });

  test('is counted by a channel launch', async () => {
    const { sqlite } = await openFeature('Channels');

    await pressButton('Cinema');

    expect(getSessionCount(sqlite)).toBe(1);
  });

  test.each([
    ['active', 1],
    ['background', 2],
  ])('count after %s, inactive, active and a key is %i', async (lifecycleState, expectedCount) => {
    const { phone, sqlite } = await startSession(1);
    await phone.setLifecycleState(lifecycleState);
    await phone.setLifecycleState('inactive');
    await phone.setLifecycleState('active');

    await performTap();

    expect(getSessionCount(sqlite)).toBe(expectedCount);
  });

  test('starts at each launch', async () => {
    const { restartApp, sqlite } = await startSession(1);
    await restartApp();

    await performTap();

    expect(getSessionCount(sqlite)).toBe(2);
  });

  test('that cannot be saved blocks no key', async () => {
    const { sqlite, tv } = await renderApp({ players: [SAVED_TV] });
    sqlite.setReadOnly(true);

    await performTap();
    await performTap();

    expect(tv.receivedKeys).toEqual(['Select', 'Select']);
  });

  test('that cannot be saved is reported once', async () => {
    const { phone, sqlite } = await renderApp({ players: [SAVED_TV] });
    sqlite.setReadOnly(true);

    await performTap();
    await performTap();

    expect(phone.monitoring.reportError).toHaveBeenCalledTimes(1);
  });
});

describe('the review prompt', () => {
  test.each([
    [9, 2000, false],
    [10, 1999, false],
    [11, 2000, true],
  ])('in session %i after %i idle ms is shown: %s', async (sessionNumber, idleMs, expected) => {
    await startSession(sessionNumber);

    await advanceTime(idleMs);

    expect(isPromptShown()).toBe(expected);
  });

  test.each([
    ['a finger is down', () => startTouch()],
    ['another tab is open', () => openTab('Settings')],
    ['the app is in the background', ({ phone }) => phone.setLifecycleState('background')],
  ])('waits while %s', async (_condition, interruptIdleTime) => {
    const app = await startSession(10);
    await interruptIdleTime(app);

    await advanceTime(3000);

    expect(isPromptShown()).toBe(false);
  });

  test('waits while a screen reader sends keys without touch events', async () => {
    const { phone } = await renderApp({ players: [SAVED_TV], appState: { sessionCount: 9 } });
    await phone.setScreenReaderEnabled(true);
    await pressButton('Down');
    await advanceTime(1500);

    await pressButton('Down');
    await advanceTime(1500);

    expect(isPromptShown()).toBe(false);
  });

  test('stays closed when its flag cannot be saved', async () => {
    const { sqlite } = await startSession(10);
    sqlite.setReadOnly(true);

    await advanceTime(2000);

    expect(isPromptShown()).toBe(false);
  });

  test.each([
    ['Write a review', 1],
    ['No thanks', 0],
  ])('closes on %s with %i review requests', async (buttonName, expectedCount) => {
    const { phone } = await startSession(10);
    await advanceTime(2000);

    await pressButton(buttonName);

    expect(phone.systemUi.requestReview).toHaveBeenCalledTimes(expectedCount);
    expect(isPromptShown()).toBe(false);
  });
});
