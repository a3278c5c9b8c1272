import { UNLOCKED_ENTITLEMENT } from '@swipe-remote/dev/fakes/database-seed';
import { screen } from '@testing-library/react-native';

import { runUntilIdle } from './app-time';
import { pressButton } from './controls';
import { renderApp, type RenderAppOptions, SAVED_TV } from './render-app';

/** Launches the unlocked app with the TV active, and opens `feature`. */
export async function openFeature(feature: 'Keyboard' | 'Channels', options?: RenderAppOptions) {
  const app = await renderApp({
    players: [SAVED_TV],
    entitlement: UNLOCKED_ENTITLEMENT,
    ...options,
  });
  await pressButton(feature);
  return app;
}

export async function openKeyboard(options?: RenderAppOptions) {
  const app = await openFeature('Keyboard', options);
  return { ...app, field: screen.getByLabelText('Text to type') };
}

export function pullToRefresh(): Promise<void> {
  const { refreshControl } = screen.getByLabelText('Channel list').props;
  return runUntilIdle(refreshControl.props.onRefresh);
}
