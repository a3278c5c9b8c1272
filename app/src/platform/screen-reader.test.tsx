import { AccessibilityInfo } from 'react-native';

import { createScreenReader } from './screen-reader';

test('reports that a screen reader is on', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  expect(await createScreenReader().isEnabled()).toBe(true);
});

test('subscribes to screen reader changes', () => {
  const listener = jest.fn();

  createScreenReader().subscribe(listener);

  expect(AccessibilityInfo.addEventListener).toHaveBeenCalledWith('screenReaderChanged', listener);
});

test('announces a message', () => {
  createScreenReader().announceMessage('Connected');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Connected');
});
