import type { Page } from '@playwright/test';

import { buildDemoData } from '../dev/sample-data/demo-data';
import { buildLongHistory } from '../dev/sample-data/long-history';
import { openApp, waitForStableScreen } from './support/open-app';
import { expect, test } from './support/test';
import { dragByTouch } from './support/touch';

const DEMO_HISTORY = { data: buildDemoData, path: '/projects/salt-orchard/history' };
const LONG_HISTORY = {
  data: (today: string) => buildLongHistory({ today, logCount: 10_000, yearCount: 10 }),
  path: '/projects/long-history/history',
};
const MAX_MOUNTED_ROW_COUNT = 60;

const getLogRows = (page: Page) => page.getByRole('button', { name: /, total / });
const getTodayRow = (page: Page) => getLogRows(page).filter({ hasText: 'Morning session' });
const getDeleteButton = (page: Page) => page.getByRole('button', { name: 'Delete log' });
const getBarChart = (page: Page) => page.getByRole('slider', { name: /^Words a/ });

test('a short swipe reveals Delete, and Undo restores the log', async ({ page }) => {
  await openApp(page, DEMO_HISTORY);

  await dragByTouch(page, getTodayRow(page), { startRatio: 0.8, deltaX: -100 });
  await getDeleteButton(page).tap();
  await expect(getTodayRow(page)).toBeHidden();
  await expect(getDeleteButton(page)).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).tap();
  await expect(getTodayRow(page)).toBeVisible();
  await expect(getDeleteButton(page)).toBeHidden();
});

test('a full swipe deletes without a tap', async ({ page }) => {
  await openApp(page, DEMO_HISTORY);

  await dragByTouch(page, getTodayRow(page), { startRatio: 0.95, deltaX: -290 });

  await expect(page.getByText('Log deleted')).toBeVisible();
  await expect(getTodayRow(page)).toBeHidden();
});

test('swiping a second row closes the first', async ({ page }) => {
  await openApp(page, DEMO_HISTORY);
  await dragByTouch(page, getTodayRow(page), { startRatio: 0.8, deltaX: -100 });

  await dragByTouch(page, getLogRows(page).nth(1), { startRatio: 0.8, deltaX: -100 });

  await expect(getDeleteButton(page)).toHaveCount(1);
  await expect(getTodayRow(page)).toBeInViewport({ ratio: 1 });
});

test('tapping a row opens it in the Log sheet', async ({ page }) => {
  await openApp(page, DEMO_HISTORY);

  await getTodayRow(page).tap();

  await expect(page.getByLabel('Number of words added')).toHaveValue('640');
});

test('a tap and a drag on the chart read out the day under the finger', async ({ page }) => {
  await openApp(page, DEMO_HISTORY);
  await page.getByRole('radio', { name: 'Week' }).tap();
  const { width, height } = await getBarChart(page).boundingBox();

  await getBarChart(page).tap({ position: { x: width * 0.3, y: height / 2 } });
  await expect(page.getByRole('heading', { name: 'Tue 12 Jan' })).toBeVisible();

  await dragByTouch(page, getBarChart(page), { startRatio: 0.3, deltaX: width * 0.25 });
  await expect(page.getByText('640 words', { exact: true })).toBeVisible();
  await expect(page.getByText('Goal 1,052 · Total 32,250 · Plan 35,000')).toBeVisible();
});

test('a vertical drag on the chart scrolls and reads nothing out', async ({ page }) => {
  await openApp(page, DEMO_HISTORY);

  await dragByTouch(page, getBarChart(page), { deltaY: -150 });

  await expect(page.getByRole('radio', { name: 'Week' })).not.toBeInViewport();
  await expect(getBarChart(page)).toHaveAttribute('aria-valuetext', 'No day selected');
});

test('scrolling recycles rows, and a recycled row is closed', async ({ page }) => {
  await openApp(page, LONG_HISTORY);
  await dragByTouch(page, getLogRows(page).first(), { startRatio: 0.8, deltaX: -100 });
  const swipedRow = await getLogRows(page).first().elementHandle();
  const swipedLabel = await swipedRow.getAttribute('aria-label');

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 5_000);

  await expect.poll(() => swipedRow.getAttribute('aria-label')).not.toBe(swipedLabel);
  await expect(getDeleteButton(page)).toBeHidden();
  await expect.poll(async () => (await swipedRow.boundingBox()).x).toBeGreaterThan(0);
});

test('10,000 logs over 10 years scroll to the first with few rows and SVG nodes mounted', async ({
  page,
}) => {
  await openApp(page, LONG_HISTORY);
  await expect(getLogRows(page).first()).toBeVisible();
  expect(await page.getByRole('slider').locator('svg *').count()).toBeLessThan(30);

  await dragByTouch(page, getLogRows(page).first(), { deltaY: -500 });
  await waitForStableScreen(page);
  await expect(getBarChart(page)).not.toBeInViewport();
  expect(await getLogRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);

  // Row heights are estimates until they are measured, so the end moves as the list approaches it.
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2_000_000);
    await expect(getLogRows(page).filter({ hasText: 'Feb 2017' }).first()).toBeAttached({ timeout: 2_000 });
  }).toPass();
  expect(await getLogRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
