import { fireEvent, screen } from '@testing-library/react-native';
import { err } from 'neverthrow';

import { runUntilIdle } from '../../support/app/app-time';
import { openTab, pressButton, pressElement } from '../../support/app/controls';
import { performSwipeAndHold, performTap } from '../../support/app/gestures';
import { renderApp, SAVED_TV } from '../../support/app/render-app';

async function openSettings(appState = {}) {
  const app = await renderApp({ players: [SAVED_TV], appState });
  await openTab('Settings');
  return app;
}

function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

function getRepeatSpeed() {
  return screen.getByRole('adjustable', { name: 'Repeat speed' });
}

function slideRepeatSpeed(repeatMs) {
  const slider = screen.getByTestId('repeat-speed-slider');
  return runUntilIdle(() => fireEvent(slider, 'valueChange', repeatMs));
}

describe('switches', () => {
  test.each([
    ['Haptics', false],
    ['Show guide arrows', false],
    ['Show playback buttons', false],
    ['Buttons instead of swipes', true],
    ['Keep screen on', false],
  ])('%s is %s after one toggle and a restart', async (name, checked) => {
    const { restartApp } = await openSettings();
    await toggleSwitch(name);

    await restartApp();
    await openTab('Settings');

    expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
  });

  test('Haptics off sends a key without a pulse', async () => {
    const { phone, tv } = await openSettings();
    await toggleSwitch('Haptics');
    await openTab('Remote');

    await performTap();

    expect(tv.receivedKeys).toEqual(['Select']);
    expect(phone.haptics).toEqual([]);
  });

  test.each([
    ['Show guide arrows', () => screen.getByTestId('guide-arrows')],
    ['Show playback buttons', () => screen.getByRole('button', { name: 'Play or pause' })],
    ['Buttons instead of swipes', () => screen.getByTestId('gesture-surface')],
  ])('toggling %s removes its default view from Remote', async (name, getView) => {
    await renderApp({ players: [SAVED_TV] });
    const view = getView();
    await openTab('Settings');

    await toggleSwitch(name);
    await openTab('Remote');

    expect(view).not.toBeOnTheScreen();
  });

  test('a change that cannot be saved is reported and not shown', async () => {
    const { sqlite } = await openSettings();
    sqlite.setReadOnly(true);

    await toggleSwitch('Haptics');

    expect(screen.getByRole('alert', { name: /^Couldn't save/ })).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  });
});

describe('repeat speed', () => {
  test.each([
    [100, 8],
    [300, 4],
  ])('of %i ms sends %i keys in a 1,050 ms hold', async (repeatMs, expectedCount) => {
    const { tv } = await openSettings();
    await slideRepeatSpeed(repeatMs);
    await openTab('Remote');

    await performSwipeAndHold('Right', 1050);

    expect(tv.receivedKeys).toHaveLength(expectedCount);
  });

  test('ranges from 100 to 300 ms', async () => {
    await openSettings();

    expect(screen.getByTestId('repeat-speed-slider').props).toMatchObject({
      minimumValue: 100,
      maximumValue: 300,
    });
  });

  test('survives a restart', async () => {
    const { restartApp } = await openSettings();
    await slideRepeatSpeed(220);

    await restartApp();
    await openTab('Settings');

    expect(getRepeatSpeed()).toHaveAccessibilityValue({ text: '220 ms' });
  });

  test.each([
    [150, 'increment', '160 ms'],
    [300, 'increment', '300 ms'],
    [100, 'decrement', '100 ms'],
  ])("of %i ms after a screen reader's %s is %s", async (repeatMs, actionName, text) => {
    await openSettings({ repeatMs });

    await runUntilIdle(() =>
      fireEvent(getRepeatSpeed(), 'accessibilityAction', { nativeEvent: { actionName } }),
    );

    expect(getRepeatSpeed()).toHaveAccessibilityValue({ text });
  });

  test('stays at its default of 150 ms when a change cannot be saved', async () => {
    const { sqlite } = await openSettings();
    sqlite.setReadOnly(true);

    await slideRepeatSpeed(220);

    expect(getRepeatSpeed()).toHaveAccessibilityValue({ text: '150 ms' });
  });
});

describe('Send feedback', () => {
  test('opens the mail composer with the app version', async () => {
    const { phone } = await openSettings();

    await pressButton('Send feedback');

    expect(phone.systemUi.openMailComposer).toHaveBeenCalledWith(
      'mailto:feedback@example.com?subject=Swipe%20Remote%201.2.3%20feedback',
    );
  });

  test('says that there is no mail app', async () => {
    const { phone } = await openSettings();
    phone.systemUi.openMailComposer.mockResolvedValue(err({ kind: 'no-mail-app' }));

    await pressButton('Send feedback');

    expect(screen.getByRole('alert')).toHaveTextContent('No mail app is set up on this phone');
  });

  test('shows no address, even without a mail app', async () => {
    const { phone } = await openSettings();
    phone.systemUi.openMailComposer.mockResolvedValue(err({ kind: 'no-mail-app' }));

    await pressButton('Send feedback');

    expect(screen.queryByText(/@/)).toBeNull();
  });
});

test('opens the gesture guide', async () => {
  await openSettings();

  await pressButton('Gesture guide');

  expect(screen.getByRole('heading', { name: 'Gesture guide' })).toBeOnTheScreen();
});
