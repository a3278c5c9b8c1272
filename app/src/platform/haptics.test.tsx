import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics');

test.each([
  { event: 'command', effect: impactAsync, expectedArguments: ['medium'] },
  { event: 'repeat', effect: selectionAsync, expectedArguments: [] },
  { event: 'overlay', effect: impactAsync, expectedArguments: ['heavy'] },
  { event: 'failure', effect: notificationAsync, expectedArguments: ['error'] },
])('plays a distinct effect for $event', ({ event, effect, expectedArguments }) => {
  playHaptic(event);

  expect(effect).toHaveBeenLastCalledWith(...expectedArguments);
});
