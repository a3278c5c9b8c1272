import { expect } from '@playwright/test';

import { openScenario, tapButton, test } from '../support/browser/preview-test';

test('dragging the handle down closes a sheet', async ({ page, touchscreen }) => {
  await openScenario(page, 'locked');
  await tapButton(page, /^Living Room TV/);
  const target = page.getByTestId('sheet-handle');
  // A trial waits until the sheet has stopped moving.
  await target.tap({ trial: true });

  await touchscreen.swipeFingers({ y: 120 }, { target });

  await expect(page.getByRole('heading', { name: 'Switch player' })).toBeHidden();
});
