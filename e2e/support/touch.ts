import type { Locator, Page } from '@playwright/test';

const STEP_COUNT = 10;
const FRAME_DURATION_MS = 16;

interface TouchDrag {
  /** The start, as a fraction of the element's width. */
  startRatio?: number;
  deltaX?: number;
  deltaY?: number;
}

/** Drags one finger from the vertical centre of `locator`. Playwright's touchscreen only taps. */
export async function dragByTouch(page: Page, locator: Locator, drag: TouchDrag) {
  const { startRatio = 0.5, deltaX = 0, deltaY = 0 } = drag;
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = box.x + box.width * startRatio + (deltaX * step) / STEP_COUNT;
    const y = box.y + box.height / 2 + (deltaY * step) / STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
    await page.waitForTimeout(FRAME_DURATION_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
