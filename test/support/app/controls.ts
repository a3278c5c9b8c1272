import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { runUntilIdle } from './app-time';

/** Presses `element` and completes the renders and requests that follow. */
export function pressElement(element): Promise<void> {
  return runUntilIdle(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressElement(screen.getByRole('button', { name }));
}

/** A tab has the role "tab" on Android. On iOS it is a button labelled "Players, tab, 2 of 3". */
export function openTab(name: 'Remote' | 'Players' | 'Settings'): Promise<void> {
  return Platform.OS === 'ios'
    ? pressButton(new RegExp(`^${name}, tab`))
    : pressElement(screen.getByRole('tab', { name }));
}

/** Replaces the text of `field` in one edit, as a keystroke or a paste does. */
export function changeText(field, text: string): Promise<void> {
  return runUntilIdle(() => fireEvent.changeText(field, text));
}
