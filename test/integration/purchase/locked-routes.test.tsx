import { TabNavigator } from '@swipe-remote/app/src/navigation/tab-navigator';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../support/app/render-app';

/** No button leads to a locked route, so this reads the navigator's state. */
function listFullVersionRoutes() {
  const { routeNames } = screen.root.findByType(TabNavigator).props.navigation.getState();
  return routeNames.filter((name) => name === 'Keyboard' || name === 'Channels');
}

test.each([
  ['locked', []],
  ['pending', []],
  ['unlocked', ['Keyboard', 'Channels']],
])('while %s, registers the routes %j', async (status, expectedRoutes) => {
  await renderApp({ entitlement: { status } });

  expect(listFullVersionRoutes()).toEqual(expectedRoutes);
});
