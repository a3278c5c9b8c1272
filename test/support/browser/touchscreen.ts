import type { Page } from '@playwright/test';

const MOVE_STEP_COUNT = 4;
const FINGER_SPACING_DP = 60;

/** Sends real touch events through Chromium's input pipeline. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let touchPoints = [];

  async function pressFingers({
    target = page.getByTestId('gesture-surface').last(),
    fingerCount = 1,
    widthRatio = 0.5,
    heightRatio = 0.4,
  } = {}) {
    const box = await target.boundingBox();
    touchPoints = Array.from({ length: fingerCount }, (_, id) => ({
      id,
      x: box.x + box.width * widthRatio + id * FINGER_SPACING_DP,
      y: box.y + box.height * heightRatio,
    }));
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  }

  async function moveFingers({ x = 0, y = 0 }, stepCount = MOVE_STEP_COUNT) {
    for (let step = 0; step < stepCount; step += 1) {
      touchPoints = touchPoints.map((point) => ({
        id: point.id,
        x: point.x + x / stepCount,
        y: point.y + y / stepCount,
      }));
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
    }
  }

  async function endTouch(type: 'touchEnd' | 'touchCancel') {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [] });
  }

  return {
    pressFingers,
    moveFingers,
    liftFingers: () => endTouch('touchEnd'),
    cancelTouch: () => endTouch('touchCancel'),
    tapFingers: async (options = {}) => {
      await pressFingers(options);
      await endTouch('touchEnd');
    },
    swipeFingers: async (offset, options = {}) => {
      await pressFingers(options);
      await moveFingers(offset);
      await endTouch('touchEnd');
    },
  };
}
