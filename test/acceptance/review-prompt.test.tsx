import { screen } from '@testing-library/react-native';

import { advanceTime } from '../support/app/app-time';
import { pressButton } from '../support/app/controls';
import { performTap } from '../support/app/gestures';
import { renderApp, SAVED_TV } from '../support/app/render-app';

const PROMPT_TITLE = 'Rate Swipe Remote';

/** Sends one command, then leaves Remote idle for the 2 s that the prompt waits. */
async function completeSession() {
  await performTap();
  await advanceTime(2000);
}

async function completeTenthSession() {
  const app = await renderApp({ players: [SAVED_TV], appState: { sessionCount: 9 } });
  await completeSession();
  return app;
}

describe('12. Review prompt', () => {
  test('shows after the tenth session', async () => {
    await completeTenthSession();

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test('does not show again after a return from the background', async () => {
    const { phone } = await completeTenthSession();
    await pressButton('No thanks');
    await phone.setLifecycleState('background');
    await phone.setLifecycleState('active');

    await completeSession();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('does not show again after a restart, even if it was never answered', async () => {
    const { restartApp } = await completeTenthSession();
    await restartApp();

    await completeSession();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});
