import { UNLOCKED_ENTITLEMENT } from '@swipe-remote/dev/fakes/database-seed';
import { screen } from '@testing-library/react-native';

import { changeText, pressButton } from '../support/app/controls';
import { renderApp, SAVED_TV } from '../support/app/render-app';

describe('7. Locked features', () => {
  test('opens Unlock in place of Channels', async () => {
    await renderApp({ players: [SAVED_TV] });

    await pressButton('Channels, locked');

    expect(screen.getByText('Get the full version')).toBeOnTheScreen();
    expect(screen.queryByText('Cinema', { includeHiddenElements: true })).toBeNull();
  });
});

describe('8. Unlocked features', () => {
  test('launches the tapped channel on the TV', async () => {
    const { tv } = await renderApp({ players: [SAVED_TV], entitlement: UNLOCKED_ENTITLEMENT });
    await pressButton('Channels');

    await pressButton('Daily News');

    expect(tv.launchedChannelIds).toEqual(['103']);
  });
});

describe('9. Keyboard', () => {
  test('leaves "a" on the player after typing "ab" and deleting once', async () => {
    const { tv } = await renderApp({ players: [SAVED_TV], entitlement: UNLOCKED_ENTITLEMENT });
    await pressButton('Keyboard');
    const field = screen.getByLabelText('Text to type');

    await changeText(field, 'a');
    await changeText(field, 'ab');
    await changeText(field, 'a');

    expect(tv.receivedKeys).toEqual(['Lit_a', 'Lit_b', 'Backspace']);
    expect(tv.typedText).toBe('a');
  });
});
