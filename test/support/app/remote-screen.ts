import { screen } from '@testing-library/react-native';

import { pressElement } from './controls';

function getHeaderButton() {
  return screen.getByHintText('Switches player');
}

/** Returns the active player's name and status, as "Living Room TV, Connected". */
export function getHeaderLabel(): string {
  return getHeaderButton().props.accessibilityLabel;
}

export function openQuickSwitch(): Promise<void> {
  return pressElement(getHeaderButton());
}

export async function switchPlayer(name: RegExp): Promise<void> {
  await openQuickSwitch();
  await pressElement(screen.getByRole('radio', { name }));
}

function isAriaHidden(element): boolean {
  return element !== null && (element.props['aria-hidden'] || isAriaHidden(element.parent));
}

/** Returns the message of each visible toast, which a default query omits beside a modal sheet. */
export function listToasts(): string[] {
  return screen
    .queryAllByRole('alert', { includeHiddenElements: true })
    .filter((toast) => !isAriaHidden(toast))
    .map((toast) => toast.props.children);
}
