import { fireEvent, screen } from '@testing-library/react-native';

import { runUntilIdle } from './app-time';

/** Presses `element` and completes the renders and requests that follow. */
export function pressElement(element): Promise<void> {
  return runUntilIdle(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

/** Replaces the text of `field` in one edit, as a keystroke or a paste does. */
export function changeText(field, text: string): Promise<void> {
  return runUntilIdle(() => fireEvent.changeText(field, text));
}
