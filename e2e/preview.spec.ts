import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

const getApp = (page: Page) => page.frameLocator('iframe');

async function loadDemoData(page: Page) {
  await page.getByRole('button', { name: 'Load demo data' }).click();
  await expect(getApp(page).getByText('The Salt Orchard')).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(getApp(page).getByText('No projects yet')).toBeVisible();
});

test('a wide window shows the app at phone size, below the status bar inset', async ({ page }) => {
  const title = getApp(page).getByRole('heading', { name: 'Projects', exact: true });

  const { width, height, titleTop } = await title.evaluate((element) => ({
    width: innerWidth,
    height: innerHeight,
    titleTop: element.getBoundingClientRect().top,
  }));

  expect({ width, height }).toEqual({ width: 390, height: 844 });
  expect(titleTop).toBeGreaterThan(47);
});

test('demo data survives a reload', async ({ page }) => {
  await loadDemoData(page);

  await page.reload();

  await expect(getApp(page).getByText('The Salt Orchard')).toBeVisible();
});

test('reset returns to a fresh install', async ({ page }) => {
  await loadDemoData(page);

  await page.getByRole('button', { name: 'Reset to a fresh install' }).click();

  await expect(getApp(page).getByText('No projects yet')).toBeVisible();
});

test('setting the clock changes the date in the app', async ({ page }) => {
  await page.getByLabel('Date').fill('2031-03-05');

  await page.getByRole('button', { name: 'Set the clock' }).click();

  await expect(getApp(page).getByText('Wednesday 5 March')).toBeVisible();
});

test('the next write fails on request', async ({ page }) => {
  await loadDemoData(page);
  await getApp(page).getByRole('button', { name: /^Log/ }).first().click();
  await getApp(page).getByRole('textbox').first().fill('500');

  await page.getByRole('button', { name: 'Fail the next write' }).click();
  await getApp(page).getByRole('button', { name: 'Save' }).click();

  await expect(getApp(page).getByText("Couldn't save, try again")).toBeVisible();
});
