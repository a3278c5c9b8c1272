import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { advanceTime } from '../../support/app/app-time';
import { pressButton } from '../../support/app/controls';
import { openFeature } from '../../support/app/feature-screens';
import { performSwipeAndHold, performTap, startTouch } from '../../support/app/gestures';
import { listToasts, openQuickSwitch } from '../../support/app/remote-screen';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

describe('haptics', () => {
  test('plays the pulse before the player responds', async () => {
    const { tv, phone } = await renderApp({ players: [SAVED_TV] });
    tv.delayMs = 1000;

    await performTap();

    expect(phone.haptics).toEqual(['command']);
  });

  test.each([
    ['Power', () => renderApp({ players: [SAVED_TV] })],
    ['Cinema', () => openFeature('Channels')],
    ['Enter', () => openFeature('Keyboard')],
  ])('plays the pulse for the %s button', async (buttonName, openScreen) => {
    const { phone } = await openScreen();

    await pressButton(buttonName);

    expect(phone.haptics).toEqual(['command']);
  });

  test('plays a lighter pulse for each repeat', async () => {
    const { phone } = await renderApp({ players: [SAVED_TV] });

    await performSwipeAndHold('Down', 550);

    expect(phone.haptics).toEqual(['command', 'repeat', 'repeat']);
  });

  test.each([
    [true, ['overlay', 'command', 'failure']],
    [false, []],
  ])('with hapticsOn %s, a failed overlay key plays %j', async (hapticsOn, expectedHaptics) => {
    const { tv, phone } = await renderApp({ players: [SAVED_TV], appState: { hapticsOn } });
    tv.fault = 'refusing';

    const touch = await startTouch();
    await advanceTime(500);
    await touch.moveInDirection('Down');

    expect(phone.haptics).toEqual(expectedHaptics);
  });
});

describe('toasts', () => {
  async function showFailureToast() {
    const app = await renderApp({ players: [SAVED_TV] });
    app.tv.fault = 'resetting';
    await performTap();
    return app;
  }

  function listAncestorStyles({ parent }) {
    return parent ? [StyleSheet.flatten(parent.props.style), ...listAncestorStyles(parent)] : [];
  }

  test('intercepts no touch', async () => {
    await showFailureToast();

    expect(listAncestorStyles(screen.getByRole('alert'))).toContainEqual(
      expect.objectContaining({ pointerEvents: 'none' }),
    );
  });

  test('replaces the visible toast with the next message', async () => {
    const { tv } = await showFailureToast();
    tv.fault = 'refusing';

    await performTap();

    expect(listToasts()).toEqual([
      "Enable control by mobile apps in the player's network settings",
    ]);
  });

  test('hides after 3.5 s although a held swipe has failed again', async () => {
    await showFailureToast();

    await performSwipeAndHold('Down', 1000);
    await advanceTime(2501);

    expect(listToasts()).toEqual([]);
  });

  test('announces the status and the toast once for repeated failures', async () => {
    const { phone } = await showFailureToast();

    await performSwipeAndHold('Down', 550);

    expect(phone.announcements).toEqual([
      'Living Room TV: Connected',
      'Living Room TV: Not responding',
      'Player not responding',
    ]);
  });

  test('shows a repeated message after navigation has removed its toast', async () => {
    await showFailureToast();
    await openQuickSwitch();
    await pressButton('Dismiss');

    await performTap();

    expect(listToasts()).toEqual(['Player not responding']);
  });
});
