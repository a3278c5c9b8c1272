import { AppState } from 'react-native';

import { createAppLifecycle } from './app-lifecycle';

test.each([
  ['active', ['active']],
  ['inactive', ['inactive']],
  ['background', ['background']],
  ['unknown', []],
])('maps the app state %s to %j', (appState, expectedStates) => {
  const receivedStates = [];
  createAppLifecycle().subscribe((state) => receivedStates.push(state));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(appState);

  expect(receivedStates).toEqual(expectedStates);
});

test('removes the native subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  const unsubscribe = createAppLifecycle().subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
